words:
  資産:
    - assets | aset | ပိုင်ဆိုင်မှု
    - 土地[とち] も 建物[たてもの] も 会社[かいしゃ] の 資産[しさん] だ。: Both the land and the building are the company's assets.
  売れ行き:
    - how well something sells | tingkat penjualan | ရောင်းအား
    - 暑[あつ]い 日[ひ] は 冷[つめ]たい 麺[めん] の 売[う]れ行[ゆ]き が いい。: Cold noodles sell well on hot days.
  決算:
    - closing the accounts | tutup buku | နှစ်ချုပ် စာရင်းပိတ်ခြင်း
    - 三月[さんがつ] の 決算[けっさん] で、初[はじ]めて 黒字[くろじ] に なった。: When we closed the accounts in March, we were in the black for the first time.
  集計:
    - totalling up | rekapitulasi | စာရင်းပေါင်းချုပ်ခြင်း
    - 閉店[へいてん] 後[ご] に 一日[いちにち] の 売[う]り上[あ]げ を 集計[しゅうけい]する。: After closing we total up the day's takings.
  発足:
    - launch (of a body) | pembentukan | စတင်ဖွဲ့စည်းခြင်း
    - 外国人[がいこくじん] の 起業[きぎょう] を 支[ささ]える 会[かい] が 発足[ほっそく]した。: An association to help foreigners start businesses has been launched.
  創立:
    - founding (an institution) | pendirian (lembaga) | တည်ထောင်ခြင်း
    - この 学校[がっこう] は 百年[ひゃくねん] 前[まえ] に 創立[そうりつ]された。: This school was founded a hundred years ago.
  資本金:
    - company capital | modal perusahaan | ကုမ္ပဏီ မတည်ငွေ
    - 資本金[しほんきん] 五百万円[ごひゃくまんえん] で 会社[かいしゃ] を 作[つく]った。: I set up a company with a capital of five million yen.
  直面:
    - facing (a problem) | menghadapi | ရင်ဆိုင်ရခြင်း
    - 開店[かいてん]して すぐ、資金[しきん] の 問題[もんだい] に 直面[ちょくめん]した。: Right after opening we faced a problem with funds.
  試算:
    - trial calculation | hitungan perkiraan | ခန့်မှန်းတွက်ချက်ခြင်း
    - 毎月[まいつき] の 経費[けいひ] が いくら に なる か 試算[しさん]して みた。: I made a trial calculation of the monthly expenses.
  再建:
    - rebuilding | pembangunan kembali | ပြန်လည်ထူထောင်ခြင်း
    - 新[あたら]しい 社長[しゃちょう] は 赤字[あかじ] の 会社[かいしゃ] を 三年[さんねん] で 再建[さいけん]した。: The new president rebuilt the loss-making company in three years.
  利子:
    - interest (on money) | bunga (uang) | အတိုး
    - 借[か]りた お金[かね] に 利子[りし] を つけて 返[かえ]した。: I paid back the money I had borrowed, with interest.
  確立:
    - establishing firmly | memantapkan | ခိုင်မာအောင် တည်ဆောက်ခြင်း
    - 店[みせ] の 味[あじ] を 確立[かくりつ]する まで に 五年[ごねん] かかった。: It took five years to establish the restaurant's own flavour.
  厘:
    - 0.1 per cent; old tiny coin | 0,1 persen; koin kuno terkecil | ၀.၁ ရာခိုင်နှုန်း; ရှေးအကြွေစေ့ငယ်
    - 昔[むかし] は 円[えん] の 千分[せんぶん] の 一[いち] を 厘[りん] と 呼[よ]んだ。: In the old days a thousandth of a yen was called a rin.
  帳簿:
    - account book | buku kas | ငွေစာရင်းစာအုပ်
    - 収入[しゅうにゅう] と 支出[ししゅつ] は 毎日[まいにち] 帳簿[ちょうぼ] に つける。: I enter income and spending in the books every day.
  運営:
    - running (an organisation) | pengelolaan | စီမံလည်ပတ်ခြင်း
    - この 食堂[しょくどう] は 地域[ちいき] の 住民[じゅうみん] が 運営[うんえい]して いる。: This canteen is run by local residents.
  苦境:
    - hard times | keadaan sulit | ခက်ခဲတဲ့ အခြေအနေ
    - 材料[ざいりょう] の 値上[ねあ]がり で、多[おお]く の 店[みせ] が 苦境[くきょう] に 立[た]たされた。: Dearer ingredients have brought hard times to many restaurants.
  調達:
    - procuring; raising (funds) | pengadaan; penggalangan dana | ရှာဖွေစုဆောင်းခြင်း
    - 開店[かいてん] の 資金[しきん] は 銀行[ぎんこう] から 調達[ちょうたつ]する。: We will raise the opening funds from a bank.
  創業:
    - founding (a business) | pendirian usaha | လုပ်ငန်း စတင်တည်ထောင်ခြင်း
    - この そば屋[や] は 創業[そうぎょう] 以来[いらい]、味[あじ] を 変[か]えて いない。: This soba shop has not changed its recipe since it was founded.
  基金:
    - fund; endowment | dana khusus | ရန်ပုံငွေ
    - 寄付[きふ] を 集[あつ]めて、留学生[りゅうがくせい] の ため の 基金[ききん] を 作[つく]った。: They collected donations and set up a fund for overseas students.
  傘下:
    - under the umbrella of | di bawah naungan | လက်အောက်ခံ
    - その 店[みせ] は 大手[おおて] 企業[きぎょう] の 傘下[さんか] に 入[はい]った。: The shop came under the umbrella of a major company.
  出資:
    - putting up capital | penyertaan modal | ငွေရင်းထည့်ဝင်ခြင်း
    - 友人[ゆうじん] が 私[わたし] の 店[みせ] に 百万円[ひゃくまんえん] 出資[しゅっし]して くれた。: A friend put a million yen into my restaurant.
  好評:
    - good reception | sambutan baik | လူကြိုက်များခြင်း
    - 新[あたら]しい メニュー は 若[わか]い 客[きゃく] に 好評[こうひょう] だ。: The new menu has gone down well with young customers.
  累積:
    - piling up (of losses) | penumpukan (rugi) | ဆင့်ကဲ စုပုံလာခြင်း
    - 赤字[あかじ] が 累積[るいせき]して、一億円[いちおくえん] を 超[こ]えた。: The losses have piled up to over a hundred million yen.
  窮地:
    - tight corner | posisi terjepit | အကျဉ်းအကျပ်
    - 取引先[とりひきさき] が 倒産[とうさん]し、会社[かいしゃ] は 窮地[きゅうち] に 陥[おちい]った。: A client went bankrupt, and the firm found itself in a tight corner.
  存続:
    - continued existence | kelangsungan | ဆက်လက်တည်ရှိခြင်း
    - 後[あと] を 継[つ]ぐ 人[ひと] が なく、店[みせ] の 存続[そんぞく] が 危[あや]ぶまれて いる。: With no one to take over, the shop's survival is in doubt.
  常連:
    - regular customer | pelanggan tetap | အမြဲလာတဲ့ ဖောက်သည်
    - 常連[じょうれん] の 客[きゃく] は 「いつも の」 と しか 言[い]わない。: The regulars just say, "The usual."
  試行錯誤:
    - trial and error | coba-coba berulang | အမှားခံ စမ်းသပ်ခြင်း
    - 試行錯誤[しこうさくご] の 末[すえ]、スープ が 完成[かんせい]した。: After much trial and error, the soup was perfected.
  楽観:
    - optimism | optimisme | အကောင်းမြင်ခြင်း
    - 客[きゃく] は 増[ふ]えた が、まだ 楽観[らっかん] は できない。: We have more customers, but it is too soon for optimism.
  累計:
    - running total | jumlah kumulatif | ယနေ့အထိ စုစုပေါင်း
    - 開店[かいてん] から の 客[きゃく] の 数[かず] は 累計[るいけい] で 一万人[いちまんにん] に なる。: The running total of customers since we opened is ten thousand.
  蓄積:
    - building up (a store of) | akumulasi; penghimpunan | စုဆောင်းသိုမှီးခြင်း
    - 工場[こうじょう] で 蓄積[ちくせき]した 経験[けいけん] を 店[みせ] で 生[い]かしたい。: I want to use the experience I built up at the factory in my restaurant.
  行き詰まる:
    - to reach a dead end | menemui jalan buntu | လမ်းပိတ်သွားသည်
    - 資金[しきん] が 尽[つ]きて、経営[けいえい] が 行[い]き詰[づ]まった。: The money ran out, and the business reached a dead end.
  商い:
    - trade; shopkeeping | perniagaan | ကုန်ရောင်းကုန်ဝယ်
    - 祖母[そぼ] は 市場[いちば] で 小[ちい]さな 商[あきな]い を して いた。: My grandmother ran a small trade in the market.
  野心:
    - ambition | ambisi | ကြီးမားတဲ့ ရည်မှန်းချက်
    - 彼[かれ] は 全国[ぜんこく] に 店[みせ] を 出[だ]す と いう 野心[やしん] を 抱[いだ]いて いる。: He harbours an ambition to open shops all over the country.
  屋台:
    - food stall | warung kaki lima | လမ်းဘေး ဈေးဆိုင်
    - 祭[まつ]り の 屋台[やたい] で ラーメン を 食[た]べた。: I had ramen at a festival stall.
  実業家:
    - business magnate | pengusaha | စီးပွားရေး လုပ်ငန်းရှင်
    - 彼女[かのじょ] は ホテル を いくつ も 経営[けいえい]する 実業家[じつぎょうか] だ。: She is a businesswoman who runs several hotels.
  老舗:
    - long-established shop | toko turun-temurun | သက်တမ်းရင့် ဆိုင်
    - この お茶[ちゃ] は 二百年[にひゃくねん] 続[つづ]く 老舗[しにせ] で 買[か]った。: I bought this tea at a shop that has been going for two hundred years.
  盛況:
    - great turnout | ramai pengunjung | စည်ကားခြင်း
    - 料理[りょうり] 教室[きょうしつ] は 満員[まんいん] の 盛況[せいきょう] だった。: The cookery class drew a full house.
  融通:
    - flexibility; lending | keluwesan; peminjaman | အလိုက်သင့်ပြုခြင်း; ငွေလှည့်ပေးခြင်း
    - 小[ちい]さな 店[みせ] だ から、時間[じかん] の 融通[ゆうずう] が 利[き]く。: As it is a small shop, we can be flexible about hours.
  意気込む:
    - to be fired up | menggebu-gebu | စိတ်အားထက်သန်သည်
    - 町[まち] で 一番[いちばん] の 店[みせ] に する と、彼[かれ] は 意気込[いきご]んで いる。: He is all fired up to make it the best restaurant in town.
  穴埋め:
    - filling a gap | menambal kekurangan | ကွက်လပ်ဖြည့်ခြင်း
    - 急[きゅう] に 休[やす]んだ 店員[てんいん] の 穴埋[あなう]め を 頼[たの]まれた。: I was asked to fill in for an assistant who was suddenly off.
  損益:
    - profit and loss | laba rugi | အရှုံးအမြတ်
    - 月[つき] ごと に 店[みせ] の 損益[そんえき] を 計算[けいさん]する。: I work out the shop's profit and loss month by month.
  大金:
    - large sum of money | uang dalam jumlah besar | ငွေအမြောက်အမြား
    - こんな 大金[たいきん] を 持[も]ち歩[ある]く の は 怖[こわ]い。: It is frightening to walk about with such a large sum.
  零細:
    - tiny (business) | mikro (usaha) | အသေးစား
    - うち は 家族[かぞく] 三人[さんにん] だけ の 零細[れいさい] 企業[きぎょう] だ。: Ours is a tiny firm of just three family members.
  創意:
    - inventiveness | daya cipta | တီထွင်ဉာဏ်
    - お金[かね] が ない 分[ぶん] は、創意[そうい] と 工夫[くふう] で 補[おぎな]う。: What we lack in money we make up in inventiveness and ingenuity.
  企てる:
    - to plot; to attempt | merancang; bersekongkol | ကြံစည်သည်
    - 役員[やくいん] の 一人[ひとり] が 会社[かいしゃ] を 奪[うば]おう と 企[くわだ]てて いた。: One of the directors was plotting to seize the company.
  喫茶:
    - tea drinking; café service | minum teh; kafe | လက်ဖက်ရည်သောက်ခြင်း; ကဖေး
    - 午後[ごご] は 食事[しょくじ] を 出[だ]さず、喫茶[きっさ] のみ の 営業[えいぎょう] です。: In the afternoon we serve no meals, only tea and coffee.
  見切り:
    - giving up on | merelakan; berhenti berharap | လက်လျှော့ခြင်း
    - 売[う]れない 商品[しょうひん] には 早[はや]く 見切[みき]り を つけよう。: Let us give up early on products that do not sell.
  持ち直す:
    - to pick up again | pulih kembali | နာလန်ပြန်ထူသည်
    - 落[お]ちて いた 売[う]り上[あ]げ が 秋[あき] に 持[も]ち直[なお]した。: Sales, which had been falling, picked up in the autumn.
  貨幣:
    - money; coinage | mata uang; uang logam | ငွေကြေး
    - 物価[ぶっか] が 上[あ]がる と、貨幣[かへい] の 価値[かち] は 下[さ]がる。: When prices rise, the value of money falls.
  廃業:
    - closing down for good | tutup usaha | လုပ်ငန်း ပိတ်သိမ်းခြင်း
    - 主人[しゅじん] が 年[とし] を 取[と]り、角[かど] の 食堂[しょくどう] は 廃業[はいぎょう]した。: The owner grew old, and the diner on the corner closed for good.
  売り出す:
    - to put on sale | mulai menjual | စတင်ရောင်းချသည်
    - 来週[らいしゅう] から 秋[あき] の 弁当[べんとう] を 売[う]り出[だ]す。: We put our autumn lunch box on sale next week.
  得意先:
    - regular client | klien langganan | ဖောက်သည် လုပ်ငန်း
    - 年末[ねんまつ] には 得意先[とくいさき] を あいさつ に 回[まわ]る。: At the year's end we go round paying our respects to regular clients.
  独創:
    - originality | orisinalitas | ကိုယ်ပိုင်ဖန်တီးမှု
    - この 料理[りょうり] は 模倣[もほう] ではなく、彼[かれ] の 独創[どくそう] だ。: This dish is no imitation, but his own original creation.
  裕福:
    - well-off | berada; kaya | ကြွယ်ဝချမ်းသာသော
    - 裕福[ゆうふく] な 家庭[かてい] ではなかった が、食卓[しょくたく] は いつも にぎやか だった。: We were not a well-off family, but our table was always lively.
  浪費:
    - squandering | pemborosan | ဖြုန်းတီးခြင်း
    - 効果[こうか] の ない 広告[こうこく] に 資金[しきん] を 浪費[ろうひ]して しまった。: We squandered our funds on advertising that did not work.
  繁盛:
    - thriving (of a shop) | laris | အရောင်းအဝယ် ကောင်းခြင်း
    - 駅前[えきまえ] の 店[みせ] は 行列[ぎょうれつ] が できる ほど 繁盛[はんじょう]して いる。: The shop by the station is doing so well that people queue.
  乗り出す:
    - to embark on; to lean forward | terjun ke; mencondongkan badan | စတင်ဝင်ရောက်သည်; ကိုယ်ကိုင်းသည်
    - 弁当[べんとう] の 会社[かいしゃ] が 農業[のうぎょう] に 乗[の]り出[だ]した。: The boxed-meal company has embarked on farming.
  奮闘:
    - hard struggle | perjuangan keras | အားသွန်ခွန်စိုက် ကြိုးပမ်းခြင်း
    - 慣[な]れない 台所[だいどころ] で 朝[あさ] から 一人[ひとり] で 奮闘[ふんとう]した。: I battled away alone from morning in an unfamiliar kitchen.
  元手:
    - seed money | modal awal | အရင်းအနှီး
    - 五年間[ごねんかん] の 貯金[ちょきん] を 元手[もとで] に 商売[しょうばい] を 始[はじ]める。: I am starting a business with five years' savings as seed money.
  値打ち:
    - worth | nilai | တန်ဖိုး
    - この スープ は 並[なら]んで でも 飲[の]む 値打[ねう]ち が ある。: This soup is worth queuing for.
  切り盛り:
    - managing (a shop, home) | mengurus (toko, rumah) | ဦးစီးထိန်းသိမ်းခြင်း
    - 母[はは] は 一人[ひとり] で 食堂[しょくどう] を 切[き]り盛[も]りして きた。: My mother has managed the diner single-handed.
  釣り銭:
    - change (coins) | uang kembalian | ပြန်အမ်းငွေ
    - 開店[かいてん] の 前[まえ] に、レジ に 釣[つ]り銭[せん] を 用意[ようい]する。: Before opening we put change in the till.
  逆境:
    - adversity | kemalangan; cobaan | လောကဓံ အခက်အခဲ
    - 逆境[ぎゃっきょう] に 負[ま]けず、彼[かれ] は 夢[ゆめ] を かなえた。: Undefeated by adversity, he made his dream come true.
  しのぐ:
    - to get through; to surpass | bertahan; mengungguli | ကြံ့ကြံ့ခံ ဖြတ်သန်းသည်; သာလွန်သည်
    - 客[きゃく] の 少[すく]ない 冬[ふゆ] は、配達[はいたつ] で 何[なん]とか しのいだ。: We got through the quiet winter somehow on deliveries.
  ターゲット:
    - target (customers) | sasaran (pasar) | ပစ်မှတ်
    - 近所[きんじょ] の 会社員[かいしゃいん] に ターゲット を 絞[しぼ]る。: We will narrow our target to local office workers.
  儲け:
    - earnings; gain | untung | အမြတ်
    - 家賃[やちん] を 払[はら]う と、儲[もう]け は ほとんど 残[のこ]らない。: Once the rent is paid, hardly any profit is left.
  ブーム:
    - boom; craze | tren; demam | ခေတ်စားမှု
    - 辛[から]い 料理[りょうり] の ブーム は 一年[いちねん] で 去[さ]った。: The craze for spicy food passed in a year.
  簿記:
    - bookkeeping | pembukuan | စာရင်းကိုင်ပညာ
    - 帳簿[ちょうぼ] を つける ため に 簿記[ぼき] を 習[なら]って いる。: I am learning bookkeeping so as to do the accounts.
  ねだる:
    - to pester for | merengek minta | ပူဆာသည်
    - 子供[こども] が 母親[ははおや] に お菓子[かし] を ねだって いる。: A child is pestering its mother for sweets.
  辛抱:
    - patient endurance | kesabaran; ketabahan | သည်းခံခြင်း
    - 客[きゃく] が 増[ふ]える まで、もう 少[すこ]し の 辛抱[しんぼう] だ。: We need only hold on a little longer until more customers come.
  奔走:
    - running about (for a cause) | pontang-panting mengusahakan | ပြေးလွှားဆောင်ရွက်ခြင်း
    - 社長[しゃちょう] は 資金[しきん] の 調達[ちょうたつ] に 奔走[ほんそう]して いる。: The president is running about trying to raise funds.
  とんとん:
    - breaking even; smoothly | impas; lancar | အရင်းကျေရုံ; ချောချောမောမော
    - 今月[こんげつ] の 収入[しゅうにゅう] と 支出[ししゅつ] は とんとん だ。: This month income and spending are about even.
  起業:
    - starting a business | merintis usaha | ကိုယ်ပိုင်လုပ်ငန်း စခြင်း
    - 姉[あね] は 会社[かいしゃ] を 辞[や]めて 起業[きぎょう]した。: My sister left her company and started her own business.
  かさむ:
    - to mount up (costs) | membengkak (biaya) | စရိတ် များလာသည်
    - 工事[こうじ] が 長引[ながび]いて、費用[ひよう] が かさんだ。: The building work dragged on, and the costs mounted up.
  倹約:
    - thrift | hidup hemat | ခြိုးခြံချွေတာခြင်း
    - 毎日[まいにち] 倹約[けんやく]して、開店[かいてん] の 資金[しきん] を ためた。: I lived thriftily and saved the money to open.
  軌道修正:
    - change of course | koreksi arah | လမ်းကြောင်း ပြန်ပြင်ခြင်း
    - 計画[けいかく] が 実情[じつじょう] に 合[あ]わなければ、軌道修正[きどうしゅうせい] が 必要[ひつよう] だ。: If the plan does not fit the facts, a change of course is needed.
  着想:
    - idea; inspiration | ilham; gagasan | စိတ်ကူး
    - 故郷[こきょう] の 朝[あさ] の 市場[いちば] から 店[みせ] の 着想[ちゃくそう] を 得[え]た。: I got the idea for the restaurant from the morning market back home.
  工面:
    - scraping together (money) | mengusahakan uang | ငွေ ရအောင်ရှာကြံခြင်း
    - 親戚[しんせき] を 回[まわ]って、足[た]りない お金[かね] を 工面[くめん]した。: I went round my relatives and scraped together the money I lacked.
  目覚ましい:
    - remarkable (progress) | pesat; gemilang | အံ့မခန်း
    - この 会社[かいしゃ] は 十年[じゅうねん] で 目覚[めざ]ましい 成長[せいちょう] を 遂[と]げた。: This company has achieved remarkable growth in ten years.
  立ち上げる:
    - to set up; to start up | mendirikan; menyalakan | စတင်ထူထောင်သည်
    - 仲間[なかま] と 一緒[いっしょ] に 新[あたら]しい 事業[じぎょう] を 立[た]ち上[あ]げた。: I set up a new venture with some friends.
  たかが:
    - mere; only | cuma; sekadar | …လေးလောက်ပဲ
    - たかが 十円[じゅうえん] と 思[おも]う な。毎日[まいにち] なら 大[おお]きい。: Do not think it is a mere ten yen. Every day, it adds up.
  補填:
    - covering (a loss) | menutup kerugian | အရှုံး ကာမိစေခြင်း
    - 店[みせ] の 赤字[あかじ] を 自分[じぶん] の 貯金[ちょきん] で 補填[ほてん]した。: I covered the shop's losses from my own savings.
  人手:
    - hands; workers | tenaga kerja | လုပ်သားအင်အား
    - 昼[ひる] は 忙[いそが]しくて、人手[ひとで] が 足[た]りない。: Lunchtime is busy, and we are short of hands.
  繰り越す:
    - to carry forward | mengalihkan ke periode berikut | နောက်ကာလသို့ သယ်ယူသည်
    - 余[あま]った 予算[よさん] は 来年[らいねん] に 繰[く]り越[こ]す。: What is left of the budget is carried forward to next year.
  客層:
    - clientele | segmen pelanggan | ဖောက်သည် အလွှာ
    - 昼[ひる] と 夜[よる] では 客層[きゃくそう] が まったく 違[ちが]う。: The clientele is quite different by day and by night.
