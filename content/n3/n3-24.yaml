words:
  道路:
    - road | jalan raya | ကားလမ်းမ
    - この 先[さき] の 道路[どうろ] は 工事[こうじ] で 通[とお]れません。: The road ahead is closed for construction.
  ハンドル:
    - steering wheel; handlebars | setir; setang | စတီယာရင်; လက်ကိုင်
    - 運転[うんてん] の とき は 両手[りょうて] で ハンドル を 握[にぎ]る。: Grip the steering wheel with both hands when driving.
  強盗:
    - robber; robbery | perampok; perampokan | ဓားပြ; ဓားပြမှု
    - 駅前[えきまえ] の 銀行[ぎんこう] に 強盗[ごうとう] が 入[はい]った。: A robber broke into the bank by the station.
  跡:
    - trace; track | jejak; bekas | အရာ; ခြေရာ
    - 雪[ゆき] の 上[うえ] に 車[くるま] が 通[とお]った 跡[あと] が ある。: There are tracks in the snow where a car went by.
  訴える:
    - to sue; to complain of | menggugat; mengeluhkan | တရားစွဲသည်; တိုင်တန်းသည်
    - 給料[きゅうりょう] を 払[はら]わない 会社[かいしゃ] を 訴[うった]えた。: I sued the company that wouldn't pay my wages.
  歩道:
    - pavement; footpath | trotoar | လူသွားလမ်း
    - 危[あぶ]ない から、歩道[ほどう] を 歩[ある]きなさい。: It's dangerous, so walk on the pavement.
  タイヤ:
    - tyre | ban | တာယာ
    - 自転車[じてんしゃ] の タイヤ に 空気[くうき] を 入[い]れた。: I put air in my bicycle tyres.
  盗難:
    - theft | pencurian | ခိုးယူခံရမှု
    - 盗難[とうなん] を 防[ふせ]ぐ ため に、鍵[かぎ] を 二[ふた]つ 使[つか]って いる。: I use two locks to prevent theft.
  見当:
    - rough idea; guess | perkiraan | ခန့်မှန်းချက်
    - 財布[さいふ] を どこ で 落[お]とした か、見当[けんとう] も 付[つ]かない。: I haven't the faintest idea where I dropped my wallet.
  現れる:
    - to appear | muncul | ပေါ်လာသည်
    - 車[くるま] の 前[まえ] に 突然[とつぜん] 猫[ねこ] が 現[あらわ]れた。: A cat suddenly appeared in front of the car.
  横断:
    - crossing (a road) | menyeberang | လမ်းဖြတ်ကူးခြင်း
    - 信号[しんごう] の ある 場所[ばしょ] で 道路[どうろ] を 横断[おうだん]しましょう。: Cross the road where there are traffic lights.
  エンジン:
    - engine | mesin kendaraan | အင်ဂျင်
    - 寒[さむ]い 朝[あさ] は 車[くるま] の エンジン が なかなか かからない。: On cold mornings the car engine is slow to start.
  刑事:
    - police detective | reserse | စုံထောက်ရဲ
    - 警察[けいさつ] から 刑事[けいじ] が 二人[ふたり] 話[はなし] を 聞[き]き に 来[き]た。: Two police detectives came to ask questions.
  不正:
    - dishonest; fraudulent | curang; tidak sah | မသမာသော
    - 誰[だれ]か に カード を 不正[ふせい] に 使[つか]われた。: Someone used my card fraudulently.
  破る:
    - to break (a rule); to tear | melanggar; merobek | ချိုးဖောက်သည်; ဆုတ်ဖြဲသည်
    - 急[いそ]いで いて も、ルール を 破[やぶ]って は いけない。: You must not break the rules even in a hurry.
  通行:
    - passing along a road | melintas | ဖြတ်သန်းသွားလာခြင်း
    - 日本[にほん] では 車[くるま] は 道[みち] の 左[ひだり] を 通行[つうこう]する。: In Japan, cars travel on the left of the road.
  スピード:
    - speed | kecepatan | အရှိန်
    - 学校[がっこう] の 近[ちか]く では スピード を 落[お]として ください。: Reduce your speed near schools.
  逮捕:
    - arrest | penangkapan | ဖမ်းဆီးခြင်း
    - 車[くるま] を 盗[ぬす]んだ 男[おとこ] が 逮捕[たいほ]された。: The man who stole the car was arrested.
  ひく:
    - to run over | melindas | ကားကြိတ်သည်
    - もう 少[すこ]し で 車[くるま] に ひかれる ところ だった。: I was very nearly run over by a car.
  乱暴:
    - rough; violent | kasar; ugal-ugalan | ကြမ်းတမ်းသော
    - 兄[あに] は 運転[うんてん] が 乱暴[らんぼう] で、乗[の]る の が 怖[こわ]い。: My brother's driving is so rough that I'm scared to ride with him.
  車道:
    - roadway (for vehicles) | jalur kendaraan | ယာဉ်သွားလမ်း
    - 自転車[じてんしゃ] は 歩道[ほどう] で なく、車道[しゃどう] を 走[はし]る の が 基本[きほん] だ。: As a rule, bicycles go on the roadway, not the pavement.
  トンネル:
    - tunnel | terowongan | ဥမင်လိုဏ်ခေါင်း
    - 長[なが]い トンネル を 出[で]る と、海[うみ] が 見[み]えた。: When we came out of the long tunnel, we saw the sea.
  捜査:
    - criminal investigation | penyidikan | အမှုစုံစမ်းစစ်ဆေးခြင်း
    - 警察[けいさつ] が 盗難[とうなん] の 捜査[そうさ] を 始[はじ]めた。: The police have begun an investigation into the theft.
  ぶつける:
    - to bump something into | membenturkan | တိုက်မိသည်
    - 店[みせ] の 壁[かべ] に 車[くるま] を ぶつけて しまった。: I bumped the car into the wall of a shop.
  不注意:
    - careless | lalai | သတိမမူသော
    - 私[わたし] の 不注意[ふちゅうい] で 事故[じこ] を 起[お]こして しまった。: I caused an accident through my own carelessness.
  渋滞:
    - traffic jam | kemacetan | ယာဉ်ကြောပိတ်ဆို့ခြင်း
    - 渋滞[じゅうたい] で バス が 全然[ぜんぜん] 動[うご]かない。: The bus isn't moving at all because of the traffic jam.
  カーブ:
    - bend; curve | tikungan | လမ်းကွေ့
    - この 山[やま] の 道[みち] は 急[きゅう] な カーブ が 多[おお]い。: This mountain road has many sharp bends.
  証拠:
    - evidence | bukti | သက်သေအထောက်အထား
    - 証拠[しょうこ] に なる ので、傷[きず] の 写真[しゃしん] を 撮[と]って おこう。: Let's photograph the scratch, as it will serve as evidence.
  横切る:
    - to cut across | memotong jalan | ကန့်လန့်ဖြတ်သည်
    - 黒[くろ]い 猫[ねこ] が 目[め] の 前[まえ] を 横切[よこぎ]った。: A black cat cut across right in front of me.
  強引:
    - pushy; forcible | memaksa | အတင်းအဓမ္မ ဖြစ်သော
    - トラック が 強引[ごういん] に 前[まえ] に 入[はい]って きた。: A lorry forced its way in ahead of us.
  駐車:
    - parking | parkir | ကားရပ်နားခြင်း
    - 入[い]り口[ぐち] の 前[まえ] に 駐車[ちゅうしゃ]しないで ください。: Please don't park in front of the entrance.
  左右:
    - left and right | kiri dan kanan | ဘယ်ညာ
    - 左右[さゆう] を よく 見[み]て から 渡[わた]りましょう。: Look carefully left and right before crossing.
  目撃:
    - witnessing | menyaksikan | မျက်မြင်တွေ့ခြင်း
    - 事故[じこ] を 目撃[もくげき]した 人[ひと] を 探[さが]して います。: We are looking for people who witnessed the accident.
  すれ違う:
    - to pass each other | berpapasan | မျက်နှာချင်းဆိုင် ဖြတ်ကျော်သည်
    - 道[みち] が 狭[せま]くて、バス と すれ違[ちが]う の が 難[むずか]しい。: The road is so narrow that it is hard to pass an oncoming bus.
  無責任:
    - irresponsible | tidak bertanggung jawab | တာဝန်မဲ့သော
    - 事故[じこ] を 起[お]こして 逃[に]げる なんて、無責任[むせきにん] だ。: Causing an accident and running off is irresponsible.
  標識:
    - road sign | rambu | လမ်းအမှတ်အသား
    - あの 赤[あか]い 標識[ひょうしき] の 前[まえ] では 必[かなら]ず 止[と]まる。: Always stop at that red road sign.
  正面:
    - the front; straight ahead | bagian depan; tepat di depan | မျက်နှာစာ; ရှေ့တည့်တည့်
    - 交番[こうばん] は 駅[えき] の 正面[しょうめん] に あります。: The police box is directly in front of the station.
  通報:
    - reporting (to the authorities) | melapor (ke pihak berwajib) | သတင်းပို့တိုင်ကြားခြင်း
    - 事故[じこ] を 見[み]て、すぐ 警察[けいさつ] に 通報[つうほう]した。: I saw the accident and reported it to the police at once.
  飛ばす:
    - to drive fast; to send flying | mengebut; menerbangkan | အရှိန်ပြင်းပြင်း မောင်းသည်; လွှင့်သည်
    - 時間[じかん] は ある から、そんなに 車[くるま] を 飛[と]ばさないで。: We have time, so don't drive so fast.
  不審:
    - suspicious | mencurigakan | မသင်္ကာစရာ ကောင်းသော
    - 不審[ふしん] な 荷物[にもつ] を 見[み]つけたら、触[さわ]らないで ください。: If you find a suspicious package, do not touch it.
  制限:
    - limit; restriction | pembatasan | ကန့်သတ်ချက်
    - この トンネル は 車[くるま] の 高[たか]さ に 制限[せいげん] が ある。: This tunnel has a limit on vehicle height.
  手前:
    - just before; this side | tepat sebelum; sisi sini | မရောက်ခင်နား; ဒီဘက်
    - 次[つぎ] の 信号[しんごう] の 手前[てまえ] で 止[と]めて ください。: Please stop just before the next lights.
  事実:
    - fact | fakta | ဖြစ်ရပ်မှန်
    - 想像[そうぞう] で なく、見[み]た 事実[じじつ] だけ を 話[はな]して ください。: Tell me only the facts that you saw, not what you imagine.
  追いかける:
    - to chase | mengejar | နောက်က လိုက်သည်
    - 「待[ま]て」 と 言[い]って、泥棒[どろぼう] を 追[お]いかけた。: I shouted "Stop!" and chased the thief.
  急速:
    - rapid | pesat | လျင်မြန်သော
    - この 町[まち] では 車[くるま] の 数[かず] が 急速[きゅうそく] に 増[ふ]えた。: The number of cars in this town has risen rapidly.
  違反:
    - violation | pelanggaran | စည်းကမ်းဖောက်ဖျက်ခြင်း
    - スマホ を 見[み]ながら 運転[うんてん]する の は 違反[いはん] です。: Driving while looking at a phone is a violation.
  付近:
    - vicinity | sekitar | အနီးတစ်ဝိုက်
    - 駅[えき] の 付近[ふきん] は 夕方[ゆうがた] に よく 渋滞[じゅうたい]する。: The vicinity of the station is often jammed in the evening.
  裁判:
    - court trial | sidang pengadilan | တရားရုံး စစ်ဆေးစီရင်ခြင်း
    - どちら が 悪[わる]い か は 裁判[さいばん] で 決[き]まる。: Who is at fault will be decided at the trial.
  逃がす:
    - to let escape | membiarkan lolos | လွတ်သွားစေသည်
    - あと=後 少[すこ]し の ところ で 泥棒[どろぼう] を 逃[に]がした。: We let the thief escape when we almost had him.
  とっさに:
    - in a split second | secara refleks | ရုတ်ခြည်း
    - ボール が 飛[と]んで きて、とっさに 頭[あたま] を 下[さ]げた。: A ball came flying and I ducked in a split second.
  罰金:
    - a fine | denda | ဒဏ်ငွေ
    - スピード 違反[いはん] で 罰金[ばっきん] を 払[はら]った。: I paid a fine for speeding.
  歩行者:
    - pedestrian | pejalan kaki | လမ်းသွားလမ်းလာ
    - 歩行者[ほこうしゃ] が 渡[わた]る まで、車[くるま] は 待[ま]たなければ ならない。: Cars must wait until pedestrians have crossed.
  弁護士:
    - lawyer | pengacara | ရှေ့နေ
    - 裁判[さいばん] の 前[まえ] に 弁護士[べんごし] に 相談[そうだん]した。: I consulted a lawyer before the trial.
  隠れる:
    - to hide; to be hidden | bersembunyi; tertutup | ပုန်းသည်; ကွယ်နေသည်
    - 標識[ひょうしき] が 木[き] に 隠[かく]れて、よく 見[み]えない。: The sign is hidden by a tree and hard to see.
  どうやら:
    - by the look of it | tampaknya | ကြည့်ရတာ
    - どうやら 道[みち] を 間違[まちが]えた よう だ。: By the look of it, we took the wrong road.
  衝突:
    - collision | tabrakan | ဝင်တိုက်ခြင်း
    - 交差点[こうさてん] で バス と トラック が 衝突[しょうとつ]した。: A bus and a lorry collided at the junction.
  事件:
    - incident; criminal case | kasus; peristiwa | အမှုအခင်း
    - 警察[けいさつ] は その 事件[じけん] を 三日[みっか] で 解決[かいけつ]した。: The police solved the case in three days.
  罪:
    - crime; guilt | kejahatan; dosa | ပြစ်မှု; အပြစ်
    - 拾[ひろ]った お金[かね] を 使[つか]う と、罪[つみ] に なる。: Spending money that you find is a crime.
  殺す:
    - to kill | membunuh | သတ်သည်
    - 彼[かれ] は 虫[むし] さえ 殺[ころ]せない 優[やさ]しい 人[ひと] だ。: He is a gentle man who can't even kill a bug.
  とにかく:
    - in any case | pokoknya | ဘာပဲဖြစ်ဖြစ်
    - 話[はなし] は 後[あと] で いい。とにかく 病院[びょういん] へ 行[い]こう。: We can talk later. In any case, let's get to the hospital.
  ブレーキ:
    - brake | rem | ဘရိတ်
    - 信号[しんごう] が 赤[あか] に なった ので、ブレーキ を 踏[ふ]んだ。: The light turned red, so I stepped on the brake.
  犯人:
    - culprit | pelaku kejahatan | တရားခံ
    - 事件[じけん] の 犯人[はんにん] は まだ 捕[つか]まって いない。: The culprit in the case has not been caught yet.
  謎:
    - mystery | misteri | ပဟေဠိ
    - 犯人[はんにん] が どこ から 入[はい]った か は 謎[なぞ] の まま だ。: Where the culprit got in remains a mystery.
  殴る:
    - to punch | meninju | လက်သီးနဲ့ ထိုးသည်
    - どんな 理由[りゆう] が あって も、人[ひと] を 殴[なぐ]って は いけない。: Whatever the reason, you must not punch anyone.
  ちらっと:
    - at a glance; briefly | sekilas | ဖျတ်ခနဲ
    - ちらっと 見[み]た だけ な ので、顔[かお] は 覚[おぼ]えて いません。: I only caught a glimpse, so I don't remember the face.
