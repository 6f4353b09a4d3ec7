words:
  面接:
    - job interview | wawancara kerja | အင်တာဗျူး
    - スーツ を 着[き]て、 会社[かいしゃ] の 面接[めんせつ] を 受[う]けました。: I wore a suit to the company's interview. | Saya memakai jas untuk wawancara di perusahaan. | ဝတ်စုံပြည့် ဝတ်ပြီး ကုမ္ပဏီအင်တာဗျူး ဖြေခဲ့ပါတယ်။
  申す:
    - to say; to be called (humble) | berkata; bernama (merendah) | ပြောတယ်; အမည်ခေါ်တယ် (နှိမ့်ချပုံ)
    - はじめまして。 ミン と 申[もう]します。: How do you do? My name is Min. | Perkenalkan, nama saya Min. | တွေ့ရတာ ဝမ်းသာပါတယ်။ ကိုမင်းလို့ ခေါ်ပါတယ်။
  経験:
    - experience | pengalaman | အတွေ့အကြုံ
    - レストラン で 働[はたら]いた 経験[けいけん] が あります。: I have experience of working in a restaurant. | Saya punya pengalaman bekerja di restoran. | စားသောက်ဆိုင်မှာ လုပ်ဖူးတဲ့ အတွေ့အကြုံ ရှိပါတယ်။
  おかげさまで:
    - thankfully; thanks to you | syukurlah; berkat Anda | ကျေးဇူးကြောင့်
    - おかげさまで、 父[ちち] は 昨日[きのう] 退院[たいいん]しました。: Thankfully, my father left hospital yesterday. | Syukurlah, ayah saya kemarin keluar dari rumah sakit. | ကျေးဇူးကြောင့် အဖေ မနေ့က ဆေးရုံဆင်းပါပြီ။
  出身:
    - place of origin | daerah asal | ဇာတိ
    - 出身[しゅっしん] は インドネシア の バンドン です。: I come from Bandung in Indonesia. | Saya berasal dari Bandung, Indonesia. | ဇာတိက အင်ဒိုနီးရှား ဘန်ဒေါင်းပါ။
  履歴書:
    - CV; résumé | daftar riwayat hidup | ကိုယ်ရေးရာဇဝင်
    - 履歴書[りれきしょ] に 写真[しゃしん] を 貼[は]って、 会社[かいしゃ] に 送[おく]りました。: I stuck a photo on my CV and sent it to the company. | Saya menempel foto di riwayat hidup dan mengirimnya ke perusahaan. | ကိုယ်ရေးရာဇဝင်မှာ ဓာတ်ပုံကပ်ပြီး ကုမ္ပဏီကို ပို့လိုက်ပါတယ်။
  参る:
    - to come; to go (humble) | datang; pergi (merendah) | လာတယ်; သွားတယ် (နှိမ့်ချပုံ)
    - 三年[さんねん] 前[まえ] に ミャンマー から 参[まい]りました。: I came from Myanmar three years ago. | Saya datang dari Myanmar tiga tahun lalu. | လွန်ခဲ့တဲ့ သုံးနှစ်က မြန်မာပြည်က လာခဲ့ပါတယ်။
  店長:
    - shop manager | manajer toko | ဆိုင်မန်နေဂျာ
    - コンビニ の 店長[てんちょう] に 休[やす]み を もらいました。: The convenience store manager gave me a day off. | Saya diberi libur oleh manajer minimarket. | ကွန်ဗီးနီးယန့်စ်ဆိုင် မန်နေဂျာဆီက ခွင့်ရပါတယ်။
  本日:
    - today (formal) | hari ini (formal) | ယနေ့
    - 本日[ほんじつ] の 受付[うけつけ] は 五時[ごじ] まで です。: Reception is open until five today. | Pendaftaran hari ini sampai pukul lima. | ယနေ့ ငါးနာရီအထိ လက်ခံပါတယ်။
  勤める:
    - to be employed at | menjadi pegawai di | အမှုထမ်းတယ်
    - 姉[あね] は 銀行[ぎんこう] に 勤[つと]めて います。: My sister works for a bank. | Kakak saya menjadi pegawai di bank. | အစ်မက ဘဏ်မှာ အမှုထမ်းနေပါတယ်။
  いたす:
    - to do (humble) | melakukan (merendah) | လုပ်တယ် (နှိမ့်ချပုံ)
    - 部長[ぶちょう]、 その 仕事[しごと] は 私[わたし] が いたします。: Sir, I will do that job. | Pak, pekerjaan itu biar saya yang melakukan. | ဌာနမှူး၊ အဲဒီအလုပ်ကို ကျွန်တော် လုပ်ပါ့မယ်။
  募集:
    - recruitment | perekrutan | လူခေါ်ယူခြင်း
    - 駅[えき] の 本屋[ほんや] が アルバイト を 募集[ぼしゅう]して います。: The station bookshop is recruiting part-timers. | Toko buku di stasiun membuka lowongan paruh waktu. | ဘူတာက စာအုပ်ဆိုင်မှာ အချိန်ပိုင်းဝန်ထမ်း ခေါ်နေပါတယ်။
  時給:
    - hourly pay | upah per jam | တစ်နာရီလုပ်ခ
    - 夜[よる] の アルバイト は 時給[じきゅう] が 高[たか]い です。: Night work has a high hourly rate. | Kerja paruh waktu malam upah per jamnya tinggi. | ညအချိန်ပိုင်းအလုပ်က တစ်နာရီလုပ်ခ များပါတယ်။
  緊張:
    - nervousness | rasa gugup | စိတ်လှုပ်ရှားခြင်း
    - 社長[しゃちょう] の 前[まえ] で 緊張[きんちょう]して、 声[こえ] が 出[で]ませんでした。: I was so nervous in front of the president that I couldn't speak. | Saya gugup di depan direktur sampai suara tak keluar. | ဥက္ကဋ္ဌရှေ့မှာ စိတ်လှုပ်ရှားပြီး အသံမထွက်ခဲ့ပါဘူး။
  申し訳ありません:
    - I sincerely apologise | mohon maaf sebesar-besarnya | အနူးအညွတ် တောင်းပန်ပါတယ်
    - 返事[へんじ] が 遅[おそ]く なって、 申[もう]し訳[わけ]ありません。: I apologise for my late reply. | Mohon maaf atas balasan yang terlambat. | အကြောင်းပြန်တာ နောက်ကျလို့ တောင်းပန်ပါတယ်။
  伺う:
    - to visit; to ask (humble) | berkunjung; bertanya (merendah) | လာတွေ့တယ်; မေးတယ် (နှိမ့်ချပုံ)
    - 明日[あした] 先生[せんせい] の お宅[たく] に 伺[うかが]います。: I will visit my teacher's home tomorrow. | Besok saya berkunjung ke rumah guru. | မနက်ဖြန် ဆရာ့အိမ်ကို သွားတွေ့ပါမယ်။
  希望:
    - wish; preference | harapan; keinginan | ဆန္ဒ
    - 夜勤[やきん] ではなく、 昼[ひる] の 仕事[しごと] を 希望[きぼう]して います。: I would prefer day work to night shifts. | Saya menginginkan kerja siang, bukan sif malam. | ညဆိုင်း မဟုတ်ဘဲ နေ့အလုပ် လုပ်ဖို့ ဆန္ဒရှိပါတယ်။
  伝言:
    - message to pass on | pesan titipan | အမှာစကား
    - 課長[かちょう] が いなかった ので、 伝言[でんごん] を 頼[たの]みました。: The section chief was out, so I left a message. | Kepala seksi tidak ada, jadi saya menitip pesan. | ဌာနစုမှူး မရှိလို့ အမှာစကား ချန်ခဲ့ပါတယ်။
  かしこまりました:
    - certainly (to a customer) | baik (kepada pelanggan) | စိတ်ချပါ (ဖောက်သည်ကို)
    - コーヒー を 二[ふた]つ です ね。 かしこまりました。: Two coffees? Certainly. | Kopi dua, ya. Baik. | ကော်ဖီ နှစ်ခွက်နော်။ စိတ်ချပါ။
  技術:
    - technique; technology | keterampilan; teknologi | နည်းပညာ
    - 工場[こうじょう] で 修理[しゅうり] の 技術[ぎじゅつ] を 習[なら]いました。: I learnt repair techniques at the factory. | Saya belajar keterampilan reparasi di pabrik. | စက်ရုံမှာ ပြုပြင်ရေး နည်းပညာ သင်ခဲ့ပါတယ်။
  おる:
    - to be present (humble) | ada (merendah) | ရှိတယ် (နှိမ့်ချပုံ)
    - 私[わたし] は 六時[ろくじ] まで 事務所[じむしょ] に おります。: I will be in the office until six. | Saya ada di kantor sampai pukul enam. | ကျွန်တော် ခြောက်နာရီအထိ ရုံးမှာ ရှိပါမယ်။
  機会:
    - opportunity | kesempatan | အခွင့်အရေး
    - 着物[きもの] を 着[き]る 機会[きかい] は あまり ありません。: There are few chances to wear a kimono. | Kesempatan memakai kimono jarang ada. | ကီမိုနို ဝတ်ဖို့ အခွင့်အရေး သိပ်မရှိပါဘူး။
  拝見:
    - looking at (humble) | melihat (merendah) | ကြည့်ရှုခြင်း (နှိမ့်ချပုံ)
    - パスポート を 拝見[はいけん]します。: Allow me to see your passport. | Izinkan saya melihat paspor Anda. | နိုင်ငံကူးလက်မှတ် ကြည့်ပါရစေ။
  構う:
    - to mind | keberatan; peduli | ကိစ္စရှိတယ်; ဂရုစိုက်တယ်
    - ボールペン が なければ、 鉛筆[えんぴつ] でも 構[かま]いません。: If you have no pen, I don't mind pencil. | Kalau tidak ada bolpoin, pensil pun tidak masalah. | ဘောပင် မရှိရင် ခဲတံနဲ့လည်း ကိစ္စမရှိပါဘူး။
  パート:
    - regular part-timer | pegawai paruh waktu | အချိန်ပိုင်းဝန်ထမ်း
    - 母[はは] は 午前[ごぜん] だけ スーパー で パート を して います。: My mother works part-time at a supermarket, mornings only. | Ibu saya menjadi pegawai paruh waktu di swalayan, pagi saja. | အမေက မနက်ပိုင်းပဲ စူပါမားကတ်မှာ အချိန်ပိုင်း လုပ်ပါတယ်။
  差し上げる:
    - to give (humble) | memberi (merendah) | ဆက်သတယ်
    - お礼[れい] に 先生[せんせい] に 花[はな] を 差[さ]し上[あ]げました。: I gave my teacher flowers as thanks. | Saya memberi guru bunga sebagai tanda terima kasih. | ကျေးဇူးတင်တဲ့အနေနဲ့ ဆရာ့ကို ပန်း ပေးခဲ့ပါတယ်။
  就職:
    - getting a job | mendapat pekerjaan | အလုပ်ဝင်ခြင်း
    - 大学[だいがく] を 卒業[そつぎょう]して、 ホテル に 就職[しゅうしょく]しました。: After university I got a job at a hotel. | Setelah lulus kuliah, saya mendapat pekerjaan di hotel. | ဘွဲ့ရပြီး ဟိုတယ်မှာ အလုပ်ဝင်ခဲ့ပါတယ်။
  承知:
    - understanding; consent | paham; menyanggupi | သိရှိလက်ခံခြင်း
    - 会議[かいぎ] は 三時[さんじ] から です ね。 承知[しょうち]しました。: The meeting is at three? Understood. | Rapatnya mulai pukul tiga, ya. Saya paham. | အစည်းအဝေးက သုံးနာရီမှာ စမယ်နော်။ သိရှိပါပြီ။
  結果:
    - result | hasil | ရလဒ်
    - 検査[けんさ] の 結果[けっか] は 来週[らいしゅう] 分[わ]かります。: We will know the test results next week. | Hasil pemeriksaan diketahui minggu depan. | စစ်ဆေးမှုရလဒ်ကို နောက်အပတ် သိရပါမယ်။
  者:
    - person (humble) | orang (merendah) | သူ (နှိမ့်ချပုံ)
    - 隣[となり] の 部屋[へや] の 者[もの] です が、 荷物[にもつ] を 預[あず]かって います。: I'm the person next door, and I have a parcel for you. | Saya orang kamar sebelah, ada paket Anda yang dititipkan. | ဘေးခန်းကလူပါ။ ပါဆယ် လက်ခံထားပါတယ်။
  申し上げる:
    - to tell (humble) | menyampaikan (merendah) | လျှောက်တင်တယ်
    - 皆[みな]さん に 心[こころ] から お礼[れい] を 申[もう]し上[あ]げます。: I offer you all my heartfelt thanks. | Saya menyampaikan terima kasih setulusnya kepada Anda semua. | အားလုံးကို လှိုက်လှိုက်လှဲလှဲ ကျေးဇူးစကား ပြောကြားလိုပါတယ်။
  担当:
    - being in charge | penanggung jawab | တာဝန်ခံ
    - 工場[こうじょう] では サラダ を 担当[たんとう]して います。: At the factory I am in charge of salads. | Di pabrik saya bertanggung jawab atas salad. | စက်ရုံမှာ အသုပ်ပိုင်းကို တာဝန်ယူထားပါတယ်။
  翻訳:
    - translation | terjemahan | ဘာသာပြန်ခြင်း
    - 日本語[にほんご] の 資料[しりょう] を 英語[えいご] に 翻訳[ほんやく]しました。: I translated the Japanese papers into English. | Saya menerjemahkan materi berbahasa Jepang ke bahasa Inggris. | ဂျပန်စာရွက်စာတမ်းကို အင်္ဂလိပ်လို ဘာသာပြန်ခဲ့ပါတယ်။
  後ほど:
    - later (formal) | nanti (formal) | နောက်မှ (ယဉ်ကျေးပုံ)
    - 今[いま] は 電車[でんしゃ] の 中[なか] です ので、 後[のち]ほど 連絡[れんらく]します。: I am on a train, so I will contact you later. | Saya sedang di kereta, nanti saya hubungi. | အခု ရထားပေါ်မှာမို့ နောက်မှ ဆက်သွယ်ပါ့မယ်။
  自信:
    - confidence | percaya diri | ကိုယ့်ကိုယ်ကိုယ် ယုံကြည်မှု
    - 毎日[まいにち] 走[はし]って いる ので、 足[あし] には 自信[じしん] が あります。: I run every day, so I have confidence in my legs. | Saya lari setiap hari, jadi percaya diri dengan kaki saya. | နေ့တိုင်း ပြေးနေလို့ ခြေထောက်ကိုတော့ ယုံကြည်မှု ရှိပါတယ်။
