words:
  賃貸:
    - rental | sewaan | အငှား
    - 家[いえ] は 買[か]わず に、 賃貸[ちんたい] の マンション に 住[す]んで いる。: I live in a rental flat rather than buying a home.
  間取り:
    - floor plan | denah ruangan | အခန်းဖွဲ့စည်းပုံ
    - この 部屋[へや] は 台所[だいどころ] が 広[ひろ]く、 使[つか]い やすい 間取[まど]り だ。: With its big kitchen, this flat has a convenient floor plan.
  据える:
    - to set firmly in place | menempatkan dengan tetap | နေရာချ တပ်ဆင်သည်
    - 部屋[へや] の 真[ま]ん中[なか] に 大[おお]きな テーブル を 据[す]えた。: We set a big table in the middle of the room.
  新築:
    - newly built | baru dibangun | အသစ်ဆောက်ထားခြင်း
    - 新築[しんちく] の 家[いえ] は 木[き] の 香[かお]り が する。: A newly built house smells of wood.
  入居:
    - moving in | mulai menghuni | အိမ်တက်နေခြင်း
    - この アパート は 来月[らいげつ] から 入居[にゅうきょ]できます。: You can move into this flat from next month.
  物騒:
    - unsafe | rawan | မလုံခြုံသော
    - 暗[くら]くて 物騒[ぶっそう] だ から、 夜[よる] は この 道[みち] を 通[とお]らない。: It is dark and unsafe, so I avoid this road at night.
  家屋:
    - house (as a building) | bangunan rumah | အိမ်အဆောက်အအုံ
    - 地震[じしん] で 多[おお]く の 古[ふる]い 家屋[かおく] が 倒[たお]れた。: Many old houses collapsed in the earthquake.
  広々:
    - spacious | lapang | ကျယ်ကျယ်ဝန်းဝန်း
    - 家具[かぐ] を 減[へ]らしたら、 部屋[へや] が 広々[ひろびろ] と した。: With less furniture, the room felt spacious.
  敷地:
    - grounds; site | lahan; area | ခြံဝင်း
    - 病院[びょういん] の 敷地[しきち] の 中[なか] は 禁煙[きんえん] です。: There is no smoking within the hospital grounds.
  解約:
    - cancelling a contract | pemutusan kontrak | စာချုပ်ဖျက်သိမ်းခြင်း
    - 引[ひ]っ越[こ]す 前[まえ] に インターネット を 解約[かいやく]した。: I cancelled my internet contract before moving.
  詰め込む:
    - to cram in | menjejalkan | ပြွတ်သိပ်ထည့်သည်
    - 冬[ふゆ] の 服[ふく] を 全部[ぜんぶ] 段[だん]ボール に 詰[つ]め込[こ]んだ。: I crammed all my winter clothes into a cardboard box.
  寸法:
    - measurements | ukuran | အတိုင်းအတာ
    - カーテン を 買[か]う 前[まえ] に、 窓[まど] の 寸法[すんぽう] を 測[はか]ろう。: Let's take the window's measurements before buying curtains.
  物置:
    - storage shed | gudang kecil | ပစ္စည်းထားတဲ
    - 使[つか]わない 道具[どうぐ] は 庭[にわ] の 物置[ものおき] に しまって ある。: Tools we do not use are kept in the garden shed.
  周辺:
    - surrounding area | sekitar | ပတ်ဝန်းကျင်တစ်ဝိုက်
    - 駅[えき] の 周辺[しゅうへん] には 店[みせ] が 多[おお]い。: There are many shops in the area around the station.
  住居:
    - dwelling | tempat tinggal | နေအိမ်
    - この 建物[たてもの] は 一階[いっかい] が 店[みせ] で、 二階[にかい] が 住居[じゅうきょ] だ。: This building has a shop downstairs and a dwelling upstairs.
  手狭:
    - too small for one's needs | terasa sempit | ကျဉ်းကျပ်လာသော
    - 子供[こども] が 生[う]まれて、 今[いま] の 部屋[へや] が 手狭[てぜま] に なった。: With the baby, our flat has become too small.
  団地:
    - housing estate | kompleks rumah susun | အိမ်ရာဝင်း
    - この 団地[だんち] には 同[おな]じ 形[かたち] の 建物[たてもの] が 並[なら]んで いる。: Identical blocks stand in rows on this housing estate.
  持ち込む:
    - to bring in | membawa masuk | အထဲသို့ ယူလာသည်
    - 寮[りょう] に 自分[じぶん] の 冷蔵庫[れいぞうこ] を 持[も]ち込[こ]んで も いい です か。: May I bring my own fridge into the dormitory?
  家主:
    - property owner | pemilik rumah | အိမ်ပိုင်ရှင်
    - 壁[かべ] に 穴[あな] を 開[あ]ける には 家主[やぬし] の 許可[きょか] が 要[い]る。: You need the owner's permission to make holes in the wall.
  移転:
    - relocation | pindah lokasi | နေရာပြောင်းရွှေ့ခြင်း
    - 事務所[じむしょ] は 駅[えき] の 近[ちか]く に 移転[いてん]しました。: The office has relocated near the station.
  がらがら:
    - almost empty | sepi; kosong | လူသူရှင်းနေသော
    - 始発[しはつ] の 電車[でんしゃ] は がらがら だった。: The first train was almost empty.
  車庫:
    - garage | garasi | ကားဂိုဒေါင်
    - 車[くるま] を 車庫[しゃこ] に 入[い]れる の が 苦手[にがて] だ。: I am bad at putting the car in the garage.
  戸棚:
    - cupboard | lemari | ဗီရို
    - 洗[あら]った 皿[さら] は 上[うえ] の 戸棚[とだな] に しまって ください。: Put the washed plates away in the top cupboard.
  障子:
    - paper sliding screen | pintu geser kertas | စက္ကူ လျှောတံခါး
    - 猫[ねこ] が 和室[わしつ] の 障子[しょうじ] を 破[やぶ]って しまった。: The cat has torn the paper screen in the tatami room.
  立ち寄る:
    - to stop by | singgah | လမ်းကြုံဝင်သည်
    - 帰[かえ]る 途中[とちゅう] で 本屋[ほんや] に 立[た]ち寄[よ]った。: I stopped by a bookshop on my way home.
  座布団:
    - floor cushion | bantal duduk | ထိုင်ဖုံ
    - どうぞ、 この 座布団[ざぶとん] に 座[すわ]って ください。: Please, sit on this cushion.
  瓦:
    - roof tile | genting | အုတ်ကြွပ်
    - 台風[たいふう] で 屋根[やね] の 瓦[かわら] が 飛[と]んだ。: The typhoon blew tiles off the roof.
  騒々しい:
    - clamorous | gaduh | ဆူညံပွက်လောရိုက်သော
    - 下[した] の 店[みせ] が 夜中[よなか] まで 騒々[そうぞう]しくて 眠[ねむ]れない。: The bar downstairs is so rowdy until midnight that I cannot sleep.
  軒:
    - eaves | tepi atap | တံစက်မြိတ်
    - 家[いえ] の 軒[のき] の 下[した] に 鳥[とり] が 巣[す] を 作[つく]った。: A bird has built a nest under the eaves.
  振動:
    - vibration | getaran | တုန်ခါမှု
    - 電車[でんしゃ] が 通[とお]る たびに、 振動[しんどう] で 窓[まど] が 鳴[な]る。: Every time a train passes, the vibration rattles the windows.
  見渡す:
    - to look out over | memandang luas | မျှော်ကြည့်သည်
    - 屋上[おくじょう] から 町[まち] 全体[ぜんたい] を 見渡[みわた]す こと が できる。: From the roof you can look out over the whole town.
  設置:
    - installation | pemasangan | တပ်ဆင်ခြင်း
    - 入[い]り口[ぐち] に カメラ が 設置[せっち]されて いる。: A camera has been installed at the entrance.
  下町:
    - old downtown district | kawasan kota lama | မြို့ဟောင်း ရပ်ကွက်
    - 東京[とうきょう] の 下町[したまち] には 昔[むかし] の 商店街[しょうてんがい] が 残[のこ]って いる。: Old shopping streets survive in Tokyo's downtown districts.
  スペース:
    - space; room | ruang kosong | နေရာလွတ်
    - 自転車[じてんしゃ] を 置[お]く スペース は あります か。: Is there space to keep a bicycle?
  ぎっしり:
    - tightly packed | penuh padat | ပြည့်ကျပ်စွာ
    - 棚[たな] に 本[ほん] が ぎっしり 並[なら]んで いる。: The shelves are tightly packed with books.
  木造:
    - built of wood | berkonstruksi kayu | သစ်သားဖြင့် ဆောက်ထားခြင်း
    - 木造[もくぞう] の アパート は 隣[となり] の 音[おと] が 響[ひび]き やすい。: In a wooden building, sound from next door carries easily.
  鉄筋:
    - reinforced concrete; rebar | beton bertulang | သံကူကွန်ကရစ်
    - 鉄筋[てっきん] の 建物[たてもの] は 火事[かじ] に 強[つよ]い。: Reinforced concrete buildings stand up well to fire.
  どける:
    - to move out of the way | menyingkirkan | ဖယ်သည်
    - 通[とお]れない ので、 その 箱[はこ] を どけて ください。: I cannot get through, so please move that box.
  一戸建て:
    - detached house | rumah tapak | လုံးချင်းအိမ်
    - いつか 庭[にわ] の ある 一戸建[いっこだ]て に 住[す]みたい。: One day I want to live in a detached house with a garden.
  真新しい:
    - brand-new | baru sekali | အသစ်စက်စက်
    - 新人[しんじん] たち は 真新[まあたら]しい 制服[せいふく] を 着[き]て いる。: The newcomers are wearing brand-new uniforms.
  床下:
    - under the floor | kolong lantai | ကြမ်းပြင်အောက်
    - 大雨[おおあめ] で 床下[ゆかした] に 水[みず] が 入[はい]った。: In the heavy rain, water got in under the floor.
  仲介:
    - acting as agent | perantaraan | ကြားခံ ဆောင်ရွက်ခြင်း
    - 部屋[へや] を 借[か]りる 時[とき]、 仲介[ちゅうかい] の 手数料[てすうりょう] を 払[はら]った。: I paid an agent's fee when I rented the flat.
  退去:
    - moving out | mengosongkan hunian | အိမ်မှ ဖယ်ရှားထွက်ခွာခြင်း
    - 退去[たいきょ]する 時[とき] は、 鍵[かぎ] を 全部[ぜんぶ] 返[かえ]して ください。: Return all the keys when you move out.
  改装:
    - refurbishment | renovasi | ပြန်လည် မွမ်းမံခြင်း
    - 古[ふる]い 倉庫[そうこ] を 改装[かいそう]して 喫茶店[きっさてん] に した。: They refurbished an old warehouse as a café.
  備え付ける:
    - to equip with | melengkapi dengan | အသင့် တပ်ဆင်ထားသည်
    - どの 部屋[へや] にも エアコン が 備[そな]え付[つ]けて ある。: Every room comes equipped with an air conditioner.
  郊外:
    - suburbs | pinggiran kota | ဆင်ခြေဖုံး
    - 静[しず]か な 郊外[こうがい] に 家[いえ] を 建[た]てた。: We built a house in the quiet suburbs.
  都心:
    - city centre | pusat kota | မြို့လယ်
    - ここ から 都心[としん] まで 電車[でんしゃ] で 一時間[いちじかん] かかる。: It takes an hour by train from here to the city centre.
  案の定:
    - sure enough | seperti yang diduga | ထင်တဲ့အတိုင်း
    - 安[やす]すぎる と 思[おも]ったら、 案[あん]の定[じょう] すぐ 壊[こわ]れた。: I thought it was too cheap, and sure enough it soon broke.
  名義:
    - registered name | atas nama | စာရင်းပေါက် အမည်
    - この 部屋[へや] は 会社[かいしゃ] の 名義[めいぎ] で 借[か]りて いる。: This flat is rented in the company's name.
  割高:
    - comparatively expensive | relatif mahal | နှိုင်းယှဉ်လျှင် ဈေးကြီးသော
    - 野菜[やさい] は 少[すこ]し ずつ 買[か]う と 割高[わりだか] に なる。: Vegetables work out dearer if you buy a little at a time.
  番地:
    - house number | nomor rumah | အိမ်အမှတ်
    - 住所[じゅうしょ] は 番地[ばんち] まで 正確[せいかく] に 書[か]いて ください。: Write the address accurately, down to the house number.
  大工:
    - carpenter | tukang kayu | လက်သမား
    - 大工[だいく] さん に 床[ゆか] を 直[なお]して もらった。: We had a carpenter fix the floor.
  仕切る:
    - to partition | menyekat | အကန့်ခွဲသည်
    - 一[ひと]つ の 部屋[へや] を カーテン で 仕切[しき]って 使[つか]って いる。: We use one room partitioned with a curtain.
  外部:
    - the outside | pihak luar; bagian luar | ပြင်ပ
    - 外部[がいぶ] の 人[ひと] は 寮[りょう] に 泊[と]まれません。: People from outside may not stay in the dormitory.
  ゆとり:
    - room to spare | kelonggaran | ချောင်လည်မှု
    - 家賃[やちん] が 下[さ]がって、 生活[せいかつ] に ゆとり が できた。: With lower rent, I have some breathing room in my life.
