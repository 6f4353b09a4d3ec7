words:
  復興:
    - recovery; reconstruction | pemulihan; pembangunan kembali | ပြန်လည်ထူထောင်ရေး
    - 町[まち] の 復興[ふっこう] には 十年[じゅうねん] かかった。: The town's recovery took ten years.
  警戒:
    - being on guard | kewaspadaan | သတိထားစောင့်ကြည့်ခြင်း
    - 今夜[こんや] は 大雨[おおあめ] に 警戒[けいかい]して ください。: Be on your guard against heavy rain tonight.
  現地:
    - the actual place | lokasi; tempat kejadian | အခင်းဖြစ်ရာ ဒေသ
    - 記者[きしゃ] が 現地[げんち] から 被害[ひがい] を 伝[つた]えた。: A reporter described the damage from the scene.
  食糧:
    - food supplies | bahan pangan | ရိက္ခာ
    - 水[みず] と 食糧[しょくりょう] は 一週間[いっしゅうかん] 分[ぶん] ある。: We have a week's water and food supplies.
  犠牲:
    - sacrifice; loss of life | korban; pengorbanan | စတေးခြင်း; အသက်ဆုံးရှုံးမှု
    - 多[おお]く の 住民[じゅうみん] が 津波[つなみ] の 犠牲[ぎせい] に なった。: Many residents lost their lives in the tsunami.
  救済:
    - relief (for sufferers) | pertolongan bagi korban | ကယ်ဆယ်ထောက်ပံ့ခြင်း
    - 家[いえ] を 失[うしな]った 人[ひと] を 救済[きゅうさい]する 制度[せいど] が ある。: There is a scheme for the relief of those who have lost their homes.
  依然として:
    - still; as before | masih tetap | အရင်အတိုင်းပင်
    - 川[かわ] は 依然[いぜん]として 危険[きけん] な 状態[じょうたい] です。: The river is still in a dangerous state.
  募金:
    - collecting donations | penggalangan sumbangan | အလှူခံခြင်း
    - 学生[がくせい] たち が 駅前[えきまえ] で 募金[ぼきん] を 呼[よ]びかけて いる。: Students are appealing for donations outside the station.
  上空:
    - the sky above | angkasa di atas | အထက် ဝေဟင်
    - ヘリコプター が 町[まち] の 上空[じょうくう] を 飛[と]んで いる。: A helicopter is flying over the town.
  脅威:
    - threat; menace | ancaman | ခြိမ်းခြောက်မှု
    - 今回[こんかい] の 台風[たいふう] で 自然[しぜん] の 脅威[きょうい] を 知[し]った。: This typhoon taught me what a threat nature can be.
  騒動:
    - commotion | kehebohan | ရုတ်ရုတ်သဲသဲ ဖြစ်ခြင်း
    - 米[こめ] が なくなる と いう うわさ で 騒動[そうどう] が 起[お]きた。: A rumour that rice would run out caused a commotion.
  教訓:
    - lesson learnt | hikmah; pelajaran | သင်ခန်းစာ
    - 過去[かこ] の 災害[さいがい] の 教訓[きょうくん] を 生[い]かそう。: Let us put the lessons of past disasters to use.
  連帯:
    - solidarity | solidaritas | သွေးစည်းညီညွတ်မှု
    - 助[たす]け合[あ]う うち に、住民[じゅうみん] の 連帯[れんたい] が 強[つよ]まった。: As they helped each other, the residents' solidarity grew.
  勧告:
    - official recommendation | imbauan resmi | တရားဝင် တိုက်တွန်းချက်
    - 国[くに] は 市[し] に 避難[ひなん] 計画[けいかく] の 改善[かいぜん] を 勧告[かんこく]した。: The government recommended that the city improve its evacuation plan.
  脱出:
    - escape | meloloskan diri | လွတ်အောင် ထွက်ခြင်း
    - 窓[まど] を 割[わ]って、沈[しず]む 車[くるま] から 脱出[だっしゅつ]した。: I broke the window and escaped from the sinking car.
  相次ぐ:
    - to come one after another | terjadi beruntun | ဆက်တိုက် ဖြစ်ပွားသည်
    - 強[つよ]い 風[かぜ] で 事故[じこ] が 相次[あいつ]いだ。: The strong wind caused one accident after another.
  捜索:
    - search (for the missing) | pencarian | ပိုက်စိပ်တိုက် ရှာဖွေခြင်း
    - 行方[ゆくえ] 不明[ふめい] の 男性[だんせい] の 捜索[そうさく] が 続[つづ]いて いる。: The search for the missing man continues.
  飢餓:
    - famine | bencana kelaparan | ငတ်မွတ်ခေါင်းပါးမှု
    - 雨[あめ] が 降[ふ]らず、多[おお]く の 人[ひと] が 飢餓[きが] に 苦[くる]しんで いる。: The rains have failed, and many are suffering from famine.
  沿岸:
    - coast | pesisir | ကမ်းရိုးတန်း
    - 沿岸[えんがん] の 住民[じゅうみん] は すぐ 高[たか]い 所[ところ] へ 逃[に]げて ください。: People on the coast should flee to high ground at once.
  補給:
    - resupply | pemasokan ulang | ဖြည့်တင်းခြင်း
    - 作業[さぎょう] の 途中[とちゅう] で 水分[すいぶん] を 補給[ほきゅう]しましょう。: Let us take on fluids as we work.
  配給:
    - rationing; distribution | pembagian jatah | ခွဲတမ်း ဝေငှခြင်း
    - 毛布[もうふ] と パン の 配給[はいきゅう] に 長[なが]い 列[れつ] が できた。: A long queue formed for the distribution of blankets and bread.
  猛暑:
    - fierce heat | panas ekstrem | အပူပြင်းခြင်း
    - 猛暑[もうしょ] の 中[なか] で 停電[ていでん] が 続[つづ]いた。: The power cut went on in the fierce heat.
  一帯:
    - the whole area | seluruh kawasan | တစ်ဝိုက်
    - この 辺[あた]り 一帯[いったい] が 水[みず] に 沈[しず]んだ。: This whole area went under water.
  収容:
    - accommodating (people) | penampungan | လက်ခံနေရာချခြင်း
    - この 体育館[たいいくかん] は 五百人[ごひゃくにん] を 収容[しゅうよう]できる。: This gym can accommodate five hundred people.
  予知:
    - foreknowledge; prediction | mengetahui sebelum terjadi | ကြိုတင်သိမြင်ခြင်း
    - 地震[じしん] を 正確[せいかく] に 予知[よち]する こと は できない。: Earthquakes cannot be accurately predicted.
  上流:
    - upstream | hulu | မြစ်ညာ
    - 上流[じょうりゅう] で 雨[あめ] が 降[ふ]る と、急[きゅう] に 水[みず] が 増[ふ]える。: When it rains upstream, the water rises suddenly.
  封鎖:
    - sealing off | penutupan; blokade | ပိတ်ဆို့ခြင်း
    - 警察[けいさつ] が 危険[きけん] な 橋[はし] を 封鎖[ふうさ]した。: The police sealed off the dangerous bridge.
  前線:
    - weather front; front line | front cuaca; garis depan | လေထုနယ်စပ်; ရှေ့တန်း
    - 前線[ぜんせん] の 影響[えいきょう] で、雨[あめ] が 続[つづ]く でしょう。: A front will bring continued rain.
  取り残す:
    - to leave behind | meninggalkan (hingga terjebak) | ချန်ထားခဲ့သည်
    - 屋根[やね] の 上[うえ] に 二人[ふたり] が 取[と]り残[のこ]されて いる。: Two people are stranded on the roof.
  出動:
    - being called out | pengerahan | တာဝန်ဖြင့် ထွက်ခွာခြင်း
    - 火事[かじ] の 通報[つうほう] で 消防車[しょうぼうしゃ] が 出動[しゅつどう]した。: Fire engines were called out on a report of a fire.
  泥沼:
    - quagmire | kubangan lumpur | ရွှံ့နွံ
    - 大雨[おおあめ] で 畑[はたけ] が 泥沼[どろぬま] に なった。: The downpour turned the field into a quagmire.
  一刻:
    - a moment | sedetik; sesaat | တစ်ခဏ
    - けが を した 人[ひと] を 一刻[いっこく] も 早[はや]く 運[はこ]びたい。: We want to move the injured without a moment's delay.
  内陸:
    - inland | pedalaman | ကုန်းတွင်းပိုင်း
    - 津波[つなみ] は 川[かわ] を 通[とお]って 内陸[ないりく] まで 達[たっ]した。: The tsunami travelled up the river and reached inland.
  閉ざす:
    - to shut off | menutup rapat | ပိတ်ထားသည်
    - 村[むら] へ の 道[みち] は 深[ふか]い 雪[ゆき] に 閉[と]ざされた。: The road to the village was shut off by deep snow.
  消息:
    - news (of someone) | kabar keberadaan | သတင်းအစအန
    - 地震[じしん] 以来[いらい]、友人[ゆうじん] の 消息[しょうそく] が 分[わ]からない。: I have had no news of my friend since the earthquake.
  壊滅:
    - devastation | kehancuran total | လုံးဝ ပျက်စီးခြင်း
    - 港[みなと] の 施設[しせつ] は 津波[つなみ] で 壊滅[かいめつ]した。: The port facilities were devastated by the tsunami.
  駆けつける:
    - to rush to the scene | bergegas datang | အပြေးရောက်လာသည်
    - 全国[ぜんこく] から ボランティア が 駆[か]けつけた。: Volunteers rushed in from all over the country.
  切実:
    - pressing; keenly felt | sangat mendesak | အရေးတကြီး လိုအပ်သော
    - トイレ の 不足[ふそく] は 切実[せつじつ] な 問題[もんだい] だ。: The lack of toilets is a pressing problem.
  仮設:
    - temporary (building) | bangunan sementara | ယာယီ ဆောက်လုပ်ခြင်း
    - 祖母[そぼ] は 二年間[にねんかん]、仮設[かせつ] 住宅[じゅうたく] で 暮[く]らした。: My grandmother lived in temporary housing for two years.
  待機:
    - standing by | siaga menunggu | အသင့်စောင့်ခြင်း
    - 連絡[れんらく] が ある まで 自宅[じたく] で 待機[たいき]して ください。: Please stand by at home until you hear from us.
  堤防:
    - flood wall; levee | tanggul | ရေကာတာ
    - 川[かわ] の 水[みず] が 堤防[ていぼう] を 越[こ]えた。: The river came over the levee.
  惨事:
    - tragedy; catastrophe | tragedi | ကြေကွဲဖွယ် ဘေးဆိုး
    - 小[ちい]さな 火[ひ] が 大[おお]きな 惨事[さんじ] を 招[まね]いた。: A small fire led to a great tragedy.
  転落:
    - tumbling down | terjatuh; terperosok | လိမ့်ကျခြင်း
    - トラック が 崖[がけ] から 転落[てんらく]した。: A lorry tumbled off the cliff.
  想定:
    - assuming (a scenario) | pengandaian; skenario | ကြိုတင် မှန်းဆခြင်း
    - 夜[よる] の 地震[じしん] を 想定[そうてい]して 訓練[くんれん] を 行[おこな]う。: We hold a drill that assumes an earthquake at night.
  揺さぶる:
    - to shake hard | mengguncang | ကိုင်လှုပ်သည်
    - 激[はげ]しい 風[かぜ] が 一晩中[ひとばんじゅう] 家[いえ] を 揺[ゆ]さぶった。: A violent wind shook the house all night.
  遭難:
    - distress (on mountain, sea) | musibah (di gunung, laut) | တောင်ပေါ် ပင်လယ်တွင် ဘေးကြုံခြင်း
    - 冬[ふゆ] の 山[やま] で 学生[がくせい] が 遭難[そうなん]した。: A student came to grief in the winter mountains.
  飢える:
    - to starve | kelaparan | ငတ်မွတ်သည်
    - 食糧[しょくりょう] が 届[とど]かなければ、島[しま] の 人[ひと] は 飢[う]えて しまう。: If no food arrives, the islanders will starve.
  危惧:
    - apprehension | kekhawatiran | စိုးရိမ်ပူပန်မှု
    - 医師[いし] は 病気[びょうき] が 広[ひろ]がる こと を 危惧[きぐ]して いる。: Doctors are apprehensive that disease will spread.
  渦:
    - whirlpool | pusaran | ဝဲဂယက်
    - 橋[はし] の 下[した] で 水[みず] が 渦[うず] を 巻[ま]いて いる。: The water is whirling under the bridge.
  警鐘:
    - alarm bell; warning | lonceng peringatan | သတိပေး ခေါင်းလောင်း
    - 専門家[せんもんか] は 以前[いぜん] から 警鐘[けいしょう] を 鳴[な]らして いた。: Experts had long been sounding the alarm.
  前兆:
    - warning sign; omen | pertanda | ရှေ့ပြေးနိမိတ်
    - 崖[がけ] から 石[いし] が 落[お]ちる の は、崩[くず]れる 前兆[ぜんちょう] だ。: Stones falling from a cliff are a sign that it is about to give way.
  沈下:
    - subsidence | penurunan tanah | မြေနိမ့်ကျခြင်း
    - 地面[じめん] が 沈下[ちんか]して、家[いえ] が 傾[かたむ]いた。: The ground subsided, and the house tilted.
  無残:
    - cruel; pitiful to see | mengenaskan | မြင်မကောင်းသော
    - 美[うつく]しかった 寺[てら] は 無残[むざん] な 姿[すがた] に なった。: The once beautiful temple was a pitiful sight.
  日増しに:
    - more each day | kian hari kian | တစ်နေ့တခြား
    - 住民[じゅうみん] の 疲[つか]れ は 日増[ひま]しに ひどく なって いる。: The residents are growing more exhausted each day.
  引き起こす:
    - to trigger | memicu | ဖြစ်ပေါ်စေသည်
    - 地震[じしん] が 各地[かくち] で 火災[かさい] を 引[ひ]き起[お]こした。: The earthquake triggered fires in many places.
  義援金:
    - relief donation | dana bantuan bencana | ကယ်ဆယ်ရေး အလှူငွေ
    - 集[あつ]まった 義援金[ぎえんきん] は 被害[ひがい] を 受[う]けた 家庭[かてい] に 配[くば]られる。: The relief donations collected go to the households affected.
  埋もれる:
    - to be buried | tertimbun | မြုပ်နေသည်
    - 車[くるま] が 半分[はんぶん] 泥[どろ] に 埋[う]もれて いる。: The car is half buried in mud.
  生々しい:
    - raw; vivid | masih segar; gamblang | လတ်လတ်ဆတ်ဆတ် ထင်ရှားသော
    - あの 夜[よる] の 記憶[きおく] は 今[いま] も 生々[なまなま]しい。: The memory of that night is still raw.
  惨状:
    - scene of devastation | keadaan memilukan | ဆိုးရွားတဲ့ မြင်ကွင်း
    - 故郷[こきょう] の 惨状[さんじょう] を 見[み]て、言葉[ことば] を 失[うしな]った。: I was speechless at the devastation of my home town.
  猛威:
    - fury (of a storm) | amukan | ပြင်းထန်တဲ့ ဒဏ်
    - 大型[おおがた] の 台風[たいふう] が 各地[かくち] で 猛威[もうい] を 振[ふ]るった。: A huge typhoon vented its fury across the country.
  陥没:
    - caving in | ambles | မြေကျွံခြင်း
    - 道路[どうろ] が 陥没[かんぼつ]して、大[おお]きな 穴[あな] が できた。: The road caved in, leaving a big hole.
  土手:
    - earth bank | tanggul tanah | မြေသား တာရိုး
    - 川[かわ] の 土手[どて] を 犬[いぬ] と 散歩[さんぽ]する。: I walk the dog along the river bank.
  浸る:
    - to be soaked; to bask | terendam; larut dalam | ရေမြုပ်သည်; နစ်မျောသည်
    - 床[ゆか] が 水[みず] に 浸[ひた]って、畳[たたみ] が だめ に なった。: The floor was under water, and the tatami was ruined.
  震災:
    - earthquake disaster | bencana gempa | ငလျင်ဘေး
    - 震災[しんさい] の 経験[けいけん] を 子供[こども] たち に 語[かた]る。: I tell children of my experience of the earthquake disaster.
  痛ましい:
    - heartbreaking | memilukan | ရင်နာစရာကောင်းသော
    - 子供[こども] が 流[なが]される と いう 痛[いた]ましい 事故[じこ] が あった。: There was a heartbreaking accident in which a child was swept away.
  倒壊:
    - collapse (of a building) | roboh | အဆောက်အအုံ ပြိုကျခြင်း
    - 地震[じしん] で 古[ふる]い 建物[たてもの] が 倒壊[とうかい]した。: Old buildings collapsed in the earthquake.
  不意:
    - unexpected; sudden | tiba-tiba; tak terduga | ရုတ်တရက်
    - 不意[ふい] に 電気[でんき] が 消[き]えて、何[なに] も 見[み]えなく なった。: All of a sudden the lights went out, and I could see nothing.
  寸断:
    - being cut in many places | terputus-putus | အပိုင်းပိုင်း ပြတ်ခြင်း
    - 道路[どうろ] が 寸断[すんだん]され、薬[くすり] が 届[とど]かない。: The roads are cut in many places, and medicine cannot get through.
  脅かす:
    - to endanger | mengancam | ခြိမ်းခြောက်သည်
    - 厳[きび]しい 寒[さむ]さ が 高齢者[こうれいしゃ] の 命[いのち] を 脅[おびや]かして いる。: The bitter cold is endangering the lives of the elderly.
  落雷:
    - lightning strike | sambaran petir | မိုးကြိုးပစ်ခြင်း
    - 落雷[らくらい] で 電車[でんしゃ] が 止[と]まった。: A lightning strike stopped the trains.
  立ち直る:
    - to get back on one's feet | bangkit kembali | ပြန်လည် ရပ်တည်နိုင်သည်
    - 店[みせ] を 失[うしな]った ショック から やっと 立[た]ち直[なお]った。: I have at last got over the shock of losing my shop.
  粉々:
    - in tiny pieces | berkeping-keping | အစိတ်စိတ် အမွှာမွှာ
    - 窓[まど] の ガラス が 粉々[こなごな] に 割[わ]れた。: The window glass shattered into tiny pieces.
  デマ:
    - false rumour | hoaks | ကောလာဟလ
    - 災害[さいがい] の とき は デマ が 広[ひろ]がりやすい。: False rumours spread easily in a disaster.
  稲妻:
    - flash of lightning | kilat | လျှပ်စီး
    - 暗[くら]い 空[そら] に 稲妻[いなずま] が 走[はし]った。: Lightning flashed across the dark sky.
  堆積:
    - deposit (of mud, sand) | pengendapan | အနည်ကျ စုပုံခြင်း
    - 川[かわ] の 底[そこ] に 大量[たいりょう] の 砂[すな] が 堆積[たいせき]して いる。: A great deal of sand has been deposited on the river bed.
  全滅:
    - being wiped out | musnah seluruhnya | အကုန် ပျက်သုဉ်းခြင်း
    - 洪水[こうずい] で 畑[はたけ] の 野菜[やさい] が 全滅[ぜんめつ]した。: The flood wiped out the vegetables in the field.
  隆起:
    - uplift (of land) | pengangkatan tanah | မြေမြင့်တက်ခြင်း
    - 海岸[かいがん] が 隆起[りゅうき]して、港[みなと] が 使[つか]えなく なった。: The shore was lifted up, and the harbour became unusable.
  裂ける:
    - to split | terbelah; koyak | ကွဲအက်သည်
    - 雷[かみなり] が 落[お]ちて、木[き] が 二[ふた]つ に 裂[さ]けた。: Lightning struck, and the tree split in two.
  竜巻:
    - tornado | puting beliung | လေဆင်နှာမောင်း
    - 竜巻[たつまき] で 屋根[やね] が 飛[と]ばされた。: The roof was blown off by a tornado.
  おびただしい:
    - vast (in number) | amat banyak | မရေမတွက်နိုင်သော
    - 海岸[かいがん] に おびただしい 量[りょう] の ごみ が 流[なが]れて きた。: A vast amount of rubbish washed up on the shore.
  くまなく:
    - in every corner | ke segenap sudut | နေရာအနှံ့
    - 逃[に]げ遅[おく]れた 人[ひと] が いない か、建物[たてもの] を くまなく 調[しら]べた。: We checked every corner of the building for anyone left behind.
  間一髪:
    - by a hair's breadth | nyaris saja | ဆံချည်တစ်မျှင်စာ
    - 天井[てんじょう] が 落[お]ちて きた が、間一髪[かんいっぱつ] で 助[たす]かった。: The ceiling came down, but I escaped by a hair's breadth.
  うろたえる:
    - to be flustered | kelabakan | ပျာယာခတ်သည်
    - 突然[とつぜん] の 警報[けいほう] に うろたえて、靴[くつ] も 履[は]かず に 出[で]た。: Flustered by the sudden alarm, I went out without my shoes.
  濁流:
    - muddy torrent | arus keruh deras | နောက်ကျိတဲ့ ရေစီးကြမ်း
    - 木[き] の 橋[はし] が 濁流[だくりゅう] に 流[なが]された。: The wooden bridge was swept away by the muddy torrent.
  甚大:
    - immense (damage) | sangat parah | အလွန်ကြီးမားသော
    - 台風[たいふう] は 農業[のうぎょう] に 甚大[じんだい] な 被害[ひがい] を 与[あた]えた。: The typhoon did immense damage to farming.
  未曽有:
    - unprecedented | belum pernah terjadi | မကြုံစဖူး
    - 未曽有[みぞう] の 災害[さいがい] に、世界[せかい] から 支援[しえん] が 届[とど]いた。: Help came from around the world after the unprecedented disaster.
  ぐらぐら:
    - wobbling; rocking | bergoyang-goyang | ယိမ်းထိုးလှုပ်ခါ
    - 地震[じしん] で 本棚[ほんだな] が ぐらぐら 揺[ゆ]れた。: The bookcase rocked about in the earthquake.
  戦慄:
    - shudder of horror | bergidik ngeri | ကြောက်လန့် တုန်လှုပ်ခြင်း
    - 黒[くろ]い 波[なみ] の 映像[えいぞう] に 戦慄[せんりつ] を 覚[おぼ]えた。: The footage of the black wave made me shudder with horror.
  氾濫:
    - overflowing; flooding | meluap | ရေလျှံခြင်း
    - 川[かわ] が 氾濫[はんらん]する おそれ が あります。: There is a risk that the river will overflow.
  陥る:
    - to fall into (a state) | terjerumus ke dalam | အခြေအနေဆိုးသို့ ကျရောက်သည်
    - 通信[つうしん] が 止[と]まり、町[まち] は 混乱[こんらん] に 陥[おちい]った。: Communications stopped, and the town fell into confusion.