kanji:
  井:
    - well | sumur | ရေတွင်း
    - Four beams laid in a square, seen from above, frame a <well>.
  蚊:
    - mosquito | nyamuk | ခြင်
    - The <insect> that whines round your ear while you do your <writing> is a <mosquito>.
  拐:
    - kidnap | menculik | ပြန်ပေးဆွဲ
    - One <hand> over the <mouth> and a <sword> at the back is how bandits <kidnap>.
  涯:
    - far end | ujung; batas | အဆုံးစွန်
    - Where <water> meets the <cliff>, a <jade tablet> marks the land's <far end>.
  穫:
    - harvest | panen | ရိတ်သိမ်း
    - Cut each <rice stalk> from the <grass> before the <small bird> comes <again> to steal the <harvest>.
  距:
    - distance | jarak | အကွာအဝေး
    - One step by the <foot> of a <giant> covers a great <distance>.
  祉:
    - welfare | kesejahteraan | လူမှုဖူလုံရေး
    - At the <altar>, people <stop> to pray for their neighbours' <welfare>.
  穴:
    - hole | lubang | အပေါက်
    - Rain comes through the <roof> into <eight> buckets, each under a <hole>.
  窃:
    - steal | mencuri | ခိုး
    - Thieves creep through the <hole> they have <cut> in the fence to <steal>.
  酪:
    - dairy | olahan susu | နို့ထွက်ပစ္စည်း
    - There is a <sake jar> for <each> cow, filled with milk at the <dairy>.
  創:
    - create | menciptakan | ဖန်တီး
    - Shut in a <storehouse> with only a <knife>, the carver begins to <create>.
  厘:
    - tiny unit (rin) | satuan terkecil (rin) | အသေးဆုံး ယူနစ်
    - Under the <cliff> lies a <village> so poor that it counts money in a <tiny unit>.
  帳:
    - notebook | buku catatan | မှတ်စုစာအုပ်
    - Take a <cloth> that is very <long> and fold it into pages for a <notebook>.
  簿:
    - ledger | buku daftar | မှတ်ပုံတင်စာအုပ်
    - On <bamboo> strips the farmer notes the <water> for each <rice shoot>, to the <inch>, in his <ledger>.
  傘:
    - umbrella | payung | ထီး
    - One tall <person> spreads his coat over <person> after <person>, <ten> in all, like an <umbrella>.
  累:
    - pile up | bertumpuk | ဆင့်ပုံ
    - Beside the <rice field>, sheaves tied with <thread> slowly <pile up>.
  窮:
    - cornered | terjepit | ကျပ်တည်း
    - Deep in a <hole>, your <body> bent like a <bow>, you are <cornered>.
  錯:
    - mixed up | keliru; kacau | ရောထွေး
    - You buried the <gold> so <long ago> that the places have got <mixed up>.
  蓄:
    - store up | menimbun | သိုလှောင်
    - Dry <grass> for the <livestock> is what farmers <store up>.
  舗:
    - shop; pave | toko; mengaspal | ဆိုင်; လမ်းခင်း
    - A <person> stands on the bare <soil>, <mouth> wide, crying a <rice shoot> for sale. It is his first <shop>.
  盛:
    - heap up; flourish | menumpuk; berjaya | မောက်မောက်ထည့်; စည်ကား
    - The rice will <become> a mountain on the <plate> as you <heap up> more.
  益:
    - benefit | manfaat; laba | အကျိုးအမြတ်
    - An ant's <feelers> find <one> crumb, then <eight>, on the <plate>, all to its <benefit>.
  企:
    - plan | merencanakan | စီမံကြံစည်
    - A <person> must <stop> and look ahead in order to <plan>.
  幣:
    - currency | uang | ငွေကြေး
    - Old <rags> and <cloth> are pulped and printed as <currency>.
  裕:
    - plenty | berkecukupan | ကြွယ်ဝ
    - With enough <clothes> to fill a <valley>, you have <plenty>.
  浪:
    - waves; wander | ombak; mengembara | လှိုင်း; လှည့်လည်
    - When the <water> is <good>, surfers roam the coast after <waves>.
  繁:
    - thrive | tumbuh subur | ဖွံ့ဖြိုး
    - With <nimble> fingers on the <thread>, the weaver makes her shop <thrive>.
  奮:
    - rouse oneself | membangkitkan semangat | အားတင်း
    - With a <big> effort the <small bird> rises from the <rice field>, showing how to <rouse oneself>.
  闘:
    - fight | bertarung | တိုက်ခိုက်
    - At the <gate>, over a <bean> an <inch> long, two cocks <fight>.
  釣:
    - to fish | memancing | ငါးမျှား
    - Bend a <gold> hook in the shape of a <ladle> and go <to fish>.
  銭:
    - coin | uang logam | အကြွေစေ့
    - Chop a bar of <gold> in <two> with a <halberd>, and each half is a <coin>.
  奔:
    - rush about | berlarian | ပြေးလွှား
    - With a <big> order, <ten> plates and only <two hands>, the waiter must <rush about>.
  倹:
    - frugal | hemat | ခြိုးခြံ
    - A <person> lives in a <tent>, so as to feed the <mouth> of another <person>. How <frugal>.
  軌:
    - track | jalur; rel | လမ်းကြောင်း
    - A <car> goes the same way <nine> times and wears a <track>.
  塡:
    - fill in | menambal; mengisi | ဖြည့်
    - Scoop <soil> with a <spoon>, keeping an <eye> on the <eight> holes you must <fill in>.