kanji:
  賃:
    - fee | ongkos; sewa | အခကြေးငွေ
    - Do your <duty> and you are handed a <shell> as your <fee>.
  築:
    - construct | membangun | တည်ဆောက်
    - With <bamboo>, a <tree> and quite <ordinary> <craft>, you can <construct> a house.
  居:
    - reside | tinggal | နေထိုင်
    - A <lying body> has grown <old> on the same sofa. It seems to <reside> there.
  詰:
    - pack | menjejali | သိပ်ထည့်
    - Into one small card you <pack> all the <words> you know for <good luck>.
  狭:
    - narrow | sempit | ကျဉ်း
    - A <beast> with long <feelers> is wedged in the hall beside your <husband>, for it is too <narrow>.
  座:
    - sit | duduk | ထိုင်
    - In the <shed>, one <person> and another <person> <sit> face to face on the bare <soil>.
  布:
    - fabric | kain | ပိတ်စ
    - The tailor's <left hand> smooths out a <cloth> to feel the <fabric>.
  瓦:
    - roof tile | genting | အုတ်ကြွပ်
    - "One curved piece of clay hooks under the next, with a peg to hold it: a <roof tile>."
  軒:
    - eaves | tepi atap | တံစက်မြိတ်
    - To keep the <car> <dry>, park it under the <eaves>.
  渡:
    - cross over | menyeberang | ဖြတ်ကူး
    - The <water> is only one <degree> above freezing, but you must <cross over>.
  床:
    - floor | lantai | ကြမ်းပြင်
    - Saw a <tree> into boards and lay them in the <shed> to make a <floor>.
  介:
    - go-between | perantara | ကြားခံ
    - A <person> spreads both arms over a <slash> and a <rod> that refuse to meet, acting as their <go-between>.
  装:
    - dress up | berdandan | ဝတ်ဆင်
    - A <robust> man pulls on his finest <clothes> to <dress up>.
  郊:
    - outskirts | pinggiran | မြို့စွန်
    - Where fields and <town> <mingle>, you have reached the <outskirts>.
