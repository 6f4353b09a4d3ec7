words:
  取り扱い:
    - handling | penanganan | ကိုင်တွယ်ပုံ
    - 薬品[やくひん] の 取[と]り扱[あつか]い には 注意[ちゅうい]して ください。: Please take care in handling chemicals.
  分離:
    - separation | pemisahan | ကွဲထွက်ခြင်း
    - しばらく 置[お]く と、水[みず] と 油[あぶら] が 分離[ぶんり]する。: Left for a while, the water and oil separate.
  軸:
    - axle; axis | poros; sumbu | ဝင်ရိုး
    - 車輪[しゃりん] の 軸[じく] が 曲[ま]がって いる。: The axle of the wheel is bent.
  鉄鋼:
    - iron and steel | besi dan baja | သံနှင့် သံမဏိ
    - この 町[まち] は 鉄鋼[てっこう] の 生産[せいさん] で 栄[さか]えた。: This town grew rich on iron and steel production.
  方式:
    - system; method | sistem; metode | နည်းစနစ်
    - 二人[ふたり] で 確認[かくにん]する 方式[ほうしき] に 改[あらた]めた。: We changed to a system of checking in pairs.
  操縦:
    - piloting | mengemudikan (pesawat) | မောင်းနှင်ထိန်းကျောင်းခြင်း
    - 飛行機[ひこうき] を 操縦[そうじゅう]する には 免許[めんきょ] が 要[い]る。: You need a licence to pilot a plane.
  短縮:
    - shortening | pemendekan | တိုအောင် လျှော့ခြင်း
    - 作業[さぎょう] の 時間[じかん] を 半分[はんぶん] に 短縮[たんしゅく]できた。: We managed to shorten the work time by half.
  繊維:
    - fibre | serat | အမျှင်
    - この 手袋[てぶくろ] は 燃[も]えにくい 繊維[せんい] で できて いる。: These gloves are made of a fibre that does not burn easily.
  弁:
    - valve; dialect | katup; logat | အဆို့ရှင်; ဒေသစကား
    - 圧力[あつりょく] が 上[あ]がる と、自動的[じどうてき] に 弁[べん] が 開[ひら]く。: When the pressure rises, the valve opens automatically.
  一連:
    - a series of | serangkaian | ဆက်တိုက်ဖြစ်သော
    - 一連[いちれん] の 故障[こしょう] には 共通[きょうつう] の 原因[げんいん] が あった。: The series of breakdowns had a common cause.
  固定:
    - fixing in place | memasang tetap | မရွေ့အောင် တွယ်ခြင်း
    - 棚[たな] が 倒[たお]れない ように、壁[かべ] に 固定[こてい]した。: I fixed the shelves to the wall so they would not topple.
  綱:
    - thick rope | tambang | လွန်ကြိုး
    - 船[ふね] を 太[ふと]い 綱[つな] で 岸[きし] に つないだ。: They tied the boat to the shore with a thick rope.
  制御:
    - control (of a machine) | pengendalian | ထိန်းချုပ်ခြင်း
    - 温度[おんど] は コンピューター で 制御[せいぎょ]されて いる。: The temperature is controlled by computer.
  究明:
    - getting to the bottom of | pengusutan tuntas | အဖြေရှာဖော်ထုတ်ခြင်း
    - 事故[じこ] の 原因[げんいん] を 徹底的[てっていてき] に 究明[きゅうめい]する。: We will get to the very bottom of what caused the accident.
  爆破:
    - blowing up | peledakan | ဖောက်ခွဲခြင်း
    - トンネル を 掘[ほ]る ため に 岩[いわ] を 爆破[ばくは]した。: They blew up the rock to dig the tunnel.
  混合:
    - mixing | pencampuran | ရောစပ်ခြင်း
    - この 二[ふた]つ の 洗剤[せんざい] を 混合[こんごう]する と 危険[きけん] だ。: It is dangerous to mix these two cleaners.
  膨張:
    - expansion; swelling | pemuaian | ပွလာခြင်း
    - 金属[きんぞく] は 熱[ねつ] を 加[くわ]える と 膨張[ぼうちょう]する。: Metal expands when heated.
  操業:
    - operation (of a factory) | operasi (pabrik) | စက်ရုံ လည်ပတ်ခြင်း
    - 停電[ていでん] で 工場[こうじょう] は 操業[そうぎょう] を 停止[ていし]した。: The factory halted operations because of the power cut.
  搭載:
    - being fitted with | dilengkapi; pemuatan | တပ်ဆင်ထားခြင်း
    - この ロボット は 小型[こがた] の カメラ を 搭載[とうさい]して いる。: This robot is fitted with a small camera.
  労災:
    - workplace accident | kecelakaan kerja | လုပ်ငန်းခွင် ထိခိုက်မှု
    - 作業[さぎょう] 中[ちゅう] の けが が 労災[ろうさい] と 認[みと]められた。: The injury on the job was recognised as a workplace accident.
  鉛:
    - lead (metal) | timbal | ခဲ
    - 疲[つか]れて、足[あし] が 鉛[なまり] の ように 重[おも]い。: I am so tired that my legs are as heavy as lead.
  静止:
    - standing still | diam tak bergerak | ရပ်တန့်ငြိမ်သက်ခြင်း
    - 機械[きかい] が 完全[かんぜん] に 静止[せいし]する まで 触[さわ]る な。: Do not touch the machine until it is completely still.
  燃焼:
    - combustion | pembakaran | လောင်ကျွမ်းခြင်း
    - ガス の 燃焼[ねんしょう] には 酸素[さんそ] が 必要[ひつよう] だ。: Oxygen is needed for the combustion of gas.
  樹脂:
    - resin; plastic | resin | ကော်စေး; ပလတ်စတစ်
    - 容器[ようき] は 熱[ねつ] に 強[つよ]い 樹脂[じゅし] で できて いる。: The container is made of heat-resistant resin.
  尺度:
    - yardstick | tolok ukur | စံပေတံ
    - 速[はや]さ だけ が 仕事[しごと] を 測[はか]る 尺度[しゃくど] ではない。: Speed is not the only yardstick of work.
  鋼:
    - steel | baja | သံမဏိ
    - 鋼[はがね] の 包丁[ほうちょう] は よく 切[き]れる が、さびやすい。: A steel knife cuts well but rusts easily.
  洗浄:
    - washing out; cleansing | pencucian | ဆေးကြောခြင်း
    - 使[つか]った 器具[きぐ] は 熱[あつ]い お湯[ゆ] で 洗浄[せんじょう]する。: Used utensils are washed out with hot water.
  精度:
    - precision | tingkat ketelitian | တိကျမှုနှုန်း
    - 新[あたら]しい カメラ で 検査[けんさ] の 精度[せいど] が 上[あ]がった。: The new camera has raised the precision of inspection.
  補充:
    - replenishing | pengisian ulang | ပြန်ဖြည့်ခြင်း
    - 洗剤[せんざい] が 減[へ]ったら、補充[ほじゅう]して おいて。: When the detergent runs low, top it up.
  火花:
    - spark | percikan api | မီးပွား
    - 鉄[てつ] を 削[けず]る と、火花[ひばな] が 散[ち]った。: Sparks flew as the iron was ground.
  察知:
    - sensing (danger) | mengendus gelagat | ကြိုတင်ရိပ်မိခြင်း
    - 音[おと] の 変化[へんか] で 危険[きけん] を 察知[さっち]した。: I sensed danger from the change in the sound.
  噴出:
    - gushing out | menyembur keluar | ပန်းထွက်ခြင်း
    - 割[わ]れた パイプ から 蒸気[じょうき] が 噴出[ふんしゅつ]した。: Steam gushed from the cracked pipe.
  落下:
    - falling; drop | jatuh (dari atas) | ပြုတ်ကျခြင်း
    - 棚[たな] から 工具[こうぐ] が 落下[らっか]して、床[ゆか] が へこんだ。: A tool fell from the shelf and dented the floor.
  織物:
    - woven fabric | kain tenun | ရက်ကန်းထည်
    - この 地方[ちほう] は 絹[きぬ] の 織物[おりもの] で 知[し]られる。: This region is known for its woven silk.
  合金:
    - alloy | logam paduan | သတ္တုစပ်
    - 飛行機[ひこうき] には 軽[かる]くて 強[つよ]い 合金[ごうきん] が 使[つか]われる。: Light, strong alloys are used in aircraft.
  痕跡:
    - trace | jejak; bekas | သဲလွန်စ အရာ
    - 倉庫[そうこ] に ねずみ が 入[はい]った 痕跡[こんせき] が ある。: There are traces of mice having got into the storeroom.
  破裂:
    - bursting | pecah; meletus | ပေါက်ကွဲခြင်း
    - 寒[さむ]さ で 水道管[すいどうかん] が 破裂[はれつ]した。: The water pipe burst in the cold.
  窯:
    - kiln | tungku pembakaran | အိုးဖုတ်ဖို
    - 茶碗[ちゃわん] を 窯[かま] に 入[い]れて、三日間[みっかかん] 焼[や]く。: The bowls are put in the kiln and fired for three days.
  断面:
    - cross-section | penampang | ဖြတ်ပိုင်းပုံ
    - 折[お]れた 軸[じく] の 断面[だんめん] を 顕微鏡[けんびきょう] で 調[しら]べた。: We examined a cross-section of the broken shaft under a microscope.
  引っかかる:
    - to get caught on | tersangkut | ချိတ်မိသည်; ငြိသည်
    - 袖[そで] が 機械[きかい] に 引[ひ]っかかる と 危[あぶ]ない。: It is dangerous if your sleeve gets caught in the machine.
  熟練:
    - practised skill | kemahiran | ကျွမ်းကျင်မှု
    - 熟練[じゅくれん]した 職人[しょくにん] は 指[ゆび] で 厚[あつ]さ が 分[わ]かる。: A skilled craftsman can tell the thickness with his fingers.
  溶接:
    - welding | pengelasan | ဂဟေဆော်ခြင်း
    - 二枚[にまい] の 鉄[てつ] の 板[いた] を 溶接[ようせつ]して つなぐ。: The two iron plates are joined by welding.
  垂らす:
    - to drip; to let hang | meneteskan; menjuntaikan | အစက်ချသည်; တွဲလောင်းချသည်
    - 動[うご]き が 悪[わる]い ので、油[あぶら] を 少[すこ]し 垂[た]らした。: It was stiff, so I dripped on a little oil.
  滑らか:
    - smooth | mulus; halus | ချောမွေ့သော
    - 表面[ひょうめん] が 滑[なめ]らか に なる まで 磨[みが]く。: Polish it until the surface is smooth.
  刃:
    - blade | mata pisau | ဓားသွား
    - 硬[かた]い 骨[ほね] を 切[き]ったら、包丁[ほうちょう] の 刃[は] が 欠[か]けた。: I cut a hard bone and chipped the blade of the knife.
  微量:
    - trace amount | jumlah sangat kecil | အလွန်နည်းတဲ့ ပမာဏ
    - 井戸[いど] の 水[みず] から 微量[びりょう] の 鉛[なまり] が 見[み]つかった。: A trace amount of lead was found in the well water.
  鎖:
    - chain | rantai | သံကြိုး
    - 門[もん] には 太[ふと]い 鎖[くさり] が 巻[ま]いて あった。: A thick chain was wound round the gate.
  劣化:
    - deterioration | penurunan mutu | အရည်အသွေး ယိုယွင်းခြင်း
    - ゴム は 日光[にっこう] に 当[あ]たる と 劣化[れっか]する。: Rubber deteriorates in sunlight.
  緩める:
    - to loosen | mengendurkan | ဖြေလျှော့သည်
    - ねじ を 緩[ゆる]めて、カバー を 外[はず]す。: Loosen the screws and take off the cover.
  感度:
    - sensitivity (of a device) | kepekaan (alat) | အာရုံခံနိုင်စွမ်း
    - この マイク は 感度[かんど] が よく、小[ちい]さな 音[おと] も 拾[ひろ]う。: This microphone is sensitive and picks up even faint sounds.
  縄:
    - straw rope; cord | tali | ကောက်ရိုးကြိုး
    - 荷物[にもつ] を 縄[なわ] で しっかり 縛[しば]った。: I tied the load firmly with cord.
  汎用:
    - general-purpose | serbaguna | ဘက်စုံသုံး
    - 専用[せんよう] の 部品[ぶひん] より 汎用[はんよう] の 部品[ぶひん] の ほう が 安[やす]い。: General-purpose parts are cheaper than dedicated ones.
  精巧:
    - finely made | rumit dan halus | လက်ရာမြောက်သော
    - 本物[ほんもの] と 間違[まちが]える ほど 精巧[せいこう] な 模型[もけい] だ。: The model is so finely made that you could take it for the real thing.
  紡績:
    - spinning (yarn) | pemintalan | ချည်ငင်ခြင်း
    - 祖母[そぼ] は 紡績[ぼうせき] 工場[こうじょう] で 糸[いと] を 作[つく]って いた。: My grandmother made yarn in a spinning mill.
  はみ出す:
    - to stick out | menyembul keluar | အပြင် ကျော်ထွက်သည်
    - おかず が 容器[ようき] から はみ出[だ]して、ふた が 閉[し]まらない。: The food sticks out of the container, and the lid will not close.
  へこむ:
    - to be dented | penyok | ချိုင့်သွားသည်
    - 缶[かん] を 落[お]としたら、底[そこ] が へこんだ。: I dropped the tin, and the bottom got dented.
  等級:
    - grade | kelas mutu | အဆင့်အတန်း
    - 米[こめ] は 品質[ひんしつ] に よって 等級[とうきゅう] が 決[き]まる。: Rice is given a grade according to its quality.
  溶液:
    - solution (liquid) | larutan | ပျော်ရည်
    - 器具[きぐ] を 消毒[しょうどく] 用[よう] の 溶液[ようえき] に 入[い]れる。: Put the utensils in the disinfectant solution.
  噴射:
    - spraying; jet | penyemprotan | မှုတ်ထုတ်ခြင်း
    - 空気[くうき] を 噴射[ふんしゃ]して、ほこり を 飛[と]ばす。: A jet of air blows off the dust.
  亜鉛:
    - zinc | seng | သွပ်
    - 鉄[てつ] が さびない ように、表面[ひょうめん] を 亜鉛[あえん] で 覆[おお]う。: The iron is coated with zinc to stop it rusting.
  鋳物:
    - cast metal | logam cor | သတ္တုသွန်းထည်
    - 鋳物[いもの] の 鍋[なべ] は 重[おも]い が、冷[さ]めにくい。: A cast-iron pot is heavy but holds its heat.
  硫酸:
    - sulphuric acid | asam sulfat | ဆာလဖျူရစ် အက်ဆစ်
    - 車[くるま] の バッテリー には 硫酸[りゅうさん] が 入[はい]って いる。: A car battery contains sulphuric acid.
  収縮:
    - contraction | penyusutan | ကျုံ့ခြင်း
    - 樹脂[じゅし] は 冷[ひ]える と わずか に 収縮[しゅうしゅく]する。: Resin contracts slightly as it cools.
  平たい:
    - flat | pipih; ceper | ပြားသော
    - 料理[りょうり] を 平[ひら]たい 皿[さら] に 広[ひろ]げて 冷[さ]ます。: Spread the food on a flat dish to cool.
  組み合わせる:
    - to combine | memadukan | ပေါင်းစပ်သည်
    - 三[みっ]つ の 部品[ぶひん] を 組[く]み合[あ]わせて 使[つか]う。: The three parts are used in combination.
  硝酸:
    - nitric acid | asam nitrat | နိုက်ထရစ် အက်ဆစ်
    - 硝酸[しょうさん] は 肥料[ひりょう] の 原料[げんりょう] に なる。: Nitric acid is a raw material for fertiliser.
  頑強:
    - tough; dogged | tangguh; gigih | ကြံ့ခိုင်သော; ခေါင်းမာသော
    - 頑強[がんきょう] な 体[からだ] の 人[ひと] でも、この 暑[あつ]さ には 耐[た]えられない。: Even someone with a tough body cannot stand this heat.
  ばね:
    - spring (coil) | pegas | စပရိန်
    - ばね が 伸[の]びて、ボタン が 戻[もど]らなく なった。: The spring has stretched, and the button no longer comes back.
  研ぐ:
    - to sharpen; to rinse (rice) | mengasah; mencuci (beras) | သွေးသည်; ဆန်ဆေးသည်
    - 毎朝[まいあさ]、仕事[しごと] の 前[まえ] に 包丁[ほうちょう] を 研[と]ぐ。: I sharpen my knives every morning before work.
  遮断:
    - cutting off | pemutusan (aliran) | ဖြတ်တောက်ခြင်း
    - 点検[てんけん] の 前[まえ] に 必[かなら]ず 電源[でんげん] を 遮断[しゃだん]する。: Always cut off the power before an inspection.
  鍛錬:
    - hard training; forging | gemblengan; penempaan | ပြင်းထန်စွာ လေ့ကျင့်ခြင်း
    - あの 技術[ぎじゅつ] は 長年[ながねん] の 鍛錬[たんれん] の 成果[せいか] だ。: That skill is the fruit of years of hard training.
  ずさん:
    - sloppy | ceroboh; serampangan | ပေါ့လျော့သော
    - ずさん な 管理[かんり] が 事故[じこ] を 招[まね]いた。: Sloppy management led to the accident.
  砕く:
    - to crush; to smash | menghancurkan | ထုခွဲသည်
    - 氷[こおり] を 細[こま]かく 砕[くだ]いて、魚[さかな] の 上[うえ] に のせる。: Crush the ice finely and lay it on the fish.
  班:
    - work team | regu | အုပ်စုငယ်
    - 三[みっ]つ の 班[はん] が 交代[こうたい] で 作業[さぎょう]して いる。: Three teams work in shifts.
  メンテナンス:
    - maintenance | pemeliharaan | ပြုပြင်ထိန်းသိမ်းခြင်း
    - 月[つき] に 一度[いちど]、機械[きかい] を 止[と]めて メンテナンス を 行[おこな]う。: Once a month we stop the machines for maintenance.
  メーカー:
    - manufacturer | produsen | ထုတ်လုပ်သူ
    - 故障[こしょう]した 部品[ぶひん] を メーカー に 送[おく]った。: We sent the faulty part to the manufacturer.
  操る:
    - to handle deftly; to manipulate | mengendalikan dengan lihai | ကျွမ်းကျင်စွာ ကိုင်တွယ်သည်
    - 彼女[かのじょ] は 大[おお]きな 機械[きかい] を 自由[じゆう] に 操[あやつ]る。: She handles the big machine with ease.
  揮発:
    - evaporating readily | mudah menguap | အငွေ့ပျံခြင်း
    - アルコール は 揮発[きはつ]しやすい ので、ふた を 閉[し]めて おく。: Alcohol evaporates readily, so keep the lid on.
  緻密:
    - meticulous | cermat; terperinci | အသေးစိတ် စေ့စပ်သော
    - この 設計[せっけい] は 緻密[ちみつ] な 計算[けいさん] に 基[もと]づいて いる。: This design rests on meticulous calculation.
  点火:
    - ignition | penyalaan api | မီးညှိခြင်း
    - ガス が 漏[も]れて いない か 確[たし]かめて から 点火[てんか]する。: Check that no gas is leaking before you ignite it.
  感電:
    - electric shock | tersengat listrik | ဓာတ်လိုက်ခြင်း
    - ぬれた 手[て] で 触[さわ]る と、感電[かんでん]する おそれ が ある。: If you touch it with wet hands, you may get an electric shock.
  自ずから:
    - of its own accord | dengan sendirinya | အလိုအလျောက်
    - 記録[きろく] を 並[なら]べれば、原因[げんいん] は 自[おの]ずから 明[あき]らか に なる。: Lay out the records, and the cause will reveal itself.
  擦れる:
    - to rub; to chafe | bergesekan | ပွတ်တိုက်မိသည်
    - 箱[はこ] と 箱[はこ] が 擦[す]れて、印刷[いんさつ] が 消[き]えた。: The boxes rubbed together, and the print wore off.
  瞳孔:
    - pupil (of the eye) | pupil mata | သူငယ်အိမ်
    - 暗[くら]い 所[ところ] では 瞳孔[どうこう] が 大[おお]きく なる。: The pupils grow larger in the dark.
  炉:
    - furnace | tanur | မီးပြင်းဖို
    - 炉[ろ] の 中[なか] で 鉄[てつ] が 真[ま]っ赤[か] に 溶[と]けて いる。: The iron is melting red-hot in the furnace.
  摩耗:
    - wear (by friction) | keausan | ပွန်းစားခြင်း
    - タイヤ が 摩耗[まもう]して、溝[みぞ] が 浅[あさ]く なった。: The tyres are worn, and the tread has grown shallow.
  梱包:
    - packing (for shipping) | pengepakan | ထုပ်ပိုးခြင်း
    - 検査[けんさ] が 済[す]んだ 製品[せいひん] を 段[だん]ボール で 梱包[こんぽう]する。: Inspected products are packed in cardboard.
  ねじれる:
    - to get twisted | terpelintir | လိမ်သွားသည်
    - ホース が ねじれて、水[みず] が 出[で]ない。: The hose is twisted, and no water comes out.
  ざらざら:
    - rough; gritty | kasar (permukaan) | ကြမ်းရှရှ
    - 床[ゆか] が 砂[すな] で ざらざら して いる。: The floor is gritty with sand.
  〜隻:
    - counter for ships | kata bilangan kapal | စင်း (သင်္ဘော)
    - 港[みなと] に 大[おお]きな 船[ふね] が 三隻[さんせき] 入[はい]って きた。: Three large ships came into the harbour.