grammar:
  atte-no:
    means: that exists only thanks to | ada berkat | …ရှိမှ ဖြစ်နိုင်တဲ့
    formation: noun + あって の + noun
    explain: A あって の B says that B could not exist without A. It is used to give thanks, or to remind someone what comes first. Both sides are nouns, and the second may be just こと or もの.
    mistake:
      wrong: お客様[きゃくさま] いて の 商売[しょうばい] だ。
      right: お客様[きゃくさま] あって の 商売[しょうばい] だ。
      why: The phrase is fixed, and uses あって even for people.
    neighbour:
      〜なくして: なくして makes the same point with a negative verb after it. あって の leads to a noun.
    examples:
      - 常連[じょうれん] さん <あって の> 店[みせ] です。: This shop owes its existence to its regulars.
      - 健康[けんこう] <あって の> 商[あきな]い だ から、無理[むり] は する な。: There is no trade without health, so do not overdo it.
      - 今日[きょう] の 繁盛[はんじょう] は、長年[ながねん] の 辛抱[しんぼう] <あって の> こと だ。: Today's success comes only from long years of patience.
    exercises:
      - choose:
          読者[どくしゃ] <あって の> 新聞[しんぶん] だ。: A newspaper exists only thanks to its readers.
        wrong:
          抜[ぬ]き の: 抜[ぬ]き の means "without".
          まみれ の: まみれ の means "smeared with".
      - choose:
          この 成功[せいこう] は、家族[かぞく] の 協力[きょうりょく] <あって の> もの です。: I owe this success entirely to my family's help.
        wrong:
          と あって: と あって gives a reason and cannot lead to a noun.
          なし の: なし の says that there was no help.
      - spot:
          従業員[じゅうぎょういん] あって <の> 会社[かいしゃ] だ。: A company is nothing without its staff.
        error: な
        why: あって joins the second noun with の.
      - order:
          <信用[しんよう] / あって / の / 商売[しょうばい]> だ。: Business exists only thanks to trust.
  o-kawakiri-ni:
    means: starting with | diawali dengan | …ကနေ အစပြုပြီး
    forms: 皮切[かわき]り
    formation: noun (or た form + の) + を 皮切[かわき]り に (して)
    explain: を 皮切[かわき]り に names the first of a series of similar events that then spread or gather pace. It suits tours, openings and campaigns, not a single event or a daily routine.
    mistake:
      wrong: 東京[とうきょう] を 皮切[かわき]り に、一軒[いっけん] だけ 店[みせ] を 出[だ]した。
      right: 東京[とうきょう] を 皮切[かわき]り に、各地[かくち] に 店[みせ] を 出[だ]した。
      why: A series must follow.
    neighbour:
      〜を きっかけ に: を きっかけ に names a trigger of any kind. を 皮切[かわき]り に names the first item of the series itself.
    examples:
      - 静岡[しずおか] <を 皮切[かわき]り に>、全国[ぜんこく] で 新[あたら]しい 弁当[べんとう] を 売[う]り出[だ]す。: Starting with Shizuoka, we will put the new lunch box on sale nationwide.
      - 彼[かれ] は 屋台[やたい] <を 皮切[かわき]り に>、次々[つぎつぎ] と 事業[じぎょう] を 立[た]ち上[あ]げた。: Starting with a food stall, he set up one venture after another.
      - 一人[ひとり] が 質問[しつもん]した の <を 皮切[かわき]り に>、多[おお]く の 手[て] が 挙[あ]がった。: One person asked a question, and then many hands went up.
    exercises:
      - choose:
          大阪[おおさか] <を 皮切[かわき]り に>、五[いつ]つ の 都市[とし] で 説明会[せつめいかい] を 開[ひら]く。: Starting with Osaka, we will hold briefings in five cities.
        wrong:
          を 最後[さいご] に: を 最後[さいご] に makes Osaka the last.
          を 除[のぞ]いて: を 除[のぞ]いて leaves Osaka out.
      - choose:
          パン の 値上[ねあ]げ <を 皮切[かわき]り に>、食品[しょくひん] が 次々[つぎつぎ] と 高[たか]く なった。: Starting with bread, one food after another went up in price.
        wrong:
          を 限[かぎ]り に: を 限[かぎ]り に marks an end.
          に 反[はん]して: に 反[はん]して means "contrary to".
      - spot:
          秋[あき] の 祭[まつ]り <を> 皮切[かわき]り に、各地[かくち] で 屋台[やたい] を 出[だ]した。: Starting with the autumn festival, we ran stalls in many places.
        error: で
        why: The first event is marked with を.
      - order:
          <駅前[えきまえ] の / 店[みせ] を / 皮切[かわき]り / に>、支店[してん] を 増[ふ]やした。: Starting with the shop by the station, they opened more and more branches.
  to-itta-tokoro:
    means: about … at most | paling-paling sekitar | အများဆုံး …လောက်ပဲ
    formation: amount, noun or plain form + と いった ところ だ
    explain: と いった ところ だ gives a rough estimate and suggests that it is not much. It often comes with せいぜい. と いう ところ だ means the same.
    mistake:
      wrong: 儲[もう]け は せいぜい 三万円[さんまんえん] を いった ところ だ。
      right: 儲[もう]け は せいぜい 三万円[さんまんえん] と いった ところ だ。
      why: The estimate is followed by と.
    neighbour:
      〜から ある: から ある stresses how large an amount is. と いった ところ だ plays it down.
    examples:
      - 平日[へいじつ] の 客[きゃく] は せいぜい 三十人[さんじゅうにん] <と いった ところ だ>。: On weekdays we get about thirty customers at most.
      - 損益[そんえき] は、よくて とんとん <と いった ところ です>。: At best we are about breaking even.
      - 簿記[ぼき] は、やっと 基本[きほん] が 分[わ]かった <と いった ところ だ>。: In bookkeeping, I have just about grasped the basics, no more.
    exercises:
      - choose:
          休[やす]める の は 月[つき] に 二日[ふつか] <と いった ところ だ>。: I can take about two days off a month at most.
        wrong:
          どころ ではない: どころ ではない says that it is far more than that.
          に とどまらない: に とどまらない says that it goes beyond that.
      - choose:
          この 屋台[やたい] の 値打[ねう]ち は、<せいぜい> 十万円[じゅうまんえん] と いった ところ だ。: This stall is worth about a hundred thousand yen at most.
        wrong:
          少[すく]なくとも: 少[すく]なくとも means "at least".
          ちょうど: ちょうど gives an exact figure.
      - spot:
          駅[えき] から は 歩[ある]いて 五分[ごふん] と いった <ところ> です。: It is about five minutes' walk from the station, no more.
        error: ばかり
        why: The estimate ends in ところ です.
      - order:
          睡眠[すいみん] は <五時間[ごじかん] / と / いった / ところ> だ。: I get about five hours' sleep at most.
  kara-aru:
    means: as much as; no less than | tak kurang dari | …တောင် ရှိတဲ့
    formation: number + から ある (size, weight, count) or から する (price) + noun
    explain: These stress that an amount is at least that large. から ある is for weight, length and number, and から する for prices. The number is a round one, and for people からの is also used.
    mistake:
      wrong: 三十[さんじゅっ]キロ から する 米[こめ] を 運[はこ]んだ。
      right: 三十[さんじゅっ]キロ から ある 米[こめ] を 運[はこ]んだ。
      why: Weight takes から ある. から する is for prices.
    neighbour:
      〜も: も after a number shows surprise in any style. から ある is more written and usually comes before a noun.
    examples:
      - 二十[にじゅっ]キロ <から ある> 鍋[なべ] を 一人[ひとり] で 運[はこ]ぶ。: I carry a pot weighing a good twenty kilos by myself.
      - 百万円[ひゃくまんえん] <から する> 冷蔵庫[れいぞうこ] には 手[て] が 出[で]ない。: A fridge costing a million yen or more is beyond me.
      - 二百[にひゃく] <から ある> 得意先[とくいさき] を すべて 回[まわ]った。: I went round every one of our two hundred or more clients.
    exercises:
      - choose:
          一本[いっぽん] 五万円[ごまんえん] <から する> 包丁[ほうちょう] を 買[か]った。: I bought a knife costing no less than fifty thousand yen.
        wrong:
          から いる: いる is not used for prices.
          から なる: から なる means "consist of".
      - choose:
          十[じゅっ]キロ <から ある> 道[みち] を 毎日[まいにち] 歩[ある]いた。: Every day I walked a road a good ten kilometres long.
        wrong:
          から する: から する is for prices.
          足[た]らず の: 足[た]らず means "less than".
      - spot:
          五百[ごひゃく]ページ <から> ある 帳簿[ちょうぼ] を 調[しら]べた。: I went through a ledger of no fewer than five hundred pages.
        error: まで
        why: The pattern for a large amount is から ある.
      - order:
          <一億円[いちおくえん] / から / する / 土地[とち]> を 買[か]った そう だ。: I hear he bought land costing a hundred million yen or more.
  nakushite:
    means: without …, there can be no | tanpa …, tak akan ada | …မရှိဘဲ မဖြစ်နိုင်
    forms: なくして
    formation: noun + なくして (は) + negative
    explain: なくして says that something valued is impossible without the noun before it. The sentence ends in a negative such as ない or ありえない, or in a rhetorical question. It belongs to speeches and writing.
    mistake:
      wrong: 傘[かさ] なくして 出[で]かけた。
      right: 傘[かさ] を 持[も]たず に 出[で]かけた。
      why: なくして states a necessary condition, and needs a negative after it.
    neighbour:
      〜なし に: なし に can simply describe acting without something. なくして always says that the thing is essential.
    examples:
      - 試行錯誤[しこうさくご] <なくして>、独創[どくそう] は 生[う]まれない。: Without trial and error, nothing original is born.
      - 皆様[みなさま] の 出資[しゅっし] <なくして> は、創業[そうぎょう]できません でした。: Without your investment we could not have founded the business.
      - 社員[しゃいん] の 理解[りかい] <なくして>、どうして 再建[さいけん] が できよう か。: How could we rebuild without the understanding of our staff?
    exercises:
      - choose:
          努力[どりょく] <なくして> 成功[せいこう] は ありえない。: There can be no success without effort.
        wrong:
          あって の: This would say that success owed to effort is impossible.
          なくて も: なくて も means "even without".
      - choose:
          地域[ちいき] の 支[ささ]え なくして、店[みせ] の 存続[そんぞく] は <ない>。: Without local support, the shop cannot survive.
        wrong:
          ある: なくして needs a negative.
          確[たし]か だ: なくして cannot lead to a positive claim.
      - spot:
          <信頼[しんらい]> なくして、よい 商[あきな]い は できない。: Without trust there can be no good trade.
        error: 信頼[しんらい] の
        why: なくして follows the noun directly.
      - order:
          <挑戦[ちょうせん] / なくして / 成長[せいちょう] は / ない>。: Without challenge there is no growth.
