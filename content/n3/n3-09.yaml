words:
  鉄道:
    - railway | perkeretaapian | မီးရထားလမ်း
    - この 島[しま] には 鉄道[てつどう] が ない ので、バス を 使[つか]う。: This island has no railway, so people use buses.
  精算:
    - fare adjustment; settling up | penyesuaian tarif; pelunasan | ကွာခြားငွေ ရှင်းခြင်း
    - 切符[きっぷ] の 金額[きんがく] が 足[た]りない ので、降[お]りる 駅[えき] で 精算[せいさん]した。: My ticket didn't cover the fare, so I paid the difference where I got off.
  経由:
    - via | melalui; transit di | မှတစ်ဆင့်
    - ジャカルタ を 経由[けいゆ]して、バンドン へ 帰[かえ]ります。: I go home to Bandung via Jakarta.
  詰まる:
    - to be blocked; to be packed | tersumbat; penuh sesak | ပိတ်ဆို့သည်
    - 機械[きかい] に 切符[きっぷ] が 詰[つ]まって、出[で]て こない。: My ticket is stuck in the machine and won't come out.
  緩やか:
    - gentle; gradual | landai; perlahan | ပြေပြစ်သော
    - 駅[えき] から 緩[ゆる]やか な 坂[さか] が 続[つづ]いて いる。: A gentle slope runs on from the station.
  列車:
    - railway train | rangkaian kereta | ရထား
    - この 列車[れっしゃ] は 大阪[おおさか] まで 止[と]まりません。: This train does not stop until Osaka.
  片道:
    - one way | sekali jalan | အသွားတစ်ကြောင်း
    - 通勤[つうきん] に 片道[かたみち] 一時間[いちじかん] かかる。: My commute takes an hour each way.
  移動:
    - moving; travelling | perpindahan | နေရာရွှေ့ပြောင်းခြင်း
    - ホテル から 会場[かいじょう] まで は バス で 移動[いどう]します。: We will travel from the hotel to the venue by bus.
  挟む:
    - to catch or put between | menjepit; menyelipkan | ညှပ်သည်
    - 電車[でんしゃ] の ドア に 指[ゆび] を 挟[はさ]まない ように 注意[ちゅうい]して ください。: Be careful not to catch your fingers in the train doors.
  慌ただしい:
    - hectic | serba terburu-buru | အလျင်စလို ရှုပ်ယှက်ခတ်သော
    - 弁当[べんとう] を 作[つく]る 日[ひ] の 朝[あさ] は 慌[あわ]ただしい。: Mornings are hectic on days when I make a packed lunch.
  線路:
    - railway track | rel | ရထားသံလမ်း
    - ホーム から 線路[せんろ] に スマホ を 落[お]として しまった。: I dropped my phone from the platform onto the track.
  往復:
    - round trip | pulang pergi | အသွားအပြန်
    - 明日[あした] 戻[もど]る ので、往復[おうふく] の 切符[きっぷ] を ください。: I'm coming back tomorrow, so a return ticket, please.
  混雑:
    - crowding | kepadatan | လူကျပ်ခြင်း
    - 朝[あさ] の 駅[えき] は 通勤[つうきん] の 人[ひと] で 混雑[こんざつ]する。: In the morning the station is crowded with commuters.
  引き返す:
    - to turn back | berbalik arah | လှည့်ပြန်သည်
    - 忘[わす]れ物[もの] に 気[き]づいて、途中[とちゅう] で 家[いえ] に 引[ひ]き返[かえ]した。: I realised that I had forgotten something and turned back home.
  スムーズ:
    - smooth | mulus; tanpa hambatan | အဆင်ပြေချောမွေ့သော
    - 道[みち] が すいて いて、空港[くうこう] まで スムーズ に 行[い]けた。: The roads were clear, and I had a smooth run to the airport.
  踏切:
    - level crossing | perlintasan kereta | ရထားလမ်းဖြတ်ကျော်
    - 電車[でんしゃ] が 続[つづ]けて 来[き]て、踏切[ふみきり] が なかなか 開[あ]かない。: The trains keep coming, and the level crossing just won't open.
  時刻:
    - time (on the clock) | waktu; jam | အချိန်နာရီ
    - 到着[とうちゃく] の 時刻[じこく] は 十時[じゅうじ] 五分[ごふん] です。: The time of arrival is five past ten.
  満員:
    - full of people | penuh penumpang | လူပြည့်
    - バス が 満員[まんいん] で 乗[の]れなかった。: The bus was full and I couldn't get on.
  通り過ぎる:
    - to go past | melewati | ဖြတ်ကျော်သွားသည်
    - 話[はな]しながら 歩[ある]いて いて、店[みせ] の 前[まえ] を 通[とお]り過[す]ぎて しまった。: We were talking as we walked and went right past the shop.
  意外:
    - unexpected | tak terduga | မထင်မှတ်သော
    - 静[しず]か な 彼[かれ] が カラオケ が 好[す]き だ とは 意外[いがい] だった。: It was unexpected that someone so quiet likes karaoke.
  車両:
    - carriage; vehicle | gerbong | ရထားတွဲ
    - 一番[いちばん] 前[まえ] の 車両[しゃりょう] は すいて いる。: The front carriage is not crowded.
  発車:
    - departure (of a train or bus) | keberangkatan kendaraan | ယာဉ်ထွက်ခွာခြင်း
    - バス が 発車[はっしゃ]します。手[て]すり に つかまって ください。: The bus is leaving. Please hold the handrail.
  影響:
    - effect; influence | dampak; pengaruh | သက်ရောက်မှု
    - 台風[たいふう] の 影響[えいきょう] で、新幹線[しんかんせん] が 遅[おく]れて いる。: The bullet trains are late owing to the effects of the typhoon.
  追いつく:
    - to catch up | menyusul | မီလာသည်
    - すぐ 追[お]いつく から、先[さき]に 行[い]って いて。: Go on ahead; I'll soon catch up.
  まもなく:
    - shortly | sebentar lagi | မကြာမီ
    - まもなく 二番線[にばんせん] に 電車[でんしゃ] が 参[まい]ります。: A train will shortly arrive at platform two.
  車内:
    - inside a train or car | di dalam kendaraan | ယာဉ်ပေါ်
    - 車内[しゃない] での 電話[でんわ] は ご 遠慮[えんりょ] ください。: Please refrain from making calls on the train.
  停車:
    - stopping (of a vehicle) | berhentinya kendaraan | ယာဉ်ရပ်နားခြင်း
    - この 電車[でんしゃ] は 次[つぎ] の 駅[えき] で 五分[ごふん] 停車[ていしゃ]します。: This train will stop for five minutes at the next station.
  状況:
    - situation | situasi | အခြေအနေ
    - 事故[じこ] の 状況[じょうきょう] を 警察[けいさつ] に 説明[せつめい]した。: I explained the situation of the accident to the police.
  見合わせる:
    - to suspend; to hold off | menangguhkan | ယာယီရပ်ဆိုင်းသည်
    - 大雨[おおあめ] の ため、運転[うんてん] を 見合[みあ]わせて います。: Services are suspended because of heavy rain.
  突然:
    - suddenly | tiba-tiba | ရုတ်တရက်
    - 走[はし]って いた 電車[でんしゃ] が 突然[とつぜん] 止[と]まった。: The moving train suddenly stopped.
  車掌:
    - conductor | kondektur | ရထားလက်မှတ်စစ်
    - 車掌[しゃしょう] が 切符[きっぷ] を 確認[かくにん]し に 来[き]た。: The conductor came to check our tickets.
  通過:
    - passing through | melintas tanpa berhenti | မရပ်ဘဲ ဖြတ်သန်းခြင်း
    - 特急[とっきゅう] は この 駅[えき] に 止[と]まらず に 通過[つうか]します。: The limited express passes through this station without stopping.
  停留所:
    - bus or tram stop | halte | မှတ်တိုင်
    - バス を 降[お]りる の は 次[つぎ] の 停留所[ていりゅうじょ] です。: We get off the bus at the next stop.
  慌てる:
    - to be flustered; to rush | panik; tergopoh-gopoh | ပျာယာခတ်သည်
    - 寝坊[ねぼう]して、慌[あわ]てて 家[いえ] を 出[で]た。: I overslept and rushed out of the house.
  偶然:
    - by coincidence | secara kebetulan | တိုက်တိုက်ဆိုင်ဆိုင်
    - 京都[きょうと] の 駅[えき] で 偶然[ぐうぜん]、昔[むかし] の 同僚[どうりょう] に 会[あ]った。: By coincidence I met an old colleague at Kyoto station.
  乗客:
    - passenger | penumpang | ခရီးသည်
    - バス の 事故[じこ] が あった が、乗客[じょうきゃく] は 全員[ぜんいん] 無事[ぶじ] だった。: There was a bus accident, but all the passengers were safe.
  終点:
    - last stop | perhentian terakhir | ဂိတ်ဆုံး
    - 次[つぎ] は 終点[しゅうてん] です。皆[みな]さん お 降[お]り ください。: The next stop is the last. All change, please.
  逆:
    - reverse; opposite | terbalik; kebalikan | ပြောင်းပြန်
    - 間違[まちが]えて、逆[ぎゃく] の 方向[ほうこう] の 電車[でんしゃ] に 乗[の]った。: By mistake I took a train going the opposite way.
  焦る:
    - to feel pressed; to fret | gelisah; terburu nafsu | စိတ်လောသည်
    - 時間[じかん] が なくて 焦[あせ]る と、ミス が 増[ふ]える。: When you feel pressed for time, you make more mistakes.
  たまたま:
    - as it happened | kebetulan saja | အမှတ်မထင်
    - 普段[ふだん] は 自転車[じてんしゃ] だ が、その 日[ひ] は たまたま バス だった。: I usually cycle, but that day I happened to take the bus.
  両側:
    - both sides | kedua sisi | နှစ်ဖက်စလုံး
    - 道[みち] の 両側[りょうがわ] に 桜[さくら] の 木[き] が 並[なら]んで いる。: Cherry trees line both sides of the road.
  始発:
    - first train | kereta pertama | ပထမဆုံးထွက်သော ရထား
    - 朝[あさ] 五時[ごじ] の 始発[しはつ] で 空港[くうこう] へ 向[む]かった。: I set off for the airport on the first train, at five.
  乗り遅れる:
    - to miss (a train or bus) | ketinggalan kendaraan | ယာဉ်မမီလိုက်သည်
    - 急[いそ]がない と、終電[しゅうでん] に 乗[の]り遅[おく]れる よ。: You'll miss the last train if you don't hurry.
  臨時:
    - temporary; special | sementara; tambahan | ယာယီ; အထူး
    - 花火[はなび] の 日[ひ] は 臨時[りんじ] の バス が 出[で]ます。: Special buses run on the day of the fireworks.
  いらいら:
    - irritated | kesal; senewen | စိတ်တိုခြင်း
    - 三十分[さんじゅっぷん] も 待[ま]たされて、いらいら した。: I was irritated at being kept waiting for thirty minutes.
  座席:
    - seat (in a vehicle or hall) | tempat duduk | ထိုင်ခုံ
    - 新幹線[しんかんせん] の 座席[ざせき] を 二[ふた]つ 予約[よやく]した。: I booked two seats on the bullet train.
  各駅停車:
    - local (all-stations) train | kereta yang berhenti di tiap stasiun | ဘူတာတိုင်းရပ်သော ရထား
    - 小[ちい]さな 駅[えき] な ので、各駅停車[かくえきていしゃ] しか 止[と]まらない。: It is a small station, so only local trains stop there.
  乗り過ごす:
    - to miss one's stop | kebablasan | မှတ်တိုင်ကျော်သွားသည်
    - 電車[でんしゃ] で 寝[ね]て しまって、二[ふた]つ も 駅[えき] を 乗[の]り過[す]ごした。: I fell asleep on the train and went two stations past my stop.
  確実:
    - certain; reliable | pasti | သေချာသော
    - バス は 遅[おく]れ がち だ から、地下鉄[ちかてつ] の ほう が 確実[かくじつ] だ。: Buses tend to be late, so the subway is more reliable.
  ようやく:
    - at long last | akhirnya (setelah lama) | နောက်ဆုံးမှာမှ
    - 二時間[にじかん] 待[ま]って、ようやく 電車[でんしゃ] が 動[うご]き出[だ]した。: After a two-hour wait, the train at last began to move.
  運賃:
    - fare | ongkos | ယာဉ်စီးခ
    - 四月[しがつ] から バス の 運賃[うんちん] が 二十円[にじゅうえん] 上[あ]がる。: The bus fare goes up by twenty yen in April.
  快速:
    - rapid train | kereta cepat terbatas | အမြန်ရထား
    - 快速[かいそく] に 乗[の]れば、各駅停車[かくえきていしゃ] より 十分[じゅっぷん] 早[はや]く 着[つ]く。: The rapid gets you there ten minutes sooner than the local.
  譲る:
    - to give up (to someone) | memberikan; mengalah | ဖယ်ပေးသည်; လွှဲပေးသည်
    - 電車[でんしゃ] で お年寄[としよ]り に 席[せき] を 譲[ゆず]った。: I gave up my seat to an elderly person on the train.
  不通:
    - out of service; cut off | terputus (jalur) | လမ်းပြတ်တောက်ခြင်း
    - 地震[じしん] で 線路[せんろ] が 壊[こわ]れ、鉄道[てつどう] が 不通[ふつう] に なった。: The earthquake damaged the track, and the line was cut off.
  どうせ:
    - anyway (resigned) | toh; bagaimanapun juga | ဘယ်လိုပဲဖြစ်ဖြစ်
    - どうせ 間[ま]に合[あ]わない から、ゆっくり 行[い]こう。: We won't make it anyway, so let's take our time.
