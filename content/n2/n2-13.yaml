words:
  吹雪:
    - blizzard | badai salju | နှင်းမုန်တိုင်း
    - ひどい 吹雪[ふぶき] で、 前[まえ] が 真[ま]っ白[しろ] だ。: In the fierce blizzard, everything ahead is white.
  火山:
    - volcano | gunung berapi | မီးတောင်
    - 火山[かざん] の 近[ちか]く には 温泉[おんせん] が 多[おお]い。: There are many hot springs near volcanoes.
  襲う:
    - to strike; to attack | melanda; menyerang | ဝင်ရောက် တိုက်ခိုက်သည်
    - 大[おお]きな 台風[たいふう] が 島[しま] を 襲[おそ]った。: A big typhoon struck the island.
  豪雨:
    - torrential rain | hujan sangat lebat | မိုးသည်းထန်မှု
    - 昨夜[さくや] の 豪雨[ごうう] で 川[かわ] が あふれた。: The river overflowed in last night's torrential rain.
  観測:
    - scientific observation | pengamatan ilmiah | တိုင်းတာ လေ့လာခြင်း
    - 山[やま] の 上[うえ] で 毎日[まいにち] 気温[きおん] を 観測[かんそく]する。: The temperature is recorded daily on the mountain.
  夕立:
    - summer evening shower | hujan sore mendadak | ညနေခင်း ရုတ်တရက်မိုး
    - 夏[なつ] の 帰[かえ]り に 夕立[ゆうだち] に あって、 ぬれた。: I was caught in a summer shower on the way home and got wet.
  傾く:
    - to tilt | miring | စောင်းသည်
    - 地震[じしん] で 古[ふる]い 家[いえ] が 右[みぎ] に 傾[かたむ]いた。: The old house tilted to the right in the earthquake.
  猛烈:
    - violent; intense | sangat kuat | အလွန်ပြင်းထန်သော
    - 猛烈[もうれつ] な 風[かぜ] で、 立[た]って いられない。: The wind is so violent that I cannot stay standing.
  快晴:
    - cloudless weather | cerah tak berawan | တိမ်ကင်းစင် သာယာခြင်း
    - 今日[きょう] は 雲[くも] が 一[ひと]つ も ない 快晴[かいせい] だ。: It is perfectly clear today, without a single cloud.
  気圧:
    - air pressure | tekanan udara | လေဖိအား
    - 高[たか]い 山[やま] に 登[のぼ]る と、 気圧[きあつ] が 下[さ]がる。: Air pressure falls as you climb a high mountain.
  たちまち:
    - in no time | dalam sekejap | ခဏချင်းမှာပင်
    - 火[ひ] は 風[かぜ] で たちまち 広[ひろ]がった。: In the wind, the fire spread in no time.
  気象:
    - weather conditions | kondisi cuaca | မိုးလေဝသ
    - 山[やま] へ 行[い]く 前[まえ] に 気象[きしょう] 情報[じょうほう] を 確認[かくにん]する。: Check the weather information before going to the mountains.
  凍える:
    - to be numb with cold | beku kedinginan | အေး၍ ထုံကျဉ်သည်
    - 寒[さむ]さ で 手[て] が 凍[こご]えて、 字[じ] が 書[か]けない。: My hands are so numb with cold that I cannot write.
  噴火:
    - eruption | letusan | မီးတောင်ပေါက်ကွဲခြင်း
    - 富士山[ふじさん] は 三百年[さんびゃくねん] ほど 前[まえ] に 噴火[ふんか]した。: Mount Fuji erupted about three hundred years ago.
  崩壊:
    - collapse | keruntuhan | ပြိုကျပျက်စီးခြင်း
    - 強[つよ]い 地震[じしん] で ビル が 崩壊[ほうかい]した。: The building collapsed in the strong earthquake.
  復旧:
    - restoration of service | pemulihan layanan | မူလအတိုင်း ပြန်ကောင်းခြင်း
    - 止[と]まって いた 電気[でんき] が やっと 復旧[ふっきゅう]した。: The power that had been off was finally restored.
  逃げ出す:
    - to run off | kabur | ထွက်ပြေးသည်
    - 雷[かみなり] に 驚[おどろ]いて、 犬[いぬ] が 庭[にわ] から 逃[に]げ出[だ]した。: Startled by the thunder, the dog ran off from the garden.
  備蓄:
    - stockpiling | persediaan darurat | အရန် သိုလှောင်ခြင်း
    - 災害[さいがい] に 備[そな]えて、 水[みず] を 備蓄[びちく]して いる。: We stockpile water in case of disaster.
  乾電池:
    - dry-cell battery | baterai kering | ဓာတ်ခဲ
    - この ラジオ は 乾電池[かんでんち] で 動[うご]く。: This radio runs on dry-cell batteries.
  直前:
    - just before | sesaat sebelum | မတိုင်မီ ကပ်လျက်
    - 橋[はし] が 落[お]ちる 直前[ちょくぜん] に 渡[わた]って、 助[たす]かった。: I crossed just before the bridge fell, and survived.
  埋まる:
    - to be buried | tertimbun | မြုပ်သည်
    - 車[くるま] が 雪[ゆき] に 埋[う]まって 見[み]えない。: The car is buried in snow and cannot be seen.
  泥:
    - mud | lumpur | ရွှံ့
    - 雨[あめ] の 畑[はたけ] を 歩[ある]いて、 靴[くつ] が 泥[どろ] で 汚[よご]れた。: I walked through a wet field and got mud on my shoes.
  荒い:
    - rough; violent | ganas; kasar | ကြမ်းတမ်းသော
    - 今日[きょう] は 波[なみ] が 荒[あら]い ので、 船[ふね] は 出[で]ない。: The waves are rough today, so no boats will sail.
  土砂:
    - earth and sand | material longsor | မြေစာနှင့် သဲ
    - 山[やま] が 崩[くず]れて、 土砂[どしゃ] が 道[みち] に 流[なが]れた。: The hillside gave way, and earth poured onto the road.
  屋外:
    - outdoors | luar ruangan | အဆောက်အအုံ ပြင်ပ
    - 雷[かみなり] が 鳴[な]ったら、 屋外[おくがい] の 作業[さぎょう] は 中止[ちゅうし]する。: If there is thunder, outdoor work is stopped.
  荒れる:
    - to turn stormy | bergelora; memburuk (cuaca) | ရာသီဥတု ဆိုးရွားသည်
    - 台風[たいふう] が 近[ちか]づいて、 海[うみ] が 荒[あ]れて きた。: As the typhoon nears, the sea has turned stormy.
  直後:
    - just after | sesaat setelah | ပြီးပြီးချင်း
    - 地震[じしん] の 直後[ちょくご] は 電話[でんわ] が つながり にくい。: It is hard to get through by phone just after an earthquake.
  灰:
    - ash | abu | ပြာ
    - 手紙[てがみ] は 燃[も]えて 灰[はい] に なった。: The letter burned to ash.
  行方:
    - whereabouts | keberadaan | ရောက်ရှိနေရာ
    - 山[やま] に 入[はい]った 男性[だんせい] の 行方[ゆくえ] が 分[わ]からない。: The whereabouts of a man who went into the mountains are unknown.
  途切れる:
    - to break off | terputus | ပြတ်တောက်သည်
    - トンネル に 入[はい]って、 ラジオ の 音[おと] が 途切[とぎ]れた。: The radio cut out as we entered the tunnel.
  突如:
    - all of a sudden (written) | sekonyong-konyong | ရုတ်ချည်း
    - 静[しず]か だった 山[やま] が 突如[とつじょ] 噴火[ふんか]した。: The quiet mountain erupted without warning.
  安否:
    - whether someone is safe | kabar keselamatan | ဘေးကင်း မကင်း အခြေအနေ
    - 地震[じしん] が 起[お]きて、 すぐ 家族[かぞく] の 安否[あんぴ] を 確[たし]かめた。: When the earthquake struck, I checked at once that my family was safe.
  区域:
    - zone | zona | သတ်မှတ်နယ်မြေ
    - 地図[ちず] の 赤[あか]い 区域[くいき] には 入[はい]らないで ください。: Please do not enter the red zone on the map.
  サイレン:
    - siren | sirene | ဥဩသံ
    - 津波[つなみ] を 知[し]らせる サイレン が 鳴[な]った。: The tsunami siren sounded.
  静まる:
    - to die down | mereda | ငြိမ်သက်သွားသည်
    - 嵐[あらし] が 静[しず]まる まで 家[いえ] で 待[ま]とう。: Let's wait at home until the storm dies down.
  パニック:
    - panic | panik | ထိတ်လန့် ပြာယာခတ်ခြင်း
    - 煙[けむり] を 見[み]て、 乗客[じょうきゃく] は パニック に なった。: The passengers panicked at the sight of smoke.
  依然:
    - still; as before | masih tetap | ယခင်အတိုင်းပင်
    - 雨[あめ] は やんだ が、 依然[いぜん] として 川[かわ] は 危険[きけん] だ。: The rain has stopped, but the river is still dangerous.
  すさまじい:
    - terrifying; tremendous | dahsyat | ကြောက်မက်ဖွယ် ကောင်းသော
    - すさまじい 音[おと] を 立[た]てて、 木[き] が 倒[たお]れた。: The tree fell with a tremendous noise.
  余震:
    - aftershock | gempa susulan | နောက်ဆက်တွဲ ငလျင်
    - 大[おお]きな 地震[じしん] に 続[つづ]いて、 何度[なんど] も 余震[よしん] が あった。: The big earthquake was followed by many aftershocks.
  揺らぐ:
    - to sway; to waver | goyah | ယိမ်းယိုင်သည်
    - どんな 地震[じしん] でも、 この 建物[たてもの] は 揺[ゆ]らがない。: This building will not sway in any earthquake.
  震源:
    - earthquake focus | pusat gempa | ငလျင်ဗဟိုချက်
    - 今[いま] の 地震[じしん] の 震源[しんげん] は 海[うみ] の 下[した] です。: The focus of that earthquake was under the sea.
  暴風:
    - gale | angin badai | လေပြင်းမုန်တိုင်း
    - 暴風[ぼうふう] で 屋根[やね] が 飛[と]ばされた。: The roof was blown off in the gale.
  浸水:
    - flooding (of buildings) | terendam banjir | ရေဝင်ခြင်း
    - 川[かわ] が あふれて、 多[おお]く の 家[いえ] が 浸水[しんすい]した。: The river overflowed and many houses were flooded.
  押し寄せる:
    - to surge in | menerjang; membanjiri | တလိမ့်လိမ့် တိုးဝင်လာသည်
    - 高[たか]い 波[なみ] が 海岸[かいがん] に 押[お]し寄[よ]せた。: High waves surged onto the shore.
  雪崩:
    - avalanche | longsor salju | နှင်းတောင်ပြိုခြင်း
    - 春[はる] の 山[やま] では 雪崩[なだれ] が 起[お]き やすい。: Avalanches are common in the mountains in spring.
  注意報:
    - weather advisory | peringatan waspada | မိုးလေဝသ သတိပြုရန် အသိပေးချက်
    - 午後[ごご]、 雷[かみなり] の 注意報[ちゅういほう] が 出[で]た。: A thunderstorm advisory was issued in the afternoon.
  誘導:
    - guiding (people) | pemanduan | လမ်းညွှန် ခေါ်ဆောင်ခြင်း
    - 店員[てんいん] が 客[きゃく] を 出口[でぐち] へ 誘導[ゆうどう]した。: The staff guided the customers to the exit.
  逃れる:
    - to escape (harm) | luput; terhindar | လွတ်မြောက်သည်
    - 高[たか]い 所[ところ] に いた ので、 被害[ひがい] を 逃[のが]れた。: We were on high ground, so we escaped harm.
  救援:
    - relief; rescue | bantuan bencana | ကယ်ဆယ်ရေး
    - 村[むら] の 人々[ひとびと] は 屋根[やね] の 上[うえ] で 救援[きゅうえん] を 待[ま]った。: The villagers waited for rescue on their roofs.
  にわかに:
    - abruptly | mendadak | ရုတ်ခြည်း ပြောင်းလဲ၍
    - 晴[は]れて いた 空[そら] が にわかに 暗[くら]く なった。: The clear sky abruptly darkened.
  被災:
    - being hit by disaster | terkena bencana | ဘေးဒဏ်သင့်ခြင်း
    - 地震[じしん] で 被災[ひさい]した 人[ひと] に 毛布[もうふ] を 送[おく]る。: We send blankets to people hit by the earthquake.
  物資:
    - supplies | logistik; pasokan | ထောက်ပံ့ရေး ပစ္စည်း
    - 水[みず] や 薬[くすり] など の 物資[ぶっし] が 足[た]りない。: Water, medicine and other supplies are short.
  不気味:
    - eerie | mencekam | ကျောချမ်းဖွယ်
    - 嵐[あらし] の 前[まえ] の 町[まち] は 不気味[ぶきみ] な ほど 静[しず]か だった。: Before the storm, the town was eerily quiet.
  弱まる:
    - to weaken | melemah | အားပျော့လာသည်
    - 朝[あさ] に なって、 風[かぜ] が 少[すこ]し 弱[よわ]まった。: The wind weakened a little in the morning.
  給水:
    - supplying water | pembagian air | ရေပေးဝေခြင်း
    - 水道[すいどう] が 止[と]まり、 公園[こうえん] で 給水[きゅうすい] が 始[はじ]まった。: The mains are off, and water is now being handed out in the park.
  応急:
    - emergency (stopgap) | darurat (sementara) | အရေးပေါ် (ယာယီ)
    - 救急車[きゅうきゅうしゃ] が 来[く]る まで、 応急[おうきゅう] 手当[てあて] を した。: I gave first aid until the ambulance came.
  孤立:
    - being cut off | terisolasi | အဆက်အသွယ် ပြတ်ခြင်း
    - 橋[はし] が 流[なが]されて、 村[むら] が 孤立[こりつ]した。: The bridge was swept away and the village was cut off.
  恐れる:
    - to fear | takut akan | ကြောက်ရွံ့သည်
    - 余震[よしん] を 恐[おそ]れて、 車[くるま] で 寝[ね]る 人[ひと] も いる。: Some people sleep in their cars, fearing aftershocks.
  危機:
    - crisis | krisis | အကျပ်အတည်း
    - みんな で 協力[きょうりょく]して、 危機[きき] を 乗[の]り越[こ]えた。: We overcame the crisis by working together.
  空中:
    - mid-air | di udara | လေထဲ
    - 風[かぜ] で 傘[かさ] が 空中[くうちゅう] に 飛[と]んだ。: The wind sent the umbrella flying into the air.
