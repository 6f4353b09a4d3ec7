words:
  いらっしゃる:
    - to come, go or be (honorific) | datang, pergi, atau ada (hormat) | ကြွတယ်; ရှိတယ် (ရိုသေပုံ)
    - 先生[せんせい] は 今[いま] 教室[きょうしつ] に いらっしゃいます。: The teacher is in the classroom now. | Bapak Guru sekarang ada di kelas. | ဆရာ အခု စာသင်ခန်းမှာ ရှိပါတယ်။
  社長:
    - company president | direktur utama | ကုမ္ပဏီဥက္ကဋ္ဌ
    - 父[ちち] は 小[ちい]さな 会社[かいしゃ] の 社長[しゃちょう] です。: My father is the president of a small company. | Ayah saya direktur utama sebuah perusahaan kecil. | အဖေက ကုမ္ပဏီလေးတစ်ခုရဲ့ ဥက္ကဋ္ဌပါ။
  会議:
    - meeting | rapat | အစည်းအဝေး
    - 午後[ごご] の 会議[かいぎ] で 来年[らいねん] の 計画[けいかく] を 決[き]めます。: We will settle next year's plan at the afternoon meeting. | Rencana tahun depan diputuskan di rapat siang. | နေ့လယ်အစည်းအဝေးမှာ နောက်နှစ်အစီအစဉ် ဆုံးဖြတ်ပါမယ်။
  どなた:
    - who (polite) | siapa (sopan) | ဘယ်သူ (ယဉ်ကျေးပုံ)
    - この かさ は どなた の です か。: Whose umbrella is this? | Payung ini milik siapa, ya? | ဒီထီးက ဘယ်သူ့ဟာပါလဲ။
  よろしい:
    - all right (polite) | boleh; baik (sopan) | အဆင်ပြေတဲ့ (ယဉ်ကျေးပုံ)
    - 窓[まど] を 開[あ]けて も よろしい です か。: Would it be all right to open the window? | Bolehkah saya membuka jendela? | ပြတင်းပေါက် ဖွင့်ရင် အဆင်ပြေပါသလား။
  おっしゃる:
    - to say (honorific) | berkata (hormat) | မိန့်တယ်
    - 先生[せんせい] は 明日[あした] テスト を する と おっしゃいました。: The teacher said there would be a test tomorrow. | Bapak Guru berkata besok ada tes. | မနက်ဖြန် စာမေးပွဲစစ်မယ်လို့ ဆရာ ပြောပါတယ်။
  お客さん:
    - guest; customer | tamu; pelanggan | ဧည့်သည်; ဖောက်သည်
    - 雨[あめ] の 日[ひ] は 店[みせ] に お客[きゃく]さん が あまり 来[き]ません。: Few customers come to the shop on rainy days. | Saat hujan, pelanggan jarang datang ke toko. | မိုးရွာတဲ့နေ့ ဆိုင်ကို ဖောက်သည် သိပ်မလာပါဘူး။
  資料:
    - reference papers | materi; bahan bacaan | အချက်အလက်စာရွက်
    - 会議[かいぎ] の 資料[しりょう] を コピーして おきました。: I have copied the papers for the meeting. | Materi rapat sudah saya fotokopi. | အစည်းအဝေးစာရွက်တွေ မိတ္တူကူးထားပါတယ်။
  少々:
    - a little (formal) | sebentar; sedikit (formal) | အနည်းငယ်; ခေတ္တ
    - 修理[しゅうり] には 少々[しょうしょう] 時間[じかん] が かかります。: The repair will take a little time. | Perbaikannya memerlukan sedikit waktu. | ပြင်ဖို့ အချိန် အနည်းငယ် ကြာပါမယ်။
  訪ねる:
    - to call on | mengunjungi | သွားလည်တယ်
    - 京都[きょうと] に 住[す]んで いる 友達[ともだち] を 訪[たず]ねました。: I called on a friend who lives in Kyoto. | Saya mengunjungi teman yang tinggal di Kyoto. | ကျိုတိုမှာ နေတဲ့ သူငယ်ချင်းဆီ သွားလည်ခဲ့ပါတယ်။
  召し上がる:
    - to eat or drink (honorific) | bersantap (hormat) | သုံးဆောင်တယ်
    - この スープ を どうぞ 召[め]し上[あ]がって ください。: Please have some of this soup. | Silakan menyantap sup ini. | ဒီစွပ်ပြုတ်ကို သုံးဆောင်ပါ။
  部長:
    - department head | kepala departemen | ဌာနမှူး
    - 新[あたら]しい 計画[けいかく] について 部長[ぶちょう] に 相談[そうだん]します。: I will consult the department head about the new plan. | Saya berkonsultasi dengan kepala departemen soal rencana baru. | အစီအစဉ်သစ်အကြောင်း ဌာနမှူးနဲ့ တိုင်ပင်ပါမယ်။
  出張:
    - business trip | perjalanan dinas | အလုပ်ခရီး
    - 明日[あした] から 大阪[おおさか] の 工場[こうじょう] へ 出張[しゅっちょう]します。: Tomorrow I leave on a business trip to the Osaka factory. | Mulai besok saya dinas ke pabrik di Osaka. | မနက်ဖြန်ကစပြီး အိုဆာကာစက်ရုံကို အလုပ်ခရီး ထွက်ပါမယ်။
  方:
    - person (honorific) | orang; beliau (hormat) | ပုဂ္ဂိုလ်
    - あの 方[かた] は どなた です か。: Who is that person? | Siapakah beliau itu? | ဟိုပုဂ္ဂိုလ်က ဘယ်သူပါလဲ။
  ようこそ:
    - welcome | selamat datang | ကြိုဆိုပါတယ်
    - 皆[みな]さん、 静岡[しずおか] へ ようこそ。: Welcome to Shizuoka, everyone. | Selamat datang di Shizuoka, semuanya. | အားလုံးကို ရှီဇူအိုကာက ကြိုဆိုပါတယ်။
  なさる:
    - to do (honorific) | melakukan (hormat) | ပြုလုပ်တယ် (ရိုသေပုံ)
    - 社長[しゃちょう] は 毎朝[まいあさ] 散歩[さんぽ] を なさいます。: The president takes a walk every morning. | Bapak Direktur berjalan-jalan setiap pagi. | ဥက္ကဋ္ဌက မနက်တိုင်း လမ်းလျှောက်ပါတယ်။
  会議室:
    - meeting room | ruang rapat | အစည်းအဝေးခန်း
    - 会議室[かいぎしつ] に いす を 並[なら]べて ください。: Please set out chairs in the meeting room. | Tolong tata kursi di ruang rapat. | အစည်းအဝေးခန်းမှာ ကုလားထိုင်တွေ စီပေးပါ။
  名刺:
    - business card | kartu nama | လိပ်စာကတ်
    - 初[はじ]めて 会[あ]った 人[ひと] に 名刺[めいし] を 渡[わた]します。: I hand my business card to people I meet for the first time. | Saya memberikan kartu nama kepada orang yang baru ditemui. | ပထမဆုံး တွေ့တဲ့သူကို လိပ်စာကတ် ပေးပါတယ်။
  失礼:
    - rude | tidak sopan | ရိုင်းတဲ့
    - あいさつ を しないで 帰[かえ]る の は 失礼[しつれい] です。: It is rude to leave without saying goodbye. | Pulang tanpa berpamitan itu tidak sopan. | နှုတ်မဆက်ဘဲ ပြန်တာ ရိုင်းပါတယ်။
  配る:
    - to hand out | membagikan | ဝေတယ်
    - 旅行[りょこう] の お土産[みやげ] を みんな に 配[くば]りました。: I handed out souvenirs from my trip to everyone. | Saya membagikan oleh-oleh kepada semua orang. | ခရီးက လက်ဆောင်တွေကို အားလုံးကို ဝေခဲ့ပါတယ်။
  ご覧になる:
    - to look at (honorific) | melihat (hormat) | ရှုစားတယ်
    - 今朝[けさ] の ニュース を ご覧[らん]になりました か。: Did you see this morning's news? | Apakah Anda melihat berita pagi ini? | ဒီမနက် သတင်းကို ကြည့်ပြီးပြီလား။
  課長:
    - section chief | kepala seksi | ဌာနစုမှူး
    - 休[やす]む 時[とき] は 課長[かちょう] に 連絡[れんらく]して ください。: Contact the section chief when you take time off. | Hubungi kepala seksi jika tidak masuk. | ခွင့်ယူရင် ဌာနစုမှူးကို အကြောင်းကြားပါ။
  スーツ:
    - suit | setelan jas | အနောက်တိုင်းဝတ်စုံ
    - 兄[あに] は 黒[くろ]い スーツ を 着[き]て 会社[かいしゃ] へ 行[い]きます。: My brother goes to the office in a black suit. | Kakak saya ke kantor memakai setelan jas hitam. | အစ်ကိုက ဝတ်စုံအနက် ဝတ်ပြီး ရုံးသွားပါတယ်။
  お宅:
    - home (honorific) | kediaman (hormat) | နေအိမ် (ရိုသေပုံ)
    - 先生[せんせい] の お宅[たく] には 広[ひろ]い 庭[にわ] が あります。: My teacher's home has a large garden. | Kediaman guru saya berhalaman luas. | ဆရာ့နေအိမ်မှာ ခြံကျယ်ကြီး ရှိပါတယ်။
  再来週:
    - the week after next | dua minggu lagi | နောက်နှစ်ပတ်
    - 来週[らいしゅう] は 忙[いそが]しい ので、 再来週[さらいしゅう] 会[あ]いましょう。: I am busy next week, so let's meet the week after. | Minggu depan saya sibuk, mari bertemu dua minggu lagi. | နောက်အပတ် မအားလို့ နောက်နှစ်ပတ်မှ တွေ့ရအောင်။
  くださる:
    - to give me (honorific) | memberi saya (hormat) | ချီးမြှင့်တယ်
    - 先生[せんせい] が 私[わたし] に 辞書[じしょ] を くださいました。: My teacher gave me a dictionary. | Bapak Guru memberi saya kamus. | ဆရာက ကျွန်မကို အဘိဓာန် ပေးပါတယ်။
  敬語:
    - honorific language | bahasa hormat | ရိုသေစကား
    - お客[きゃく]さん と 話[はな]す 時[とき] は 敬語[けいご] を 使[つか]います。: We use honorific language with customers. | Kami memakai bahasa hormat kepada pelanggan. | ဖောက်သည်နဲ့ ပြောရင် ရိုသေစကား သုံးပါတယ်။
  社員:
    - member of a company's staff | pegawai tetap | အမြဲတမ်းဝန်ထမ်း
    - この 会社[かいしゃ] には 社員[しゃいん] が 五十人[ごじゅうにん] います。: This company has fifty staff. | Perusahaan ini punya lima puluh pegawai. | ဒီကုမ္ပဏီမှာ ဝန်ထမ်း ငါးဆယ် ရှိပါတယ်။
  ご存じ:
    - knowing (honorific) | mengetahui (hormat) | သိရှိခြင်း (ရိုသေပုံ)
    - 森[もり] さん の 住所[じゅうしょ] を ご存[ぞん]じ です か。: Do you know Ms Mori's address? | Apakah Anda mengetahui alamat Bu Mori? | ဒေါ်မိုရိရဲ့ လိပ်စာကို သိပါသလား။
  ビル:
    - office building | gedung bertingkat | အထပ်မြင့်တိုက်
    - 会社[かいしゃ] は あの 高[たか]い ビル の 中[なか] に あります。: The company is in that tall building. | Kantornya ada di gedung tinggi itu. | ကုမ္ပဏီက ဟိုတိုက်မြင့်ကြီးထဲမှာ ရှိပါတယ်။
  いただく:
    - to receive (humble) | menerima (merendah) | လက်ခံရရှိတယ် (နှိမ့်ချပုံ)
    - 部長[ぶちょう] から 結婚[けっこん] の お祝[いわ]い を いただきました。: I received a wedding present from the department head. | Saya menerima kado pernikahan dari kepala departemen. | ဌာနမှူးဆီက မင်္ဂလာလက်ဖွဲ့ ရပါတယ်။
  残業:
    - overtime | lembur | အချိန်ပိုအလုပ်
    - 仕事[しごと] が 終[お]わらなくて、 夜[よる] 遅[おそ]く まで 残業[ざんぎょう]しました。: The work wasn't done, so I did overtime until late. | Pekerjaan belum selesai, jadi saya lembur sampai larut. | အလုပ်မပြီးလို့ ညဉ့်နက်တဲ့အထိ အချိန်ပို ဆင်းခဲ့ပါတယ်။
  お子さん:
    - someone's child (polite) | putra atau putri (sopan) | သားသမီး (သူတစ်ပါးရဲ့)
    - お子[こ]さん は もう 小学校[しょうがっこう] に 通[かよ]って います か。: Is your child at primary school yet? | Apakah anak Anda sudah bersekolah di SD? | ကလေးက မူလတန်း တက်နေပြီလား။
  スケジュール:
    - schedule | jadwal | အချိန်ဇယား
    - 今週[こんしゅう] の スケジュール は 会議[かいぎ] で いっぱい です。: This week's schedule is full of meetings. | Jadwal minggu ini penuh dengan rapat. | ဒီအပတ် အချိန်ဇယားက အစည်းအဝေးတွေနဲ့ ပြည့်နေပါတယ်။
  屋上:
    - rooftop | atap gedung | ခေါင်မိုးထပ်
    - ビル の 屋上[おくじょう] から 花火[はなび] を 見[み]ました。: We watched fireworks from the rooftop of the building. | Kami menonton kembang api dari atap gedung. | တိုက်ခေါင်မိုးထပ်ကနေ မီးပန်း ကြည့်ခဲ့ပါတယ်။