kanji:
  関:
    - barrier; connection | pos gerbang; kaitan | ဂိတ်; ဆက်စပ်
    - At the <gate>, guards with <feelers> that reach the <sky> check every traveller. This is the <barrier>.
  神:
    - god | dewa | နတ်ဘုရား
    - You stand at the <altar> and <report> your year to the <god>.
  法:
    - law; method | hukum; cara | ဥပဒေ; နည်းလမ်း
    - When <water> has to <leave> a lake, it always goes downhill. That is nature's <law>.
  和:
    - harmony; Japanese | harmoni; khas Jepang | သဟဇာတ; ဂျပန်
    - With a <rice stalk> for every <mouth>, the village lives in <harmony>.
  島:
    - island | pulau | ကျွန်း
    - A tired <bird> lands on a <mountain> that rises from the sea. It has found an <island>.
  美:
    - beauty | keindahan | အလှ
    - To a shepherd, a <sheep> that is <big> and woolly is a thing of <beauty>.
  政:
    - government | pemerintahan | အစိုးရ
    - It waves a <cane> to make everyone do what is <correct>. That is <government>.
  経:
    - pass through | melalui | ဖြတ်သန်း
    - Like a <thread> that dips <again> and again into cloth, a worm makes the <soil> something to <pass through>.
  線:
    - line | garis; jalur | မျဉ်း; လိုင်း
    - Water runs from the <spring> as thin as a <thread>, drawing a silver <line>.
  過:
    - go past; too much | lewat; berlebihan | ကျော်လွန်
    - Your knee <joint> is swinging so well along the <road> that you <go past> your own house.
  然:
    - naturally; so | sewajarnya | သဘာဝအတိုင်း
    - Under the <moon>, a cold <dog> curls up by the <flames>, <naturally>.
  点:
    - point | titik | အမှတ်
    - In <fortune-telling> by fire, the <flames> scorch a bone, and the seer reads each black <point>.