kanji:
  吹:
    - blow | meniup | မှုတ်
    - Your <mouth> will <lack> air if you <blow> too long.
  復:
    - return; restore | kembali; pulih | ပြန်လည်
    - Take one <step> on the <way back>, and you begin your <return>.
  旧:
    - former | lama; terdahulu | ယခင်ဟောင်း
    - A <rod> casting a shadow in the <sun> was the clock of <former> times.
  逃:
    - flee | melarikan diri | ထွက်ပြေး
    - At the bad <omen>, everyone takes to the <road> to <flee>.
  泥:
    - mud | lumpur | ရွှံ့
    - A <nun> wades through flood <water> and comes out covered in <mud>.
  荒:
    - rough; wild | ganas | ကြမ်းတမ်း
    - The <grass> will <perish> when the <river> runs <rough>.
  砂:
    - sand | pasir | သဲ
    - Grind a <stone> until only a <few> specks are left, and you have <sand>.
  域:
    - region | wilayah | နယ်ပယ်
    - A guard draws <one> line in the <soil> with his <halberd> and opens his <mouth> to claim the <region>.
  依:
    - rely on | bergantung | မှီခို
    - In winter a <person> has only <clothes> to <rely on>.
  震:
    - quake | berguncang | တုန်ခါ
    - The <rain> drums so hard on the <clam> that it starts to <quake>.
  暴:
    - violent | brutal | ကြမ်းကြုတ်
    - Hot <sun> and sea <water> work <together> to brew a storm that is <violent>.
  導:
    - guide | memandu | လမ်းညွှန်
    - She knows every <inch> of the <way>, so let her <guide> you.
  被:
    - suffer; be covered | terkena | ခံရ
    - Without <clothes>, your bare <skin> will <suffer>.
  資:
    - resources | sumber daya | အရင်းအမြစ်
    - Save a <shell> for the <next> venture, and you have <resources>.