kanji:
  薦:
    - recommend | merekomendasikan | ထောက်ခံညွှန်း
    - Dry a healing <grass> in the <shed> and <give> it a moment over the <flames>. It is a tea to <recommend>.
  嵐:
    - storm | badai | မုန်တိုင်း
    - Down the <mountain> roars the <wind> of a <storm>.
  戒:
    - warn | memperingatkan | သတိပေး
    - The guard lifts his <halberd> in <two hands> to <warn> you off.
  糧:
    - provisions | bekal pangan | ရိက္ခာ
    - <Rice> stored in <quantity> makes <provisions>.
  犠:
    - sacrifice | pengorbanan | စတေး
    - A <cow> is given up in the name of <justice> as a <sacrifice>.
  牲:
    - offering | kurban | ယဇ်ကောင်
    - The <cow> gives its <life> as an <offering>.
  脅:
    - threaten | mengancam | ခြိမ်းခြောက်
    - <Power> upon <power> upon <power>, three thugs step out under the <moon> to <threaten> you.
  威:
    - might | wibawa | အရှိန်အဝါ
    - Holding a <battle-axe>, just <one> <woman> shows her <might>.
  騒:
    - uproar | gaduh | ဆူညံ
    - The <horse> is stung <again> by an <insect>, and the stable is in <uproar>.
  勧:
    - urge | menganjurkan | တိုက်တွန်း
    - At <noon> a <small bird> sings with all its <power> to <urge> you out of bed.
  脱:
    - take off; escape | melepas; lolos | ချွတ်; လွတ်
    - Under the <moon>, his <feelers> out for guards, your <elder brother> makes his <escape>.
  索:
    - search | mencari | ရှာဖွေ
    - All <ten> fingers grope under the <cover> for a <thread> in their <search>.
  飢:
    - hungry | lapar | ဆာလောင်
    - The <food> never reaches the <table>, and you stay <hungry>.
  餓:
    - starve | kelaparan | ငတ်
    - Bring <food> to <me>, or I shall <starve>.
  沿:
    - run alongside | menyusuri | တစ်လျှောက်
    - Follow the <water> for <eight> miles to its <mouth> on paths that <run alongside>.
  猛:
    - fierce | ganas | ကြမ်းကြုတ်
    - A <beast> guarding the <plate> of its <child> is <fierce>.
  沼:
    - marsh | rawa | စိမ့်မြေ
    - Voices from the still <water> <summon> you into the <marsh>.
  壊:
    - break | merusak | ဖျက်ဆီး
    - Fill a wall of <soil> with <ten> hooks for your <net> and <clothes>, and it will <break>.
  滅:
    - destroy | memusnahkan | ပျက်သုဉ်း
    - <Water>, a <battle-axe> and <one> <fire> are enough to <destroy> a city.
  堤:
    - embankment | tanggul | တာတမံ
    - Pack the <soil> <just so> to build an <embankment>.
  揺:
    - shake | berguncang | လှုပ်
    - Curl your <hand> like a <claw> round the <can> and <shake>.
  遭:
    - run into | mengalami; berpapasan | ကြုံတွေ့
    - A <sergeant> on the <road> is the last person a deserter wants to <run into>.
  惧:
    - dread | cemas | စိုးရွံ့
    - Your <heart> sees the dentist's <tool> and fills with <dread>.
  渦:
    - whirlpool | pusaran | ဝဲ
    - The <water> swivels like a <joint> in the <whirlpool>.
  鐘:
    - bell | lonceng | ခေါင်းလောင်း
    - It shines like <gold>, and every <youngster> wants to ring the <bell>.
  陥:
    - fall in | terperosok | ကျွံကျ
    - On the <hill>, a <crouching figure> peers at a well from <old times>, about to <fall in>.
  没:
    - sink | tenggelam | နစ်မြုပ်
    - Drop an iron <club> in the <water> and watch it <sink>.
  寸:
    - inch | inci | လက်မ
    - Count <ten> tiny marks and make a <dot>, and that is an <inch>.
  堆:
    - heap | timbunan | အပုံ
    - Scratching at the <soil>, a <small bird> builds a <heap>.
  濁:
    - muddy | keruh | နောက်ကျိ
    - Thrash the <water> with a <net> to <hug> an <insect> in it, and the pond turns <muddy>.
  甚:
    - extreme | amat sangat | အလွန်အမင်း
    - To find a <small animal> nesting in your <winnowing tray> is an <extreme> shock.
  曽:
    - formerly | dahulu pernah | တစ်ချိန်က
    - Insects' <feelers> waved over a <rice field> in the <sun> here, <formerly>.
  慄:
    - shudder | bergidik | တုန်လှုပ်
    - Your <heart> stops as the <basket> you sit in slips from the <tree>, and you <shudder>.
  氾:
    - spill over | meluap | လျှံ
    - The <water> rises round a <kneeling figure> as the banks <spill over>.
  濫:
    - overflow | melimpah ruah | လျှံကျ
    - With no one to <oversee> it, the <water> will <overflow>.