kanji:
  扱:
    - handle | menangani | ကိုင်တွယ်
    - Whatever your <hand> can <extend to>, you can <handle>.
  離:
    - separate | berpisah | ခွဲခွာ
    - The <lid> is off, and what <bad luck>, there is a <paw print> by the cage. You and your <small bird> must <separate>.
  軸:
    - axle | poros | ဝင်ရိုး
    - The <reason> that the wheels of a <car> stay on is the <axle>.
  鋼:
    - steel | baja | သံမဏိ
    - They dug for <gold> on the <ridge> and found the makings of <steel>.
  縦:
    - vertical | tegak | ဒေါင်လိုက်
    - A weighted <thread> must <obey> gravity and hang <vertical>.
  繊:
    - slender | halus; tipis | သေးမျှင်
    - Roots like <thread> fill the <soil> of the <seedbed>, too <slender> for any <halberd> to cut.
  維:
    - hold together | mempertahankan | ထိန်းထား
    - With bits of <thread>, the <small bird> makes its nest <hold together>.
  搭:
    - load aboard | memuat | တင်ဆောင်
    - Press the <grass> down by <hand> until it will <fit>, and <load aboard>.
  鉛:
    - lead | timbal | ခဲ
    - Test the <gold> coins, all <eight>, in your <mouth>. They are only <lead>.
  尺:
    - ruler | penggaris | ပေတံ
    - Mark a <dot> at the feet of a <lying body> and measure it with a <ruler>.
  浄:
    - purify | menyucikan | သန့်စင်
    - Pour <water> on a <quarrel> to <purify> the air.
  噴:
    - spout | menyembur | ပန်းထွက်
    - From its <mouth>, <ten> feet over the <grass>, a giant <shell> begins to <spout>.
  織:
    - weave | menenun | ရက်လုပ်
    - Through the <thread>, with a clacking <sound>, the shuttle darts like a <halberd> as you <weave>.
  痕:
    - scar | bekas luka | အမာရွတ်
    - In your <sickbed> you lift the bandage and <stare> at the <scar>.
  窯:
    - kiln | tungku | အိုးဖုတ်ဖို
    - In a <hole>, a clay <sheep> bakes over the <flames> of the <kiln>.
  垂:
    - droop | menjuntai | တွဲလောင်းကျ
    - After rain, a <thousand> blades of <grass> bend to the <soil> and <droop>.
  縄:
    - rope | tali | ကြိုး
    - Twist <thread> from <sun> to <sun> and add a <hook>, and you have a <rope>.
  汎:
    - all-embracing | menyeluruh | အလုံးစုံ
    - <Water> is so <ordinary> that its uses are <all-embracing>.
  巧:
    - skilful | terampil | ကျွမ်းကျင်
    - To make a piece of <craft> from a <bent twig>, you must be <skilful>.
  紡:
    - spin | memintal | ချည်ငင်
    - Twist the <thread> always in one <direction> as you <spin>.
  鋳:
    - cast metal | mengecor | သွန်းလောင်း
    - To give a <gold> statue a <long life>, make it of <cast metal>.
  酸:
    - acid | asam | အက်ဆစ်
    - One sip from the old <sake jar>, and your mouth puckers to a <triangle>, your <legs> wobble, and you leave on a <slow foot>. It has turned to <acid>.
  硝:
    - saltpetre | sendawa (mesiu) | ယမ်းစိမ်း
    - The white <stone> with a <likeness> to salt is <saltpetre>.
  遮:
    - block | menghalangi | ပိတ်ဆို့
    - The <common folk> sit down in the <road> to <block> it.
  鍛:
    - forge | menempa | ပန်းပဲထု
    - Hammer the <gold> step by step, like climbing <stairs>, to <forge> it.
  錬:
    - refine | memurnikan | သန့်စင်ကျိုချက်
    - Heat the <gold> until it glows like the <east> at dawn to <refine> it.
  砕:
    - smash | meremukkan | ခြေမွ
    - Hit the <stone> <nine> or <ten> times to <smash> it.
  班:
    - squad | regu | အုပ်စု
    - A <knife> divides the men between one <king> and the other <king>, giving each a <squad>.
  揮:
    - wield | mengayunkan | ဝှေ့ယမ်း
    - The <hand> that leads an <army> has a baton to <wield>.
  擦:
    - rub | menggosok | ပွတ်
    - To <guess> the cloth with your <hand>, <rub> it.
  瞳:
    - pupil | biji mata | သူငယ်အိမ်
    - Look into an <eye> and you see yourself, small as a <youngster>, in the <pupil>.
  孔:
    - opening | liang | အပေါက်ငယ်
    - A <child> pokes a <hook> through the paper door and makes an <opening>.
  炉:
    - furnace | tanur | မီးဖို
    - A <fire> behind an iron <door> is a <furnace>.
  摩:
    - chafe | menggesek | ပွတ်တိုက်
    - Pull a <hemp> rope through your <hand>, and it will <chafe>.
  耗:
    - wear away | aus | ပွန်းပါး
    - Year by year the <plough> harness makes the ox's <fur> <wear away>.
  隻:
    - one ship | sebuah kapal | သင်္ဘောတစ်စင်း
    - Far out at sea, the <small bird> returns <again> to the <one ship>.