grammar:
  tsutsu-aru:
    means: is gradually becoming | sedang berangsur | တဖြည်းဖြည်း … လာနေတယ်
    forms: つつ
    formation: verb stem + つつ ある
    explain: Describes a change that is under way and not yet complete. It goes with verbs of change and belongs to reports and news.
    mistake:
      wrong: 弟[おとうと] は 今[いま]、 公園[こうえん] で 遊[あそ]び つつ ある。
      right: 弟[おとうと] は 今[いま]、 公園[こうえん] で 遊[あそ]んで いる。
      why: Playing is an activity, not a change.
    neighbour:
      〜て いる: With a verb of change, て いる often shows the finished result; つつ ある always shows the process.
    examples:
      - 台風[たいふう] は 静岡[しずおか] に 近[ちか]づき <つつ あります>。: The typhoon is drawing closer to Shizuoka.
      - 被災[ひさい]した 地域[ちいき] の 水道[すいどう] は 復旧[ふっきゅう]し <つつ ある>。: The water supply in the stricken area is gradually being restored.
      - 暴風[ぼうふう] は 弱[よわ]まり <つつ ある> が、 油断[ゆだん] は できない。: The gale is weakening, but we cannot relax.
    exercises:
      - choose:
          川[かわ] の 水[みず] は <増[ふ]え> つつ あります。: The river is gradually rising.
        wrong:
          増[ふ]える: つつ follows the stem.
          増[ふ]えて: The て-form takes いる, not つつ.
      - choose:
          町[まち] は 元[もと] の 姿[すがた] に 戻[もど]り <つつ ある>。: The town is gradually returning to its former self.
        wrong:
          つつ いる: The pattern always uses ある.
          そう も ない: This says that it is unlikely to.
      - type:
          古[ふる]い 塔[とう] は 少[すこ]し ずつ <傾[かたむ]き> つつ ある。: The old tower is tilting little by little.
        from: 傾[かたむ]く
        why: Use the stem before つつ.
      - order:
          <火山[かざん] の / 活動[かつどう] は / 静[しず]まり / つつ ある>。: The volcano's activity is dying down.
  ka-to-omou-to:
    means: no sooner … than | baru saja … tahu-tahu | လိုက်တယ်ထင်ရုံရှိသေး ချက်ချင်း
    formation: past form + か と 思[おも]う と (or か と 思[おも]ったら)
    explain: Reports with surprise that one event followed right after another. It describes what you observe, so it is not used of your own deliberate actions or with requests.
    mistake:
      wrong: 家[いえ] に 着[つ]いた か と 思[おも]う と、 電話[でんわ]して ください。
      right: 家[いえ] に 着[つ]いたら、 すぐ 電話[でんわ]して ください。
      why: A request cannot follow this pattern.
    neighbour:
      〜次第[しだい]: 次第[しだい] means “as soon as” for future plans; か と 思[おも]う と reports a surprise.
    examples:
      - 空[そら] が 光[ひか]った <か と 思[おも]う と>、 すさまじい 音[おと] が した。: No sooner had the sky flashed than there was a tremendous crash.
      - 夕立[ゆうだち] が やんだ <か と 思[おも]う と>、 また 降[ふ]って きた。: No sooner had the shower stopped than it began again.
      - 猫[ねこ] は 目[め] を 覚[さ]ました <か と 思[おも]う と>、 外[そと] へ 逃[に]げ出[だ]した。: No sooner had the cat woken than it ran off outside.
    exercises:
      - choose:
          サイレン が <鳴[な]った> か と 思[おも]う と、 人[ひと] が 飛[と]び出[だ]して きた。: No sooner had the siren sounded than people rushed out.
        wrong:
          鳴[な]って: Use the past form before か.
          鳴[な]れば: A condition cannot come before か.
      - choose:
          電気[でんき] が ついた=点く <か と 思[おも]う と>、 すぐ 消[き]えた。: No sooner had the light come on than it went off.
        wrong:
          から には: This means “now that”, and leads to a resolve.
          ところ で: This means “even if”.
      - type:
          風[かぜ] が <吹[ふ]いた> か と 思[おも]う と、 たちまち 吹雪[ふぶき] に なった。: No sooner had the wind blown than it became a blizzard.
        from: 吹[ふ]く
        why: The first event is in the plain past.
      - spot:
          床[ゆか] が 揺[ゆ]れた か <と> 思[おも]う と、 棚[たな] が 倒[たお]れた。: No sooner had the floor shaken than the shelves fell.
        error: を
        why: 思[おも]う takes the quoting particle と.
  mo-kamawazu:
    means: heedless of | tanpa memedulikan | ကို ဂရုမစိုက်ဘဲ
    forms: かまわず
    formation: noun, or plain form + の, + も かまわず
    explain: Says that someone acts without caring about a thing that people normally mind, such as dirt, danger or being watched. It conveys surprise or admiration.
    mistake:
      wrong: 服[ふく] が ぬれる も かまわず、 走[はし]った。
      right: 服[ふく] が ぬれる の も かまわず、 走[はし]った。
      why: A verb needs の before も.
    neighbour:
      〜に かかわらず: に かかわらず says that a condition makes no difference; も かまわず says that a person ignores it.
    examples:
      - 泥[どろ] で 汚[よご]れる の <も かまわず>、 彼[かれ] は 子供[こども] を 抱[だ]いた。: Heedless of getting muddy, he took the child in his arms.
      - 豪雨[ごうう] <も かまわず>、 救援[きゅうえん] の 作業[さぎょう] は 続[つづ]けられた。: The rescue work went on, heedless of the torrential rain.
      - 母[はは] は 人[ひと] が 見[み]て いる の <も かまわず> 泣[な]いた。: My mother wept, not caring that people were watching.
    exercises:
      - choose:
          自分[じぶん] の けが <も かまわず>、 客[きゃく] を 誘導[ゆうどう]した。: Heedless of her own injury, she guided the customers out.
        wrong:
          を きっかけ に: This makes the injury the trigger.
          の せいで: This blames the injury.
      - choose:
          手[て] が <凍[こご]える の> も かまわず、 雪[ゆき] を 掘[ほ]った。: He dug through the snow, heedless of his freezing hands.
        wrong:
          凍[こご]えて の: の follows the plain form.
          凍[こご]えます: Use the plain form and の.
      - spot:
          家族[かぞく] が 止[と]める <の> も かまわず、 父[ちち] は 川[かわ] を 見[み] に 行[い]った。: Ignoring the family's attempts to stop him, my father went to look at the river.
        error: な
        why: の turns the clause into a noun.
      - order:
          <靴[くつ] が / ぬれる の / も / かまわず>、 水[みず] に 入[はい]った。: She stepped into the water, not caring that her shoes got wet.
  o-tayori-ni:
    means: relying on | dengan mengandalkan | ကို အားကိုးပြီး
    forms: 頼[たよ]り
    formation: noun + を 頼[たよ]り に
    explain: Names the one aid or clue that you depend on in a difficult situation. It is typically a light, a map, a sound or a memory.
    mistake:
      wrong: 地図[ちず] が 頼[たよ]り に 歩[ある]いた。
      right: 地図[ちず] を 頼[たよ]り に 歩[ある]いた。
      why: The thing relied on takes を.
    neighbour:
      〜を もと に: を もと に names the material that something is made from; を 頼[たよ]り に names what helps you find your way.
    examples:
      - 携帯[けいたい] の 光[ひかり] <を 頼[たよ]り に>、 階段[かいだん] を 下[お]りた。: I went down the stairs by the light of my phone.
      - 声[こえ] <を 頼[たよ]り に>、 土砂[どしゃ] に 埋[う]まった 人[ひと] を 探[さが]した。: Guided by voices, they searched for people buried in the earth.
      - 孤立[こりつ]した 村[むら] では、 ラジオ <を 頼[たよ]り に> 情報[じょうほう] を 集[あつ]めた。: In the cut-off village, people relied on the radio for information.
    exercises:
      - choose:
          写真[しゃしん] <を 頼[たよ]り に>、 犬[いぬ] の 行方[ゆくえ] を 探[さが]した。: With a photograph to go on, we searched for the dog.
        wrong:
          も かまわず: This means “heedless of”.
          に 応[こた]えて: This is for meeting someone's wishes.
      - choose:
          記憶[きおく] <を> 頼[たよ]り に、 地図[ちず] を 書[か]いた。: Relying on memory, I drew a map.
        wrong:
          へ: へ marks a direction.
          で: The thing relied on is the object.
      - spot:
          祖父[そふ] は つえ を 頼[たよ]り <に> 避難[ひなん]した。: My grandfather evacuated with the help of his stick.
        error: が
        why: The phrase describes how he did it, so it ends in に.
      - order:
          <灯台[とうだい] の / 光[ひかり] を / 頼[たよ]り / に>、 船[ふね] は 進[すす]んだ。: The ship went on, guided by the lighthouse beam.
  bakari-da-worsening:
    means: only gets worse | malah terus makin | ပိုပြီး … လာတာချည်းပဲ
    formation: dictionary form of a verb of change + ばかり だ
    explain: Says that a change keeps going in one direction, usually a bad one. It carries the speaker's worry or helplessness.
    mistake:
      wrong: 雨[あめ] は 強[つよ]く なり ばかり だ。
      right: 雨[あめ] は 強[つよ]く なる ばかり だ。
      why: Use the dictionary form, not the stem.
    neighbour:
      〜た ばかり だ: After the past form, ばかり means “have just done”.
    examples:
      - 夜[よる] に なって、 海[うみ] は 荒[あ]れる <ばかり だ>。: With nightfall, the sea only gets rougher.
      - 安否[あんぴ] が 分[わ]からず、 不安[ふあん] は 増[ま]す <ばかり だった>。: With no word of their safety, our anxiety only grew.
      - 備蓄[びちく]した 水[みず] は 減[へ]る <ばかり です>。: Our stock of water just keeps going down.
    exercises:
      - choose:
          被害[ひがい] は <広[ひろ]がる> ばかり だ。: The damage just keeps spreading.
        wrong:
          広[ひろ]がった: This would mean “has just spread”.
          広[ひろ]がり: The stem cannot take ばかり here.
      - choose:
          物資[ぶっし] が 届[とど]かず、 生活[せいかつ] は 苦[くる]しく なる <ばかり だ>。: No supplies arrive, and life only gets harder.
        wrong:
          べき だ: This says that it ought to get harder.
          だけ まし だ: This treats it as a comfort.
      - type:
          気温[きおん] は <下[さ]がる> ばかり だ。: The temperature just keeps falling.
        from: 下[さ]がります
        why: A continuing change takes the dictionary form.
      - order:
          天気[てんき] は <悪[わる]く / なる / ばかり / だ>。: The weather only gets worse.
  o-ukete:
    means: following; in reaction to | menyusul; menanggapi | ကြောင့် တုံ့ပြန်သည့်အနေနဲ့
    formation: noun, or plain form + こと or の, + を 受[う]けて
    explain: Introduces an event or announcement that prompts an official response. It is very common in news reports, and sounds odd for small private matters.
    mistake:
      wrong: 噴火[ふんか] に 受[う]けて、 市[し] は 道路[どうろ] を 閉[と]じた。
      right: 噴火[ふんか] を 受[う]けて、 市[し] は 道路[どうろ] を 閉[と]じた。
      why: The prompting event takes を.
    neighbour:
      〜に 応[こた]えて: に 応[こた]えて meets a wish; を 受[う]けて reacts to any event, including a bad one.
    examples:
      - 噴火[ふんか] <を 受[う]けて>、 県[けん] は 登山[とざん] を 禁止[きんし]した。: Following the eruption, the prefecture banned climbing.
      - 注意報[ちゅういほう] が 出[で]た こと <を 受[う]けて>、 試合[しあい] は 中止[ちゅうし]された。: Following the issue of an advisory, the match was called off.
      - 今回[こんかい] の 浸水[しんすい] <を 受[う]けて>、 市[し] は 計画[けいかく] を 見直[みなお]す。: In reaction to this flooding, the city will review its plan.
    exercises:
      - choose:
          雪崩[なだれ] の 発生[はっせい] <を 受[う]けて>、 警察[けいさつ] が 調査[ちょうさ] を 始[はじ]めた。: Following the avalanche, the police began an inquiry.
        wrong:
          に 備[そな]えて: This is for preparing before it happens.
          も かまわず: This means “heedless of”.
      - choose:
          余震[よしん] が 続[つづ]いて いる <こと を> 受[う]けて、 学校[がっこう] は 休[やす]み に なった。: In reaction to continuing aftershocks, the schools closed.
        wrong:
          もの を: An event is turned into a noun with こと or の.
          ため を: ため cannot be the object here.
      - spot:
          専門家[せんもんか] の 報告[ほうこく] <を> 受[う]けて、 区域[くいき] が 広[ひろ]げられた。: Following the experts' report, the zone was widened.
        error: が
        why: The report is the object of 受[う]けて.
      - order:
          <政府[せいふ] の / 発表[はっぴょう] / を / 受[う]けて>、 会議[かいぎ] が 開[ひら]かれた。: A meeting was held following the government's announcement.
