export class FakeVideoPlayback {
  constructor(readonly dependencies?: object) {}
}
