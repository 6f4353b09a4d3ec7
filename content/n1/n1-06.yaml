words:
  内部:
    - interior; inside | bagian dalam | အတွင်းပိုင်း
    - 壁[かべ] の 内部[ないぶ] まで 水[みず] が 入[はい]って いた。: Water had got right into the interior of the wall.
  住み心地:
    - what it is like to live in | kenyamanan tinggal | နေထိုင်ရသည့် အရသာ
    - 新[あたら]しい 家[いえ] の 住[す]み心地[ごこち] は いかが です か。: How do you like living in your new house?
  近郊:
    - outskirts | pinggiran kota | မြို့အနီးတစ်ဝိုက်
    - 東京[とうきょう] の 近郊[きんこう] で 中古[ちゅうこ] の 家[いえ] を 探[さが]して いる。: We are looking for a second-hand house on the outskirts of Tokyo.
  芝:
    - turf; lawn grass | rumput halaman | မြက်ခင်းမြက်
    - 日曜日[にちようび] に 庭[にわ] の 芝[しば] を 刈[か]った。: On Sunday I mowed the grass in the garden.
  解体:
    - dismantling | pembongkaran | တစ်စစီ ဖြုတ်ဖျက်ခြင်း
    - 古[ふる]い 倉庫[そうこ] の 解体[かいたい] に 百万円[ひゃくまんえん] かかった。: Dismantling the old storehouse cost a million yen.
  撤去:
    - clearing away | penyingkiran (benda) | ဖယ်ရှားရှင်းလင်းခြင်း
    - 道[みち] に 放置[ほうち]された 自転車[じてんしゃ] は 撤去[てっきょ]されます。: Bicycles left in the street will be cleared away.
  相場:
    - going rate | harga pasaran | ပေါက်ဈေး
    - この 辺[へん] の 家賃[やちん] の 相場[そうば] は 六万円[ろくまんえん] くらい だ。: The going rate for rent round here is about sixty thousand yen.
  側面:
    - side; aspect | sisi | ဘေးဘက်; ရှုထောင့်
    - 建物[たてもの] の 側面[そくめん] に 非常[ひじょう] 階段[かいだん] が ある。: There is a fire escape on the side of the building.
  鑑定:
    - expert appraisal | penaksiran ahli | ကျွမ်းကျင်သူ အကဲဖြတ်ခြင်း
    - 土地[とち] の 価値[かち] を 専門家[せんもんか] に 鑑定[かんてい]して もらった。: I had an expert appraise the value of the land.
  宿舎:
    - lodgings | mes; penginapan | တည်းခိုဆောင်
    - 工事[こうじ] の 間[あいだ]、作業員[さぎょういん] は 近[ちか]く の 宿舎[しゅくしゃ] に 泊[と]まる。: During the work, the crew stay in lodgings nearby.
  亀裂:
    - fissure; rift | rekahan; keretakan | အက်ကွဲကြောင်းကြီး
    - 地震[じしん] で 道路[どうろ] に 深[ふか]い 亀裂[きれつ] が 入[はい]った。: The earthquake opened a deep fissure in the road.
  着工:
    - start of construction | mulai pembangunan | ဆောက်လုပ်ရေး စတင်ခြင်း
    - 四月[しがつ] に 着工[ちゃっこう]して、秋[あき] には 完成[かんせい]する 予定[よてい] だ。: Construction starts in April and should be finished by autumn.
  近隣:
    - neighbourhood | lingkungan sekitar | အနီးအနား ပတ်ဝန်းကျင်
    - 工事[こうじ] の 前[まえ] に 近隣[きんりん] の 住民[じゅうみん] に あいさつ を した。: Before the work began, we called on the neighbourhood's residents.
  閉鎖:
    - closing down | penutupan | ပိတ်သိမ်းခြင်း
    - 工場[こうじょう] が 閉鎖[へいさ]されて、空[あ]き家[や] が 増[ふ]えた。: Since the factory closed down, there are more empty houses.
  棟:
    - roof ridge; building | bubungan; bangunan | ခေါင်တိုင်; အဆောင်
    - 台風[たいふう] で 屋根[やね] の 棟[むね] が 壊[こわ]れた。: The typhoon damaged the ridge of the roof.
  丈:
    - length; height | panjang; tinggi | အရပ်; အလျား
    - この カーテン は 窓[まど] に 対[たい]して 丈[たけ] が 短[みじか]い。: These curtains are too short in length for the window.
  配置:
    - arrangement; placing | tata letak | နေရာချထားမှု
    - 家具[かぐ] の 配置[はいち] を 変[か]えたら、部屋[へや] が 広[ひろ]く 見[み]える。: With the furniture rearranged, the room looks bigger.
  土台:
    - foundation | fondasi | အောက်ခံ အုတ်မြစ်
    - 土台[どだい] が しっかり して いれば、家[いえ] は 百年[ひゃくねん] もつ。: If the foundation is sound, a house lasts a hundred years.
  溝:
    - ditch; groove | parit; alur | မြောင်း
    - 家[いえ] の 前[まえ] の 溝[みぞ] に 落[お]ち葉[ば] が 詰[つ]まって いる。: The ditch in front of the house is clogged with fallen leaves.
  囲碁:
    - the game of go | permainan igo | ဂိုး ကစားနည်း
    - 祖父[そふ] は 毎日[まいにち] この 部屋[へや] で 友人[ゆうじん] と 囲碁[いご] を 楽[たの]しんだ。: My grandfather enjoyed go with a friend in this room every day.
  扉:
    - hinged door | daun pintu | တံခါးရွက်
    - 重[おも]い 扉[とびら] を 押[お]す と、広[ひろ]い 玄関[げんかん] が 現[あらわ]れた。: I pushed the heavy door, and a wide entrance hall appeared.
  装飾:
    - ornament | hiasan | အလှဆင်မှု
    - 柱[はしら] には 花[はな] の 装飾[そうしょく] が 施[ほどこ]されて いる。: The pillars are decorated with flower ornament.
  手元:
    - at hand | di tangan; dekat tangan | လက်ထဲ; လက်တစ်ကမ်း
    - 家[いえ] を 買[か]ったら、手元[てもと] に お金[かね] が 残[のこ]らなかった。: After buying the house, I had no money left at hand.
  屋敷:
    - mansion with grounds | rumah besar berpekarangan | ခြံဝင်းနှင့် အိမ်ကြီး
    - この 町[まち] には 武士[ぶし] の 屋敷[やしき] が 残[のこ]って いる。: Samurai mansions survive in this town.
  分譲:
    - selling in lots | penjualan per unit | အကွက်ခွဲ ရောင်းချခြင်း
    - 駅前[えきまえ] の マンション は 賃貸[ちんたい] ではなく 分譲[ぶんじょう] だ。: The flats by the station are for sale, not for rent.
  塀:
    - boundary wall | pagar tembok | တံတိုင်း
    - 猫[ねこ] の モチ が 塀[へい] の 上[うえ] で 昼寝[ひるね] を して いる。: Mochi the cat is napping on top of the wall.
  区画:
    - plot; block | kaveling | မြေကွက်
    - 南[みなみ] 向[む]き の 区画[くかく] から 先[さき] に 売[う]れて いく。: The south-facing plots sell first.
  塗装:
    - paintwork | pengecatan | ဆေးသုတ်ခြင်း
    - 外[そと] の 壁[かべ] は 十年[じゅうねん] ごと に 塗装[とそう]して いる。: We have the outside walls painted every ten years.
  補強:
    - reinforcement | penguatan | အားဖြည့်ခြင်း
    - 地震[じしん] に 備[そな]えて、柱[はしら] を 金具[かなぐ] で 補強[ほきょう]した。: We reinforced the pillars with metal fittings against earthquakes.
  改修:
    - refurbishment; repair works | perbaikan (bangunan) | ပြုပြင်မွမ်းမံခြင်း
    - 体育館[たいいくかん] は 改修[かいしゅう] 工事[こうじ] の ため 使[つか]えません。: The gym is closed for refurbishment.
  我が家:
    - our home | rumah kami | ကိုယ့်အိမ်
    - 狭[せま]くて も、やはり 我[わ]が家[や] が 一番[いちばん] 落[お]ち着[つ]く。: Small as it is, our own home is where I feel most at ease.
  到底:
    - (not) possibly | mustahil; bagaimanapun (tidak) | ဘယ်လိုမှ (မ…)
    - 私[わたし] の 給料[きゅうりょう] では、こんな 家[いえ] は 到底[とうてい] 買[か]えない。: On my pay I could not possibly buy a house like this.
  傾斜:
    - slope; tilt | kemiringan | စောင်းခြင်း
    - 床[ゆか] に 傾斜[けいしゃ] が あって、ボール が 転[ころ]がる。: The floor has a tilt, and a ball will roll across it.
  改築:
    - rebuilding | pembangunan ulang | ပြန်ပြင်ဆောက်ခြင်း
    - 親[おや] と 住[す]む ため に、実家[じっか] を 改築[かいちく]した。: We rebuilt the family house so as to live with my parents.
  隣接:
    - adjoining | bersebelahan | ကပ်လျက်ရှိခြင်း
    - 公園[こうえん] に 隣接[りんせつ]した 土地[とち] は 人気[にんき] が ある。: Land adjoining a park is popular.
  ひび:
    - hairline crack | retak halus | အက်ကြောင်း
    - 窓[まど] ガラス に 細[ほそ]い ひび が 入[はい]って いる。: There is a thin crack in the window pane.
  外観:
    - exterior appearance | tampak luar | အပြင်ပန်း သွင်ပြင်
    - 外観[がいかん] は 古[ふる]い が、中[なか] は 新築[しんちく] の よう だ。: The exterior is old, but inside it is like new.
  施工:
    - carrying out building work | pengerjaan konstruksi | ဆောက်လုပ်ရေး အကောင်အထည်ဖော်ခြင်း
    - 設計[せっけい] から 施工[せこう] まで、同[おな]じ 会社[かいしゃ] に 頼[たの]んだ。: We used the same firm for everything from design to building.
  水槽:
    - water tank | tangki air; akuarium | ရေကန်; ငါးကန်
    - 居間[いま] の 水槽[すいそう] で 金魚[きんぎょ] を 飼[か]って いる。: We keep goldfish in a tank in the living room.
  地主:
    - landowner | pemilik tanah | မြေပိုင်ရှင်
    - 地主[じぬし] から 土地[とち] を 借[か]りて 家[いえ] を 建[た]てた。: We leased land from the landowner and built a house.
  心地:
    - sensation; feeling | rasa; perasaan | ခံစားမှု
    - 新[あたら]しい 畳[たたみ] に 寝転[ねころ]ぶ と、夢[ゆめ] の よう な 心地[ここち] が する。: Lying on new tatami feels like a dream.
  じめじめ:
    - damp; clammy | lembap | စိုထိုင်းထိုင်း
    - 北[きた] の 部屋[へや] は 日[ひ] が 当[あ]たらず、じめじめ して いる。: The north room gets no sun and is damp.
  垣根:
    - hedge; garden fence | pagar tanaman | ခြံစည်းရိုး
    - 垣根[かきね] の 向[む]こう から、隣[となり] の 人[ひと] が 野菜[やさい] を くれた。: My neighbour passed me some vegetables over the hedge.
  登記:
    - legal registration | pendaftaran hak | ပိုင်ဆိုင်မှု မှတ်ပုံတင်ခြင်း
    - この 土地[とち] は 祖父[そふ] の 名前[なまえ] で 登記[とうき]されて いる。: This land is registered in my grandfather's name.
  亭主:
    - husband; master of the house | suami; tuan rumah | အိမ့်ဦးနတ်; အိမ်ရှင်
    - この 棚[たな] は、亡[な]くなった 亭主[ていしゅ] が 作[つく]った もの だ よ。: My late husband made this shelf, you know.
  漏らす:
    - to let out; to leak | membocorkan | ပေါက်ကြားစေသည်
    - この 壁[かべ] は ピアノ の 音[おと] を 外[そと] に 漏[も]らさない。: These walls do not let the sound of the piano out.
  書斎:
    - study (room) | ruang kerja | စာကြည့်ခန်း
    - 父[ちち] は 夕食[ゆうしょく] の 後[あと]、書斎[しょさい] で 本[ほん] を 読[よ]む。: After dinner my father reads in his study.
  密集:
    - crowding together | berdempetan | ပြွတ်သိပ်နေခြင်း
    - 木造[もくぞう] の 家[いえ] が 密集[みっしゅう]した 地域[ちいき] は 火事[かじ] に 弱[よわ]い。: Areas where wooden houses are crowded together are vulnerable to fire.
  コンクリート:
    - concrete | beton | ကွန်ကရစ်
    - コンクリート が 固[かた]まる まで、上[うえ] を 歩[ある]かないで ください。: Do not walk on the concrete until it has set.
  和風:
    - Japanese-style | gaya Jepang | ဂျပန်ပုံစံ
    - 池[いけ] と 石[いし] の ある 和風[わふう] の 庭[にわ] に したい。: I want a Japanese-style garden with a pond and rocks.
  舗装:
    - paving | pengaspalan | လမ်းခင်းခြင်း
    - 家[いえ] まで の 道[みち] は 舗装[ほそう]されて おらず、雨[あめ] の 日[ひ] は 泥[どろ] だらけ だ。: The road to the house is unpaved and all mud on rainy days.
  リフォーム:
    - home renovation | renovasi rumah | အိမ်ပြင်ဆင်ခြင်း
    - 台所[だいどころ] と 風呂[ふろ] だけ リフォーム した。: We renovated just the kitchen and the bathroom.
  窮屈:
    - cramped; constrained | sempit; sesak | ကျဉ်းကျပ်သော
    - 子供[こども] が 大[おお]きく なって、この 部屋[へや] も 窮屈[きゅうくつ] に なった。: Now that the children are bigger, this flat has become cramped.
  囲う:
    - to fence in | memagari | ကာရံသည်
    - 動物[どうぶつ] が 入[はい]らない よう に、畑[はたけ] を 網[あみ] で 囲[かこ]った。: We fenced the field with netting to keep animals out.
  坪:
    - tsubo (3.3 square metres) | tsubo (3,3 meter persegi) | ဆုဘို (၃.၃ စတုရန်းမီတာ)
    - この 辺[へん] の 土地[とち] は 坪[つぼ] あたり 四十万円[よんじゅうまんえん] だ。: Land round here is 400,000 yen per tsubo.
  インテリア:
    - interior decor | dekorasi ruangan | အိမ်တွင်း အပြင်အဆင်
    - 部屋[へや] の インテリア を 白[しろ] と 茶色[ちゃいろ] で そろえた。: I did the room's decor all in white and brown.
  凹凸:
    - unevenness | tidak rata | အဖုအထစ်
    - 壁[かべ] の 凹凸[おうとつ] を なくして から ペンキ を 塗[ぬ]る。: Smooth out the unevenness of the wall before painting.
  悪臭:
    - stench | bau busuk | အနံ့ဆိုး
    - 台所[だいどころ] の 流[なが]し から 悪臭[あくしゅう] が する。: There is a stench coming from the kitchen sink.
  散らばる:
    - to be scattered | berserakan | ပြန့်ကျဲနေသည်
    - 割[わ]れた ガラス が 床[ゆか] に 散[ち]らばって いた。: Broken glass lay scattered on the floor.
  堅固:
    - solid; impregnable | kukuh | ခိုင်ခံ့သော
    - 城[しろ] は 堅固[けんご] な 石[いし] の 壁[かべ] に 守[まも]られて いる。: The castle is protected by solid stone walls.
  質素:
    - plain; frugal | bersahaja | ရိုးရိုးကုပ်ကုပ်
    - 社長[しゃちょう] な のに、質素[しっそ] な 家[いえ] に 住[す]んで いる。: Though a company president, she lives in a plain house.
  ひっそり:
    - hushed; quietly | sunyi senyap | တိတ်တိတ်ဆိတ်ဆိတ်
    - 住[す]む 人[ひと] の いない 家[いえ] は ひっそり と して いた。: The house, with nobody living in it, was hushed.
  構える:
    - to set up (a home, shop); to get ready | mendirikan; bersiap | အခြေချတည်ထောင်သည်; အသင့်ပြင်သည်
    - いつか この 通[とお]り に 自分[じぶん] の 店[みせ] を 構[かま]えたい。: One day I want to set up my own shop on this street.
  邸宅:
    - grand residence | kediaman mewah | ဂေဟာကြီး
    - 丘[おか] の 上[うえ] には プール 付[つ]き の 邸宅[ていたく] が 並[なら]ぶ。: Grand residences with pools line the top of the hill.
  高架:
    - elevated (track, road) | layang (rel, jalan) | မိုးပျံ (လမ်း)
    - 線路[せんろ] が 高架[こうか] に なって、踏切[ふみきり] が なくなった。: The railway was elevated, and the level crossings have gone.
  繕う:
    - to mend; to patch up | menambal | ဖာထေးသည်
    - 祖母[そぼ] は 破[やぶ]れた 座布団[ざぶとん] を 丁寧[ていねい] に 繕[つくろ]った。: My grandmother carefully mended the torn cushion.
  本棚:
    - bookshelf | rak buku | စာအုပ်စင်
    - 倒[たお]れない よう に、本棚[ほんだな] を 壁[かべ] に 固定[こてい]した。: I fixed the bookshelf to the wall so that it would not topple.
  耐震:
    - earthquake resistance | tahan gempa | ငလျင်ဒဏ်ခံ
    - この 家[いえ] は 今[いま] の 耐震[たいしん] 基準[きじゅん] を 満[み]たして いない。: This house does not meet today's earthquake standards.
  申し分ない:
    - faultless; ideal | tanpa cela | ပြောစရာမရှိအောင် ကောင်းသော
    - 日当[ひあ]たり も 広[ひろ]さ も 申[もう]し分[ぶん]ない。: The sunlight and the size both leave nothing to be desired.
  ふすま:
    - papered sliding door | pintu geser kertas tebal | စက္ကူကပ် ဘေးဆွဲတံခါး
    - ふすま を 外[はず]せば、二[ふた]つ の 和室[わしつ] が 一[ひと]つ に なる。: Take out the sliding doors and the two tatami rooms become one.
  花瓶:
    - vase | vas bunga | ပန်းအိုး
    - 庭[にわ] の 花[はな] を 切[き]って、玄関[げんかん] の 花瓶[かびん] に 生[い]けた。: I cut flowers from the garden and put them in the vase in the hall.
  据え付ける:
    - to install (in place) | memasang (tetap) | အသေတပ်ဆင်သည်
    - 台所[だいどころ] に 大型[おおがた] の オーブン を 据[す]え付[つ]けた。: We installed a large oven in the kitchen.
  抵当:
    - mortgage; security | agunan | အပေါင်ပစ္စည်း
    - 家[いえ] を 抵当[ていとう] に 入[い]れて、銀行[ぎんこう] から お金[かね] を 借[か]りた。: I put the house up as security and borrowed from the bank.
  がっしり:
    - sturdily built | kekar; kokoh | တောင့်တောင့်တင်းတင်း
    - 太[ふと]くて がっしり した 柱[はしら] が 屋根[やね] を 支[ささ]えて いる。: Thick, sturdy pillars hold up the roof.
  重宝:
    - coming in handy | sangat berguna | အသုံးတည့်ခြင်း
    - 階段[かいだん] の 下[した] の 物置[ものおき] は、とても 重宝[ちょうほう]して いる。: The cupboard under the stairs comes in very handy.
  閑静:
    - quiet (of an area) | tenang (lingkungan) | ဆိတ်ငြိမ်သော
    - 駅[えき] から 少[すこ]し 離[はな]れた 閑静[かんせい] な 住宅街[じゅうたくがい] に 住[す]んで いる。: I live in a quiet residential area a little way from the station.
  月賦:
    - monthly instalments | cicilan bulanan | လစဉ် အရစ်ကျ
    - 祖父[そふ] は 初[はじ]めて の テレビ を 月賦[げっぷ] で 買[か]った そう だ。: I hear my grandfather bought his first television in monthly instalments.
  ゴキブリ:
    - cockroach | kecoak | ပိုးဟပ်
    - 冷蔵庫[れいぞうこ] の 下[した] から ゴキブリ が 出[で]て きた。: A cockroach came out from under the fridge.
  取り壊す:
    - to pull down | merobohkan | ဖြိုဖျက်သည်
    - 古[ふる]い アパート を 取[と]り壊[こわ]して、駐車場[ちゅうしゃじょう] に する。: They are pulling down the old flats to make a car park.
  雨漏り:
    - leak in the roof | atap bocor | မိုးယိုခြင်း
    - 雨漏[あまも]り が する ので、廊下[ろうか] に バケツ を 置[お]いた。: The roof leaks, so I put a bucket in the corridor.
  柵:
    - railing; fence | pagar jeruji | ဝင်းထရံ; လက်ရန်း
    - 子供[こども] が 落[お]ちない よう に、池[いけ] の 周[まわ]り に 柵[さく] を 作[つく]った。: We built a railing round the pond so that children would not fall in.
  殺風景:
    - bare; bleak | kosong dan hambar | ခြောက်သွေ့ ပျင်းရိဖွယ်
    - ベッド しか ない 殺風景[さっぷうけい] な 部屋[へや] に 絵[え] を 飾[かざ]った。: I hung a picture in the bare room, which had only a bed.
  オーナー:
    - owner | pemilik | ပိုင်ရှင်
    - ビル の オーナー が 変[か]わって、家賃[やちん] が 上[あ]がった。: The building has a new owner, and the rent has gone up.
  隙:
    - unguarded moment; opening | celah; saat lengah | အလစ်; ဟာကွက်
    - ドア を 開[あ]けた 隙[すき] に、猫[ねこ] が 外[そと] へ 逃[に]げた。: The cat slipped out in the moment I had the door open.
  朽ちる:
    - to rot away | lapuk | ဆွေးမြည့်သည်
    - 雨[あめ] に ぬれ続[つづ]けて、木[き] の 階段[かいだん] が 朽[く]ちて いる。: Soaked by rain year after year, the wooden steps have rotted.
  こたつ:
    - heated table with a quilt | meja berpenghangat | စောင်အုပ် အပူပေးစားပွဲ
    - 冬[ふゆ] は こたつ に 入[はい]る と、もう 出[で]られない。: In winter, once I get under the heated table I can't get out.
  頭金:
    - down payment | uang muka | စရန် ကနဦးပေးငွေ
    - 頭金[あたまきん] を 三百万円[さんびゃくまんえん] 払[はら]って、残[のこ]り は ローン に した。: We made a down payment of three million yen and borrowed the rest.
  かさばる:
    - to be bulky | memakan tempat | နေရာယူလွန်းသည်
    - 冬[ふゆ] の 布団[ふとん] は かさばって、押[お]し入[い]れ に 入[はい]らない。: Winter bedding is bulky and won't fit in the closet.
  老朽化:
    - becoming dilapidated | menua dan rusak | အိုမင်းယိုယွင်းခြင်း
    - 橋[はし] の 老朽化[ろうきゅうか] が 進[すす]み、通行[つうこう] 禁止[きんし] に なった。: The bridge has become so dilapidated that it is closed to traffic.
  みすぼらしい:
    - shabby | lusuh; kumuh | စုတ်ချာသော
    - みすぼらしい 小屋[こや] が、すてき な カフェ に 生[う]まれ変[か]わった。: A shabby hut has been reborn as a lovely café.
