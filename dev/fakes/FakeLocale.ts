export class FakeLocale {
  constructor(readonly dependencies?: object) {}
}
