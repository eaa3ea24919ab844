export class FakeNotifications {
  constructor(readonly dependencies?: object) {}
}
