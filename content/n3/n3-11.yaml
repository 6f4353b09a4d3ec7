words:
  製品:
    - manufactured product | produk pabrik | ထုတ်ကုန်
    - この 工場[こうじょう] で 作[つく]った 製品[せいひん] は 海外[かいがい] に 送[おく]られる。: The products made at this factory are sent abroad.
  自動:
    - automatic | otomatis | အလိုအလျောက်
    - 人[ひと] が 通[とお]る と、電気[でんき] が 自動[じどう] で つく=点く。: The light comes on automatically when someone passes.
  金属:
    - metal | logam | သတ္တု
    - 金属[きんぞく] の 皿[さら] は 電子[でんし]レンジ に 入[い]れないで ください。: Don't put metal plates in the microwave.
  組み立てる:
    - to assemble | merakit | တပ်ဆင်တည်ဆောက်သည်
    - 説明[せつめい] を 読[よ]み ながら 本棚[ほんだな] を 組[く]み立[た]てた。: I assembled the bookcase while reading the instructions.
  そろえる:
    - to get a full set; to line up | melengkapi; merapikan | စုံအောင်စုသည်; ညီအောင်စီသည်
    - 作業[さぎょう] の 前[まえ] に、必要[ひつよう] な 道具[どうぐ] を そろえます。: Before the job, I get all the tools I need together.
  製造:
    - manufacture | pembuatan di pabrik | ကုန်ထုတ်လုပ်ခြင်း
    - 兄[あに] の 会社[かいしゃ] は 冷蔵庫[れいぞうこ] を 製造[せいぞう]して いる。: My brother's company manufactures fridges.
  手順:
    - order of steps | urutan kerja | လုပ်ငန်းအဆင့်ဆင့်
    - 手順[てじゅん] を 一[ひと]つ 間違[まちが]えて、最初[さいしょ] から やる こと に なった。: I got one step wrong and had to start from the beginning.
  鉄:
    - iron | besi | သံ
    - 鉄[てつ] の なべ は 重[おも]い が、長[なが]く 使[つか]える。: An iron pot is heavy, but it lasts.
  取り付ける:
    - to fit; to install | memasang | တပ်ဆင်သည်
    - 入[い]り口[ぐち] の 壁[かべ] に カメラ を 取[と]り付[つ]けた。: We fitted a camera to the wall at the entrance.
  当てる:
    - to hold against; to hit | menempelkan; mengenai | ကပ်သည်; ထိမှန်စေသည်
    - 機械[きかい] に カード を 当[あ]てる と、ドア が 開[ひら]きます。: Hold your card against the machine and the door opens.
  部品:
    - component; part | suku cadang | စက်အစိတ်အပိုင်း
    - 部品[ぶひん] が 届[とど]く まで、修理[しゅうり] は できません。: We can't repair it until the part arrives.
  マニュアル:
    - manual | buku panduan | လက်စွဲစာအုပ်
    - 使[つか]い方[かた] は マニュアル の 五[ご] ページ に 書[か]いて ある。: How to use it is on page five of the manual.
  ねじ:
    - screw | sekrup | ဝက်အူ
    - この ねじ は 右[みぎ] に 回[まわ]して ください。: Turn this screw to the right.
  取り外す:
    - to detach | mencopot | ဖြုတ်ယူသည်
    - この ふた は 取[と]り外[はず]して 洗[あら]えます。: You can detach this lid and wash it.
  単純:
    - simple; uncomplicated | sederhana; tidak rumit | ရိုးရှင်းသော
    - 箱[はこ] に 入[い]れる だけ の 単純[たんじゅん] な 作業[さぎょう] です。: It is a simple job of just putting them in boxes.
  原料:
    - raw material | bahan baku | ကုန်ကြမ်း
    - 日本[にほん] の お酒[さけ] の 原料[げんりょう] は 米[こめ] と 水[みず] だ。: The raw materials of Japanese sake are rice and water.
  合図:
    - cue; signal | aba-aba | အချက်ပြခြင်း
    - 私[わたし] が 手[て] で 合図[あいず]したら、ボタン を 押[お]して。: Press the button when I signal with my hand.
  針:
    - needle; hand of a dial | jarum | အပ်; လက်တံ
    - 時計[とけい] の 針[はり] が 三時[さんじ] で 止[と]まって いる。: The hands of the clock have stopped at three.
  外れる:
    - to come off; to miss | terlepas; meleset | ပြုတ်သည်; လွဲသည်
    - 強[つよ]く 引[ひ]いたら、戸[と] が 外[はず]れて しまった。: I pulled hard and the door came off.
  頑丈:
    - sturdy | kokoh | တောင့်တင်းခိုင်ခံ့သော
    - この 箱[はこ] は 頑丈[がんじょう] で、人[ひと] が 乗[の]って も 壊[こわ]れない。: This box is so sturdy that it won't break if you stand on it.
  加工:
    - processing materials | pengolahan | ပြုပြင်ထုတ်လုပ်ခြင်း
    - 港[みなと] の 工場[こうじょう] で 魚[さかな] を 加工[かこう]して いる。: They process fish at a factory by the harbour.
  警告:
    - warning | peringatan keras | သတိပေးချက်
    - 警告[けいこく] を 無視[むし]して、機械[きかい] を 使[つか]い続[つづ]けた。: He ignored the warning and went on using the machine.
  管:
    - tube; pipe | pipa; selang | ပြွန်
    - この 細[ほそ]い 管[くだ] の 中[なか] を 油[あぶら] が 通[とお]ります。: Oil passes through this thin tube.
  積む:
    - to load; to pile up | memuat; menumpuk | ကုန်တင်သည်; စုပုံသည်
    - トラック に 荷物[にもつ] を 積[つ]んで 出発[しゅっぱつ]した。: We loaded the truck and set off.
  平ら:
    - flat; level | rata; datar | ညီညာပြန့်ပြူးသော
    - 倒[たお]れない ように、平[たい]ら な 所[ところ] に 置[お]いて ください。: Put it on a level spot so that it won't fall over.
  品質:
    - product quality | mutu barang | ပစ္စည်းအရည်အသွေး
    - 安[やす]くて も、品質[ひんしつ] が 悪[わる]ければ 売[う]れない。: However cheap it is, it won't sell if the quality is poor.
  衛生:
    - hygiene | higiene | သန့်ရှင်းကျန်းမာရေး
    - 衛生[えいせい] の ため、一時間[いちじかん] に 一回[いっかい] 手[て] を 洗[あら]う。: For hygiene, we wash our hands once an hour.
  棒:
    - stick; rod | tongkat; batang | တုတ်ချောင်း
    - 長[なが]い 棒[ぼう] で 木[き] の 上[うえ] の 帽子[ぼうし] を 取[と]った。: I got the hat out of the tree with a long stick.
  重ねる:
    - to stack; to layer | menyusun bertumpuk | ထပ်သည်
    - 洗[あら]った 皿[さら] は 十枚[じゅうまい] ずつ 重[かさ]ねて ください。: Stack the washed plates in tens.
  緩い:
    - loose | longgar | ချောင်သော
    - やせた ので、ズボン が 緩[ゆる]い。: I've lost weight, so my trousers are loose.
  不良品:
    - defective item | barang cacat | ချို့ယွင်းပစ္စည်း
    - 検査[けんさ] で 不良品[ふりょうひん] が 三[みっ]つ 見[み]つかった。: Three defective items were found in the inspection.
  温度:
    - temperature of a thing | suhu benda | အပူချိန်
    - 油[あぶら] の 温度[おんど] が 高[たか]すぎる と、危[あぶ]ない。: It is dangerous if the temperature of the oil is too high.
  板:
    - board; plank | papan | ပျဉ်ပြား
    - 厚[あつ]い 板[いた] を 切[き]って、棚[たな] を 作[つく]った。: I cut a thick board and made a shelf.
  緩む:
    - to come loose | mengendur | ချောင်သွားသည်
    - いす の ねじ が 緩[ゆる]んで、変[へん] な 音[おと] が する。: A screw in the chair has come loose and it makes a funny noise.
  重大:
    - grave; serious | gawat; serius | ကြီးလေးသော
    - 小[ちい]さな ミス が 重大[じゅうだい] な 事故[じこ] の 原因[げんいん] に なる。: A small mistake can cause a serious accident.
  現場:
    - work site; scene | lokasi kerja; tempat kejadian | လုပ်ငန်းခွင်; အခင်းဖြစ်ရာနေရာ
    - 社長[しゃちょう] は 現場[げんば] で 働[はたら]く 人[ひと] の 意見[いけん] を よく 聞[き]く。: The president listens to those who work on the shop floor.
  重量:
    - weight of a load | bobot | အလေးချိန်
    - 荷物[にもつ] の 重量[じゅうりょう] に よって 料金[りょうきん] が 変[か]わる。: The charge depends on the weight of the load.
  倉庫:
    - warehouse | gudang | ဂိုဒေါင်
    - できた 製品[せいひん] を 倉庫[そうこ] に 運[はこ]んだ。: We carried the finished products to the warehouse.
  触れる:
    - to touch lightly; to touch on | menyentuh; menyinggung | ထိတွေ့သည်; ထည့်ပြောသည်
    - 熱[あつ]い ので、機械[きかい] に 手[て] を 触[ふ]れないで ください。: The machine is hot, so do not touch it.
  一定:
    - constant; fixed | konstan; tetap | ပုံသေ
    - 倉庫[そうこ] の 中[なか] の 温度[おんど] は 一年中[いちねんじゅう] 一定[いってい] だ。: The temperature in the warehouse is constant all year.
  装置:
    - device; apparatus | perangkat | စက်ကိရိယာ
    - この ストーブ には、倒[たお]れる と 火[ひ] を 消[け]す 装置[そうち] が ある。: This heater has a device that puts out the flame if it falls.
  単位:
    - unit; course credit | satuan; kredit kuliah | ယူနစ်; ဘာသာရပ် ခရက်ဒစ်
    - この 数字[すうじ] の 単位[たんい] は グラム です か。: Is the unit of this figure grams?
  工夫:
    - finding a clever way | menyiasati | နည်းလမ်းကြံဆခြင်း
    - 道具[どうぐ] の 並[なら]べ方[かた] を 工夫[くふう]したら、仕事[しごと] が 速[はや]く なった。: Finding a better way to lay out the tools made the work faster.
  挟まる:
    - to get caught in | terjepit | ညပ်သည်
    - 電車[でんしゃ] の ドア に かばん が 挟[はさ]まった。: My bag got caught in the train door.
  完全:
    - complete; total | sepenuhnya; sempurna | လုံးဝပြည့်စုံသော
    - 機械[きかい] が 完全[かんぜん] に 止[と]まる まで 待[ま]って ください。: Wait until the machine has come to a complete stop.
  操作:
    - operating a machine | pengoperasian | စက်ကိုင်တွယ်ခြင်း
    - ボタン が 二[ふた]つ だけ な ので、操作[そうさ] は 簡単[かんたん] だ。: With only two buttons, it is easy to operate.
  型:
    - mould; model | cetakan; tipe | ပုံစံခွက်; မော်ဒယ်
    - ご飯[はん] を 型[かた] に 入[い]れて、花[はな] の 形[かたち] に する。: We press the rice into a mould to make a flower shape.
  改善:
    - improvement | perbaikan; pembenahan | ပိုကောင်းအောင် ပြုပြင်ခြင်း
    - 不良品[ふりょうひん] が 多[おお]い ので、手順[てじゅん] を 改善[かいぜん]した。: There were many defects, so we improved the procedure.
  漏れる:
    - to leak | bocor | ယိုစိမ့်သည်
    - 変[へん] な におい が する。ガス が 漏[も]れて いる かもしれない。: There's a strange smell. Gas may be leaking.
  直ちに:
    - immediately (formal) | dengan segera (formal) | ချက်ချင်းလက်ငင်း
    - ベル が 鳴[な]ったら、直[ただ]ちに 外[そと] へ 出[で]て ください。: If the bell rings, go outside immediately.
  点検:
    - maintenance check | pengecekan | စက်စစ်ဆေးခြင်း
    - エレベーター は 点検[てんけん] の ため、午前中[ごぜんちゅう] は 使[つか]えません。: The lift is out of use this morning for a maintenance check.
  表面:
    - surface | permukaan | မျက်နှာပြင်
    - 肉[にく] の 表面[ひょうめん] だけ 焼[や]けて、中[なか] は まだ 赤[あか]い。: Only the surface of the meat is cooked; inside it is still red.
  処理:
    - dealing with; disposal | penanganan; pembuangan | စီမံရှင်းလင်းခြင်း
    - 古[ふる]い 油[あぶら] は どう 処理[しょり]すれば いい です か。: How should I dispose of the old oil?
  つぶす:
    - to crush | meremukkan | ဖိချေသည်
    - 空[から] の 箱[はこ] は つぶして から 捨[す]てます。: We crush empty boxes before throwing them out.
  再び:
    - once more (formal) | sekali lagi (formal) | တစ်ဖန်
    - 修理[しゅうり] が 終[お]わり、機械[きかい] は 再[ふたた]び 動[うご]き始[はじ]めた。: With the repair done, the machine began to run once more.
  停止:
    - halt | penghentian | ရပ်တန့်ခြင်း
    - 赤[あか]い ボタン を 押[お]す と、機械[きかい] が 停止[ていし]する。: Pressing the red button halts the machine.
  底:
    - bottom | dasar | အောက်ခြေ
    - バケツ の 底[そこ] に 穴[あな] が ある。: There is a hole in the bottom of the bucket.
  扱う:
    - to handle | menangani; memperlakukan | ကိုင်တွယ်သည်
    - 割[わ]れ やすい ので、丁寧[ていねい] に 扱[あつか]って ください。: It breaks easily, so handle it with care.
  削る:
    - to shave down; to cut back | meraut; memangkas | ခြစ်ချွန်သည်; ဖြတ်တောက်သည်
    - ナイフ で 鉛筆[えんぴつ] を 削[けず]った。: I sharpened the pencil with a knife.
  いったん:
    - for the moment; once | sebentar dulu; begitu | ခေတ္တ; တစ်ကြိမ်
    - いったん 休憩[きゅうけい]して、一時[いちじ] から また 始[はじ]めよう。: Let's break for the moment and start again at one.
