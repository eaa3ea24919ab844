export class FakeBackgroundTask {
  constructor(readonly dependencies?: object) {}
}
