words:
  災害:
    - disaster | bencana | သဘာဝဘေး
    - 日本[にほん] は 地震[じしん] や 台風[たいふう] など の 災害[さいがい] が 多[おお]い。: Japan has many disasters, such as earthquakes and typhoons.
  予測:
    - prediction | prediksi | ကြိုတင်တွက်ချက်ခြင်း
    - 地震[じしん] が いつ 来[く]る か 予測[よそく]する の は 難[むずか]しい。: It is hard to predict when an earthquake will come.
  援助:
    - aid | bantuan | အထောက်အပံ့
    - 地震[じしん] の 後[あと]、外国[がいこく] から 援助[えんじょ] が 届[とど]いた。: After the earthquake, aid arrived from abroad.
  崩れる:
    - to collapse; to crumble | runtuh; longsor | ပြိုကျသည်
    - 強[つよ]い 雨[あめ] で 山[やま] が 崩[くず]れた。: The hillside collapsed in the heavy rain.
  落ち着く:
    - to calm down | menjadi tenang | စိတ်တည်ငြိမ်သည်
    - 走[はし]らないで、落[お]ち着[つ]いて 外[そと] へ 出[で]て ください。: Don't run. Stay calm and go outside.
  防災:
    - disaster preparedness | kesiapsiagaan bencana | ဘေးအန္တရာယ် ကြိုတင်ကာကွယ်ရေး
    - 防災[ぼうさい] の ため に、水[みず] を 買[か]って おいた。: I bought water to be prepared for a disaster.
  接近:
    - approach | mendekat | ချဉ်းကပ်လာခြင်း
    - 大[おお]きな 台風[たいふう] が 静岡[しずおか] に 接近[せっきん]して いる。: A large typhoon is approaching Shizuoka.
  命:
    - one's life | nyawa | အသက်
    - 荷物[にもつ] より 命[いのち] の ほう が 大切[たいせつ] だ。: Your life matters more than your belongings.
  倒す:
    - to knock down | merobohkan | လှဲချသည်
    - 強[つよ]い 風[かぜ] が 庭[にわ] の 木[き] を 倒[たお]した。: The strong wind knocked down a tree in the garden.
  溺れる:
    - to drown | tenggelam (orang) | ရေနစ်သည်
    - 川[かわ] で 溺[おぼ]れて いる 子供[こども] を 助[たす]けた。: I saved a child who was drowning in the river.
  訓練:
    - drill; training | latihan; simulasi | လေ့ကျင့်ရေး
    - 年[ねん] に 二回[にかい]、火事[かじ] の 訓練[くんれん] を 行[おこな]う。: We hold a fire drill twice a year.
  上陸:
    - landfall; going ashore | mencapai daratan | ကုန်းပေါ်တက်ခြင်း
    - 台風[たいふう] は 今夜[こんや] 上陸[じょうりく]する でしょう。: The typhoon is likely to make landfall tonight.
  死亡:
    - death (in reports) | kematian | သေဆုံးခြင်း
    - この 事故[じこ] で 二人[ふたり] が 死亡[しぼう]した。: Two people died in this accident.
  あふれる:
    - to overflow | meluap | လျှံသည်
    - 川[かわ] の 水[みず] が 道[みち] に あふれた。: The river overflowed onto the road.
  恐ろしい:
    - terrifying | mengerikan | ကြောက်မက်ဖွယ်ကောင်းသော
    - 夜中[よなか] に 恐[おそ]ろしい 音[おと] が して、目[め] を 開[あ]けた。: I opened my eyes at a terrifying noise in the night.
  警報:
    - official alert; alarm | peringatan bahaya | အန္တရာယ် အချက်ပေးချက်
    - 警報[けいほう] が 出[で]た ので、学校[がっこう] は 休[やす]み に なった。: An alert was issued, so school was closed.
  発生:
    - occurrence | terjadinya | ဖြစ်ပွားခြင်း
    - 午前[ごぜん] 五時[ごじ] ごろ、地震[じしん] が 発生[はっせい]しました。: An earthquake occurred at about five in the morning.
  損害:
    - financial loss | kerugian materi | ငွေကြေးဆုံးရှုံးမှု
    - 火事[かじ] で 店[みせ] は 百万円[ひゃくまんえん] の 損害[そんがい] を 受[う]けた。: The shop suffered a loss of a million yen in the fire.
  流れる:
    - to flow | mengalir | စီးဆင်းသည်
    - 町[まち] の 真[ま]ん中[なか] を 川[かわ] が 流[なが]れて いる。: A river flows through the middle of town.
  深刻:
    - severe; acute | parah | ဆိုးရွားပြင်းထန်သော
    - 雨[あめ] が 降[ふ]らず、水[みず] の 問題[もんだい] が 深刻[しんこく] に なった。: With no rain, the water problem became severe.
  非常:
    - emergency; extreme | darurat; luar biasa | အရေးပေါ်; အလွန်အမင်း
    - 非常[ひじょう] の 時[とき] は、この ボタン を 押[お]して ください。: In an emergency, press this button.
  火災:
    - fire disaster | musibah kebakaran | မီးဘေး
    - 工場[こうじょう] で 火災[かさい] が 発生[はっせい]し、煙[けむり] が 出[で]て いる。: A fire has broken out at the factory and smoke is rising.
  恐怖:
    - terror | ketakutan | ထိတ်လန့်မှု
    - 恐怖[きょうふ] で 声[こえ] も 出[で]なかった。: I couldn't even speak for terror.
  流す:
    - to wash away; to let flow | menghanyutkan; mengalirkan | မျှောသည်; စီးစေသည်
    - 台風[たいふう] で 古[ふる]い 橋[はし] が 流[なが]された。: The old bridge was washed away in the typhoon.
  強力:
    - powerful | sangat kuat | အားပြင်းသော
    - 強力[きょうりょく] な テープ を 窓[まど] に はった。: I stuck powerful tape on the windows.
  緊急:
    - urgent; pressing | mendesak | အရေးတကြီးဖြစ်သော
    - 緊急[きんきゅう] の 場合[ばあい] は、夜中[よなか] でも 電話[でんわ]して ください。: If it is urgent, ring even in the middle of the night.
  消防:
    - fire service | pemadam kebakaran | မီးသတ်
    - 煙[けむり] を 見[み]て、すぐ 消防[しょうぼう] に 連絡[れんらく]した。: I saw smoke and called the fire service at once.
  混乱:
    - confusion; chaos | kekacauan | ပရမ်းပတာဖြစ်ခြင်း
    - 電車[でんしゃ] が 全部[ぜんぶ] 止[と]まり、駅[えき] は 混乱[こんらん]した。: All the trains stopped and the station fell into confusion.
  沈む:
    - to sink; to set | karam; terbenam | နစ်မြုပ်သည်; နေဝင်သည်
    - 小[ちい]さな 船[ふね] が 海[うみ] に 沈[しず]んだ。: A small boat sank in the sea.
  急激:
    - sudden and sharp | drastis | ရုတ်တရက် ပြင်းထန်သော
    - 川[かわ] の 水[みず] が 急激[きゅうげき] に 増[ふ]えて いる。: The river is rising sharply.
  震度:
    - seismic intensity | intensitas gempa | ငလျင်ပြင်းအား
    - 今[いま] の 地震[じしん] は 震度[しんど] 三[さん] だった。: That earthquake was intensity three.
  消火器:
    - fire extinguisher | alat pemadam api | မီးသတ်ဆေးဘူး
    - 台所[だいどころ] の 火[ひ] を 消火器[しょうかき] で 消[け]した。: I put out the kitchen fire with an extinguisher.
  行動:
    - action; behaviour | tindakan | လုပ်ဆောင်မှု; အပြုအမူ
    - 危[あぶ]ない ので、一人[ひとり] で 行動[こうどう]しないで ください。: It is dangerous, so do not act on your own.
  積もる:
    - to build up; to settle | tertimbun; menumpuk | စုပုံလာသည်
    - 屋根[やね] に 雪[ゆき] が たくさん 積[つ]もった。: A lot of snow settled on the roof.
  次第に:
    - gradually (formal) | berangsur-angsur | တဖြည်းဖြည်းချင်း
    - 午後[ごご] から 風[かぜ] が 次第[しだい]に 強[つよ]く なる でしょう。: The wind will gradually strengthen from the afternoon.
  洪水:
    - flood | banjir | ရေကြီးခြင်း
    - 洪水[こうずい] で 家[いえ] の 中[なか] まで 水[みず] が 入[はい]った。: In the flood, water came right into the house.
  断水:
    - water outage | air mati | ရေပြတ်ခြင်း
    - 断水[だんすい] で、お 風呂[ふろ] も トイレ も 使[つか]えない。: With the water cut off, we can't use the bath or the toilet.
  判断:
    - judgement | penilaian; keputusan | ချင့်ချိန်ဆုံးဖြတ်ခြင်း
    - 逃[に]げる かどうか、早[はや]く 判断[はんだん]しなければ ならない。: We must judge quickly whether to flee.
  凍る:
    - to freeze | membeku | ရေခဲသည်
    - 今朝[けさ] は 寒[さむ]くて、池[いけ] が 凍[こお]って いた。: It was so cold this morning that the pond had frozen.
  いざ:
    - when it comes to it | saat genting tiba | တကယ်တမ်း ကြုံလာရင်
    - いざ という 時[とき] の ため に、現金[げんきん] を 用意[ようい]して ある。: I keep cash ready for when it comes to the crunch.
  嵐:
    - storm | badai | မုန်တိုင်း
    - 嵐[あらし] の 夜[よる] は 船[ふね] が 出[で]ない。: No boats sail on the night of a storm.
  懐中電灯:
    - torch; flashlight | senter | လက်နှိပ်ဓာတ်မီး
    - 電気[でんき] が 消[き]えた ので、懐中電灯[かいちゅうでんとう] を つけた。: The lights went out, so I switched on a torch.
  範囲:
    - range; extent | cakupan | အတိုင်းအတာ; ဧရိယာ
    - 明日[あした] は 広[ひろ]い 範囲[はんい] で 雪[ゆき] が 降[ふ]ります。: Snow will fall over a wide area tomorrow.
  救う:
    - to save | menyelamatkan | ကယ်တင်သည်
    - 一本[いっぽん] の 電話[でんわ] が 彼[かれ] の 命[いのち] を 救[すく]った。: A single phone call saved his life.
  一斉に:
    - all at once | serentak | တစ်ပြိုင်တည်း
    - 電車[でんしゃ] の 中[なか] で、みんな の 携帯[けいたい] が 一斉[いっせい]に 鳴[な]った。: On the train, everyone's phones rang all at once.
  天候:
    - weather conditions | kondisi cuaca | ရာသီဥတု အခြေအနေ
    - 天候[てんこう] が 悪[わる]い 場合[ばあい]、飛行機[ひこうき] は 飛[と]びません。: The plane will not fly in bad weather conditions.
  食料:
    - food supplies | bahan pangan | ရိက္ခာ
    - 家[いえ] に 一週間[いっしゅうかん] の 食料[しょくりょう] と 水[みず] が ある。: We have a week's food supplies and water at home.
  全国:
    - the whole country | seluruh negeri | တစ်နိုင်ငံလုံး
    - 次[つぎ] は、北海道[ほっかいどう] から 順番[じゅんばん] に 全国[ぜんこく] の 天気[てんき] です。: Next, the weather for the whole country, starting with Hokkaido.
  叫ぶ:
    - to shout out | berteriak | အော်ဟစ်သည်
    - 「火事[かじ] だ！」 と 誰[だれ]か が 叫[さけ]んだ。: Someone shouted, "Fire!"
  めちゃくちゃ:
    - in a total mess | porak-poranda | ကစဉ့်ကလျား
    - 地震[じしん] で 部屋[へや] が めちゃくちゃ に なった。: The earthquake left my room in a total mess.
  湿度:
    - humidity | kelembapan | စိုထိုင်းဆ
    - 湿度[しつど] が 高[たか]くて、タオル が 乾[かわ]かない。: The humidity is so high that the towels won't dry.
  救助:
    - rescue | penyelamatan | ကယ်ဆယ်ရေး
    - 屋根[やね] の 上[うえ] で 救助[きゅうじょ] を 待[ま]った。: We waited on the roof for rescue.
  地方:
    - region; the provinces | daerah | ဒေသ; နယ်
    - この 地方[ちほう] は 冬[ふゆ] に 雪[ゆき] が 多[おお]い。: This region has a lot of snow in winter.
  飛び出す:
    - to dash out | menghambur keluar | ပြေးထွက်သည်
    - 揺[ゆ]れて も、すぐ 外[そと] に 飛[と]び出[だ]さないで ください。: Even if it shakes, don't dash straight outside.
  恐らく:
    - in all likelihood | kemungkinan besar | ဖြစ်နိုင်ခြေများတာက
    - この 風[かぜ] では、恐[おそ]らく 電車[でんしゃ] は 止[と]まる だろう。: In this wind, the trains will in all likelihood stop.