kanji:
  愉:
    - pleasure | kesenangan | ပျော်ရွှင်
    - In a <tent> under the <moon>, slicing fruit with a <knife>, your <heart> fills with <pleasure>.
  芝:
    - turf | rumput halaman | မြက်ခင်း
    - The short <grass> on both sides of the <winding path> is <turf>.
  鑑:
    - appraise | menaksir | အကဲဖြတ်
    - Those who <oversee> the <gold> must know how to <appraise>.
  舎:
    - lodge | pondok | အဆောင်
    - A <person> heaps up <soil> and leaves a <mouth> for a door, and has a <lodge>.
  亀:
    - turtle | kura-kura | လိပ်
    - A <crouching figure> basks in <sun> after <sun>, with a tail like a <hook>. It is a <turtle>.
  隣:
    - next door | sebelah | အိမ်နီးချင်း
    - Across the <hill> come <dancing feet> and the smell of <rice>. There is a party <next door>.
  鎖:
    - chain | rantai | သံကြိုး
    - Link one <small> <shell> to the next with <gold>, and you have a <chain>.
  棟:
    - ridgepole | bubungan | ခေါင်တိုင်
    - The longest <tree> is laid along the roof, pointing <east>, as the <ridgepole>.
  丈:
    - height | tinggi | အရပ်
    - The tailor holds the cloth in his <left hand> and cuts with <shears> to match your <height>.
  溝:
    - ditch | parit | မြောင်း
    - So that <water> drains away from the <scaffold>, dig a <ditch>.
  碁:
    - game of go | permainan igo | ဂိုးကစားနည်း
    - Rule lines on a <winnowing tray> and set down one <stone> after another for a <game of go>.
  扉:
    - door leaf | daun pintu | တံခါးရွက်
    - It is a double <door>, and you always push the <wrong> <door leaf>.
  飾:
    - decorate | menghias | အလှဆင်
    - Lay <food> on <one> fine <cloth>, with a <slash> of sauce to <decorate>.
  敷:
    - spread out | menghamparkan | ခင်း
    - With a <cane> the farmer points in each <direction> where a <rice shoot> mat is to be <spread out>.
  塀:
    - wall | tembok | တံတိုင်း
    - To hide his <lying body> from a nosy <pair> of neighbours, the sunbather piles <soil> into a <wall>.
  槽:
    - tub | bak | ရေစည်
    - The <sergeant> hollows out a <tree> to make himself a <tub>.
  漏:
    - leak | bocor | ယိုစိမ့်
    - When <rain> falls, <water> drips on your <lying body>. The roof has a <leak>.
  斎:
    - purify | menyucikan diri | သန့်စင်
    - Monks wash <in unison> in a quiet room to <show> how to <purify>.
  屈:
    - stoop | membungkuk | ကုန်း
    - To <go out> of the tent past a <lying body>, you have to <stoop>.
  坪:
    - tsubo | tsubo | ဆုဘို
    - Make the <soil> <flat> for two tatami mats, and you have one <tsubo>.
  凹:
    - concave | cekung | ခွက်
    - A block with a notch pressed into its top is <concave>.
  凸:
    - convex | cembung | ခုံး
    - A block with a bump sticking out of its top is <convex>.
  臭:
    - stink | bau | နံစော်
    - When your own <self> notices it, it must be a <big> <stink>.
  邸:
    - residence | kediaman | ဂေဟာ
    - The <clan> owns the number <one> house in <town>, a grand <residence>.
  架:
    - span | merentangkan | ခင်းဖြတ်
    - Keep going, <add> one more <tree> trunk, and the river is yours to <span>.
  繕:
    - mend | menambal | ဖာထေး
    - With a needle and <thread>, it is a <virtue> to <mend>.
  棚:
    - shelf | rak | စင်
    - Cut a <tree> into planks and fix them in rows, like <moon> beside <moon>, each one a <shelf>.
  耐:
    - endure | tahan | ခံနိုင်
    - They pull out your <beard> an <inch> at a time, and you <endure>.
  瓶:
    - bottle | botol | ပုလင်း
    - The potter fires a <pair> of vessels from <roof tile> clay, a jar and a <bottle>.
  抵:
    - resist | menahan | ခုခံ
    - The whole <clan> holds out a <hand> as <one>, ready to <resist>.
  閑:
    - quiet | sepi | ဆိတ်ငြိမ်
    - So few visitors come that a <tree> has grown in the <gate>. It is very <quiet>.
  賦:
    - levy | pungutan | ကောက်ခံငွေ
    - Men trained in <martial arts> call each month for your <shell> money. It is the <levy>.
  柵:
    - railing | pagar jeruji | ဝင်းထရံ
    - Stand strips of <tree> in a row, like the spines of <volume> after volume, to make a <railing>.
  隙:
    - gap | celah | ကြားပေါက်
    - Between one <hill> and the next, <small> above and <small> below, the <sun> peeps through a <gap>.
  朽:
    - decay | lapuk | ဆွေးမြည့်
    - Of the great <tree> only a <bent twig> is left, after years of <decay>.
