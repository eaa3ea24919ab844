export type Locale = object;
