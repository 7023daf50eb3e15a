export const NAPLING_HEADER = 'date,kind,start,end,duration_min,ease,mood';

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export const BABY_CONNECT_HEADER =
  'Date and Time,End Time,Duration (min),Activity,Quantity,Extra data,Text,Notes,Caregiver';

/** What every file in `EXPORTS` holds. */
export const EXPECTED_SESSIONS = [
  ['nap', '2026-10-21 09:20', 70],
  ['night', '2026-10-21 20:05', 615],
];

/** Made-up rows in each app's layout, as `[description, format name, lines]`. */
export const EXPORTS: [string, string, string[]][] = [
  [
    'Napling',
    'Napling',
    [
      NAPLING_HEADER,
      '2026-10-21,nap,2026-10-21T09:20:00+00:00,2026-10-21T10:30:00+00:00,70,,',
      '2026-10-21,night,2026-10-21T20:05:00+00:00,2026-10-22T06:20:00+00:00,615,,',
    ],
  ],
  [
    'Huckleberry',
    'Huckleberry',
    [
      HUCKLEBERRY_HEADER,
      'Sleep,2026-10-21 20:05,2026-10-22 06:20,10:15,,,,"woke once, briefly"',
      'Sleep,2026-10-21 09:20,2026-10-21 10:30,01:10,,,,',
    ],
  ],
  [
    'Baby Tracker with minutes',
    'Baby Tracker',
    [
      'Baby,Time,Duration (min),Note',
      'Ada,"10/21/26, 8:05\u202fPM",615,',
      'Ada,"10/21/26, 9:20\u202fAM",70,',
    ],
  ],
  [
    'Baby Tracker with durations in words',
    'Baby Tracker',
    [
      'Baby,Time,Duration(minutes),Note',
      'Ada,21.10.26 09:20,1 hr 10 min,',
      'Ada,21.10.26 20:05,10 hrs 15 min,',
    ],
  ],
  [
    'older Nara',
    'Nara',
    [
      'typeKey,beginDatetimeLocal,beginDatetime,SLEEP_endDatetimeLocal,SLEEP_durationSeconds,timeZone',
      'SLEEP,10/21/2026 20:05,1.7926E+12,10/22/2026 6:20,36900,Atlantic/Reykjavik',
      'SLEEP,10/21/2026 9:20,1.7926E+12,,4200,Atlantic/Reykjavik',
    ],
  ],
  [
    'newer Nara',
    'Nara',
    [
      'Type,Profile Name,Start Date/time,Time Zone,[Sleep] Duration (Seconds),[Sleep] End Date/time',
      'Sleep,Ada,2026-10-21 20:05:00,Atlantic/Reykjavik,36900,2026-10-22 06:20:00',
      'Sleep,Ada,2026-10-21 09:20:00,Atlantic/Reykjavik,4200,2026-10-21 10:30:00',
      'Profile,Ada,,,,',
    ],
  ],
  [
    'Glow',
    'Glow',
    [
      'Begin time,End time',
      '10/21/2026 8:05:00 PM,10/22/2026 6:20:00 AM',
      '10/21/2026 9:20:00 AM,10/21/2026 10:30:00 AM',
    ],
  ],
  [
    'Baby Connect',
    'Baby Connect',
    [
      BABY_CONNECT_HEADER,
      '10/21/26 8:05 PM,10/22/26 6:20 AM,615,Sleep,,,Ada slept (10h15m),,Sam',
      '10/21/26 9:20 AM,10/21/26 10:30 AM,70,Sleep,,,Ada slept (1h10m),,Sam',
    ],
  ],
  [
    'Baby Buddy',
    'Baby Buddy',
    [
      'id,child_id,child_first_name,child_last_name,start,end,nap,duration,notes,tags',
      '8,4,Ada,Lee,2026-10-21 20:05:00,2026-10-22 06:20:00,0,10:15:00,,',
      '7,4,Ada,Lee,2026-10-21 09:20:00,2026-10-21 10:30:00,1,1:10:00,,',
    ],
  ],
  [
    'a spreadsheet',
    'Spreadsheet',
    ['Date,Fell asleep,Woke up', '21 Oct 2026,9:20,10:30', '21 Oct 2026,20:05,6:20'],
  ],
];
