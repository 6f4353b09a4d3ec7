words:
  検診:
    - health screening | pemeriksaan kesehatan | ကျန်းမာရေး စစ်ဆေးမှု
    - 年[ねん] に 一度[いちど]、 胃[い] の 検診[けんしん] を 受[う]けて いる。: I have a stomach screening once a year.
  点滴:
    - intravenous drip | infus | ဆေးပုလင်းချိတ်ခြင်း
    - 何[なに] も 食[た]べられない ので、 病院[びょういん] で 点滴[てんてき] を 受[う]けた。: I could not eat anything, so I was put on a drip at the hospital.
  見舞う:
    - to visit (someone ill) | menjenguk | လူနာမေးသည်
    - 花[はな] を 持[も]って、 入院[にゅういん] 中[ちゅう] の 友人[ゆうじん] を 見舞[みま]った。: I took flowers and visited my friend in hospital.
  胃腸:
    - stomach and bowels | lambung dan usus | အစာအိမ်နှင့် အူ
    - 胃腸[いちょう] が 弱[よわ]い ので、 辛[から]い 物[もの] は 控[ひか]えて いる。: My digestion is weak, so I go easy on spicy food.
  肺:
    - lung | paru-paru | အဆုတ်
    - たばこ の 煙[けむり] は 肺[はい] に 悪[わる]い。: Cigarette smoke is bad for the lungs.
  通院:
    - regular hospital visits | rawat jalan | ဆေးရုံ ပုံမှန်သွားပြခြင်း
    - 退院[たいいん]した 後[あと] も、 月[つき] に 二回[にかい] 通院[つういん]して いる。: Since being discharged I have been going to the hospital twice a month.
  内臓:
    - internal organs | organ dalam | ကိုယ်တွင်းအင်္ဂါ
    - 骨[ほね] は 折[お]れた が、 内臓[ないぞう] に 異常[いじょう] は なかった。: A bone was broken, but nothing was wrong with the internal organs.
  診断:
    - diagnosis | diagnosis | ရောဂါရှာဖွေ သတ်မှတ်ခြင်း
    - 医師[いし] に インフルエンザ と 診断[しんだん]された。: The doctor diagnosed me with flu.
  処方:
    - prescription | peresepan obat | ဆေးညွှန်းခြင်း
    - せき の 薬[くすり] を 処方[しょほう]して もらった。: I was prescribed cough medicine.
  長引く:
    - to drag on | berlarut-larut | ကြန့်ကြာသည်
    - 風邪[かぜ] が 長引[ながび]いて、 もう 三週間[さんしゅうかん] に なる。: My cold has dragged on for three weeks now.
  重体:
    - critical condition | kondisi kritis | စိုးရိမ်ရသော အခြေအနေ
    - 事故[じこ] で 運転手[うんてんしゅ] が 意識[いしき] 不明[ふめい] の 重体[じゅうたい] だ。: After the crash the driver is unconscious and in a critical condition.
  薬品:
    - chemicals; drugs | bahan kimia; obat | ဆေးဝါး; ဓာတုပစ္စည်း
    - 危険[きけん] な 薬品[やくひん] は 鍵[かぎ] の かかる 戸棚[とだな] に しまう。: Dangerous chemicals are kept in a cupboard that locks.
  受診:
    - seeing a doctor | memeriksakan diri | ဆရာဝန်ပြခြင်း
    - 熱[ねつ] が 続[つづ]く 場合[ばあい] は、 内科[ないか] を 受診[じゅしん]して ください。: If the fever continues, see a physician.
  いくぶん:
    - somewhat | agak; sedikit banyak | အတန်ငယ်
    - 一晩[ひとばん] 寝[ね]たら、 気分[きぶん] が いくぶん よく なった。: After a night's sleep I felt somewhat better.
  麻酔:
    - anaesthetic | bius | မေ့ဆေး; ထုံဆေး
    - 麻酔[ますい] が 効[き]いて いて、 歯[は] を 抜[ぬ]いて も 痛[いた]くなかった。: The anaesthetic was working, so having the tooth out did not hurt.
  包帯:
    - bandage | perban | ပတ်တီး
    - けが を した 腕[うで] に 包帯[ほうたい] を 巻[ま]いた。: I wrapped a bandage round the injured arm.
  傷口:
    - open wound | luka terbuka | ဒဏ်ရာအဝ
    - まず 傷口[きずぐち] を 水[みず] で よく 洗[あら]って ください。: First wash the wound well with water.
  刺さる:
    - to get stuck in | tertusuk; menancap | စူးသည်
    - 魚[さかな] の 骨[ほね] が のど に 刺[さ]さった。: A fish bone got stuck in my throat.
  鈍い:
    - dull; sluggish | tumpul; lamban | ထုံထိုင်းသော
    - 年[とし] を 取[と]る と、 暑[あつ]さ に 対[たい]して 感覚[かんかく] が 鈍[にぶ]く なる。: With age your sense of heat grows dull.
  休養:
    - rest to recover | istirahat pemulihan | အနားယူ အားမွေးခြင်း
    - 医師[いし] に 一週間[いっしゅうかん] の 休養[きゅうよう] を 勧[すす]められた。: The doctor advised a week's rest.
  低下:
    - decline; drop | penurunan | ကျဆင်းခြင်း
    - 運動[うんどう]しない と、 体力[たいりょく] が 低下[ていか]する。: Without exercise, your strength declines.
  測定:
    - measurement | pengukuran | တိုင်းတာခြင်း
    - 毎朝[まいあさ] 同[おな]じ 時間[じかん] に 血圧[けつあつ] を 測定[そくてい]する。: I measure my blood pressure at the same time each morning.
  待合室:
    - waiting room | ruang tunggu | စောင့်ဆိုင်းခန်း
    - 名前[なまえ] を 呼[よ]ばれる まで、 待合室[まちあいしつ] で お 待[ま]ち ください。: Please stay in the waiting room until your name is called.
  患う:
    - to suffer from (illness) | mengidap | ရောဂါခံစားရသည်
    - 祖父[そふ] は 長[なが]い 間[あいだ]、 心臓[しんぞう] を 患[わずら]って いた。: My grandfather suffered from heart trouble for a long time.
  健やか:
    - healthy and thriving | sehat walafiat | ကျန်းမာ သန်စွမ်းသော
    - 子供[こども] が 健[すこ]やか に 育[そだ]つ こと を 願[ねが]って いる。: I hope the child grows up healthy.
  小児科:
    - paediatrics | poli anak | ကလေးအထူးကုဌာန
    - 三歳[さんさい] の 息子[むすこ] を 小児科[しょうにか] に 連[つ]れて いった。: I took my three-year-old son to the paediatrician.
  腎臓:
    - kidney | ginjal | ကျောက်ကပ်
    - 塩[しお] を 取[と]り すぎる と、 腎臓[じんぞう] に 負担[ふたん] が かかる。: Too much salt puts a strain on the kidneys.
  レントゲン:
    - X-ray | rontgen | ဓာတ်မှန်
    - 骨折[こっせつ] かもしれない ので、 レントゲン を 撮[と]りましょう。: It may be broken, so let's take an X-ray.
  採血:
    - taking blood | pengambilan darah | သွေးဖောက်ခြင်း
    - 採血[さいけつ] を します から、 袖[そで] を 上[あ]げて ください。: I am going to take some blood, so please roll up your sleeve.
  尿:
    - urine | air seni | ဆီး
    - 検査[けんさ] の ため に、 この コップ に 尿[にょう] を 取[と]って ください。: Please collect some urine in this cup for the test.
  和らぐ:
    - to ease | mereda | သက်သာလာသည်
    - 腰[こし] を 温[あたた]めたら、 症状[しょうじょう] が 少[すこ]し 和[やわ]らいだ。: When I warmed my back, the symptoms eased a little.
  手遅れ:
    - too late | sudah terlambat | အချိန်လွန်ခြင်း
    - 手遅[ておく]れ に なる 前[まえ] に、 病院[びょういん] へ 行[い]って。: Go to the hospital before it is too late.
  看病:
    - nursing someone | merawat orang sakit | လူနာပြုစုခြင်း
    - 母[はは] は 寝[ね]ないで、 熱[ねつ] の ある 私[わたし] を 看病[かんびょう]して くれた。: My mother stayed up nursing me through my fever.
  肝臓:
    - liver | hati (organ) | အသည်း
    - 父[ちち] は お酒[さけ] の せいで 肝臓[かんぞう] を 悪[わる]く した。: Drink ruined my father's liver.
  血管:
    - blood vessel | pembuluh darah | သွေးကြော
    - 血管[けっかん] が 細[ほそ]くて、 注射[ちゅうしゃ] の 針[はり] が 入[はい]り にくい。: My veins are thin, so the needle is hard to get in.
  出血:
    - bleeding | perdarahan | သွေးထွက်ခြင်း
    - 傷[きず] を 布[ぬの] で 押[お]して、 出血[しゅっけつ] を 止[と]めた。: I pressed a cloth on the cut and stopped the bleeding.
  治まる:
    - to subside | reda; berhenti | ပျောက်ကင်း ငြိမ်သွားသည်
    - 薬[くすり] を 飲[の]んだら、 吐[は]き気[け] が 治[おさ]まった。: The nausea subsided after I took the medicine.
  重たい:
    - heavy-feeling | terasa berat | လေးလံသော
    - 食[た]べ すぎて、 朝[あさ] から 胃[い] が 重[おも]たい。: I overate, and my stomach has felt heavy since morning.
  免疫:
    - immunity | kekebalan tubuh | ကိုယ်ခံအား
    - 一度[いちど] この 病気[びょうき] に なる と、 免疫[めんえき] が できる。: Once you have had this illness, you develop immunity.
  持病:
    - existing chronic illness | penyakit menahun | ရောဂါအခံ
    - 持病[じびょう] が あって、 毎日[まいにち] 薬[くすり] を 飲[の]んで います。: I have a chronic condition and take medicine every day.
  服用:
    - taking medicine | minum obat | ဆေးသောက်ခြင်း
    - この 薬[くすり] は 食事[しょくじ] の 後[あと] に 服用[ふくよう]して ください。: Take this medicine after meals.
  ひとりでに:
    - by itself | dengan sendirinya | အလိုအလျောက်
    - 小[ちい]さな 傷[きず] なら、 ひとりでに 治[なお]る。: A small cut will heal by itself.
  急性:
    - acute | akut | ရုတ်တရက်ဖြစ်သော (ရောဂါ)
    - 急性[きゅうせい] の 病気[びょうき] で、 その 日[ひ] に 手術[しゅじゅつ] を 受[う]けた。: It was an acute illness, and I had surgery the same day.
  発作:
    - attack; fit | serangan penyakit | ရောဂါ ရုတ်တရက်ထခြင်း
    - 祖父[そふ] は 散歩[さんぽ] の 途中[とちゅう] で 心臓[しんぞう] の 発作[ほっさ] を 起[お]こした。: My grandfather had a heart attack during his walk.
  取り戻す:
    - to regain | mendapatkan kembali | ပြန်လည်ရရှိသည်
    - 患者[かんじゃ] は 翌日[よくじつ]、 意識[いしき] を 取[と]り戻[もど]した。: The patient regained consciousness the next day.
  健全:
    - sound; wholesome | sehat; baik | ကောင်းမွန် မှန်ကန်သော
    - 早[はや]く 寝[ね]て 早[はや]く 起[お]きる 健全[けんぜん] な 生活[せいかつ] を 送[おく]りたい。: I want to lead a wholesome life, early to bed and early to rise.
  経過:
    - progress; passing of time | perkembangan; berlalunya waktu | ဖြစ်စဉ် အခြေအနေ; အချိန်ကုန်လွန်ခြင်း
    - 手術[しゅじゅつ] の 後[あと] の 経過[けいか] は 順調[じゅんちょう] です。: Progress since the operation has been good.
  摂取:
    - intake | asupan | စားသုံးမှု
    - 暑[あつ]い 日[ひ] は 水分[すいぶん] を 十分[じゅうぶん] に 摂取[せっしゅ]しましょう。: Take in plenty of fluid on hot days.
  慢性:
    - chronic | kronis | နာတာရှည်
    - 若[わか]い 頃[ころ] から 慢性[まんせい] の 頭痛[ずつう] に 悩[なや]んで いる。: I have suffered from chronic headaches since I was young.
  肥満:
    - obesity | kegemukan | အဝလွန်ခြင်း
    - 夜中[よなか] の 間食[かんしょく] は 肥満[ひまん] の 原因[げんいん] に なる。: Midnight snacks are a cause of obesity.
  調節:
    - regulating; adjusting | pengaturan | ချိန်ညှိခြင်း
    - 人間[にんげん] は 汗[あせ] で 体温[たいおん] を 調節[ちょうせつ]する。: Humans regulate their temperature by sweating.
  かすむ:
    - to go blurry | menjadi kabur | မှုန်ဝါးသည်
    - 画面[がめん] を 見[み] すぎて、 目[め] が かすむ。: I have looked at the screen so much that my eyes are blurry.
  痛々しい:
    - painful to look at | memilukan dilihat | မြင်ရက်စရာမရှိသော
    - 頭[あたま] に 包帯[ほうたい] を 巻[ま]いた 姿[すがた] が 痛々[いたいた]しい。: He is a pitiful sight with his head bandaged.
  毒:
    - poison | racun | အဆိပ်
    - この 魚[さかな] には 毒[どく] が ある ので、 食[た]べられない。: This fish contains poison, so it cannot be eaten.
  反応:
    - reaction | reaksi | တုံ့ပြန်မှု
    - 名前[なまえ] を 呼[よ]んで も 反応[はんのう] が ない。: There is no reaction even when I call his name.
