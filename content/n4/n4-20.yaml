words:
  意見:
    - opinion | pendapat | ထင်မြင်ချက်
    - 会議[かいぎ] で 自分[じぶん] の 意見[いけん] を 言[い]いました。: I gave my opinion at the meeting. | Saya menyampaikan pendapat di rapat. | အစည်းအဝေးမှာ ကိုယ့်ထင်မြင်ချက်ကို ပြောခဲ့ပါတယ်။
  増える:
    - to increase | bertambah | တိုးလာတယ်
    - 食[た]べすぎて、 体重[たいじゅう] が 増[ふ]えました。: I ate too much and my weight went up. | Karena terlalu banyak makan, berat badan saya bertambah. | အစားများလို့ ကိုယ်အလေးချိန် တိုးလာပါတယ်။
  世界:
    - world | dunia | ကမ္ဘာ
    - 世界[せかい] で 一番[いちばん] 長[なが]い 川[かわ] を 知[し]って います か。: Do you know the longest river in the world? | Tahukah Anda sungai terpanjang di dunia? | ကမ္ဘာပေါ်မှာ အရှည်ဆုံးမြစ်ကို သိလား။
  スピーチ:
    - speech | pidato | မိန့်ခွန်း
    - 大勢[おおぜい] の 前[まえ] で スピーチ を して、 緊張[きんちょう]しました。: I was nervous giving a speech before a crowd. | Saya gugup berpidato di depan banyak orang. | လူအများရှေ့မှာ မိန့်ခွန်းပြောရလို့ ရင်ခုန်ခဲ့ပါတယ်။
  非常に:
    - extremely | amat sangat | အလွန်အမင်း
    - 台風[たいふう] の 日[ひ] の 海[うみ] は 非常[ひじょう]に 危険[きけん] です。: The sea is extremely dangerous in a typhoon. | Laut amat berbahaya saat topan. | တိုင်ဖွန်းတိုက်တဲ့နေ့မှာ ပင်လယ်က အလွန်အန္တရာယ်များပါတယ်။
  社会:
    - society | masyarakat | လူ့အဖွဲ့အစည်း
    - 社会[しゃかい] の 役[やく]に立[た]つ 仕事[しごと] が したい です。: I want a job that is useful to society. | Saya ingin pekerjaan yang berguna bagi masyarakat. | လူ့အဖွဲ့အစည်းကို အကျိုးပြုတဲ့ အလုပ် လုပ်ချင်ပါတယ်။
  生きる:
    - to be alive | hidup; bernyawa | အသက်ရှင်တယ်
    - 祖母[そぼ] は 百歳[ひゃくさい] まで 生[い]きました。: My grandmother lived to a hundred. | Nenek saya hidup sampai seratus tahun. | အဘွားက အသက်တစ်ရာအထိ အသက်ရှင်ခဲ့ပါတယ်။
  人口:
    - population | jumlah penduduk | လူဦးရေ
    - この 村[むら] の 人口[じんこう] は 五百人[ごひゃくにん] です。: The population of this village is five hundred. | Jumlah penduduk desa ini lima ratus orang. | ဒီရွာရဲ့ လူဦးရေက ငါးရာပါ။
  豊か:
    - rich; abundant | makmur; berlimpah | ကြွယ်ဝတဲ့
    - 北海道[ほっかいどう] は 自然[しぜん] が 豊[ゆた]か です。: Hokkaido is rich in nature. | Hokkaido kaya akan alam. | ဟော့ကိုင်းဒိုးက သဘာဝအလှ ကြွယ်ဝပါတယ်။
  つまり:
    - in other words | dengan kata lain | ဆိုလိုတာက
    - 彼[かれ] は 母[はは] の 兄[あに] の 息子[むすこ]、 つまり 私[わたし] の いとこ です。: He is my mother's brother's son, in other words my cousin. | Dia anak kakak ibu saya, dengan kata lain sepupu saya. | သူက အမေ့အစ်ကိုရဲ့ သား၊ ဆိုလိုတာက ကျွန်တော့် ဝမ်းကွဲပါ။
  発表:
    - announcement; presentation | pengumuman; presentasi | ကြေညာခြင်း; တင်ပြခြင်း
    - 試験[しけん] の 結果[けっか] は 明日[あした] 発表[はっぴょう]されます。: The exam results will be announced tomorrow. | Hasil ujian diumumkan besok. | စာမေးပွဲရလဒ်ကို မနက်ဖြန် ကြေညာပါမယ်။
  減る:
    - to decrease | berkurang | လျော့တယ်
    - 引[ひ]っ越[こ]し を した ので、 貯金[ちょきん] が 減[へ]りました。: My savings went down because I moved house. | Tabungan saya berkurang karena pindah rumah. | အိမ်ပြောင်းလို့ စုငွေ လျော့သွားပါတယ်။
  経済:
    - economy | ekonomi | စီးပွားရေး
    - 国[くに] の 経済[けいざい] が よく なって、 給料[きゅうりょう] も 上[あ]がりました。: The country's economy improved, and wages rose too. | Ekonomi negara membaik, gaji pun naik. | နိုင်ငံ့စီးပွားရေး ကောင်းလာပြီး လစာလည်း တက်လာပါတယ်။
  時代:
    - era; period | zaman | ခေတ်
    - 祖父[そふ] の 時代[じだい] には スマホ が ありませんでした。: There were no smartphones in my grandfather's day. | Pada zaman kakek saya belum ada ponsel pintar. | အဘိုးတို့ ခေတ်မှာ စမတ်ဖုန်း မရှိခဲ့ပါဘူး။
  平和:
    - peace; peaceful | perdamaian; damai | ငြိမ်းချမ်းရေး; ငြိမ်းချမ်းတဲ့
    - お寺[てら] で 世界[せかい] の 平和[へいわ] を 祈[いの]りました。: I prayed for world peace at the temple. | Di kuil saya berdoa untuk perdamaian dunia. | ဘုရားကျောင်းမှာ ကမ္ဘာ့ငြိမ်းချမ်းရေးအတွက် ဆုတောင်းခဲ့ပါတယ်။
  産業:
    - industry | industri | ထုတ်လုပ်ရေးလုပ်ငန်း
    - この 町[まち] は 車[くるま] の 産業[さんぎょう] が 盛[さか]ん です。: The car industry thrives in this town. | Industri mobil maju di kota ini. | ဒီမြို့မှာ ကားထုတ်လုပ်ရေးလုပ်ငန်း ထွန်းကားပါတယ်။
  感じる:
    - to feel | merasakan | ခံစားရတယ်
    - 桜[さくら] を 見[み]る と、 春[はる] を 感[かん]じます。: Cherry blossom makes me feel that it is spring. | Saat melihat sakura, saya merasakan musim semi. | ဆာကူရာကို မြင်ရင် နွေဦးကို ခံစားရပါတယ်။
  インターネット:
    - the internet | internet | အင်တာနက်
    - 電車[でんしゃ] の 時間[じかん] を インターネット で 調[しら]べます。: I look up train times on the internet. | Saya mencari jadwal kereta di internet. | ရထားချိန်ကို အင်တာနက်မှာ ရှာပါတယ်။
  賛成:
    - agreement; being in favour | setuju | ထောက်ခံခြင်း
    - その 計画[けいかく] に 賛成[さんせい] です か、 反対[はんたい] です か。: Are you for that plan or against it? | Anda mendukung atau menentang rencana itu? | အဲဒီအစီအစဉ်ကို ထောက်ခံလား၊ ကန့်ကွက်လား။
  文章:
    - written text | tulisan; teks | စာပိုဒ်
    - 次[つぎ] の 文章[ぶんしょう] を 読[よ]んで、 質問[しつもん] に 答[こた]えて ください。: Read the following text and answer the questions. | Bacalah teks berikut dan jawab pertanyaannya. | အောက်ပါစာပိုဒ်ကို ဖတ်ပြီး မေးခွန်းတွေ ဖြေပါ။
  輸出:
    - export | ekspor | ပြည်ပတင်ပို့ခြင်း
    - 日本[にほん] は 外国[がいこく] へ 車[くるま] を 輸出[ゆしゅつ]して います。: Japan exports cars to other countries. | Jepang mengekspor mobil ke luar negeri. | ဂျပန်က နိုင်ငံခြားကို ကား တင်ပို့ပါတယ်။
  暮らす:
    - to lead one's life | menjalani hidup | ဘဝကို ဖြတ်သန်းနေထိုင်တယ်
    - 将来[しょうらい] は 田舎[いなか] で 静[しず]か に 暮[く]らしたい です。: One day I want to live quietly in the country. | Kelak saya ingin hidup tenang di desa. | နောင်မှာ တောမှာ အေးအေးဆေးဆေး နေထိုင်ချင်ပါတယ်။
  関係:
    - relation; connection | hubungan | ဆက်စပ်မှု
    - 食事[しょくじ] と 健康[けんこう] には 深[ふか]い 関係[かんけい] が あります。: Diet and health are closely connected. | Makanan dan kesehatan berhubungan erat. | အစားအသောက်နဲ့ ကျန်းမာရေးက အလွန် ဆက်စပ်မှု ရှိပါတယ်။
  科学:
    - science | sains | သိပ္ပံ
    - 科学[かがく] が 進[すす]んで、 いろいろ な 病気[びょうき] が 治[なお]る ように なりました。: Science has advanced, and all sorts of illnesses can now be cured. | Berkat kemajuan sains, berbagai penyakit kini bisa sembuh. | သိပ္ပံ တိုးတက်လာလို့ ရောဂါများစွာ ပျောက်နိုင်လာပါတယ်။
  〜億:
    - hundred million | ratus juta | သန်းတစ်ရာ
    - 日本[にほん] の 人口[じんこう] は 一[いち] 億[おく] 以上[いじょう] です。: Japan's population is over a hundred million. | Penduduk Jepang lebih dari seratus juta. | ဂျပန်ရဲ့ လူဦးရေက သန်းတစ်ရာ အထက်ပါ။
  政治:
    - politics | politik | နိုင်ငံရေး
    - 父[ちち] は 毎朝[まいあさ] 新聞[しんぶん] で 政治[せいじ] の ニュース を 読[よ]みます。: My father reads the political news in the paper every morning. | Setiap pagi Ayah membaca berita politik di koran. | အဖေက မနက်တိုင်း သတင်းစာမှာ နိုင်ငံရေးသတင်း ဖတ်ပါတယ်။
  生産:
    - production | produksi | ထုတ်လုပ်ခြင်း
    - この 工場[こうじょう] では 冷蔵庫[れいぞうこ] を 生産[せいさん]して います。: This factory produces fridges. | Pabrik ini memproduksi kulkas. | ဒီစက်ရုံမှာ ရေခဲသေတ္တာ ထုတ်လုပ်ပါတယ်။
  戦争:
    - war | perang | စစ်ပွဲ
    - 長[なが]い 戦争[せんそう] が 終[お]わって、 平和[へいわ] に なりました。: The long war ended and peace came. | Perang panjang berakhir dan keadaan menjadi damai. | ရှည်ကြာတဲ့ စစ်ပွဲ ပြီးဆုံးပြီး ငြိမ်းချမ်းသွားပါတယ်။
  国際:
    - international | internasional | နိုင်ငံတကာ
    - 国際[こくさい] 会議[かいぎ] に 三十[さんじゅう] の 国[くに] が 参加[さんか]しました。: Thirty countries took part in the international conference. | Tiga puluh negara ikut konferensi internasional itu. | နိုင်ငံတကာ ညီလာခံမှာ နိုင်ငံ သုံးဆယ် ပါဝင်ခဲ့ပါတယ်။
  それほど:
    - to that extent | sampai begitu; sebegitu | အဲဒီလောက်ထိ
    - 心配[しんぱい]して いました が、 試験[しけん] は それほど 難[むずか]しくなかった です。: I was worried, but the exam wasn't all that hard. | Saya sempat khawatir, tetapi ujiannya tidak sebegitu sulit. | စိုးရိမ်ခဲ့ပေမဲ့ စာမေးပွဲက အဲဒီလောက်ထိ မခက်ပါဘူး။
  輸入:
    - import | impor | ပြည်ပမှ တင်သွင်းခြင်း
    - この 牛肉[ぎゅうにく] は オーストラリア から 輸入[ゆにゅう]されました。: This beef was imported from Australia. | Daging sapi ini diimpor dari Australia. | ဒီအမဲသားကို ဩစတြေးလျကနေ တင်သွင်းထားတာပါ။
  法律:
    - law | hukum; undang-undang | ဥပဒေ
    - お酒[さけ] を 飲[の]んで 運転[うんてん]する こと は 法律[ほうりつ] で 禁止[きんし]されて います。: Drinking and driving is forbidden by law. | Mengemudi setelah minum alkohol dilarang undang-undang. | အရက်သောက်ပြီး ကားမောင်းတာကို ဥပဒေနဲ့ တားမြစ်ထားပါတယ်။
  違い:
    - difference | perbedaan | ကွာခြားချက်
    - お寺[てら] と 神社[じんじゃ] の 違[ちが]い が 分[わ]かります か。: Do you know the difference between a temple and a shrine? | Tahukah Anda perbedaan kuil Buddha dan kuil Shinto? | ဗုဒ္ဓဘုရားကျောင်းနဲ့ ရှင်တိုကျောင်းရဲ့ ကွာခြားချက်ကို သိလား။
  市民:
    - citizen; city resident | warga kota | မြို့သူမြို့သား
    - この 市[し] の プール は、 市民[しみん] なら 無料[むりょう] です。: This city's pool is free if you are a resident. | Kolam renang kota ini gratis bagi warganya. | ဒီမြို့ရဲ့ ရေကူးကန်က မြို့သူမြို့သားဆို အခမဲ့ပါ။
  競争:
    - competition | persaingan | ပြိုင်ဆိုင်မှု
    - 駅[えき] の 前[まえ] は 店[みせ] が 多[おお]くて、 競争[きょうそう] が 激[はげ]しい です。: There are many shops by the station, and competition is fierce. | Di depan stasiun banyak toko, persaingannya ketat. | ဘူတာရှေ့မှာ ဆိုင်များလို့ ပြိုင်ဆိုင်မှု ပြင်းထန်ပါတယ်။