kanji:
  験:
    - test | uji | စမ်းသပ်
    - A <horse> is led into a <tent>, where a <person> opens its <mouth> to <test> its teeth. | <Kuda> dibawa ke <tenda>, lalu <orang> membuka <mulut> kuda itu untuk <uji> gigi. | <မြင်း> ကို <ရွက်ဖျင်တဲ> ထဲ ခေါ်ပြီး <လူ> က <ပါးစပ်> ဖြဲလို့ <စမ်းသပ်> ပါတယ်။
  集:
    - gather | berkumpul | စု
    - One <small bird> sings on a <tree>, and the rest <gather>. | Seekor <burung kecil> bernyanyi di <pohon>, yang lain pun <berkumpul>. | <ငှက်ကလေး> တွေ <သစ်ပင်> ပေါ်မှာ လာ <စု> ကြပါတယ်။
  早:
    - early | awal | စော
    - The <sun> is up and you have done <ten> jobs already, so you rose <early>. | <Matahari> baru terbit, <sepuluh> tugas sudah beres karena kamu bangun <awal>. | <နေ> ထွက်ချိန်မှာ အလုပ် <တစ်ဆယ်> ပြီးနေတာ အိပ်ရာထ <စော> လို့ပါ။
  野:
    - open field | padang | ကွင်းပြင်
    - Where the <village> stands, there was <beforehand> only an <open field>. | Tempat <desa> itu berdiri <sebelumnya> hanyalah <padang>. | <ရွာ> တည်ဖို့ <ကြိုတင်> ရှင်းထားတဲ့ <ကွင်းပြင်> ပါ။
  声:
    - voice | suara | အသံ
    - A <warrior> pokes a <lying body> with a <rod>, and out comes a sleepy <voice>. | <Kesatria> menyodok <tubuh berbaring> dengan <tongkat>, keluarlah <suara> mengantuk. | <သူရဲကောင်း> က <လဲနေတဲ့ကိုယ်> ကို <တုတ်> နဲ့ တို့လိုက်တော့ <အသံ> ထွက်လာပါတယ်။
  有:
    - have | punya | ရှိ
    - Cup your <left hand> over the <moon>, and it is yours to <have>. | Tangkupkan <tangan kiri> di atas <bulan>, kini kamu yang <punya>. | <ဘယ်လက်> နဲ့ <လ> ကို အုပ်လိုက်ရင် ကိုယ့်လက်ထဲမှာ <ရှိ> ပါပြီ။
  洗:
    - wash | cuci | ဆေး
    - <Water> comes <ahead> of dinner, because first you <wash>. | Sebelum makan, ambil <air> <duluan> untuk <cuci> tangan. | ထမင်းမစားခင် <ရေ> နဲ့ <အရင်> လက် <ဆေး> ပါ။
  曜:
    - day of the week | nama hari | နေ့နာမည်
    - At each new <sun>, a <small bird> counts on the <fingers> of both wings to find the <day of the week>. | Tiap <matahari> terbit, <burung kecil> menghitung dengan <jari> kedua sayapnya untuk tahu <nama hari>. | <နေ> ထွက်တိုင်း <ငှက်ကလေး> က <လက်ချောင်း> ချိုးပြီး <နေ့နာမည်> ကို တွက်ပါတယ်။
  鳥:
    - bird | burung | ငှက်
    - A crest, an eye, a long tail and four claws make a <bird>. | Jambul, mata, ekor panjang, dan empat cakar membentuk <burung>. | အမောက်၊ မျက်လုံး၊ အမြီးရှည်နဲ့ ခြေသည်းလေးချောင်းက <ငှက်> ပုံပါ။
