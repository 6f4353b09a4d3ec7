words:
  ごみ:
    - rubbish | sampah | အမှိုက်
    - ごみ は この 袋[ふくろ] に 入[い]れて ください。: Put rubbish in this bag. | Masukkan sampah ke kantong ini. | အမှိုက်ကို ဒီအိတ်ထဲ ထည့်ပါ။
  捨てる:
    - to throw away | membuang | စွန့်ပစ်တယ်
    - 古[ふる]い 雑誌[ざっし] を 全部[ぜんぶ] 捨[す]てました。: I threw away all the old magazines. | Semua majalah lama saya buang. | မဂ္ဂဇင်းဟောင်းတွေ အကုန် ပစ်လိုက်ပါတယ်။
  大家:
    - landlord; landlady | pemilik rumah sewa | အိမ်ရှင်
    - この アパート の 大家[おおや] さん は 親切[しんせつ] です。: The landlady of these flats is kind. | Pemilik apartemen ini baik hati. | ဒီတိုက်ခန်းရဲ့ အိမ်ရှင်က သဘောကောင်းပါတယ်။
  うるさい:
    - noisy | berisik | ဆူညံတဲ့
    - 隣[となり] の テレビ が うるさい です。: The TV next door is noisy. | TV tetangga berisik. | ဘေးခန်းက တီဗီ ဆူပါတယ်။
  所:
    - place | tempat | နေရာ
    - もっと 静[しず]か な 所[ところ] で 話[はな]しましょう。: Let's talk in a quieter place. | Mari bicara di tempat yang lebih tenang. | ပိုတိတ်တဲ့ နေရာမှာ ပြောရအောင်။
  家賃:
    - rent | uang sewa rumah | အိမ်လခ
    - この へや の 家賃[やちん] は 四万円[よんまんえん] です。: The rent for this room is 40,000 yen. | Sewa kamar ini 40.000 yen. | ဒီအခန်းလခက ယန်း လေးသောင်းပါ။
  借りる:
    - to borrow; to rent | meminjam; menyewa | ငှားယူတယ်
    - 図書館[としょかん] で 本[ほん] を 二冊[にさつ] 借[か]りました。: I borrowed two books from the library. | Saya meminjam dua buku di perpustakaan. | စာကြည့်တိုက်က စာအုပ် နှစ်အုပ် ငှားခဲ့ပါတယ်။
  玄関:
    - entrance hall | ruang pintu masuk | အိမ်ဝင်ပေါက်
    - 玄関[げんかん] で 靴[くつ] を 脱[ぬ]ぎます。: We take off our shoes in the entrance hall. | Sepatu dilepas di pintu masuk rumah. | အိမ်ဝင်ပေါက်မှာ ဖိနပ် ချွတ်ပါတယ်။
  毎月:
    - every month | setiap bulan | လတိုင်း
    - 毎月[まいつき] 二十五日[にじゅうごにち] に 家賃[やちん] を 払[はら]います。: I pay the rent on the 25th of every month. | Saya membayar sewa setiap tanggal 25. | လတိုင်း ၂၅ ရက်နေ့ အိမ်လခ ပေးပါတယ်။
  困る:
    - to be in trouble | kesulitan | အခက်တွေ့တယ်
    - かぎ が なくて、 困[こま]って います。: I have no key and I'm stuck. | Saya kesulitan karena kunci tidak ada. | သော့မရှိလို့ အခက်တွေ့နေပါတယ်။
  階段:
    - stairs | tangga | လှေကား
    - 三階[さんがい] から 階段[かいだん] を 降[お]ります。: I go down the stairs from the third floor. | Saya turun tangga dari lantai tiga. | သုံးထပ်ကနေ လှေကားနဲ့ ဆင်းပါတယ်။
  止める:
    - to stop something; to park | menghentikan; memarkir | ရပ်စေတယ်; (ယာဉ်) ရပ်ထားတယ်
    - ここ に 車[くるま] を 止[と]めて も いい です か。: May I park here? | Boleh memarkir mobil di sini? | ဒီမှာ ကားရပ်လို့ ရမလား။
  瓶:
    - glass bottle; jar | botol kaca | ဖန်ပုလင်း
    - お酒[さけ] の 瓶[びん] は 重[おも]い です。: Liquor bottles are heavy. | Botol minuman keras itu berat. | အရက်ပုလင်းက လေးပါတယ်။
  〜台:
    - counter for machines, vehicles | unit (mesin, kendaraan) | စီး; လုံး (စက်)
    - アパート の 前[まえ] に 自転車[じてんしゃ] が 五台[ごだい] あります。: There are five bicycles outside the flats. | Di depan apartemen ada lima sepeda. | တိုက်ရှေ့မှာ စက်ဘီး ငါးစီး ရှိပါတယ်။
  細い:
    - thin; slender | kecil; ramping | သေးသွယ်တဲ့
    - 車[くるま] は この 細[ほそ]い 道[みち] に 入[はい]る こと が できません。: Cars can't enter this narrow lane. | Mobil tidak bisa masuk jalan kecil ini. | ဒီလမ်းသွယ်ထဲ ကား မဝင်နိုင်ပါဘူး။
  貸す:
    - to lend | meminjamkan | ငှားပေးတယ်
    - ちょっと はさみ を 貸[か]して ください。: Lend me the scissors a moment, please. | Tolong pinjamkan gunting sebentar. | ကတ်ကြေး ခဏ ငှားပါ။
  エレベーター:
    - lift; elevator | lift | ဓာတ်လှေကား
    - エレベーター で 八階[はちかい] に 行[い]きます。: I take the lift to the eighth floor. | Saya naik lift ke lantai delapan. | ဓာတ်လှေကားနဲ့ ရှစ်ထပ်ကို သွားပါမယ်။
  缶:
    - can; tin | kaleng | သံဘူး
    - ジュース の 缶[かん] を 洗[あら]って から 捨[す]てます。: I rinse juice cans before throwing them away. | Kaleng jus saya cuci, baru dibuang. | ဖျော်ရည်သံဘူးကို ဆေးပြီးမှ ပစ်ပါတယ်။
  音:
    - sound | bunyi | အသံ (အရာဝတ္ထု)
    - 雨[あめ] の 音[おと] を 聞[き]きながら 寝[ね]ました。: I fell asleep to the sound of rain. | Saya tidur sambil mendengar bunyi hujan. | မိုးသံ နားထောင်ရင်း အိပ်ခဲ့ပါတယ်။
  嫌:
    - unpleasant; unwilling | tidak mau; menyebalkan | မလိုလားတဲ့
    - 汚[きたな]い へや は 嫌[いや] です。: I can't stand a dirty room. | Saya tidak mau kamar yang kotor. | ညစ်ပတ်တဲ့ အခန်းကို မလိုချင်ပါဘူး။
  返す:
    - to give back | mengembalikan | ပြန်ပေးတယ်
    - 明日[あした]、 図書館[としょかん] に 本[ほん] を 返[かえ]します。: I will return the book to the library tomorrow. | Besok saya mengembalikan buku ke perpustakaan. | မနက်ဖြန် စာကြည့်တိုက်ကို စာအုပ် ပြန်အပ်ပါမယ်။
  ペット:
    - pet | hewan peliharaan | အိမ်မွေးတိရစ္ဆာန်
    - うち の ペット は 小[ちい]さい 鳥[とり] です。: Our pet is a little bird. | Peliharaan kami burung kecil. | အိမ်မှာ မွေးထားတာက ငှက်လေးပါ။
  開く:
    - to come open | terbuka; buka | ပွင့်တယ် (တံခါး)
    - 銀行[ぎんこう] は 朝[あさ] 九時[くじ] に 開[あ]きます。: The bank opens at nine. | Bank buka pukul sembilan pagi. | ဘဏ်က မနက် ကိုးနာရီ ဖွင့်ပါတယ်။
  布団:
    - futon; bedding | futon; kasur lipat | အိပ်ရာ၊ ဂွမ်းကပ်
    - ベッド が ありません から、 布団[ふとん] で 寝[ね]ます。: I have no bed, so I sleep on a futon. | Tidak ada ranjang, jadi saya tidur di futon. | ခုတင်မရှိလို့ ဂွမ်းကပ်နဲ့ အိပ်ပါတယ်။
  洗濯機:
    - washing machine | mesin cuci | အဝတ်လျှော်စက်
    - 汚[きたな]い 服[ふく] を 洗濯機[せんたくき] に 入[い]れます。: I put dirty clothes in the washing machine. | Baju kotor saya masukkan ke mesin cuci. | အဝတ်ညစ်တွေကို လျှော်စက်ထဲ ထည့်ပါတယ်။
  いってきます:
    - I'm off now | saya berangkat | သွားပြီနော်
    - あ、 もう 八時[はちじ] です。 いってきます。: Oh, it's eight already. I'm off. | Oh, sudah pukul delapan. Saya berangkat. | အော်၊ ရှစ်နာရီထိုးပြီ။ သွားပြီနော်။
  いってらっしゃい:
    - have a good day | selamat jalan | ကောင်းကောင်းသွားပါ
    - いってらっしゃい。 車[くるま] に 気[き]をつけて。: Have a good day. Mind the cars. | Selamat jalan. Hati-hati mobil. | ကောင်းကောင်းသွား။ ကား သတိထားနော်။
  ただいま:
    - I'm home | saya pulang | ပြန်ရောက်ပြီ
    - ただいま。 今日[きょう] は 疲[つか]れました。: I'm home. I'm tired today. | Saya pulang. Hari ini lelah. | ပြန်ရောက်ပြီ။ ဒီနေ့ ပင်ပန်းလိုက်တာ။
  おかえりなさい:
    - welcome home | selamat datang kembali | ပြန်လာပြီလား
    - おかえりなさい。 遅[おそ]かった です ね。: Welcome home. You're late. | Selamat datang. Pulangnya larut, ya. | ပြန်လာပြီလား။ နောက်ကျတယ်နော်။
  晩:
    - evening | malam hari | ညပိုင်း
    - 朝[あさ] から 晩[ばん] まで 掃除[そうじ]しました。: I cleaned from morning till evening. | Saya bersih-bersih dari pagi sampai malam. | မနက်ကနေ ညအထိ သန့်ရှင်းရေး လုပ်ခဲ့ပါတယ်။
  閉まる:
    - to come shut | tertutup; tutup | ပိတ်သွားတယ်
    - ドア が 閉[し]まります。 気[き]をつけて ください。: The doors are closing. Take care. | Pintu akan tertutup. Hati-hati. | တံခါး ပိတ်ပါတော့မယ်။ သတိထားပါ။
  ペットボトル:
    - plastic bottle | botol plastik | ပလတ်စတစ်ဘူး
    - ペットボトル の おちゃ を 買[か]いました。: I bought a plastic bottle of tea. | Saya membeli teh dalam botol plastik. | ပလတ်စတစ်ဘူးနဲ့ ရေနွေးကြမ်း ဝယ်ခဲ့ပါတယ်။
  横:
    - side; beside | samping | ဘေး
    - かさ は ドア の 横[よこ] に 置[お]きます。: I put umbrellas beside the door. | Payung saya taruh di samping pintu. | ထီးကို တံခါးဘေးမှာ ထားပါတယ်။
  不便:
    - inconvenient | tidak praktis | အဆင်မပြေတဲ့
    - 駅[えき] から 遠[とお]くて、 不便[ふべん] です。: It's far from the station and inconvenient. | Jauh dari stasiun dan tidak praktis. | ဘူတာနဲ့ ဝေးလို့ အဆင်မပြေပါဘူး။
  ほか:
    - other | lain | တခြား
    - この シャツ、 ほか の 色[いろ] は あります か。: Do you have this shirt in other colours? | Kemeja ini ada warna lain? | ဒီအင်္ကျီ တခြားအရောင် ရှိလား။