passages:
  business-plan:
    title: Min's business plan | Rencana usaha Min | မင်းရဲ့ လုပ်ငန်းစီမံချက်
    lines:
      - ¶ 私[わたし] は 来年[らいねん] の 春[はる]、静岡[しずおか] で ミャンマー 料理[りょうり] の 食堂[しょくどう] を 開[ひら]く 計画[けいかく] です。: I plan to open a Myanmar restaurant in Shizuoka next spring.
      - 昨年[さくねん] の 秋[あき] の 祭[まつ]り を 皮切[かわき]り に、これ まで 十二回[じゅうにかい] 屋台[やたい] を 出[だ]し、累計[るいけい] で 二千食[にせんしょく] を 販売[はんばい]しました。: Starting with last autumn's festival, I have run a stall twelve times and sold two thousand meals in all.
      - ¶ 当初[とうしょ] の ターゲット は、同[おな]じ 国[くに] から 来[き]た 若者[わかもの] でした。: My original target was young people from my own country.
      - しかし、アンケート を 集計[しゅうけい]する と、繰[く]り返[かえ]し 来[き]て くださる 方[かた] の 七割[ななわり] は 近所[きんじょ] の 高齢者[こうれいしゃ] で、魚[さかな] の スープ の 麺[めん] が 「柔[やわ]らかくて 朝[あさ] でも 食[た]べやすい」 と 好評[こうひょう] でした。: But when I totalled the questionnaires, seventy per cent of repeat customers were elderly neighbours, who liked my noodles in fish soup for being "soft and easy to eat even in the morning".
      - そこで 軌道修正[きどうしゅうせい] を 行[おこな]い、夜[よる] の 営業[えいぎょう] には 見切[みき]り を つけて、朝[あさ] と 昼[ひる] に 絞[しぼ]る こと に しました。: So I changed course, gave up on evenings, and decided to concentrate on mornings and lunchtime.
      - ¶ 開店[かいてん] に 必要[ひつよう] な 資金[しきん] は 六百万円[ろっぴゃくまんえん] です。: I need six million yen to open.
      - 廃業[はいぎょう]した そば屋[や] を 設備[せつび] ごと 借[か]りる ため、新品[しんぴん] なら 二百万円[にひゃくまんえん] から する 調理[ちょうり] 設備[せつび] を 買[か]わず に 済[す]みます。: As I will rent a closed-down soba shop with all its fittings, I need not buy kitchen equipment that would cost two million or more new.
      - 倹約[けんやく]して ためた 四百万円[よんひゃくまんえん] を 元手[もとで] と し、残[のこ]り は 融資[ゆうし] で 調達[ちょうたつ]したい と 考[かんが]えて おります。: My seed money is four million yen saved by thrift, and I hope to raise the rest as a loan.
      - ¶ 試算[しさん] では、最初[さいしょ] の 年[とし] の 損益[そんえき] は とんとん と いった ところ で、決[けっ]して 楽観[らっかん] は できません。: By my calculation the first year will about break even at best, so there is no room for optimism.
      - 売[う]れ行[ゆ]き が 落[お]ちる 夏[なつ] は、介護[かいご] 施設[しせつ] へ の 配達[はいたつ] で しのぐ 予定[よてい] です。: I plan to get through the summer, when sales drop, by delivering to care homes.
      - ¶ 広告[こうこく] で ブーム を 起[お]こす つもり は ありません。: I have no intention of starting a craze by advertising.
      - 小[ちい]さな 食堂[しょくどう] は 常連[じょうれん] あって の もの で あり、地域[ちいき] の 信頼[しんらい] なくして 存続[そんぞく] は ない から です。: A small restaurant exists only thanks to its regulars, and cannot survive without the neighbourhood's trust.
      - 毎朝[まいあさ] 顔[かお] を 見[み]せて くださる 方[かた] を 一人[ひとり] ずつ 増[ふ]やし、いつか 老舗[しにせ] と 呼[よ]ばれる 店[みせ] に したい と 思[おも]います。: I want to add one by one to the people who look in every morning, and one day be called a long-established shop.
    questions:
      - ask: ミン が 営業[えいぎょう] 時間[じかん] の 計画[けいかく] を 変[か]えた の は なぜ か。
        right: 実際[じっさい] の 客層[きゃくそう] が 予想[よそう] と 違[ちが]った から
        wrong:
          - 夜[よる] は 人手[ひとで] を 確保[かくほ]できない から
          - 同[おな]じ 国[くに] の 若者[わかもの] に 頼[たの]まれた から
          - 借[か]りる 店[みせ] が 夜[よる] は 使[つか]えない から
        evidence: 4
      - ask: ミン は いくら 借[か]りよう と して いる か。
        right: 二百万円[にひゃくまんえん]
        wrong:
          - 四百万円[よんひゃくまんえん]
          - 六百万円[ろっぴゃくまんえん]
          - 八百万円[はっぴゃくまんえん]
        evidence: 8
      - ask: 売[う]り上[あ]げ が 減[へ]る 時期[じき] には、どう する 予定[よてい] か。
        right: 施設[しせつ] に 料理[りょうり] を 届[とど]ける
        wrong:
          - 祭[まつ]り に 屋台[やたい] を 出[だ]す
          - 広告[こうこく] を 増[ふ]やして 客[きゃく] を 呼[よ]ぶ
          - 貯金[ちょきん] で 赤字[あかじ] を 補填[ほてん]する
        evidence: 10
