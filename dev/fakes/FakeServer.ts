export class FakeServer {
  constructor(readonly dependencies?: object) {}
}