kanji:
  電:
    - electricity | listrik | လျှပ်စစ်
    - Through the <rain> comes a flash as bright as the <sun>, bent like a <hook>. It is <electricity>. | Di tengah <hujan>, kilat seterang <matahari> membengkok seperti <kail>. Itulah <listrik>. | <မိုး> ထဲမှာ <နေ> လို လင်းပြီး <ချိတ်> လို ကောက်နေတာ <လျှပ်စစ်> ပါ။
  車:
    - car | mobil | ကား
    - Seen from above, a body between two wheels on an axle makes a <car>. | Dari atas tampak badan di antara dua roda berporos, yaitu <mobil>. | အပေါ်က ကြည့်ရင် ဘီးနှစ်ခုကြား ကိုယ်ထည်ပါတဲ့ <ကား> ပုံပါ။
  前:
    - before; front | depan | ရှေ့
    - At the <seedbed>, under the <moon>, you cut with a <knife> the row in <front>. | Di <persemaian>, diterangi <bulan>, <pisau> memotong baris paling <depan>. | <ပျိုးခင်း> မှာ <လ> ရောင်အောက် <ဓားမြှောင်> နဲ့ ရိတ်တာက <ရှေ့> တန်းပါ။
  後:
    - behind; after | belakang | နောက်
    - At each <step> a <short thread> snags your <slow foot>, and you fall <behind>. | Tiap <langkah>, <benang pendek> menjerat <kaki lamban>, jadi Anda tertinggal di <belakang>. | <ခြေလှမ်း> တိုင်း <ချည်စ> က <နှေးတဲ့ခြေ> ကို ငြိလို့ <နောက်> မှာ ကျန်ခဲ့ပါတယ်။
  間:
    - interval | sela | ကြား
    - The <gate> is ajar, and the <sun> shines through the <interval>. | <Gerbang> terbuka sedikit, dan <matahari> mengintip dari <sela> pintunya. | <ဂိတ်တံခါး> ဟနေလို့ <နေ> ရောင်က တံခါး <ကြား> က ဝင်လာပါတယ်။