kanji:
  告:
    - announce | mengumumkan | ကြေညာ
    - The <cow> opens her <mouth> at dawn with something to <announce>.
  命:
    - life; command | nyawa; perintah | အသက်; အမိန့်
    - In the general's <tent>, a word from his <mouth> and a press of his <seal> can spare a <life>.
  溺:
    - drown | tenggelam | ရေနစ်
    - Grow <weak> in deep <water> and you may <drown>.
  訓:
    - instruction | ajaran | သွန်သင်
    - The coach's <words> pour on like a <river> of <instruction>.
  練:
    - practise | berlatih | လေ့ကျင့်
    - The weaver picks up her <thread> as the sun rises in the <east>, to <practise>.
  陸:
    - land | daratan | ကုန်းမြေ
    - The sailor sees a <hill>, then <clods> of earth, and shouts, <land>!
  報:
    - report | laporan | သတင်းပို့
    - News of <happiness> gets the king's <seal> and is read out <again> and again as a <report>.
  第:
    - number in order | ke- (urutan) | အကြိမ်မြောက်
    - Those who come to <mourn> each take a <bamboo> tag with a <slash> showing their <number in order>.
  灯:
    - lamp | lampu | မီးအိမ်
    - Set a little <fire> on top of a <block> and you have a <lamp>.
  囲:
    - surround | mengelilingi | ဝိုင်းရံ
    - So that no child falls down the <well>, an <enclosure> is built to <surround> it.
  救:
    - rescue | menyelamatkan | ကယ်
    - After the avalanche they <seek> with a long <cane> for someone to <rescue>.
  候:
    - season; weather | musim; cuaca | ရာသီ
    - A <person> turns a <crank> to raise a <rod> with an <arrow> on top, a vane to read the <weather>.
  飛:
    - fly | terbang | ပျံ
    - One <second> after another <second>, birds burst out of the <measuring box> of grain and <fly>.
