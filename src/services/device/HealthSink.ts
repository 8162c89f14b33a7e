export type HealthSink = object;