passages:
  upstairs:
    title: The night we moved upstairs | Malam kami naik ke lantai atas | အပေါ်ထပ်ကို ရွှေ့ခဲ့တဲ့ည
    lines:
      - ¶ その 日[ひ] の 午後[ごご] は、 まだ 注意報[ちゅういほう] しか 出[で]て いなかった。: That afternoon there was still only an advisory.
      - しかし、 台風[たいふう] が 近[ちか]づき つつ ある という 気象[きしょう] 情報[じょうほう] を 受[う]けて、 森[もり] さん は 全員[ぜんいん] を 二階[にかい] へ 移[うつ]す と 決[き]めた。: But on hearing the forecast that the typhoon was approaching, Ms Mori decided to move everyone upstairs.
      - 空[そら] は 明[あか]るく、 正直[しょうじき] に 言[い]えば、 私[わたし] は 早[はや]すぎる と 思[おも]った。: The sky was bright and, to be honest, I thought it was too soon.
      - 三十人[さんじゅうにん] を エレベーター で 誘導[ゆうどう]する の に、 二時間[にじかん] かかった。: It took two hours to take thirty people up in the lift.
      - ¶ 夜[よる] に なる と、 雨[あめ] は 激[はげ]しく なる ばかり だった。: At night the rain only grew heavier.
      - サイレン が 鳴[な]った か と 思[おも]う と、 電気[でんき] が 消[き]え、 エレベーター も 止[と]まった。: No sooner had the siren sounded than the lights went out and the lift stopped.
      - その 直後[ちょくご]、 玄関[げんかん] に 水[みず] が 押[お]し寄[よ]せ、 一階[いっかい] は たちまち 浸水[しんすい]した。: Just afterwards water surged into the entrance, and the ground floor flooded in no time.
      - 私[わたし] たち は 小[ちい]さな 明[あ]かり を 頼[たよ]り に、 備蓄[びちく] の 水[みず] と 毛布[もうふ] を 配[くば]った。: By the light of a small lamp we handed out the stockpiled water and blankets.
      - 建物[たてもの] は 朝[あさ] まで 孤立[こりつ]した が、 パニック に なる 人[ひと] は いなかった。: The building was cut off until morning, but nobody panicked.
      - ¶ 翌日[よくじつ] は 快晴[かいせい] だった。: The next day was cloudless.
      - 服[ふく] が 汚[よご]れる の も かまわず 泥[どろ] を 運[はこ]ぶ 森[もり] さん に、 なぜ 浸水[しんすい]する と 分[わ]かった の か 聞[き]いた。: I asked Ms Mori, who was carrying out mud heedless of her clothes, how she had known it would flood.
      - 「分[わ]からなかった わ よ。 今[いま] まで に 五回[ごかい] 移[うつ]して、 五回[ごかい] とも 何[なに] も 起[お]きなかった もの」 と 森[もり] さん は 笑[わら]った。: “I didn't. I have moved them five times before, and all five times nothing happened,” she laughed.
      - 無駄[むだ] に なる こと を 恐[おそ]れて いたら、 間[ま]に合[あ]わない のだ。: If you are afraid of wasting the effort, you will be too late.
    questions:
      - ask: 早[はや]く 移動[いどう]して よかった と 言[い]える の は なぜ です か。
        right: 水[みず] が 来[き]た 時[とき] には、 エレベーター が 使[つか]えなかった から
        wrong:
          - 夕方[ゆうがた] には、 二階[にかい] の 部屋[へや] が いっぱい に なった から
          - 夜[よる] に なる 前[まえ] に、 救援[きゅうえん] の 車[くるま] が 来[き]た から
          - 午後[ごご] の うち に、 一階[いっかい] が 浸水[しんすい]した から
        evidence: 6
      - ask: 「私[わたし]」 が この 経験[けいけん] から 学[まな]んだ こと は 何[なん] です か。
        right: 何[なに] も 起[お]きない 場合[ばあい] が あって も、 早[はや]く 動[うご]く べき だ。
        wrong:
          - 経験[けいけん] が あれば、 浸水[しんすい]する かどうか 分[わ]かる。
          - 無駄[むだ] を なくす ため、 サイレン を 待[ま]つ べき だ。
          - 気象[きしょう] 情報[じょうほう] より、 空[そら] の 様子[ようす] を 信[しん]じる べき だ。
        evidence: 13
