export const WITHINGS_POUNDS_CSV = `Date,"Weight (lb)","Fat mass (lb)","Bone mass (lb)","Muscle mass (lb)","Hydration (lb)",Comments
"2025-06-21 07:02:44",160,32,6.4,121.6,88,
"2025-06-14 06:58:09",160.6,32.5,6.4,121.7,88.2,
"2025-06-07 21:40:31",161,,,,,"after dinner, in socks"
"2025-05-31 07:11:52",161.6,33.4,6.5,121.7,88.4,
"2025-05-24 07:05:18",162,33.9,6.5,121.6,88.5,
"2025-05-17 06:49:03",163,34.6,6.5,121.9,88.7,
`;

/** Eufy Life's first columns, with two people. */
export const FAMILY_CSV = `Time,Family Members,WEIGHT (kg),BMI,BODY FAT %
2025-06-21 07:02:44,Alex,80.5,26.3,24.1
2025-06-14 07:05:10,Alex,80.9,26.4,24.4
2025-06-21 07:20:02,Mum,61.2,22.5,29.8
`;
