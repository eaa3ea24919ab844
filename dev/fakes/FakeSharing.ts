export class FakeSharing {
  constructor(readonly dependencies?: object) {}
}