kanji:
  焼:
    - grill; burn | membakar | ကင်; လောင်
    - Sit on a <stool> and feed the <fire> with <ten> bundles of <grass> to <grill> your fish.
  港:
    - harbour | pelabuhan | ဆိပ်ကမ်း
    - After months by <oneself> on the <water>, it is good to be <together> again in the <harbour>.
  庫:
    - storehouse | gudang | ဂိုဒေါင်
    - A <shed> big enough for a <car> makes a fine <storehouse>.
  康:
    - well-being | sejahtera | ချမ်းသာသုခ
    - In the <shed>, the vet lets go of the <caught tail> and declares the cow a picture of <well-being>.
  輪:
    - wheel; ring | roda; lingkaran | ဘီး; ကွင်း
    - With the <car> broken down, you sit in a <tent> reading a thick <volume> on how to change a <wheel>.
  節:
    - joint; season | ruas; musim | အဆစ်; ရာသီ
    - Bend <bamboo> and you see <at once> where it is hardest, at the <joint>.
  健:
    - healthy | sehat | ကျန်းမာ
    - A <person> who can <build> a house alone must be <healthy>.
  雪:
    - snow | salju | နှင်း
    - The only <rain> that you can pick up in your <fingers> is <snow>.
  路:
    - road | jalan | လမ်း
    - One <foot> after another, <each> traveller wears the path into a <road>.
  横:
    - side; sideways | samping | ဘေး
    - The <tree> turns <yellow> and topples onto its <side>.
  任:
    - duty | tugas | တာဝန်
    - Hand a <person> a <spindle>, and the spinning becomes their <duty>.
  殺:
    - kill | membunuh | သတ်
    - Attack a <tree> with <shears> and a <club>, and you will <kill> it.
  謎:
    - riddle | teka-teki | ပဟေဠိ
    - A few <words> that make your mind <stray> are a <riddle>.
