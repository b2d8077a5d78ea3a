import type {PostInput, ReportReason} from '../../core/contracts/community';

export type SampleReport = [reason: ReportReason, text?: string];

export interface SamplePost extends PostInput {
  ageHours: number;
  /** Like, empathise, helpful. */
  reactionCounts: [number, number, number];
  comments?: (string | {body: string; isByAuthor?: boolean; reports?: SampleReport[]})[];
  reports?: SampleReport[];
}

/** Fictional, model-written posts for the development database. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    category: 'experience',
    title: 'Three weeks of notes, and the landlord finally came round',
    body: `For months I sent emails saying that upstairs was “really loud at night” and got nowhere.

Then I measured every night for three weeks, including the quiet ones, and sent one report with the dates and times. The pattern was obvious: between one and two in the morning, four nights a week.

It turns out my neighbour works late shifts and had no idea. The landlord is paying for a runner in their hallway. I wish I had started the diary sooner.`,
    ageHours: 2,
    reactionCounts: [9, 5, 7],
    comments: [
      'Including the quiet nights is such a good idea. It shows you are not just picking the worst.',
      'Did you send the recordings as well, or only the report?',
      {body: 'Only the report. I said that recordings were available, and nobody asked for them.', isByAuthor: true},
    ],
  },
  {
    category: 'tips',
    title: 'Where to put your phone when you measure',
    body: `What made my readings consistent:

• The same spot every time, away from walls and corners
• On a folded towel, with the microphone uncovered
• Windows shut, and my own fridge and fan off
• Ten minutes on a quiet evening first, for comparison

Write the room in the note. You will not remember it in a month.`,
    ageHours: 7,
    reactionCounts: [4, 0, 11],
    comments: [
      'And switch vibration off. My loudest event of the week was a text message.',
      'Put your keys in the fridge so that you remember to turn it back on.',
    ],
  },
  {
    category: 'soundproofing',
    title: 'Will foam panels stop footsteps from above?',
    body: 'I rent, so I cannot build anything. I was about to order stick-on foam for the bedroom ceiling. Has anyone tried it?',
    ageHours: 20,
    reactionCounts: [1, 6, 0],
    comments: [
      'Save your money. Foam cuts the echo inside your own room, but footsteps come through the structure.',
      'What helped us was a thick rug with dense underlay upstairs. We offered to pay half.',
      {
        body: 'We fit ceilings at great prices. Message me for a quote!',
        reports: [['spam', 'Touting for business'], ['spam']],
      },
      {body: 'Order cancelled. I will try the rug conversation first.', isByAuthor: true},
    ],
  },
  {
    category: 'law',
    title: 'Questions to ask before you make a formal complaint',
    body: `The rules differ from place to place, so I rang my local authority first and asked:

1. Which team deals with noise between homes?
2. Is there a diary form, and how long should I keep it?
3. Will you look at phone measurements, or take your own?
4. Will my neighbour be told who complained?

Ten minutes on the phone saved me from collecting the wrong things.`,
    ageHours: 31,
    reactionCounts: [3, 0, 9],
    comments: ['Ask for a reference number too, and put it on everything you send afterwards.'],
  },
  {
    category: 'experience',
    title: '층간소음이 슬리퍼 하나로 많이 줄었어요',
    body: '밤마다 윗집 발소리 때문에 잠을 설쳤습니다. 2주 동안 측정한 기록을 관리사무소에 전달했더니 윗집과 이야기할 자리를 마련해 주셨어요. 실내 슬리퍼를 신어 주신 뒤로는 자다가 깨는 일이 거의 없습니다.',
    ageHours: 50,
    reactionCounts: [5, 4, 2],
    comments: ['다행이네요. 저도 오늘부터 기록해 보겠습니다 🙏'],
  },
  {
    category: 'tips',
    title: 'The note that got a friendly reply',
    body: `“Hello, I live below you. You may not know how much sound this building carries, but I can hear music in my bedroom after eleven. Could we try a few volumes together and find one that works for both of us?”

I wrote it the next morning, not at midnight. They came down, listened for themselves and moved the speaker off the floor.`,
    ageHours: 77,
    reactionCounts: [8, 1, 10],
    comments: ['Inviting them to listen from your side is the best trick there is.'],
  },
  {
    category: 'soundproofing',
    title: 'Sealing my front door: before and after',
    body: 'Voices in the stairwell sounded as if they were in my hall. I fitted a rubber seal round the frame and a strip along the bottom. With a radio on the landing at the same volume, my reading went from 48 to 43 dB(A). Not silence, but I no longer follow the conversations. If you can see light round your door, start there.',
    ageHours: 100,
    reactionCounts: [6, 0, 8],
    comments: ['Check the letterbox as well. Ours was the biggest gap of all.'],
  },
  {
    category: 'experience',
    title: 'The dog next door only barks when they are out',
    body: 'They did not believe me, because of course they never hear it. I showed them a week of times, which matched their office days exactly. They were upset for the dog more than anything, and have found a walker for the middle of the day.',
    ageHours: 140,
    reactionCounts: [7, 3, 2],
  },
  {
    category: 'law',
    title: 'Read your lease before you write to management',
    body: 'I found a line in ours about floor coverings, and quiet hours in the building rules. Yours may say something different or nothing at all, but quoting the exact wording got me a much quicker answer. A free tenants’ advice service checked my letter first.',
    ageHours: 200,
    reactionCounts: [2, 0, 6],
    comments: ['Keep it all in writing. After a phone call I send a short email with what was agreed.'],
  },
  {
    category: 'experience',
    title: 'Does anyone else lie awake waiting for it to start?',
    body: 'Even on quiet nights I am listening for the first thud. Friends say “just ignore it”. Mostly I wanted to tell some people who understand.',
    ageHours: 260,
    reactionCounts: [0, 11, 0],
    comments: [
      'Yes. Leaving the phone to measure overnight helped, because I no longer felt I had to catch it myself.',
      'A fan takes the edge off for me. Do tell your doctor if the lack of sleep is wearing you down.',
    ],
  },
  {
    category: 'tips',
    title: 'Viewing a flat? Go back on a Friday night',
    body: 'Viewings are always on a weekday morning, when everyone is out. Stand in the street late in the evening, look at the night readings on the map, and ask what is on the other side of the bedroom wall. Ours was the lift.',
    ageHours: 340,
    reactionCounts: [5, 2, 7],
  },
  {
    category: 'soundproofing',
    title: 'MIRACLE PAINT blocks 100% of noise!!!',
    body: 'One coat and you will never hear your neighbours again. Half price today only. Message me to order.',
    ageHours: 5,
    reactionCounts: [0, 0, 0],
    reports: [['spam', 'An advert'], ['spam'], ['spam'], ['other', 'No paint can do this'], ['spam']],
  },
];