grammar:
  tatoe-te-mo:
    means: even if; even supposing | sekalipun | ဖြစ်ခဲ့ရင်တောင်
    forms: たとえ
    formation: たとえ + て form + も (noun or な-adjective + でも)
    explain: たとえ signals that an extreme case is coming, and て も says that it would change nothing. The case is imagined, so たとえ is not used for something that really happened.
    mistake:
      wrong: たとえ 雨[あめ] が 降[ふ]ったら、訓練[くんれん] は 行[おこな]います。
      right: たとえ 雨[あめ] が 降[ふ]って も、訓練[くんれん] は 行[おこな]います。
      why: たとえ pairs with て も, not with たら.
    neighbour:
      もし 〜たら: With もし the result depends on the condition. With たとえ it does not.
    examples:
      - <たとえ> 雨[あめ] が やんで も、川[かわ] へ 行[い]って は いけない。: Even if the rain stops, you must not go to the river.
      - <たとえ> 小[ちい]さくて も、火[ひ] を 見[み]たら 叫[さけ]んで ください。: If you see a fire, shout, even if it is small.
      - <たとえ> 夜中[よなか] でも、警報[けいほう] が 出[で]たら 逃[に]げます。: Even if it is the middle of the night, I will flee when an alert comes.
    exercises:
      - choose:
          <たとえ> 家[いえ] が 壊[こわ]れて も、命[いのち] が あれば いい。: Even if the house is destroyed, being alive is enough.
        wrong:
          ついでに: ついでに means "while you are at it".
          たった: たった goes before a small number.
      - choose:
          たとえ <遠[とお]くて も>、安全[あんぜん] な 道[みち] を 選[えら]ぼう。: Even if it is far, let's choose the safe road.
        wrong:
          遠[とお]ければ: たとえ does not pair with ば.
          遠[とお]い ので: ので gives a reason.
      - type:
          たとえ 電車[でんしゃ] が <止[と]まって> も、歩[ある]いて 帰[かえ]れる。: Even if the trains stop, I can walk home.
        from: 止[と]まる
        why: たとえ needs the て form with も.
      - spot:
          たとえ 訓練[くんれん] <でも>、まじめ に やって ください。: Even if it is a drill, take it seriously.
        error: なら
        why: After たとえ, a noun takes でも.
  ni-sonaete:
    means: in preparation for | untuk bersiap menghadapi | အတွက် ကြိုတင်ပြင်ဆင်ပြီး
    forms: 備[そな]えて
    formation: noun + に 備[そな]えて
    explain: に 備[そな]えて names a future event, usually a danger or a challenge, for which you get ready. A verb needs の or 場合[ばあい] before it.
    mistake:
      wrong: 台風[たいふう] を 備[そな]えて、窓[まど] を 閉[し]めた。
      right: 台風[たいふう] に 備[そな]えて、窓[まど] を 閉[し]めた。
      why: The event that you prepare for takes に.
    neighbour:
      〜の ため に: の ため に gives any purpose. に 備[そな]えて is about being ready.
    examples:
      - 断水[だんすい] <に 備[そな]えて>、お 風呂[ふろ] に 水[みず] を 入[い]れて おく。: I fill the bath in preparation for a water outage.
      - 明日[あした] の 試合[しあい] <に 備[そな]えて>、早[はや]く 寝[ね]ます。: I'm going to bed early in preparation for tomorrow's match.
      - 万一[まんいち] の 場合[ばあい] <に 備[そな]えて>、保険[ほけん] に 入[はい]った。: I took out insurance in case the worst happens.
    exercises:
      - choose:
          地震[じしん] に <備[そな]えて>、食料[しょくりょう] を 買[か]って おいた。: I bought food in preparation for an earthquake.
        wrong:
          代[か]わって: に 代[か]わって means "in place of".
          従[したが]って: に 従[したが]って means "in accordance with".
      - choose:
          火災[かさい] <に> 備[そな]えて、消火器[しょうかき] を 置[お]いた。: We put in an extinguisher in preparation for a fire.
        wrong:
          を: を would mark the equipment, not the danger.
          で: で would give a cause.
      - order:
          <寒[さむ]い / 冬[ふゆ] に / 備[そな]えて>、ストーブ を 出[だ]した。: I got out the heater in preparation for the cold winter.
      - spot:
          電気[でんき] が 止[と]まった <場合[ばあい] に> 備[そな]えて、充電[じゅうでん]して おこう。: Let's charge up in case the power goes off.
        error: に
        why: A verb needs a noun such as 場合[ばあい] before に 備[そな]えて.
  ni-tsurete:
    means: as (one thing changes, so does another) | seiring dengan | လာတာနဲ့အမျှ
    forms: つれて
    formation: dictionary form or noun of change + に つれて
    explain: に つれて links two gradual changes. The second happens naturally, so it cannot be a request or a decision.
    mistake:
      wrong: 暗[くら]く なる に つれて、電気[でんき] を つけて ください。
      right: 暗[くら]く なったら、電気[でんき] を つけて ください。
      why: に つれて is followed by a natural change, not a request.
    neighbour:
      〜に 従[したが]って: に 従[したが]って is more formal and can also mean obeying.
    examples:
      - 台風[たいふう] が 接近[せっきん]する <に つれて>、波[なみ] が 高[たか]く なった。: As the typhoon approached, the waves grew higher.
      - 山[やま] を 登[のぼ]る <に つれて>、寒[さむ]く なって きた。: It got colder as we climbed the mountain.
      - 情報[じょうほう] が 増[ふ]える <に つれて>、みんな 落[お]ち着[つ]いて きた。: As more information came in, everyone calmed down.
    exercises:
      - choose:
          雨[あめ] が 強[つよ]く なる に <つれて>、川[かわ] の 水[みず] も 増[ふ]えた。: As the rain grew heavier, the river rose too.
        wrong:
          とって: に とって gives a point of view.
          代[か]わって: に 代[か]わって means "in place of".
      - choose:
          日[ひ] が <沈[しず]む> に つれて、空[そら] が 赤[あか]く なった。: As the sun went down, the sky turned red.
        wrong:
          沈[しず]んだ: The verb stays in the dictionary form.
          沈[しず]んで: The て form cannot take に.
      - type:
          生活[せいかつ] に <慣[な]れる> に つれて、友達[ともだち] も 増[ふ]えた。: As I got used to life here, I made more friends.
        from: 慣[な]れます
        why: Use the dictionary form before に つれて.
      - order:
          <北[きた] へ / 行[い]く / に つれて>、雪[ゆき] が 深[ふか]く なる。: The snow gets deeper as you go north.
  o-chuushin-ni:
    means: centred on; mainly | berpusat pada; terutama | ကို ဗဟိုပြုပြီး
    forms: 中心[ちゅうしん]
    formation: noun + を 中心[ちゅうしん] に
    explain: を 中心[ちゅうしん] に names the main place, person or topic, and implies that others around it are included. Weather reports use it all the time.
    mistake:
      wrong: 東京[とうきょう] に 中心[ちゅうしん] に、雪[ゆき] が 降[ふ]る でしょう。
      right: 東京[とうきょう] を 中心[ちゅうしん] に、雪[ゆき] が 降[ふ]る でしょう。
      why: The centre is marked with を.
    neighbour:
      〜だけ: だけ shuts out everything else. を 中心[ちゅうしん] に includes the surroundings.
    examples:
      - 静岡[しずおか] <を 中心[ちゅうしん] に>、強[つよ]い 雨[あめ] が 降[ふ]って います。: Heavy rain is falling in and around Shizuoka.
      - 森[もり] さん <を 中心[ちゅうしん] に>、防災[ぼうさい] の 計画[けいかく] を 立[た]てた。: With Ms Mori at the centre, we drew up a disaster plan.
      - 若[わか]い 人[ひと] <を 中心[ちゅうしん] に>、この アプリ が 広[ひろ]まって いる。: This app is spreading, mainly among young people.
    exercises:
      - choose:
          駅[えき] <を> 中心[ちゅうしん] に、広[ひろ]い 範囲[はんい] で 断水[だんすい]して いる。: The water is off over a wide area centred on the station.
        wrong:
          で: The pattern needs を.
          へ: へ shows direction.
      - choose:
          今日[きょう] は 文法[ぶんぽう] を <中心[ちゅうしん]> に 勉強[べんきょう]します。: Today we will study mainly grammar.
        wrong:
          最中[さいちゅう]: 最中[さいちゅう] is the middle of an action.
          途中[とちゅう]: 途中[とちゅう] means "on the way".
      - order:
          <北海道[ほっかいどう] / を / 中心[ちゅうしん] / に> 雪[ゆき] が 積[つ]もった。: Snow settled mainly in Hokkaido.
      - spot:
          野菜[やさい] を 中心[ちゅうしん] <に> 食[た]べて います。: I eat mainly vegetables.
        error: が
        why: The phrase ends in に before a verb.
  to-shitara:
    means: supposing that | seandainya | ဆိုပါစို့၊ ဆိုရင်
    formation: plain form + と したら
    explain: と したら sets up an imagined case, or takes a report as true for the moment, and asks or judges what follows. It does not mean "when", so it is not for something that is sure to happen next.
    mistake:
      wrong: 駅[えき] に 着[つ]く と したら、すぐ 雨[あめ] が 降[ふ]って きた。
      right: 駅[えき] に 着[つ]いたら、すぐ 雨[あめ] が 降[ふ]って きた。
      why: と したら is a supposition, so it cannot tell what really happened.
    neighbour:
      〜たら: たら can mean "if" or "when". と したら is only "supposing".
    examples:
      - 一[ひと]つ だけ 持[も]って 逃[に]げる <と したら>、何[なに] を 選[えら]びます か。: Supposing you fled with just one thing, what would you choose?
      - その 話[はなし] が 本当[ほんとう] だ <と したら>、深刻[しんこく] な 問題[もんだい] だ。: Supposing that story is true, it is a severe problem.
      - 橋[はし] が 渡[わた]れない <と したら>、どの 道[みち] で 帰[かえ]ろう。: Supposing we can't cross the bridge, which way shall we go home?
    exercises:
      - choose:
          今[いま] 地震[じしん] が 来[き]た <と したら>、どこ へ 逃[に]げます か。: Supposing an earthquake came now, where would you flee?
        wrong:
          ついでに: ついでに means "while you are at it".
          くせに: くせに reproaches.
      - choose:
          明日[あした] も <嵐[あらし] だ> と したら、船[ふね] は 出[で]ない だろう。: Supposing it is stormy tomorrow too, the boat won't sail.
        wrong:
          嵐[あらし] な: な cannot come before と.
          嵐[あらし] に: A noun takes だ before と したら.
      - type:
          歩[ある]いて <行[い]く> と したら、何分[なんぷん] かかります か。: Supposing I went on foot, how many minutes would it take?
        from: 行[い]きます
        also: いった
        why: Use a plain form before と したら.
      - order:
          <水[みず] が / 出[で]ない / と / したら>、どう します か。: Supposing there were no water, what would you do?