grammar:
  ta-totan:
    means: the moment that | begitu; tepat saat | လိုက်တာနဲ့ ချက်ချင်း
    forms: とたん とたんに
    formation: た form + とたん (に)
    explain: た とたん says that something unexpected happened at the very instant after an action. The second half reports a past event that the speaker did not plan, so it cannot be a request or an intention.
    mistake:
      wrong: 駅[えき] に 着[つ]いた とたん、電話[でんわ]して ください。
      right: 駅[えき] に 着[つ]いたら、すぐ 電話[でんわ]して ください。
      why: とたん cannot lead to a request.
    neighbour:
      〜たら すぐ: たら すぐ works for plans and requests. とたん is for surprises that have already happened.
    examples:
      - ホーム に 着[つ]いた <とたん>、ドア が 閉[し]まった。: The moment I reached the platform, the doors closed.
      - 立[た]ち上[あ]がった <とたん>、めまい が した。: The moment I stood up, I felt dizzy.
      - 座席[ざせき] に 座[すわ]った <とたん> に、眠[ねむ]く なった。: As soon as I sat down in my seat, I got sleepy.
    exercises:
      - choose:
          外[そと] に <出[で]た> とたん、雨[あめ] が 降[ふ]り出[だ]した。: The moment I stepped outside, it began to rain.
        wrong:
          出[で]る: とたん follows the た form.
          出[で]て: The て form cannot come before とたん.
      - choose:
          母[はは] の 声[こえ] を 聞[き]いた <とたん>、涙[なみだ] が 出[で]た。: The moment I heard my mother's voice, tears came.
        wrong:
          わりに: わりに means "considering".
          代[か]わり に: 代[か]わり に describes a trade.
      - type:
          窓[まど] を <開[あ]けた> とたん、虫[むし] が 入[はい]って きた。: The moment I opened the window, an insect came in.
        from: 開[あ]ける
        why: Use the た form before とたん.
      - order:
          <バス が / 発車[はっしゃ]した / とたん>、子供[こども] が 泣[な]き出[だ]した。: The moment the bus pulled away, the child burst into tears.
  ni-yori-cause:
    means: owing to (formal) | akibat; disebabkan oleh | ကြောင့် (ကြေညာချက်သုံး)
    forms: よる による により
    formation: noun + に より (に よって); noun + に よる + noun
    explain: に より gives a cause in announcements and news. It is neutral and follows nouns only. Before a noun it becomes に よる.
    mistake:
      wrong: 雪[ゆき] が 降[ふ]った に より、電車[でんしゃ] が 遅[おく]れて います。
      right: 雪[ゆき] に より、電車[でんしゃ] が 遅[おく]れて います。
      why: に より follows a noun, not a clause.
    neighbour:
      〜せいで: せいで is a personal complaint. に より is an impersonal report.
    examples:
      - 踏切[ふみきり] の 事故[じこ] <に より>、運転[うんてん] を 見合[みあ]わせて おります。: Services are suspended owing to an accident at a level crossing.
      - 強[つよ]い 風[かぜ] <に より>、船[ふね] は 港[みなと] に 引[ひ]き返[かえ]した。: Owing to strong winds, the ship turned back to port.
      - 地震[じしん] <に よる> 津波[つなみ] の 心配[しんぱい] は ありません。: There is no risk of a tsunami from the earthquake.
    exercises:
      - choose:
          車両[しゃりょう] の 故障[こしょう] <に より>、十分[じゅっぷん] 遅[おく]れて います。: We are ten minutes late owing to a fault with the train.
        wrong:
          に とって: に とって gives a viewpoint.
          に 比[くら]べて: に 比[くら]べて makes a comparison.
      - choose:
          台風[たいふう] に <よる> 停電[ていでん] の 情報[じょうほう] です。: Here is news of power cuts caused by the typhoon.
        wrong:
          より: に より leads to a verb, not to a noun.
          よる と: に よる と means "according to".
      - order:
          <大雨[おおあめ] / に / より>、試合[しあい] は 中止[ちゅうし] に なりました。: The match has been cancelled owing to heavy rain.
      - spot:
          店長[てんちょう] の 都合[つごう] <に> より、本日[ほんじつ] は 休[やす]みます。: We are closed today owing to the manager's circumstances.
        error: で
        why: より is linked with に.
  ni-kakete:
    means: from … through to (roughly) | dari … hingga sekitar | ကနေ … လောက်အထိ
    formation: noun + から + noun + に かけて
    explain: This marks a stretch of time or space whose edges are vague. It is typical of weather and traffic reports. For exact limits, use から and まで.
    mistake:
      wrong: 銀行[ぎんこう] は 九時[くじ] ちょうど から 三時[さんじ] ちょうど に かけて です。
      right: 銀行[ぎんこう] は 九時[くじ] から 三時[さんじ] まで です。
      why: Exact limits take まで.
    neighbour:
      〜から 〜まで: まで gives a clear end point. に かけて gives a rough range.
    examples:
      - 今夜[こんや] から 明日[あした] の 朝[あさ] <に かけて>、雪[ゆき] が 降[ふ]る でしょう。: Snow is likely from tonight through to tomorrow morning.
      - 年末[ねんまつ] から 正月[しょうがつ] <に かけて>、新幹線[しんかんせん] は 混雑[こんざつ]する。: The bullet trains are crowded from the end of the year into New Year.
      - 首[くび] から 肩[かた] <に かけて> 痛[いた]む んです。: It aches from my neck across to my shoulder.
    exercises:
      - choose:
          三月[さんがつ] から 四月[しがつ] <に かけて>、引[ひ]っ越[こ]し が 増[ふ]える。: More people move house from March into April.
        wrong:
          に とって: に とって gives a viewpoint.
          に 対[たい]して: に 対[たい]して marks the target of an attitude.
      - choose:
          静岡[しずおか] <から> 東京[とうきょう] に かけて、強[つよ]い 雨[あめ] が 降[ふ]って いる。: Heavy rain is falling from Shizuoka through to Tokyo.
        wrong:
          まで: The start of the range takes から.
          ほど: ほど shows degree.
      - order:
          <夕方[ゆうがた] から / 夜[よる] に / かけて>、道[みち] が 混[こ]みます。: The roads are busy from evening into the night.
      - spot:
          夏[なつ] から 秋[あき] <に> かけて、台風[たいふう] が 多[おお]い。: Typhoons are frequent from summer into autumn.
        error: を
        why: The end of the range takes に.
  tokoro-datta:
    means: very nearly; came close to | hampir saja | တော့မလို့ နည်းနည်းပဲ လိုတယ်
    formation: dictionary form + ところ だった
    explain: ところ だった says that something, usually bad, came close to happening but did not. It often appears with もう少[すこ]し で.
    mistake:
      wrong: もう少[すこ]し で 乗[の]り遅[おく]れた ところ だった が、間[ま]に合[あ]った。
      right: もう少[すこ]し で 乗[の]り遅[おく]れる ところ だった が、間[ま]に合[あ]った。
      why: It did not happen, so the verb stays in the dictionary form.
    neighbour:
      〜た ところ です: た ところ means that it has just happened. る ところ だった means that it was narrowly avoided.
    examples:
      - もう少[すこ]し で 終電[しゅうでん] に 乗[の]り遅[おく]れる <ところ だった>。: I very nearly missed the last train.
      - 起[お]こして くれて ありがとう。乗[の]り過[す]ごす <ところ でした>。: Thanks for waking me. I nearly missed my stop.
      - 危[あぶ]ない！ 自転車[じてんしゃ] と ぶつかる <ところ だった>。: That was close! I almost hit a bicycle.
    exercises:
      - choose:
          もう少[すこ]し で かさ を <忘[わす]れる> ところ だった。: I almost forgot my umbrella.
        wrong:
          忘[わす]れた: The た form would say that you did forget it.
          忘[わす]れて: The て form cannot come before ところ.
      - choose:
          床[ゆか] が ぬれて いて、転[ころ]ぶ <ところ> だった。: The floor was wet and I nearly fell.
        wrong:
          べき: べき だった means "should have".
          つもり: つもり だった means "had meant to".
      - type:
          確認[かくにん]して よかった。番号[ばんごう] を <間違[まちが]える> ところ でした。: I'm glad I checked. I nearly got the number wrong.
        from: 間違[まちが]えます
        why: A near miss takes the dictionary form.
      - order:
          もう少[すこ]し で <魚[さかな] が / 焦[こ]げる / ところ / だった>。: The fish very nearly burnt.
  oki-ni:
    means: at intervals of; every other | selang; setiap | ခြားစီ; တစ်ကြိမ်
    formation: amount of time or distance + おき に
    explain: おき に gives the gap between repeated things. With minutes and metres it means the same as ごとに. With units that you count, such as days or seats, it skips that many, so 一日[いちにち] おき is every other day.
    mistake:
      wrong: バス は 十分[じゅっぷん] の おき に 来[き]ます。
      right: バス は 十分[じゅっぷん] おき に 来[き]ます。
      why: おき joins the amount directly.
    neighbour:
      〜ごとに: 一日[いちにち] ごとに is each day. 一日[いちにち] おき に leaves a day out in between.
    examples:
      - 朝[あさ] は 五分[ごふん] <おき に> 電車[でんしゃ] が 来[き]ます。: In the morning the trains come at five-minute intervals.
      - 祖母[そぼ] は 一日[いちにち] <おき に> 病院[びょういん] に 通[かよ]って いる。: My grandmother goes to the hospital every other day.
      - 線路[せんろ] の 横[よこ] に、五十[ごじゅう]メートル <おき に> 柱[はしら] が 立[た]って いる。: Posts stand beside the track every fifty metres.
    exercises:
      - choose:
          一[ひと]つ <おき に> 座[すわ]って ください。: Please sit in every other seat.
        wrong:
          たびに: たびに follows events, not amounts.
          うちに: うちに means "while".
      - choose:
          月曜日[げつようび]、水曜日[すいようび]、金曜日[きんようび] と、<一日[いちにち]> おき に 走[はし]って いる。: I run every other day, on Monday, Wednesday and Friday.
        wrong:
          三日[みっか]: That would leave three days between runs.
          毎日[まいにち]: おき needs an amount, and you don't run daily.
      - order:
          臨時[りんじ] の バス は <十五分[じゅうごふん] / おき に / 出[で]て / います>。: The special buses are leaving at fifteen-minute intervals.
      - spot:
          夜勤[やきん] では、二時間[にじかん] おき <に> 部屋[へや] を 見[み]て 回[まわ]る。: On nights we check the rooms at two-hour intervals.
        error: を
        why: The interval is marked with に.
