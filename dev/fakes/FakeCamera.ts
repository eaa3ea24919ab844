import { SampleClipCamera, type SampleClipCameraDependencies } from './SampleClipCamera';
import { getClipPath } from '../testing/videos/getClipPath';

/** The camera of jest tests. */
export class FakeCamera extends SampleClipCamera {
  /** The test clip that each recording yields. */
  clipName = 'race/solo-30m-60fps.mp4';

  constructor(dependencies: Pick<SampleClipCameraDependencies, 'faults' | 'files'>) {
    super({ ...dependencies, getSampleUri: () => getClipPath(this.clipName) });
  }
}