grammar:
  te-wa-ikemasen:
    means: must not | tidak boleh | မ…ရဘူး
    formation: て form + は いけません | bentuk て + は いけません | て ပုံစံ + は いけません
    explain: This states a rule or a ban. It is strong, so use ないで ください for a personal request. | Pola ini menyatakan larangan. Nadanya keras; untuk permintaan pribadi pakai ないで ください. | တားမြစ်ချက်ပါ။ ပြင်းထန်လို့ ကိုယ်တိုင် တောင်းဆိုရင် ないで ください သုံးပါ။
    mistake:
      wrong: ここ に 捨[す]てる は いけません。
      right: ここ に 捨[す]てて は いけません。
      why: Use the て form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
    neighbour:
      〜なくて も いい です: That only means you need not. | Itu hanya berarti tidak perlu. | အဲဒါက မလုပ်လည်း ရတာပါ။
    examples:
      - 川[かわ] に ごみ を <捨[す]てて は いけません>。: You must not throw rubbish in the river. | Tidak boleh membuang sampah ke sungai. | မြစ်ထဲ အမှိုက် မပစ်ရပါဘူး။
      - へや で たばこ を <吸[す]って は いけません>。: You must not smoke in the room. | Tidak boleh merokok di kamar. | အခန်းထဲ ဆေးလိပ် မသောက်ရပါဘူး။
      - 道[みち] で <遊[あそ]んで は いけません>。: You must not play in the road. | Tidak boleh bermain di jalan. | လမ်းပေါ်မှာ မဆော့ရပါဘူး။
    exercises:
      - choose:
          ここ で <泳[およ]いで は いけません>。: You must not swim here. | Tidak boleh berenang di sini. | ဒီမှာ ရေမကူးရပါဘူး။
        wrong:
          泳[およ]いで も いい です: This permits it. | Ini mengizinkan. | ဒါက ခွင့်ပြုတာပါ။
          泳[およ]がなければ なりません: This means “must”. | Ini berarti “harus”. | ဒါက “ကူးရမယ်” ပါ။
      - choose:
          玄関[げんかん] に 荷物[にもつ] を <置[お]いて> は いけません。: You must not leave things in the hall. | Tidak boleh menaruh barang di pintu masuk. | ဝင်ပေါက်မှာ ပစ္စည်း မထားရပါဘူး။
        wrong:
          置[お]く: Use the て form. | Pakai bentuk て. | て ပုံစံ သုံးပါ။
          置[お]かなくて: This would mean “must”. | Ini menjadi “harus”. | ဒါဆို “ထားရမယ်” ပါ။
      - type:
          この へや に <入[はい]って> は いけません。: You must not enter this room. | Tidak boleh masuk ruang ini. | ဒီအခန်းထဲ မဝင်ရပါဘူး။
        from: 入[はい]る
        why: る becomes って. | る menjadi って. | る က って ဖြစ်ပါတယ်။
      - order:
          子供[こども] は <お酒[さけ] を / 飲[の]んで / は / いけません>。: Children must not drink alcohol. | Anak-anak tidak boleh minum alkohol. | ကလေးတွေ အရက် မသောက်ရပါဘူး။
  deadline-made-ni:
    means: by (a deadline) | paling lambat | …နောက်ဆုံးထား
    formation: time + までに + verb | waktu + までに + kata kerja | အချိန် + までに + ကြိယာ
    explain: までに sets the latest time for a single action. まで is for something that continues until then. | までに adalah batas waktu untuk satu tindakan. まで untuk yang berlangsung terus sampai saat itu. | までに က တစ်ကြိမ်လုပ်ရမယ့် နောက်ဆုံးအချိန်ပါ။ まで က အဲဒီအထိ ဆက်လုပ်တာပါ။
    mistake:
      wrong: 五時[ごじ] までに ずっと 働[はたら]きます。
      right: 五時[ごじ] まで ずっと 働[はたら]きます。
      why: A continuing action takes まで. | Tindakan yang berlanjut memakai まで. | ဆက်လုပ်နေတာမှာ まで ပါ။
    neighbour:
      〜まで: That means “until”. | Itu berarti “sampai”. | အဲဒါက “အထိ” ပါ။
    slip: particle
    examples:
      - ごみ は 八時[はちじ] <までに> 出[だ]します。: Rubbish goes out by eight. | Sampah dikeluarkan paling lambat pukul delapan. | အမှိုက်ကို ရှစ်နာရီ နောက်ဆုံးထား ထုတ်ပါတယ်။
      - 明日[あした] <までに> 決[き]めて ください。: Please decide by tomorrow. | Putuskan paling lambat besok. | မနက်ဖြန် နောက်ဆုံးထား ဆုံးဖြတ်ပါ။
      - 三十歳[さんじゅっさい] <までに> 店[みせ] を 持[も]ちたい です。: I want my own restaurant by thirty. | Saya ingin punya kedai paling lambat umur tiga puluh. | အသက်သုံးဆယ် မတိုင်ခင် ဆိုင်ပိုင်ချင်ပါတယ်။
    exercises:
      - choose:
          金曜日[きんようび] <までに> 家賃[やちん] を 払[はら]います。: I'll pay the rent by Friday. | Sewa saya bayar paling lambat Jumat. | သောကြာ နောက်ဆုံးထား အိမ်လခ ပေးပါမယ်။
        wrong:
          まで: This means paying until Friday. | Ini berarti membayar terus sampai Jumat. | ဒါက သောကြာအထိ ပေးနေတာပါ။
          から: This means “from”. | Ini berarti “mulai”. | ဒါက “ကစပြီး” ပါ။
      - choose:
          昨日[きのう] は 昼[ひる] <まで> 寝[ね]て いました。: Yesterday I slept until noon. | Kemarin saya tidur sampai siang. | မနေ့က နေ့လယ်အထိ အိပ်နေခဲ့ပါတယ်။
        wrong:
          までに: Sleeping continues; it is no deadline. | Tidur berlanjut, bukan tenggat. | အိပ်တာက ဆက်လုပ်နေတာပါ။
          から: This means “from”. | Ini berarti “mulai”. | ဒါက “ကစပြီး” ပါ။
      - spot:
          三時[さんじ] <までに> 空港[くうこう] に 着[つ]きたい です。: I want to reach the airport by three. | Saya ingin tiba di bandara paling lambat pukul tiga. | သုံးနာရီ နောက်ဆုံးထား လေဆိပ် ရောက်ချင်ပါတယ်။
        error: まで
        why: Arriving happens once. | Tiba terjadi sekali. | ရောက်တာက တစ်ကြိမ်တည်းပါ။
      - order:
          <いつ / までに / 送[おく]らなければ / なりません か>。: By when must I send it? | Paling lambat kapan harus dikirim? | ဘယ်တော့ နောက်ဆုံးထား ပို့ရမလဲ။
  comparing-wa:
    means: A is so, but B is not | kalau A …, tetapi B … | A ကတော့ …၊ B ကတော့ …
    formation: A は … が、 B は … | A は … が、 B は … | A は … が、 B は …
    explain: Two は set two things against each other. This は takes the place of を or が. | Dua は mempertentangkan dua hal. は ini menggantikan を atau が. | は နှစ်ခုက “ကတော့” လို ယှဉ်ပြပါတယ်။ を၊ が နေရာမှာ ဝင်ပါတယ်။
    mistake:
      wrong: 魚[さかな] を は 食[た]べます が、 にく を は 食[た]べません。
      right: 魚[さかな] は 食[た]べます が、 にく は 食[た]べません。
      why: は replaces を. | は menggantikan を. | は က を ကို အစားထိုးပါတယ်။
    neighbour:
      〜も 〜も: That says both are alike. | Itu menyatakan keduanya sama. | အဲဒါက နှစ်ခုလုံး တူတာပါ။
    slip: particle
    examples:
      - 昼[ひる] <は> うるさい です が、 夜[よる] は 静[しず]か です。: It's noisy by day but quiet at night. | Siang berisik, tetapi malam tenang. | နေ့ကတော့ ဆူပေမဲ့ ညကတော့ တိတ်ပါတယ်။
      - 冷蔵庫[れいぞうこ] <は> あります が、 テレビ は ありません。: I have a fridge but no TV. | Kulkas ada, tetapi TV tidak. | ရေခဲသေတ္တာတော့ ရှိပေမဲ့ တီဗီတော့ မရှိပါဘူး။
      - 家賃[やちん] は 安[やす]い です が、 へや <は> 狭[せま]い です。: The rent is low but the room is small. | Sewanya murah, tetapi kamarnya sempit. | လခကတော့ သက်သာပေမဲ့ အခန်းကတော့ ကျဉ်းပါတယ်။
    exercises:
      - choose:
          ねこ は 好[す]き です が、 犬[いぬ] <は> 苦手[にがて] です。: I like cats, but not dogs. | Kucing saya suka, tetapi anjing tidak. | ကြောင်တော့ ကြိုက်ပေမဲ့ ခွေးတော့ မကြိုက်ပါဘူး။
        wrong:
          も: も would make them alike. | も menyamakan keduanya. | も ဆို တူသွားပါတယ်။
          を: 苦手[にがて] takes no を. | 苦手[にがて] tanpa を. | 苦手[にがて] မှာ を မသုံးပါဘူး။
      - choose:
          兄[あに] は 来[き]ます <が>、 姉[あね] は 来[き]ません。: My brother is coming, but my sister isn't. | Abang datang, tetapi kakak perempuan tidak. | အစ်ကိုတော့ လာပေမဲ့ အစ်မတော့ မလာပါဘူး။
        wrong:
          から: This gives a reason. | Ini alasan. | ဒါက အကြောင်းပြတာပါ။
          か: This asks a question. | Ini pertanyaan. | ဒါက အမေးပါ။
      - spot:
          おちゃ は 飲[の]みます が、 お酒[さけ] <は> 飲[の]みません。: I drink tea but not alcohol. | Teh saya minum, tetapi alkohol tidak. | ရေနွေးကြမ်းတော့ သောက်ပေမဲ့ အရက်တော့ မသောက်ပါဘူး။
        error: も
        why: A contrast needs は. | Pertentangan perlu は. | ဆန့်ကျင်ပြရာမှာ は ပါ။
      - order:
          英語[えいご] は <分[わ]かります / が、 / 漢字[かんじ] は / 分[わ]かりません>。: I understand English but not kanji. | Bahasa Inggris saya mengerti, tetapi kanji tidak. | အင်္ဂလိပ်လိုတော့ နားလည်ပေမဲ့ ခန်းဂျီးတော့ နားမလည်ပါဘူး။
  particle-plus-wa:
    means: as for at, in, to | kalau di; kalau ke | …မှာတော့
    formation: に, で or と + は | に, で, atau と + は | に၊ で၊ と + は
    explain: To make a place or person the topic, add は after its particle. Only が and を disappear before は. | Untuk menjadikan tempat atau orang sebagai topik, tambahkan は setelah partikelnya. Hanya が dan を yang hilang. | နေရာ၊ လူကို အဓိကထားပြောရင် ဝိဘတ်နောက် は ထည့်ပါ။ が နဲ့ を ပဲ ပျောက်ပါတယ်။
    mistake:
      wrong: ここ はで 食[た]べません。
      right: ここ では 食[た]べません。
      why: は comes second. | は diletakkan di belakang. | は က နောက်မှာပါ။
    neighbour:
      〜にも・〜でも: も joins the same way and means “also”. | も disambung sama dan berarti “juga”. | も လည်း ဒီလိုပဲ တွဲပြီး “လည်း” ပါ။
    slip: particle
    examples:
      - この アパート <には> 庭[にわ] が あります。: These flats have a garden. | Di apartemen ini ada halaman. | ဒီတိုက်မှာတော့ ခြံ ရှိပါတယ်။
      - うち <では> 靴[くつ] を はきません。: At home we don't wear shoes. | Kalau di rumah, kami tidak bersepatu. | အိမ်မှာတော့ ဖိနပ် မစီးပါဘူး။
      - 大家[おおや] さん <とは> よく 話[はな]します。: With the landlady I talk often. | Kalau dengan pemilik rumah, saya sering mengobrol. | အိမ်ရှင်နဲ့တော့ ခဏခဏ စကားပြောပါတယ်။
    exercises:
      - choose:
          図書館[としょかん] <では> 静[しず]か に 話[はな]しましょう。: In the library, speak quietly. | Di perpustakaan, bicaralah pelan. | စာကြည့်တိုက်မှာတော့ တိုးတိုး ပြောပါ။
        wrong:
          には: An activity takes で. | Kegiatan memakai で. | လုပ်ဆောင်မှုမှာ で ပါ။
          とは: と means “with”. | と berarti “dengan”. | と က “နဲ့” ပါ။
      - choose:
          わたし の へや <には> 時計[とけい] が ありません。: In my room there is no clock. | Di kamar saya tidak ada jam. | ကျွန်တော့်အခန်းမှာတော့ နာရီ မရှိပါဘူး။
        wrong:
          へは: へ shows direction. | へ menunjukkan arah. | へ က ဦးတည်ရာပြပါ။
          とは: と means “with”. | と berarti “dengan”. | と က “နဲ့” ပါ။
      - spot:
          会社[かいしゃ] <では> 日本語[にほんご] を 使[つか]います。: At work I use Japanese. | Di kantor saya memakai bahasa Jepang. | ရုံးမှာတော့ ဂျပန်စကား သုံးပါတယ်။
        error: には
        why: Using is an activity. | Memakai adalah kegiatan. | သုံးတာက လုပ်ဆောင်မှုပါ။
      - spot:
          京都[きょうと] <には> まだ 行[い]って いません。: I haven't been to Kyoto yet. | Kalau ke Kyoto, saya belum pergi. | ကျိုတိုကိုတော့ မသွားရသေးပါဘူး။
        error: では
        why: A destination keeps に. | Tujuan tetap memakai に. | ပန်းတိုင်မှာ に ပါ။
  contrast-wa-ga:
    means: topic or new subject | topik atau subjek baru | အကြောင်းအရာနဲ့ ကတ္တား ခွဲခြင်း
    formation: known thing + は; new thing or question word + が | hal yang diketahui + は; hal baru atau kata tanya + が | သိပြီးသား + は; အသစ်၊ အမေးစကား + が
    explain: With は, the news comes after it. With が, the news comes before it, so question words and their answers take が. | Pada は, informasi baru ada sesudahnya. Pada が, ada sebelumnya, seperti “siapa yang” dan “sayalah yang”. | は ဆို သတင်းအသစ်က နောက်မှာ၊ が ဆို ရှေ့မှာပါ။ ဒါကြောင့် အမေးစကားနဲ့ သူ့အဖြေမှာ が သုံးပါတယ်။
    mistake:
      wrong: だれ は 来[き]ました か。
      right: だれ が 来[き]ました か。
      why: An unknown cannot be the topic. | Yang belum diketahui tidak bisa menjadi topik. | မသိသေးတာမှာ は မသုံးပါဘူး။
    neighbour:
      〜も: も replaces both and adds “also”. | も menggantikan keduanya dan berarti “juga”. | も က နှစ်ခုလုံးကို အစားထိုးပြီး “လည်း” ပါ။
    slip: particle
    examples:
      - 大家[おおや] さん <は> どの 人[ひと] です か。: Which person is the landlady? | Pemilik rumahnya yang mana? | အိမ်ရှင်က ဘယ်တစ်ယောက်လဲ။
      - どの 人[ひと] <が> 大家[おおや] さん です か。: Which one of them is the landlady? | Orang mana yang pemilik rumah? | ဘယ်တစ်ယောက်က အိမ်ရှင်လဲ။
      - あ、 玄関[げんかん] に ねこ <が> います。: Oh, there's a cat in the hall. | Oh, ada kucing di pintu masuk. | ဟော၊ ဝင်ပေါက်မှာ ကြောင် ရှိတယ်။
    exercises:
      - choose:
          どれ <が> ミン さん の 自転車[じてんしゃ] です か。: Which is Min's bicycle? | Yang mana sepeda Min? | ဘယ်ဟာက ကိုမင်းရဲ့ စက်ဘီးလဲ။
        wrong:
          は: は cannot follow a question word. | は tidak mengikuti kata tanya. | အမေးစကားနောက် は မလိုက်ပါဘူး။
          を: です has no object. | です tidak punya objek. | です မှာ ကံ မရှိပါဘူး။
      - choose:
          ごみ の 日[ひ] <は> いつ です か。: When is rubbish day? | Hari buang sampah kapan? | အမှိုက်ပစ်ရက်က ဘယ်နေ့လဲ။
        wrong:
          を: です has no object. | です tidak punya objek. | です မှာ ကံ မရှိပါဘူး။
          に: The thing asked about is the topic. | Yang ditanyakan adalah topik. | မေးတဲ့အကြောင်းအရာမှာ は ပါ။
      - spot:
          だれ <が> 窓[まど] を 開[あ]けました か。: Who opened the window? | Siapa yang membuka jendela? | ဘယ်သူ ပြတင်း ဖွင့်တာလဲ။
        error: は
        why: だれ takes が. | だれ memakai が. | だれ မှာ が ပါ။
      - order:
          箱[はこ] の 中[なか] に <何[なに] / が / あります / か>。: What is in the box? | Ada apa di dalam kotak? | ဘူးထဲမှာ ဘာရှိလဲ။