kanji:
  残:
    - remain | tersisa | ကျန်
    - After <two> blows of the <halberd>, only a <skeleton> will <remain>.
  官:
    - official | pejabat | အရာရှိ
    - Under the ministry <roof>, behind <mounds> of paper, sits an <official>.
  製:
    - manufacture | memproduksi | ထုတ်လုပ်
    - Workers <control> the machines that turn out <clothes>. That is what they <manufacture>.
  造:
    - build | membangun | တည်ဆောက်
    - The mayor stands up to <announce> the new <road> that he will <build>.
  原:
    - source; plain | sumber; padang | မူလအစ; လွင်ပြင်
    - From the <cliff> falls a <small> trickle of <white> water, the river's <source>.
  管:
    - pipe | pipa | ပြွန်
    - An <official> peers through a length of <bamboo> to pass it as a water <pipe>.
  積:
    - pile up | menumpuk | စုပုံ
    - Lose one <rice stalk> and you take the <blame>, so count them as they <pile up>.
  良:
    - good | baik | ကောင်း
    - The inspector gives each piece a hard <stare> and puts a <dot> on the ones that are <good>.
  定:
    - fix; decide | menetapkan | သတ်မှတ်
    - Under the shop <roof>, every <bolt of cloth> has a price that the owner will <fix>.
  夫:
    - husband | suami | ခင်ပွန်း
    - A <big> man with <one> wedding pin through his hair is now a <husband>.
  完:
    - complete | lengkap | ပြီးပြည့်စုံ
    - A house has its <origin> in the ground; put on the <roof> and it is <complete>.
  型:
    - mould | cetakan | ပုံစံခွက်
    - As a <punishment>, prisoners make bricks by pressing <soil> into a <mould>.
  底:
    - bottom | dasar | အောက်ခြေ
    - The whole <clan> sleeps in the <shed> on <one> mat laid at the <bottom>.
