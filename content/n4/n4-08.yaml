words:
  注意:
    - caution; warning | kewaspadaan; teguran | သတိပြုခြင်း
    - 道[みち] を 渡[わた]る 時[とき] は 車[くるま] に 注意[ちゅうい]して ください。: Watch out for cars when you cross. | Waspadai mobil saat menyeberang. | လမ်းကူးရင် ကားကို သတိပြုပါ။
  触る:
    - to touch | menyentuh | ထိတယ်
    - 熱[あつ]い 鍋[なべ] に 触[さわ]らないで ください。: Don't touch the hot pot. | Jangan menyentuh panci panas. | အိုးပူကို မထိပါနဲ့။
  危険:
    - hazardous | berbahaya (resmi) | အန္တရာယ်များတဲ့
    - この 川[かわ] で 泳[およ]ぐ の は 危険[きけん] です。: Swimming in this river is dangerous. | Berenang di sungai ini berbahaya. | ဒီမြစ်မှာ ရေကူးတာ အန္တရာယ်များပါတယ်။
  規則:
    - rule | peraturan | စည်းကမ်း
    - 寮[りょう] の 規則[きそく] で、 十時[じゅうじ] までに 帰[かえ]ります。: Under the dormitory rules, I'm back by ten. | Sesuai peraturan asrama, saya pulang sebelum pukul sepuluh. | အဆောင်စည်းကမ်းအရ ဆယ်နာရီအမီ ပြန်ပါတယ်။
  絶対:
    - absolutely | mutlak; pokoknya | လုံးဝ (ဧကန်)
    - お酒[さけ] を 飲[の]んだら、 絶対[ぜったい] に 運転[うんてん]しません。: If I've been drinking, I absolutely never drive. | Kalau sudah minum alkohol, saya sama sekali tidak akan mengemudi. | အရက်သောက်ထားရင် လုံးဝ ကားမမောင်းပါဘူး။
  禁止:
    - prohibition | larangan | တားမြစ်ခြင်း
    - この 公園[こうえん] では 野球[やきゅう] は 禁止[きんし] です。: Baseball is banned in this park. | Bisbol dilarang di taman ini. | ဒီပန်းခြံမှာ ဘေ့စ်ဘော ကစားတာ တားမြစ်ထားပါတယ်။
  守る:
    - to keep (a rule); to protect | menaati; melindungi | လိုက်နာတယ်; ကာကွယ်တယ်
    - 彼[かれ] は 必[かなら]ず 約束[やくそく] を 守[まも]ります。: He always keeps his promises. | Dia selalu menepati janji. | သူက ကတိ အမြဲ တည်ပါတယ်။
  場合:
    - case; situation | kasus; keadaan | အခြေအနေ၊ အခါ
    - 雨[あめ] の 場合[ばあい]、 試合[しあい] は ありません。: In case of rain, there is no match. | Apabila hujan, tidak ada pertandingan. | မိုးရွာခဲ့ရင် ပွဲ မရှိပါဘူး။
  手袋:
    - gloves | sarung tangan | လက်အိတ်
    - 手[て] が 冷[つめ]たい ので、 手袋[てぶくろ] を します。: My hands are cold, so I put on gloves. | Tangan saya dingin, jadi saya pakai sarung tangan. | လက်အေးလို့ လက်အိတ် စွပ်ပါတယ်။
  しっかり:
    - firmly | erat; kuat-kuat | မြဲမြဲ
    - 落[お]とさない ように、 しっかり 持[も]って ください。: Hold it firmly so you don't drop it. | Pegang erat supaya tidak jatuh. | မကျအောင် မြဲမြဲ ကိုင်ပါ။
  火事:
    - a fire (disaster) | kebakaran | မီးလောင်မှု
    - 火事[かじ] の 原因[げんいん] は たばこ でした。: The fire was caused by a cigarette. | Penyebab kebakaran adalah rokok. | မီးလောင်တာ ဆေးလိပ်ကြောင့်ပါ။
  逃げる:
    - to run away | melarikan diri | ထွက်ပြေးတယ်
    - 犬[いぬ] を 見[み]て、 ねこ が 逃[に]げました。: The cat saw the dog and ran away. | Melihat anjing, kucing itu kabur. | ခွေးမြင်တော့ ကြောင် ထွက်ပြေးပါတယ်။
  説明:
    - explanation | penjelasan | ရှင်းပြချက်
    - 機械[きかい] の 使[つか]い方[かた] を 説明[せつめい]します。: I'll explain how to use the machine. | Saya jelaskan cara memakai mesin. | စက်သုံးနည်းကို ရှင်းပြပါမယ်။
  厳しい:
    - strict | tegas; ketat | တင်းကျပ်တဲ့
    - 石川[いしかわ] さん は 遅刻[ちこく] に 厳[きび]しい です。: Mr Ishikawa is strict about lateness. | Pak Ishikawa tegas soal keterlambatan. | အီရှိကာဝါဆန်းက နောက်ကျတာနဲ့ ပတ်သက်ရင် စည်းကမ်းတင်းကျပ်ပါတယ်။
  ヘルメット:
    - helmet | helm | ဟဲလ်မက်ဦးထုပ်
    - バイク に 乗[の]る 時[とき] は ヘルメット を かぶります。: I wear a helmet on a motorbike. | Saya memakai helm saat naik motor. | ဆိုင်ကယ်စီးရင် ဟဲလ်မက် ဆောင်းပါတယ်။
  確認:
    - checking; confirmation | memastikan | အတည်ပြုခြင်း
    - 名前[なまえ] が 正[ただ]しい かどうか 確認[かくにん]して ください。: Please check that your name is correct. | Pastikan namanya benar. | နာမည် မှန်မမှန် စစ်ပေးပါ။
  回す:
    - to turn (something) | memutar | လှည့်တယ်
    - かぎ を 右[みぎ] に 回[まわ]して ください。: Turn the key to the right. | Putar kuncinya ke kanan. | သော့ကို ညာဘက် လှည့်ပါ။
  非常口:
    - emergency exit | pintu darurat | အရေးပေါ်ထွက်ပေါက်
    - 火事[かじ] の 時[とき] は 非常口[ひじょうぐち] から 出[で]ます。: In a fire, leave by the emergency exit. | Saat kebakaran, keluar lewat pintu darurat. | မီးလောင်ရင် အရေးပေါ်ထွက်ပေါက်က ထွက်ရပါတယ်။
  力:
    - strength | tenaga | ခွန်အား
    - 兄[あに] は 力[ちから] が 強[つよ]くて、 冷蔵庫[れいぞうこ] も 運[はこ]べます。: My brother is so strong he can carry a fridge. | Tenaga Kakak kuat, kulkas pun terangkat. | အစ်ကိုက အားကြီးလို့ ရေခဲသေတ္တာတောင် သယ်နိုင်ပါတယ်။
  ちゃんと:
    - properly | dengan benar | သေသေချာချာ
    - 朝[あさ]ご飯[はん] を ちゃんと 食[た]べて います か。: Are you eating breakfast properly? | Apakah Anda sarapan dengan baik? | မနက်စာ သေသေချာချာ စားရဲ့လား။
  作業:
    - task; manual work | pengerjaan | လုပ်ငန်းဆောင်တာ
    - べんとう を 箱[はこ] に 入[い]れる 作業[さぎょう] は 簡単[かんたん] です。: Packing the lunches into boxes is an easy task. | Pekerjaan memasukkan bekal ke kardus itu mudah. | ထမင်းဘူး ပုံးထဲထည့်တဲ့ အလုပ်က လွယ်ပါတယ်။
  滑る:
    - to slip | terpeleset; licin | ချော်တယ်
    - 雪[ゆき] の 道[みち] で 滑[すべ]りました。: I slipped on the snowy road. | Saya terpeleset di jalan bersalju. | နှင်းလမ်းမှာ ချော်သွားပါတယ်။
  火:
    - fire; flame | api | မီး
    - お湯[ゆ] が 沸[わ]いたら、 火[ひ] を 消[け]して ください。: Turn off the flame when the water boils. | Matikan api setelah air mendidih. | ရေဆူရင် မီးပိတ်ပါ။
  知らせる:
    - to let know | memberi tahu | အသိပေးတယ်
    - 新[あたら]しい 住所[じゅうしょ] を 会社[かいしゃ] に 知[し]らせました。: I let the company know my new address. | Saya memberitahukan alamat baru ke kantor. | လိပ်စာသစ်ကို ကုမ္ပဏီကို အသိပေးခဲ့ပါတယ်။
  周り:
    - surroundings | sekeliling | ပတ်ပတ်လည်
    - 池[いけ] の 周[まわ]り を 散歩[さんぽ]しました。: I took a walk around the pond. | Saya berjalan-jalan di sekeliling kolam. | ရေကန်ပတ်လည်မှာ လမ်းလျှောက်ခဲ့ပါတယ်။
  煙:
    - smoke | asap | မီးခိုး
    - たばこ の 煙[けむり] で せき が 出[で]ます。: Cigarette smoke makes me cough. | Asap rokok membuat saya batuk. | ဆေးလိပ်မီးခိုးကြောင့် ချောင်းဆိုးပါတယ်။
  下げる:
    - to lower | menurunkan | နှိမ့်တယ်
    - 頭[あたま] を 下[さ]げて、 あいさつします。: I lower my head in greeting. | Saya menundukkan kepala untuk memberi salam. | ခေါင်းငုံ့ပြီး နှုတ်ဆက်ပါတယ်။
  失敗:
    - failure; blunder | kegagalan | မအောင်မြင်မှု
    - 失敗[しっぱい]して も、 また やって みます。: Even if I fail, I'll try again. | Meski gagal, saya akan mencoba lagi. | မအောင်မြင်လည်း ထပ်လုပ်ကြည့်ပါမယ်။
  禁煙:
    - no smoking | dilarang merokok | ဆေးလိပ်မသောက်ရ
    - ここ は 禁煙[きんえん] です。 外[そと] で 吸[す]って ください。: This is a no-smoking area. Please smoke outside. | Di sini dilarang merokok. Silakan di luar. | ဒီမှာ ဆေးလိပ်မသောက်ရပါ။ အပြင်မှာ သောက်ပါ။
  決して:
    - never; by no means | sekali-kali tidak | ဘယ်သောအခါမှ (မ…)
    - 皆[みな]さん の こと は 決[けっ]して 忘[わす]れません。: I will never forget you all. | Saya tidak akan pernah melupakan kalian. | အားလုံးကို ဘယ်တော့မှ မမေ့ပါဘူး။
  やけど:
    - a burn | luka bakar | အပူလောင်ဒဏ်ရာ
    - 熱[あつ]い 油[あぶら] で 指[ゆび] に やけど を しました。: I burnt my finger with hot oil. | Jari saya melepuh kena minyak panas. | ဆီပူနဲ့ လက်ချောင်း အပူလောင်ပါတယ်။
  動かす:
    - to move (something) | menggerakkan | ရွှေ့တယ်; လည်ပတ်စေတယ်
    - 掃除[そうじ] の ため に ベッド を 動[うご]かしました。: I moved the bed to clean. | Saya menggeser ranjang untuk bersih-bersih. | သန့်ရှင်းရေးအတွက် ခုတင်ကို ရွှေ့ခဲ့ပါတယ်။
  線:
    - line | garis | မျဉ်း
    - 黄色[きいろ]い 線[せん] の 後[うし]ろ で 待[ま]って ください。: Please wait behind the yellow line. | Tunggulah di belakang garis kuning. | မျဉ်းဝါနောက်မှာ စောင့်ပါ။
  集まる:
    - to gather | berkumpul | စုဝေးတယ်
    - 八時[はちじ] に みんな 食堂[しょくどう] に 集[あつ]まります。: Everyone gathers in the canteen at eight. | Pukul delapan semua berkumpul di kantin. | ရှစ်နာရီမှာ အားလုံး စားသောက်ခန်းမှာ စုကြပါတယ်။
  マーク:
    - symbol; mark | tanda; lambang | သင်္ကေတ
    - ドア に 車[くるま]いす の マーク が あります。: There's a wheelchair symbol on the door. | Di pintu ada tanda kursi roda. | တံခါးမှာ ဘီးတပ်ကုလားထိုင် သင်္ကေတ ရှိပါတယ်။