grammar:
  dake-atte:
    means: as you would expect of | pantas saja, karena | ဆိုတဲ့အတိုင်းပဲ
    formation: noun or plain form + だけ あって (な-adjective + な)
    explain: Says that a quality lives up to someone's or something's status, price or effort. It mostly praises, and often comes with さすが. A guess or a plan cannot follow.
    mistake:
      wrong: 新築[しんちく] だけ あって、 明日[あした] 見[み] に 行[い]こう。
      right: 新築[しんちく] だけ あって、 どこ も きれい だ。
      why: What follows is a quality you have observed, not a plan.
    neighbour:
      〜わりに: わりに says that a thing does not match expectations; だけ あって says that it does.
    examples:
      - 駅[えき] に 近[ちか]い <だけ あって>、 この 物件[ぶっけん] は 人気[にんき] が ある。: As you would expect so near the station, this property is popular.
      - さすが 大工[だいく] <だけ あって>、 棚[たな] を すぐ に 直[なお]して くれた。: True carpenter that he is, he fixed the shelf in no time.
      - 十年[じゅうねん] 住[す]んで いた <だけ あって>、 彼女[かのじょ] は 下町[したまち] に 詳[くわ]しい。: Having lived there ten years, she naturally knows the old town well.
    exercises:
      - choose:
          鉄筋[てっきん] <だけ あって>、 隣[となり] の 音[おと] が 聞[き]こえない。: As you would expect of reinforced concrete, you cannot hear next door.
        wrong:
          の わりに: This would mean that the quiet is unexpected.
          を 問[と]わず: This needs a noun that names a range.
      - choose:
          <有名[ゆうめい] な> だけ あって、 この 店[みせ] の ラーメン は うまい。: The ramen here is as good as its fame would suggest.
        wrong:
          有名[ゆうめい] だ: だ changes to な before だけ.
          有名[ゆうめい] に: The adverb form cannot come before だけ あって.
      - order:
          <値段[ねだん] が / 高[たか]い / だけ / あって>、 この ベッド は よく 眠[ねむ]れる。: As you would expect at the price, I sleep well in this bed.
      - type:
          毎日[まいにち] <練習[れんしゅう]した> だけ あって、 見事[みごと] な スピーチ だった。: As you would expect after she practised daily, it was a splendid speech.
        from: 練習[れんしゅう]する
        also: れんしゅうしていた れんしゅうしている
        why: The practice came first, so use the plain past.
  wa-tomokaku:
    means: leaving aside | terlepas dari | ကို ထားပါဦး
    formation: noun, or a clause with かどうか, + は ともかく (として)
    explain: Sets one matter aside as less important or undecided, so as to stress another. The point you care about comes second.
    mistake:
      wrong: 狭[せま]い は ともかく、 家賃[やちん] は 安[やす]い。
      right: 狭[せま]い の は ともかく、 家賃[やちん] は 安[やす]い。
      why: An adjective needs の to become a noun before は.
    neighbour:
      〜は もちろん: は もちろん includes the first item; は ともかく puts it aside.
    examples:
      - 見[み]た目[め] <は ともかく>、 この 家[いえ] は 住[す]み やすい。: Leaving its looks aside, this house is easy to live in.
      - 借[か]りる かどうか <は ともかく>、 一度[いちど] 見[み] に 行[い]きましょう。: Whether or not we rent it, let's go and see it once.
      - 昼間[ひるま] <は ともかく>、 夜[よる] に この 騒音[そうおん] は 困[こま]る。: Daytime is one thing, but this noise at night is a problem.
    exercises:
      - choose:
          間取[まど]り <は ともかく>、 場所[ばしょ] は 最高[さいこう] だ。: Leaving aside the floor plan, the location is perfect.
        wrong:
          は もちろん: This would say that the floor plan is perfect too.
          だけ あって: This gives a fitting reason.
      - choose:
          <勝[か]てる かどうか> は ともかく、 最後[さいご] まで 頑張[がんば]ろう。: Whether or not we can win, let's do our best to the end.
        wrong:
          勝[か]てれば: A conditional cannot be set aside with は ともかく.
          勝[か]てる ので: A reason clause cannot be the topic.
      - order:
          <値段[ねだん] / は / ともかく>、 味[あじ] は 悪[わる]くない。: Leaving aside the price, the taste is not bad.
      - spot:
          大人[おとな] <は> ともかく、 子供[こども] に この 階段[かいだん] は 危[あぶ]ない。: Adults are one thing, but these stairs are dangerous for children.
        error: を
        why: The matter set aside is marked with は.
  ni-shiro-ni-shiro:
    means: whether … or … | baik … maupun … | ဖြစ်ဖြစ် … ဖြစ်ဖြစ်
    formation: noun or plain form + に しろ, twice
    explain: Gives two cases, often opposites, and says that the same thing holds for both. A judgement or a piece of advice follows. に せよ is the more written form.
    mistake:
      wrong: 朝[あさ] は パン に しろ 卵[たまご] に しろ 食[た]べました。
      right: 朝[あさ] は パン や 卵[たまご] を 食[た]べました。
      why: The pattern leads to a judgement on both cases; it does not just list what happened.
    neighbour:
      〜たり 〜たり: たり lists sample actions; に しろ says that the choice between them changes nothing.
    examples:
      - 買[か]う <に しろ> 借[か]りる <に しろ>、 家[いえ] には お金[かね] が かかる。: Whether you buy or rent, a home costs money.
      - 都心[としん] <に しろ> 郊外[こうがい] <に しろ>、 駅[えき] から の 距離[きょり] が 大事[だいじ] だ。: Whether in the centre or the suburbs, distance from the station matters.
      - 更新[こうしん]する <に しろ> しない <に しろ>、 家主[やぬし] に 連絡[れんらく]して ください。: Whether or not you renew, please contact the owner.
    exercises:
      - choose:
          電車[でんしゃ] に しろ バス <に しろ>、 朝[あさ] は 混[こ]んで いる。: Whether train or bus, it is crowded in the morning.
        wrong:
          に して: Both cases take the same に しろ.
          に つき: This means “per” or “owing to”.
      - choose:
          行[い]く に しろ <行[い]かない> に しろ、 早[はや]く 返事[へんじ] を した ほう が いい。: Whether you go or not, you had better reply soon.
        wrong:
          行[い]かなくて: に しろ follows a plain form, not the て-form.
          行[い]きません: The polite form cannot come before に しろ.
      - type:
          賛成[さんせい]する に しろ <反対[はんたい]する> に しろ、 理由[りゆう] を 言[い]う べき だ。: Whether you agree or object, you should give your reason.
        from: 反対[はんたい]します
        also: はんたい
        why: Use the plain form, to match the first case.
      - spot:
          木造[もくぞう] に しろ 鉄筋[てっきん] <に> しろ、 点検[てんけん] は 必要[ひつよう] だ。: Whether wood or concrete, it needs inspecting.
        error: を
        why: Each case is marked with に.
  dokoro-ka:
    means: far from; let alone | jangankan; alih-alih | မပြောနဲ့; ဝေးစွ
    forms: どころ
    formation: noun or plain form + どころ か
    explain: Throws out what you would expect, and gives a fact that is the opposite or far more extreme. With も or さえ and a negative, it means “not even this, let alone that”.
    mistake:
      wrong: ひらがな どころ か、 漢字[かんじ] も 読[よ]めない。
      right: 漢字[かんじ] どころ か、 ひらがな も 読[よ]めない。
      why: In a negative sentence the harder thing comes first, and the surprising easy one second.
    neighbour:
      〜どころ ではない: どころ ではない ends a sentence and says that there is no time for something.
    examples:
      - 郊外[こうがい] に 移[うつ]ったら、 節約[せつやく] に なる <どころ か>、 支出[ししゅつ] が 増[ふ]えた。: Far from saving money by moving to the suburbs, I spent more.
      - この 部屋[へや] には お風呂[ふろ] <どころ か>、 トイレ も ない。: This room has no toilet, let alone a bath.
      - 雨[あめ] は やむ <どころ か>、 ますます 強[つよ]く なった。: Far from stopping, the rain got heavier and heavier.
    exercises:
      - choose:
          彼[かれ] は 謝[あやま]る <どころ か>、 怒[おこ]り出[だ]した。: Far from apologising, he got angry.
        wrong:
          だけ あって: This gives a fitting reason.
          に あたって: This marks an important new step.
      - choose:
          旅行[りょこう] どころ か、 散歩[さんぽ] に 行[い]く 時間[じかん] <も ない>。: I have no time even for a walk, let alone a trip.
        wrong:
          も ある: This says that there is time.
          しか ない: This says that there is time for a walk, and only that.
      - order:
          部屋[へや] は <きれい に / なる / どころ / か>、 前[まえ] より 汚[よご]れた。: Far from getting clean, the room got dirtier than before.
      - type:
          薬[くすり] を 飲[の]んだ が、 <治[なお]る> どころ か 悪化[あっか]した。: I took the medicine, but far from getting better I got worse.
        from: 治[なお]ります
        why: どころ か follows the plain form.
  ni-koshita-koto-wa-nai:
    means: it is best to | paling baik kalau | ဆိုရင် အကောင်းဆုံးပဲ
    forms: 越[こ]した
    formation: non-past plain form + に 越[こ]した こと は ない (noun or な-adjective + である)
    explain: Says that, as anyone would agree, something is the safest or best, even if it is not strictly needed. A “but” often follows.
    mistake:
      wrong: 家賃[やちん] は 安[やす]い に 越[こ]す こと は ない。
      right: 家賃[やちん] は 安[やす]い に 越[こ]した こと は ない。
      why: The verb is fixed in the past form, 越[こ]した.
    neighbour:
      〜に 限[かぎ]る: に 限[かぎ]る gives your own firm preference; this pattern gives common sense.
    examples:
      - 部屋[へや] は 広[ひろ]い <に 越[こ]した こと は ない> が、 予算[よさん] も ある。: A bigger room is best, of course, but there is the budget too.
      - 契約[けいやく] の 内容[ないよう] は、 書面[しょめん] で 残[のこ]す <に 越[こ]した こと は ない>。: It is best to keep the terms of a contract in writing.
      - 借金[しゃっきん] は しない <に 越[こ]した こと は ありません>。: It is best not to borrow money at all.
    exercises:
      - choose:
          物騒[ぶっそう] な 道[みち] は <通[とお]らない> に 越[こ]した こと は ない。: It is best not to take unsafe roads.
        wrong:
          通[とお]る: This would recommend taking them.
          通[とお]らなかった: The pattern follows a non-past form.
      - choose:
          職場[しょくば] は 近[ちか]い <に 越[こ]した こと は ない>。: It is best if your workplace is near.
        wrong:
          どころ ではない: This says that something is out of the question.
          とは 限[かぎ]らない: This means “not necessarily”.
      - order:
          準備[じゅんび] は <早[はや]い / に / 越[こ]した / こと は / ない>。: It is best to prepare early.
      - spot:
          体[からだ] は 丈夫[じょうぶ] である <に> 越[こ]した こと は ない。: It is best to have a strong body.
        error: を
        why: The pattern always takes に.
