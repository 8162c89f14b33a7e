export const DEMO_AUTHORS = {
  Maya: { sex: 'female', birthDate: '1991-04-18', heightCm: 167 },
  Tomás: { sex: 'male', birthDate: '1984-09-02', heightCm: 181 },
  Priya: { sex: 'female', birthDate: '1978-12-11', heightCm: 160 },
  Jonas: { sex: 'male', birthDate: '1966-06-27', heightCm: 184 },
  Layla: { sex: 'female', birthDate: '1995-02-09', heightCm: 171 },
} as const;

export type MemberName = keyof typeof DEMO_AUTHORS;

export interface DemoPost {
  id: string;
  author: MemberName;
  text: string;
  /** File names in `photos/`, without the extension. */
  photoNames: string[];
  likedBy: MemberName[];
  comments: { author: MemberName; text: string }[];
}

/** Oldest first. */
export const DEMO_POSTS: DemoPost[] = [
  {
    id: 'de300000-0000-4000-8000-000000000001',
    author: 'Priya',
    text: 'A year ago I couldn’t swim one length without stopping. This morning I swam forty.\n\nWhat worked: the same two mornings every week, a bag packed the night before, and looking at the monthly trend instead of the daily number. There were whole weeks when nothing moved, and I went anyway.\n\nIf you’re at the start, keep going. It adds up.',
    photoNames: ['pool'],
    likedBy: ['Maya', 'Tomás', 'Jonas', 'Layla'],
    comments: [{ author: 'Jonas', text: 'Forty! I needed to read this today.' }],
  },
  {
    id: 'de300000-0000-4000-8000-000000000002',
    author: 'Jonas',
    text: 'Left the car at home all month. The ride back along the coast is now the best part of my day 🚲',
    photoNames: ['bicycle'],
    likedBy: ['Tomás', 'Priya'],
    comments: [],
  },
  {
    id: 'de300000-0000-4000-8000-000000000003',
    author: 'Tomás',
    text: 'Week six of a proper breakfast. Yoghurt, oats and whatever fruit the kids leave me.',
    photoNames: ['breakfast'],
    likedBy: ['Maya', 'Priya', 'Layla'],
    comments: [
      { author: 'Maya', text: 'Do you soak the oats overnight?' },
      { author: 'Tomás', text: 'I toast a big tray on Sundays. It lasts the week.' },
    ],
  },
  {
    id: 'de300000-0000-4000-8000-000000000004',
    author: 'Maya',
    text: 'First sunrise hike since spring. Slow on the way up, but I made it to the top.',
    photoNames: ['sunrise', 'forest', 'lake'],
    likedBy: ['Tomás', 'Priya', 'Jonas', 'Layla'],
    comments: [
      { author: 'Priya', text: 'Slow still gets you the view. Well done! 👏' },
      { author: 'Layla', text: 'منظر رائع! أحسنتِ يا مايا' },
      { author: 'Maya', text: 'Thank you both. Same trail next Saturday.' },
    ],
  },
];