grammar:
  osore-ga-aru:
    means: there is a risk that | dikhawatirkan; berisiko | ဖြစ်နိုင်တဲ့ အန္တရာယ် ရှိတယ်
    forms: おそれ
    formation: dictionary or ない form, noun + の → + おそれ が ある
    explain: おそれ が ある warns that something bad may happen. It belongs to notices, manuals and the news, and is never used for a welcome outcome.
    mistake:
      wrong: 来年[らいねん] は 給料[きゅうりょう] が 上[あ]がる おそれ が ある ので、楽[たの]しみ だ。
      right: 来年[らいねん] は 給料[きゅうりょう] が 上[あ]がる かもしれない ので、楽[たの]しみ だ。
      why: おそれ is only for things that you fear.
    neighbour:
      〜かもしれない: かもしれない is conversational and suits good or bad outcomes.
    examples:
      - 箱[はこ] を 高[たか]く 積[つ]む と、倒[たお]れる <おそれ が あります>。: If the boxes are piled high, there is a risk that they will fall.
      - 火事[かじ] の <おそれ が ある> ので、ここ で 火[ひ] を 使[つか]わないで ください。: Do not use flames here, as there is a risk of fire.
      - 雪[ゆき] で 部品[ぶひん] が 届[とど]かない <おそれ が ある>。: There is a risk that the parts will not arrive because of the snow.
    exercises:
      - choose:
          水[みず] に ぬれる と、故障[こしょう]する <おそれ> が あります。: There is a risk that it will break down if it gets wet.
        wrong:
          つもり: つもり is a person's intention.
          ふり: ふり is pretending.
      - choose:
          けが <の> おそれ が ある ので、手袋[てぶくろ] を して ください。: Wear gloves, as there is a risk of injury.
        wrong:
          だ: だ cannot come before the noun おそれ.
          を: A noun is linked to おそれ with の.
      - type:
          このまま では ねじ が <外[はず]れる> おそれ が ある。: Left like this, the screw is at risk of coming out.
        from: 外[はず]れます
        why: Use the dictionary form before おそれ.
      - order:
          <事故[じこ] に / なる / おそれ が / あります>。: There is a risk that it will lead to an accident.
  saichuu-ni:
    means: right in the middle of | tepat di tengah-tengah | လုပ်နေတုန်း တန်းလန်းမှာ
    forms: 最中[さいちゅう]
    formation: て いる, noun + の → + 最中[さいちゅう] に
    explain: 最中[さいちゅう] に marks the very height of an activity. What follows is usually an interruption. It goes with actions, not with states such as being young or living somewhere.
    mistake:
      wrong: 若[わか]い 最中[さいちゅう] に、たくさん 旅行[りょこう]したい。
      right: 若[わか]い うち に、たくさん 旅行[りょこう]したい。
      why: Being young is a state, not an activity in full swing.
    neighbour:
      〜間[あいだ] に: 間[あいだ] に is any time within a period. 最中[さいちゅう] に is just the wrong moment.
    examples:
      - 点検[てんけん] の <最中[さいちゅう] に>、電気[でんき] が 消[き]えた。: The lights went out right in the middle of the check.
      - 棚[たな] を 組[く]み立[た]てて いる <最中[さいちゅう] に>、お客[きゃく] さん が 来[き]た。: A visitor came just as I was in the middle of assembling the shelves.
      - 食事[しょくじ] の <最中[さいちゅう] に> 電話[でんわ] を する の は やめて。: Stop making calls in the middle of a meal.
    exercises:
      - choose:
          会議[かいぎ] <の> 最中[さいちゅう] に、おなか が 鳴[な]った。: My stomach rumbled in the middle of the meeting.
        wrong:
          な: な links a な-adjective, and 会議[かいぎ] is a noun.
          で: A noun takes の before 最中[さいちゅう].
      - choose:
          シャワー を <浴[あ]びて いる> 最中[さいちゅう] に、地震[じしん] が あった。: There was an earthquake right in the middle of my shower.
        wrong:
          浴[あ]びた: The た form says that the action is over.
          浴[あ]びて: The て form needs いる here.
      - spot:
          荷物[にもつ] を <運[はこ]んで いる> 最中[さいちゅう] に、雨[あめ] が 降[ふ]って きた。: It began to rain in the middle of carrying the luggage.
        error: 運[はこ]びます
        why: 最中[さいちゅう] follows て いる, not ます.
      - order:
          <話[はな]して / いる / 最中[さいちゅう] に> 電話[でんわ] が 切[き]れた。: The call was cut off right in the middle of our talk.
  koto-rule:
    means: must (written rule) | wajib (aturan tertulis) | လုပ်ရမည် (စည်းကမ်းချက်)
    formation: dictionary or ない form + こと。
    explain: A sentence that ends in こと states a rule. You will see it on signs, in manuals and in school handouts. It comes from someone in authority, so it is not a way to ask a favour.
    mistake:
      wrong: 作業[さぎょう] の 前[まえ] に 手[て] を 洗[あら]って こと。
      right: 作業[さぎょう] の 前[まえ] に 手[て] を 洗[あら]う こと。
      why: こと follows the dictionary form or the ない form.
    neighbour:
      〜て ください: て ください asks a person. こと lays down a rule for everyone.
    examples:
      - 工場[こうじょう] の 中[なか] では 帽子[ぼうし] を かぶる <こと>。: Caps must be worn inside the factory.
      - ぬれた 手[て] で スイッチ に 触[ふ]れない <こと>。: Do not touch the switch with wet hands.
      - レポート は 金曜日[きんようび] までに 出[だ]す <こと>。: Reports must be handed in by Friday.
    exercises:
      - choose:
          使[つか]った 道具[どうぐ] は 棚[たな] に 戻[もど]す <こと>。: Tools must be returned to the shelf after use.
        wrong:
          ところ: ところ means "about to".
          まま: まま means "as it is" and gives no order.
      - choose:
          倉庫[そうこ] で たばこ を <吸[す]わない> こと。: No smoking in the warehouse.
        wrong:
          吸[す]う: This would order people to smoke.
          吸[す]わないで: ないで goes with ください, not こと.
      - type:
          廊下[ろうか] を <走[はし]らない> こと。: No running in the corridor.
        from: 走[はし]る
        why: A ban is the ない form plus こと.
      - spot:
          帰[かえ]る 前[まえ] に 電気[でんき] を <消[け]す> こと。: Lights must be turned off before leaving.
        error: 消[け]した
        why: A rule uses the non-past form.
  darake:
    means: covered in; riddled with | penuh; berlumuran | တွေချည်းပဲ; ပေကျံနေ
    forms: だらけ
    formation: noun + だらけ
    explain: だらけ says that something is covered in or full of an unwanted thing, such as dirt, holes or mistakes. The result acts as a noun, so it takes の before another noun.
    mistake:
      wrong: 油[あぶら] の だらけ の 手[て] で 触[さわ]らないで。
      right: 油[あぶら] だらけ の 手[て] で 触[さわ]らないで。
      why: だらけ attaches straight to the noun.
    neighbour:
      〜ばかり: ばかり means "nothing but" and can be neutral. だらけ pictures a mess.
    examples:
      - 機械[きかい] を 直[なお]したら、服[ふく] が 油[あぶら] <だらけ> に なった。: Fixing the machine left my clothes covered in oil.
      - この マニュアル は 間違[まちが]い <だらけ> だ。: This manual is riddled with mistakes.
      - 穴[あな] <だらけ> の 手袋[てぶくろ] は もう 捨[す]てよう。: Let's throw out these gloves that are full of holes.
    exercises:
      - choose:
          祭[まつ]り の 後[あと]、公園[こうえん] は ごみ <だらけ> だった。: After the festival the park was covered in litter.
        wrong:
          がち: がち is a tendency to do something.
          ずつ: ずつ means "each".
      - choose:
          傷[きず] だらけ <の> 机[つくえ] を もらった。: I was given a desk covered in scratches.
        wrong:
          に: に leads to a verb, not a noun.
          を: だらけ is linked to a noun with の.
      - order:
          <靴[くつ] が / 砂[すな] / だらけ に / なった>。: My shoes got covered in sand.
      - spot:
          転[ころ]んで、足[あし] が 血[ち] だらけ <に> なった。: I fell and my leg got covered in blood.
        error: く
        why: だらけ acts as a noun, so it takes に before なる.
  ni-shitagatte:
    means: in accordance with; as (it changes) | sesuai dengan; seiring | အတိုင်း လိုက်နာပြီး; နဲ့အမျှ
    forms: 従[したが]って
    formation: noun or dictionary form + に 従[したが]って
    explain: After a rule or instruction, に 従[したが]って means doing as it says. After a verb of change, it means that a second change keeps pace with the first. Both uses are formal.
    mistake:
      wrong: マニュアル を 従[したが]って 操作[そうさ]して ください。
      right: マニュアル に 従[したが]って 操作[そうさ]して ください。
      why: What you follow is marked with に.
    neighbour:
      〜とおり に: とおり に means copying exactly. に 従[したが]って means obeying.
    examples:
      - 手順[てじゅん] <に 従[したが]って>、部品[ぶひん] を 取[と]り付[つ]ける。: Fit the parts in accordance with the procedure.
      - 火事[かじ] の 時[とき] は、店員[てんいん] の 案内[あんない] <に 従[したが]って> 逃[に]げて ください。: In a fire, follow the staff's directions to escape.
      - 仕事[しごと] に 慣[な]れる <に 従[したが]って>、ミス が 減[へ]った。: As I got used to the work, my mistakes decreased.
    exercises:
      - choose:
          規則[きそく] に <従[したが]って>、ごみ を 処理[しょり]する。: We dispose of waste in accordance with the rules.
        wrong:
          比[くら]べて: に 比[くら]べて means "compared with".
          とって: に とって gives a point of view.
      - choose:
          温度[おんど] が <上[あ]がる> に 従[したが]って、色[いろ] が 変[か]わる。: The colour changes as the temperature rises.
        wrong:
          上[あ]がった: Use the dictionary form before に 従[したが]って.
          上[あ]がって: The て form cannot take に.
      - spot:
          先輩[せんぱい] の 合図[あいず] <に> 従[したが]って、車[くるま] を 止[と]めた。: I stopped the car in accordance with my senior's signal.
        error: を
        why: 従[したが]う takes に.
      - type:
          町[まち] が 大[おお]きく <なる> に 従[したが]って、車[くるま] も 増[ふ]えた。: As the town grew, so did the number of cars.
        from: なります
        why: The verb stays in the dictionary form even in a past sentence.
  nai-kagiri:
    means: unless; as long as not | selama tidak; kecuali | မ…သရွေ့
    forms: 限[かぎ]り
    formation: ない form + 限[かぎ]り
    explain: ない 限[かぎ]り names the one thing that could change a situation. Until that happens, the second half stays true. The second half is often negative.
    mistake:
      wrong: ボタン を 押[お]さないで 限[かぎ]り、機械[きかい] は 動[うご]かない。
      right: ボタン を 押[お]さない 限[かぎ]り、機械[きかい] は 動[うご]かない。
      why: 限[かぎ]り follows ない directly.
    neighbour:
      〜なければ: なければ is a simple condition. ない 限[かぎ]り stresses that nothing else will do.
    examples:
      - ふた を 閉[し]め<ない 限[かぎ]り>、この 装置[そうち] は 動[うご]きません。: This device will not run unless you close the lid.
      - やり方[かた] を 変[か]え<ない 限[かぎ]り>、不良品[ふりょうひん] は 減[へ]らない。: Defects will not fall unless we change our method.
      - 雨[あめ] が 降[ふ]ら<ない 限[かぎ]り>、自転車[じてんしゃ] で 通[かよ]って います。: Unless it rains, I commute by bicycle.
    exercises:
      - choose:
          許可[きょか] が ない <限[かぎ]り>、倉庫[そうこ] には 入[はい]れません。: You cannot enter the warehouse unless you have permission.
        wrong:
          くせに: くせに means a scornful "even though".
          最中[さいちゅう] に: 最中[さいちゅう] に needs an action in progress.
      - choose:
          彼[かれ] が <謝[あやま]らない> 限[かぎ]り、私[わたし] は 許[ゆる]さない。: I won't forgive him unless he apologises.
        wrong:
          謝[あやま]る: '"Unless" needs the negative.'
          謝[あやま]らなくて: 限[かぎ]り cannot follow a て form.
      - type:
          部品[ぶひん] が <来[こ]ない> 限[かぎ]り、直[なお]せません。: We can't fix it unless the part comes.
        from: 来[く]る
        why: The ない form of 来[く]る is 来[こ]ない.
      - order:
          <原因[げんいん] が / 分[わ]からない / 限[かぎ]り>、安心[あんしん]できない。: We can't relax unless we know the cause.