grammar:
  bekarazu:
    means: must not (on notices) | dilarang | မ…ရ
    forms: べからず べからざる
    formation: dictionary form + べからず (する → す べからず or する べからず); べからざる + noun
    explain: べからず is an old written prohibition, seen on signs and in lists of rules. It is not said to someone's face. Before a noun it becomes べからざる, as in 欠[か]く べからざる, "indispensable".
    mistake:
      wrong: ここ に 入[はい]らない べからず。
      right: ここ に 入[はい]る べからず。
      why: べからず is already negative and follows the dictionary form.
    neighbour:
      〜べき ではない: べき ではない gives an opinion about what is right. べからず lays down a rule.
    examples:
      - 運転[うんてん] 中[ちゅう] の 機械[きかい] に 手[て] を <触[ふ]れる べからず>。: Do not touch machinery while it is running.
      - 炉[ろ] の そば に 物[もの] を <置[お]く べからず>。: Place nothing near the furnace.
      - 洗浄[せんじょう] は 食品[しょくひん] 工場[こうじょう] に <欠[か]く べからざる> 作業[さぎょう] だ。: Washing is an indispensable task in a food factory.
    exercises:
      - choose:
          許可[きょか] なく 弁[べん] を 開[あ]ける <べからず>。: Do not open the valve without permission.
        wrong:
          べし: べし orders you to do it.
          べく: べく means "in order to".
      - choose:
          記録[きろく] を 書[か]き換[か]える の は、許[ゆる]す <べからざる> 行為[こうい] だ。: Altering the records is an unforgivable act.
        wrong:
          べからず: Before a noun, use べからざる.
          べき: This says that it should be forgiven.
      - type:
          ねじ を 勝手[かって] に <緩[ゆる]める> べからず。: Do not loosen the screws on your own authority.
        from: 緩[ゆる]めます
        why: べからず follows the dictionary form.
      - order:
          ここ で <火[ひ] / を / 使[つか]う / べからず>。: No naked flames here.
  tari-tomo:
    means: not even one | satu … pun tidak | တစ်…တောင် မ…
    forms: たりとも
    formation: 一[いち] + counter + たりとも + negative
    explain: たりとも takes the smallest unit and denies even that. It is a stern, formal way to allow no exception. The number is nearly always one.
    mistake:
      wrong: 一分[いっぷん] たりとも 休[やす]みましょう。
      right: 一分[いっぷん] でも 休[やす]みましょう。
      why: たりとも needs a negative after it.
    neighbour:
      〜すら: すら follows any extreme example. たりとも follows a smallest amount.
    examples:
      - 作業[さぎょう] 中[ちゅう] は 一瞬[いっしゅん] <たりとも> 気[き] を 緩[ゆる]めて は いけない。: You must not relax for even an instant while working.
      - 傷[きず] の ある 製品[せいひん] は 一[ひと]つ <たりとも> 出荷[しゅっか]できない。: We cannot ship even one damaged product.
      - あの 事故[じこ] を 一日[いちにち] <たりとも> 忘[わす]れた こと は ない。: I have not forgotten that accident for a single day.
    exercises:
      - choose:
          会社[かいしゃ] の お金[かね] は 一円[いちえん] <たりとも> 無駄[むだ] に できない。: We cannot waste even one yen of the company's money.
        wrong:
          しか: しか would mean "only one yen".
          ばかり: ばかり means "about" after a number.
      - choose:
          髪[かみ] の 毛[け] 一本[いっぽん] たりとも <入[い]れて は ならない>。: Not even one hair may be let in.
        wrong:
          入[い]れて も よい: たりとも needs a negative.
          入[い]れて しまった: たりとも cannot report what did happen.
      - spot:
          <一秒[いちびょう]> たりとも 目[め] を 離[はな]す な。: Do not look away for even one second.
        error: 一秒[いちびょう] の
        why: たりとも follows the amount directly.
      - order:
          労災[ろうさい] は <一件[いっけん] / たりとも / 起[お]こして は / ならない>。: We must not have even one workplace accident.
  ta-ga-saigo:
    means: once …, there is no going back | sekali …, tamatlah | …မိတာနဲ့ မလွယ်တော့ဘူး
    formation: た form + が 最後[さいご]; たら + 最後[さいご]
    explain: た が 最後[さいご] warns that once something happens, a bad result follows and cannot be stopped. たら 最後[さいご] is the spoken form.
    mistake:
      wrong: 巻[ま]き込[こ]まれる が 最後[さいご]、逃[に]げられない。
      right: 巻[ま]き込[こ]まれた が 最後[さいご]、逃[に]げられない。
      why: The verb is in the た form, even for the future.
    neighbour:
      〜た とたん: た とたん reports what happened the next moment. た が 最後[さいご] warns of what always follows.
    examples:
      - 袖[そで] が <引[ひ]っかかった が 最後[さいご]>、腕[うで] まで 巻[ま]き込[こ]まれる。: Once your sleeve is caught, your whole arm gets dragged in.
      - この 炉[ろ] は 火[ひ] を <消[け]した が 最後[さいご]>、一週間[いっしゅうかん] は 使[つか]えない。: Once this furnace is put out, it is unusable for a week.
      - 彼[かれ] は 釣[つ]り の 話[はなし] を <始[はじ]めたら 最後[さいご]>、止[と]まらない。: Once he starts on fishing, there is no stopping him.
    exercises:
      - choose:
          信用[しんよう] は <失[うしな]った> が 最後[さいご]、二度[にど] と 戻[もど]らない。: Once trust is lost, it never returns.
        wrong:
          失[うしな]う: が 最後[さいご] follows the た form.
          失[うしな]って: The て form cannot come before が.
      - choose:
          あの 人[ひと] に 工具[こうぐ] を 貸[か]した <が 最後[さいご]>、返[かえ]って こない。: Lend him a tool, and you will never see it again.
        wrong:
          ところ で: ところ で means "even if".
          つもり で: つもり で means "imagining that".
      - type:
          揮発[きはつ]した ガス に 火花[ひばな] が <飛[と]んだ> が 最後[さいご]、爆発[ばくはつ]する。: Let one spark reach the vapour, and it explodes.
        from: 飛[と]ぶ
        why: The た form of 飛[と]ぶ is 飛[と]んだ.
      - order:
          <この 穴[あな] に / 落[お]ちた / が / 最後[さいご]>、自分[じぶん] では 出[で]られない。: Once you fall into this hole, you cannot get out by yourself.
  ni-itaru-made:
    means: right down to | bahkan sampai ke | …အထိပါ မကျန်
    formation: (noun + から) + noun + に 至[いた]る まで
    explain: に 至[いた]る まで stresses how wide a range is by naming its surprising far end. It is more formal than まで and often comes with すべて. It is not used for plain clock times.
    mistake:
      wrong: 店[みせ] は 九時[くじ] から 五時[ごじ] に 至[いた]る まで です。
      right: 店[みせ] は 九時[くじ] から 五時[ごじ] まで です。
      why: Opening hours are not a surprising range, so they take plain まで.
    neighbour:
      〜に わたって: に わたって gives the whole extent. に 至[いた]る まで points to its farthest item.
    examples:
      - 小[ちい]さな ばね <に 至[いた]る まで>、すべて の 部品[ぶひん] を 調[しら]べた。: We examined every part, right down to the little springs.
      - 材料[ざいりょう] の 搬入[はんにゅう] から 梱包[こんぽう] <に 至[いた]る まで>、機械[きかい] が 行[おこな]う。: Machines do everything from bringing in materials right through to packing.
      - 爪[つめ] の 長[なが]さ <に 至[いた]る まで> 規則[きそく] で 決[き]まって いる。: The rules cover everything down to the length of your nails.
    exercises:
      - choose:
          社長[しゃちょう] から 新人[しんじん] <に 至[いた]る まで>、全員[ぜんいん] が 訓練[くんれん] を 受[う]けた。: Everyone was trained, from the president right down to the newcomers.
        wrong:
          に 至[いた]って は: に 至[いた]って は singles out the worst case.
          に 限[かぎ]って: に 限[かぎ]って means "only".
      - choose:
          ねじ 一本[いっぽん] <に 至[いた]る まで>、国内[こくない] の メーカー の もの だ。: Everything, down to the last screw, is from domestic makers.
        wrong:
          を 除[のぞ]いて: を 除[のぞ]いて leaves the screw out.
          に 先立[さきだ]って: に 先立[さきだ]って means "ahead of".
      - spot:
          天井[てんじょう] から 床[ゆか] の 隅[すみ] <に> 至[いた]る まで 洗浄[せんじょう]した。: We washed everything from the ceiling down to the corners of the floor.
        error: を
        why: 至[いた]る takes に.
      - order:
          <手袋[てぶくろ] の 色[いろ] / に / 至[いた]る / まで> 指定[してい]されて いる。: Everything is specified, down to the colour of the gloves.
  o-naigashiro-ni:
    means: treat as if it did not matter | menyepelekan | …ကို အလေးမထားဘူး
    forms: ないがしろ
    formation: noun + を ないがしろ に する
    explain: を ないがしろ に する blames someone for slighting a person or thing that deserves respect, such as safety, family or the rules. It is always critical.
    mistake:
      wrong: 安全[あんぜん] を ないがしろ で して は いけない。
      right: 安全[あんぜん] を ないがしろ に して は いけない。
      why: The phrase is ないがしろ に する.
    neighbour:
      〜を ものともせず: を ものともせず praises ignoring a hardship. を ないがしろ に blames ignoring something precious.
    examples:
      - 時間[じかん] の 短縮[たんしゅく] の ため に、安全[あんぜん] <を ないがしろ に して> は ならない。: Safety must not be slighted in order to save time.
      - メンテナンス <を ないがしろ に した> 結果[けっか]、軸[じく] が 折[お]れた。: Maintenance was neglected, and as a result the shaft broke.
      - 現場[げんば] の 声[こえ] <を ないがしろ に する> 会社[かいしゃ] は 伸[の]びない。: A company that brushes aside its workers' views will not grow.
    exercises:
      - choose:
          仕事[しごと] ばかり で、家族[かぞく] を <ないがしろ に> して きた。: I have done nothing but work, and have neglected my family.
        wrong:
          頼[たよ]り に: 頼[たよ]り に する means "rely on".
          大切[たいせつ] に: 大切[たいせつ] に する is the opposite.
      - choose:
          基本[きほん] <を ないがしろ に して> は、上達[じょうたつ]しない。: You will not improve if you slight the basics.
        wrong:
          を もと に して: を もと に して means "building on".
          を はじめ と して: を はじめ と して introduces a leading example.
      - spot:
          彼[かれ] は 班[はん] の 決[き]まり <を> ないがしろ に して いる。: He treats the team's rules as if they did not matter.
        error: に
        why: The thing slighted is the object and takes を.
      - order:
          <品質[ひんしつ] を / ないがしろ / に / すれば>、客[きゃく] は 離[はな]れる。: Slight quality, and your customers will leave.
  arumajiki:
    means: unworthy of; unthinkable for | tak pantas bagi | …တစ်ယောက်အနေနဲ့ မဖြစ်သင့်တဲ့
    forms: あるまじき
    formation: noun (role) + に or として + あるまじき + noun
    explain: あるまじき condemns conduct as unacceptable for someone in a given role. A noun such as 行為[こうい], 発言[はつげん] or 態度[たいど] must follow. It is stiff and severe.
    mistake:
      wrong: その 行為[こうい] は 技術者[ぎじゅつしゃ] に あるまじき だ。
      right: それ は 技術者[ぎじゅつしゃ] に あるまじき 行為[こうい] だ。
      why: あるまじき must come before a noun.
    neighbour:
      〜らしくない: らしくない only says that it is out of character. あるまじき says that it is morally unacceptable.
    examples:
      - 検査[けんさ] の 数字[すうじ] を 変[か]える の は、メーカー <に あるまじき> 行為[こうい] だ。: Altering test figures is conduct unworthy of a manufacturer.
      - 労災[ろうさい] を 隠[かく]せ とは、上司[じょうし] <として あるまじき> 発言[はつげん] だ。: Telling staff to hide an accident is unthinkable for a boss.
      - 食品[しょくひん] 工場[こうじょう] <に あるまじき> ずさん な 管理[かんり] だった。: The management was sloppy in a way unthinkable for a food factory.
    exercises:
      - choose:
          患者[かんじゃ] の 秘密[ひみつ] を 話[はな]す とは、医師[いし] に <あるまじき> こと だ。: To tell a patient's secrets is unworthy of a doctor.
        wrong:
          ふさわしい: ふさわしい means "fitting".
          ありがち な: ありがち means "common".
      - choose:
          道具[どうぐ] を 投[な]げる の は、職人[しょくにん] <に> あるまじき 態度[たいど] だ。: Throwing tools is behaviour unworthy of a craftsman.
        wrong:
          を: The role takes に or として.
          から: から does not mark the role.
      - spot:
          それ は 責任者[せきにんしゃ] に <あるまじき> 判断[はんだん] だ。: That is a decision unworthy of someone in charge.
        error: あるまい
        why: Before a noun the form is あるまじき.
      - order:
          無断[むだん] で 帰[かえ]る とは、<社会人[しゃかいじん] / に / あるまじき / 行動[こうどう]> だ。: Going home without a word is conduct unworthy of a working adult.
