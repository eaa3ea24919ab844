export type Sound = object;