grammar:
  humble-verbs:
    means: humble verbs for your own actions | kata kerja merendah untuk diri sendiri | ကိုယ့်အပြုအမူအတွက် နှိမ့်ချကြိယာ
    formation: 行[い]く・来[く]る → 参[まい]る, 言[い]う → 申[もう]す, する → いたす, いる → おる | 行[い]く・来[く]る → 参[まい]る, 言[い]う → 申[もう]す, する → いたす, いる → おる | 行[い]く・来[く]る → 参[まい]る, 言[い]う → 申[もう]す, する → いたす, いる → おる
    explain: These verbs lower you to show respect to the listener. Use them for yourself, your family and your company, nearly always in the ます-form. | Kata kerja ini merendahkan diri untuk menghormati lawan bicara. Pakai untuk diri, keluarga, dan perusahaan sendiri, hampir selalu dalam bentuk ます. | ဒီကြိယာတွေက ကိုယ့်ကို နှိမ့်ချပြီး တစ်ဖက်လူကို လေးစားမှု ပြပါတယ်။ ကိုယ်၊ ကိုယ့်မိသားစု၊ ကိုယ့်ကုမ္ပဏီအတွက် ます ပုံစံနဲ့ သုံးပါ။
    mistake:
      wrong: 先生[せんせい] は 何[なん] と 申[もう]しました か。
      right: 先生[せんせい] は 何[なん] と おっしゃいました か。
      why: A humble verb would lower the teacher. | Kata kerja merendah akan merendahkan guru. | နှိမ့်ချကြိယာက ဆရာ့ကို နှိမ့်ရာ ရောက်ပါတယ်။
    neighbour:
      いらっしゃる・おっしゃる・なさる: These raise the other person. | Ini meninggikan orang lain. | ဒါတွေက တစ်ဖက်လူကို မြှင့်တာပါ။
    examples:
      - すぐ そちら へ <参[まい]ります>。: I will be with you at once. | Saya segera ke sana. | ချက်ချင်း လာခဲ့ပါ့မယ်။
      - 父[ちち] も 会[あ]いたい と <申[もう]して> おります。: My father says he would like to meet you too. | Ayah saya juga berkata ingin bertemu. | အဖေကလည်း တွေ့ချင်တယ်လို့ ပြောပါတယ်။
      - 面接[めんせつ] の 準備[じゅんび] は こちら で <いたします>。: We will make the preparations for the interview. | Persiapan wawancara akan kami lakukan. | အင်တာဗျူးအတွက် ကျွန်တော်တို့ဘက်က ပြင်ဆင်ပါ့မယ်။
    exercises:
      - choose:
          私[わたし] は エマ と <申[もう]します>。: My name is Emma. | Nama saya Emma. | ကျွန်မကို အမ်မာလို့ ခေါ်ပါတယ်။
        wrong:
          おっしゃいます: This honours the speaker herself. | Ini meninggikan diri sendiri. | ဒါက ကိုယ့်ကိုယ်ကိုယ် မြှင့်တာပါ။
          参[まい]ります: This is “come” or “go”. | Ini “datang” atau “pergi”. | ဒါက “လာ”၊ “သွား” ပါ။
      - choose:
          私[わたし] は バス で <参[まい]りました>。: I came by bus. | Saya datang naik bus. | ကျွန်တော် ဘတ်စ်ကားနဲ့ လာခဲ့ပါတယ်။
        wrong:
          いらっしゃいました: Never use this about yourself. | Jangan pakai ini untuk diri sendiri. | ကိုယ့်အတွက် မသုံးရပါဘူး။
          いたしました: This is “did”. | Ini berarti “melakukan”. | ဒါက “လုပ်ခဲ့” ပါ။
      - spot:
          母[はは] は 今[いま] 国[くに] に <おります=居る>。: My mother is in our home country now. | Ibu saya sekarang ada di negara kami. | အမေက အခု ကိုယ့်နိုင်ငံမှာ ရှိပါတယ်။
        error: いらっしゃいます
        why: Speak humbly about your own family. | Bicaralah merendah tentang keluarga sendiri. | ကိုယ့်မိသားစုအကြောင်းကို နှိမ့်ချပြောရပါတယ်။
      - order:
          <さくらホーム の / アニ / と / 申[もう]します>。: I am Ani, from Sakura Home. | Saya Ani dari Panti Sakura. | ဆာကူရာ ဘိုးဘွားရိပ်သာက အာနီပါ။
  humble-o-suru:
    means: humbly do for someone | melakukan untuk orang yang dihormati | လေးစားသူအတွက် လုပ်ပေးတယ်
    formation: お + ます stem + する, ご + する noun + する | お + dasar ます + する, ご + kata benda する + する | お + ます ဖြုတ်ပုံစံ + する, ご + する နာမ် + する
    explain: Use this for something you do for or to a person you respect. With いたす in place of する it is humbler still. | Pakai untuk tindakan Anda bagi atau kepada orang yang dihormati. Dengan いたす sebagai ganti する, lebih merendah lagi. | လေးစားရသူအတွက် ကိုယ်က လုပ်ပေးတဲ့အခါ သုံးပါတယ်။ する အစား いたす သုံးရင် ပိုနှိမ့်ချပါတယ်။
    mistake:
      wrong: かばん を お 持[も]って します。
      right: かばん を お 持[も]ち します。
      why: Use the ます stem, not the て-form. | Pakai dasar ます, bukan bentuk て. | て ပုံစံ မဟုတ်ဘဲ ます ဖြုတ်ပုံစံ သုံးပါ။
    neighbour:
      お 〜に なる: This is for the other person's action. | Ini untuk tindakan orang lain. | ဒါက တစ်ဖက်လူရဲ့ အပြုအမူအတွက်ပါ။
    examples:
      - 履歴書[りれきしょ] は 明日[あした] <お 送[おく]り します>。: I will send you my CV tomorrow. | Riwayat hidup akan saya kirimkan besok. | ကိုယ်ရေးရာဇဝင်ကို မနက်ဖြန် ပို့ပေးပါ့မယ်။
      - 何[なに]か <お 手伝[てつだ]い しましょう> か。: May I help you with anything? | Ada yang bisa saya bantu? | တစ်ခုခု ကူညီပေးရမလား။
      - 会議室[かいぎしつ] へ <ご 案内[あんない]します>。: I will show you to the meeting room. | Saya antar Anda ke ruang rapat. | အစည်းအဝေးခန်းကို လိုက်ပို့ပါ့မယ်။
    exercises:
      - choose:
          私[わたし] が タクシー を お 呼[よ]び <します>。: I will call you a taxi. | Saya panggilkan taksi. | ကျွန်တော် တက္ကစီ ခေါ်ပေးပါ့မယ်။
        wrong:
          に なります: This would honour yourself. | Ini meninggikan diri sendiri. | ဒါက ကိုယ့်ကိုယ်ကိုယ် မြှင့်တာပါ။
          ください: This asks the other person to do it. | Ini meminta orang lain melakukannya. | ဒါက တစ်ဖက်လူကို ခိုင်းတာပါ။
      - choose:
          本[ほん] は 来週[らいしゅう] お <返[かえ]し> します。: I will return your book next week. | Bukunya saya kembalikan minggu depan. | စာအုပ်ကို နောက်အပတ် ပြန်ပေးပါ့မယ်။
        wrong:
          返[かえ]す: Use the ます stem, not the dictionary form. | Pakai dasar ます, bukan bentuk kamus. | အဘိဓာန်ပုံစံ မဟုတ်ဘဲ ます ဖြုတ်ပုံစံ သုံးပါ။
          返[かえ]して: The て-form does not fit here. | Bentuk て tidak cocok di sini. | ဒီမှာ て ပုံစံ မသုံးပါဘူး။
      - type:
          受付[うけつけ] で お <待[ま]ち> して います。: I will be waiting for you at reception. | Saya menunggu Anda di resepsionis. | ဧည့်ကြိုကောင်တာမှာ စောင့်နေပါ့မယ်။
        from: 待[ま]つ
        why: Take ます off 待[ま]ちます. | Buang ます dari 待[ま]ちます. | 待[ま]ちます က ます ကို ဖြုတ်ပါ။
      - spot:
          使[つか]い方[かた] を <ご> 説明[せつめい]します。: I will explain how to use it. | Saya jelaskan cara pakainya. | သုံးနည်းကို ရှင်းပြပါ့မယ်။
        error: お
        why: Like most する nouns, 説明[せつめい] takes ご. | Seperti kebanyakan kata benda する, 説明[せつめい] memakai ご. | する နာမ်အများစုလို 説明[せつめい] က ご ယူပါတယ်။
  de-gozaimasu:
    means: is (very polite) | adalah (sangat sopan) | ဖြစ်ပါတယ် (အလွန်ယဉ်ကျေးပုံ)
    formation: です → でございます, あります → ございます | です → でございます, あります → ございます | です → でございます, あります → ございます
    explain: Staff use でございます in place of です with customers and on the phone. It is for things and your own side, not for naming the customer. | Pegawai memakai でございます sebagai ganti です kepada pelanggan dan di telepon. Ini untuk benda dan pihak sendiri, bukan untuk menyebut pelanggan. | ဝန်ထမ်းတွေက ဖောက်သည်နဲ့ပြောရင်၊ ဖုန်းပြောရင် です အစား သုံးပါတယ်။ ပစ္စည်းနဲ့ ကိုယ့်ဘက်ကလူအတွက် သုံးတာပါ။
    mistake:
      wrong: 受付[うけつけ] は こちら です ございます。
      right: 受付[うけつけ] は こちら でございます。
      why: でございます replaces です. | でございます menggantikan です. | でございます က です နေရာမှာ ဝင်တာပါ။
    neighbour:
      〜です: It is polite enough among colleagues. | Ini cukup sopan antarrekan. | လုပ်ဖော်ကိုင်ဖက်ချင်းဆို ဒါနဲ့ လုံလောက်ပါတယ်။
    examples:
      - はい、 さくらホーム <でございます>。: Hello, this is Sakura Home. | Halo, dengan Panti Sakura. | ဟုတ်ကဲ့၊ ဆာကူရာ ဘိုးဘွားရိပ်သာကပါ။
      - 本日[ほんじつ] の スープ は 玉[たま]ねぎ の スープ <でございます>。: Today's soup is onion. | Sup hari ini adalah sup bawang bombai. | ယနေ့စွပ်ပြုတ်က ကြက်သွန်နီစွပ်ပြုတ် ဖြစ်ပါတယ်။
      - 大[おお]きい サイズ も <ございます>。: We also have larger sizes. | Ukuran besar juga tersedia. | ဆိုဒ်ကြီးလည်း ရှိပါတယ်။
    exercises:
      - choose:
          私[わたし] が 店長[てんちょう] <でございます>。: I am the manager. | Saya manajer tokonya. | ကျွန်တော်က ဆိုင်မန်နေဂျာ ဖြစ်ပါတယ်။
        wrong:
          ございます: Without で it means “there is”. | Tanpa で artinya “ada”. | で မပါရင် “ရှိ” ပါ။
          に なさいます: This is an honorific “choose”. | Ini bentuk hormat “memilih”. | ဒါက “ရွေး” ရဲ့ ရိုသေပုံပါ။
      - choose:
          駐車場[ちゅうしゃじょう] は ビル の 裏[うら] に <ございます>。: There is a car park behind the building. | Tempat parkir ada di belakang gedung. | ကားရပ်နားကွင်းက အဆောက်အအုံနောက်မှာ ရှိပါတယ်။
        wrong:
          でございます: This is です and cannot follow に. | Ini sama dengan です dan tidak bisa mengikuti に. | ဒါက です မို့ に နောက် မလိုက်ပါဘူး။
          おります: おる is for living things. | おる untuk makhluk hidup. | おる က သက်ရှိအတွက်ပါ။
      - order:
          <お 部屋[へや] の / かぎ は / こちら / でございます>。: Here is the key to your room. | Ini kunci kamar Anda. | အခန်းသော့က ဒီမှာပါ။
      - spot:
          お釣[つ]り は 三百円[さんびゃくえん] <でございます>。: Your change is 300 yen. | Kembaliannya 300 yen. | ပြန်အမ်းငွေ ယန်းသုံးရာ ဖြစ်ပါတယ်။
        error: だ ございます
        why: The link before ございます is で. | Penghubung sebelum ございます adalah で. | ございます ရှေ့မှာ で နဲ့ ဆက်ပါတယ်။
  te-itadakemasen-ka:
    means: could you possibly | dapatkah Anda berkenan | …ပေးလို့ ရနိုင်မလား
    formation: て-form + いただけません か | bentuk て + いただけません か | て ပုံစံ + いただけません か
    explain: This very polite request asks “could I not receive the favour?”. Note the け, which makes いただく potential. | Permintaan sangat sopan ini berarti “tidak bisakah saya menerima bantuan?”. Perhatikan け, tanda bentuk potensial いただく. | အလွန်ယဉ်ကျေးတဲ့ တောင်းဆိုပုံပါ။ いただく ကို “နိုင်” ပုံစံ ပြောင်းထားလို့ け ဖြစ်နေတာ သတိပြုပါ။
    mistake:
      wrong: もういちど 言[い]って いただきません か。
      right: もういちど 言[い]って いただけません か。
      why: A request needs the potential, with け. | Permintaan memerlukan bentuk potensial, dengan け. | တောင်းဆိုရင် け ပါတဲ့ “နိုင်” ပုံစံ လိုပါတယ်။
    neighbour:
      〜て ください: It is an instruction, too direct for asking a favour of a superior. | Ini instruksi, terlalu langsung untuk meminta tolong atasan. | ဒါက ညွှန်ကြားတာမို့ အထက်လူကို အကူအညီတောင်းဖို့ တည့်လွန်းပါတယ်။
    examples:
      - 履歴書[りれきしょ] を 見[み]<て いただけません か>。: Could you possibly look over my CV? | Dapatkah Anda memeriksa riwayat hidup saya? | ကိုယ်ရေးရာဇဝင်ကို ကြည့်ပေးလို့ ရနိုင်မလား။
      - 面接[めんせつ] の 日[ひ] を 変[か]え<て いただけません か>。: Could you possibly change the interview date? | Dapatkah Anda mengubah hari wawancaranya? | အင်တာဗျူးရက် ပြောင်းပေးလို့ ရနိုင်မလား။
      - 少[すこ]し 考[かんが]えさせ<て いただけません か>。: Could you let me think about it a little? | Dapatkah Anda memberi saya waktu berpikir? | နည်းနည်း စဉ်းစားခွင့် ပေးလို့ ရနိုင်မလား။
    exercises:
      - choose:
          道[みち] を 教[おし]えて <いただけません> か。: Could you possibly tell me the way? | Dapatkah Anda memberi tahu jalannya? | လမ်းညွှန်ပေးလို့ ရနိုင်မလား။
        wrong:
          いただきません: Without け it is not a request. | Tanpa け ini bukan permintaan. | け မပါရင် တောင်းဆိုတာ မဟုတ်ပါဘူး။
          差[さ]し上[あ]げません: This is about giving a favour. | Ini tentang memberi bantuan. | ဒါက ကိုယ်က လုပ်ပေးတာပါ။
      - choose:
          ここ に <書[か]いて> いただけません か。: Could you possibly write it here? | Dapatkah Anda menulisnya di sini? | ဒီမှာ ရေးပေးလို့ ရနိုင်မလား။
        wrong:
          書[か]かせて: This asks to write it yourself. | Ini meminta izin menulis sendiri. | ဒါက ကိုယ်တိုင် ရေးခွင့်တောင်းတာပါ။
          書[か]く: The て-form is needed. | Perlu bentuk て. | て ပုံစံ လိုပါတယ်။
      - type:
          明日[あした] まで <待[ま]って> いただけません か。: Could you possibly wait until tomorrow? | Dapatkah Anda menunggu sampai besok? | မနက်ဖြန်အထိ စောင့်ပေးလို့ ရနိုင်မလား။
        from: 待[ま]つ
        also: おまち
        why: つ becomes って. | つ menjadi って. | つ က って ဖြစ်ပါတယ်။
      - order:
          <いい / 店[みせ] を / 紹介[しょうかい]して / いただけません か>。: Could you recommend a good shop? | Dapatkah Anda merekomendasikan toko yang bagus? | ဆိုင်ကောင်းကောင်း ညွှန်းပေးလို့ ရနိုင်မလား။
  polite-deshou-ka:
    means: a softer question | pertanyaan yang lebih halus | ပိုယဉ်ကျေးတဲ့ အမေး
    formation: です か → でしょう か | です か → でしょう か | です か → でしょう か
    explain: でしょう か makes a question gentler, because it does not press for a firm answer. It follows a noun, an adjective or a plain verb. | でしょう か menghaluskan pertanyaan karena tidak menuntut jawaban pasti. Letaknya sesudah kata benda, kata sifat, atau kata kerja bentuk biasa. | でしょう か က အဖြေအတိအကျ မတောင်းတဲ့အတွက် ပိုယဉ်ကျေးပါတယ်။ နာမ်၊ နာမဝိသေသန၊ ရိုးရိုးကြိယာနောက်မှာ ထားပါ။
    mistake:
      wrong: 面接[めんせつ] は いつ だ でしょう か。
      right: 面接[めんせつ] は いつ でしょう か。
      why: Drop だ before でしょう. | Hilangkan だ sebelum でしょう. | でしょう ရှေ့မှာ だ ဖြုတ်ပါ။
    neighbour:
      〜でしょう: Without か it is a guess. | Tanpa か ini dugaan. | か မပါရင် ခန့်မှန်းတာပါ။
    examples:
      - 今[いま]、 少[すこ]し よろしい <でしょう か>。: Might you have a moment now? | Apakah sekarang ada waktu sebentar? | အခု ခဏလောက် အဆင်ပြေပါသလား။
      - 時給[じきゅう] は いくら <でしょう か>。: May I ask what the hourly pay is? | Kira-kira berapa upah per jamnya? | တစ်နာရီလုပ်ခ ဘယ်လောက်ပါလဲ။
      - 経験[けいけん] が なくて も 働[はたら]ける <でしょう か>。: Might I be able to work without experience? | Apakah kiranya bisa bekerja tanpa pengalaman? | အတွေ့အကြုံ မရှိလည်း လုပ်လို့ ရပါမလား။
    exercises:
      - choose:
          失礼[しつれい] です が、 どなた <でしょう> か。: Excuse me, may I ask who this is? | Maaf, dengan siapa, ya? | စိတ်မရှိပါနဲ့၊ ဘယ်သူများပါလဲ။
        wrong:
          ございます: This is “there is”. | Ini berarti “ada”. | ဒါက “ရှိ” ပါ။
          しましょう: This is “let's do”. | Ini berarti “mari lakukan”. | ဒါက “လုပ်ရအောင်” ပါ။
      - choose:
          はんこ は <必要[ひつよう]> でしょう か。: Would I need my seal? | Apakah kiranya perlu stempel? | တံဆိပ်တုံး လိုပါမလား။
        wrong:
          必要[ひつよう] だ: Drop だ before でしょう. | Hilangkan だ sebelum でしょう. | でしょう ရှေ့မှာ だ ဖြုတ်ပါ။
          必要[ひつよう] な: な does not come straight before でしょう. | な tidak langsung mendahului でしょう. | でしょう ရှေ့မှာ な တိုက်ရိုက် မထားပါဘူး။
      - order:
          <ここ に / 座[すわ]って も / よろしい / でしょう か>。: Might I sit here? | Bolehkah kiranya saya duduk di sini? | ဒီမှာ ထိုင်လို့ ရပါမလား။
      - spot:
          どの バス に 乗[の]れば <いい> でしょう か。: Which bus should I take, please? | Sebaiknya saya naik bus yang mana, ya? | ဘယ်ဘတ်စ်ကား စီးရပါမလဲ။
        error: いい です
        why: でしょう takes the place of です. | でしょう menggantikan です. | でしょう က です နေရာမှာ ဝင်ပါတယ်။
  to-tsutaete:
    means: please tell someone that | tolong sampaikan bahwa | …လို့ ပြောပေးပါ
    formation: person に + plain form + と 伝[つた]えて ください | orang に + bentuk biasa + と 伝[つた]えて ください | လူ に + ရိုးရိုးပုံစံ + と 伝[つた]えて ください
    explain: Use this to leave a message. と marks the message and に the person who should get it. To a stranger, say お 伝[つた]え ください. | Pakai untuk menitip pesan. と menandai isi pesan dan に penerimanya. Kepada orang yang belum dikenal, ucapkan お 伝[つた]え ください. | အမှာစကား ချန်တဲ့အခါ သုံးပါတယ်။ と က အမှာစကားကို၊ に က လက်ခံမယ့်သူကို ပြပါတယ်။ သူစိမ်းကိုဆို お 伝[つた]え ください လို့ ပြောပါ။
    mistake:
      wrong: 少[すこ]し 遅[おく]れる を 伝[つた]えて ください。
      right: 少[すこ]し 遅[おく]れる と 伝[つた]えて ください。
      why: A sentence is quoted with と. | Kalimat dikutip dengan と. | ဝါကျကို と နဲ့ ကိုးကားရပါတယ်။
    neighbour:
      〜ように 言[い]う: It passes on an instruction. | Ini meneruskan perintah. | ဒါက ခိုင်းစေချက်ကို ပြန်ပြောတာပါ။
    examples:
      - 店長[てんちょう] に 今日[きょう] は 休[やす]む <と 伝[つた]えて ください>。: Please tell the manager I am off today. | Tolong sampaikan ke manajer bahwa hari ini saya tidak masuk. | ဒီနေ့ ခွင့်ယူမယ်လို့ မန်နေဂျာကို ပြောပေးပါ။
      - 奥[おく]さん に ケーキ が おいしかった <と 伝[つた]えて ください>。: Please tell your wife the cake was delicious. | Tolong sampaikan ke istri Anda bahwa kuenya enak. | ကိတ်မုန့် စားကောင်းတယ်လို့ ဇနီးကို ပြောပေးပါ။
      - また 電話[でんわ]する <と 伝[つた]えて いただけません か>。: Could you tell her that I will call again? | Dapatkah disampaikan bahwa saya akan menelepon lagi? | ထပ်ဖုန်းဆက်မယ်လို့ ပြောပေးလို့ ရမလား။
    exercises:
      - choose:
          森[もり] さん <に> 荷物[にもつ] が 届[とど]いた と 伝[つた]えて ください。: Please tell Ms Mori that the parcel has come. | Tolong sampaikan ke Bu Mori bahwa paketnya sudah tiba. | ပါဆယ် ရောက်ပြီလို့ ဒေါ်မိုရိကို ပြောပေးပါ။
        wrong:
          を: The person told takes に. | Penerima pesan memakai に. | အပြောခံရသူမှာ に သုံးပါတယ်။
          で: で marks a place or a means. | で menandai tempat atau alat. | で က နေရာ၊ နည်းလမ်းကို ပြပါတယ်။
      - choose:
          先[さき]に 帰[かえ]る と <伝[つた]えて> ください。: Please tell them I am going home first. | Tolong sampaikan bahwa saya pulang duluan. | အရင်ပြန်မယ်လို့ ပြောပေးပါ။
        wrong:
          届[とど]けて: This is for delivering things. | Ini untuk mengantar barang. | ဒါက ပစ္စည်းပို့တာပါ။
          尋[たず]ねて: This is “ask”. | Ini berarti “bertanya”. | ဒါက “မေး” ပါ။
      - order:
          <熱[ねつ] が / 下[さ]がった / と / 伝[つた]えて ください>。: Please tell them my fever has gone down. | Tolong sampaikan bahwa demam saya sudah turun. | အဖျားကျပြီလို့ ပြောပေးပါ။
      - spot:
          私[わたし] は 元気[げんき] <だ> と 伝[つた]えて ください。: Please tell them I am well. | Tolong sampaikan bahwa saya sehat. | ကျွန်မ နေကောင်းတယ်လို့ ပြောပေးပါ။
        error: な
        why: A な-adjective takes だ before と. | Kata sifat な memakai だ sebelum と. | な နာမဝိသေသနက と ရှေ့မှာ だ ယူပါတယ်။
  contrast-honorific-humble:
    means: honorific or humble? | hormat atau merendah? | ရိုသေပုံလား၊ နှိမ့်ချပုံလား
    formation: their action → なさいます, your action → いたします | tindakan mereka → なさいます, tindakan Anda → いたします | သူ့အပြုအမူ → なさいます, ကိုယ့်အပြုအမူ → いたします
    explain: Ask who is acting. Raise the other side and lower your own. When you speak to an outsider, even your boss is on your side and loses さん. | Lihat siapa pelakunya. Tinggikan pihak lain dan rendahkan pihak sendiri. Kepada orang luar, atasan pun termasuk pihak sendiri dan disebut tanpa さん. | ဘယ်သူ လုပ်တာလဲ ကြည့်ပါ။ တစ်ဖက်ကို မြှင့်ပြီး ကိုယ့်ဘက်ကို နှိမ့်ပါ။ အပြင်လူနဲ့ ပြောရင် ကိုယ့်အထက်လူကိုတောင် さん မတပ်ပါဘူး။
    mistake:
      wrong: 私[わたし] が 掃除[そうじ] を なさいます。
      right: 私[わたし] が 掃除[そうじ] を いたします。
      why: You cannot honour your own action. | Tindakan sendiri tidak boleh ditinggikan. | ကိုယ့်အပြုအမူကို မမြှင့်ရပါဘူး။
    neighbour:
      〜ます: It is polite without raising or lowering anyone. | Ini sopan tanpa meninggikan atau merendahkan. | ဒါက ဘယ်သူ့ကိုမှ မမြှင့်မနှိမ့်ဘဲ ယဉ်ကျေးတာပါ။
    examples:
      - 飲[の]み物[もの] は どちら に <なさいます> か。: Which drink would you like? | Anda memilih minuman yang mana? | သောက်စရာ ဘယ်ဟာ သုံးဆောင်မလဲ။
      - ホテル の 予約[よやく] は 私[わたし] が <いたします>。: I will make the hotel booking. | Pemesanan hotel biar saya yang melakukan. | ဟိုတယ်ဘွတ်ကင်ကို ကျွန်မ လုပ်ပါ့မယ်။
      - 部長[ぶちょう] の 森[もり] は 今[いま] 出[で]かけて <おります>。: Our manager, Ms Mori, is out at present. | Manajer kami, Mori, sedang keluar. | ကျွန်မတို့ဌာနမှူး မိုရိ အခု အပြင်သွားနေပါတယ်။
    exercises:
      - choose:
          先生[せんせい] は 釣[つ]り を <なさいます> か。: Do you go fishing, Professor? | Apakah Bapak Guru suka memancing? | ဆရာ ငါးမျှားလေ့ ရှိပါသလား။
        wrong:
          いたします: This lowers the teacher. | Ini merendahkan guru. | ဒါက ဆရာ့ကို နှိမ့်တာပါ။
          申[もう]します: This is a humble “say”. | Ini bentuk merendah “berkata”. | ဒါက “ပြော” ရဲ့ နှိမ့်ချပုံပါ။
      - choose:
          私[わたし] も 先生[せんせい] の 絵[え] を <拝見[はいけん]しました>。: I too have seen your painting, Professor. | Saya juga sudah melihat lukisan Bapak Guru. | ကျွန်တော်လည်း ဆရာ့ပန်းချီကို ကြည့်ခဲ့ပါတယ်။
        wrong:
          ご覧[らん]になりました: This is for another person's looking. | Ini untuk orang lain yang melihat. | ဒါက တစ်ဖက်လူ ကြည့်တာအတွက်ပါ။
          差[さ]し上[あ]げました: This is “gave”. | Ini berarti “memberi”. | ဒါက “ပေးခဲ့” ပါ။
      - spot:
          私[わたし] は 昼[ひる]ご飯[はん] を もう <いただきました>。: I have already had lunch. | Saya sudah makan siang. | ကျွန်မ နေ့လယ်စာ စားပြီးပါပြီ။
        error: 召[め]し上[あ]がりました
        why: Your own eating takes the humble verb. | Untuk diri sendiri pakai kata kerja merendah. | ကိုယ်တိုင် စားတာဆို နှိမ့်ချကြိယာ သုံးရပါတယ်။
      - spot:
          先生[せんせい] は 何時[なんじ] に <いらっしゃいます> か。: What time will you come, Professor? | Pukul berapa Bapak Guru datang? | ဆရာ ဘယ်အချိန် ကြွမလဲ။
        error: 伺[うかが]います
        why: The teacher is the one coming, so use the honorific. | Yang datang adalah guru, jadi pakai bentuk hormat. | လာမှာက ဆရာမို့ ရိုသေပုံ သုံးပါ။