passages:
  defect-report:
    title: A fragment of blue plastic | Serpihan plastik biru | ပလတ်စတစ် အပြာစလေး
    lines:
      - ¶ 今月[こんげつ] 八日[ようか]、梱包[こんぽう] 前[まえ] の 弁当[べんとう] から 青[あお]い 樹脂[じゅし] の 破片[はへん] が 見[み]つかった。: On the eighth of this month, a fragment of blue plastic was found in a meal before packing.
      - 直[ただ]ちに 操業[そうぎょう] を 停止[ていし]し、原因[げんいん] の 究明[きゅうめい] を 進[すす]めた ので、以下[いか] に 報告[ほうこく]する。: We stopped operations at once and investigated the cause, which I report below.
      - ¶ 最初[さいしょ] は 容器[ようき] の 欠陥[けっかん] を 疑[うたが]った が、色[いろ] が 一致[いっち]しなかった。: At first we suspected faulty containers, but the colour did not match.
      - 次[つぎ] に 野菜[やさい] を 切[き]る 機械[きかい] を 分解[ぶんかい]し、ばね に 至[いた]る まで 調[しら]べた ところ、カバー の 内側[うちがわ] に 刃[は] と 擦[す]れた 痕跡[こんせき] が あった。: Next we took the vegetable cutter apart and examined it down to the springs, and found traces inside the cover where the blade had rubbed.
      - 摩耗[まもう]した 軸[じく] が わずか に 傾[かたむ]き、刃[は] が カバー を 削[けず]って いた の で ある。: The worn shaft had tilted slightly, and the blade had been shaving the cover.
      - 金属[きんぞく] を 見[み]つける 装置[そうち] は、いくら 感度[かんど] を 上[あ]げて も 樹脂[じゅし] には 反応[はんのう]しない。: The metal detector does not respond to plastic, however high its sensitivity is set.
      - ¶ しかし、軸[じく] を 交換[こうかん]すれば 済[す]む 問題[もんだい] ではない。: But this is not a problem that a new shaft will settle.
      - 調査[ちょうさ] に よる と、夜[よる] の 班[はん] の 作業員[さぎょういん] は 一週間[いっしゅうかん] も 前[まえ] から 音[おと] の 変化[へんか] を 察知[さっち]して いた。: Our enquiry showed that a worker on the night team had noticed a change in the sound a full week earlier.
      - 黙[だま]って いた の は、班[はん] ごと に 生産量[せいさんりょう] を 比[くら]べる 方式[ほうしき] の 下[もと] では、機械[きかい] を 止[と]める と 仲間[なかま] の 評価[ひょうか] まで 下[さ]がる から だ と いう。: He kept quiet, he said, because under our system of comparing teams by output, stopping a machine lowers his workmates' ratings too.
      - 量[りょう] だけ を 尺度[しゃくど] に して 現場[げんば] の 感覚[かんかく] を ないがしろ に して きた の は、管理[かんり]する 私[わたし] たち で ある。: It is we managers who made quantity the only yardstick and slighted the instincts of those on the floor.
      - ¶ 破片[はへん] は 一[ひと]つ たりとも 工場[こうじょう] の 外[そと] に 出[だ]して は ならない。: Not one fragment may ever leave the factory.
      - そこで、メンテナンス の 間隔[かんかく] を 短縮[たんしゅく]する と ともに、異常[いじょう] を 感[かん]じて 機械[きかい] を 止[と]めた 時間[じかん] は、結果[けっか] に かかわらず 評価[ひょうか] の 計算[けいさん] から 除[のぞ]く こと を 提案[ていあん]する。: I therefore propose that we shorten the maintenance interval, and that time lost stopping a machine on suspicion be left out of the ratings, whatever is found.
      - 止[と]めて も 損[そん] を しない と 分[わ]かれば、報告[ほうこく] は 自[おの]ずから 増[ふ]える はず で ある。: Once people know that they lose nothing by stopping, reports should increase of their own accord.
    questions:
      - ask: 破片[はへん] は どの ように して 生[しょう]じた か。
        right: 軸[じく] が 傾[かたむ]き、刃[は] が カバー に 当[あ]たった
        wrong:
          - 容器[ようき] が 劣化[れっか]し、梱包[こんぽう] の 際[さい] に 割[わ]れた
          - ばね が 外[はず]れ、野菜[やさい] の 中[なか] に 落下[らっか]した
          - 刃[は] が 摩耗[まもう]し、先[さき] の 部分[ぶぶん] が 欠[か]けた
        evidence: 5
      - ask: 作業員[さぎょういん] が 異常[いじょう] を 報告[ほうこく]しなかった の は なぜ か。
        right: 班[はん] の 成績[せいせき] が 悪[わる]く なる の を 恐[おそ]れた から
        wrong:
          - 装置[そうち] が 反応[はんのう]せず、安心[あんしん]して いた から
          - 夜[よる] は 報告[ほうこく]する 相手[あいて] が いなかった から
          - 仲間[なかま] に 黙[だま]って いる よう 頼[たの]まれた から
        evidence: 9
      - ask: 筆者[ひっしゃ] の 提案[ていあん] に 合[あ]う もの は どれ か。
        right: 故障[こしょう] で なくて も、止[と]めた 班[はん] を 不利[ふり] に しない
        wrong:
          - 故障[こしょう] が 見[み]つかった 場合[ばあい] に 限[かぎ]り、止[と]めた 班[はん] を 評価[ひょうか]する
          - 装置[そうち] の 感度[かんど] を 上[あ]げ、人[ひと] の 感覚[かんかく] に 頼[たよ]らない
          - 点検[てんけん] の 回数[かいすう] を 減[へ]らし、止[と]める 時間[じかん] を 短[みじか]く する
        evidence: 12