dialogues:
  leave-now:
    title: Not without Mochi | Tidak tanpa Mochi | မိုချီ မပါဘဲ မသွားဘူး
    scene: home
    lines:
      - (min) 小野[おの] さん、 この 区域[くいき] は 浸水[しんすい]する かもしれません。 川[かわ] の 水[みず] は 増[ふ]える ばかり です。: Mrs Ono, this zone may flood. The river just keeps rising.
      - (ono) でも、 モチ の 行方[ゆくえ] が 分[わ]からない の。 雷[かみなり] が 鳴[な]った か と 思[おも]う と、 逃[に]げ出[だ]して しまって。: But I don't know where Mochi is. The moment it thundered, off he ran.
      - (min) 屋外[おくがい] を 探[さが]す の は 危険[きけん] です。 暗[くら]く なる 前[まえ] に 避難[ひなん]しましょう。: Searching outdoors is dangerous. Let's evacuate before dark.
      - (ono) いつも の 公民館[こうみんかん] ね。: To the usual community hall, then.
      - (min) いいえ、 裏[うら] の 山[やま] から 土砂[どしゃ] が 流[なが]れた の を 受[う]けて、 中学校[ちゅうがっこう] に 変[か]わりました。: No, following a slide of earth from the hill behind it, it has been changed to the junior high school.
      - (ono) 分[わ]かった わ。 水[みず] と ラジオ は この かばん に ある けど、 乾電池[かんでんち] が ない の。: All right. Water and the radio are in this bag, but I have no batteries.
      - (min) それ は 僕[ぼく] が 持[も]って います。 かばん、 持[も]ちます ね。 あれっ、 ずいぶん 重[おも]い です よ。: I have those. Let me carry the bag. That's odd, it is very heavy.
      - (ono) まあ、 モチ！ あなた が 一番[いちばん] 早[はや]く 避難[ひなん]して いた の ね。: Why, Mochi! You evacuated before any of us.
    questions:
      - ask: 避難[ひなん]する 場所[ばしょ] が 変[か]わった の は なぜ です か。
        right: 近[ちか]く の 山[やま] が 崩[くず]れた から
        wrong:
          - 建物[たてもの] に 川[かわ] の 水[みず] が 入[はい]った から
          - 雷[かみなり] で 電気[でんき] が 止[と]まった から
          - 猫[ねこ] を 連[つ]れて 入[はい]れない から
        evidence: 5
      - ask: 猫[ねこ] は どこ に いました か。
        right: かばん の 中[なか]
        wrong:
          - 裏[うら] の 山[やま]
          - 中学校[ちゅうがっこう] の 庭[にわ]
          - 男[おとこ]の人[ひと] の 部屋[へや]
        evidence: 8
checked: 上[うえ] 三百年[さんびゃくねん] 下[した] 一階[いっかい] 何[なん] 入[はい]れない