passages:
  advert:
    title: Kitchen staff wanted | Dicari staf dapur | မီးဖိုချောင်ဝန်ထမ်း အလိုရှိသည်
    lines:
      - ¶ レストラン 桜[さくら] では、 社員[しゃいん] と パート を 募集[ぼしゅう]して おります。: Restaurant Sakura is recruiting full-time and part-time staff. | Restoran Sakura membuka lowongan pegawai tetap dan paruh waktu. | ဆာကူရာ စားသောက်ဆိုင်မှာ အမြဲတမ်းနဲ့ အချိန်ပိုင်း ဝန်ထမ်း ခေါ်နေပါတယ်။
      - パート の 時給[じきゅう] は 千二百円[せんにひゃくえん] で、 経験[けいけん] が なくて も 構[かま]いません。: Part-timers earn 1,200 yen an hour and need no experience. | Upah paruh waktu 1.200 yen per jam, tanpa pengalaman pun boleh. | အချိန်ပိုင်းက တစ်နာရီ ယန်း ၁၂၀၀ ဖြစ်ပြီး အတွေ့အကြုံ မရှိလည်း ရပါတယ်။
      - 社員[しゃいん] は、 料理[りょうり] の 仕事[しごと] の 経験[けいけん] が 二年[にねん] 以上[いじょう] 必要[ひつよう] です。: Full-time staff need at least two years' experience of cooking work. | Pegawai tetap perlu pengalaman kerja memasak minimal dua tahun. | အမြဲတမ်းဝန်ထမ်းက ချက်ပြုတ်ရေး အတွေ့အကြုံ နှစ်နှစ်နဲ့အထက် လိုပါတယ်။
      - ¶ 面接[めんせつ] を 希望[きぼう]される 場合[ばあい] は、 まず 店長[てんちょう] に お 電話[でんわ] ください。: If you would like an interview, first phone the manager. | Jika ingin wawancara, telepon dulu manajer toko. | အင်တာဗျူး ဖြေလိုရင် မန်နေဂျာကို အရင် ဖုန်းဆက်ပါ။
      - 履歴書[りれきしょ] は 送[おく]らないで、 面接[めんせつ] の 日[ひ] に お 持[も]ち ください。: Do not post your CV; bring it on the day. | Riwayat hidup jangan dikirim, bawalah pada hari wawancara. | ကိုယ်ရေးရာဇဝင်ကို မပို့ဘဲ အင်တာဗျူးနေ့မှာ ယူလာပါ။
      - 結果[けっか] は メール で お 知[し]らせ いたします。: We will let you know the result by email. | Hasilnya kami beritahukan lewat email. | ရလဒ်ကို အီးမေးလ်နဲ့ အကြောင်းကြားပါမယ်။
    questions:
      - ask: What should an applicant do first? | Apa yang pertama harus dilakukan pelamar? | လျှောက်သူက အရင် ဘာလုပ်ရမလဲ။
        right: 電話[でんわ] を する
        wrong:
          - 履歴書[りれきしょ] を 送[おく]る
          - メール を 書[か]く
        evidence: 4
      - ask: What can someone with no experience apply for? | Orang tanpa pengalaman bisa melamar sebagai apa? | အတွေ့အကြုံ မရှိသူက ဘာလျှောက်နိုင်သလဲ။
        right: パート だけ
        wrong:
          - 社員[しゃいん] だけ
          - 社員[しゃいん] と パート
        evidence: 2
  thanks:
    title: Min's thank-you email | Email terima kasih Min | ကိုမင်းရဲ့ ကျေးဇူးတင်အီးမေးလ်
    lines:
      - ¶ 本日[ほんじつ] 面接[めんせつ] に 伺[うかが]った ミン でございます。: This is Min, who came for an interview today. | Saya Min, yang hari ini datang untuk wawancara. | ယနေ့ အင်တာဗျူး လာဖြေခဲ့တဲ့ ကိုမင်း ဖြစ်ပါတယ်။
      - 台所[だいどころ] を 拝見[はいけん]する 機会[きかい] を いただき、 心[こころ] から お礼[れい] を 申[もう]し上[あ]げます。: Thank you sincerely for the chance to see the kitchen. | Saya berterima kasih setulusnya atas kesempatan melihat dapur. | မီးဖိုချောင်ကို ကြည့်ခွင့်ရလို့ အထူး ကျေးဇူးတင်ပါတယ်။
      - 皆[みな]さん の 包丁[ほうちょう] の 技術[ぎじゅつ] には 驚[おどろ]きました。: I was amazed at everyone's knife skills. | Saya kagum pada keterampilan pisau semua staf. | အားလုံးရဲ့ ဓားကိုင်စွမ်းရည်ကို အံ့ဩမိပါတယ်။
      - ¶ 申[もう]し訳[わけ]ありません が、 緊張[きんちょう]して いて、 一[ひと]つ 間違[まちが]えて お 伝[つた]え しました。: I apologise, but in my nervousness I told you one thing wrongly. | Mohon maaf, karena gugup ada satu hal yang salah saya sampaikan. | တောင်းပန်ပါတယ်၊ စိတ်လှုပ်ရှားပြီး တစ်ချက် မှားပြောမိပါတယ်။
      - 四月[しがつ] から 働[はたら]ける と 申[もう]しました が、 今[いま] の 工場[こうじょう] に 六月[ろくがつ] の 最後[さいご] の 日[ひ] まで 勤[つと]める 約束[やくそく] です。: I said I could start in April, but I have promised to stay at my factory until the last day of June. | Saya berkata bisa mulai April, tetapi saya berjanji bekerja di pabrik sekarang sampai hari terakhir Juni. | ဧပြီက စနိုင်တယ်လို့ ပြောခဲ့ပေမဲ့ လက်ရှိစက်ရုံမှာ ဇွန်လကုန်အထိ လုပ်ဖို့ ကတိပေးထားပါတယ်။
      - その 次[つぎ] の 日[ひ] から でも よろしい でしょう か。: Would it be acceptable to start the day after that? | Bolehkah kiranya mulai sehari sesudahnya? | အဲဒီနောက်တစ်နေ့က စရင် အဆင်ပြေပါမလား။
    questions:
      - ask: When can Min really start? | Kapan Min sebenarnya bisa mulai? | ကိုမင်း တကယ် ဘယ်တော့ စနိုင်မလဲ။
        right: 七月[しちがつ]
        wrong:
          - 四月[しがつ]
          - 六月[ろくがつ]
        evidence: 5
      - ask: What amazed Min? | Apa yang membuat Min kagum? | ကိုမင်း ဘာကို အံ့ဩခဲ့သလဲ။
        right: 包丁[ほうちょう] の 使[つか]い方[かた]
        wrong:
          - 台所[だいどころ] の 広[ひろ]さ
          - 料理[りょうり] の 値段[ねだん]
        evidence: 3
