export class FakeHealthSink {}
