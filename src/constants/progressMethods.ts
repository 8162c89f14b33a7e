/** How the figures on Goal and Stats are calculated. */
export const PROGRESS_METHODS = [
  {
    label: 'Goal progress',
    text: 'How far your latest weight has moved from your start weight towards your target, from 0 to 100%.',
  },
  {
    label: 'Trend',
    text: 'A moving average of your daily weights in which recent days count most (exponential smoothing over 7 days).',
  },
  {
    label: 'Weekly rate',
    text: 'The slope of the straight line that best fits your last 28 days (least squares). It needs weigh-ins on at least 4 days that span 2 weeks.',
  },
  {
    label: 'Forecast',
    text: 'The day on which your trend reaches your target at that rate. There is none if you are moving away from the target, or if it is more than 2 years off.',
  },
];