grammar:
  o-yoginaku-sareru:
    means: be forced into | terpaksa | မလွှဲမရှောင်သာ …ရတယ်
    forms: 余儀[よぎ]なく
    formation: action noun + を 余儀[よぎ]なく される
    explain: を 余儀[よぎ]なく される says that circumstances left someone no choice, and is common in the news. The sufferer is the subject. With させる, the cause is the subject instead.
    mistake:
      wrong: 住民[じゅうみん] は 避難[ひなん]する を 余儀[よぎ]なく された。
      right: 住民[じゅうみん] は 避難[ひなん] を 余儀[よぎ]なく された。
      why: A noun comes before を.
    neighbour:
      〜ざる を 得[え]ない: ざる を 得[え]ない follows a verb and often gives the speaker's own reluctant choice. を 余儀[よぎ]なく される follows a noun and reports.
    examples:
      - 川[かわ] の 氾濫[はんらん] で、千人[せんにん] が 避難[ひなん] <を 余儀[よぎ]なく された>。: The flooding forced a thousand people to evacuate.
      - 今[いま] も 多[おお]く の 人[ひと] が 仮設[かせつ] 住宅[じゅうたく] で の 生活[せいかつ] <を 余儀[よぎ]なく されて> いる。: Many are still forced to live in temporary housing.
      - 濃[こ]い 霧[きり] の ため、捜索[そうさく] は 中断[ちゅうだん] <を 余儀[よぎ]なく された>。: Thick fog forced a halt to the search.
    exercises:
      - choose:
          震災[しんさい] で、店[みせ] は 廃業[はいぎょう] を <余儀[よぎ]なく された>。: The earthquake forced the shop to close for good.
        wrong:
          ものともしなかった: This says that the shop was undaunted.
          ないがしろ に した: This means "slighted".
      - choose:
          道路[どうろ] が 封鎖[ふうさ]され、私[わたし] たち は <待機[たいき] を> 余儀[よぎ]なく された。: The road was sealed off, and we were forced to wait.
        wrong:
          待機[たいき] に: The forced action takes を.
          待機[たいき]して: The pattern needs a noun and を.
      - spot:
          工場[こうじょう] は 操業[そうぎょう] の 停止[ていし] <を> 余儀[よぎ]なく された。: The factory was forced to stop operating.
        error: で
        why: The forced action takes を.
      - order:
          猛暑[もうしょ] で <予定[よてい] の / 変更[へんこう] を / 余儀[よぎ]なく / された>。: The fierce heat forced us to change our plans.
  ya-inaya:
    means: no sooner … than | begitu …, seketika | …လျှင် …ချင်း
    forms: 否[いな]や
    formation: dictionary form + や 否[いな]や (or just や)
    explain: や 否[いな]や narrates one event following another almost at the same instant. It is written style and reports facts, so no request or intention can follow.
    mistake:
      wrong: 家[いえ] に 帰[かえ]る や 否[いな]や、電話[でんわ]して ください。
      right: 家[いえ] に 帰[かえ]ったら すぐ、電話[でんわ]して ください。
      why: A request cannot follow や 否[いな]や.
    neighbour:
      〜次第[しだい]: 次第[しだい] is for what you will do as soon as something happens. や 否[いな]や is for what did happen.
    examples:
      - 揺[ゆ]れ が 収[おさ]まる <や 否[いな]や>、人々[ひとびと] は 外[そと] へ 走[はし]った。: No sooner had the shaking stopped than people ran outside.
      - 配給[はいきゅう] が 始[はじ]まる <や 否[いな]や>、水[みず] は なくなった。: No sooner had the distribution begun than the water ran out.
      - 知[し]らせ を 聞[き]く <や 否[いな]や>、兄[あに] は 現地[げんち] へ 駆[か]けつけた。: The moment he heard, my brother rushed to the scene.
    exercises:
      - choose:
          警報[けいほう] が <鳴[な]る> や 否[いな]や、消防車[しょうぼうしゃ] が 出動[しゅつどう]した。: No sooner had the alarm rung than the fire engines set out.
        wrong:
          鳴[な]って: The pattern follows the dictionary form.
          鳴[な]り: The stem cannot come before や 否[いな]や.
      - choose:
          全員[ぜんいん] が 脱出[だっしゅつ]する <や 否[いな]や>、建物[たてもの] は 倒壊[とうかい]した。: No sooner had everyone escaped than the building collapsed.
        wrong:
          まで も なく: まで も なく means "without needing to".
          こと なく: こと なく says that they did not escape.
      - type:
          稲妻[いなずま] が <光[ひか]る> や 否[いな]や、大[おお]きな 音[おと] が した。: No sooner had the lightning flashed than there was a great crash.
        from: 光[ひか]ります
        why: Use the dictionary form, even for the past.
      - order:
          <雨[あめ] が / 上[あ]がる / や / 否[いな]や>、捜索[そうさく] が 始[はじ]まった。: No sooner had the rain stopped than the search began.
  o-mono-tomo-sezu:
    means: undaunted by | tanpa gentar menghadapi | …ကို မမှုဘဲ
    forms: ものともせず ものともしなかった
    formation: noun + を ものともせず (に)
    explain: を ものともせず admires someone who pressed on through danger or hardship. It is not used of yourself, or of careless behaviour.
    mistake:
      wrong: 彼[かれ] は 嵐[あらし] に ものともせず 進[すす]んだ。
      right: 彼[かれ] は 嵐[あらし] を ものともせず 進[すす]んだ。
      why: The hardship takes を.
    neighbour:
      〜を よそ に: を よそ に ignores other people's worry, often with blame. を ものともせず overcomes a hardship, with praise.
    examples:
      - 彼[かれ] ら は 濁流[だくりゅう] <を ものともせず>、住民[じゅうみん] を 救[すく]った。: Undaunted by the torrent, they saved the residents.
      - 学生[がくせい] たち は 猛暑[もうしょ] <を ものともせず>、泥[どろ] を 運[はこ]んだ。: Undaunted by the heat, the students carried out the mud.
      - 町[まち] は 相次[あいつ]ぐ 困難[こんなん] <を ものともせず>、復興[ふっこう] を 遂[と]げた。: Undaunted by one difficulty after another, the town recovered.
    exercises:
      - choose:
          医師[いし] は 危険[きけん] <を ものともせず>、現地[げんち] に 入[はい]った。: Undaunted by the danger, the doctor went into the area.
        wrong:
          を きっかけ に: を きっかけ に names a trigger.
          を 皮切[かわき]り に: を 皮切[かわき]り に starts a series.
      - choose:
          犬[いぬ] は 深[ふか]い 雪[ゆき] <を ものともせず>、走[はし]り続[つづ]けた。: The dog ran on, undaunted by the deep snow.
        wrong:
          を 恐[おそ]れて: This says that it was afraid.
          を めぐって: を めぐって names the subject of a dispute.
      - spot:
          彼女[かのじょ] は 逆境[ぎゃっきょう] <を> ものともせず、立[た]ち直[なお]った。: Undaunted by adversity, she got back on her feet.
        error: が
        why: The hardship takes を.
      - order:
          船[ふね] は <高[たか]い / 波[なみ] / を / ものともせず> 進[すす]んだ。: The ship pressed on, undaunted by the high waves.
  sube-ga-nai:
    means: have no means of | tak ada cara untuk | …ဖို့ နည်းလမ်း မရှိဘူး
    forms: すべ なす
    formation: dictionary form + すべ が ない / すべ も ない
    explain: すべ is a literary word for a means. すべ が ない says that you are helpless, however much you wish to act. なす すべ も ない is a set phrase for "nothing can be done".
    mistake:
      wrong: 家族[かぞく] に 知[し]らせ すべ が ない。
      right: 家族[かぞく] に 知[し]らせる すべ が ない。
      why: すべ follows the dictionary form, not the stem.
    neighbour:
      〜よう が ない: よう が ない follows the stem and is everyday speech. すべ が ない follows the dictionary form and is written.
    examples:
      - 電話[でんわ] が 通[つう]じず、消息[しょうそく] を 確[たし]かめる <すべ が ない>。: The phones are down, and there is no means of getting news.
      - 竜巻[たつまき] の 前[まえ] では、なす <すべ も なかった>。: In the face of the tornado, there was nothing we could do.
      - 橋[はし] が 落[お]ち、食糧[しょくりょう] を 届[とど]ける <すべ が ない>。: The bridge is down, and there is no means of delivering food.
    exercises:
      - choose:
          デマ かどうか、当時[とうじ] は 知[し]る <すべ が なかった>。: At the time we had no means of knowing whether it was a false rumour.
        wrong:
          まで も なかった: まで も ない means that there was no need.
          ほか なかった: ほか ない means that there was no choice but to.
      - choose:
          火[ひ] の 勢[いきお]い が 強[つよ]く、<消[け]す> すべ が なかった。: The fire was so fierce that there was no means of putting it out.
        wrong:
          消[け]して: すべ cannot follow the て form.
          消[け]そう: すべ cannot follow the volitional.
      - type:
          取[と]り残[のこ]された 人[ひと] を <助[たす]ける> すべ が ない。: We have no means of helping those who are stranded.
        from: 助[たす]けます
        why: すべ follows the dictionary form.
      - order:
          <外[そと] と / 連絡[れんらく]する / すべ が / ない>。: There is no means of contacting the outside.
  ni-itatte:
    means: only when it came to | baru setelah sampai pada | …တဲ့အထိ ရောက်မှ
    formation: noun or dictionary form + に 至[いた]って
    explain: に 至[いた]って says that things reached a grave stage before anyone acted or understood. It often comes with ようやく or 初[はじ]めて. に 至[いた]って も means "even at that stage".
    mistake:
      wrong: けが を する 人[ひと] が 出[で]た に 至[いた]って、市[し] は 動[うご]いた。
      right: けが を する 人[ひと] が 出[で]る に 至[いた]って、市[し] は 動[うご]いた。
      why: The verb before に 至[いた]って is in the dictionary form.
    neighbour:
      〜に 至[いた]る まで: に 至[いた]る まで shows a range. に 至[いた]って marks the stage at which something finally happened.
    examples:
      - 道路[どうろ] が 陥没[かんぼつ]する <に 至[いた]って>、ようやく 調査[ちょうさ] が 始[はじ]まった。: Only when the road caved in did an inquiry begin.
      - 床[ゆか] が 水[みず] に 浸[ひた]る <に 至[いた]って>、初[はじ]めて 逃[に]げよう と 思[おも]った。: Only when the floor was under water did I think of fleeing.
      - この 段階[だんかい] <に 至[いた]って> も、彼[かれ] は 家[いえ] を 離[はな]れなかった。: Even at this stage he would not leave the house.
    exercises:
      - choose:
          事故[じこ] が 相次[あいつ]ぐ <に 至[いた]って>、ようやく 橋[はし] は 封鎖[ふうさ]された。: Only when accident followed accident was the bridge finally closed.
        wrong:
          に 先立[さきだ]って: に 先立[さきだ]って means "before".
          に 至[いた]る まで: に 至[いた]る まで gives a range, and does not go with ようやく.
      - choose:
          堤防[ていぼう] が 崩[くず]れる に 至[いた]って、<ようやく> 人々[ひとびと] は 危険[きけん] を 理解[りかい]した。: Only when the levee gave way did people at last grasp the danger.
        wrong:
          あらかじめ: あらかじめ means "in advance".
          めったに: めったに needs a negative.
      - type:
          犠牲[ぎせい] が <出[で]る> に 至[いた]って、規則[きそく] が 改[あらた]められた。: Only when lives were lost were the rules changed.
        from: 出[で]ます
        why: に 至[いた]って follows the dictionary form.
      - order:
          <食糧[しょくりょう] が / 尽[つ]きる / に / 至[いた]って>、助[たす]け を 求[もと]めた。: Only when the food ran out did they ask for help.