kanji:
  員:
    - member | anggota | အဖွဲ့ဝင်
    - Put your <mouth> to the club's <shell> and blow, and you are a <member>. | Tempelkan <mulut> ke <kerang> milik klub dan tiup, maka kamu jadi <anggota>. | <ပါးစပ်> နဲ့ အသင်းရဲ့ <ခရု> ကို မှုတ်နိုင်ရင် <အဖွဲ့ဝင်> ဖြစ်ပါပြီ။
  屋:
    - roof; shop | atap; toko | အမိုး; ဆိုင်
    - A tired traveller becomes a <lying body> the moment he can <reach> a <roof>. | Musafir lelah langsung jadi <tubuh berbaring> begitu <mencapai> naungan <atap>. | ခရီးသည်က <ဆိုက်ရောက်> တာနဲ့ <လဲနေတဲ့ကိုယ်> ဖြစ်သွားတာ <အမိုး> အောက်မှာပါ။
  紙:
    - paper | kertas | စက္ကူ
    - The whole <clan> pounds old <thread> into <paper>. | Seluruh <marga> menumbuk <benang> bekas menjadi <kertas>. | <မျိုးနွယ်> တစ်ခုလုံး <ချည်> ဟောင်းကို ထောင်းပြီး <စက္ကူ> လုပ်ကြပါတယ်။
  短:
    - short | pendek | တို
    - An <arrow> the length of a <bean> is far too <short>. | <Panah> sepanjang <kacang> jelas terlalu <pendek>. | <ပဲ> တောင့်လောက်ပဲ ရှိတဲ့ <မြား> က သိပ် <တို> ပါတယ်။
  歩:
    - walk | berjalan | လျှောက်
    - <Stop> only a <few> times, and you can <walk> all day. | Cukup <berhenti> <sedikit> saja, kamu bisa <berjalan> seharian. | <ရပ်> တာ <နည်း> ရင် ခရီးဝေးဝေး <လျှောက်> နိုင်ပါတယ်။
  私:
    - I; private | saya; pribadi | ကျွန်ုပ်; ကိုယ်ပိုင်
    - Fence a <rice stalk> inside a <triangle>, and the crop is <private>. | Pagari <padi> dengan <segitiga>, maka panennya milik <pribadi>. | <စပါးပင်> ကို <တြိဂံ> ခြံခတ်လိုက်ရင် <ကိုယ်ပိုင်> ဖြစ်ပါပြီ။
  元:
    - origin | asal | မူလ
    - Standing up on <two> <legs> was our <origin>. | Berdiri dengan <dua> <tungkai> adalah <asal> manusia. | <ခြေတံ> <နှစ်> ချောင်းနဲ့ ရပ်နိုင်တာ လူသားရဲ့ <မူလ> ပါ။
  問:
    - question | pertanyaan | မေးခွန်း
    - A <mouth> at the <gate> calls out a <question> to every visitor. | <Mulut> di <gerbang> melontarkan <pertanyaan> kepada tiap tamu. | <ဂိတ်တံခါး> က <ပါးစပ်> တစ်ပေါက်က လာသူတိုင်းကို <မေးခွန်း> ထုတ်ပါတယ်။
  悪:
    - bad | buruk | ဆိုး
    - With all of <Asia> piled on your <heart>, you would feel <bad>. | Kalau seluruh <Asia> menindih <hati>, rasanya pasti <buruk>. | <အာရှ> တစ်တိုက်လုံး <နှလုံး> ပေါ် ဖိထားရင် အခြေအနေ <ဆိုး> ပါပြီ။