kanji:
  注:
    - pour | tuang | လောင်းထည့်
    - Bring <water> to the <master> and <pour> it with care. | Bawa <air> untuk sang <tuan>, lalu <tuang> hati-hati. | <ရေ> ကို <သခင်> ရဲ့ ခွက်ထဲ သတိနဲ့ <လောင်းထည့်> ပါ။
  止:
    - stop | berhenti | ရပ်
    - A guard stands on the line with one arm out to make you <stop>. | Penjaga di garis merentangkan tangan agar kamu <berhenti>. | အစောင့်က မျဉ်းပေါ်မှာ လက်ဆန့်ပြီး <ရပ်> ခိုင်းပါတယ်။
  明:
    - bright | terang | လင်း
    - With <sun> and <moon> side by side, the sky is <bright>. | <Matahari> dan <bulan> berdampingan, langit pun <terang>. | <နေ> နဲ့ <လ> ယှဉ်ထွက်တော့ ကောင်းကင် <လင်း> ပါတယ်။
  回:
    - turn; times | putar; kali | လှည့်; ကြိမ်
    - In its <enclosure>, a puppy chases its tail with open <mouth>, <turn> after turn. | Di dalam <pagar keliling>, <mulut> anjing mengejar ekornya, <putar> terus. | <ခြံဝင်း> ထဲမှာ ခွေးလေးက <ပါးစပ်> နဲ့ အမြီးကို <လှည့်> ကိုက်နေပါတယ်။
  力:
    - power | tenaga | အား
    - A bent arm flexes to show its <power>. | Lengan ditekuk memamerkan <tenaga>. | လက်မောင်းကွေးပြီး <အား> ပြနေပါတယ်။
  作:
    - make | buat | ပြုလုပ်
    - A <person> takes an <adze> to a log to <make> a boat. | <Orang> itu memegang <beliung>. Perahulah yang ia <buat>. | <လူ> က <ပဲခွပ်> နဲ့ လှေ <ပြုလုပ်> ပါတယ်။
  業:
    - business | usaha | လုပ်ငန်း
    - A <seedbed>, a <sheep> and a fruit <tree> are enough to start a <business>. | <Persemaian>, <domba>, dan <pohon> buah cukup untuk memulai <usaha>. | <ပျိုးခင်း>၊ <သိုး> နဲ့ <သစ်ပင်> ရှိရင် <လုပ်ငန်း> စနိုင်ပါပြီ။
  知:
    - know | tahu | သိ
    - The answer flies like an <arrow> from your <mouth> when you <know>. | Jawaban melesat bagai <panah> dari <mulut> orang yang <tahu>. | အဖြေက <မြား> လို <ပါးစပ်> က ထွက်လာတာ <သိ> လို့ပါ။
  働:
    - work | bekerja | အလုပ်လုပ်
    - A <person> on the <move> all day is at <work>. | <Orang> yang <bergerak> seharian sedang <bekerja>. | <လူ> က တစ်နေကုန် <လှုပ်ရှား> ပြီး <အလုပ်လုပ်> ပါတယ်။