passages:
  why-we-stayed:
    title: Why I did not run | Mengapa saya tidak lari | ဘာကြောင့် မပြေးခဲ့တာလဲ
    lines:
      - ¶ 去年[きょねん] の 秋[あき]、私[わたし] の 町[まち] は 未曽有[みぞう] の 大雨[おおあめ] に 襲[おそ]われた。: Last autumn my town was hit by unprecedented rain.
      - 川[かわ] が 氾濫[はんらん]して 一帯[いったい] が 水[みず] に 浸[ひた]り、三百人[さんびゃくにん] が 長[なが]い 避難[ひなん] 生活[せいかつ] を 余儀[よぎ]なく された。: The river overflowed, the whole area was flooded, and three hundred people were forced to live as evacuees for a long time.
      - ¶ 情報[じょうほう] が なかった わけ ではない。: It was not that we lacked information.
      - テレビ は 朝[あさ] から 警戒[けいかい] を 求[もと]めて いた し、上流[じょうりゅう] の 様子[ようす] も 知[し]って いた。: The television had been urging caution since morning, and I knew how things were upstream.
      - それ でも 私[わたし] が 動[うご]かなかった の は、隣[となり] の 家[いえ] に まだ 明[あ]かり が 見[み]えた から だ。: If I still did not move, it was because I could see the lights on next door.
      - 濁流[だくりゅう] が 玄関[げんかん] に 迫[せま]る に 至[いた]って 初[はじ]めて うろたえた が、もう 脱出[だっしゅつ]する すべ は なかった。: Only when the torrent neared my door did I panic, and by then there was no means of escape.
      - 屋根[やね] に 取[と]り残[のこ]された 私[わたし] は、駆[か]けつけた 消防[しょうぼう] の ボート に 間一髪[かんいっぱつ] で 救[すく]われた。: Stranded on the roof, I was saved in the nick of time by a fire brigade boat.
      - ¶ 同[おな]じ ボート に、隣[となり] の 主人[しゅじん] も 乗[の]って いた。: My neighbour was in the same boat.
      - 彼[かれ] は 私[わたし] の 顔[かお] を 見[み]る や 否[いな]や、「お 宅[たく] が 逃[に]げない から、大丈夫[だいじょうぶ] だ と 思[おも]った」 と 言[い]った。: The moment he saw me he said, "You weren't leaving, so I thought it was all right."
      - 私[わたし] は 戦慄[せんりつ]した。: I shuddered.
      - 私[わたし] たち は 互[たが]い の 明[あ]かり を 見[み]て 安心[あんしん]し、互[たが]い の 命[いのち] を 脅[おびや]かして いた の で ある。: Each reassured by the other's lights, we had been endangering each other's lives.
      - ¶ 復興[ふっこう] が 進[すす]み、堤防[ていぼう] は 以前[いぜん] より 高[たか]く なった。: Recovery is under way, and the levee is higher than before.
      - だが、想定[そうてい] を 超[こ]える 雨[あめ] は また 降[ふ]る だろう。: But rain beyond anything planned for will fall again.
      - 人[ひと] が 周[まわ]り を 見[み]て 行動[こうどう] を 決[き]める もの なら、最初[さいしょ] に 逃[に]げる 一人[ひとり] は、自分[じぶん] だけ で なく 周[まわ]り も 救[すく]う こと に なる。: If people decide what to do by watching those around them, the first one to run saves not only himself but the others too.
      - 笑[わら]われて も いい から、その 一人[ひとり] に なる と いう の が、私[わたし] の 得[え]た 教訓[きょうくん] だ。: To be that one, even if I am laughed at, is the lesson I have learnt.
    questions:
      - ask: 筆者[ひっしゃ] が すぐ に 逃[に]げなかった の は なぜ か。
        right: 隣[となり] の 人[ひと] も 家[いえ] に いる よう だった から
        wrong:
          - 上流[じょうりゅう] の 様子[ようす] を 知[し]らなかった から
          - 堤防[ていぼう] が 高[たか]く なった ばかり だった から
          - 消防[しょうぼう] が 来[く]る の を 待[ま]って いた から
        evidence: 5
      - ask: 筆者[ひっしゃ] が 「戦慄[せんりつ]した」 の は なぜ か。
        right: 自分[じぶん] も 相手[あいて] を 危険[きけん] に して いた と 知[し]った から
        wrong:
          - 隣[となり] の 主人[しゅじん] に 激[はげ]しく 責[せ]められた から
          - ボート から 町[まち] の 惨状[さんじょう] が 見[み]えた から
          - 隣[となり] の 家族[かぞく] の 消息[しょうそく] が 分[わ]からなかった から
        evidence: 11
      - ask: 筆者[ひっしゃ] の 考[かんが]え に 合[あ]う もの は どれ か。
        right: 先[さき] に 逃[に]げる こと は、他人[たにん] を 助[たす]ける こと にも なる
        wrong:
          - 周[まわ]り の 様子[ようす] を よく 見[み]て から 逃[に]げる べき だ
          - 正確[せいかく] な 情報[じょうほう] さえ あれば、人[ひと] は 逃[に]げる
          - 堤防[ていぼう] を 高[たか]く する こと が 最[もっと]も 重要[じゅうよう] だ
        evidence: 14