kanji:
  世:
    - world; generation | dunia; generasi | လောက; မျိုးဆက်
    - Three shoots stand on one root, grandparent, parent and child, each a <generation>. | Tiga tunas tumbuh dari satu akar, yaitu kakek, ayah, dan anak, masing-masing satu <generasi>. | အမြစ်တစ်ခုပေါ်က အညှောက်သုံးခုဟာ အဘိုး၊ အဖေ၊ သား ဆိုတဲ့ <မျိုးဆက်> တွေပါ။
  界:
    - boundary | batas | နယ်နိမိတ်
    - Two farmers quarrel over a <rice field>, so a <go-between> draws the <boundary>. | Dua petani berebut <sawah>, maka seorang <perantara> menarik garis <batas>. | <လယ်> လုနေကြလို့ <ကြားခံ> လူက <နယ်နိမိတ်> ဆွဲပေးပါတယ်။
  発:
    - set off | berangkat | ထွက်ခွာ
    - With <spread feet> on the starting blocks, the runner's <two> <legs> are ready to <set off>. | Dengan <kaki mengangkang> di garis start, <dua> <tungkai> pelari siap <berangkat>. | တာထွက်မျဉ်းမှာ <ခြေကား> ပြီး <ခြေတံ> <နှစ်> ချောင်းနဲ့ <ထွက်ခွာ> ပါတယ်။
  代:
    - substitute | pengganti | အစား
    - A <person> tired of guarding the field puts a hat on a <stake> as his <substitute>. | <Orang> yang lelah menjaga ladang memasang topi pada <pasak> sebagai <pengganti>. | ယာစောင့်တဲ့ <လူ> က <ငုတ်> ကို ဦးထုပ်ဆောင်းပေးပြီး သူ့ <အစား> ထားခဲ့ပါတယ်။
  産:
    - give birth; produce | melahirkan; menghasilkan | မွေးဖွား; ထုတ်လုပ်
    - Wild goats <stand> on a <cliff>, and even there they bring new <life> and <give birth>. | Kambing liar <berdiri> di <tebing>, memberi <hidup> baru saat <melahirkan>. | တောင်ဆိတ်က <ချောက်ကမ်းပါး> ပေါ် <မတ်တတ်ရပ်> ရင်း <အသက်> သစ်ကို <မွေးဖွား> ပါတယ်။
  民:
    - the people | rakyat | ပြည်သူ
    - When every <clan> speaks with one <mouth>, you hear <the people>. | Ketika setiap <marga> bicara dengan satu <mulut>, itulah suara <rakyat>. | <မျိုးနွယ်> တိုင်း <ပါးစပ်> တစ်ပေါက်တည်းလို ပြောရင် အဲဒါ <ပြည်သူ> ရဲ့ အသံပါ။
  同:
    - same | sama | တူ
    - In the photo <frame> the whole choir opens <one> <mouth>, and all look the <same>. | Dalam <bingkai> foto, paduan suara membuka <satu> bentuk <mulut>, semuanya <sama>. | ဓာတ်ပုံ <ဘောင်> ထဲက အဆိုတော်တွေ <ပါးစပ်> ကို <တစ်> ပုံစံတည်း ဟထားလို့ အားလုံး <တူ> နေပါတယ်။
  好:
    - like | suka | ကြိုက်
    - A <woman> hugs her <child>, and they both <like> it. | Seorang <perempuan> memeluk <anak>, dan keduanya <suka>. | <မိန်းမ> က <ကလေး> ကို ဖက်ထားတာ နှစ်ယောက်လုံး <ကြိုက်> ပါတယ်။
  住:
    - reside | tinggal | နေထိုင်
    - A <person> is <master> of the house where they <reside>. | Setiap <orang> adalah <tuan> di rumah tempatnya <tinggal>. | <လူ> တိုင်းဟာ <သခင်> ဖြစ်တဲ့ ကိုယ့်အိမ်မှာ <နေထိုင်> ပါတယ်။