grammar:
  tokoro-o:
    means: just as; in the act of | tepat ketika sedang | နေတုန်း
    formation: plain form + ところ を + verb of seeing, catching or helping
    explain: ところ を makes a scene the object of a verb such as 見[み]る, 止[と]める or 助[たす]ける. Someone is seen or interrupted in the middle of it, so the second verb is often passive.
    mistake:
      wrong: 逃[に]げる の ところ を 見[み]ました。
      right: 逃[に]げる ところ を 見[み]ました。
      why: The verb joins ところ directly.
    neighbour:
      〜ところ に: ところ に is followed by something arriving. ところ を is followed by an action done to the person in the scene.
    examples:
      - 犯人[はんにん] は 隠[かく]れて いる <ところ を> 逮捕[たいほ]された。: The culprit was arrested while he was hiding.
      - バイク が 壁[かべ] に 衝突[しょうとつ]する <ところ を> 目撃[もくげき]した。: I witnessed the motorbike just as it hit the wall.
      - 道[みち] に 迷[まよ]って いる <ところ を>、親切[しんせつ] な 人[ひと] に 助[たす]けられた。: A kind person helped me just when I was lost.
    exercises:
      - choose:
          男[おとこ] が 窓[まど] から 入[はい]る ところ <を> 見[み]ました。: I saw a man in the act of climbing in through the window.
        wrong:
          が: The scene is the object of 見[み]る.
          へ: へ marks a direction.
      - choose:
          車道[しゃどう] を <歩[ある]いて いる> ところ を 注意[ちゅうい]された。: I was told off while I was walking in the roadway.
        wrong:
          歩[ある]いて: ところ cannot follow the て form.
          歩[ある]き: ところ cannot follow the stem.
      - type:
          泥棒[どろぼう] は 店[みせ] を <出[で]た> ところ を 捕[つか]まえられた。: The thief was caught just after he had left the shop.
        from: 出[で]る
        why: The た form shows that he had just done it.
      - spot:
          <寝[ね]て いる> ところ を 電話[でんわ] で 起[お]こされた。: I was woken from my sleep by a phone call.
        error: 寝[ね]て います
        why: Use the plain form before ところ.
  to-iu-noni:
    means: even though (of all things) | padahal | ဖြစ်နေတာတောင်မှ
    formation: plain form + という のに
    explain: という のに holds up a fact that ought to make a difference, then says that it does not. It shows stronger surprise or disapproval than のに. What follows is a fact, never a request.
    mistake:
      wrong: 雨[あめ] だ という のに、行[い]きましょう。
      right: 雨[あめ] だ という のに、彼[かれ] は 出[で]かけた。
      why: An invitation cannot follow という のに.
    neighbour:
      〜ても: ても can be about something imagined. という のに reacts to a real fact.
    examples:
      - 信号[しんごう] が 赤[あか] だ <という のに>、男[おとこ] は 道路[どうろ] を 横断[おうだん]した。: Even though the light was red, the man crossed the road.
      - 証拠[しょうこ] が ある <という のに>、まだ 罪[つみ] を 認[みと]めない。: Even though there is evidence, he still won't admit his guilt.
      - 朝[あさ] の 五時[ごじ] だ <という のに>、もう 渋滞[じゅうたい]して いる。: Even though it is five in the morning, there is already a jam.
    exercises:
      - choose:
          雪[ゆき] が 降[ふ]って いる <という のに>、彼[かれ] は スピード を 落[お]とさない。: Even though it is snowing, he won't slow down.
        wrong:
          おかげ で: This thanks the snow for a good result.
          ため に: This makes the snow the reason.
      - choose:
          もう <夜中[よなか] だ> という のに、外[そと] が うるさい。: Even though it is the middle of the night, it is noisy outside.
        wrong:
          夜中[よなか] な: な comes before plain のに, but not before という.
          夜中[よなか] の: の cannot come before という.
      - type:
          先月[せんげつ] 罰金[ばっきん] を <払[はら]った> という のに、また 違反[いはん]した。: Even though he paid a fine last month, he has broken the rules again.
        from: 払[はら]う
        why: Last month's fact is in the plain past.
      - spot:
          みんな が <待[ま]って いる> という のに、ケン は 現[あらわ]れない。: Even though everyone is waiting, Ken hasn't appeared.
        error: 待[ま]ち
        why: という follows a full plain form, not a stem.
  kara-to-itte:
    means: just because | hanya karena … bukan berarti | ဆိုပြီးတော့ (အကြောင်းပြလို့ မရ)
    formation: plain form + から と いって + negative or warning
    explain: This grants a reason but rejects the conclusion that people draw from it. The sentence usually ends in a prohibition or a partial denial such as わけ ではない.
    mistake:
      wrong: 安全[あんぜん] な から と いって、安心[あんしん] は できない。
      right: 安全[あんぜん] だ から と いって、安心[あんしん] は できない。
      why: Nouns and な-adjectives take だ before から.
    neighbour:
      〜から: から gives a reason that holds. から と いって says that the reason is not enough.
    examples:
      - 急[いそ]いで いる <から と いって=言う>、車[くるま] を 飛[と]ばして は いけない。: You must not speed just because you are in a hurry.
      - 付近[ふきん] に いた <から と いって=言う>、犯人[はんにん] だ と は 言[い]えない。: You can't say that he is the culprit just because he was in the vicinity.
      - 信号[しんごう] が 青[あお] だ <から と いって=言う>、左右[さゆう] を 見[み]ない の は 危[あぶ]ない。: It is dangerous not to look both ways just because the light is green.
    exercises:
      - choose:
          すぐ 戻[もど]る <から と いって=言う>、歩道[ほどう] に 駐車[ちゅうしゃ]して は いけない。: You must not park on the pavement just because you will be right back.
        wrong:
          おかげ で: おかげ で leads to a welcome result.
          ところ を: ところ を needs a verb of seeing or catching.
      - choose:
          <便利[べんり] だ> から と いって=言う、車[くるま] ばかり 使[つか]う の は よくない。: It's not good to use the car all the time just because it is handy.
        wrong:
          便利[べんり] な: な goes with ので, not から.
          便利[べんり] に: に makes an adverb.
      - type:
          ルール を <知[し]らなかった> から と いって=言う、許[ゆる]される わけ ではない。: You won't be excused just because you didn't know the rule.
        from: 知[し]る
        why: Use the plain past negative before から.
      - spot:
          <安[やす]い> から と いって=言う、古[ふる]い タイヤ を 買[か]って は いけない。: Don't buy old tyres just because they are cheap.
        error: 安[やす]い だ
        why: An い-adjective takes no だ.
  to-mirareru:
    means: is believed to | diduga | လို့ ယူဆရတယ်
    formation: plain form + と 見[み]られる / と 見[み]られて いる
    explain: News reports use this for a judgement based on evidence but not yet confirmed. It does not say whose judgement it is. After a noun, だ is often dropped.
    mistake:
      wrong: 犯人[はんにん] は 車[くるま] で 逃[に]げた を 見[み]られる。
      right: 犯人[はんにん] は 車[くるま] で 逃[に]げた と 見[み]られる。
      why: The content of the judgement takes と.
    neighbour:
      〜と 言[い]われて いる: と 言[い]われて いる passes on what people say. と 見[み]られる reports an inference from evidence.
    examples:
      - 事故[じこ] の 原因[げんいん] は ブレーキ の 故障[こしょう] <と 見[み]られる>。: The cause of the accident is believed to be brake failure.
      - 強盗[ごうとう] は 正面[しょうめん] の ドア から 入[はい]った <と 見[み]られて います>。: The robber is believed to have entered by the front door.
      - 渋滞[じゅうたい] は 夜[よる] まで 続[つづ]く <と 見[み]られます>。: The jam is expected to last until night.
    exercises:
      - choose:
          犯人[はんにん] は まだ 付近[ふきん] に いる と <見[み]られて います>。: The culprit is believed to be still in the vicinity.
        wrong:
          見[み]せて います: 見[み]せる means "to show".
          見[み]つけて います: 見[み]つける means "to find".
      - choose:
          原因[げんいん] は 不注意[ふちゅうい] だ <と> 見[み]られる。: The cause is believed to be carelessness.
        wrong:
          を: を cannot follow だ.
          に: A judgement is quoted with と.
      - type:
          車[くるま] は 昨日[きのう] の 夜[よる] に <盗[ぬす]まれた> と 見[み]られる。: The car is believed to have been stolen last night.
        from: 盗[ぬす]む
        why: Use the plain past passive before と.
      - spot:
          捜査[そうさ] は <長[なが]く なる> と 見[み]られて いる。: The investigation is expected to be a long one.
        error: 長[なが]く なって
        why: と follows a plain form, not the て form.
  komu-into:
    means: into; deeply | masuk ke dalam; mendalam | ထဲဝင်; နက်နက်နဲနဲ
    formation: ます stem + 込[こ]む
    explain: With verbs of movement, 込[こ]む adds the idea of going into something, and the place takes に. With verbs such as 考[かんが]える and 信[しん]じる, it means being deep in that state.
    mistake:
      wrong: 犯人[はんにん] は 店[みせ] に 逃[に]げる 込[こ]んだ。
      right: 犯人[はんにん] は 店[みせ] に 逃[に]げ 込[こ]んだ。
      why: 込[こ]む joins the ます stem.
    neighbour:
      〜出[だ]す: 出[だ]す moves outwards or starts suddenly. 込[こ]む moves inwards.
    examples:
      - 犯人[はんにん] は トンネル の 中[なか] に 逃[に]げ <込[こ]んだ>。: The culprit fled into the tunnel.
      - 雨[あめ] の 水[みず] が 道路[どうろ] から 店[みせ] に 流[なが]れ <込[こ]んだ>。: Rainwater poured from the road into the shop.
      - 刑事[けいじ] は 写真[しゃしん] を 見[み]て、考[かんが]え <込[こ]んだ>。: The detective looked at the photo and sank deep into thought.
    exercises:
      - choose:
          怖[こわ]く なって、交番[こうばん] に 逃[に]げ <込[こ]んだ>。: I got scared and fled into the police box.
        wrong:
          上[あ]げた: 上[あ]げる is for finishing a piece of work.
          すぎた: すぎる means doing it too much.
      - choose:
          荷物[にもつ] を 部屋[へや] に <運[はこ]び> 込[こ]んだ。: We carried the luggage into the room.
        wrong:
          運[はこ]ぶ: The dictionary form cannot join 込[こ]む.
          運[はこ]んだ: The た form cannot join 込[こ]む.
      - type:
          ここ に 住所[じゅうしょ] を <書[か]き> 込[こ]んで ください。: Please write your address in here.
        from: 書[か]く
        why: Use the stem before 込[こ]む.
      - spot:
          母[はは] は その 話[はなし] を <信[しん]じ> 込[こ]んで いる。: My mother is utterly convinced by that story.
        error: 信[しん]じる
        why: Drop る before 込[こ]む.