dialogues:
  check-before-sharing:
    title: Before you pass it on | Sebelum menyebarkannya | မမျှဝေခင်
    scene: phone
    lines:
      - (ken) アニ さん、大変[たいへん] だ。上流[じょうりゅう] の 堤防[ていぼう] が 崩[くず]れた って、写真[しゃしん] が 回[まわ]って きた。みんな に 送[おく]ろう か。: Ani, it's bad. A photo is going round that says the levee upstream has gone. Shall I send it to everyone?
      - (ani) 待[ま]って。それ は デマ だ と、さっき 市[し] が 発表[はっぴょう]した よ。別[べつ] の 町[まち] の 古[ふる]い 写真[しゃしん] だ って。: Wait. The city has just announced that it's false. It's an old photo of another town.
      - (ken) 危[あぶ]ない、騒動[そうどう] を 引[ひ]き起[お]こす ところ だった。じゃあ、もう 安全[あんぜん] な んだ ね。: That was close. I nearly set off a panic. So it's safe now?
      - (ani) ううん、川[かわ] は 依然[いぜん]として 危険[きけん] だ から、土手[どて] には 行[い]かないで。小野[おの] さん は？: No, the river is still dangerous, so stay off the bank. How is Mrs Ono?
      - (ken) 一緒[いっしょ] に 体育館[たいいくかん] に いる よ。畑[はたけ] は 全滅[ぜんめつ] だ けど、元気[げんき] に 配給[はいきゅう] を 手伝[てつだ]って いる。僕[ぼく] は そっち へ 駆[か]けつけよう か。: She's here at the gym with me. Her field is wiped out, but she's cheerfully helping hand out supplies. Shall I rush over to you?
      - (ani) 道路[どうろ] が 寸断[すんだん]されて いる から、来[こ]ないで。ホーム は 食糧[しょくりょう] も ある し、大丈夫[だいじょうぶ]。それ より、そこ に 日本語[にほんご] の 放送[ほうそう] が 分[わ]からない 人[ひと] は いない？: The roads are cut, so don't. The home has food and we're fine. More to the point, is there anyone there who can't follow the announcements?
      - (ken) いる。さっき から、隅[すみ] で うろたえて いる 家族[かぞく] が。: Yes. There's a family in the corner who have been looking lost for a while.
      - (ani) 簡単[かんたん] な 言葉[ことば] に 直[なお]して 伝[つた]えて あげて。情報[じょうほう] から 取[と]り残[のこ]される の が 一番[いちばん] 切実[せつじつ] な の。: Put it into easy words for them. Being left out of the information is the worst of it.
      - (ken) 分[わ]かった。難[むずか]しい 言葉[ことば] を 使[つか]わない の は 得意[とくい] だ よ。: Got it. Not using hard words is my strong point.
    questions:
      - ask: 川[かわ] について、正[ただ]しい の は どれ です か。
        right: 写真[しゃしん] は デマ だ が、まだ 危[あぶ]ない
        wrong:
          - 写真[しゃしん] は デマ で、もう 安全[あんぜん] だ
          - 上流[じょうりゅう] の 堤防[ていぼう] が 崩[くず]れた
          - 市[し] は まだ 何[なに] も 発表[はっぴょう]して いない
        evidence: 4
      - ask: ケン は これから 何[なに] を します か。
        right: 放送[ほうそう] の 内容[ないよう] を 分[わ]かりやすく 伝[つた]える
        wrong:
          - さくらホーム へ 食糧[しょくりょう] を 届[とど]ける
          - 土手[どて] へ 川[かわ] の 様子[ようす] を 見[み] に 行[い]く
          - 小野[おの] さん の 代[か]わり に 配給[はいきゅう] を 手伝[てつだ]う
        evidence: 8
checked: 一週間[いっしゅうかん] 家[いえ] 三百人[さんびゃくにん]
