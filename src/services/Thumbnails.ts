export type Thumbnails = object;