grammar:
  imperative-form:
    means: do it! (an order) | lakukan! (perintah) | …စမ်း (အမိန့်)
    formation: 止[と]まる → 止[と]まれ, 逃[に]げる → 逃[に]げろ, する → しろ, 来[く]る → 来[こ]い | 止[と]まる → 止[と]まれ, 逃[に]げる → 逃[に]げろ, する → しろ, 来[く]る → 来[こ]い | 止[と]まる → 止[と]まれ, 逃[に]げる → 逃[に]げろ, する → しろ, 来[く]る → 来[こ]い
    explain: Godan verbs change u to e; ichidan verbs change る to ろ. It is blunt, so keep it for emergencies, signs and cheering. | Pada godan u menjadi e; pada ichidan る menjadi ろ. Bentuk ini kasar, hanya untuk keadaan darurat, rambu, dan sorakan. | godan မှာ u က e၊ ichidan မှာ る က ろ ဖြစ်ပါတယ်။ ကြမ်းလို့ အရေးပေါ်၊ ဆိုင်းဘုတ်နဲ့ အားပေးရာမှာပဲ သုံးပါ။
    mistake:
      wrong: 早[はや]く 走[はし]ろ！
      right: 早[はや]く 走[はし]れ！
      why: 走[はし]る is godan. | 走[はし]る itu godan. | 走[はし]る က godan ပါ။
    neighbour:
      〜て ください: That is the polite request. | Itu permintaan sopan. | အဲဒါက ယဉ်ကျေးတဲ့ တောင်းဆိုပုံပါ။
    slip: verb-group
    examples:
      - 火事[かじ] だ！ <逃[に]げろ>！: Fire! Run! | Kebakaran! Lari! | မီးလောင်နေတယ်။ ပြေး။
      - 危[あぶ]ない！ <止[と]まれ>！: Look out! Stop! | Awas! Berhenti! | အန္တရာယ်ရှိတယ်။ ရပ်။
      - もう少[すこ]し だ。 <頑張[がんば]れ>！: Nearly there. Keep going! | Sedikit lagi. Semangat! | နည်းနည်းပဲ လိုတော့တယ်။ ကြိုးစား။
    exercises:
      - choose:
          すぐ 機械[きかい] を <止[と]めろ>！: Stop the machine at once! | Hentikan mesinnya segera! | စက်ကို ချက်ချင်း ရပ်စမ်း။
        wrong:
          止[と]まれ: This takes no object. | Ini tidak berobjek. | ဒါက ကံပုဒ် မယူပါဘူး။
          止[と]めた: This is the past. | Ini bentuk lampau. | ဒါက အတိတ်ပါ။
      - choose:
          早[はや]く ここ へ <来[こ]い>！: Get over here, quick! | Cepat kemari! | ဒီကို မြန်မြန် လာစမ်း။
        wrong:
          来[き]ろ: 来[く]る is irregular. | 来[く]る tidak beraturan. | 来[く]る က ပုံမမှန်ပါ။
          来[く]る な: This is “don't come”. | Ini “jangan datang”. | ဒါက “မလာနဲ့” ပါ။
      - type:
          時間[じかん] が ない。 <急[いそ]げ>！: There's no time. Hurry! (blunt order) | Tak ada waktu. Cepat! (perintah keras) | အချိန်မရှိဘူး။ မြန်မြန်လုပ်စမ်း။
        from: 急[いそ]ぐ
        why: ぐ becomes げ. | ぐ menjadi げ. | ぐ က げ ဖြစ်ပါတယ်။
      - spot:
          周[まわ]り を よく <見[み]ろ>！: Look around you! | Lihat sekelilingmu! | ပတ်ပတ်လည်ကို သေချာကြည့်စမ်း။
        error: 見[み]え
        why: 見[み]る is ichidan and takes ろ. | 見[み]る itu ichidan, memakai ろ. | 見[み]る က ichidan မို့ ろ ယူပါတယ်။
  prohibitive-na:
    means: don't! (an order) | jangan! | မ…နဲ့ (အမိန့်)
    formation: dictionary form + な | bentuk kamus + な | အဘိဓာန်ပုံစံ + な
    explain: This bluntly forbids something. You will meet it on signs and in shouted warnings. | Ini larangan keras. Biasa ada pada rambu dan teriakan peringatan. | ပြတ်ပြတ်သားသား တားမြစ်တာပါ။ ဆိုင်းဘုတ်နဲ့ အော်သတိပေးရာမှာ တွေ့ရပါတယ်။
    mistake:
      wrong: 入[はい]って な！ 危険[きけん] だ！
      right: 入[はい]る な！ 危険[きけん] だ！
      why: To forbid, use the dictionary form. | Untuk melarang, pakai bentuk kamus. | တားမြစ်ဖို့ အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜ないで ください: That is the polite way. | Itu cara sopannya. | အဲဒါက ယဉ်ကျေးပုံပါ။
    examples:
      - その スイッチ に <触[さわ]る な>！: Don't touch that switch! | Jangan sentuh sakelar itu! | အဲဒီခလုတ်ကို မထိနဲ့။
      - 線[せん] の 中[なか] に <入[はい]る な>。: Keep out of the marked area. | Jangan masuk ke dalam garis. | မျဉ်းအတွင်း မဝင်နဲ့။
      - 最後[さいご] まで <あきらめる な>！: Don't give up before the end! | Jangan menyerah sampai akhir! | အဆုံးထိ လက်မလျှော့နဲ့။
    exercises:
      - choose:
          ここ で 火[ひ] を <使[つか]う な>。: Don't use fire here. | Jangan menyalakan api di sini. | ဒီမှာ မီး မသုံးနဲ့။
        wrong:
          使[つか]え: This orders you to use it. | Ini menyuruh memakai. | ဒါက သုံးခိုင်းတာပါ။
          使[つか]おう: This is “let's use”. | Ini “ayo pakai”. | ဒါက “သုံးစို့” ပါ။
      - choose:
          手袋[てぶくろ] を <忘[わす]れる> な。: Don't forget your gloves. | Jangan lupa sarung tangan. | လက်အိတ် မမေ့နဲ့။
        wrong:
          忘[わす]れた: The past can't forbid. | Bentuk lampau tidak bisa melarang. | အတိတ်နဲ့ မတားနိုင်ပါဘူး။
          忘[わす]れろ: This orders you to forget. | Ini menyuruh lupa. | ဒါက မေ့ခိုင်းတာပါ။
      - order:
          <ごみ / を / 捨[す]てる / な>。: No dumping rubbish. | Jangan buang sampah. | အမှိုက် မပစ်ရ။
      - spot:
          危[あぶ]ない から、 <押[お]す> な！: It's dangerous, so don't push! | Bahaya, jangan mendorong! | အန္တရာယ်ရှိလို့ မတွန်းနဲ့။
        error: 押[お]せ
        why: な follows the dictionary form. | な mengikuti bentuk kamus. | な က အဘိဓာန်ပုံစံနောက် လိုက်ပါတယ်။
  nasai:
    means: do it (an instruction) | -lah (instruksi) | …ပါ (ညွှန်ကြားချက်)
    formation: verb without ます + なさい | kata kerja tanpa ます + なさい | ます ဖြုတ်ထားတဲ့ ကြိယာ + なさい
    explain: Parents, teachers and exam papers give instructions with なさい. Never use it to a superior. | Orang tua, guru, dan soal ujian memberi instruksi dengan なさい. Jangan dipakai kepada atasan. | မိဘ၊ ဆရာနဲ့ မေးခွန်းလွှာတွေက なさい နဲ့ ညွှန်ကြားပါတယ်။ လူကြီးကို မသုံးရပါဘူး။
    mistake:
      wrong: 早[はや]く 寝[ね]る なさい。
      right: 早[はや]く 寝[ね]なさい。
      why: Use the ます stem. | Pakai bentuk ます tanpa ます. | ます ဖြုတ်ထားတဲ့ ပုံကို သုံးပါ။
    neighbour:
      止[と]まれ: The imperative is rougher. | Bentuk perintah lebih kasar. | အမိန့်ပုံစံက ပိုကြမ်းပါတယ်။
    examples:
      - ちゃんと 手[て] を <洗[あら]いなさい>。: Wash your hands properly. | Cucilah tangan dengan benar. | လက်ကို သေချာ ဆေးပါ။
      - 次[つぎ] の 質問[しつもん] に <答[こた]えなさい>。: Answer the following questions. | Jawablah pertanyaan berikut. | အောက်ပါမေးခွန်းကို ဖြေပါ။
      - ケン、 もう <起[お]きなさい>。: Ken, get up now. | Ken, bangunlah. | ကဲန်၊ ထတော့။
    exercises:
      - choose:
          部屋[へや] を <片付[かたづ]けなさい>。: Tidy your room. | Bereskan kamarmu. | အခန်း ရှင်းလိုက်ပါ။
        wrong:
          片付[かたづ]けない: This is “won't tidy”. | Ini “tidak membereskan”. | ဒါက “မရှင်းဘူး” ပါ။
          片付[かたづ]ける な: This is “don't tidy”. | Ini “jangan bereskan”. | ဒါက “မရှင်းနဲ့” ပါ။
      - choose:
          説明[せつめい] を よく <聞[き]きなさい>。: Listen carefully to the explanation. | Simaklah penjelasannya. | ရှင်းပြတာကို သေချာ နားထောင်ပါ။
        wrong:
          聞[き]くなさい: Use the stem. | Pakai pangkal kata. | ကြိယာရင်း သုံးပါ။
          聞[き]かなさい: That stem is for ない. | Pangkal itu untuk ない. | အဲဒါက ない အတွက်ပါ။
      - type:
          規則[きそく] を <守[まも]り>なさい。: Follow the rules. | Taatilah peraturan. | စည်းကမ်း လိုက်နာပါ။
        from: 守[まも]る
        why: なさい follows the ます stem. | なさい mengikuti pangkal bentuk ます. | なさい က ます ဖြုတ်ထားတဲ့ ပုံနောက် လိုက်ပါတယ်။
      - order:
          <正[ただ]しい / 言葉[ことば] / を / 選[えら]びなさい>。: Choose the correct word. | Pilihlah kata yang benar. | စကားလုံးမှန်ကို ရွေးပါ။
  to-kaite-aru:
    means: it says … | tertulis … | …လို့ ရေးထားတယ်
    formation: place + に + words + と 書[か]いて ある | tempat + に + tulisan + と 書[か]いて ある | နေရာ + に + စာသား + と 書[か]いて ある
    explain: This reports what is written somewhere. To ask, say 何[なん] と 書[か]いて あります か. | Pola ini menyampaikan isi tulisan. Untuk bertanya, pakai 何[なん] と 書[か]いて あります か. | ရေးထားတာကို ပြန်ပြောတာပါ။ မေးချင်ရင် 何[なん] と 書[か]いて あります か လို့ မေးပါ။
    mistake:
      wrong: 「止[と]まれ」 で 書[か]いて あります。
      right: 「止[と]まれ」 と 書[か]いて あります。
      why: Quoted words take と. | Kutipan memakai と. | ကိုးကားစကားမှာ と သုံးပါတယ်။
    neighbour:
      〜と 読[よ]む: That tells how it is read aloud. | Itu cara membacanya. | အဲဒါက ဖတ်ပုံကို ပြောတာပါ။
    slip: particle
    examples:
      - ドア に 「非常口[ひじょうぐち]」 <と 書[か]いて あります>。: The door says “Emergency exit”. | Di pintu tertulis “Pintu darurat”. | တံခါးမှာ “အရေးပေါ်ထွက်ပေါက်” လို့ ရေးထားပါတယ်။
      - あそこ に 何[なん] <と 書[か]いて あります> か。: What does it say over there? | Di sana tertulis apa? | ဟိုမှာ ဘာရေးထားလဲ။
      - メモ に 遅[おく]れる <と 書[か]いて ありました>。: The note said he'd be late. | Di memo tertulis ia akan terlambat. | မှတ်စုမှာ နောက်ကျမယ်လို့ ရေးထားပါတယ်။
    exercises:
      - choose:
          箱[はこ] に 「注意[ちゅうい]」 <と> 書[か]いて あります。: The box says “Caution”. | Di kardus tertulis “Awas”. | ပုံးမှာ “သတိ” လို့ ရေးထားပါတယ်။
        wrong:
          で: で marks a tool. | で menandai alat. | で က ကိရိယာပြပါ။
          へ: へ marks a direction. | へ menandai arah. | へ က ဦးတည်ရာပြပါ။
      - choose:
          壁[かべ] に 「禁煙[きんえん]」 と 書[か]いて <あります>。: It says “No smoking” on the wall. | Di dinding tertulis “Dilarang merokok”. | နံရံမှာ “ဆေးလိပ်မသောက်ရ” လို့ ရေးထားပါတယ်။
        wrong:
          みます: This is trying to write. | Ini mencoba menulis. | ဒါက ရေးကြည့်တာပါ။
          おきます: This is writing in advance. | Ini menulis lebih dulu. | ဒါက ကြိုရေးမှာပါ။
      - order:
          袋[ふくろ] に <無料[むりょう] / と / 書[か]いて / あります>。: The bag says “Free”. | Di kantong tertulis gratis. | အိတ်မှာ အခမဲ့လို့ ရေးထားပါတယ်။
      - spot:
          この 紙[かみ] <に> 「故障[こしょう]」 と 書[か]いて あります。: This paper says “Out of order”. | Di kertas ini tertulis “Rusak”. | ဒီစာရွက်မှာ “ပျက်နေသည်” လို့ ရေးထားပါတယ်။
        error: で
        why: The surface written on takes に. | Tempat tulisan memakai に. | ရေးထားတဲ့ နေရာမှာ に သုံးပါတယ်။
  to-iu-imi:
    means: it means … | artinya … | …ဆိုတဲ့ အဓိပ္ပာယ်ပါ
    formation: word は + meaning + という 意味[いみ] です | kata は + arti + という 意味[いみ] です | စကားလုံး は + အဓိပ္ပာယ် + という 意味[いみ] です
    explain: This explains a word or sign. Give the meaning in plain form, or as an order. | Pola ini menjelaskan kata atau tanda. Artinya disebut dalam bentuk biasa atau perintah. | စကားလုံး၊ သင်္ကေတကို ရှင်းပြတာပါ။ အဓိပ္ပာယ်ကို ရိုးရိုးပုံစံ ဒါမှမဟုတ် အမိန့်ပုံစံနဲ့ ပြောပါ။
    mistake:
      wrong: 「入[はい]る な」 と 意味[いみ] です。
      right: 「入[はい]る な」 という 意味[いみ] です。
      why: Before a noun you need という. | Sebelum kata benda perlu という. | နာမ်ရှေ့မှာ という လိုပါတယ်။
    neighbour:
      〜と 書[か]いて ある: That gives the words, not their sense. | Itu menyebut tulisannya, bukan artinya. | အဲဒါက စာသားကိုပဲ ပြောတာပါ။
    examples:
      - 「禁煙[きんえん]」 は たばこ を 吸[す]う な <という 意味[いみ] です>。: “Kin'en” means don't smoke. | “Kin'en” artinya jangan merokok. | “Kin'en” က ဆေးလိပ်မသောက်နဲ့ ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
      - この マーク は 洗濯機[せんたくき] で 洗[あら]える <という 意味[いみ] です>。: This symbol means it's machine washable. | Tanda ini artinya bisa dicuci dengan mesin. | ဒီသင်္ကေတက စက်နဲ့လျှော်လို့ရတယ် ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
      - 「危険[きけん]」 は 危[あぶ]ない <という 意味[いみ] です>。: “Kiken” means dangerous. | “Kiken” artinya berbahaya. | “Kiken” က အန္တရာယ်ရှိတယ် ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
    exercises:
      - choose:
          赤[あか]い 信号[しんごう] は 止[と]まれ <という> 意味[いみ] です。: A red light means stop. | Lampu merah artinya berhenti. | မီးနီက ရပ်ပါ ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
        wrong:
          と: Before a noun you need という. | Sebelum kata benda perlu という. | နာမ်ရှေ့မှာ という လိုပါတယ်။
          ので: ので gives a reason. | ので memberi alasan. | ので က အကြောင်းပြတာပါ။
      - choose:
          「無料[むりょう]」 は お金[かね] が 要[い]らない という <意味[いみ]> です。: “Muryō” means that no money is needed. | “Muryō” artinya tidak perlu uang. | “Muryō” က ပိုက်ဆံမလိုဘူး ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
        wrong:
          発音[はつおん]: This is pronunciation. | Ini pelafalan. | ဒါက အသံထွက်ပါ။
          予定[よてい]: This is a schedule. | Ini jadwal. | ဒါက အစီအစဉ်ပါ။
      - order:
          これ は <触[さわ]る な / という / 意味[いみ] / です>。: This means don't touch. | Ini artinya jangan sentuh. | ဒါက မထိနဲ့ ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
      - spot:
          「留守[るす]」 は うち に <いない> という 意味[いみ] です。: “Rusu” means not at home. | “Rusu” artinya tidak di rumah. | “Rusu” က အိမ်မှာမရှိဘူး ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
        error: いなくて
        why: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
  baai:
    means: in the event of | apabila | …ခဲ့လျှင်
    formation: plain form + 場合[ばあい] は; noun + の + 場合[ばあい] は | bentuk biasa + 場合[ばあい] は; kata benda + の + 場合[ばあい] は | ရိုးရိုးပုံစံ + 場合[ばあい] は; နာမ် + の + 場合[ばあい] は
    explain: Notices use this to say what to do if something should happen. It isn't used for things that really did happen. | Pengumuman memakai pola ini untuk kemungkinan yang bisa terjadi. Tidak dipakai untuk peristiwa nyata di masa lalu. | တစ်ခုခု ဖြစ်ခဲ့ရင် ဘာလုပ်ရမလဲ ပြောတာပါ။ တကယ် ဖြစ်ပြီးသား အဖြစ်မှာ မသုံးပါဘူး။
    mistake:
      wrong: 火事[かじ] 場合[ばあい] は 逃[に]げます。
      right: 火事[かじ] の 場合[ばあい] は 逃[に]げます。
      why: A noun needs の. | Kata benda perlu の. | နာမ်မှာ の လိုပါတယ်။
    neighbour:
      〜時[とき]: 時[とき] also covers real past events. | 時[とき] juga untuk peristiwa lampau. | 時[とき] က ဖြစ်ပြီးသားအတွက်လည်း ရပါတယ်။
    examples:
      - やけど を した <場合[ばあい] は>、 水[みず] で 冷[ひ]やします。: If you get a burn, cool it with water. | Apabila terkena luka bakar, dinginkan dengan air. | အပူလောင်ခဲ့ရင် ရေနဲ့ အအေးခံပါ။
      - 故障[こしょう] の <場合[ばあい] は>、 すぐ 知[し]らせて ください。: In the event of a breakdown, tell us at once. | Apabila rusak, segera beri tahu. | စက်ပျက်ခဲ့ရင် ချက်ချင်း အသိပေးပါ။
      - 来[こ]られない <場合[ばあい] は>、 電話[でんわ]して ください。: If you can't come, please phone. | Apabila tidak bisa datang, teleponlah. | မလာနိုင်ခဲ့ရင် ဖုန်းဆက်ပါ။
    exercises:
      - choose:
          事故[じこ] <の> 場合[ばあい] は、 この ボタン を 押[お]します。: In the event of an accident, press this button. | Apabila ada kecelakaan, tekan tombol ini. | မတော်တဆ ဖြစ်ခဲ့ရင် ဒီခလုတ် နှိပ်ပါ။
        wrong:
          な: A noun takes の. | Kata benda memakai の. | နာမ်မှာ の သုံးပါတယ်။
          だ: だ can't precede a noun. | だ tidak bisa sebelum kata benda. | နာမ်ရှေ့မှာ だ မလာပါဘူး။
      - choose:
          カード を <なくした> 場合[ばあい] は、 事務所[じむしょ] へ 来[き]て ください。: If you lose your card, come to the office. | Apabila kartu hilang, datanglah ke kantor. | ကတ်ပျောက်ခဲ့ရင် ရုံးခန်းကို လာပါ။
        wrong:
          なくして: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          なくしたら: 場合[ばあい] already means “if”. | 場合[ばあい] sudah berarti “apabila”. | 場合[ばあい] မှာ “ရင်” ပါပြီးသားပါ။
      - order:
          <熱[ねつ] が / ある / 場合[ばあい] / は>、 休[やす]んで ください。: If you have a fever, take time off. | Apabila demam, beristirahatlah. | ဖျားခဲ့ရင် နားပါ။
      - spot:
          必要[ひつよう] <な> 場合[ばあい] は、 手袋[てぶくろ] を 貸[か]します。: If necessary, we will lend you gloves. | Apabila perlu, kami pinjamkan sarung tangan. | လိုအပ်ခဲ့ရင် လက်အိတ် ငှားပေးပါမယ်။
        error: だ
        why: A な-adjective keeps な. | Kata sifat な tetap memakai な. | な နာမဝိသေသနမှာ な ထည့်ပါ။
  you-ni-iu:
    means: tell someone to | menyuruh agar | …ဖို့ ပြောတယ်
    formation: person に + dictionary or ない form + ように 言[い]う | orang に + bentuk kamus atau ない + ように 言[い]う | လူ に + အဘိဓာန်ပုံစံ၊ ない ပုံစံ + ように 言[い]う
    explain: This reports an order or request without its exact words. 頼[たの]む or 注意[ちゅうい]する can replace 言[い]う. | Pola ini menyampaikan perintah secara tidak langsung. 言[い]う bisa diganti 頼[たの]む atau 注意[ちゅうい]する. | အမိန့်၊ တောင်းဆိုချက်ကို သွယ်ဝိုက် ပြန်ပြောတာပါ။ 言[い]う အစား 頼[たの]む၊ 注意[ちゅうい]する လည်း သုံးနိုင်ပါတယ်။
    mistake:
      wrong: 待[ま]て ように 言[い]いました。
      right: 待[ま]つ ように 言[い]いました。
      why: Use the dictionary form, not the imperative. | Pakai bentuk kamus, bukan perintah. | အမိန့်ပုံစံ မဟုတ်ဘဲ အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜と 言[い]う: That reports a statement. | Itu menyampaikan pernyataan. | အဲဒါက ပြောစကားကို ပြန်ပြောတာပါ။
    examples:
      - みんな に 集[あつ]まる <ように 言[い]って> ください。: Tell everyone to gather. | Suruh semuanya berkumpul. | အားလုံးကို စုဖို့ ပြောပေးပါ။
      - 医者[いしゃ] は 父[ちち] に 運動[うんどう]する <ように 言[い]いました>。: The doctor told my father to exercise. | Dokter menyuruh Ayah berolahraga. | ဆရာဝန်က အဖေ့ကို လေ့ကျင့်ခန်းလုပ်ဖို့ ပြောပါတယ်။
      - 子供[こども] に 走[はし]らない <ように 注意[ちゅうい]しました>。: I warned the children not to run. | Saya menegur anak-anak agar tidak berlari. | ကလေးတွေကို မပြေးဖို့ သတိပေးခဲ့ပါတယ်။
    exercises:
      - choose:
          彼[かれ] に 機械[きかい] を <動[うご]かさない> ように 言[い]いました。: I told him not to run the machine. | Saya menyuruhnya tidak menjalankan mesin. | သူ့ကို စက်မမောင်းဖို့ ပြောခဲ့ပါတယ်။
        wrong:
          動[うご]かす: This tells him to run it. | Ini menyuruh menjalankan. | ဒါက မောင်းခိုင်းတာပါ။
          動[うご]かす な: An order can't precede ように. | Perintah tidak bisa sebelum ように. | ように ရှေ့မှာ အမိန့် မလာပါဘူး။
      - choose:
          ミン さん <に> 来[く]る ように 言[い]って ください。: Please tell Min to come. | Tolong suruh Min datang. | ကိုမင်းကို လာဖို့ ပြောပေးပါ။
        wrong:
          を: The listener takes に. | Yang diberi tahu memakai に. | အပြောခံရသူမှာ に သုံးပါတယ်။
          で: で doesn't mark a listener. | で tidak menandai pendengar. | で က နားထောင်သူကို မပြပါဘူး။
      - type:
          弟[おとうと] に <遅[おく]れない> ように 言[い]いました。: I told my brother not to be late. | Saya menyuruh adik agar tidak terlambat. | မောင်လေးကို နောက်မကျဖို့ ပြောခဲ့ပါတယ်။
        from: 遅[おく]れる
        why: “Not to” takes the ない form. | “Agar tidak” memakai bentuk ない. | “မ…ဖို့” မှာ ない ပုံစံ သုံးပါတယ်။
      - order:
          <ヘルメット を / かぶる / ように / 言[い]いました>。: I told him to wear a helmet. | Saya menyuruhnya memakai helm. | ဟဲလ်မက် ဆောင်းဖို့ ပြောခဲ့ပါတယ်။