grammar:
  change-te-kuru:
    means: has been changing up to now | mulai; telah … sampai kini | …လာပြီ
    formation: て-form + きた | bentuk て + きた | て ပုံစံ + きた
    explain: て きた looks back from now. With a verb of change it says that the change has begun to show; with other verbs, that you have kept doing something until now. | て きた menengok ke belakang dari sekarang. Dengan kata kerja perubahan artinya “mulai”; dengan kata kerja lain, “telah melakukan sampai kini”. | て きた က အခုကနေ နောက်ပြန်ကြည့်တာပါ။ မြန်မာလို “လာ” နဲ့ တူပြီး ပြောင်းလဲလာတာ၊ အခုထိ ဆက်လုပ်လာတာကို ပြပါတယ်။
    mistake:
      wrong: 最近[さいきん]、 寒[さむ]く なる きました。
      right: 最近[さいきん]、 寒[さむ]く なって きました。
      why: きました joins on to the て-form. | きました disambung ke bentuk て. | きました ကို て ပုံစံနဲ့ ဆက်ရပါတယ်။
    neighbour:
      〜て いく: It looks forward from now. | Ini memandang ke depan dari sekarang. | ဒါက အခုကနေ ရှေ့ကို ကြည့်တာပါ။
    examples:
      - 外国[がいこく] からの お客[きゃく]さん が 増[ふ]え<て きました>。: The number of customers from abroad has been growing. | Pelanggan dari luar negeri mulai bertambah. | နိုင်ငံခြားက ဖောက်သည်တွေ များလာပါပြီ။
      - 敬語[けいご] にも 少[すこ]し ずつ 慣[な]れ<て きました>。: I have gradually got used to honorific language too. | Sedikit demi sedikit saya mulai terbiasa dengan bahasa hormat juga. | ရိုသေစကားနဲ့လည်း နည်းနည်းချင်း အသားကျလာပါပြီ။
      - 母[はは] は 一人[ひとり] で 私[わたし]たち を 育[そだ]て<て きました>。: My mother has raised us on her own all these years. | Selama ini Ibu membesarkan kami sendirian. | အမေက ကျွန်မတို့ကို တစ်ယောက်တည်း ပြုစုပျိုးထောင်လာခဲ့ပါတယ်။
    exercises:
      - choose:
          今日[きょう] まで 毎日[まいにち] 練習[れんしゅう]して <きました>。: I have practised every day up to today. | Sampai hari ini saya telah berlatih setiap hari. | ဒီနေ့အထိ နေ့တိုင်း လေ့ကျင့်လာခဲ့ပါတယ်။
        wrong:
          いきます: This goes on from now into the future. | Ini berlanjut dari sekarang ke depan. | ဒါက အခုကနေ ရှေ့ဆက်သွားတာပါ။
          みます: This is “will try”. | Ini berarti “akan mencoba”. | ဒါက “လုပ်ကြည့်မယ်” ပါ။
      - choose:
          おなか が すいて <きました>。: I have started to get hungry. | Saya mulai lapar. | ဗိုက်ဆာလာပါပြီ။
        wrong:
          おきました: おく is for something done in advance. | おく untuk persiapan. | おく က ကြိုလုပ်ထားတာအတွက်ပါ။
          みました: みる is for trying something. | みる untuk mencoba. | みる က စမ်းကြည့်တာအတွက်ပါ။
      - type:
          空[そら] が 明[あか]るく <なって> きました。: The sky has begun to grow light. | Langit mulai terang. | ကောင်းကင် လင်းလာပါပြီ။
        from: なる
        why: なる is godan, so る becomes って. | なる termasuk godan, jadi る menjadi って. | なる က godan မို့ る က って ဖြစ်ပါတယ်။
      - spot:
          文法[ぶんぽう] が だんだん <分[わ]かって> きました。: I have gradually come to understand the grammar. | Lama-lama saya mulai paham tata bahasanya. | သဒ္ဒါကို တဖြည်းဖြည်း နားလည်လာပါပြီ။
        error: 分[わ]かった
        why: Only きました takes the past tense. | Hanya きました yang berbentuk lampau. | きました ကိုပဲ အတိတ်ပုံ ပြောင်းရပါတယ်။
  change-te-iku:
    means: go on from now | akan terus | ဆက်…သွားမယ်
    formation: て-form + いく | bentuk て + いく | て ပုံစံ + いく
    explain: て いく says that a change or an effort carries on into the future. It often comes with これから. | て いく menyatakan perubahan atau usaha yang berlanjut ke masa depan. Sering dipakai dengan これから. | て いく က ပြောင်းလဲမှု ဒါမှမဟုတ် ကြိုးစားမှု ရှေ့ဆက်သွားမယ်လို့ ပြပါတယ်။ これから နဲ့ တွဲလေ့ရှိပါတယ်။
    mistake:
      wrong: これから も 勉強[べんきょう] を 続[つづ]けて きました。
      right: これから も 勉強[べんきょう] を 続[つづ]けて いきます。
      why: これから points forward, and きました points back. | これから menunjuk ke depan, きました ke belakang. | これから က ရှေ့ကို၊ きました က နောက်ကို ညွှန်ပါတယ်။
    neighbour:
      〜て きた: It covers the time up to now. | Ini mencakup masa sampai sekarang. | ဒါက အခုအထိ ကာလကို ပြပါတယ်။
    examples:
      - 社会[しゃかい] は これから も 変[か]わっ<て いく> でしょう。: Society will no doubt go on changing. | Masyarakat tentu akan terus berubah. | လူ့အဖွဲ့အစည်းက ဆက်ပြောင်းလဲသွားပါလိမ့်မယ်။
      - 私[わたし] は この 町[まち] で 生[い]き<て いきたい> です。: I want to go on living my life in this town. | Saya ingin terus hidup di kota ini. | ကျွန်မ ဒီမြို့မှာ ဆက်ရှင်သန်သွားချင်ပါတယ်။
      - 村[むら] の 祭[まつ]り を 子供[こども] たち に 伝[つた]え<て いきます>。: We will keep passing the village festival on to the children. | Kami akan terus mewariskan festival desa kepada anak-anak. | ရွာပွဲတော်ကို ကလေးတွေဆီ ဆက်လက် လက်ဆင့်ကမ်းသွားပါမယ်။
    exercises:
      - choose:
          これから 人口[じんこう] は 減[へ]って <いきます>。: From now on the population will keep falling. | Mulai sekarang penduduk akan terus berkurang. | နောက်ပိုင်း လူဦးရေ ဆက်လျော့သွားပါမယ်။
        wrong:
          きました: This is change up to now. | Ini perubahan sampai sekarang. | ဒါက အခုအထိ ပြောင်းလဲမှုပါ။
          おきます: おく is for a deliberate preparation. | おく untuk persiapan yang disengaja. | おく က တမင်ကြိုပြင်တာအတွက်ပါ။
      - choose:
          この 森[もり] を ずっと 守[まも]って <いきましょう>。: Let's go on protecting this forest. | Mari terus menjaga hutan ini. | ဒီတောကို ဆက်ထိန်းသိမ်းသွားကြရအောင်။
        wrong:
          きました: This reports what has been done so far. | Ini melaporkan yang sudah dilakukan. | ဒါက အခုထိ လုပ်လာတာကို ပြောတာပါ။
          しまいましょう: This is “let's get it over with”. | Ini berarti “mari kita tuntaskan”. | ဒါက “အပြီးလုပ်ပစ်ရအောင်” ပါ။
      - type:
          これから も 二人[ふたり] で <頑張[がんば]って> いきます。: The two of us will keep doing our best. | Kami berdua akan terus berusaha. | နှစ်ယောက်အတူ ဆက်ကြိုးစားသွားပါမယ်။
        from: 頑張[がんば]る
        why: いく follows the て-form. | いく mengikuti bentuk て. | いく က て ပုံစံနောက် လိုက်ပါတယ်။
      - order:
          技術[ぎじゅつ] は <進[すす]んで / いく / と / 思[おも]います>。: I think technology will keep advancing. | Saya kira teknologi akan terus maju. | နည်းပညာ ဆက်တိုးတက်သွားမယ် ထင်ပါတယ်။
  to-iu-koto:
    means: the fact that; it means that | bahwa; berarti | …ဆိုတာ
    formation: plain sentence + という こと | kalimat bentuk biasa + という こと | ရိုးရိုးပုံစံ ဝါကျ + という こと
    explain: という こと wraps a whole sentence into a noun, so that you can know, learn or forget it. つまり … という こと です restates a point. | という こと membungkus satu kalimat menjadi kata benda, seperti “bahwa”. つまり … という こと です menyimpulkan maksud. | という こと က ဝါကျတစ်ခုလုံးကို “…ဆိုတာ” လို နာမ်ပြောင်းပေးပါတယ်။ つまり … という こと です က အဓိပ္ပာယ်ကို ပြန်ချုပ်ပြောတာပါ။
    mistake:
      wrong: 健康[けんこう] が 大切[たいせつ] な という こと が 分[わ]かりました。
      right: 健康[けんこう] が 大切[たいせつ] だ という こと が 分[わ]かりました。
      why: A complete sentence comes before という, so use だ. | Sebelum という harus kalimat utuh, jadi pakai だ. | という ရှေ့မှာ ဝါကျအပြည့် လာရလို့ だ သုံးပါ။
    neighbour:
      〜という 〜: Between two nouns it gives a name. | Di antara dua kata benda, ini menyebut nama. | နာမ်နှစ်ခုကြားမှာဆို အမည်ကို ပြောတာပါ။
    examples:
      - 一人[ひとり] では 生[い]きられない <という こと> を 知[し]りました。: I learnt that we cannot live alone. | Saya jadi tahu bahwa kita tidak bisa hidup sendiri. | တစ်ယောက်တည်း မရှင်သန်နိုင်ဘူးဆိုတာ သိခဲ့ရပါတယ်။
      - つまり、 明日[あした] は 休[やす]み だ <という こと> です ね。: So that means tomorrow is a day off. | Jadi, berarti besok libur, ya. | ဆိုလိုတာက မနက်ဖြန် ပိတ်တယ်ပေါ့နော်။
      - 今日[きょう] が 期限[きげん] だ <という こと> を 忘[わす]れて いました。: I had forgotten that today is the deadline. | Saya lupa bahwa hari ini batas waktunya. | ဒီနေ့ နောက်ဆုံးရက်ဆိုတာ မေ့နေခဲ့ပါတယ်။
    exercises:
      - choose:
          彼[かれ] が 医者[いしゃ] だ <という> こと を 知[し]りませんでした。: I didn't know that he is a doctor. | Saya tidak tahu bahwa dia dokter. | သူ ဆရာဝန်ဆိုတာ မသိခဲ့ပါဘူး။
        wrong:
          として: This is “in the role of”. | Ini berarti “sebagai”. | ဒါက “အနေနဲ့” ပါ။
          について: This is “about” and follows a noun. | Ini “tentang”, sesudah kata benda. | ဒါက နာမ်နောက်က “အကြောင်း” ပါ။
      - choose:
          つまり、 間[ま]に合[あ]わない という <こと> です か。: You mean we won't make it in time? | Jadi, berarti tidak akan sempat? | ဆိုလိုတာက မမီတော့ဘူးပေါ့။
        wrong:
          ため: ため gives a purpose or cause. | ため menyatakan tujuan atau sebab. | ため က ရည်ရွယ်ချက်၊ အကြောင်းရင်း ပြပါတယ်။
          まま: まま is a state left unchanged. | まま adalah keadaan yang tetap. | まま က မပြောင်းတဲ့ အခြေအနေပါ။
      - order:
          <うそ だ / という / こと が / 分[わ]かりました>。: It turned out to be a lie. | Ketahuan bahwa itu bohong. | လိမ်တာဆိုတာ သိလိုက်ရပါတယ်။
      - spot:
          準備[じゅんび] が 必要[ひつよう] <だ> という こと を 伝[つた]えました。: I told them that preparation is needed. | Saya menyampaikan bahwa perlu persiapan. | ပြင်ဆင်ဖို့ လိုတယ်ဆိုတာ ပြောပြခဲ့ပါတယ်။
        error: な
        why: な cannot end the sentence before という. | な tidak bisa menutup kalimat sebelum という. | という ရှေ့က ဝါကျကို な နဲ့ အဆုံးသတ်လို့ မရပါဘူး။
  dake-de-naku:
    means: not only … but also | tidak hanya … tetapi juga | …သာမက …လည်း
    formation: noun or plain form + だけ で なく、 … も | kata benda atau bentuk biasa + だけ で なく、 … も | နာမ် သို့မဟုတ် ရိုးရိုးပုံစံ + だけ で なく、 … も
    explain: Name the expected thing first, then add another with も. A な-adjective keeps its な before だけ. | Sebut hal yang sudah diduga dulu, lalu tambahkan yang lain dengan も. Kata sifat な tetap memakai な sebelum だけ. | မျှော်လင့်ထားတာကို အရင်ပြောပြီး နောက်တစ်ခုကို も နဲ့ ထပ်ဖြည့်ပါ။ な နာမဝိသေသနဆို だけ ရှေ့မှာ な ထည့်ပါ။
    mistake:
      wrong: 英語[えいご] だけ なく、 日本語[にほんご] も 話[はな]せます。
      right: 英語[えいご] だけ で なく、 日本語[にほんご] も 話[はな]せます。
      why: で cannot be dropped. | で tidak boleh dihilangkan. | で ကို ချန်လို့ မရပါဘူး။
    neighbour:
      〜も 〜も: It lists two things with equal weight. | Ini menyebut dua hal secara setara. | ဒါက နှစ်ခုကို တန်းတူ ပြောတာပါ။
    examples:
      - この 漫画[まんが] は 日本[にほん] <だけ で なく>、 世界[せかい] でも 有名[ゆうめい] です。: This manga is famous not only in Japan but around the world. | Komik ini terkenal tidak hanya di Jepang, tetapi juga di seluruh dunia. | ဒီကာတွန်းက ဂျပန်မှာသာမက ကမ္ဘာမှာလည်း နာမည်ကြီးပါတယ်။
      - 聞[き]く <だけ で なく>、 意見[いけん] も 言[い]って ください。: Don't just listen; give your opinion too. | Jangan hanya mendengar, sampaikan juga pendapat. | နားထောင်ရုံသာမက ထင်မြင်ချက်လည်း ပြောပါ။
      - 自転車[じてんしゃ] は 便利[べんり] な <だけ で なく>、 体[からだ] にも いい です。: Bicycles are not only handy but good for you. | Sepeda tidak hanya praktis, tetapi juga menyehatkan. | စက်ဘီးက အဆင်ပြေရုံသာမက ကျန်းမာရေးအတွက်လည်း ကောင်းပါတယ်။
    exercises:
      - choose:
          子供[こども] <だけ> で なく、 大人[おとな] も 楽[たの]しめます。: Not only children but adults too can enjoy it. | Tidak hanya anak-anak, orang dewasa juga bisa menikmatinya. | ကလေးသာမက လူကြီးလည်း ပျော်နိုင်ပါတယ်။
        wrong:
          しか: しか cannot come before で なく. | しか tidak bisa mendahului で なく. | しか ကို で なく ရှေ့မှာ မသုံးပါဘူး။
          ずつ: This is “each”. | Ini berarti “masing-masing”. | ဒါက “စီ” ပါ။
      - choose:
          雨[あめ] だけ で なく、 風[かぜ] <も> 強[つよ]い です。: Not only the rain but also the wind is strong. | Tidak hanya hujan, anginnya juga kencang. | မိုးသာမက လေလည်း ပြင်းပါတယ်။
        wrong:
          を: An adjective takes no object. | Kata sifat tidak punya objek. | နာမဝိသေသနမှာ ကံပုဒ် မရှိပါဘူး။
          しか: しか needs a negative and means “only”. | しか perlu bentuk negatif dan berarti “hanya”. | しか က အငြင်းနဲ့ တွဲပြီး “ပဲ” လို့ ဆိုလိုပါတယ်။
      - order:
          <平日[へいじつ] / だけ / で なく / 週末[しゅうまつ] も> 働[はたら]きます。: I work not only on weekdays but at weekends too. | Saya bekerja tidak hanya di hari kerja, tetapi juga akhir pekan. | ကြားရက်သာမက စနေ၊ တနင်္ဂနွေလည်း အလုပ်လုပ်ပါတယ်။
      - spot:
          この 机[つくえ] は 丈夫[じょうぶ] <な> だけ で なく、 形[かたち] も いい です。: This desk is not only sturdy but well shaped. | Meja ini tidak hanya kokoh, bentuknya juga bagus. | ဒီစားပွဲက ခိုင်ရုံသာမက ပုံစံလည်း လှပါတယ်။
        error: だ
        why: A な-adjective takes な before だけ. | Kata sifat な memakai な sebelum だけ. | な နာမဝိသေသနက だけ ရှေ့မှာ な ယူပါတယ်။
  to-iwarete-iru:
    means: it is said that | konon; dikatakan bahwa | …လို့ ဆိုကြတယ်
    formation: plain form + と 言[い]われて いる | bentuk biasa + と 言[い]われて いる | ရိုးရိုးပုံစံ + と 言[い]われて いる
    explain: This reports what people in general say or believe, without naming a source. It is common in speeches, essays and news. | Pola ini menyampaikan anggapan umum tanpa menyebut sumber. Lazim dalam pidato, esai, dan berita. | လူအများ ပြောကြ၊ ယုံကြတာကို ဘယ်သူပြောမှန်း မဖော်ပြဘဲ ပြောတာပါ။ မိန့်ခွန်း၊ စာစီစာကုံး၊ သတင်းတွေမှာ သုံးပါတယ်။
    mistake:
      wrong: お茶[ちゃ] は 体[からだ] に いい を 言[い]われて います。
      right: お茶[ちゃ] は 体[からだ] に いい と 言[い]われて います。
      why: What is said is marked with と. | Isi ucapan ditandai と. | ပြောတဲ့ အကြောင်းအရာကို と နဲ့ ပြပါတယ်။
    neighbour:
      〜そう です: It passes on news from one source. | Ini meneruskan kabar dari satu sumber. | ဒါက တစ်နေရာက ကြားတဲ့ သတင်းကို ပြန်ပြောတာပါ။
    examples:
      - 世界[せかい] の 人口[じんこう] は まだ 増[ふ]える <と 言[い]われて います>。: It is said that the world's population will grow further. | Dikatakan bahwa penduduk dunia masih akan bertambah. | ကမ္ဘာ့လူဦးရေ ထပ်တိုးဦးမယ်လို့ ဆိုကြပါတယ်။
      - この 温泉[おんせん] は 腰[こし] に いい <と 言[い]われて います>。: This hot spring is said to be good for the back. | Konon pemandian air panas ini baik untuk pinggang. | ဒီရေပူစမ်းက ခါးအတွက် ကောင်းတယ်လို့ ဆိုကြပါတယ်။
      - ねこ が 顔[かお] を 洗[あら]う と、 雨[あめ] が 降[ふ]る <と 言[い]われて います>。: They say it rains when a cat washes its face. | Konon, kalau kucing mencuci muka, hujan akan turun. | ကြောင် မျက်နှာသစ်ရင် မိုးရွာတယ်လို့ ဆိုကြပါတယ်။
    exercises:
      - choose:
          この 神社[じんじゃ] は 県[けん] で 一番[いちばん] 古[ふる]い と <言[い]われて> います。: This shrine is said to be the oldest in the prefecture. | Konon kuil ini yang tertua di prefektur. | ဒီရှင်တိုကျောင်းက ခရိုင်ထဲမှာ ရှေးအကျဆုံးလို့ ဆိုကြပါတယ်။
        wrong:
          言[い]わせて: This is “make someone say”. | Ini berarti “menyuruh berkata”. | ဒါက “ပြောခိုင်း” ပါ။
          言[い]わないで: This is “without saying”. | Ini berarti “tanpa berkata”. | ဒါက “မပြောဘဲ” ပါ။
      - choose:
          笑[わら]う こと は 健康[けんこう] に いい <と> 言[い]われて います。: Laughing is said to be good for your health. | Konon tertawa baik untuk kesehatan. | ရယ်တာ ကျန်းမာရေးအတွက် ကောင်းတယ်လို့ ဆိုကြပါတယ်။
        wrong:
          を: を cannot quote a sentence. | を tidak bisa mengutip kalimat. | を နဲ့ ဝါကျကို ကိုးကားလို့ မရပါဘူး။
          に: に would mark the person who says it. | に menandai orang yang berkata. | に က ပြောသူကို ပြတာပါ။
      - type:
          静岡[しずおか] は 住[す]みやすい と <言[い]われて> います。: Shizuoka is said to be easy to live in. | Konon Shizuoka nyaman ditinggali. | ရှီဇူအိုကာက နေလို့ကောင်းတယ်လို့ ဆိုကြပါတယ်။
        from: 言[い]う
        why: The passive of 言[い]う is 言[い]われる. | Bentuk pasif 言[い]う adalah 言[い]われる. | 言[い]う ရဲ့ ခံရပုံစံက 言[い]われる ပါ။
      - order:
          今年[ことし] の 夏[なつ] は <暑[あつ]く なる / と / 言[い]われて / います>。: They say this summer will be hot. | Dikatakan musim panas tahun ini akan panas. | ဒီနှစ်နွေ ပူမယ်လို့ ဆိုကြပါတယ်။
  n-ja-nai-ka:
    means: I rather think that | saya rasa mungkin | …များလားလို့ ထင်တယ်
    formation: plain form (だ → な) + ん じゃない か と 思[おも]う | bentuk biasa (だ → な) + ん じゃない か と 思[おも]う | ရိုးရိုးပုံစံ (だ → な) + ん じゃない か と 思[おも]う
    explain: This gives an opinion softly. It looks negative but is not, like “isn't it so?”, and you believe what comes before ん. | Pola ini menyampaikan pendapat dengan halus. Tampak negatif padahal bukan, seperti “bukankah …?”; Anda meyakini bagian sebelum ん. | ထင်မြင်ချက်ကို ညင်ညင်သာသာ ပြောတာပါ။ “…မဟုတ်လား” လိုပဲ အငြင်းပုံပေါက်ပေမဲ့ ん ရှေ့က အချက်ကို ဟုတ်တယ်လို့ ထင်တာပါ။
    mistake:
      wrong: 無理[むり] だ ん じゃない か と 思[おも]います。
      right: 無理[むり] な ん じゃない か と 思[おも]います。
      why: だ becomes な before ん. | だ menjadi な sebelum ん. | ん ရှေ့မှာ だ က な ဖြစ်ပါတယ်။
    neighbour:
      〜と 思[おも]います: It states the opinion more directly. | Ini menyatakan pendapat lebih langsung. | ဒါက ပိုတည့်တည့် ပြောတာပါ။
    examples:
      - この スピーチ は 少[すこ]し 長[なが]い <ん じゃない か と 思[おも]います>。: I rather think this speech is a little long. | Saya rasa pidato ini mungkin agak panjang. | ဒီမိန့်ခွန်း နည်းနည်း ရှည်နေသလားလို့ ထင်ပါတယ်။
      - 彼女[かのじょ] も 賛成[さんせい]する <ん じゃない か と 思[おも]います>。: I should think she will agree too. | Saya rasa dia juga mungkin setuju. | သူလည်း ထောက်ခံမလားလို့ ထင်ပါတယ်။
      - 原因[げんいん] は ストレス な <ん じゃない か と 思[おも]います>。: I suspect the cause is stress. | Saya rasa penyebabnya mungkin stres. | အကြောင်းရင်းက စိတ်ဖိစီးမှုများလားလို့ ထင်ပါတယ်။
    exercises:
      - choose:
          バス は もう <来[こ]ない> ん じゃない か と 思[おも]います。: I suspect the bus isn't coming now. | Saya rasa busnya mungkin tidak akan datang lagi. | ဘတ်စ်ကား မလာတော့ဘူးလားလို့ ထင်ပါတယ်။
        wrong:
          来[く]る: This would mean you think it is coming. | Ini berarti Anda kira busnya akan datang. | ဒါဆို လာမယ် ထင်တာ ဖြစ်သွားပါမယ်။
          来[き]ません: Use a plain form before ん. | Pakai bentuk biasa sebelum ん. | ん ရှေ့မှာ ရိုးရိုးပုံစံ သုံးပါ။
      - choose:
          電車[でんしゃ] の ほう が 楽[らく] <な> ん じゃない か と 思[おも]います。: I rather think the train is easier. | Saya rasa kereta mungkin lebih nyaman. | ရထားက ပိုသက်သာမလားလို့ ထင်ပါတယ်။
        wrong:
          だ: だ cannot stand before ん. | だ tidak bisa berada sebelum ん. | ん ရှေ့မှာ だ မထားရပါဘူး။
          に: に makes an adverb. | に membentuk kata keterangan. | に က ကြိယာဝိသေသန ဖြစ်စေပါတယ်။
      - order:
          道[みち] を <間違[まちが]えた / ん じゃない / か と / 思[おも]います>。: I suspect we took the wrong road. | Saya rasa kita mungkin salah jalan. | လမ်းမှားလာသလားလို့ ထင်ပါတယ်။
      - spot:
          値段[ねだん] が <上[あ]がる> ん じゃない か と 思[おも]います。: I rather think prices will rise. | Saya rasa harga mungkin akan naik. | ဈေးတက်မလားလို့ ထင်ပါတယ်။
        error: 上[あ]がります
        why: ん follows a plain form, not the ます-form. | ん mengikuti bentuk biasa, bukan bentuk ます. | ん က ます ပုံစံနောက် မဟုတ်ဘဲ ရိုးရိုးပုံစံနောက် လိုက်ပါတယ်။
  de-aru:
    means: is (in formal writing) | adalah (ragam tulis) | ဖြစ်သည် (အရေးသုံး)
    formation: noun or な-adjective + である (past であった) | kata benda atau kata sifat な + である (lampau であった) | နာမ် သို့မဟုတ် な နာမဝိသေသန + である (အတိတ် であった)
    explain: である replaces だ and です in reports and essays. Other sentences in the same text end in plain forms, and い-adjectives take no である. | である menggantikan だ dan です dalam laporan dan esai. Kalimat lainnya berakhir dengan bentuk biasa, dan kata sifat い tidak memakai である. | အစီရင်ခံစာ၊ စာစီစာကုံးမှာ だ၊ です အစား である သုံးပါတယ်။ မြန်မာအရေးစကား “ဖြစ်သည်” နဲ့ တူပြီး い နာမဝိသေသနနဲ့ မတွဲပါဘူး။
    mistake:
      wrong: 東京[とうきょう] は 人[ひと] が 多[おお]い である。
      right: 東京[とうきょう] は 人[ひと] が 多[おお]い。
      why: An い-adjective ends the sentence by itself. | Kata sifat い menutup kalimat sendiri. | い နာမဝိသေသနက သူ့ဘာသာ ဝါကျဆုံးနိုင်ပါတယ်။
    neighbour:
      〜て ある: After a て-form, ある means that something has been done. | Sesudah bentuk て, ある berarti “sudah di-”. | て ပုံစံနောက်က ある က “လုပ်ထား” ပါ။
    examples:
      - 日本[にほん] は 地震[じしん] が 多[おお]い 国[くに] <である>。: Japan is a country with many earthquakes. | Jepang adalah negara yang sering gempa. | ဂျပန်သည် ငလျင်များသော နိုင်ငံ ဖြစ်သည်။
      - 教育[きょういく] は 非常[ひじょう]に 大切[たいせつ] <である>。: Education is extremely important. | Pendidikan amatlah penting. | ပညာရေးသည် အလွန် အရေးကြီးသည်။
      - 昔[むかし]、 ここ は 海[うみ] <であった>。: Long ago this place was sea. | Dahulu tempat ini adalah laut. | ရှေးက ဤနေရာသည် ပင်လယ် ဖြစ်ခဲ့သည်။
    exercises:
      - choose:
          これ は 社会[しゃかい] の 問題[もんだい] <である>。: This is a problem for society. | Ini adalah masalah masyarakat. | ဤသည်မှာ လူ့အဖွဲ့အစည်း၏ ပြဿနာ ဖြစ်သည်။
        wrong:
          であった: This is the past. | Ini bentuk lampau. | ဒါက အတိတ်ပုံပါ။
          ではない: This is the negative. | Ini bentuk negatif. | ဒါက အငြင်းပုံပါ။
      - choose:
          水[みず] は 生活[せいかつ] に <必要[ひつよう]> である。: Water is necessary for daily life. | Air diperlukan untuk kehidupan. | ရေသည် နေ့စဉ်ဘဝအတွက် လိုအပ်သည်။
        wrong:
          必要[ひつよう] な: な is only for linking to a noun. | な hanya untuk menyambung ke kata benda. | な က နာမ်နဲ့ ဆက်ဖို့ပါ။
          必要[ひつよう] だ: である replaces だ. | である menggantikan だ. | である က だ နေရာမှာ ဝင်တာပါ။
      - type:
          去年[きょねん] の 事故[じこ] の 原因[げんいん] は 雪[ゆき] <であった>。: The cause of last year's accident was snow. | Penyebab kecelakaan tahun lalu adalah salju. | ယမန်နှစ် မတော်တဆမှု၏ အကြောင်းရင်းမှာ နှင်း ဖြစ်ခဲ့သည်။
        from: である
        why: である changes like ある. | である berubah seperti ある. | である က ある လို ပုံပြောင်းပါတယ်။
      - order:
          京都[きょうと] は <歴史[れきし] の / 長[なが]い / 町[まち] / である>。: Kyoto is a city with a long history. | Kyoto adalah kota yang panjang sejarahnya. | ကျိုတိုသည် သမိုင်းရှည်သော မြို့ ဖြစ်သည်။
        also: 2134
  joining-stem:
    means: and (in writing) | dan; lalu (ragam tulis) | …၍ (အရေးသုံး)
    formation: ます-form without ます + 、 | bentuk ます tanpa ます + 、 | ます ဖြုတ်ထားတဲ့ ပုံစံ + 、
    explain: In writing and speeches, the ます stem joins clauses as the て-form does. The last verb gives the tense. | Dalam tulisan dan pidato, bentuk ます tanpa ます menyambung klausa seperti bentuk て. Kala ditentukan kata kerja terakhir. | အရေးနဲ့ မိန့်ခွန်းမှာ ます ဖြုတ်ထားတဲ့ ပုံစံက て ပုံစံလို ဝါကျဆက်ပေးပါတယ်။ ကာလကို နောက်ဆုံးကြိယာက ပြပါတယ်။
    mistake:
      wrong: 資料[しりょう] を 読[よ]ん、 意見[いけん] を 書[か]いた。
      right: 資料[しりょう] を 読[よ]み、 意見[いけん] を 書[か]いた。
      why: Cut ます from 読[よ]みます, not で from 読[よ]んで. | Buang ます dari 読[よ]みます, bukan で dari 読[よ]んで. | 読[よ]んで က で ကို မဟုတ်ဘဲ 読[よ]みます က ます ကို ဖြုတ်ပါ။
    neighbour:
      〜て、〜: It is the usual link in conversation. | Ini penyambung yang lazim dalam percakapan. | ဒါက စကားပြောမှာ သုံးနေကျ အဆက်ပါ။
    slip: verb-group
    examples:
      - 子供[こども] が <減[へ]り>、 学校[がっこう] も 少[すく]なく なった。: The number of children fell, and schools became fewer too. | Jumlah anak berkurang, dan sekolah pun menjadi sedikit. | ကလေးဦးရေ လျော့၍ ကျောင်းများလည်း နည်းသွားသည်။
      - 父[ちち] は 島[しま] で <生[う]まれ>、 大阪[おおさか] で 働[はたら]いた。: My father was born on an island and worked in Osaka. | Ayah lahir di pulau dan bekerja di Osaka. | ဖခင်သည် ကျွန်းတွင် မွေး၍ အိုဆာကာတွင် အလုပ်လုပ်ခဲ့သည်။
      - 材料[ざいりょう] を <輸入[ゆにゅう]し>、 工場[こうじょう] で 服[ふく] を 作[つく]る。: They import materials and make clothes in factories. | Mereka mengimpor bahan, lalu membuat pakaian di pabrik. | ကုန်ကြမ်း တင်သွင်း၍ စက်ရုံတွင် အဝတ်ချုပ်သည်။
    exercises:
      - choose:
          名前[なまえ] を <書[か]き>、 窓口[まどぐち] に 出[だ]して ください。: Write your name and hand it in at the counter. | Tulis nama, lalu serahkan di loket. | အမည်ရေး၍ ကောင်တာတွင် တင်ပါ။
        wrong:
          書[か]か: This is the stem for ない. | Ini dasar untuk ない. | ဒါက ない နဲ့ တွဲတဲ့ ပုံပါ။
          書[か]く: The dictionary form does not link clauses. | Bentuk kamus tidak menyambung klausa. | အဘိဓာန်ပုံစံက ဝါကျ မဆက်ပေးပါဘူး။
      - choose:
          雨[あめ] が <やみ>、 星[ほし] が 見[み]えた。: The rain stopped and the stars came out. | Hujan reda dan bintang terlihat. | မိုးတိတ်၍ ကြယ်များ မြင်ရသည်။
        wrong:
          やむ: The dictionary form does not link clauses. | Bentuk kamus tidak menyambung klausa. | အဘိဓာန်ပုံစံက ဝါကျ မဆက်ပေးပါဘူး။
          やん: This is a て-form cut short. | Ini bentuk て yang terpotong. | ဒါက မပြည့်စုံတဲ့ て ပုံစံပါ။
      - spot:
          市民[しみん] が <集[あつ]まり>、 公園[こうえん] を 掃除[そうじ]した。: Residents gathered and cleaned the park. | Warga berkumpul dan membersihkan taman. | မြို့သူမြို့သားများ စုဝေး၍ ပန်းခြံကို သန့်ရှင်းရေး လုပ်ခဲ့သည်။
        error: 集[あつ]ま
        why: 集[あつ]まる is godan, so its stem ends in り. | 集[あつ]まる termasuk godan, jadi dasarnya berakhir り. | 集[あつ]まる က godan မို့ り နဲ့ ဆုံးရပါတယ်။
      - order:
          <試験[しけん] を / 受[う]け、 / 資格[しかく] を / 取[と]った>。: I sat the exam and got the qualification. | Saya ikut ujian, lalu meraih sertifikat. | စာမေးပွဲ ဖြေ၍ လက်မှတ် ရယူခဲ့သည်။