grammar:
  to-ii-to-ii:
    means: both … and …, in every respect | baik … maupun … (semuanya) | …ကြည့်ကြည့် …ကြည့်ကြည့်
    forms: いい
    formation: noun + と いい, twice, + an overall judgement
    explain: と いい 〜と いい picks two features of one thing as evidence, and then passes a verdict on the whole. It implies that any other feature would show the same. The verdict may be praise or criticism.
    mistake:
      wrong: 日曜日[にちようび] は 掃除[そうじ] と いい 洗濯[せんたく] と いい、しました。
      right: 日曜日[にちようび] は 掃除[そうじ] や 洗濯[せんたく] を しました。
      why: The pattern must lead to a judgement. It does not simply list things.
    neighbour:
      〜で あれ 〜で あれ: で あれ says that either case makes no difference. と いい gives both as proof of your verdict.
    examples:
      - 広[ひろ]さ <と いい> 日当[ひあ]たり と いい、申[もう]し分[ぶん]ない 部屋[へや] だ。: In size and in sunlight alike, it is an ideal room.
      - 門[もん] <と いい> 庭[にわ] と いい、実[じつ] に 立派[りっぱ] な 屋敷[やしき] だ。: From the gate to the garden, it is a truly splendid mansion.
      - 壁[かべ] の ひび <と いい> 床[ゆか] の 傾斜[けいしゃ] と いい、この 家[いえ] は 危[あぶ]ない。: What with the cracked walls and the tilting floor, this house is unsafe.
    exercises:
      - choose:
          色[いろ] と いい 形[かたち] <と いい>、見事[みごと] な 花瓶[かびん] だ。: In both colour and shape, it is a superb vase.
        wrong:
          と いえば: と いえば raises a topic and does not complete the pair.
          なり: なり offers a choice and does not pair with と いい.
      - choose:
          外観[がいかん] と いい インテリア と いい、<趣味[しゅみ] が いい>。: Outside and in, it is in good taste.
        wrong:
          どちら か 選[えら]んで ください: A request to choose would need なり.
          写真[しゃしん] を 撮[と]ろう: An intention is not a judgement.
      - spot:
          場所[ばしょ] と <いい> 値段[ねだん] と いい、理想的[りそうてき] だ。: In both location and price, it is ideal.
        error: いう
        why: Both halves use と いい.
      - order:
          <柱[はしら] と いい / 土台[どだい] / と / いい>、がっしり して いる。: Pillars and foundation alike, it is sturdily built.
  mamire:
    means: smeared all over with | berlumuran | …တွေ ပေကျံနေ
    forms: まみれ
    formation: noun + まみれ (に なる, の + noun)
    explain: まみれ says that a surface is coated with something dirty or sticky, such as mud, sweat, dust or blood. It is not used for things that are merely numerous. 借金[しゃっきん] まみれ is a common figurative use.
    mistake:
      wrong: この 作文[さくぶん] は 間違[まちが]い まみれ だ。
      right: この 作文[さくぶん] は 間違[まちが]い だらけ だ。
      why: Mistakes do not stick to a surface, so they take だらけ.
    neighbour:
      〜だらけ: だらけ means "full of" anything unwanted. まみれ needs something that clings.
    examples:
      - 溝[みぞ] の 掃除[そうじ] で 全身[ぜんしん] 泥[どろ] <まみれ> に なった。: I got covered in mud from head to toe cleaning the ditch.
      - 書斎[しょさい] から ほこり <まみれ> の アルバム が 出[で]て きた。: A dust-covered album turned up in the study.
      - 職人[しょくにん] たち は 汗[あせ] <まみれ> で 屋根[やね] を 直[なお]して いる。: Drenched in sweat, the workmen are mending the roof.
    exercises:
      - choose:
          換気扇[かんきせん] が 油[あぶら] <まみれ> だ。: The extractor fan is coated in grease.
        wrong:
          気味[ぎみ]: 気味[ぎみ] means "a touch of" a condition.
          がち: がち means "prone to".
      - choose:
          壁[かべ] を 塗[ぬ]ったら、手[て] が ペンキ <まみれ> に なった。: Painting the wall left my hands smeared with paint.
        wrong:
          抜[ぬ]き: 抜[ぬ]き means "without".
          向[む]き: 向[む]き means "suited to".
      - spot:
          砂[すな] まみれ <の> 靴[くつ] で 上[あ]がらないで。: Don't come in with those sand-covered shoes.
        error: に
        why: Before a noun, まみれ takes の.
      - order:
          床下[ゆかした] から <泥[どろ] / まみれ / の / 猫[ねこ]> が 出[で]て きた。: A cat covered in mud came out from under the floor.
  nara-madashimo:
    means: … would be one thing, but | kalau … masih mending, tetapi | …ဆိုရင် တော်သေးတယ်၊ ဒါပေမဲ့
    forms: まだしも
    formation: noun or plain form + なら まだしも; noun + は まだしも
    explain: なら まだしも names a milder case that you could just about accept, in order to complain that the real case is worse. The tolerable case always comes first.
    mistake:
      wrong: 毎晩[まいばん] なら まだしも、一度[いちど] だけ 騒[さわ]ぐ の は 許[ゆる]せない。
      right: 一度[いちど] だけ なら まだしも、毎晩[まいばん] 騒[さわ]ぐ の は 許[ゆる]せない。
      why: The milder case goes before なら まだしも.
    neighbour:
      〜は ともかく: は ともかく sets a point aside without judging it. なら まだしも ranks it as the lesser evil.
    examples:
      - 小[ちい]さな ひび <なら まだしも>、これ ほど の 亀裂[きれつ] は 放置[ほうち]できない。: A small crack would be one thing, but a fissure like this cannot be left.
      - 狭[せま]い だけ <なら まだしも>、悪臭[あくしゅう] まで する。: If it were only cramped I could bear it, but it stinks as well.
      - 昼間[ひるま] <なら まだしも>、夜中[よなか] に 工事[こうじ] を する なんて 非常識[ひじょうしき] だ。: Daytime would be one thing, but doing building work at midnight is outrageous.
    exercises:
      - choose:
          新築[しんちく] <なら まだしも>、この 古[ふる]さ で 家賃[やちん] 十万円[じゅうまんえん] は 高[たか]い。: For a new building it would be one thing, but 100,000 yen for a place this old is steep.
        wrong:
          だけ あって: だけ あって says that it really is new, and shows it.
          ならでは: ならでは praises what is unique.
      - choose:
          ゴキブリ が 一匹[いっぴき] <なら まだしも>、五匹[ごひき] も 出[で]た。: One cockroach would have been bearable, but five appeared.
        wrong:
          に 限[かぎ]り: に 限[かぎ]り means "only in the case of".
          を もって: を もって means "by means of".
      - spot:
          五分[ごふん] <なら> まだしも、駅[えき] まで 四十分[よんじゅっぷん] も 歩[ある]けない。: Five minutes would be one thing, but I can't walk forty to the station.
        error: ので
        why: The milder case is only supposed, so it takes なら.
      - order:
          <古[ふる]い / だけ / なら / まだしも>、雨漏[あまも]り が する の は 困[こま]る。: Being merely old would be one thing, but a leaking roof is a problem.
  wa-oroka:
    means: let alone; not to mention | jangankan …, … pun | …မပြောနဲ့ …တောင်
    forms: おろか
    formation: noun + は おろか, + noun + も, さえ, すら or まで
    explain: は おろか dismisses the first item as going without saying, and stresses a more surprising second one. With a negative, the bigger thing comes first and the most basic one second. The tone is usually dismay.
    mistake:
      wrong: 自転車[じてんしゃ] は おろか、家[いえ] さえ 買[か]えない。
      right: 家[いえ] は おろか、自転車[じてんしゃ] さえ 買[か]えない。
      why: What is obviously out of reach comes first.
    neighbour:
      〜は もちろん: は もちろん is neutral and can lead to a request. は おろか shows dismay and cannot.
    examples:
      - この 家[いえ] には エアコン <は おろか>、風呂[ふろ] さえ ない。: This house has no bath, let alone air conditioning.
      - 頭金[あたまきん] <は おろか>、引[ひ]っ越[こ]し の 費用[ひよう] すら 手元[てもと] に ない。: I don't even have the cost of moving at hand, let alone a down payment.
      - 床[ゆか] <は おろか>、土台[どだい] まで 朽[く]ちて いた。: Not just the floor but even the foundation had rotted.
    exercises:
      - choose:
          改築[かいちく] <は おろか>、ふすま を 直[なお]す お金[かね] も ない。: We have no money to mend the sliding doors, let alone rebuild.
        wrong:
          に 限[かぎ]って: に 限[かぎ]って singles out one case.
          を 経[へ]て: を 経[へ]て means "after going through".
      - choose:
          隣[となり] の 人[ひと] の 名前[なまえ] は おろか、顔[かお] <さえ> 知[し]らない。: I don't even know my neighbour's face, let alone their name.
        wrong:
          しか: This would mean that the face is all you know.
          ずつ: ずつ means "each".
      - spot:
          車[くるま] <は> おろか、自転車[じてんしゃ] も 通[とお]れない 道[みち] だ。: It is a lane that a bicycle can't get down, let alone a car.
        error: が
        why: おろか follows は.
      - order:
          部屋[へや] が 狭[せま]くて、<ベッド / は / おろか / 机[つくえ] すら> 置[お]けない。: The room is so small that a desk won't fit, let alone a bed.
  to-kitara:
    means: as for (that exasperating …) | kalau soal … (keluhan) | …ဆိုရင်တော့လေ (ညည်းညူ)
    forms: きたら
    formation: noun + と きたら
    explain: と きたら brings up a person or thing close to you in order to complain about it. It is spoken and emotional, and often half affectionate. A neutral statement of fact cannot follow.
    mistake:
      wrong: 会議[かいぎ] と きたら、三時[さんじ] から で ございます。
      right: 会議[かいぎ] は 三時[さんじ] から で ございます。
      why: Plain information takes は. と きたら leads to a complaint.
    neighbour:
      〜と いえば: と いえば picks up a topic by association. と きたら picks it up with a sigh.
    examples:
      - うち の 亭主[ていしゅ] <と きたら>、電球[でんきゅう] 一[ひと]つ 替[か]えられない。: That husband of mine can't so much as change a light bulb.
      - この 扉[とびら] <と きたら>、開[あ]ける たび に ひどい 音[おと] が する。: This wretched door makes an awful noise every time it opens.
      - モチ <と きたら>、張[は]り替[か]えた ばかり の ふすま を もう 破[やぶ]った。: That Mochi has already torn the doors we just repapered.
    exercises:
      - choose:
          うち の 孫[まご] <と きたら>、一日[いちにち] 中[じゅう] こたつ から 出[で]ない。: That grandson of mine never leaves the heated table all day.
        wrong:
          に とって: に とって gives a viewpoint for a judgement.
          を もって: を もって means "by means of".
      - choose:
          あの オーナー と きたら、<何度[なんど] 頼[たの]んで も 直[なお]して くれない>。: That owner never fixes anything, however often I ask.
        wrong:
          どちら に お 住[す]まい です か: A polite question cannot follow と きたら.
          明日[あした] お 会[あ]い しましょう: An invitation cannot follow と きたら.
      - spot:
          今年[ことし] の 梅雨[つゆ] と <きたら>、じめじめ して たまらない。: This year's rainy season is unbearably damp.
        error: きても
        why: The complaining topic marker is fixed as と きたら.
      - order:
          <隣[となり] の / 犬[いぬ] / と / きたら>、朝[あさ] 四時[よじ] から ほえる んだ。: That dog next door starts barking at four in the morning.
