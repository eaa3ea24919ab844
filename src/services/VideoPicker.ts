export type VideoPicker = object;