passages:
  old-house:
    title: Why I chose the old house | Mengapa saya memilih rumah tua | အိမ်ဟောင်းကို ရွေးခဲ့တဲ့ အကြောင်း
    lines:
      - ¶ 山[やま] の 道具[どうぐ] が 増[ふ]えて 部屋[へや] が 手狭[てぜま] に なり、 引[ひ]っ越[こ]し を 決[き]めた。: My flat had become too small for my growing mountain gear, so I decided to move.
      - 最後[さいご] まで 迷[まよ]った 物件[ぶっけん] は 二[ふた]つ ある。: There were two properties I hesitated between to the end.
      - ¶ 一[ひと]つ は 駅[えき] の 前[まえ] の マンション だ。: One was a flat in front of the station.
      - 新築[しんちく] だけ あって、 設備[せつび] は どれ も 真新[まあたら]しく、 ベランダ から は 町[まち] が 見渡[みわた]せる。: As you would expect of a new building, everything was brand-new, and the balcony looked out over the town.
      - 会社[かいしゃ] は 近[ちか]い に 越[こ]した こと は ない し、 家賃[やちん] も やや 割高[わりだか] な ものの、 払[はら]えない 金額[きんがく] ではなかった。: It is best to be near the office, and though the rent was on the dear side, I could have paid it.
      - ¶ もう 一[ひと]つ は 郊外[こうがい] に ある 木造[もくぞう] の 一戸建[いっこだ]て で、 建[た]てられて から 五十年[ごじゅうねん] に なる。: The other was a wooden house in the suburbs, built fifty years ago.
      - 広々[ひろびろ] と した 敷地[しきち] に 物置[ものおき] も ある が、 周辺[しゅうへん] には スーパー どころ か、 コンビニ さえ ない。: It had spacious grounds with a shed, but not even a convenience store nearby, let alone a supermarket.
      - 友人[ゆうじん] は みんな、 マンション を 勧[すす]めた。: All my friends recommended the flat.
      - ¶ 気持[きも]ち が 決[き]まった の は、 夜[よる] に もういちど 両方[りょうほう] に 立[た]ち寄[よ]って みた 時[とき] だ。: I made up my mind when I stopped by both again at night.
      - 昼間[ひるま] は 静[しず]か だった マンション の 周[まわ]り は、 酔[よ]った 人[ひと] の 声[こえ] で 騒々[そうぞう]しかった。: Around the flat, quiet in the daytime, it was rowdy with drunken voices.
      - 古[ふる]い 家[いえ] の ほう は、 軒[のき] の 下[した] に 立[た]つ と、 虫[むし] の 声[こえ] しか 聞[き]こえない。: At the old house, standing under the eaves, I could hear nothing but insects.
      - 考[かんが]えて みれば、 私[わたし] が 家[いえ] に いる の は ほとんど 夜[よる] な の だ。: Come to think of it, I am at home almost only at night.
      - ¶ 入居[にゅうきょ]して 半年[はんとし]、 案[あん]の定[じょう] 冬[ふゆ] は 寒[さむ]い。: Six months after moving in, sure enough, the winter is cold.
      - しかし、 便利[べんり]さ は ともかく、 心[こころ] の ゆとり は 確[たし]かに 増[ま]した。: But convenience aside, I certainly have more peace of mind.
      - 買[か]う に しろ 借[か]りる に しろ、 家[いえ] は 自分[じぶん] が そこ で 過[す]ごす 時間[じかん] に 見[み]て おく べき だ と 思[おも]う。: Whether you buy or rent, I think you should see a home at the hours you will spend there.
    questions:
      - ask: 「私[わたし]」 が マンション を 選[えら]ばなかった の は なぜ です か。
        right: 夜[よる] に なる と 周[まわ]り が うるさかった から
        wrong:
          - 家賃[やちん] が 高[たか]くて 払[はら]えなかった から
          - 道具[どうぐ] を 置[お]く 場所[ばしょ] が なかった から
          - 友人[ゆうじん] が みんな 反対[はんたい]した から
        evidence: 10
      - ask: 今[いま] の 家[いえ] について、 「私[わたし]」 は どう 感[かん]じて います か。
        right: 寒[さむ]い が、 気持[きも]ち は 楽[らく] に なった。
        wrong:
          - 古[ふる]い が、 買[か]い物[もの] は 楽[らく] に なった。
          - 広[ひろ]い が、 虫[むし] の 声[こえ] で 眠[ねむ]れない。
          - 静[しず]か だ が、 選[えら]んだ こと を 後悔[こうかい]して いる。
        evidence: 14
      - ask: 「私[わたし]」 の 考[かんが]え に 合[あ]う もの は どれ です か。
        right: 家[いえ] は、 自分[じぶん] が いる はず の 時間[じかん] に 見[み]て 選[えら]ぶ と いい。
        wrong:
          - 家[いえ] は、 明[あか]るい 昼間[ひるま] に 何度[なんど] も 見[み]て 選[えら]ぶ と いい。
          - 家[いえ] は、 買[か]う 前[まえ] に 半年[はんとし] 借[か]りて みる と いい。
        evidence: 15