passages:
  speech:
    title: Ani's speech | Pidato Ani | အာနီရဲ့ မိန့်ခွန်း
    lines:
      - ¶ 日本[にほん] では、 一人[ひとり] で 暮[く]らす 人[ひと] が 増[ふ]えて きた と 言[い]われて います。: In Japan, it is said, more and more people live alone. | Di Jepang, konon makin banyak orang hidup sendiri. | ဂျပန်မှာ တစ်ယောက်တည်း နေသူ များလာတယ်လို့ ဆိုကြပါတယ်။
      - 私[わたし] も 最初[さいしょ] は 寂[さび]しくて、 毎晩[まいばん] インターネット で 母[はは] と 話[はな]して いました。: At first I was lonely too, and talked to my mother online every night. | Awalnya saya juga kesepian, dan tiap malam berbicara dengan Ibu lewat internet. | ကျွန်မလည်း အစက အထီးကျန်လို့ ညတိုင်း အမေနဲ့ အင်တာနက်ကနေ စကားပြောခဲ့ပါတယ်။
      - ¶ 去年[きょねん] の 冬[ふゆ]、 熱[ねつ] で 寝[ね]て いた 時[とき]、 大家[おおや] さん が スープ を 届[とど]けて くれました。: Last winter, when I was in bed with a fever, my landlady brought me soup. | Musim dingin lalu, saat saya terbaring demam, ibu kos mengantarkan sup. | မနှစ်ဆောင်းတုန်းက ဖျားပြီး လှဲနေတုန်း အိမ်ရှင်က စွပ်ပြုတ် လာပို့ပေးပါတယ်။
      - 昼[ひる] に なって も カーテン が 開[あ]かない ので、 心配[しんぱい]した そう です。: She said she was worried because my curtains were still shut at noon. | Katanya ia khawatir karena sampai siang gorden saya tidak terbuka. | နေ့လယ်ရောက်တာတောင် လိုက်ကာ မပွင့်လို့ စိုးရိမ်ခဲ့တာတဲ့။
      - 私[わたし] は 一人[ひとり] ではない という こと を 感[かん]じました。: I felt that I was not alone. | Saya merasakan bahwa saya tidak sendiri. | ကျွန်မ တစ်ယောက်တည်း မဟုတ်ဘူးဆိုတာ ခံစားရပါတယ်။
      - ¶ 豊[ゆた]か な 社会[しゃかい] には、 お金[かね] だけ で なく、 こんな 関係[かんけい] も 必要[ひつよう] な ん じゃない か と 思[おも]います。: I think a rich society needs not only money but ties like this. | Saya rasa masyarakat yang makmur tidak hanya perlu uang, tetapi juga hubungan seperti ini. | ကြွယ်ဝတဲ့ လူ့အဖွဲ့အစည်းအတွက် ငွေသာမက ဒီလို ဆက်ဆံရေးလည်း လိုမယ် ထင်ပါတယ်။
      - これから は 私[わたし] も、 近所[きんじょ] の 人[ひと] を 助[たす]けて いきたい です。: From now on I too want to help my neighbours. | Mulai sekarang saya pun ingin terus menolong tetangga. | နောက်ဆို ကျွန်မလည်း အိမ်နီးချင်းတွေကို ကူညီသွားချင်ပါတယ်။
    questions:
      - ask: Why did the landlady worry? | Mengapa ibu kos khawatir? | အိမ်ရှင်က ဘာလို့ စိုးရိမ်ခဲ့သလဲ။
        right: カーテン が 閉[し]まって いた から
        wrong:
          - 母[はは] から 電話[でんわ] が あった から
          - 毎晩[まいばん] 声[こえ] が 聞[き]こえた から
        evidence: 4
      - ask: What does Ani think society needs besides money? | Menurut Ani, apa yang diperlukan masyarakat selain uang? | လူ့အဖွဲ့အစည်းအတွက် ငွေအပြင် ဘာလိုတယ်လို့ အာနီ ထင်သလဲ။
        right: 近所[きんじょ] の 人[ひと] との 関係[かんけい]
        wrong:
          - 便利[べんり] な インターネット
          - 一人[ひとり] で 暮[く]らす 自由[じゆう]
        evidence: 6
  tea:
    title: A tea town changes | Kota teh yang berubah | ပြောင်းလဲလာတဲ့ လက်ဖက်မြို့
    lines:
      - ¶ この 町[まち] で 一番[いちばん] 大切[たいせつ] な 産業[さんぎょう] は、 お茶[ちゃ] の 生産[せいさん] である。: The most important industry in this town is tea production. | Industri terpenting di kota ini adalah produksi teh. | ဤမြို့၏ အရေးအကြီးဆုံး လုပ်ငန်းမှာ လက်ဖက်ထုတ်လုပ်ခြင်း ဖြစ်သည်။
      - しかし、 時代[じだい] が 変[か]わり、 家[いえ] で お茶[ちゃ] を 入[い]れる 人[ひと] が 減[へ]って きた。: But times have changed, and fewer people make tea at home. | Namun zaman berubah, dan orang yang menyeduh teh di rumah makin berkurang. | သို့သော် ခေတ်ပြောင်း၍ အိမ်တွင် လက်ဖက်ရည်ကြမ်း ခပ်သူ နည်းလာသည်။
      - 安[やす]い 飲[の]み物[もの] との 競争[きょうそう] も 激[はげ]しい。: Competition with cheap drinks is fierce too. | Persaingan dengan minuman murah pun ketat. | ဈေးပေါသော အချိုရည်များနှင့် ပြိုင်ဆိုင်မှုလည်း ပြင်းထန်သည်။
      - ¶ 五年[ごねん] 前[まえ]、 若[わか]い 市民[しみん] が 集[あつ]まり、 輸出[ゆしゅつ] を 始[はじ]めた。: Five years ago, young residents got together and began exporting. | Lima tahun lalu, warga muda berkumpul dan memulai ekspor. | လွန်ခဲ့သော ငါးနှစ်က မြို့ခံလူငယ်များ စုပေါင်း၍ ပြည်ပသို့ စတင်တင်ပို့ခဲ့သည်။
      - 最初[さいしょ] は それほど 売[う]れなかった。: At first it did not sell very well. | Awalnya tidak begitu laku. | အစတွင် သိပ်မရောင်းရပါ။
      - しかし、 入[い]れ方[かた] を 英語[えいご] で 紹介[しょうかい]する と、 買[か]う 人[ひと] が 急[きゅう] に 増[ふ]えた。: But when they showed in English how to brew it, buyers suddenly increased. | Namun begitu cara menyeduhnya diperkenalkan dalam bahasa Inggris, pembeli mendadak bertambah. | သို့သော် ခပ်နည်းကို အင်္ဂလိပ်လို မိတ်ဆက်လိုက်သောအခါ ဝယ်သူ ရုတ်တရက် တိုးလာသည်။
      - つまり、 物[もの] だけ で なく、 文化[ぶんか] も 伝[つた]える 必要[ひつよう] が あった という こと である。: In other words, they needed to pass on not only the product but the culture. | Dengan kata lain, yang perlu disampaikan bukan hanya barang, tetapi juga budaya. | ဆိုလိုသည်မှာ ပစ္စည်းသာမက ယဉ်ကျေးမှုကိုပါ မျှဝေရန် လိုခဲ့ခြင်း ဖြစ်သည်။
    questions:
      - ask: What problem did the town face? | Apa masalah kota itu? | မြို့မှာ ဘာပြဿနာ ကြုံခဲ့သလဲ။
        right: お茶[ちゃ] を 入[い]れる 人[ひと] が 減[へ]った
        wrong:
          - お茶[ちゃ] を 作[つく]る 畑[はたけ] が 減[へ]った
          - 町[まち] の 若[わか]い 人[ひと] が 減[へ]った
        evidence: 2
      - ask: What made sales rise? | Apa yang membuat penjualan naik? | ဘာကြောင့် အရောင်းတက်လာသလဲ။
        right: 英語[えいご] で 説明[せつめい]した こと
        wrong:
          - 値段[ねだん] を 安[やす]く した こと
          - 味[あじ] を 甘[あま]く した こと
        evidence: 6