passages:
  city-alert:
    title: A typhoon alert from the city | Peringatan topan dari pemerintah kota | မြို့တော်က တိုင်ဖွန်း သတိပေးချက်
    lines:
      - ¶ 市[し] から の 緊急[きんきゅう] の お 知[し]らせ です。: This is an urgent notice from the city.
      - 非常[ひじょう] に 強[つよ]い 台風[たいふう] が、今夜[こんや] 十時[じゅうじ] ごろ 上陸[じょうりく]する と 予測[よそく]されて います。: An extremely strong typhoon is predicted to make landfall at about ten tonight.
      - 台風[たいふう] が 接近[せっきん]する に つれて 雨[あめ] が 強[つよ]く なり、市[し] の 南[みなみ] を 中心[ちゅうしん] に 洪水[こうずい] の おそれ が あります。: The rain will grow heavier as it approaches, with a risk of flooding mainly in the south of the city.
      - ¶ 川[かわ] の 近[ちか]く に 住[す]んで いる 方[かた] は、明[あか]るい うち に 小学校[しょうがっこう] へ 逃[に]げて ください。: If you live near the river, go to the primary school while it is still light.
      - 毛布[もうふ] と 水[みず] は あります が、食料[しょくりょう] と 薬[くすり] は 自分[じぶん] で 用意[ようい]して ください。: There are blankets and water, but bring your own food and medicine.
      - 暗[くら]く なって から や、道[みち] に 水[みず] が あふれて から は、外[そと] へ 出[で]ず に、建物[たてもの] の 二階[にかい] 以上[いじょう] へ 上[あ]がって ください。: Once it is dark or the roads are flooded, do not go out, but go up to the second floor or higher.
      - ¶ ほか の 地域[ちいき] の 方[かた] も、断水[だんすい] に 備[そな]えて 水[みず] を 用意[ようい]して おきましょう。: People in other areas should also have water ready in case of an outage.
      - たとえ 雨[あめ] が やんで も、川[かわ] の 様子[ようす] を 見[み] に 行[い]かないで ください。: Even if the rain stops, do not go to look at the river.
      - 山[やま] に 降[ふ]った 雨[あめ] で、水[みず] が 急激[きゅうげき] に 増[ふ]える こと が あります。: Rain that fell in the mountains can make it rise sharply.
      - 落[お]ち着[つ]いて、命[いのち] を 守[まも]る 行動[こうどう] を して ください。: Stay calm and act to protect your life.
    questions:
      - ask: 夜[よる] 九時[くじ] に 川[かわ] の 近[ちか]く の 家[いえ] に いる 人[ひと] は、どう すれば いい です か。
        right: 建物[たてもの] の 上[うえ] の 階[かい] へ 行[い]く
        wrong:
          - 急[いそ]いで 小学校[しょうがっこう] へ 行[い]く
          - 川[かわ] の 様子[ようす] を 確認[かくにん]する
          - 市[し] の 南[みなみ] の ほう へ 逃[に]げる
        evidence: 6
      - ask: 小学校[しょうがっこう] へ 持[も]って いく 必要[ひつよう] が ある 物[もの] は どれ です か。
        right: 食[た]べ物[もの] と 薬[くすり]
        wrong:
          - 毛布[もうふ] と 薬[くすり]
          - 水[みず] と 食[た]べ物[もの]
          - 毛布[もうふ] と 水[みず]
        evidence: 5