dialogues:
  the-missing-line:
    title: The missing figure | Angka yang terlupa | ကျန်ခဲ့တဲ့ ဂဏန်း
    scene: counter
    lines:
      - (woman) 計画書[けいかくしょ] を 拝見[はいけん]しました。屋台[やたい] の 帳簿[ちょうぼ] も、釣[つ]り銭[せん] まで きちんと 合[あ]って います ね。: I have read your plan. The books for your stall are right down to the small change.
      - (min) 工場[こうじょう] の 仕事[しごと] の 後[あと] で、簿記[ぼき] を 勉強[べんきょう]しました。: I studied bookkeeping after my shifts at the factory.
      - (woman) ただ、一[ひと]つ 抜[ぬ]けて います。ミン さん ご 自身[じしん] の お 給料[きゅうりょう] は どこ です か。: But one thing is missing. Where is your own pay?
      - (min) 経費[けいひ] が かさむ ので、最初[さいしょ] は なし で 辛抱[しんぼう]する つもり です。: Costs will mount up, so I mean to put up with none at first.
      - (woman) そう 意気込[いきご]んで、半年[はんとし] で 行[い]き詰[づ]まる 方[かた] が 多[おお]い んです。ご 本人[ほんにん] あって の お 店[みせ] です よ。: Many people start out that keen and hit a wall in six months. There is no restaurant without its owner.
      - (min) でも、給料[きゅうりょう] を 入[い]れる と、月[つき] に 五万円[ごまんえん] と いった ところ です が、赤字[あかじ] に なります。: But with my pay in, I make a loss, though only about fifty thousand a month.
      - (woman) 値段[ねだん] を 百円[ひゃくえん] 上[あ]げれば 埋[う]まります。それ で 試算[しさん] を やり直[なお]して、来週[らいしゅう] お 持[も]ち ください。: Raise the price by a hundred yen and that is covered. Redo the figures that way and bring them next week.
      - (min) たかが 百円[ひゃくえん] でも、お客[きゃく] さん は 離[はな]れません か。: It is only a hundred yen, but won't customers stay away?
      - (woman) あの スープ には その 値打[ねう]ち が あります。実[じつ] は 私[わたし] の 母[はは]、屋台[やたい] の 常連[じょうれん] な んです。: That soup is worth it. As it happens, my mother is a regular at your stall.
    questions:
      - ask: 女[おんな]の人[ひと] は、計画[けいかく] の 何[なに] が 問題[もんだい] だ と 言[い]って います か。
        right: 本人[ほんにん] の 給料[きゅうりょう] が 入[はい]って いない こと
        wrong:
          - 帳簿[ちょうぼ] の 釣[つ]り銭[せん] が 合[あ]って いない こと
          - 料理[りょうり] の 値段[ねだん] が 高[たか]すぎる こと
          - 工場[こうじょう] の 仕事[しごと] を 続[つづ]ける こと
        evidence: 3
      - ask: ミン は 来週[らいしゅう] までに 何[なに] を します か。
        right: 値段[ねだん] を 上[あ]げて 計算[けいさん] を やり直[なお]す
        wrong:
          - 経費[けいひ] を 五万円[ごまんえん] 減[へ]らす 方法[ほうほう] を 探[さが]す
          - 半年[はんとし] 分[ぶん] の 生活費[せいかつひ] を 工面[くめん]する
          - 屋台[やたい] の 常連[じょうれん] に 意見[いけん] を 聞[き]く
        evidence: 7
checked: 後[あと] 市場[いちば] 角[かど] 辛[から]い 十[じゅっ]キロ 二十[にじゅっ]キロ 方[かた] 六百万円[ろっぴゃくまんえん] 八百万円[はっぴゃくまんえん]
