export class FakeThumbnails {
  constructor(readonly dependencies?: object) {}
}