dialogues:
  upstairs-room:
    title: The room upstairs | Kamar di lantai atas | အပေါ်ထပ်က အခန်း
    scene: home
    lines:
      - (min) 小野[おの] さん、 部屋[へや] が 料理[りょうり] の 道具[どうぐ] で ぎっしり で。 退去[たいきょ] を 考[かんが]えて いる んです。: Mrs Ono, my room is packed with cooking equipment. I am thinking of moving out.
      - (ono) あら。 それ なら、 改装[かいそう]した ばかり の 二階[にかい] は どう？ 台所[だいどころ] が 今[いま] の 倍[ばい] ある わ よ。: Oh. Then how about the upstairs flat I have just refurbished? The kitchen is twice the size.
      - (min) 広[ひろ]い に 越[こ]した こと は ない です が、 家賃[やちん] も 倍[ばい] でしょう。: Bigger is best, of course, but I suppose the rent is double too.
      - (ono) 倍[ばい] どころ か、 三千円[さんぜんえん] 高[たか]い だけ。 線路[せんろ] の そば で、 少[すこ]し 振動[しんどう] が ある から。: Far from double, it is only 3,000 yen more. It is next to the tracks and there is some vibration.
      - (min) 僕[ぼく] は どこ でも 眠[ねむ]れます。 大[おお]きい 冷蔵庫[れいぞうこ] は 持[も]ち込[こ]めます か。: I can sleep anywhere. Can I bring in a big fridge?
      - (ono) 置[お]く スペース は ともかく、 階段[かいだん] を 通[とお]る かしら。 借[か]りる に しろ やめる に しろ、 まず 冷蔵庫[れいぞうこ] の 寸法[すんぽう] を 測[はか]って きて。: Space for it is one thing, but will it get up the stairs? Whether you take it or not, go and measure the fridge first.
      - (min) はい、 すぐ 測[はか]ります。 その 後[あと] で 部屋[へや] を 見[み]せて ください。: Yes, right away. Please show me the flat after that.
      - (ono) いい わ よ。 日当[ひあ]たり が いい だけ あって、 もう 住[す]んで いる の が いる けど。: All right. Though it is so sunny that it already has a resident.
      - (min) えっ、 誰[だれ] です か。: What? Who?
      - (ono) モチ よ。 座布団[ざぶとん] から どける の が 大変[たいへん] な の。: Mochi. It is quite a job to shift that cat off the cushion.
    questions:
      - ask: 二階[にかい] の 部屋[へや] の 家賃[やちん] が あまり 高[たか]くない の は なぜ です か。
        right: 電車[でんしゃ] で 少[すこ]し 揺[ゆ]れる から
        wrong:
          - 日当[ひあ]たり が 悪[わる]い から
          - 台所[だいどころ] が 古[ふる]い から
          - 階段[かいだん] が 狭[せま]い から
        evidence: 4
      - ask: 男[おとこ]の人[ひと] は この 後[あと]、 まず 何[なに] を します か。
        right: 冷蔵庫[れいぞうこ] の 大[おお]きさ を 調[しら]べる。
        wrong:
          - 階段[かいだん] の 幅[はば] を 調[しら]べる。
          - 二階[にかい] の 部屋[へや] を 見[み]る。
          - 退去[たいきょ] の 手続[てつづ]き を する。
        evidence: 6
checked: 一階[いっかい] 三千円[さんぜんえん] 後[あと]