passages:
  rubbish-days:
    title: Putting out the rubbish | Aturan membuang sampah | အမှိုက်ပစ်စည်းကမ်း
    lines:
      - ¶ 台所[だいどころ] の ごみ は 月曜日[げつようび] と 木曜日[もくようび]、 瓶[びん] と 缶[かん] は 水曜日[すいようび] です。: Kitchen waste is Monday and Thursday; bottles and cans are Wednesday. | Sampah dapur Senin dan Kamis; botol dan kaleng Rabu. | မီးဖိုချောင်အမှိုက်က တနင်္လာနဲ့ ကြာသပတေး၊ ပုလင်းနဲ့ သံဘူးက ဗုဒ္ဓဟူးပါ။
      - 朝[あさ] 八時[はちじ] までに、 階段[かいだん] の 横[よこ] に 出[だ]して ください。: Put it beside the stairs by 8 a.m. | Taruh di samping tangga paling lambat pukul delapan pagi. | မနက် ရှစ်နာရီ နောက်ဆုံးထား လှေကားဘေး ထုတ်ပါ။
      - 鳥[とり] が 来[き]ます から、 前[まえ] の 晩[ばん] に 出[だ]して は いけません。: Birds come, so you must not put it out the night before. | Burung akan datang, jadi jangan dikeluarkan malam sebelumnya. | ငှက်လာလို့ ညကတည်းက မထုတ်ရပါဘူး။
      - ペットボトル は スーパー の 箱[はこ] に 捨[す]てて ください。: Put plastic bottles in the box at the supermarket. | Botol plastik dibuang di kotak supermarket. | ပလတ်စတစ်ဘူးကို စူပါမားကတ်က ပုံးထဲ ပစ်ပါ။
    questions:
      - ask: When do cans go out? | Kapan kaleng dibuang? | သံဘူး ဘယ်နေ့ ပစ်ရလဲ။
        right: 水曜日[すいようび] の 朝[あさ]
        wrong:
          - 火曜日[かようび] の 晩[ばん]
          - 木曜日[もくようび] の 朝[あさ]
        evidence: 1
      - ask: Where do plastic bottles go? | Botol plastik dibuang di mana? | ပလတ်စတစ်ဘူး ဘယ်မှာ ပစ်ရလဲ။
        right: スーパー の 箱[はこ]
        wrong:
          - 階段[かいだん] の 横[よこ]
          - 玄関[げんかん] の 前[まえ]
        evidence: 4
  room-to-let:
    title: Room to let | Kamar disewakan | အခန်းငှားမည်
    lines:
      - ¶ 三階[さんがい] の 明[あか]るい へや を 貸[か]します。 家賃[やちん] は 毎月[まいつき] 四万円[よんまんえん] です。: A bright third-floor room to let, at 40,000 yen a month. | Disewakan kamar terang di lantai tiga, 40.000 yen sebulan. | သုံးထပ်က လင်းတဲ့အခန်း ငှားပါမယ်။ တစ်လ ယန်းလေးသောင်းပါ။
      - エレベーター が なくて 少[すこ]し 不便[ふべん] です が、 静[しず]か な 所[ところ] です。: With no lift it is a little inconvenient, but it is a quiet place. | Agak repot tanpa lift, tetapi tempatnya tenang. | ဓာတ်လှေကား မရှိလို့ နည်းနည်း ခက်ပေမဲ့ တိတ်ဆိတ်ပါတယ်။
      - へや には 洗濯機[せんたくき] は あります が、 布団[ふとん] は ありません。: The room has a washing machine but no bedding. | Mesin cuci ada, tetapi futon tidak. | အဝတ်လျှော်စက် ရှိပေမဲ့ အိပ်ရာ မရှိပါဘူး။
      - ペット は ねこ だけ です。 ほか の 動物[どうぶつ] は だめ です。: Cats are the only pets allowed. | Peliharaan hanya kucing. Hewan lain dilarang. | ကြောင်ပဲ မွေးလို့ရပြီး တခြားကောင် မရပါဘူး။
    questions:
      - ask: What is provided? | Apa yang tersedia? | ဘာပါသလဲ။
        right: 洗濯機[せんたくき]
        wrong:
          - 布団[ふとん]
          - エレベーター
        evidence: 3
      - ask: Which pet is allowed? | Hewan apa yang boleh? | ဘာမွေးလို့ ရလဲ။
        right: ねこ
        wrong:
          - 犬[いぬ]
          - 鳥[とり]
        evidence: 4