grammar:
  honorific-verbs:
    means: honorific verbs for other people | kata kerja hormat untuk orang lain | သူတစ်ပါးအတွက် ရိုသေကြိယာ
    formation: 行[い]く・来[く]る・いる → いらっしゃる, 言[い]う → おっしゃる, する → なさる | 行[い]く・来[く]る・いる → いらっしゃる, 言[い]う → おっしゃる, する → なさる | 行[い]く・来[く]る・いる → いらっしゃる, 言[い]う → おっしゃる, する → なさる
    explain: Use these for the actions of a customer, teacher or superior, never for your own. In all three, る becomes い before ます. | Pakai untuk tindakan pelanggan, guru, atau atasan, bukan diri sendiri. Pada ketiganya, る menjadi い sebelum ます. | ဖောက်သည်၊ ဆရာ၊ အထက်လူရဲ့ အပြုအမူအတွက် “ကြွ”၊ “မိန့်” လို သုံးပြီး ကိုယ့်အတွက် မသုံးပါဘူး။ သုံးလုံးစလုံး ます ရှေ့မှာ る က い ဖြစ်ပါတယ်။
    mistake:
      wrong: 私[わたし] は 明日[あした] いらっしゃいます。
      right: 私[わたし] は 明日[あした] 行[い]きます。
      why: You cannot honour your own action. | Tindakan sendiri tidak boleh ditinggikan. | ကိုယ့်အပြုအမူကို မမြှင့်ရပါဘူး။
    neighbour:
      〜ます: It is polite to the listener but honours no one's action. | Ini sopan kepada pendengar, tanpa meninggikan pelaku. | ဒါက ယဉ်ကျေးပေမဲ့ လုပ်သူကို မမြှင့်ပါဘူး။
    examples:
      - 社長[しゃちょう] は 新幹線[しんかんせん] で <いらっしゃいます>。: The president is coming by bullet train. | Bapak Direktur datang naik shinkansen. | ဥက္ကဋ္ဌက ကျည်ဆန်ရထားနဲ့ ကြွပါမယ်။
      - 今[いま]、 何[なん] と <おっしゃいました> か。: What did you just say? | Tadi Anda berkata apa? | ခုနက ဘာပြောလိုက်ပါသလဲ။
      - 週末[しゅうまつ] は どんな スポーツ を <なさいます> か。: What sport do you play at weekends? | Olahraga apa yang Anda lakukan di akhir pekan? | ပိတ်ရက်မှာ ဘာအားကစား လုပ်ပါသလဲ။
    exercises:
      - choose:
          先生[せんせい] は 図書館[としょかん] に <いらっしゃいます>。: The teacher is in the library. | Bapak Guru ada di perpustakaan. | ဆရာ စာကြည့်တိုက်မှာ ရှိပါတယ်။
        wrong:
          おっしゃいます: This is “says”. | Ini berarti “berkata”. | ဒါက “ပြော” ပါ။
          なさいます: This is “does”. | Ini berarti “melakukan”. | ဒါက “လုပ်” ပါ။
      - choose:
          社長[しゃちょう] は すぐ 戻[もど]る と <おっしゃいました>。: The president said he would be right back. | Bapak Direktur berkata akan segera kembali. | ချက်ချင်း ပြန်လာမယ်လို့ ဥက္ကဋ္ဌ ပြောပါတယ်။
        wrong:
          なさいました: This is “did”. | Ini berarti “melakukan”. | ဒါက “လုပ်ခဲ့” ပါ။
          いらっしゃいました: This is “came” or “went”. | Ini “datang” atau “pergi”. | ဒါက “လာခဲ့”၊ “သွားခဲ့” ပါ။
      - type:
          先生[せんせい] も 料理[りょうり] を <なさいます> か。: Do you cook too, Professor? | Apakah Bapak Guru juga memasak? | ဆရာလည်း ဟင်းချက်ပါသလား။
        from: なさる
        why: る becomes い before ます. | る menjadi い sebelum ます. | ます ရှေ့မှာ る က い ဖြစ်ပါတယ်။
      - spot:
          私[わたし] は 毎日[まいにち] 運動[うんどう] を <します>。: I exercise every day. | Saya berolahraga setiap hari. | ကျွန်တော် နေ့တိုင်း လေ့ကျင့်ခန်း လုပ်ပါတယ်။
        error: なさいます
        why: Honorific verbs are not for yourself. | Kata kerja hormat bukan untuk diri sendiri. | ရိုသေကြိယာကို ကိုယ့်အတွက် မသုံးပါဘူး။
  o-ni-naru:
    means: does (honorific pattern) | melakukan (pola hormat) | လုပ်တယ် (ရိုသေပုံစံ)
    formation: お + ます stem + に なる | お + dasar ます + に なる | お + ます ဖြုတ်ပုံစံ + に なる
    explain: This makes an ordinary verb honorific, and has nothing to do with becoming. Verbs with a one-syllable stem, such as 見[み]る and いる, use their special honorific verbs. | Pola ini menjadikan kata kerja biasa bentuk hormat, dan tidak berarti “menjadi”. Kata kerja berdasar satu suku kata, seperti 見[み]る dan いる, memakai kata hormat khusus. | သာမန်ကြိယာကို ရိုသေပုံ ပြောင်းပေးပြီး “ဖြစ်လာ” ဆိုတဲ့ အဓိပ္ပာယ် မပါပါဘူး။ 見[み]る၊ いる လို ကြိယာတိုတွေမှာ သီးသန့် ရိုသေကြိယာ သုံးပါတယ်။
    mistake:
      wrong: 社長[しゃちょう] は お 帰[かえ]る に なりました。
      right: 社長[しゃちょう] は お 帰[かえ]り に なりました。
      why: Use the ます stem. | Pakai dasar ます. | ます ဖြုတ်ပုံစံ သုံးပါ။
    neighbour:
      〜られます: It is a lighter honorific. | Ini bentuk hormat yang lebih ringan. | ဒါက ပိုပေါ့တဲ့ ရိုသေပုံပါ။
    examples:
      - この 本[ほん] は 先生[せんせい] が <お 書[か]き に なりました>。: My teacher wrote this book. | Buku ini ditulis oleh guru saya. | ဒီစာအုပ်ကို ဆရာ ရေးခဲ့တာပါ။
      - 資料[しりょう] は もう <お 読[よ]み に なりました> か。: Have you read the papers yet? | Apakah materinya sudah Anda baca? | စာရွက်တွေ ဖတ်ပြီးပါပြီလား။
      - お客[きゃく]さん は 駅[えき] の ホテル に <お 泊[と]まり に なります>。: Our guest is staying at the station hotel. | Tamu kita menginap di hotel stasiun. | ဧည့်သည်က ဘူတာဟိုတယ်မှာ တည်းပါမယ်။
    exercises:
      - choose:
          パソコン を お <使[つか]い> に なります か。: Will you be using the computer? | Apakah Anda akan memakai komputer? | ကွန်ပျူတာ အသုံးပြုပါမလား။
        wrong:
          使[つか]う: Use the ます stem, not the dictionary form. | Pakai dasar ます, bukan bentuk kamus. | အဘိဓာန်ပုံစံ မဟုတ်ဘဲ ます ဖြုတ်ပုံစံ သုံးပါ။
          使[つか]って: The て-form does not fit here. | Bentuk て tidak cocok di sini. | ဒီမှာ て ပုံစံ မသုံးပါဘူး။
      - choose:
          社長[しゃちょう] は 今[いま] お 出[で]かけ <に> なりました。: The president has just gone out. | Bapak Direktur baru saja keluar. | ဥက္ကဋ္ဌ အခုပဲ အပြင်ထွက်သွားပါတယ်။
        wrong:
          を: なる takes no object. | なる tidak punya objek. | なる မှာ ကံပုဒ် မရှိပါဘူး။
          で: The pattern is fixed with に. | Pola ini tetap memakai に. | ဒီပုံစံမှာ に ပဲ သုံးပါတယ်။
      - type:
          どちら を お <選[えら]び> に なります か。: Which will you choose? | Anda memilih yang mana? | ဘယ်ဟာကို ရွေးပါမလဲ။
        from: 選[えら]ぶ
        why: Take ます off 選[えら]びます. | Buang ます dari 選[えら]びます. | 選[えら]びます က ます ကို ဖြုတ်ပါ။
      - order:
          先生[せんせい] は <タクシー に / お 乗[の]り / に / なりました>。: The teacher got into a taxi. | Bapak Guru naik taksi. | ဆရာ တက္ကစီ စီးသွားပါတယ်။
  honorific-rareru:
    means: does (light honorific) | melakukan (hormat ringan) | လုပ်တယ် (ပေါ့ပေါ့ ရိုသေပုံ)
    formation: 読[よ]む → 読[よ]まれる, 出[で]る → 出[で]られる, する → される, 来[く]る → 来[こ]られる | 読[よ]む → 読[よ]まれる, 出[で]る → 出[で]られる, する → される, 来[く]る → 来[こ]られる | 読[よ]む → 読[よ]まれる, 出[で]る → 出[で]られる, する → される, 来[く]る → 来[こ]られる
    explain: The passive form doubles as a light honorific, common at work. The particles stay as in the active sentence, and the respected person is the one who acts. | Bentuk pasif juga dipakai sebagai bentuk hormat ringan, lazim di tempat kerja. Artinya bukan “di-”; partikelnya tetap seperti kalimat aktif. | ခံရပုံစံကို အလုပ်ခွင်မှာ ပေါ့ပေါ့ ရိုသေပုံအဖြစ်လည်း သုံးပါတယ်။ “ခံရ” လို့ မဆိုလိုဘဲ ဝိဘတ်တွေလည်း မပြောင်းပါဘူး။
    mistake:
      wrong: 部長[ぶちょう] は 新聞[しんぶん] を 読[よ]みられます。
      right: 部長[ぶちょう] は 新聞[しんぶん] を 読[よ]まれます。
      why: A godan verb takes its a sound and れる. | Kata kerja godan memakai bunyi a dan れる. | godan ကြိယာမှာ a သံနဲ့ れる တွဲပါတယ်။
    neighbour:
      〜に 〜られる: In the passive, the one who acts is marked with に. | Pada kalimat pasif, pelakunya ditandai に. | ခံရပုံစံမှာ လုပ်သူကို に နဲ့ ပြပါတယ်။
    slip: verb-group
    examples:
      - 部長[ぶちょう] は 来週[らいしゅう] 東京[とうきょう] へ <行[い]かれます>。: The department head is going to Tokyo next week. | Kepala departemen pergi ke Tokyo minggu depan. | ဌာနမှူး နောက်အပတ် တိုကျို သွားပါမယ်။
      - いつ 日本[にほん] へ <来[こ]られました> か。: When did you come to Japan? | Kapan Anda datang ke Jepang? | ဂျပန်ကို ဘယ်တုန်းက ရောက်ပါသလဲ။
      - 社長[しゃちょう] も 会議[かいぎ] に <出席[しゅっせき]されます>。: The president will attend the meeting too. | Bapak Direktur juga menghadiri rapat. | ဥက္ကဋ္ဌလည်း အစည်းအဝေး တက်ပါမယ်။
    exercises:
      - choose:
          先生[せんせい] は 新[あたら]しい 車[くるま] を <買[か]われました>。: The teacher bought a new car. | Bapak Guru membeli mobil baru. | ဆရာ ကားအသစ် ဝယ်ခဲ့ပါတယ်။
        wrong:
          買[か]わせました: This is “made someone buy”. | Ini berarti “menyuruh membeli”. | ဒါက “ဝယ်ခိုင်း” ပါ။
          買[か]わされました: This is “was made to buy”. | Ini berarti “dipaksa membeli”. | ဒါက “အဝယ်ခိုင်းခံရ” ပါ။
      - choose:
          部長[ぶちょう] <が> 歌[うた] を 歌[うた]われました。: The department head sang a song. | Kepala departemen menyanyikan lagu. | ဌာနမှူးက သီချင်းဆိုခဲ့ပါတယ်။
        wrong:
          を: を marks the song, not the singer. | を menandai lagunya, bukan penyanyinya. | を က ဆိုသူကို မဟုတ်ဘဲ သီချင်းကို ပြပါတယ်။
          へ: へ marks a direction. | へ menandai arah. | へ က ဦးတည်ရာကို ပြပါတယ်။
      - spot:
          何時[なんじ] に <戻[もど]られます> か。: What time will you be back? | Pukul berapa Anda kembali? | ဘယ်အချိန် ပြန်ရောက်ပါမလဲ။
        error: 戻[もど]りられます
        why: 戻[もど]る is godan, so る becomes られる. | 戻[もど]る termasuk godan, jadi る menjadi られる. | 戻[もど]る က godan မို့ る က られる ဖြစ်ပါတယ်။
      - order:
          先生[せんせい] は <次[つぎ] の / 駅[えき] / で / 降[お]りられます>。: The teacher is getting off at the next station. | Bapak Guru turun di stasiun berikutnya. | ဆရာ နောက်ဘူတာမှာ ဆင်းပါမယ်။
  honorific-o-kudasai:
    means: please (honorific) | silakan; mohon (hormat) | ကျေးဇူးပြု၍ …ပါ
    formation: お + ます stem + ください, ご + する noun + ください | お + dasar ます + ください, ご + kata benda する + ください | お + ます ဖြုတ်ပုံစံ + ください, ご + する နာမ် + ください
    explain: This is the respectful て ください of staff, notices and announcements. There is no て in it. | Ini bentuk hormat て ください, dipakai oleh pegawai dan dalam pengumuman. Di dalamnya tidak ada て. | ဝန်ထမ်းတွေနဲ့ ကြေညာချက်တွေမှာ သုံးတဲ့ て ください ရဲ့ ရိုသေပုံပါ။ て မပါပါဘူး။
    mistake:
      wrong: こちら で お 待[ま]って ください。
      right: こちら で お 待[ま]ち ください。
      why: After お, use the ます stem. | Sesudah お, pakai dasar ます. | お နောက်မှာ ます ဖြုတ်ပုံစံ သုံးပါ။
    neighbour:
      〜て ください: It is the everyday request. | Ini permintaan sehari-hari. | ဒါက နေ့စဉ်သုံး တောင်းဆိုပုံပါ။
    examples:
      - 少々[しょうしょう] <お 待[ま]ち ください>。: One moment, please. | Mohon tunggu sebentar. | ခေတ္တ စောင့်ပေးပါ။
      - どうぞ 会議室[かいぎしつ] に <お 入[はい]り ください>。: Please step into the meeting room. | Silakan masuk ke ruang rapat. | အစည်းအဝေးခန်းထဲ ကြွပါ။
      - 閉[し]まる ドア に <ご 注意[ちゅうい] ください>。: Please mind the closing doors. | Mohon berhati-hati, pintu akan menutup. | တံခါးပိတ်တာကို သတိပြုပါ။
    exercises:
      - choose:
          この スリッパ を お <使[つか]い> ください。: Please use these slippers. | Silakan pakai sandal ini. | ဒီဖိနပ်ကို အသုံးပြုပါ။
        wrong:
          使[つか]って: With お there is no て. | Dengan お tidak ada て. | お ပါရင် て မပါပါဘူး။
          使[つか]う: Use the ます stem. | Pakai dasar ます. | ます ဖြုတ်ပုံစံ သုံးပါ။
      - choose:
          エレベーター を <ご> 利用[りよう] ください。: Please use the lift. | Silakan gunakan lift. | ဓာတ်လှေကားကို အသုံးပြုပါ။
        wrong:
          お: 利用[りよう] takes ご. | 利用[りよう] memakai ご. | 利用[りよう] က ご ယူပါတယ်။
          に: に cannot follow を. | に tidak bisa mengikuti を. | を နောက်မှာ に မလိုက်ပါဘူး။
      - type:
          ここ に 住所[じゅうしょ] を お <書[か]き> ください。: Please write your address here. | Silakan tulis alamat di sini. | ဒီမှာ လိပ်စာ ရေးပေးပါ။
        from: 書[か]く
        why: Take ます off 書[か]きます. | Buang ます dari 書[か]きます. | 書[か]きます က ます ကို ဖြုတ်ပါ။
      - spot:
          いつ でも ご <相談[そうだん]> ください。: Please consult us at any time. | Silakan berkonsultasi kapan saja. | အချိန်မရွေး တိုင်ပင်ပါ။
        error: 相談[そうだん]します
        why: The noun goes straight before ください. | Kata bendanya langsung sebelum ください. | နာမ်ကို ください ရှေ့မှာ တိုက်ရိုက် ထားပါ။
  polite-prefixes:
    means: polite prefixes | awalan sopan | ယဉ်ကျေးမှုပြ ရှေ့ဆက်
    formation: お + native Japanese word, ご + Chinese-origin word | お + kata asli Jepang, ご + kata serapan Tionghoa | お + ဂျပန်မူရင်းစကားလုံး, ご + တရုတ်မှ ဆင်းသက်စကားလုံး
    explain: お or ご shows respect for the other person's things, and often does the work of “your”. Kun readings mostly take お and on readings ご, but everyday words such as 電話[でんわ] and 時間[じかん] take お. | お atau ご menghormati milik lawan bicara, sering setara dengan “Anda”. Bacaan kun umumnya memakai お dan bacaan on ご, tetapi kata sehari-hari seperti 電話[でんわ] dan 時間[じかん] memakai お. | お၊ ご က တစ်ဖက်လူနဲ့ ဆိုင်တာကို လေးစားမှု ပြပါတယ်။ kun အသံဆို お၊ on အသံဆို ご များပေမဲ့ 電話[でんわ]၊ 時間[じかん] လို နေ့စဉ်သုံးစကားတွေက お ယူပါတယ်။
    mistake:
      wrong: 私[わたし] の ご 家族[かぞく] は ヤンゴン に います。
      right: 私[わたし] の 家族[かぞく] は ヤンゴン に います。
      why: Do not honour your own family. | Keluarga sendiri tidak ditinggikan. | ကိုယ့်မိသားစုကို မမြှင့်ရပါဘူး။
    neighbour:
      お茶[ちゃ]・ご飯[はん]: Here the prefix is simply part of the word. | Di sini awalannya sudah menjadi bagian kata. | ဒီမှာတော့ ရှေ့ဆက်က စကားလုံးရဲ့ အစိတ်အပိုင်း ဖြစ်နေပါပြီ။
    slip: on-kun
    examples:
      - <お> 名前[なまえ] と <ご> 住所[じゅうしょ] を おねがいします。: Your name and address, please. | Mohon nama dan alamat Anda. | အမည်နဲ့ လိပ်စာ ပြောပေးပါ။
      - <ご> 両親[りょうしん] も 一緒[いっしょ]に いらっしゃいます か。: Are your parents coming with you? | Apakah orang tua Anda ikut datang? | မိဘနှစ်ပါးလည်း အတူ ကြွပါမလား။
      - 今[いま]、 <お> 時間[じかん] は よろしい です か。: Do you have a moment now? | Apakah Anda ada waktu sekarang? | အခု အချိန် ရပါသလား။
    exercises:
      - choose:
          <お> 荷物[にもつ] は こちら に どうぞ。: Please put your luggage here. | Barang Anda silakan ditaruh di sini. | ပစ္စည်းတွေကို ဒီမှာ ထားပါ။
        wrong:
          ご: 荷物[にもつ] takes お. | 荷物[にもつ] memakai お. | 荷物[にもつ] က お ယူပါတယ်။
          を: を is a particle and follows a noun. | を adalah partikel sesudah kata benda. | を က နာမ်နောက်မှာ ထားတဲ့ ဝိဘတ်ပါ။
      - choose:
          <ご 質問[しつもん]> は あります か。: Do you have any questions? | Apakah Anda ada pertanyaan? | မေးစရာ ရှိပါသလား။
        wrong:
          お 質問[しつもん]: This on-reading word takes ご. | Kata bacaan on ini memakai ご. | ဒီ on အသံစကားလုံးက ご ယူပါတယ်။
          質問[しつもん] ご: The prefix goes in front. | Awalan diletakkan di depan. | ရှေ့ဆက်ကို ရှေ့မှာ ထားရပါတယ်။
      - spot:
          <ご> 予約[よやく] は 何時[なんじ] から です か。: What time is your booking from? | Reservasi Anda mulai pukul berapa? | ဘွတ်ကင်က ဘယ်အချိန် စပါသလဲ။
        error: お
        why: 予約[よやく] has on readings and takes ご. | 予約[よやく] berbacaan on dan memakai ご. | 予約[よやく] က on အသံမို့ ご ယူပါတယ်။
      - spot:
          <お> 国[くに] は どちら です か。: Which country are you from? | Anda dari negara mana? | ဘယ်နိုင်ငံကပါလဲ။
        error: ご
        why: 国[くに] is a native word and takes お. | 国[くに] kata asli Jepang dan memakai お. | 国[くに] က ဂျပန်မူရင်းစကားမို့ お ယူပါတယ်။
  te-kudasaru:
    means: kindly does for me | berkenan melakukan untuk saya | ကိုယ့်အတွက် လုပ်ပေးတယ် (ရိုသေပုံ)
    formation: person が + て-form + くださる | orang が + bentuk て + くださる | လူ が + て ပုံစံ + くださる
    explain: This is the honorific of て くれる. The respected person is the subject, and the polite form is くださいます. | Ini bentuk hormat て くれる. Orang yang dihormati menjadi subjek, dan bentuk sopannya くださいます. | て くれる ရဲ့ ရိုသေပုံပါ။ လေးစားရသူက ကတ္တားဖြစ်ပြီး ます ပုံစံက くださいます ပါ။
    mistake:
      wrong: 私[わたし] は 先生[せんせい] を 手伝[てつだ]って くださいました。
      right: 先生[せんせい] が 私[わたし] を 手伝[てつだ]って くださいました。
      why: The favour must come towards you. | Kebaikannya harus mengarah kepada Anda. | အကူအညီက ကိုယ့်ဆီ လာရပါမယ်။
    neighbour:
      〜て いただく: There you are the subject and the helper takes に. | Di situ Anda subjeknya dan penolong memakai に. | အဲဒီမှာ ကိုယ်က ကတ္တားဖြစ်ပြီး ကူညီသူက に ယူပါတယ်။
    examples:
      - 課長[かちょう] が 駅[えき] まで 送[おく]っ<て くださいました>。: The section chief kindly took me to the station. | Kepala seksi berkenan mengantar saya ke stasiun. | ဌာနစုမှူးက ဘူတာအထိ လိုက်ပို့ပေးပါတယ်။
      - 先生[せんせい] は いつも 丁寧[ていねい] に 教[おし]え<て くださいます>。: My teacher always teaches me with care. | Guru saya selalu mengajari dengan teliti. | ဆရာက အမြဲ သေသေချာချာ သင်ပေးပါတယ်။
      - 遠[とお]く から 来[き]<て くださって>、 ありがとうございます。: Thank you for coming so far. | Terima kasih sudah berkenan datang dari jauh. | အဝေးကြီးက လာပေးလို့ ကျေးဇူးတင်ပါတယ်။
    exercises:
      - choose:
          社長[しゃちょう] が 私[わたし] の 料理[りょうり] を 褒[ほ]めて <くださいました>。: The president kindly praised my cooking. | Bapak Direktur berkenan memuji masakan saya. | ဥက္ကဋ္ဌက ကျွန်တော့်လက်ရာကို ချီးကျူးပေးပါတယ်။
        wrong:
          いただきました: With いただく the president would take に. | Dengan いただく, direktur memakai に. | いただく ဆို ဥက္ကဋ္ဌမှာ に သုံးရပါမယ်။
          あげました: あげる is never towards you. | あげる tidak pernah mengarah kepada Anda. | あげる က ကိုယ့်ဆီ မလာပါဘူး။
      - choose:
          部長[ぶちょう] <が> かさ を 貸[か]して くださいました。: The department head kindly lent me an umbrella. | Kepala departemen berkenan meminjami saya payung. | ဌာနမှူးက ထီး ငှားပေးပါတယ်။
        wrong:
          に: The lender is the subject here. | Di sini yang meminjamkan adalah subjek. | ဒီမှာ ငှားပေးသူက ကတ္တားပါ။
          を: を marks the umbrella. | を menandai payungnya. | を က ထီးကို ပြပါတယ်။
      - type:
          先生[せんせい] が 手紙[てがみ] を <読[よ]んで> くださいました。: My teacher kindly read my letter. | Guru saya berkenan membaca surat saya. | ဆရာက စာကို ဖတ်ပေးပါတယ်။
        from: 読[よ]む
        also: およみ
        why: む becomes んで. | む menjadi んで. | む က んで ဖြစ်ပါတယ်။
      - order:
          奥[おく]さん が <お茶[ちゃ] / を / 出[だ]して / くださいました>。: His wife kindly served us tea. | Istri beliau berkenan menyuguhkan teh. | သူ့ဇနီးက ရေနွေးကြမ်း တိုက်ပါတယ်။
  te-itadaku:
    means: have someone kindly do | dibantu oleh orang yang dihormati | လုပ်ပေးတာကို ရတယ် (နှိမ့်ချပုံ)
    formation: person に + て-form + いただく | orang に + bentuk て + いただく | လူ に + て ပုံစံ + いただく
    explain: This is the humble form of て もらう. You are the subject, and the respected person who helps takes に. | Ini bentuk merendah て もらう. Anda subjeknya, dan orang terhormat yang menolong memakai に, seperti “oleh”. | て もらう ရဲ့ နှိမ့်ချပုံပါ။ ကိုယ်က ကတ္တားဖြစ်ပြီး ကူညီပေးတဲ့ လေးစားရသူကို に နဲ့ ပြပါတယ်။
    mistake:
      wrong: 私[わたし] は 先生[せんせい] を 漢字[かんじ] を 教[おし]えて いただきました。
      right: 私[わたし] は 先生[せんせい] に 漢字[かんじ] を 教[おし]えて いただきました。
      why: The helper takes に. | Penolong memakai に. | ကူညီသူက に ယူပါတယ်။
    neighbour:
      〜て くださる: There the helper is the subject. | Di situ penolonglah subjeknya. | အဲဒီမှာ ကူညီသူက ကတ္တားပါ။
    slip: particle
    examples:
      - 課長[かちょう] に メール の 敬語[けいご] を 直[なお]し<て いただきました>。: I had the section chief correct the honorifics in my email. | Bahasa hormat di email saya diperbaiki oleh kepala seksi. | အီးမေးလ်ထဲက ရိုသေစကားကို ဌာနစုမှူးက ပြင်ပေးခဲ့ပါတယ်။
      - 社員[しゃいん] の 方[かた] に 工場[こうじょう] を 案内[あんない]し<て いただきました>。: We were kindly shown round the factory by one of the staff. | Kami dipandu keliling pabrik oleh seorang pegawai. | ဝန်ထမ်းတစ်ဦးက စက်ရုံကို လိုက်ပြပေးပါတယ်။
      - この 資料[しりょう] を 見[み]<て いただきたい> んです が。: I would like you to look at these papers. | Saya ingin Anda berkenan melihat materi ini. | ဒီစာရွက်တွေကို ကြည့်ပေးစေချင်လို့ပါ။
    exercises:
      - choose:
          私[わたし] は 部長[ぶちょう] に 手伝[てつだ]って <いただきました>。: I was kindly helped by the department head. | Saya dibantu oleh kepala departemen. | ကျွန်တော် ဌာနမှူးရဲ့ အကူအညီ ရခဲ့ပါတယ်။
        wrong:
          くださいました: You cannot be the subject of くださる. | Anda tidak bisa menjadi subjek くださる. | ကိုယ်က くださる ရဲ့ ကတ္တား မဖြစ်နိုင်ပါဘူး။
          あげました: This would make you the helper. | Ini menjadikan Anda penolongnya. | ဒါဆို ကိုယ်က ကူညီသူ ဖြစ်သွားပါမယ်။
      - choose:
          私[わたし] は 先生[せんせい] <に> 本[ほん] を 選[えら]んで いただきました。: I had my teacher choose a book for me. | Saya dipilihkan buku oleh guru. | ကျွန်မအတွက် ဆရာက စာအုပ် ရွေးပေးခဲ့ပါတယ်။
        wrong:
          を: を marks the book. | を menandai bukunya. | を က စာအုပ်ကို ပြပါတယ်။
          へ: へ marks a direction. | へ menandai arah. | へ က ဦးတည်ရာကို ပြပါတယ်။
      - type:
          お客[きゃく]さん に 少[すこ]し <待[ま]って> いただきました。: We had the customer wait a little. | Kami meminta pelanggan menunggu sebentar. | ဖောက်သည်ကို ခဏ စောင့်ခိုင်းခဲ့ရပါတယ်။
        from: 待[ま]つ
        also: おまち
        why: つ becomes って. | つ menjadi って. | つ က って ဖြစ်ပါတယ်။
      - order:
          社長[しゃちょう] に <写真[しゃしん] / を / 撮[と]って / いただきました>。: The president kindly took our photo. | Kami difotokan oleh Bapak Direktur. | ဥက္ကဋ္ဌက ဓာတ်ပုံ ရိုက်ပေးပါတယ်။