kanji:
  検:
    - examine | memeriksa | စစ်ဆေး
    - In a <tent> under a <tree>, a <person> opens his <mouth> for the doctor to <examine>.
  滴:
    - drip | tetes | အစက်
    - You <stand> under an <old> window <frame>, and the <water> begins to <drip> on your neck.
  舞:
    - dance | menari | က
    - With <one> <slash> of the leader's fan, <thirty> pairs of <dancing feet> begin to <dance>.
  臓:
    - organs | organ tubuh | ကိုယ်တွင်းအင်္ဂါ
    - "While the <moon> is up and you sleep, the body's <warehouse> keeps working: your <organs>."
  断:
    - cut off | memutus | ဖြတ်တောက်
    - A bag of <rice> hangs from a <hook>. One swing of the <axe>, and the supply is <cut off>.
  処:
    - deal with | menangani | ကိုင်တွယ်
    - The clerk drags a <slow foot> over to the <table> to <deal with> your papers.
  刺:
    - stab | menusuk | ထိုးစိုက်
    - "A <thorn> and a <knife> have one thing in common: both <stab>."
  鈍:
    - dull | tumpul | တုံး
    - The <barracks> was issued swords of soft <gold>, and within a day they were all <dull>.
  測:
    - measure | mengukur | တိုင်းတာ
    - "Beside the river's <water> there is one <rule>: before you cross, <measure> the depth."
  採:
    - pick | memetik; memilih | ခူးယူ
    - Your <hand> rolls the <dice> to decide which fruit to <pick>.
  遅:
    - late | terlambat | နောက်ကျ
    - A <sheep> has settled on the <road>, a woolly <lying body> that makes everyone <late>.
  看:
    - watch over | menjaga | စောင့်ကြည့်
    - The nurse shades her <eye> with her <hand> to <watch over> the whole ward.
  戻:
    - return | kembali | ပြန်
    - The parcel is too <big> for the <door>, so the courier has to <return>.
  痛:
    - pain | sakit | နာကျင်
    - On your <sickbed> you <use> a <folded ribbon> to bind the spot, but still feel the <pain>.