passages:
  stop-first:
    title: A notice by the rice machine | Pengumuman di dekat mesin nasi | ထမင်းစက်ဘေးက အသိပေးစာ
    lines:
      - ¶ 現場[げんば] の 皆[みな]さん へ: To everyone on the floor
      - ¶ 先週[せんしゅう]、作業[さぎょう] の 最中[さいちゅう] に、ご飯[はん] を 型[かた] に 入[い]れる 機械[きかい] に 手袋[てぶくろ] が 挟[はさ]まりました。: Last week, in the middle of a shift, a glove got caught in the machine that puts rice into moulds.
      - 機械[きかい] を 止[と]めず に、落[お]ちた ご飯[はん] を 取[と]ろう と した の が 原因[げんいん] です。: The cause was an attempt to pick up fallen rice without stopping the machine.
      - けが は ありません でした が、重大[じゅうだい] な 事故[じこ] に なる おそれ が ありました。: No one was hurt, but it could have been a serious accident.
      - 今日[きょう] から、次[つぎ] の 手順[てじゅん] に 従[したが]って ください。: From today, follow this procedure.
      - ¶ まず、問題[もんだい] に 気[き]づいたら、直[ただ]ちに 赤[あか]い ボタン を 押[お]す こと。: First, if you notice a problem, press the red button immediately.
      - 次[つぎ] に、石川[いしかわ] を 呼[よ]ぶ こと。: Next, call Ishikawa.
      - 完全[かんぜん] に 停止[ていし]して いて も、一人[ひとり] で 部品[ぶひん] を 取[と]り外[はず]さない こと。: Even if it has stopped completely, do not remove parts on your own.
      - 点検[てんけん] の 後[あと] も、石川[いしかわ] の 合図[あいず] が ない 限[かぎ]り、再[ふたた]び スイッチ を 入[い]れない こと。: Even after the check, do not switch it on again unless Ishikawa gives the signal.
      - ¶ 機械[きかい] を 止[と]めて 製造[せいぞう] が 遅[おく]れて も、誰[だれ] も 責[せ]めません。: No one will blame you if stopping the machine delays production.
      - 弁当[べんとう] は また 作[つく]れます が、指[ゆび] は 作[つく]れません。: We can make more lunches, but we cannot make fingers.
    questions:
      - ask: 先週[せんしゅう]、手袋[てぶくろ] が 挟[はさ]まった の は なぜ です か。
        right: 動[うご]いて いる 機械[きかい] に 手[て] を 出[だ]した から
        wrong:
          - 一人[ひとり] で 部品[ぶひん] を 取[と]り外[はず]した から
          - 合図[あいず] の 前[まえ] に スイッチ を 入[い]れた から
          - 機械[きかい] の 点検[てんけん] を 忘[わす]れた から
        evidence: 3
      - ask: 止[と]めた 機械[きかい] は、いつ スイッチ を 入[い]れて も いい です か。
        right: 石川[いしかわ] さん が 合図[あいず] を した 時[とき]
        wrong:
          - 点検[てんけん] が 全部[ぜんぶ] 終[お]わった 時[とき]
          - 落[お]ちた ご飯[はん] を 取[と]った 時[とき]
          - 石川[いしかわ] さん が 現場[げんば] に 来[き]た 時[とき]
        evidence: 9
