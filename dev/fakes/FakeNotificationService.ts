export class FakeNotificationService {}