passages:
  empty-house:
    title: The house nobody lived in | Rumah yang tak dihuni | ဘယ်သူမှ မနေတဲ့အိမ်
    lines:
      - ¶ 町[まち] の 近郊[きんこう] に、私[わたし] の 生[う]まれた 家[いえ] が ある。: On the outskirts of town stands the house where I was born.
      - 兄[あに] が 亡[な]くなって から 十年[じゅうねん]、住[す]む 人[ひと] は おろか、訪[たず]ねる 人[ひと] さえ なく、垣根[かきね] の 奥[おく] で ひっそり と 老朽化[ろうきゅうか]して いた。: In the ten years since my brother died it had had no visitors, let alone occupants, and was quietly decaying behind its hedge.
      - 傷[いた]む の が 家[いえ] だけ なら まだしも、ひび の 入[はい]った 塀[へい] は 通学路[つうがくろ] に 面[めん]して いる。: If only the house were at risk it would be one thing, but the cracked wall faces the road that children take to school.
      - 近隣[きんりん] に 迷惑[めいわく] を かける 前[まえ] に 取[と]り壊[こわ]そう と、私[わたし] は 大工[だいく] さん を 呼[よ]んだ。: Meaning to pull the place down before it troubled the neighbours, I called a carpenter.
      - ¶ ところが、床下[ゆかした] から ほこり まみれ で 出[で]て きた 大工[だいく] さん は、「これ を 壊[こわ]す んです か」 と 言[い]う。: But when he came out from under the floor, covered in dust, he said, "You're going to knock this down?"
      - 「外観[がいかん] は みすぼらしい です が、柱[はしら] と いい 土台[どだい] と いい、申[もう]し分[ぶん]ない。今[いま] これ だけ の 木[き] は 到底[とうてい] 手[て] に 入[はい]りません よ」。: '"It looks shabby outside, but the pillars and the foundation are faultless. You couldn''t possibly get timber like this today."'
      - 雨漏[あまも]り を 直[なお]して 耐震[たいしん] の 補強[ほきょう] を する と、費用[ひよう] は 解体[かいたい] の 三倍[さんばい] に なる という。: Fixing the roof and reinforcing it against earthquakes, he said, would cost three times as much as demolition.
      - 七十[ななじゅう] を 過[す]ぎた 私[わたし] に、住[す]み もしない 家[いえ] に それ だけ 出[だ]す 理由[りゆう] は なかった。: Past seventy, I had no reason to spend that much on a house I would not even live in.
      - 孫[まご] の ケン と きたら、早[はや]く 売[う]って 旅行[りょこう] に でも 行[い]こう と 言[い]う ばかり で、相談[そうだん] の 相手[あいて] にも ならない。: As for that grandson of mine, all he says is that I should sell up quickly and take us on a trip, so he is no use to consult.
      - ¶ 気[き] が 変[か]わった の は、片付[かたづ]け を 手伝[てつだ]い に 来[き]た ミン さん が、台所[だいどころ] に 立[た]った まま 動[うご]かなく なった から だ。: What changed my mind was that Min, who had come to help clear up, stood in the kitchen and would not move.
      - ここ に 鍋[なべ] を 据[す]え付[つ]けて、ふすま を 外[はず]せば 二十人[にじゅうにん] は 座[すわ]れる、と 独[ひと]り言[ごと] を 言[い]って いる。: He was saying to himself that with the pots installed here and the sliding doors taken out, it would seat twenty.
      - 私[わたし] が 過去[かこ] しか 見[み]て いなかった 場所[ばしょ] に、この 人[ひと] は 未来[みらい] を 見[み]て いる の だった。: In a place where I had seen only the past, he was seeing the future.
      - ¶ 結局[けっきょく]、危[あぶ]ない 塀[へい] だけ を 撤去[てっきょ]し、家[いえ] は 改修[かいしゅう]して、相場[そうば] より 安[やす]く 貸[か]す こと に した。: In the end I decided to clear away only the dangerous wall, refurbish the house and let it below the going rate.
      - 家[いえ] は 古[ふる]く なる から 朽[く]ちる の ではなく、誰[だれ] にも 必要[ひつよう] と されなく なる から 朽[く]ちる の だろう。: I suppose a house rots not because it grows old, but because nobody needs it any more.
      - 着工[ちゃっこう] は 来月[らいげつ] で ある。: Work starts next month.
    questions:
      - ask: 筆者[ひっしゃ] が 初[はじ]め、家[いえ] を 壊[こわ]そう と した の は なぜ か。
        right: 周[まわ]り の 人[ひと] に 危険[きけん] が 及[およ]ぶ と 思[おも]った から
        wrong:
          - 柱[はしら] や 土台[どだい] が 腐[くさ]って いる と 言[い]われた から
          - 近所[きんじょ] の 人[ひと] から 苦情[くじょう] が 来[き]た から
          - 土地[とち] を 相場[そうば] より 高[たか]く 売[う]りたかった から
        evidence: 4
      - ask: 筆者[ひっしゃ] が 考[かんが]え を 変[か]えた 直接[ちょくせつ] の きっかけ は 何[なに] か。
        right: 家[いえ] の 使[つか]い道[みち] を 思[おも]い描[えが]く 人[ひと] を 見[み]た こと
        wrong:
          - 大工[だいく] に 木[き] の 質[しつ] を 褒[ほ]められた こと
          - 直[なお]す ほう が 壊[こわ]す より 安[やす]い と 知[し]った こと
          - 台所[だいどころ] で 兄[あに] と の 思[おも]い出[で] が よみがえった こと
        evidence: 10
      - ask: 家[いえ] は 結局[けっきょく] どう なる か。
        right: 塀[へい] を なくし、建物[たてもの] は 直[なお]して 貸[か]す
        wrong:
          - 塀[へい] を 直[なお]し、建物[たてもの] は そのまま 貸[か]す
          - 塀[へい] も 建物[たてもの] も 直[なお]して、筆者[ひっしゃ] が 住[す]む
          - 塀[へい] も 建物[たてもの] も 壊[こわ]して、土地[とち] を 貸[か]す
        evidence: 13