passages:
  visit:
    title: The president's visit | Kunjungan direktur | ဥက္ကဋ္ဌ လာရောက်မည်
    lines:
      - ¶ 社員[しゃいん] の 皆[みな]さん、 再来週[さらいしゅう] の 火曜日[かようび] に 社長[しゃちょう] が 工場[こうじょう] に いらっしゃいます。: To all staff, the president is visiting the factory on Tuesday of the week after next. | Para pegawai, Bapak Direktur datang ke pabrik hari Selasa dua minggu lagi. | ဝန်ထမ်းများခင်ဗျာ၊ နောက်နှစ်ပတ် အင်္ဂါနေ့မှာ ဥက္ကဋ္ဌ စက်ရုံကို ကြွပါမယ်။
      - 午前[ごぜん] は 作業[さぎょう] を ご覧[らん]になり、 昼[ひる] は 食堂[しょくどう] で 新[あたら]しい べんとう を 召[め]し上[あ]がります。: In the morning he will watch the work, and at noon he will eat our new boxed lunch in the canteen. | Pagi beliau melihat pekerjaan, dan siang menyantap bento baru di kantin. | မနက်မှာ လုပ်ငန်းကို ကြည့်ရှုပြီး နေ့လယ်မှာ စားသောက်ခန်းမှာ ထမင်းဘူးအသစ် သုံးဆောင်ပါမယ်။
      - 午後[ごご] は 会議室[かいぎしつ] で 若[わか]い 社員[しゃいん] と お 話[はな]し に なります。: In the afternoon he will talk with young staff in the meeting room. | Sorenya beliau berbincang dengan pegawai muda di ruang rapat. | မွန်းလွဲမှာ အစည်းအဝေးခန်းမှာ လူငယ်ဝန်ထမ်းတွေနဲ့ စကားပြောပါမယ်။
      - ¶ 社長[しゃちょう] は いつも の 工場[こうじょう] が 見[み]たい と おっしゃって います から、 スーツ は 要[い]りません。: He says he wants to see the factory as it usually is, so suits are not needed. | Beliau ingin melihat pabrik seperti biasanya, jadi tidak perlu jas. | ပုံမှန်အတိုင်း မြင်ချင်တယ်လို့ ဆိုထားလို့ ဝတ်စုံပြည့် မလိုပါဘူး။
      - 会議[かいぎ] に 出[で]たい 方[かた] は、 金曜日[きんようび] までに 課長[かちょう] に ご 連絡[れんらく] ください。: If you wish to join the meeting, contact the section chief by Friday. | Yang ingin ikut rapat, mohon hubungi kepala seksi paling lambat Jumat. | အစည်းအဝေး တက်လိုသူများ သောကြာနေ့ နောက်ဆုံးထားပြီး ဌာနစုမှူးကို အကြောင်းကြားပါ။
    questions:
      - ask: What will the president do in the afternoon? | Apa yang dilakukan direktur pada sore hari? | ဥက္ကဋ္ဌ မွန်းလွဲမှာ ဘာလုပ်မလဲ။
        right: 社員[しゃいん] と 話[はな]す
        wrong:
          - 作業[さぎょう] を 見[み]る
          - べんとう を 作[つく]る
        evidence: 3
      - ask: What must you do to join the meeting? | Apa yang harus dilakukan untuk ikut rapat? | အစည်းအဝေး တက်ဖို့ ဘာလုပ်ရမလဲ။
        right: 課長[かちょう] に 知[し]らせる
        wrong:
          - 社長[しゃちょう] に 知[し]らせる
          - スーツ を 用意[ようい]する
        evidence: 5
  diary:
    title: Emma's diary | Buku harian Emma | အမ်မာရဲ့ ဒိုင်ယာရီ
    lines:
      - ¶ 日曜日[にちようび]、 初[はじ]めて 部長[ぶちょう] の お宅[たく] を 訪[たず]ねました。: On Sunday I visited my department head's home for the first time. | Hari Minggu, saya pertama kali mengunjungi kediaman kepala departemen. | တနင်္ဂနွေနေ့က ဌာနမှူးအိမ်ကို ပထမဆုံး သွားလည်ခဲ့ပါတယ်။
      - 失礼[しつれい] が ない ように、 前[まえ] の 晩[ばん] に 敬語[けいご] を 練習[れんしゅう]して おきました。: So as not to be rude, I had practised honorifics the night before. | Supaya tetap sopan, malam sebelumnya saya berlatih bahasa hormat. | မရိုင်းမိအောင် အရင်ညက ရိုသေစကား ကြိုလေ့ကျင့်ထားပါတယ်။
      - 奥[おく]さん が すし を 作[つく]って くださって、 部長[ぶちょう] には 山[やま] の 写真[しゃしん] を 見[み]せて いただきました。: His wife made sushi for us, and he showed me his mountain photos. | Istrinya membuatkan sushi, dan beliau memperlihatkan foto gunung. | သူ့ဇနီးက ဆူရှီ လုပ်ကျွေးပြီး ဌာနမှူးက တောင်ဓာတ်ပုံတွေ ပြပေးပါတယ်။
      - ¶ 三歳[さんさい] の お子[こ]さん に お土産[みやげ] の おかし を 渡[わた]す 時[とき]、 「どうぞ 召[め]し上[あ]がって ください」 と 言[い]って しまいました。: Handing their three-year-old the sweets I had brought, I found myself saying, “Pray partake.” | Saat memberikan kue oleh-oleh kepada anaknya yang berumur tiga tahun, saya telanjur berkata, “Silakan bersantap.” | သုံးနှစ်ကလေးကို လက်ဆောင်မုန့် ပေးတုန်း “သုံးဆောင်ပါ” လို့ ပြောမိပါတယ်။
      - 部長[ぶちょう] は 笑[わら]って、 「うち では 息子[むすこ] が 社長[しゃちょう] だ から、 それ で いい よ」 と おっしゃいました。: He laughed and said, “In our house my son is the president, so that's quite right.” | Beliau tertawa dan berkata, “Di rumah ini dialah direkturnya, jadi itu sudah benar.” | ဌာနမှူးက ရယ်ပြီး “အိမ်မှာ သားက ဥက္ကဋ္ဌမို့ အဲဒါ မှန်ပါတယ်” လို့ ပြောပါတယ်။
    questions:
      - ask: What did Emma do the night before? | Apa yang dilakukan Emma malam sebelumnya? | အမ်မာ အရင်ညက ဘာလုပ်ခဲ့သလဲ။
        right: 敬語[けいご] の 練習[れんしゅう] を した
        wrong:
          - すし の 準備[じゅんび] を した
          - 山[やま] の 写真[しゃしん] を 見[み]た
        evidence: 2
      - ask: Whom did her boss call the president? | Siapa yang disebut direktur oleh atasannya? | ဌာနမှူးက ဘယ်သူ့ကို ဥက္ကဋ္ဌလို့ ခေါ်သလဲ။
        right: お子[こ]さん
        wrong:
          - 奥[おく]さん
          - エマ さん
        evidence: 5