dialogues:
  call:
    title: The manager is out | Manajernya sedang keluar | မန်နေဂျာ မရှိပါ
    scene: phone
    lines:
      - (woman) はい、 レストラン 桜[さくら] でございます。: Hello, Restaurant Sakura. | Halo, Restoran Sakura. | ဟုတ်ကဲ့၊ ဆာကူရာ စားသောက်ဆိုင်ပါ။
      - (min) ミン と 申[もう]します。 募集[ぼしゅう] を 見[み]た 者[もの] です が、 店長[てんちょう] は いらっしゃいます か。: My name is Min. I saw your job advert. Is the manager there? | Nama saya Min. Saya melihat lowongannya. Apakah manajer ada? | ကိုမင်းလို့ ခေါ်ပါတယ်။ အလုပ်ခေါ်စာ တွေ့လို့ပါ။ မန်နေဂျာ ရှိပါသလား။
      - (woman) 申[もう]し訳[わけ]ありません。 今[いま] 銀行[ぎんこう] へ 行[い]って おります。 後[のち]ほど お 電話[でんわ] を 差[さ]し上[あ]げましょう か。: I'm sorry, she has gone to the bank. Shall we call you later? | Mohon maaf, sedang ke bank. Perlu kami telepon nanti? | တောင်းပန်ပါတယ်။ ဘဏ်သွားနေပါတယ်။ နောက်မှ ဖုန်းပြန်ဆက်ပေးရမလား။
      - (min) これから 工場[こうじょう] で 仕事[しごと] な ので、 伝言[でんごん] を おねがいします。: I'm about to start work at the factory, so I'd like to leave a message. | Saya akan bekerja di pabrik, jadi saya titip pesan saja. | အခု စက်ရုံအလုပ် ဝင်ရမှာမို့ အမှာစကား ချန်ပါရစေ။
      - (min) 五時[ごじ] に こちら から また 電話[でんわ]する と 伝[つた]えて いただけません か。: Could you tell her I will call again at five? | Dapatkah disampaikan bahwa saya akan menelepon lagi pukul lima? | ငါးနာရီမှာ ကျွန်တော် ထပ်ဆက်မယ်လို့ ပြောပေးလို့ ရမလား။
      - (woman) 五時[ごじ] からは 店[みせ] が 混[こ]みます ので、 明日[あした] の 朝[あさ] は どう でしょう か。: We get busy from five. How about tomorrow morning? | Mulai pukul lima restoran ramai. Bagaimana kalau besok pagi? | ငါးနာရီကစပြီး လူကျလို့ မနက်ဖြန်မနက်ဆို ဘယ်လိုလဲ။
      - (min) 承知[しょうち]しました。 では、 明日[あした] の 朝[あさ] お 電話[でんわ] いたします。: Understood. I will call tomorrow morning, then. | Saya paham. Kalau begitu, saya menelepon besok pagi. | သိပါပြီ။ ဒါဆို မနက်ဖြန်မနက် ဆက်ပါ့မယ်။
      - (woman) かしこまりました。 店長[てんちょう] に 伝[つた]えます。: Certainly. I will tell the manager. | Baik. Saya sampaikan ke manajer. | စိတ်ချပါ။ မန်နေဂျာကို ပြောပေးပါ့မယ်။
    questions:
      - ask: Where is the manager? | Di mana manajernya? | မန်နေဂျာ ဘယ်မှာလဲ။
        right: 銀行[ぎんこう]
        wrong:
          - 工場[こうじょう]
          - 店[みせ]
        evidence: 3
      - ask: What is finally agreed? | Apa kesepakatan akhirnya? | နောက်ဆုံး ဘာသဘောတူကြသလဲ။
        right: ミン さん が 明日[あした] 電話[でんわ]する
        wrong:
          - ミン さん が 五時[ごじ] に 電話[でんわ]する
          - 店長[てんちょう] が 明日[あした] 電話[でんわ]する
        evidence: 7
  interview:
    title: A thousand omelettes | Seribu telur dadar | ကြက်ဥလိပ် တစ်ထောင်
    scene: restaurant
    lines:
      - (woman) 履歴書[りれきしょ] を 拝見[はいけん]しました。 ご 出身[しゅっしん] は マンダレー です ね。: I have read your CV. You are from Mandalay, I see. | Riwayat hidup Anda sudah saya baca. Asal Anda Mandalay, ya. | ကိုယ်ရေးရာဇဝင် ဖတ်ပြီးပါပြီ။ ဇာတိက မန္တလေးနော်။
      - (min) はい。 今[いま] は べんとう の 工場[こうじょう] に 勤[つと]めて おります。: Yes. At present I work at a boxed-lunch factory. | Ya. Sekarang saya bekerja di pabrik bento. | ဟုတ်ကဲ့။ အခု ထမင်းဘူးစက်ရုံမှာ လုပ်နေပါတယ်။
      - (woman) どうして レストラン に 就職[しゅうしょく]したい んです か。: Why do you want a job in a restaurant? | Mengapa ingin bekerja di restoran? | ဘာလို့ စားသောက်ဆိုင်မှာ အလုပ်ဝင်ချင်တာလဲ။
      - (min) いつか 自分[じぶん] の 店[みせ] を 持[も]ちたい から です。: Because I want my own place one day. | Karena suatu hari saya ingin punya restoran sendiri. | တစ်နေ့ ကိုယ်ပိုင်ဆိုင် ဖွင့်ချင်လို့ပါ။
      - (woman) 自信[じしん] が ある 料理[りょうり] は あります か。: Is there a dish you are confident about? | Ada masakan yang Anda kuasai? | ပိုင်ပိုင်နိုင်နိုင် ချက်တတ်တဲ့ ဟင်း ရှိလား။
      - (min) 卵焼[たまごや]き です。 工場[こうじょう] で 担当[たんとう]して、 毎日[まいにち] 千個[せんこ] 作[つく]って おります。: Rolled omelette. I am in charge of it at the factory and make a thousand a day. | Telur dadar gulung. Itu bagian saya di pabrik, tiap hari seribu buah. | ကြက်ဥလိပ်ပါ။ စက်ရုံမှာ တာဝန်ယူပြီး နေ့တိုင်း တစ်ထောင် လုပ်ပါတယ်။
      - (woman) では、 今[いま] 作[つく]って いただけません か。 一[ひと]つ で 構[かま]いません よ。: Then could you make some now? Just one will do. | Kalau begitu, bisa buatkan sekarang? Satu saja tidak apa-apa. | ဒါဆို အခု လုပ်ပြလို့ ရမလား။ တစ်ခုတည်းနဲ့ ရပါတယ်။
      - (min) 一[ひと]つ だけ 作[つく]る の は 初[はじ]めて な ので、 緊張[きんちょう]します。: I've never made just one, so I'm nervous. | Baru kali ini membuat satu saja, jadi saya gugup. | တစ်ခုတည်း လုပ်တာ ပထမဆုံးမို့ စိတ်လှုပ်ရှားပါတယ်။
    questions:
      - ask: Why does Min want the job? | Mengapa Min menginginkan pekerjaan itu? | ကိုမင်း ဘာလို့ ဒီအလုပ်ကို လိုချင်တာလဲ။
        right: 店[みせ] を 持[も]ちたい から
        wrong:
          - 工場[こうじょう] が 遠[とお]い から
          - 時給[じきゅう] が 高[たか]い から
        evidence: 4
      - ask: What will Min do next? | Apa yang akan dilakukan Min sesudah ini? | ကိုမင်း နောက် ဘာလုပ်မလဲ။
        right: 卵焼[たまごや]き を 作[つく]る
        wrong:
          - 履歴書[りれきしょ] を 書[か]く
          - べんとう を 作[つく]る
        evidence: 7
checked: 三百円[さんびゃくえん]