passages:
  service-notice:
    title: Changes to train services | Perubahan jadwal kereta | ရထားပြေးဆွဲမှု အပြောင်းအလဲ
    lines:
      - ¶ 台風[たいふう] に よる 運転[うんてん] の 変更[へんこう] について: Changes to services owing to the typhoon
      - ¶ 昨日[きのう] の 夜[よる] から 今朝[けさ] に かけて 降[ふ]った 大雨[おおあめ] に より、線路[せんろ] に 木[き] が 倒[たお]れました。: The heavy rain that fell from last night into this morning has brought a tree down on the track.
      - この ため、北[きた] 駅[えき] と 終点[しゅうてん] の 港[みなと] 駅[えき] の 間[あいだ] は、始発[しはつ] から 運転[うんてん] を 見合[みあ]わせて います。: Services between Kita Station and the terminus, Minato Station, have therefore been suspended since the first train.
      - ¶ 静岡[しずおか] 駅[えき] と 北[きた] 駅[えき] の 間[あいだ] は、各駅停車[かくえきていしゃ] だけ が 三十分[さんじゅっぷん] おき に 走[はし]って います。: Between Shizuoka and Kita, only local trains are running, at thirty-minute intervals.
      - 快速[かいそく] は 本日[ほんじつ] は 運転[うんてん]しません。: No rapid trains will run today.
      - ¶ 港[みなと] 駅[えき] へ 向[む]かう 方[かた] は、北[きた] 駅[えき] の 前[まえ] の 停留所[ていりゅうじょ] から、臨時[りんじ] の バス を ご 利用[りよう] ください。: Passengers for Minato should take the special bus from the stop outside Kita Station.
      - 港[みなと] 駅[えき] までの 切符[きっぷ] か 定期券[ていきけん] が あれば、バス の 運賃[うんちん] は 要[い]りません。: If you have a ticket or season ticket to Minato, there is no bus fare to pay.
      - ただし、現金[げんきん] で バス に 乗[の]った 場合[ばあい]、後[あと] で 運賃[うんちん] を お 返[かえ]し する こと は できません。: However, if you pay cash on the bus, we cannot refund the fare later.
      - ¶ 車内[しゃない] は 大変[たいへん] 混雑[こんざつ]して います。: The trains and buses are very crowded.
      - 会社[かいしゃ] や 学校[がっこう] に 出[だ]す、電車[でんしゃ] が 遅[おく]れた こと の 証明[しょうめい] は、降[お]りる 駅[えき] の 改札[かいさつ] で お 渡[わた]し します。: Proof of the delay for your employer or school is available at the ticket gate where you get off.
      - 状況[じょうきょう] が 変[か]わった 場合[ばあい] は、駅[えき] の 放送[ほうそう] で お 知[し]らせ します。: If the situation changes, we will make an announcement at stations.
      - お 急[いそ]ぎ の ところ、大変[たいへん] 申[もう]し訳[わけ]ありません。: We are very sorry to delay your journey.
    questions:
      - ask: 今日[きょう]、静岡[しずおか] 駅[えき] から 港[みなと] 駅[えき] へ 行[い]く 人[ひと] は どう します か。
        right: 各駅停車[かくえきていしゃ] で 北[きた] 駅[えき] へ 行[い]き、バス に 乗[の]る
        wrong:
          - 快速[かいそく] で 北[きた] 駅[えき] へ 行[い]き、バス に 乗[の]る
          - バス で 北[きた] 駅[えき] へ 行[い]き、各駅停車[かくえきていしゃ] に 乗[の]る
          - 各駅停車[かくえきていしゃ] で 終点[しゅうてん] の 港[みなと] 駅[えき] まで 行[い]く
        evidence: 6
      - ask: バス に 無料[むりょう] で 乗[の]る ため には、何[なに] が 必要[ひつよう] です か。
        right: 港[みなと] 駅[えき] までの 切符[きっぷ] か 定期券[ていきけん]
        wrong:
          - 北[きた] 駅[えき] までの 切符[きっぷ] か 定期券[ていきけん]
          - 改札[かいさつ] で もらう 証明[しょうめい] の 紙[かみ]
          - 運賃[うんちん] を 払[はら]った 時[とき] の レシート
        evidence: 7