grammar:
  sei-ka:
    means: perhaps because | mungkin karena | ကြောင့်လား မသိ
    forms: せい
    formation: plain form + せい か (な-adjective + な; noun + の)
    explain: Offers a likely cause without being sure of it. The result is usually unwelcome, though it need not be. It is useful for telling a doctor what you suspect.
    mistake:
      wrong: 年[とし] せい か、 疲[つか]れ やすい。
      right: 年[とし] の せい か、 疲[つか]れ やすい。
      why: A noun joins せい with の.
    neighbour:
      〜せいで: せいで is sure where the blame lies; せい か only suspects.
    examples:
      - 寝[ね]て いない <せい か>、 頭[あたま] が 重[おも]たい。: Perhaps because I have not slept, my head feels heavy.
      - 薬[くすり] の <せい か>、 昼間[ひるま] も 眠[ねむ]くて たまらない。: Perhaps it is the medicine, but I am terribly sleepy even in the daytime.
      - 部屋[へや] が 暗[くら]い <せい か>、 字[じ] が かすんで 見[み]える。: Perhaps because the room is dark, the letters look blurry.
    exercises:
      - choose:
          食[た]べ すぎた <せい か>、 胃腸[いちょう] の 調子[ちょうし] が 悪[わる]い。: Perhaps because I overate, my stomach is upset.
        wrong:
          どころ か: This means “far from”.
          ものの: This means “although”.
      - choose:
          <麻酔[ますい] の> せい か、 唇[くちびる] の 感覚[かんかく] が 鈍[にぶ]い。: Perhaps because of the anaesthetic, my lips feel numb.
        wrong:
          麻酔[ますい] な: な is for な-adjectives.
          麻酔[ますい] だ: だ cannot stand before せい.
      - type:
          昨日[きのう] 雨[あめ] に <ぬれた> せい か、 寒気[さむけ] が する。: Perhaps because I got wet in the rain yesterday, I have the chills.
        from: ぬれる
        why: The cause lies in the past, so use the plain past.
      - order:
          <気温[きおん] が / 低[ひく]い / せい / か>、 関節[かんせつ] が 痛[いた]む。: Perhaps because it is cold, my joints ache.
  tsutsu-mo:
    means: even though (I know) | walaupun (sadar) | သိလျက်နဲ့
    forms: つつ
    formation: ます-stem + つつ も
    explain: Says that you act against what you know, think or say. It mostly follows 思[おも]う, 知[し]る or 言[い]う, and often carries a note of guilt. The も may be left out.
    mistake:
      wrong: 雨[あめ] が 降[ふ]り つつ も、 私[わたし] は 出[で]かけた。
      right: 雨[あめ] が 降[ふ]って いた が、 私[わたし] は 出[で]かけた。
      why: Both halves must be about the same person.
    neighbour:
      〜つつ: Plain つつ usually means “while”; も makes the conflict clear.
    examples:
      - 体[からだ] に 悪[わる]い と 知[し]り <つつ も>、 たばこ が やめられない。: Even though I know it is bad for me, I cannot give up smoking.
      - 受診[じゅしん]しよう と 思[おも]い <つつ も>、 半年[はんとし] が 過[す]ぎた。: Though I kept meaning to see a doctor, half a year went by.
      - 父[ちち] は 文句[もんく] を 言[い]い <つつ も>、 きちんと 通院[つういん]して いる。: My father grumbles, but he keeps his hospital visits all the same.
    exercises:
      - choose:
          やせたい と <思[おも]い> つつ も、 つい 食[た]べて しまう。: Even though I want to lose weight, I end up eating.
        wrong:
          思[おも]う: つつ follows the ます-stem.
          思[おも]って: つつ does not follow the て-form.
      - choose:
          危[あぶ]ない と 感[かん]じ <つつ も>、 作業[さぎょう] を 続[つづ]けた。: Even though I sensed danger, I went on working.
        wrong:
          次第[しだい]: This means “as soon as”.
          かねて: This would mean being unable to sense it.
      - type:
          彼[かれ] は <迷[まよ]い> つつ も、 手術[しゅじゅつ] に 同意[どうい]した。: Though hesitating, he agreed to the operation.
        from: 迷[まよ]う
        why: Use the ます-stem before つつ も.
      - order:
          <悪[わる]い と / 思[おも]い / つつ / も>、 約束[やくそく] を 破[やぶ]った。: Even though I felt it was wrong, I broke my promise.
  zu-ni-sumu:
    means: get by without having to | tidak jadi perlu | မလုပ်ရဘဲ ပြီးသွားတယ်
    formation: ない-stem + ず に 済[す]む (する becomes せず)
    explain: Expresses relief that something unpleasant turns out to be unnecessary, or is avoided. ないで 済[す]む and なくて 済[す]む mean the same.
    mistake:
      wrong: 手術[しゅじゅつ] を しず に 済[す]んだ。
      right: 手術[しゅじゅつ] を せず に 済[す]んだ。
      why: する is irregular and becomes せず.
    neighbour:
      〜ず には いられない: That pattern means you cannot help doing it; this one means you are spared it.
    examples:
      - 発見[はっけん] が 早[はや]かった ので、 入院[にゅういん]せ<ず に 済[す]んだ>。: It was found early, so I was spared going into hospital.
      - 予約[よやく]して おけば、 待合室[まちあいしつ] で 長[なが]く 待[ま]た<ず に 済[す]む>。: If you book, you will not have to wait long in the waiting room.
      - ヘルメット の おかげで、 けが を せ<ず に 済[す]みました>。: Thanks to the helmet, I escaped injury.
    exercises:
      - choose:
          虫歯[むしば] が 小[ちい]さくて、 歯[は] を <抜[ぬ]かず> に 済[す]んだ。: The cavity was small, so I did not have to have the tooth out.
        wrong:
          抜[ぬ]きず: ず joins the ない-stem, 抜[ぬ]か.
          抜[ぬ]くず: ず does not join the dictionary form.
      - choose:
          保険[ほけん] が 適用[てきよう]されて、 高[たか]い お金[かね] を 払[はら]わず に <済[す]んだ>。: Insurance applied, so I was spared paying a lot.
        wrong:
          は いられなかった: This means “could not help paying”.
          限[かぎ]った: 限[かぎ]る does not form a pattern with ず に.
      - type:
          薬[くすり] が 効[き]いて、 仕事[しごと] を <休[やす]まず> に 済[す]んだ。: The medicine worked, so I did not have to miss work.
        from: 休[やす]む
        why: Change 休[やす]まない to 休[やす]まず.
      - order:
          傘[かさ] を 借[か]りた ので、 <雨[あめ] に / ぬれず / に / 済[す]んだ>。: I borrowed an umbrella, so I avoided getting wet in the rain.
  kagiri-dewa:
    means: as far as (I can tell) | sejauh (yang diketahui) | သိရသလောက်တော့
    forms: 限[かぎ]り
    formation: dictionary or past form of a verb of knowing + 限[かぎ]り では
    explain: Limits a statement to what you have seen, heard or checked. It follows verbs such as 見[み]る, 聞[き]く, 知[し]る and 調[しら]べる, and leaves room for being wrong.
    mistake:
      wrong: 私[わたし] が 知[し]らない 限[かぎ]り では、 彼[かれ] は 元気[げんき] だ。
      right: 私[わたし] が 知[し]って いる 限[かぎ]り では、 彼[かれ] は 元気[げんき] だ。
      why: The verb names the information you do have, so it is affirmative.
    neighbour:
      〜ない 限[かぎ]り: "ない 限[かぎ]り sets a condition: “unless”."
    examples:
      - レントゲン を 見[み]る <限[かぎ]り では>、 肺[はい] に 異常[いじょう] は ありません。: As far as I can see from the X-ray, there is nothing wrong with your lungs.
      - 私[わたし] の 知[し]る <限[かぎ]り では>、 母[はは] に 持病[じびょう] は ない。: As far as I know, my mother has no chronic illness.
      - 電話[でんわ] で 聞[き]いた <限[かぎ]り では>、 経過[けいか] は いい ようだ。: From what I heard on the phone, he seems to be making good progress.
    exercises:
      - choose:
          調[しら]べた <限[かぎ]り では>、 この 町[まち] に 小児科[しょうにか] は ない。: As far as I could find out, this town has no paediatrician.
        wrong:
          せい か: This suggests a cause.
          以上[いじょう] は: This leads to a duty or a resolve.
      - choose:
          傷口[きずぐち] を <見[み]た> 限[かぎ]り では、 縫[ぬ]う 必要[ひつよう] は ない。: From what I saw of the wound, it does not need stitches.
        wrong:
          見[み]て: The て-form cannot describe 限[かぎ]り.
          見[み]ない: You must have looked in order to judge.
      - order:
          <私[わたし] が / 覚[おぼ]えて いる / 限[かぎ]り / では>、 父[ちち] は 一度[いちど] も 入院[にゅういん]して いない。: As far as I remember, my father has never been in hospital.
      - type:
          さっき <測定[そくてい]した> 限[かぎ]り では、 血圧[けつあつ] は 高[たか]くない。: As far as I could tell when I measured it just now, your blood pressure is not high.
        from: 測定[そくてい]する
        why: The measuring is over, so use the plain past.
  te-mo-sashitsukaenai:
    means: there is no objection to | tidak ada masalah jika | လုပ်လည်း ပြဿနာမရှိပါ
    forms: 差[さ]し支[つか]え
    formation: て-form + も 差[さ]し支[つか]えない (差[さ]し支[つか]え ありません)
    explain: A formal て も いい. It says that doing something will cause no harm or trouble. Doctors and officials use it to give permission, and you can use it to ask politely.
    mistake:
      wrong: 運動[うんどう]する も 差[さ]し支[つか]えない。
      right: 運動[うんどう]して も 差[さ]し支[つか]えない。
      why: Like て も いい, it needs the て-form.
    neighbour:
      〜て も いい: て も いい is the everyday form and can sound too casual with a client.
    examples:
      - 明日[あした] から は お風呂[ふろ] に 入[はい]っ<て も 差[さ]し支[つか]えない> でしょう。: There should be no problem in taking a bath from tomorrow.
      - この 薬[くすり] は 風邪[かぜ] の 薬[くすり] と 一緒[いっしょ]に 服用[ふくよう]し<て も 差[さ]し支[つか]え ありません>。: There is no harm in taking this together with cold medicine.
      - 検査[けんさ] の 結果[けっか] を ご 家族[かぞく] に お 伝[つた]えし<て も 差[さ]し支[つか]えない> でしょう か。: Would you have any objection to our telling your family the results?
    exercises:
      - choose:
          水[みず] なら、 採血[さいけつ] の 前[まえ] に <飲[の]んで> も 差[さ]し支[つか]えない。: If it is water, you may drink it before the blood test.
        wrong:
          飲[の]む: The pattern needs the て-form.
          飲[の]んだ: The past form cannot come before も here.
      - choose:
          出血[しゅっけつ] が 止[と]まれば、 包帯[ほうたい] を 外[はず]して も <差[さ]し支[つか]えない>。: Once the bleeding stops, there is no harm in taking off the bandage.
        wrong:
          差[さ]し支[つか]える: Without the negative it says that it does cause trouble.
          かねない: かねない follows a ます-stem and warns of danger.
      - type:
          軽[かる]い 仕事[しごと] なら、 <続[つづ]けて> も 差[さ]し支[つか]えない。: If the work is light, there is no problem in carrying on.
        from: 続[つづ]ける
        why: Use the て-form before も.
      - order:
          症状[しょうじょう] が 治[おさ]まれば、 <薬[くすり] を / やめて / も / 差[さ]し支[つか]えない>。: Once the symptoms subside, there is no harm in stopping the medicine.
