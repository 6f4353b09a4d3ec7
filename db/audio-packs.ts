// Written by `npm run course:media`. Do not edit.

export type AudioPackLoader = { asset: () => number; index: () => Promise<{ default: object }> };

export const AUDIO_PACKS: Record<string, AudioPackLoader> = {
  contrasts: {
    asset: () => require("../assets/audio/contrasts.mp3"),
    index: () => import("../assets/audio/contrasts.json"),
  },
  "foot-01": {
    asset: () => require("../assets/audio/foot-01.mp3"),
    index: () => import("../assets/audio/foot-01.json"),
  },
  "foot-02": {
    asset: () => require("../assets/audio/foot-02.mp3"),
    index: () => import("../assets/audio/foot-02.json"),
  },
  "foot-03": {
    asset: () => require("../assets/audio/foot-03.mp3"),
    index: () => import("../assets/audio/foot-03.json"),
  },
  "foot-04": {
    asset: () => require("../assets/audio/foot-04.mp3"),
    index: () => import("../assets/audio/foot-04.json"),
  },
  "foot-05": {
    asset: () => require("../assets/audio/foot-05.mp3"),
    index: () => import("../assets/audio/foot-05.json"),
  },
  "foot-06": {
    asset: () => require("../assets/audio/foot-06.mp3"),
    index: () => import("../assets/audio/foot-06.json"),
  },
  "foot-07": {
    asset: () => require("../assets/audio/foot-07.mp3"),
    index: () => import("../assets/audio/foot-07.json"),
  },
  "foot-08": {
    asset: () => require("../assets/audio/foot-08.mp3"),
    index: () => import("../assets/audio/foot-08.json"),
  },
  "foot-09": {
    asset: () => require("../assets/audio/foot-09.mp3"),
    index: () => import("../assets/audio/foot-09.json"),
  },
  "foot-10": {
    asset: () => require("../assets/audio/foot-10.mp3"),
    index: () => import("../assets/audio/foot-10.json"),
  },
  "foot-exam": {
    asset: () => require("../assets/audio/foot-exam.mp3"),
    index: () => import("../assets/audio/foot-exam.json"),
  },
  "n1-01": {
    asset: () => require("../assets/audio/n1-01.mp3"),
    index: () => import("../assets/audio/n1-01.json"),
  },
  "n1-02": {
    asset: () => require("../assets/audio/n1-02.mp3"),
    index: () => import("../assets/audio/n1-02.json"),
  },
  "n1-03": {
    asset: () => require("../assets/audio/n1-03.mp3"),
    index: () => import("../assets/audio/n1-03.json"),
  },
  "n1-04": {
    asset: () => require("../assets/audio/n1-04.mp3"),
    index: () => import("../assets/audio/n1-04.json"),
  },
  "n1-05": {
    asset: () => require("../assets/audio/n1-05.mp3"),
    index: () => import("../assets/audio/n1-05.json"),
  },
  "n1-06": {
    asset: () => require("../assets/audio/n1-06.mp3"),
    index: () => import("../assets/audio/n1-06.json"),
  },
  "n1-07": {
    asset: () => require("../assets/audio/n1-07.mp3"),
    index: () => import("../assets/audio/n1-07.json"),
  },
  "n1-08": {
    asset: () => require("../assets/audio/n1-08.mp3"),
    index: () => import("../assets/audio/n1-08.json"),
  },
  "n1-09": {
    asset: () => require("../assets/audio/n1-09.mp3"),
    index: () => import("../assets/audio/n1-09.json"),
  },
  "n1-10": {
    asset: () => require("../assets/audio/n1-10.mp3"),
    index: () => import("../assets/audio/n1-10.json"),
  },
  "n1-11": {
    asset: () => require("../assets/audio/n1-11.mp3"),
    index: () => import("../assets/audio/n1-11.json"),
  },
  "n1-12": {
    asset: () => require("../assets/audio/n1-12.mp3"),
    index: () => import("../assets/audio/n1-12.json"),
  },
  "n1-exam": {
    asset: () => require("../assets/audio/n1-exam.mp3"),
    index: () => import("../assets/audio/n1-exam.json"),
  },
  "n2-01": {
    asset: () => require("../assets/audio/n2-01.mp3"),
    index: () => import("../assets/audio/n2-01.json"),
  },
  "n2-02": {
    asset: () => require("../assets/audio/n2-02.mp3"),
    index: () => import("../assets/audio/n2-02.json"),
  },
  "n2-03": {
    asset: () => require("../assets/audio/n2-03.mp3"),
    index: () => import("../assets/audio/n2-03.json"),
  },
  "n2-04": {
    asset: () => require("../assets/audio/n2-04.mp3"),
    index: () => import("../assets/audio/n2-04.json"),
  },
  "n2-05": {
    asset: () => require("../assets/audio/n2-05.mp3"),
    index: () => import("../assets/audio/n2-05.json"),
  },
  "n2-06": {
    asset: () => require("../assets/audio/n2-06.mp3"),
    index: () => import("../assets/audio/n2-06.json"),
  },
  "n2-07": {
    asset: () => require("../assets/audio/n2-07.mp3"),
    index: () => import("../assets/audio/n2-07.json"),
  },
  "n2-08": {
    asset: () => require("../assets/audio/n2-08.mp3"),
    index: () => import("../assets/audio/n2-08.json"),
  },
  "n2-09": {
    asset: () => require("../assets/audio/n2-09.mp3"),
    index: () => import("../assets/audio/n2-09.json"),
  },
  "n2-10": {
    asset: () => require("../assets/audio/n2-10.mp3"),
    index: () => import("../assets/audio/n2-10.json"),
  },
  "n2-11": {
    asset: () => require("../assets/audio/n2-11.mp3"),
    index: () => import("../assets/audio/n2-11.json"),
  },
  "n2-12": {
    asset: () => require("../assets/audio/n2-12.mp3"),
    index: () => import("../assets/audio/n2-12.json"),
  },
  "n2-13": {
    asset: () => require("../assets/audio/n2-13.mp3"),
    index: () => import("../assets/audio/n2-13.json"),
  },
  "n2-14": {
    asset: () => require("../assets/audio/n2-14.mp3"),
    index: () => import("../assets/audio/n2-14.json"),
  },
  "n2-15": {
    asset: () => require("../assets/audio/n2-15.mp3"),
    index: () => import("../assets/audio/n2-15.json"),
  },
  "n2-16": {
    asset: () => require("../assets/audio/n2-16.mp3"),
    index: () => import("../assets/audio/n2-16.json"),
  },
  "n2-17": {
    asset: () => require("../assets/audio/n2-17.mp3"),
    index: () => import("../assets/audio/n2-17.json"),
  },
  "n2-18": {
    asset: () => require("../assets/audio/n2-18.mp3"),
    index: () => import("../assets/audio/n2-18.json"),
  },
  "n2-19": {
    asset: () => require("../assets/audio/n2-19.mp3"),
    index: () => import("../assets/audio/n2-19.json"),
  },
  "n2-20": {
    asset: () => require("../assets/audio/n2-20.mp3"),
    index: () => import("../assets/audio/n2-20.json"),
  },
  "n2-21": {
    asset: () => require("../assets/audio/n2-21.mp3"),
    index: () => import("../assets/audio/n2-21.json"),
  },
  "n2-22": {
    asset: () => require("../assets/audio/n2-22.mp3"),
    index: () => import("../assets/audio/n2-22.json"),
  },
  "n2-23": {
    asset: () => require("../assets/audio/n2-23.mp3"),
    index: () => import("../assets/audio/n2-23.json"),
  },
  "n2-24": {
    asset: () => require("../assets/audio/n2-24.mp3"),
    index: () => import("../assets/audio/n2-24.json"),
  },
  "n2-exam": {
    asset: () => require("../assets/audio/n2-exam.mp3"),
    index: () => import("../assets/audio/n2-exam.json"),
  },
  "n3-01": {
    asset: () => require("../assets/audio/n3-01.mp3"),
    index: () => import("../assets/audio/n3-01.json"),
  },
  "n3-02": {
    asset: () => require("../assets/audio/n3-02.mp3"),
    index: () => import("../assets/audio/n3-02.json"),
  },
  "n3-03": {
    asset: () => require("../assets/audio/n3-03.mp3"),
    index: () => import("../assets/audio/n3-03.json"),
  },
  "n3-04": {
    asset: () => require("../assets/audio/n3-04.mp3"),
    index: () => import("../assets/audio/n3-04.json"),
  },
  "n3-05": {
    asset: () => require("../assets/audio/n3-05.mp3"),
    index: () => import("../assets/audio/n3-05.json"),
  },
  "n3-06": {
    asset: () => require("../assets/audio/n3-06.mp3"),
    index: () => import("../assets/audio/n3-06.json"),
  },
  "n3-07": {
    asset: () => require("../assets/audio/n3-07.mp3"),
    index: () => import("../assets/audio/n3-07.json"),
  },
  "n3-08": {
    asset: () => require("../assets/audio/n3-08.mp3"),
    index: () => import("../assets/audio/n3-08.json"),
  },
  "n3-09": {
    asset: () => require("../assets/audio/n3-09.mp3"),
    index: () => import("../assets/audio/n3-09.json"),
  },
  "n3-10": {
    asset: () => require("../assets/audio/n3-10.mp3"),
    index: () => import("../assets/audio/n3-10.json"),
  },
  "n3-11": {
    asset: () => require("../assets/audio/n3-11.mp3"),
    index: () => import("../assets/audio/n3-11.json"),
  },
  "n3-12": {
    asset: () => require("../assets/audio/n3-12.mp3"),
    index: () => import("../assets/audio/n3-12.json"),
  },
  "n3-13": {
    asset: () => require("../assets/audio/n3-13.mp3"),
    index: () => import("../assets/audio/n3-13.json"),
  },
  "n3-14": {
    asset: () => require("../assets/audio/n3-14.mp3"),
    index: () => import("../assets/audio/n3-14.json"),
  },
  "n3-15": {
    asset: () => require("../assets/audio/n3-15.mp3"),
    index: () => import("../assets/audio/n3-15.json"),
  },
  "n3-16": {
    asset: () => require("../assets/audio/n3-16.mp3"),
    index: () => import("../assets/audio/n3-16.json"),
  },
  "n3-17": {
    asset: () => require("../assets/audio/n3-17.mp3"),
    index: () => import("../assets/audio/n3-17.json"),
  },
  "n3-18": {
    asset: () => require("../assets/audio/n3-18.mp3"),
    index: () => import("../assets/audio/n3-18.json"),
  },
  "n3-19": {
    asset: () => require("../assets/audio/n3-19.mp3"),
    index: () => import("../assets/audio/n3-19.json"),
  },
  "n3-20": {
    asset: () => require("../assets/audio/n3-20.mp3"),
    index: () => import("../assets/audio/n3-20.json"),
  },
  "n3-21": {
    asset: () => require("../assets/audio/n3-21.mp3"),
    index: () => import("../assets/audio/n3-21.json"),
  },
  "n3-22": {
    asset: () => require("../assets/audio/n3-22.mp3"),
    index: () => import("../assets/audio/n3-22.json"),
  },
  "n3-23": {
    asset: () => require("../assets/audio/n3-23.mp3"),
    index: () => import("../assets/audio/n3-23.json"),
  },
  "n3-24": {
    asset: () => require("../assets/audio/n3-24.mp3"),
    index: () => import("../assets/audio/n3-24.json"),
  },
  "n3-25": {
    asset: () => require("../assets/audio/n3-25.mp3"),
    index: () => import("../assets/audio/n3-25.json"),
  },
  "n3-exam": {
    asset: () => require("../assets/audio/n3-exam.mp3"),
    index: () => import("../assets/audio/n3-exam.json"),
  },
  "n4-01": {
    asset: () => require("../assets/audio/n4-01.mp3"),
    index: () => import("../assets/audio/n4-01.json"),
  },
  "n4-02": {
    asset: () => require("../assets/audio/n4-02.mp3"),
    index: () => import("../assets/audio/n4-02.json"),
  },
  "n4-03": {
    asset: () => require("../assets/audio/n4-03.mp3"),
    index: () => import("../assets/audio/n4-03.json"),
  },
  "n4-04": {
    asset: () => require("../assets/audio/n4-04.mp3"),
    index: () => import("../assets/audio/n4-04.json"),
  },
  "n4-05": {
    asset: () => require("../assets/audio/n4-05.mp3"),
    index: () => import("../assets/audio/n4-05.json"),
  },
  "n4-06": {
    asset: () => require("../assets/audio/n4-06.mp3"),
    index: () => import("../assets/audio/n4-06.json"),
  },
  "n4-07": {
    asset: () => require("../assets/audio/n4-07.mp3"),
    index: () => import("../assets/audio/n4-07.json"),
  },
  "n4-08": {
    asset: () => require("../assets/audio/n4-08.mp3"),
    index: () => import("../assets/audio/n4-08.json"),
  },
  "n4-09": {
    asset: () => require("../assets/audio/n4-09.mp3"),
    index: () => import("../assets/audio/n4-09.json"),
  },
  "n4-10": {
    asset: () => require("../assets/audio/n4-10.mp3"),
    index: () => import("../assets/audio/n4-10.json"),
  },
  "n4-11": {
    asset: () => require("../assets/audio/n4-11.mp3"),
    index: () => import("../assets/audio/n4-11.json"),
  },
  "n4-12": {
    asset: () => require("../assets/audio/n4-12.mp3"),
    index: () => import("../assets/audio/n4-12.json"),
  },
  "n4-13": {
    asset: () => require("../assets/audio/n4-13.mp3"),
    index: () => import("../assets/audio/n4-13.json"),
  },
  "n4-14": {
    asset: () => require("../assets/audio/n4-14.mp3"),
    index: () => import("../assets/audio/n4-14.json"),
  },
  "n4-15": {
    asset: () => require("../assets/audio/n4-15.mp3"),
    index: () => import("../assets/audio/n4-15.json"),
  },
  "n4-16": {
    asset: () => require("../assets/audio/n4-16.mp3"),
    index: () => import("../assets/audio/n4-16.json"),
  },
  "n4-17": {
    asset: () => require("../assets/audio/n4-17.mp3"),
    index: () => import("../assets/audio/n4-17.json"),
  },
  "n4-18": {
    asset: () => require("../assets/audio/n4-18.mp3"),
    index: () => import("../assets/audio/n4-18.json"),
  },
  "n4-19": {
    asset: () => require("../assets/audio/n4-19.mp3"),
    index: () => import("../assets/audio/n4-19.json"),
  },
  "n4-20": {
    asset: () => require("../assets/audio/n4-20.mp3"),
    index: () => import("../assets/audio/n4-20.json"),
  },
  "n4-exam": {
    asset: () => require("../assets/audio/n4-exam.mp3"),
    index: () => import("../assets/audio/n4-exam.json"),
  },
  "n5-01": {
    asset: () => require("../assets/audio/n5-01.mp3"),
    index: () => import("../assets/audio/n5-01.json"),
  },
  "n5-02": {
    asset: () => require("../assets/audio/n5-02.mp3"),
    index: () => import("../assets/audio/n5-02.json"),
  },
  "n5-03": {
    asset: () => require("../assets/audio/n5-03.mp3"),
    index: () => import("../assets/audio/n5-03.json"),
  },
  "n5-04": {
    asset: () => require("../assets/audio/n5-04.mp3"),
    index: () => import("../assets/audio/n5-04.json"),
  },
  "n5-05": {
    asset: () => require("../assets/audio/n5-05.mp3"),
    index: () => import("../assets/audio/n5-05.json"),
  },
  "n5-06": {
    asset: () => require("../assets/audio/n5-06.mp3"),
    index: () => import("../assets/audio/n5-06.json"),
  },
  "n5-07": {
    asset: () => require("../assets/audio/n5-07.mp3"),
    index: () => import("../assets/audio/n5-07.json"),
  },
  "n5-08": {
    asset: () => require("../assets/audio/n5-08.mp3"),
    index: () => import("../assets/audio/n5-08.json"),
  },
  "n5-09": {
    asset: () => require("../assets/audio/n5-09.mp3"),
    index: () => import("../assets/audio/n5-09.json"),
  },
  "n5-10": {
    asset: () => require("../assets/audio/n5-10.mp3"),
    index: () => import("../assets/audio/n5-10.json"),
  },
  "n5-11": {
    asset: () => require("../assets/audio/n5-11.mp3"),
    index: () => import("../assets/audio/n5-11.json"),
  },
  "n5-12": {
    asset: () => require("../assets/audio/n5-12.mp3"),
    index: () => import("../assets/audio/n5-12.json"),
  },
  "n5-13": {
    asset: () => require("../assets/audio/n5-13.mp3"),
    index: () => import("../assets/audio/n5-13.json"),
  },
  "n5-14": {
    asset: () => require("../assets/audio/n5-14.mp3"),
    index: () => import("../assets/audio/n5-14.json"),
  },
  "n5-15": {
    asset: () => require("../assets/audio/n5-15.mp3"),
    index: () => import("../assets/audio/n5-15.json"),
  },
  "n5-16": {
    asset: () => require("../assets/audio/n5-16.mp3"),
    index: () => import("../assets/audio/n5-16.json"),
  },
  "n5-17": {
    asset: () => require("../assets/audio/n5-17.mp3"),
    index: () => import("../assets/audio/n5-17.json"),
  },
  "n5-18": {
    asset: () => require("../assets/audio/n5-18.mp3"),
    index: () => import("../assets/audio/n5-18.json"),
  },
  "n5-19": {
    asset: () => require("../assets/audio/n5-19.mp3"),
    index: () => import("../assets/audio/n5-19.json"),
  },
  "n5-20": {
    asset: () => require("../assets/audio/n5-20.mp3"),
    index: () => import("../assets/audio/n5-20.json"),
  },
  "n5-exam": {
    asset: () => require("../assets/audio/n5-exam.mp3"),
    index: () => import("../assets/audio/n5-exam.json"),
  },
};