dialogues:
  heavy-bag:
    title: The emergency bag | Tas siaga bencana | အရေးပေါ်အိတ်
    scene: home
    lines:
      - (ono) ミン さん、見[み]て。災害[さいがい] に 備[そな]えて、かばん を 用意[ようい]した の よ。: Min, look. I've packed a bag in preparation for a disaster.
      - (min) うわあ、重[おも]い。今[いま] 警報[けいほう] が 出[で]た と したら、これ を 持[も]って 小学校[しょうがっこう] まで 歩[ある]けます か。: Whoa, it's heavy. Supposing an alert came now, could you walk to the school with this?
      - (ono) 恐[おそ]らく 玄関[げんかん] まで ね。: As far as the front door, most likely.
      - (min) 減[へ]らしましょう。懐中電灯[かいちゅうでんとう] と 薬[くすり] は 要[い]ります ね。この 米[こめ] は、断水[だんすい]したら 料理[りょうり]できません よ。: Let's cut it down. You need the torch and the medicine. You can't cook this rice if the water is off.
      - (ono) そう ね。じゃ、それ は 出[だ]す わ。: True. I'll take that out, then.
      - (min) この 魚[さかな] の 缶[かん] も 多[おお]すぎません か。: Aren't there too many of these tins of fish, too?
      - (ono) それ は モチ の 食料[しょくりょう]。たとえ 重[おも]くて も、置[お]いて いけない わ。: That's Mochi's food. Even if it's heavy, I can't leave it behind.
      - (min) 分[わ]かりました。いざ という 時[とき] は、僕[ぼく] が かばん を 持[も]ちます。小野[おの] さん は モチ を お願[ねが]いします。: All right. If it comes to it, I'll carry the bag. You take Mochi.
      - (ono) ありがとう。でも、モチ の ほう が 重[おも]い の よ。: Thank you. But Mochi is the heavier one.
    questions:
      - ask: 小野[おの] さん は かばん から 何[なに] を 出[だ]します か。
        right: 米[こめ]
        wrong:
          - 魚[さかな] の 缶[かん]
          - 懐中電灯[かいちゅうでんとう]
          - 薬[くすり]
        evidence: 4
      - ask: ミン さん は、逃[に]げる 時[とき] に どう する と 言[い]いました か。
        right: 小野[おの] さん の かばん を 持[も]つ
        wrong:
          - 小野[おの] さん の 猫[ねこ] を 運[はこ]ぶ
          - 先[さき] に 小学校[しょうがっこう] へ 行[い]く
          - 猫[ねこ] の 食料[しょくりょう] を 置[お]いて いく
        evidence: 8
checked: 後[あと] 年[ねん] 一週間[いっしゅうかん] 何分[なんぷん] 方[かた] 九時[くじ]