passages:
  police-notice:
    title: Did you see this accident? | Apakah Anda melihat kecelakaan ini? | ဒီမတော်တဆမှုကို မြင်ခဲ့ပါသလား
    lines:
      - ¶ 十日[とおか] の 午後[ごご] 七時[しちじ] ごろ、駅[えき] の 北[きた] に ある トンネル の 手前[てまえ] で 事故[じこ] が ありました。: At about seven on the evening of the tenth, there was an accident just before the tunnel north of the station.
      - 自転車[じてんしゃ] の 男性[だんせい] が、道路[どうろ] を 横断[おうだん]して いる ところ を 白[しろ]い 車[くるま] に ぶつけられ、足[あし] に けが を しました。: A man on a bicycle was hit by a white car as he was crossing the road, and hurt his leg.
      - 男性[だんせい] が 倒[たお]れて いる という のに、車[くるま] は その まま 港[みなと] の ほう へ 逃[に]げました。: Even though the man was lying there, the car drove off towards the harbour.
      - ¶ 付近[ふきん] に ブレーキ の 跡[あと] が ない こと から、運転[うんてん]して いた 人[ひと] は 前[まえ] を よく 見[み]て いなかった と 見[み]られます。: As there are no brake marks nearby, the driver is believed not to have been watching the road.
      - また、車[くるま] は 左[ひだり] の 前[まえ] の 部分[ぶぶん] が 壊[こわ]れて いる と 見[み]られます。: The car is also believed to be damaged at the front left.
      - ¶ 事故[じこ] を 目撃[もくげき]した 人[ひと] は、警察[けいさつ] に ご 連絡[れんらく] ください。: If you witnessed the accident, please contact the police.
      - ちらっと 見[み]た だけ だ から と いって=言う、遠慮[えんりょ]する 必要[ひつよう] は ありません。: There is no need to hold back just because you only caught a glimpse.
      - なお、似[に]た 車[くるま] を 見[み]つけて も、追[お]いかけたり 声[こえ] を かけたり しないで、番号[ばんごう] を メモ して 通報[つうほう]して ください。: If you spot a similar car, do not chase it or speak to the driver. Note the number and report it.
    questions:
      - ask: 警察[けいさつ] は なぜ、運転[うんてん]して いた 人[ひと] が 前[まえ] を 見[み]て いなかった と 考[かんが]えて います か。
        right: 止[と]まろう と した 跡[あと] が ない から
        wrong:
          - 車[くるま] の 左[ひだり] が 壊[こわ]れて いる から
          - 目撃[もくげき]した 人[ひと] が そう 話[はな]した から
          - トンネル の 中[なか] が 暗[くら]かった から
        evidence: 4
      - ask: 似[に]た 車[くるま] を 見[み]つけた 人[ひと] は、どう すれば いい です か。
        right: 番号[ばんごう] を 警察[けいさつ] に 知[し]らせる
        wrong:
          - 運転[うんてん]して いる 人[ひと] に 話[はなし] を 聞[き]く
          - どこ へ 行[い]く か 追[お]いかける
          - けが を した 男性[だんせい] に 連絡[れんらく]する
        evidence: 8