dialogues:
  lock-it-first:
    title: Power off first | Matikan listrik dulu | မီးအရင်ဖြတ်ပါ
    scene: factory
    lines:
      - (ishikawa) エマ さん、わざわざ すみません。軸[じく] は 交換[こうかん]した のに、まだ 変[へん] な 音[おと] が する んです。ほら、この 奥[おく] で。: Thanks for coming out, Emma. We changed the shaft, but there is still an odd noise. Here, at the back.
      - (emma) 石川[いしかわ] さん、手[て] を 引[ひ]いて！ 静止[せいし]して いて も、電源[でんげん] を 遮断[しゃだん]する の が 先[さき] です。動[うご]いた が 最後[さいご]、指[ゆび] が なくなります よ。: Mr Ishikawa, hand back! Even when it is still, you cut the power first. If it ever moved, you would lose your fingers.
      - (ishikawa) しまった。責任者[せきにんしゃ] に あるまじき こと を しました。今[いま]、切[き]ります。: Blast. That was unworthy of the man in charge. I'll switch it off now.
      - (emma) では 見[み]て みましょう。刃[は] は よく 研[と]いで あります ね。ばね も 劣化[れっか]して いません。: Now let's see. The blade is well sharpened. The springs haven't deteriorated either.
      - (ishikawa) する と、新[あたら]しい 軸[じく] の 精度[せいど] の 問題[もんだい] でしょう か。: Then is it the precision of the new shaft?
      - (emma) いいえ、ベルト です。ねじれた まま 固定[こてい]されて、横[よこ] の 板[いた] と 擦[す]れて います。: No, it's the belt. It was fixed on twisted, and it is rubbing against the side plate.
      - (ishikawa) 付[つ]け直[なお]せば、午後[ごご] から 操業[そうぎょう]できます か。: If we refit it, can we run this afternoon?
      - (emma) 表面[ひょうめん] が もう ざらざら です から、交換[こうかん]しましょう。汎用[はんよう] の もの で 大丈夫[だいじょうぶ] です。車[くるま] に 一本[いっぽん] ある ので、午後[ごご] には 間[ま]に合[あ]います。: The surface is already rough, so let's replace it. A general-purpose one will do. I have one in the car, so you'll be ready by the afternoon.
      - (ishikawa) 助[たす]かります。それ から、さっき の こと は、明日[あした] の 朝[あさ]、私[わたし] から 班[はん] の みんな に 話[はな]します。: That's a great help. And I will tell the team myself tomorrow morning about what I just did.
      - (emma) それ が いい です ね。あの 「手[て] を 入[い]れる べからず」 も、石川[いしかわ] さん の 字[じ] です し。: Good idea. After all, that "Keep hands out" sign is in your handwriting.
    questions:
      - ask: 変[へん] な 音[おと] の 原因[げんいん] は 何[なん] でした か。
        right: ベルト の 付[つ]け方[かた] が 悪[わる]かった こと
        wrong:
          - 新[あたら]しい 軸[じく] の 精度[せいど] が 低[ひく]かった こと
          - 刃[は] を よく 研[と]いで いなかった こと
          - ばね が 古[ふる]く なって いた こと
        evidence: 6
      - ask: 石川[いしかわ] さん は 明日[あした]、班[はん] の 人[ひと] に 何[なに] を 話[はな]します か。
        right: 電源[でんげん] を 切[き]らず に 手[て] を 入[い]れた こと
        wrong:
          - 軸[じく] の 交換[こうかん] を 忘[わす]れて いた こと
          - 午後[ごご] も 操業[そうぎょう]できなかった こと
          - 注意[ちゅうい] の 紙[かみ] を 書[か]き間違[まちが]えた こと
        evidence: 9
checked: 三日間[みっかかん] 一件[いっけん] 一週間[いっしゅうかん] 下[もと] 何[なん]