dialogues:
  night-noise:
    title: A noise in the night | Bunyi di malam hari | ညက အသံ
    scene: home
    lines:
      - (min) ただいま。: I'm home. | Saya pulang. | ပြန်ရောက်ပါပြီ။
      - (ono) おかえりなさい。 ミン さん、 昨日[きのう] の 晩[ばん]、 大[おお]きい 音[おと] が しました ね。: Welcome home. Min, there was a loud noise last night. | Selamat datang. Min, tadi malam ada bunyi keras, ya. | ပြန်လာပြီလား။ မနေ့ညက အသံကျယ်ကျယ် ကြားတယ်နော်။
      - (min) すみません。 洗濯機[せんたくき] です。 うるさかった です か。: Sorry. It was the washing machine. Was it noisy? | Maaf. Itu mesin cuci. Berisik, ya? | တောင်းပန်ပါတယ်။ အဝတ်လျှော်စက်ပါ။ ဆူသွားလား။
      - (ono) ほか の 人[ひと] が 困[こま]ります から、 十時[じゅうじ] までに 止[と]めて ください。: It bothers the others, so turn it off by ten. | Orang lain terganggu, jadi matikan paling lambat pukul sepuluh. | တခြားလူ ဒုက္ခရောက်လို့ ဆယ်နာရီ နောက်ဆုံးထား ရပ်ပါ။
      - (min) 分[わ]かりました。 でも、 十二時[じゅうにじ] の ギター は わたし じゃありません よ。: I see. But the guitar at twelve wasn't me. | Baik. Tapi gitar pukul dua belas itu bukan saya. | ဟုတ်ကဲ့။ ဆယ့်နှစ်နာရီက ဂစ်တာကတော့ ကျွန်တော် မဟုတ်ဘူးနော်။
      - (ono) 知[し]って います。 あれ は うち の ケン です。: I know. That was our Ken. | Saya tahu. Itu Ken cucu saya. | သိပါတယ်။ အဲဒါ အိမ်က ကဲန်ပါ။
    questions:
      - ask: What noise did Min make? | Bunyi apa yang ditimbulkan Min? | ကိုမင်းကြောင့် ဘာအသံ ထွက်သလဲ။
        right: 洗濯機[せんたくき]
        wrong:
          - ギター
          - テレビ
        evidence: 3
      - ask: By when must he stop? | Paling lambat kapan harus berhenti? | ဘယ်အချိန် နောက်ဆုံးထား ရပ်ရမလဲ။
        right: 十時[じゅうじ]
        wrong:
          - 十二時[じゅうにじ]
          - 八時[はちじ]
        evidence: 4
  borrowed-bicycle:
    title: Lend me your bicycle | Pinjam sepeda | စက်ဘီး ငှားပါ
    scene: street
    lines:
      - (ken) アニ さん、 自転車[じてんしゃ] を 貸[か]して ください。 郵便局[ゆうびんきょく] が 五時[ごじ] に 閉[し]まります。: Ani, lend me your bicycle. The post office shuts at five. | Ani, pinjam sepeda. Kantor pos tutup pukul lima. | အာနီဆန်း၊ စက်ဘီး ငှားပါ။ စာတိုက် ငါးနာရီ ပိတ်မှာ။
      - (ani) いい です よ。 でも、 六時[ろくじ] までに 返[かえ]して ください。: All right. But give it back by six. | Boleh. Tapi kembalikan paling lambat pukul enam. | ရပါတယ်။ ခြောက်နာရီ နောက်ဆုံးထား ပြန်ပေးနော်။
      - (ken) はい。 二台[にだい] あります ね。 どちら が アニ さん の です か。: Sure. There are two. Which is yours? | Ya. Ada dua. Yang mana punya Ani? | ဟုတ်ကဲ့။ နှစ်စီး ရှိတယ်။ ဘယ်ဟာက အာနီဆန်းဟာလဲ။
      - (ani) あかい の です。 駅[えき] の 前[まえ] には 止[と]めて は いけません よ。: The red one. You mustn't park it outside the station. | Yang merah. Di depan stasiun tidak boleh parkir, ya. | အနီပါ။ ဘူတာရှေ့မှာတော့ မရပ်ရဘူးနော်။
      - (ken) 知[し]って います。 わたし の 自転車[じてんしゃ] は そこ で なくなりました から。 いってきます。: I know. That's where mine vanished. I'm off. | Tahu. Sepeda saya hilang di situ. Berangkat, ya. | သိပါတယ်။ ကျွန်တော့်ဟာ အဲဒီမှာ ပျောက်တာလေ။ သွားပြီ။
      - (ani) いってらっしゃい。 ちょっと 心配[しんぱい] です ね。: Off you go. Now I'm a bit worried. | Hati-hati. Jadi agak khawatir. | ကောင်းကောင်းသွား။ နည်းနည်း စိတ်ပူလာပြီ။
    questions:
      - ask: By when must Ken return it? | Kapan paling lambat dikembalikan? | ဘယ်အချိန် နောက်ဆုံးထား ပြန်ပေးရမလဲ။
        right: 六時[ろくじ]
        wrong:
          - 五時[ごじ]
          - 二時[にじ]
        evidence: 2
      - ask: Where must he not park? | Di mana tidak boleh parkir? | ဘယ်မှာ မရပ်ရလဲ။
        right: 駅[えき] の 前[まえ]
        wrong:
          - 郵便局[ゆうびんきょく] の 前[まえ]
          - アパート の 前[まえ]
        evidence: 4
glosses:
  なくなりました: disappeared | hilang | ပျောက်သွားတယ်
checked: 三階[さんがい] 九時[くじ] 開[あ]きます 三十歳[さんじゅっさい]