passages:
  silent-organ:
    title: The letter I did not open | Surat yang tidak saya buka | မဖွင့်ခဲ့တဲ့ စာ
    lines:
      - ¶ 去年[きょねん] の 春[はる]、 会社[かいしゃ] の 検診[けんしん] で 肝臓[かんぞう] の 数字[すうじ] が 悪[わる]い と 言[い]われた。: Last spring the company screening showed that my liver figures were bad.
      - その 後[あと]、 受診[じゅしん] を 勧[すす]める 手紙[てがみ] が 届[とど]いた が、 行[い]かなければ と 思[おも]い つつ も、 開[あ]けず に 引[ひ]き出[だ]し に 入[い]れて しまった。: A letter urging me to see a doctor followed, but though I knew I should go, I put it in a drawer unopened.
      - どこ も 痛[いた]くない の だ から、 その うち ひとりでに 治[なお]る だろう と 考[かんが]えた の だ。: Nothing hurt, so I reckoned it would get better by itself in time.
      - ¶ 秋[あき] に なる と、 体[からだ] が 重[おも]たい 日[ひ] が 続[つづ]いた。: In autumn I had day after day of feeling heavy.
      - 年[とし] の せい か と 思[おも]って いた が、 手紙[てがみ] を 見[み]つけた 妻[つま] に 叱[しか]られ、 ようやく 病院[びょういん] へ 行[い]った。: I put it down to age, but my wife found the letter and scolded me, and at last I went to the hospital.
      - 採血[さいけつ] など の 検査[けんさ] の 結果[けっか]、 慢性[まんせい] の 肝臓[かんぞう] の 病気[びょうき] と 診断[しんだん]された。: After blood and other tests I was diagnosed with chronic liver disease.
      - ¶ 医師[いし] は こう 言[い]った。: The doctor said this.
      - 「肝臓[かんぞう] は、 機能[きのう] が かなり 低下[ていか]して も 症状[しょうじょう] が 出[で] にくい 内臓[ないぞう] です。 痛[いた]く なって から では、 手遅[ておく]れ に なり かねません。」: “The liver is an organ that shows few symptoms even when its function has dropped a long way. If you wait until it hurts, it could be too late.”
      - 幸[さいわ]い、 私[わたし] は 入院[にゅういん]せず に 済[す]んだ。: Luckily I was spared going into hospital.
      - 仕事[しごと] は 続[つづ]けて も 差[さ]し支[つか]えない が、 お酒[さけ] を やめ、 月[つき] に 一度[いちど] 通院[つういん]する ように との こと だった。: I was told that I could carry on working, but must give up drink and visit once a month.
      - ¶ あれ から 半年[はんとし]、 数字[すうじ] を 見[み]る 限[かぎ]り では 経過[けいか] は 順調[じゅんちょう] で、 体力[たいりょく] も いくぶん 取[と]り戻[もど]した。: Six months on, as far as the figures show I am doing well, and I have regained some strength.
      - 私[わたし] は 工場[こうじょう] で、 若[わか]い 人[ひと] に 「機械[きかい] は 音[おと] が おかしく なる 前[まえ] に 点検[てんけん]しろ」 と 毎日[まいにち] 言[い]って いる。: At the factory I tell the young ones every day, “Inspect a machine before it starts to sound wrong.”
      - その 言葉[ことば] を 一番[いちばん] 聞[き]いて いなかった の は、 私[わたし] 自身[じしん] だった わけ だ。: So the one who listened least to those words was me.
    questions:
      - ask: 「私[わたし]」 が すぐ に 病院[びょういん] へ 行[い]かなかった の は なぜ です か。
        right: 痛[いた]い ところ が なく、 自然[しぜん] に 治[なお]る と 思[おも]った から
        wrong:
          - 仕事[しごと] が 忙[いそが]しく、 休[やす]み が 取[と]れなかった から
          - 妻[つま] が 手紙[てがみ] を 引[ひ]き出[だ]し に 隠[かく]して いた から
          - 入院[にゅういん] を 勧[すす]められる の が 怖[こわ]かった から
        evidence: 3
      - ask: 医師[いし] の 指示[しじ] に 合[あ]う もの は どれ です か。
        right: お酒[さけ] を やめて、 毎月[まいつき] 病院[びょういん] に 来[く]る。
        wrong:
          - 仕事[しごと] を やめて、 毎月[まいつき] 病院[びょういん] に 来[く]る。
          - お酒[さけ] を 減[へ]らして、 半年[はんとし] 休養[きゅうよう]する。
          - 痛[いた]く なったら、 すぐ に 入院[にゅういん]する。
        evidence: 10
      - ask: 最後[さいご] の 文[ぶん] で 「私[わたし]」 が 言[い]いたい こと は 何[なん] です か。
        right: 体[からだ] も、 症状[しょうじょう] が 出[で]る 前[まえ] に 調[しら]べる べき だった。
        wrong:
          - 機械[きかい] の 点検[てんけん] を、 自分[じぶん] で する べき だった。
          - 若[わか]い 人[ひと] の 意見[いけん] を、 もっと 聞[き]く べき だった。
        evidence: 12
