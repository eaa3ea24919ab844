export class FakeCamera {
  constructor(readonly dependencies?: object) {}
}
