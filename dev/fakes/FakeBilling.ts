export class FakeBilling {
  constructor(readonly dependencies?: object) {}
}