passages:
  fire-notice:
    title: In the event of fire | Apabila terjadi kebakaran | မီးလောင်ခဲ့လျှင်
    lines:
      - ¶ 火[ひ] や 煙[けむり] を 見[み]た 場合[ばあい] は、 まず 大[おお]きい 声[こえ] で 周[まわ]り の 人[ひと] に 知[し]らせて ください。: If you see fire or smoke, first shout to tell those around you. | Apabila melihat api atau asap, pertama berteriaklah memberi tahu sekitar. | မီး၊ မီးခိုး မြင်ရင် အရင်ဆုံး ဘေးကလူတွေကို အော်အသိပေးပါ။
      - 次[つぎ] に 機械[きかい] を 止[と]めて、 頭[あたま] を 下[さ]げて、 非常口[ひじょうぐち] から 逃[に]げます。: Next stop the machines, keep your head down and leave by the emergency exit. | Lalu hentikan mesin, tundukkan kepala, dan keluar lewat pintu darurat. | ပြီးရင် စက်ရပ်၊ ခေါင်းငုံ့ပြီး အရေးပေါ်ပေါက်က ပြေးပါ။
      - 荷物[にもつ] を 忘[わす]れて も、 決[けっ]して 戻[もど]って は いけません。: Never go back, even for your belongings. | Meski barang tertinggal, jangan sekali-kali kembali. | ပစ္စည်းကျန်လည်း လုံးဝ ပြန်မဝင်ရပါ။
      - ¶ 外[そと] に 出[で]たら、 駐車場[ちゅうしゃじょう] に 集[あつ]まって ください。: Once outside, gather in the car park. | Setelah di luar, berkumpullah di tempat parkir. | အပြင်ရောက်ရင် ကားရပ်ကွင်းမှာ စုပါ။
      - 食堂[しょくどう] の 前[まえ] は ガス が ある ので 危険[きけん] です。: The area by the canteen is dangerous because of the gas. | Depan kantin berbahaya karena ada gas. | စားသောက်ခန်းရှေ့မှာ ဂတ်စ်ရှိလို့ အန္တရာယ်များပါတယ်။
    questions:
      - ask: What do you do first on seeing smoke? | Apa yang pertama dilakukan saat melihat asap? | မီးခိုးမြင်ရင် ဘာအရင်လုပ်ရမလဲ။
        right: 人[ひと] に 知[し]らせる
        wrong:
          - 機械[きかい] を 止[と]める
          - 外[そと] に 逃[に]げる
        evidence: 1
      - ask: Where do you gather? | Di mana tempat berkumpul? | ဘယ်မှာ စုရမလဲ။
        right: 駐車場[ちゅうしゃじょう]
        wrong:
          - 食堂[しょくどう] の 前[まえ]
          - 非常口[ひじょうぐち]
        evidence: 4
  near-miss:
    title: A close call | Nyaris celaka | သီသီလေး လွတ်ခဲ့တယ်
    lines:
      - ¶ 今日[きょう]、 作業[さぎょう] の 途中[とちゅう] で 機械[きかい] の 中[なか] に 手袋[てぶくろ] を 落[お]とした。: Today I dropped a glove into the machine while working. | Hari ini sarung tangan saya jatuh ke dalam mesin saat bekerja. | ဒီနေ့ အလုပ်လုပ်ရင်း စက်ထဲ လက်အိတ် ကျသွားတယ်။
      - 手[て] を 出[だ]した 時[とき]、 石川[いしかわ] さん が 「触[さわ]る な！」 と 言[い]った。: As I reached for it, Mr Ishikawa said, “Don't touch!” | Saat saya mengulurkan tangan, Pak Ishikawa berkata, “Jangan sentuh!” | လက်လှမ်းတုန်း အီရှိကာဝါဆန်းက “မထိနဲ့” လို့ ပြောတယ်။
      - 機械[きかい] は 止[と]まって いた が、 まだ とても 熱[あつ]かった。: The machine had stopped, but it was still very hot. | Mesinnya sudah berhenti, tetapi masih sangat panas. | စက်ရပ်နေပေမဲ့ အရမ်းပူနေသေးတယ်။
      - ¶ 石川[いしかわ] さん は、 必[かなら]ず 道具[どうぐ] を 使[つか]う ように 言[い]った。: He told me always to use a tool. | Beliau menyuruh saya selalu memakai alat. | ကိရိယာ မပျက်မကွက် သုံးဖို့ ပြောတယ်။
      - 厳[きび]しい 人[ひと] だ が、 おかげ で やけど を しなかった。: He is strict, but thanks to him I wasn't burnt. | Beliau tegas, tetapi berkat itu saya tidak terluka bakar. | တင်းကျပ်ပေမဲ့ သူ့ကျေးဇူးကြောင့် အပူမလောင်ခဲ့ဘူး။
    questions:
      - ask: Why was it dangerous? | Mengapa itu berbahaya? | ဘာလို့ အန္တရာယ်ရှိတာလဲ။
        right: 機械[きかい] が 熱[あつ]かった から
        wrong:
          - 機械[きかい] が 動[うご]いて いた から
          - 道具[どうぐ] が 壊[こわ]れて いた から
        evidence: 3
      - ask: What should Min do next time? | Lain kali Min harus apa? | နောက်တစ်ခါ ကိုမင်း ဘာလုပ်ရမလဲ။
        right: 道具[どうぐ] で 取[と]る
        wrong:
          - 手袋[てぶくろ] を して 取[と]る
          - 石川[いしかわ] さん を 呼[よ]ぶ
        evidence: 4
