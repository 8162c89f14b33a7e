export class FakeFileService {}