dialogues:
  one-screw:
    title: One screw | Sebuah sekrup | ဝက်အူတစ်ချောင်း
    scene: factory
    lines:
      - (woman) ミン さん、どうして 機械[きかい] を 止[と]めた の？ 一番[いちばん] 忙[いそが]しい 時間[じかん] な のに。: Min, why did you stop the machine? It's our busiest time.
      - (min) 床[ゆか] に ねじ が 落[お]ちて いた んです。機械[きかい] から 外[はず]れた おそれ が あります。: There was a screw on the floor. There's a risk that it came off the machine.
      - (woman) 小[ちい]さい ねじ ね。点検[てんけん] は 昼休[ひるやす]み でも いい ん じゃない？: It's a tiny screw. Couldn't the check wait until lunch?
      - (min) ほか の ねじ も 緩[ゆる]んで いたら、弁当[べんとう] に 金属[きんぞく] が 入[はい]る かもしれません。どこ の 部品[ぶひん] か 分[わ]からない 限[かぎ]り、使[つか]えません。: If other screws are loose too, metal could get into the lunches. We can't use it unless we know where this part belongs.
      - (woman) そう ね。じゃ、私[わたし] は 下[した] を 見[み]る わ。うわあ、油[あぶら] だらけ。: True. I'll look underneath, then. Ugh, it's covered in oil.
      - (min) 上[うえ] の ねじ は 全部[ぜんぶ] あります。あれ、眼鏡[めがね] が 曲[ま]がって います よ。: All the screws on top are there. Hey, your glasses are crooked.
      - (woman) 朝[あさ] から 緩[ゆる]い の よ。あっ、その ねじ、私[わたし] の 眼鏡[めがね] の だ わ！: They've been loose since this morning. Oh! That screw is from my glasses!
      - (min) よかった。でも、スイッチ を 入[い]れる 前[まえ] に、石川[いしかわ] さん に 報告[ほうこく]して きます。: Good. But I'll go and report to Mr Ishikawa before we switch on.
    questions:
      - ask: 落[お]ちて いた ねじ は、どこ の ねじ でした か。
        right: 女[おんな]の人[ひと] の 眼鏡[めがね]
        wrong:
          - 機械[きかい] の 上[うえ] の ふた
          - 機械[きかい] の 下[した] の 部品[ぶひん]
          - ミン さん の 眼鏡[めがね]
        evidence: 7
      - ask: ミン さん は この 後[あと]、まず 何[なに] を します か。
        right: 石川[いしかわ] さん に 知[し]らせる
        wrong:
          - 機械[きかい] の スイッチ を 入[い]れる
          - 機械[きかい] の 下[した] を 掃除[そうじ]する
          - 上[うえ] の ねじ を 点検[てんけん]する
        evidence: 8
checked: 管[くだ] 一回[いっかい] 空[から] 後[あと] 入[はい]れません