dialogues:
  missing-bicycle:
    title: The mystery of the missing bicycle | Misteri sepeda yang hilang | ပျောက်သွားတဲ့ စက်ဘီး ပဟေဠိ
    scene: counter
    lines:
      - (ken) すみません、盗難[とうなん] です！ 駅[えき] の 正面[しょうめん] に 止[と]めた 自転車[じてんしゃ] が ない んです。鍵[かぎ] を かけた という のに。: Excuse me, there's been a theft! The bicycle I left in front of the station is gone. Even though I locked it.
      - (woman) 誰[だれ]か が 持[も]って いく ところ を 見[み]ました か。: Did you see anyone in the act of taking it?
      - (ken) いいえ。でも、不審[ふしん] な トラック と すれ違[ちが]いました。自転車[じてんしゃ] を たくさん 運[はこ]んで いました。: No. But I passed a suspicious lorry. It was carrying lots of bicycles.
      - (woman) 止[と]めた の は 歩道[ほどう] の 上[うえ] です か。赤[あか]い 標識[ひょうしき] が ありませんでした か。: Did you leave it on the pavement? Wasn't there a red sign?
      - (ken) ありました けど、ほか の 人[ひと] も 止[と]めて いた ので。: There was, but other people had left theirs there too.
      - (woman) みんな が 止[と]めて いる から と いって=言う、止[と]めて いい わけ ではありません よ。どうやら それ は 市[し] の トラック です ね。: Just because everyone does, it doesn't mean you may. By the look of it, that was the city's lorry.
      - (ken) えっ。じゃあ、犯人[はんにん] は いない んです か。: What? So there's no culprit?
      - (woman) ルール を 破[やぶ]った 人[ひと] なら、ここ に います。鍵[かぎ] と お金[かね] を 持[も]って、港[みなと] の 倉庫[そうこ] へ 取[と]り に 行[い]って ください。: If you mean someone who broke the rules, he's right here. Take your key and some money, and collect it from the warehouse at the harbour.
    questions:
      - ask: ケン さん の 自転車[じてんしゃ] が なくなった の は なぜ です か。
        right: 止[と]めて は いけない 場所[ばしょ] に 止[と]めた から
        wrong:
          - 鍵[かぎ] を かける の を 忘[わす]れた から
          - 不審[ふしん] な 男[おとこ] に 盗[ぬす]まれた から
          - ほか の 人[ひと] が 間違[まちが]えて 乗[の]った から
        evidence: 6
      - ask: ケン さん は これから どう します か。
        right: 港[みなと] の 倉庫[そうこ] へ 行[い]く
        wrong:
          - 交番[こうばん] で お金[かね] を 払[はら]う
          - 駅[えき] の 正面[しょうめん] で 待[ま]つ
          - トラック を 追[お]いかける
        evidence: 8
checked: 七時[しちじ]
