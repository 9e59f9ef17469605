import type { EventTask } from './eventTask';
import { FREE_CAMERA_STORAGE } from './sharedTasks';

const SCHOOL_OUTING_TASKS: EventTask[] = [
  {
    key: 'packSchoolOuting',
    phase: 'evening',
    durationMin: 10,
    text: 'おたよりを見ながら持ち物をそろえる',
    note: '水筒や敷物には、名前があるかも見ておきましょう。',
    isRequired: true,
    replaces: ['packBag'],
  },
  {
    key: 'checkSchoolNotice',
    phase: 'chores',
    durationMin: 5,
    text: '園や学校からの連絡を確かめる',
    note: 'お天気によっては、当日の朝に予定が変わります。',
  },
];

export const SCHOOL_TASKS = {
  exam: [
    {
      key: 'packExamKit',
      phase: 'evening',
      durationMin: 5,
      text: '筆記用具・時計・受験票や学生証をそろえる',
      note: '予備の鉛筆と消しゴムもあると心強いです。',
      isRequired: true,
      replaces: ['packBag'],
    },
    {
      key: 'reviewExamNotes',
      phase: 'evening',
      durationMin: 15,
      text: '試験の要点だけ軽く見直す',
      note: '新しいことには手を広げず、覚えたことの確認にとどめましょう。',
      appliesOnline: true,
    },
    {
      key: 'reviewWeakPoints',
      phase: 'spare',
      durationMin: 10,
      text: '間違えやすいところをひと目見る',
      note: '見慣れたノートを開くと、気持ちも落ち着きます。',
      appliesOnline: true,
    },
  ],
  lesson: [
    {
      key: 'packLessonMaterials',
      phase: 'evening',
      durationMin: 5,
      text: '教材と課題をそろえる',
      note: '前回の続きを開いておくと、すっと始められます。',
      appliesOnline: true,
    },
  ],
  schoolOuting: SCHOOL_OUTING_TASKS,
  sportsDay: [...SCHOOL_OUTING_TASKS, FREE_CAMERA_STORAGE],
  nursery: [
    {
      key: 'packNurseryBag',
      phase: 'evening',
      durationMin: 5,
      text: '園に持っていく着替えやタオルをそろえる',
      note: '朝は、お子さまの支度に手をかけられます。',
    },
    {
      key: 'fillNurseryNotebook',
      phase: 'spare',
      durationMin: 5,
      text: '園の連絡帳を書く',
      note: '今朝のお子さまの様子を、先生に伝えられます。',
    },
  ],
  schoolVisit: [
    {
      key: 'packSlippers',
      phase: 'evening',
      durationMin: 5,
      text: 'スリッパと保護者の名札を用意する',
      note: '靴を入れる袋もあると便利です。',
    },
    {
      key: 'noteTeacherQuestions',
      phase: 'spare',
      durationMin: 5,
      text: '先生に聞きたいことをメモする',
      note: 'お子さまの様子を伺う、よい機会です。',
      appliesOnline: true,
    },
  ],
  lunchBox: [
    {
      key: 'makeLunchBox',
      phase: 'chores',
      durationMin: 20,
      text: 'お弁当を作る',
      note: '先に作っておくと、身支度のあいだに冷ませます。',
      isRequired: true,
    },
    {
      key: 'prepareLunchBox',
      phase: 'earlyEvening',
      durationMin: 15,
      text: 'お弁当の下ごしらえと炊飯の予約をする',
      note: '朝は、仕上げて詰めるだけになります。',
    },
  ],
} satisfies Record<string, EventTask[]>;