dialogues:
  late-again:
    title: This time it's true | Kali ini sungguhan | ဒီတစ်ခါတော့ တကယ်ပါ
    scene: phone
    lines:
      - (ken) もしもし、店長[てんちょう]、ケン です。すみません、乗[の]った とたん、電車[でんしゃ] が 止[と]まって しまって。: Hello, boss, it's Ken. I'm sorry, the train stopped the moment I got on.
      - (woman) また？ 先週[せんしゅう] は 乗[の]り過[す]ごして、その 前[まえ] は 逆[ぎゃく] の 電車[でんしゃ] に 乗[の]った よね。: Again? Last week you missed your stop, and before that you took a train the wrong way.
      - (ken) 今日[きょう] は 本当[ほんとう] に 僕[ぼく] の せい じゃない んです。踏切[ふみきり] の 故障[こしょう] だ そう です。今[いま]、ホーム に 降[お]りました。: Today it really isn't my fault. They say a level crossing has broken down. I've just stepped out onto the platform.
      - (woman) いつ 動[うご]く の？: When will it move?
      - (ken) 車掌[しゃしょう] さん の 話[はなし] では、一時間[いちじかん] は かかる との こと です。バス なら 三十分[さんじゅっぷん] です が、すごい 列[れつ] で。: The conductor says at least an hour. The bus takes thirty minutes, but there's a huge queue.
      - (woman) どうせ 満員[まんいん] で 乗[の]れない でしょう。家[いえ] に 引[ひ]き返[かえ]して、自転車[じてんしゃ] で 来[き]たら？: It'll be too full to get on anyway. Why not go back home and come by bike?
      - (ken) それ が 一番[いちばん] 確実[かくじつ] です ね。そう します。四十分[よんじゅっぷん] で 着[つ]きます。: That's the surest way. I'll do that. I'll be there in forty minutes.
      - (woman) 慌[あわ]てないで ね。あれ、ちょっと 待[ま]って。ケン くん の シフト、今日[きょう] は 一時間[いちじかん] 後[ご] から よ。: Don't rush. Hang on a moment. Ken, your shift doesn't start for another hour today.
      - (ken) えっ。じゃあ 僕[ぼく]、初[はじ]めて 早[はや]め に 着[つ]く んです ね。: What? So for the first time ever I'm going to be early.
    questions:
      - ask: 今日[きょう]、ケン さん が 電話[でんわ]した の は なぜ です か。
        right: 踏切[ふみきり] の 故障[こしょう] で 電車[でんしゃ] が 止[と]まった から
        wrong:
          - 電車[でんしゃ] で 寝[ね]て 乗[の]り過[す]ごした から
          - 逆[ぎゃく] の 方向[ほうこう] の 電車[でんしゃ] に 乗[の]った から
          - バス が 満員[まんいん] で 乗[の]れなかった から
        evidence: 3
      - ask: ケン さん は どう やって 店[みせ] へ 行[い]きます か。
        right: 自転車[じてんしゃ] で 行[い]く
        wrong:
          - バス で 行[い]く
          - 同[おな]じ 電車[でんしゃ] で 行[い]く
          - 歩[ある]いて 行[い]く
        evidence: 7
checked: 開[あ]かない 三十分[さんじゅっぷん] 十分[じゅっぷん] 間[あいだ] 方[かた] 四十分[よんじゅっぷん]
