export class FakeSound {
  constructor(readonly dependencies?: object) {}
}