dialogues:
  viewing-a-house:
    title: Too cheap to be true | Terlalu murah | ဈေးပေါလွန်းတဲ့အိမ်
    scene: home
    lines:
      - (man) いかが です か。閑静[かんせい] な 場所[ばしょ] と いい、和風[わふう] の 庭[にわ] と いい、この 値段[ねだん] では まず 出[で]ません よ。: What do you think? With the quiet location and the Japanese garden, you will hardly find another at this price.
      - (emma) 確[たし]か に 相場[そうば] より 二割[にわり] も 安[やす]い です ね。インテリア も 新[あたら]しい し。: It is twenty per cent below the going rate, certainly. And the decor is new.
      - (man) 前[まえ] の オーナー が 去年[きょねん] リフォーム した んです。頭金[あたまきん] も 少[すく]なくて 済[す]みます。: The previous owner renovated it last year. And you would need only a small down payment.
      - (emma) ちょっと 失礼[しつれい]。この ビー玉[だま] を 床[ゆか] に 置[お]いて も いい です か。ほら、転[ころ]がって いきます。: Excuse me a moment. May I put this marble on the floor? Look, off it rolls.
      - (man) 古[ふる]い 家[いえ] です から、多少[たしょう] の 傾斜[けいしゃ] は ございます。: It is an old house, so there is a slight tilt.
      - (emma) この 部屋[へや] だけ なら まだしも、どの 部屋[へや] でも 北[きた] へ 転[ころ]がる んです。外[そと] の コンクリート にも 亀裂[きれつ] が ありました。土台[どだい] が 沈[しず]んで いません か。: Just this room would be one thing, but it rolls north in every room. There was a fissure in the concrete outside too. Isn't the foundation sinking?
      - (man) では、百万円[ひゃくまんえん] お 引[ひ]き する という こと で、いかが でしょう。: Then how would it be if we took a million yen off?
      - (emma) 値段[ねだん] の 話[はなし] は 後[あと] です。まず 専門家[せんもんか] に 内部[ないぶ] を 調[しら]べて もらって、補強[ほきょう]できる と 分[わ]かったら 考[かんが]えます。: Price comes later. First I'll have a specialist look inside the structure, and if it can be reinforced I'll think about it.
      - (man) 承知[しょうち]しました。あのう、ビー玉[だま] は いつも お 持[も]ち な んです か。: Very well. Um, do you always carry a marble?
      - (emma) エンジニア です から。安[やす]くて 正直[しょうじき] で、重宝[ちょうほう]します よ。: I'm an engineer. It's cheap and honest, and comes in very handy.
    questions:
      - ask: エマ さん が 最[もっと]も 心配[しんぱい]して いる こと は 何[なん] です か。
        right: 家[いえ] の 土台[どだい] が 下[さ]がって いる こと
        wrong:
          - 一[ひと]つ の 部屋[へや] の 床[ゆか] が 傷[いた]んで いる こと
          - 頭金[あたまきん] が 足[た]りない こと
          - 北[きた] の 部屋[へや] に 日[ひ] が 当[あ]たらない こと
        evidence: 6
      - ask: エマ さん は この 後[あと]、まず どう します か。
        right: 建物[たてもの] を 専門家[せんもんか] に 見[み]て もらう
        wrong:
          - 百万円[ひゃくまんえん] 安[やす]く して もらって 買[か]う
          - 前[まえ] の オーナー に 話[はなし] を 聞[き]く
          - すぐ に 補強[ほきょう] の 工事[こうじ] を 頼[たの]む
        evidence: 8
checked: 間[あいだ] 後[あと] 柵[さく] 三百万円[さんびゃくまんえん] 一匹[いっぴき] 四十分[よんじゅっぷん] 中[じゅう] 四時[よじ] 何[なん]
