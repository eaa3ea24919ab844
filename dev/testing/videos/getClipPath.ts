import path from 'node:path';

/** Returns the absolute path of a test clip, such as "race/sprint-100m-50fps.mp4". */
export function getClipPath(clipName: string) {
  return path.join(__dirname, '../../clips', clipName);
}