dialogues:
  reception:
    title: An early visitor | Tamu yang datang awal | စောရောက်တဲ့ ဧည့်သည်
    scene: office
    lines:
      - (man) すみません。 部長[ぶちょう] は いらっしゃいます か。 二時[にじ] の 約束[やくそく] な んです が。: Excuse me. Is the department head in? I have an appointment at two. | Permisi. Apakah kepala departemen ada? Saya ada janji pukul dua. | ဌာနမှူး ရှိပါသလား။ နှစ်နာရီ ချိန်းထားလို့ပါ။
      - (emma) ようこそ いらっしゃいました。 失礼[しつれい] です が、 お 名前[なまえ] は？: Welcome. May I have your name? | Selamat datang. Maaf, nama Anda? | ကြိုဆိုပါတယ်။ စိတ်မရှိပါနဲ့၊ အမည်လေး သိပါရစေ။
      - (man) これ が 私[わたし] の 名刺[めいし] です。 大阪[おおさか] から 出張[しゅっちょう] で 来[き]ました。: Here is my card. I'm here on business from Osaka. | Ini kartu nama saya. Saya dinas dari Osaka. | ဒါ ကျွန်တော့်လိပ်စာကတ်ပါ။ အိုဆာကာက အလုပ်ခရီး လာတာပါ။
      - (emma) 少々[しょうしょう] お 待[ま]ち ください。 スケジュール では 三時[さんじ] から です ね。: One moment, please. The schedule says three o'clock. | Mohon tunggu sebentar. Di jadwal tertulis pukul tiga. | ခေတ္တ စောင့်ပေးပါ။ အချိန်ဇယားအရ သုံးနာရီမှာ စတာပါ။
      - (man) あっ、 私[わたし] が 間違[まちが]えました。 どこか で 待[ま]って も よろしい です か。: Oh, my mistake. May I wait somewhere? | Ah, saya yang salah. Bolehkah saya menunggu di suatu tempat? | ဟာ၊ ကျွန်တော် မှားတာပါ။ တစ်နေရာမှာ စောင့်လို့ ရပါသလား။
      - (emma) 会議室[かいぎしつ] を お 使[つか]い ください。 それに、 今日[きょう] は 屋上[おくじょう] から 富士山[ふじさん] が 見[み]えます よ。: Please use the meeting room. And you can see Mount Fuji from the roof today. | Silakan pakai ruang rapat. Selain itu, hari ini Gunung Fuji terlihat dari atap. | အစည်းအဝေးခန်းကို သုံးပါ။ ဒါ့အပြင် ဒီနေ့ ခေါင်မိုးထပ်က ဖူဂျီတောင် မြင်ရပါတယ်။
      - (man) じゃあ、 山[やま] を 見[み] に 行[い]きます。 間違[まちが]えて よかった です。: Then I'll go and see the mountain. I'm glad I got it wrong. | Kalau begitu, saya mau melihat gunungnya. Untung saya salah. | ဒါဆို တောင် သွားကြည့်မယ်။ မှားတာ ကောင်းသွားတာပေါ့။
    questions:
      - ask: When is the appointment really? | Pukul berapa janji yang sebenarnya? | တကယ်ချိန်းထားတာ ဘယ်အချိန်လဲ။
        right: 三時[さんじ]
        wrong:
          - 二時[にじ]
          - 一時[いちじ]
        evidence: 4
      - ask: Where will the visitor go now? | Ke mana tamu itu akan pergi sekarang? | ဧည့်သည် အခု ဘယ်သွားမလဲ။
        right: 屋上[おくじょう]
        wrong:
          - 会議室[かいぎしつ]
          - 喫茶店[きっさてん]
        evidence: 7
  guest:
    title: Mr Aoki's guest | Tamu Pak Aoki | ဦးအာအိုကိရဲ့ ဧည့်သည်
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 お客[きゃく]さん が いらっしゃいました よ。: Mr Aoki, you have a visitor. | Pak Aoki, ada tamu datang. | ဦးအာအိုကိ၊ ဧည့်သည် ရောက်နေပါတယ်။
      - (aoki) おや、 どなた かな。: Well now, who could it be? | Lho, siapa, ya? | အလို၊ ဘယ်သူပါလိမ့်။
      - (ani) スーツ を 着[き]た 方[かた] です。 東京[とうきょう] の 会社[かいしゃ] の 社長[しゃちょう] だ そう です。 ご存[ぞん]じ です か。: A gentleman in a suit. I hear he's the president of a Tokyo company. Do you know him? | Seorang bapak berjas. Katanya direktur perusahaan di Tokyo. Bapak kenal? | ဝတ်စုံပြည့်နဲ့ ပုဂ္ဂိုလ်ပါ။ တိုကျိုကုမ္ပဏီက ဥက္ကဋ္ဌတဲ့။ သိပါသလား။
      - (aoki) そんな 偉[えら]い 人[ひと] は 知[し]らない なあ。: I don't know anyone so grand. | Saya tidak kenal orang sehebat itu. | ဒီလောက် ကြီးကျယ်တဲ့လူ မသိပါဘူး။
      - (ani) 子供[こども] の 頃[ころ]、 富士山[ふじさん] で 助[たす]けて いただいた と おっしゃって います。: He says you rescued him on Mount Fuji when he was a child. | Katanya waktu kecil beliau ditolong Bapak di Gunung Fuji. | ငယ်ငယ်က ဖူဂျီတောင်မှာ ဦး ကယ်ပေးခဲ့တယ်လို့ ပြောပါတယ်။
      - (aoki) ああ、 靴[くつ] を なくして 泣[な]いて いた 男[おとこ]の子[こ] か。: Ah, the boy who was crying because he'd lost a shoe. | Oh, anak laki-laki yang menangis karena sepatunya hilang itu. | ဪ၊ ဖိနပ်ပျောက်လို့ ငိုနေတဲ့ ကောင်လေးကိုး။
      - (ani) お 部屋[へや] で お 会[あ]い に なります か。: Will you see him in your room? | Bapak mau menemuinya di kamar? | အခန်းထဲမှာ တွေ့ပါမလား။
      - (aoki) いや、 庭[にわ] に しよう。 山[やま] が 見[み]える から ね。: No, let's use the garden. You can see the mountain from there. | Tidak, di taman saja. Dari sana gunungnya terlihat. | ဟင့်အင်း၊ ခြံထဲမှာ တွေ့မယ်။ တောင်ကို မြင်ရလို့လေ။
    questions:
      - ask: Who is the visitor? | Siapa tamu itu? | ဧည့်သည်က ဘယ်သူလဲ။
        right: 昔[むかし] 山[やま] で 助[たす]けた 人[ひと]
        wrong:
          - 昔[むかし] 靴[くつ] を くれた 人[ひと]
          - 昔[むかし] 東京[とうきょう] で 会[あ]った 人[ひと]
        evidence: 5
      - ask: Where will they meet? | Di mana mereka akan bertemu? | ဘယ်မှာ တွေ့ကြမလဲ။
        right: 庭[にわ]
        wrong:
          - 部屋[へや]
          - 玄関[げんかん]
        evidence: 8
checked: 方[かた]