dialogues:
  topic:
    title: Choosing a topic | Memilih topik | ခေါင်းစဉ်ရွေးခြင်း
    scene: classroom
    lines:
      - (emma) ミン さん、 スピーチ の 文章[ぶんしょう] は できました か。: Min, is the text of your speech ready? | Min, naskah pidatomu sudah jadi? | ကိုမင်းရေ၊ မိန့်ခွန်းစာ ပြီးပြီလား။
      - (min) 世界[せかい] の 政治[せいじ] と 経済[けいざい] について 書[か]いて いる んです が、 進[すす]みません。: I'm writing about world politics and economics, but I'm getting nowhere. | Saya menulis tentang politik dan ekonomi dunia, tetapi tidak maju-maju. | ကမ္ဘာ့နိုင်ငံရေးနဲ့ စီးပွားရေးအကြောင်း ရေးနေတာ ရှေ့မရောက်ဘူး။
      - (emma) 発表[はっぴょう] は 五分[ごふん] です よ。 話[はなし] が 大[おお]きすぎる ん じゃない か と 思[おも]います。: You only speak for five minutes. I rather think the subject is too big. | Presentasinya lima menit, lho. Saya rasa topiknya terlalu besar. | တင်ပြချိန်က ငါးမိနစ်လေ။ အကြောင်းအရာ ကြီးလွန်းနေမလားလို့ ထင်တယ်။
      - (min) でも、 僕[ぼく] は べんとう の こと しか 知[し]りません。: But all I know about is boxed lunches. | Tapi saya cuma tahu soal bento. | ဒါပေမဲ့ ကျွန်တော်က ထမင်းဘူးအကြောင်းပဲ သိတာ။
      - (emma) その 材料[ざいりょう] は どこ から 来[く]る んです か。: Where do the ingredients come from? | Bahannya datang dari mana? | အဲဒီ ပါဝင်ပစ္စည်းတွေက ဘယ်ကလာတာလဲ။
      - (min) 米[こめ] は 日本[にほん] の です が、 魚[さかな] や 鶏肉[とりにく] は 輸入[ゆにゅう]して います。: The rice is Japanese, but the fish and chicken are imported. | Berasnya dari Jepang, tetapi ikan dan ayamnya diimpor. | ဆန်က ဂျပန်ကပါ။ ငါးနဲ့ ကြက်သားကတော့ တင်သွင်းတာပါ။
      - (emma) つまり、 べんとう の 中[なか] に 世界[せかい] が ある という こと です ね。: So the world is inside a boxed lunch. | Berarti di dalam bento ada dunia, ya. | ဆိုလိုတာက ထမင်းဘူးထဲမှာ ကမ္ဘာ ရှိတယ်ပေါ့။
      - (min) それ に します！ 考[かんが]えたら、 おなか も すいて きました。: That's my topic! Thinking about it has made me hungry, too. | Itu saja topiknya! Memikirkannya, saya jadi lapar juga. | အဲဒါပဲ ရွေးမယ်။ စဉ်းစားရင်း ဗိုက်တောင် ဆာလာပြီ။
    questions:
      - ask: What does Emma think of Min's first topic? | Apa pendapat Emma tentang topik pertama Min? | ကိုမင်းရဲ့ ပထမခေါင်းစဉ်ကို အမ်မာ ဘယ်လိုထင်သလဲ။
        right: 大[おお]きすぎる
        wrong:
          - 古[ふる]すぎる
          - 簡単[かんたん]すぎる
        evidence: 3
      - ask: Which ingredient is not imported? | Bahan mana yang tidak diimpor? | ဘယ်ပစ္စည်းက တင်သွင်းတာ မဟုတ်သလဲ။
        right: 米[こめ]
        wrong:
          - 魚[さかな]
          - 鶏肉[とりにく]
        evidence: 6
  then-and-now:
    title: Then and now | Dulu dan sekarang | အရင်နဲ့ အခု
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 昔[むかし] と 今[いま] の 一番[いちばん] の 違[ちが]い は 何[なん] です か。: Mr Aoki, what is the biggest difference between then and now? | Pak Aoki, apa perbedaan terbesar dulu dan sekarang? | ဦးအာအိုကိ၊ အရင်နဲ့ အခု အကြီးဆုံး ကွာခြားချက်က ဘာလဲ။
      - (aoki) 食[た]べ物[もの] だ ね。 戦争[せんそう] の 後[あと] は、 米[こめ] も なかった よ。: Food. After the war we didn't even have rice. | Makanan. Sesudah perang, beras pun tak ada. | အစားအစာပေါ့။ စစ်ပြီးစက ဆန်တောင် မရှိဘူး။
      - (ani) 科学[かがく] も 進[すす]んで、 便利[べんり] に なって きました ね。: Science has advanced too, and life has grown easier. | Sains juga maju, hidup makin praktis, ya. | သိပ္ပံလည်း တိုးတက်ပြီး အဆင်ပြေလာတယ်နော်။
      - (aoki) うん。 でも、 平和[へいわ] な 時代[じだい] に 生[い]きられる こと が 一番[いちばん] うれしい ね。: Yes. But what pleases me most is living in a time of peace. | Ya. Tapi yang paling menggembirakan adalah bisa hidup di zaman damai. | အင်း။ ဒါပေမဲ့ ငြိမ်းချမ်းတဲ့ ခေတ်မှာ အသက်ရှင်ရတာ အဝမ်းသာဆုံးပဲ။
      - (ani) その 意見[いけん]、 スピーチ で 紹介[しょうかい]して も いい です か。: May I mention that opinion in my speech? | Boleh pendapat itu saya sampaikan dalam pidato? | အဲဒီအမြင်ကို မိန့်ခွန်းမှာ ထည့်ပြောလို့ ရမလား။
      - (aoki) いい よ。 名前[なまえ] だけ で なく、 写真[しゃしん] も 出[だ]して いい よ。: Of course. You can use not only my name but my photo too. | Boleh. Bukan cuma nama, foto juga boleh ditampilkan. | ရတာပေါ့။ နာမည်သာမက ဓာတ်ပုံပါ ပြလို့ရတယ်။
      - (ani) じゃあ、 今[いま] 撮[と]りましょう か。: Shall I take one now, then? | Kalau begitu, saya foto sekarang? | ဒါဆို အခု ရိုက်ပေးရမလား။
      - (aoki) いや、 山[やま] で 働[はたら]いて いた 頃[ころ] の に して。 髪[かみ] が ある から ね。: No, use one from when I worked on the mountain. I have hair in those. | Jangan, pakai yang waktu saya bekerja di gunung. Rambutnya masih ada. | ဟင့်အင်း၊ တောင်ပေါ်မှာ အလုပ်လုပ်တုန်းက ပုံကို သုံးပါ။ ဆံပင် ရှိသေးလို့လေ။
    questions:
      - ask: What pleases Mr Aoki most? | Apa yang paling menggembirakan Pak Aoki? | ဦးအာအိုကိ အဝမ်းသာဆုံးက ဘာလဲ။
        right: 平和[へいわ] な こと
        wrong:
          - 便利[べんり] な こと
          - 米[こめ] が 安[やす]い こと
        evidence: 4
      - ask: Which photo does he want used? | Foto mana yang ia ingin dipakai? | ဘယ်ဓာတ်ပုံကို သုံးစေချင်သလဲ။
        right: 若[わか]い 頃[ころ] の 写真[しゃしん]
        wrong:
          - 今日[きょう] 撮[と]る 写真[しゃしん]
          - アニ さん との 写真[しゃしん]
        evidence: 8
checked: 大勢[おおぜい] 開[あ]かない 鶏肉[とりにく] 何[なん] 後[あと]