dialogues:
  factory-visit:
    title: What does it say? | Apa tulisannya? | ဘာရေးထားတာလဲ
    scene: factory
    lines:
      - (ishikawa) エマ さん、 止[と]まれ！ その 線[せん] から 前[まえ] に 出[で]る な！: Emma, stop! Don't cross that line! | Emma, berhenti! Jangan lewati garis itu! | အမ်မာ၊ ရပ်။ အဲဒီမျဉ်းကို မကျော်နဲ့။
      - (emma) すみません。 あの マーク は 何[なん] です か。: Sorry. What's that symbol? | Maaf. Itu tanda apa? | ဆောရီးပါ။ ဟိုသင်္ကေတက ဘာလဲ။
      - (ishikawa) 床[ゆか] が 滑[すべ]る という 意味[いみ] です。 油[あぶら] を 使[つか]う 場所[ばしょ] です から。: It means the floor is slippery. We use oil there. | Artinya lantai licin. Di situ dipakai minyak. | ကြမ်းချောတယ် ဆိုတဲ့ အဓိပ္ပာယ်ပါ။ ဆီသုံးတဲ့ နေရာမို့လို့။
      - (emma) 下[した] には 何[なん] と 書[か]いて あります か。: What does it say underneath? | Di bawahnya tertulis apa? | အောက်မှာ ဘာရေးထားလဲ။
      - (ishikawa) 「ヘルメット を かぶれ」 です。 規則[きそく] は 絶対[ぜったい] に 守[まも]って ください。: “Wear a helmet.” You must keep the rules without exception. | “Pakai helm.” Peraturan mutlak harus ditaati. | “ဟဲလ်မက် ဆောင်းပါ” တဲ့။ စည်းကမ်းကို မဖြစ်မနေ လိုက်နာပါ။
      - (emma) はい。 あのう、 石川[いしかわ] さん の ヘルメット は？: Yes. Um, where's your helmet, Mr Ishikawa? | Baik. Anu, helm Pak Ishikawa mana? | ဟုတ်ကဲ့။ ဟို… အီရှိကာဝါဆန်းရဲ့ ဟဲလ်မက်ကရော။
      - (ishikawa) あっ、 事務所[じむしょ] だ。 取[と]って きます。: Oh, it's in the office. I'll go and get it. | Ah, di kantor. Saya ambil dulu. | ဟာ၊ ရုံးခန်းမှာပဲ။ သွားယူလိုက်ဦးမယ်။
    questions:
      - ask: What does the symbol mean? | Apa arti tanda itu? | သင်္ကေတက ဘာအဓိပ္ပာယ်လဲ။
        right: 床[ゆか] が 滑[すべ]る
        wrong:
          - 油[あぶら] が 熱[あつ]い
          - 火[ひ] を 使[つか]う な
        evidence: 3
      - ask: Why does Mr Ishikawa go to the office? | Mengapa Pak Ishikawa ke kantor? | အီရှိကာဝါဆန်း ဘာလို့ ရုံးခန်းသွားတာလဲ။
        right: To fetch his own helmet | Mengambil helmnya sendiri | သူ့ဟဲလ်မက် ယူဖို့
        wrong:
          - To fetch Emma's gloves | Mengambil sarung tangan Emma | အမ်မာ့လက်အိတ် ယူဖို့
          - To check the rules | Mengecek peraturan | စည်းကမ်း စစ်ဖို့
        evidence: 7
  kitchen-smoke:
    title: Smoke in the kitchen | Asap di dapur | မီးဖိုချောင်က မီးခိုး
    scene: home
    lines:
      - (ono) ケン、 台所[だいどころ] から 煙[けむり] が 出[で]て いる よ！ 火事[かじ]？: Ken, there's smoke coming from the kitchen! Is it a fire? | Ken, ada asap dari dapur! Kebakaran? | ကဲန်၊ မီးဖိုချောင်က မီးခိုးထွက်နေတယ်။ မီးလောင်တာလား။
      - (ken) 違[ちが]う よ。 魚[さかな] を 焼[や]いて いて、 失敗[しっぱい]した んだ。: No. I was grilling fish and messed up. | Bukan. Aku memanggang ikan dan gagal. | မဟုတ်ဘူး။ ငါးကင်တာ တူးသွားလို့။
      - (ono) 料理[りょうり] の 時[とき] は スマホ を 見[み]ない ように 言[い]った でしょう。 火[ひ] を 消[け]しなさい。: I told you not to look at your phone while cooking. Turn off the flame. | Sudah Nenek bilang jangan lihat ponsel saat memasak. Matikan apinya. | ချက်တုန်း ဖုန်းမကြည့်ဖို့ ပြောထားတယ်လေ။ မီးပိတ်လိုက်။
      - (ken) もう 消[け]した よ。 ガス も 確認[かくにん]した。: I already have. I checked the gas too. | Sudah. Gasnya juga sudah dicek. | ပိတ်ပြီးပြီ။ ဂတ်စ်လည်း စစ်ပြီးပြီ။
      - (ono) じゃあ、 窓[まど] を 開[あ]けなさい。 魚[さかな] は モチ に あげたら？: Then open the window. Why not give the fish to Mochi? | Kalau begitu, buka jendela. Ikannya kasih Mochi saja? | ဒါဆို ပြတင်း ဖွင့်။ ငါးကို မိုချီကို ပေးလိုက်ပါလား။
      - (ken) モチ は 一番[いちばん] 先[さき]に 逃[に]げた よ。: Mochi was the first to run. | Mochi kabur paling dulu. | မိုချီက အရင်ဆုံး ထွက်ပြေးတာ။
    questions:
      - ask: What will Ken do next? | Apa yang akan Ken lakukan? | ကဲန် ဘာဆက်လုပ်မလဲ။
        right: 窓[まど] を 開[あ]ける
        wrong:
          - 火[ひ] を 消[け]す
          - ガス を 確認[かくにん]する
        evidence: 5
      - ask: What did Mochi do? | Apa yang dilakukan Mochi? | မိုချီ ဘာလုပ်ခဲ့လဲ။
        right: すぐ 逃[に]げた
        wrong:
          - 魚[さかな] を 食[た]べた
          - 台所[だいどころ] で 寝[ね]た
        evidence: 6
checked: 何[なん]
