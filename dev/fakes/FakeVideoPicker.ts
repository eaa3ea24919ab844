export class FakeVideoPicker {
  constructor(readonly dependencies?: object) {}
}