dialogues:
  thorn:
    title: A thorn from the trail | Duri dari jalur pendakian | တောင်လမ်းက ဆူး
    scene: clinic
    lines:
      - (emma) 先週[せんしゅう]、 山[やま] で 木[き] の 枝[えだ] が 足[あし] に 刺[さ]さった んです。 出血[しゅっけつ] は すぐ 治[おさ]まった んです が。: Last week a branch stuck into my leg in the mountains. The bleeding soon stopped, though.
      - (man) 傷口[きずぐち] が 腫[は]れて います ね。 消毒[しょうどく] は しました か。: The wound is swollen. Did you disinfect it?
      - (emma) しなければ と 思[おも]い つつ も、 包帯[ほうたい] を 巻[ま]いた だけ で。 その せい か、 痛[いた]み が 長引[ながび]いて います。: I knew I should, but I only bandaged it. Perhaps that is why the pain has dragged on.
      - (man) 診[み]た 限[かぎ]り では、 中[なか] に 枝[えだ] は 残[のこ]って いません。 切[き]らず に 済[す]みます よ。: As far as I can see, none of the branch is left inside. We will not have to cut.
      - (emma) よかった。 麻酔[ますい] の 注射[ちゅうしゃ] が 苦手[にがて] な んです。: What a relief. I hate anaesthetic injections.
      - (man) 薬[くすり] を 五日[いつか] 分[ぶん] 処方[しょほう]します。 症状[しょうじょう] が 和[やわ]らいで も、 最後[さいご] まで 服用[ふくよう]して ください。: I will prescribe five days' medicine. Take it to the end even if the symptoms ease.
      - (emma) はい。 シャワー や 運動[うんどう] は どう です か。: I will. What about showers and exercise?
      - (man) シャワー は 浴[あ]びて も 差[さ]し支[つか]えない です が、 運動[うんどう] と お風呂[ふろ] は 来週[らいしゅう] まで 控[ひか]えて ください。 休養[きゅうよう] が 一番[いちばん] です。: Showers are no problem, but avoid exercise and baths until next week. Rest is best.
      - (emma) 分[わ]かりました。 週末[しゅうまつ] は 低[ひく]い 山[やま] に します。: Understood. I will pick a low mountain this weekend.
      - (man) エマ さん、 低[ひく]くて も 山[やま] は 運動[うんどう] です。: Emma, a mountain is exercise, even a low one.
    questions:
      - ask: 薬[くすり] は いつ まで 飲[の]みます か。
        right: もらった 薬[くすり] が なくなる まで
        wrong:
          - 足[あし] が 痛[いた]くなく なる まで
          - 傷[きず] の 出血[しゅっけつ] が 止[と]まる まで
          - 中[なか] の 枝[えだ] が 出[で]て くる まで
        evidence: 6
      - ask: 女[おんな]の人[ひと] が 今週[こんしゅう] して も いい こと は 何[なん] です か。
        right: シャワー を 浴[あ]びる こと
        wrong:
          - お風呂[ふろ] に 入[はい]る こと
          - 低[ひく]い 山[やま] に 登[のぼ]る こと
          - 軽[かる]い 運動[うんどう] を する こと
        evidence: 8
checked: 年[ねん] 辛[から]い 後[あと] 一週間[いっしゅうかん] 間[あいだ] 何[なん]
