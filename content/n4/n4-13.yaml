words:
  けんか:
    - quarrel | pertengkaran | ရန်ဖြစ်ခြင်း
    - ゲーム の こと で 弟[おとうと] と けんかしました。: I quarrelled with my brother over a game. | Saya bertengkar dengan adik soal gim. | ဂိမ်းကိစ္စနဲ့ ညီနဲ့ ရန်ဖြစ်ပါတယ်။
  謝る:
    - to apologise | meminta maaf | တောင်းပန်တယ်
    - 遅[おく]れた ので、 友達[ともだち] に 謝[あやま]りました。: I was late, so I apologised to my friend. | Karena terlambat, saya minta maaf pada teman. | နောက်ကျလို့ သူငယ်ချင်းကို တောင်းပန်ပါတယ်။
  うそ:
    - lie | kebohongan | လိမ်စကား
    - その 話[はなし] は ほんとう？ うそ？: Is that story true, or a lie? | Cerita itu benar atau bohong? | အဲဒီစကား အမှန်လား၊ အလိမ်လား။
  ごめん:
    - sorry (casual) | maaf (santai) | ဆောရီး
    - 遅[おそ]く なって、 ごめん。: Sorry I'm late. | Maaf, aku telat. | နောက်ကျလို့ ဆောရီး။
  そんなに:
    - that much | sebegitu | အဲဒီလောက်
    - そんなに 急[いそ]がなくて も いい よ。: You needn't hurry that much. | Tak usah sebegitu terburu-buru. | အဲဒီလောက် မလောလည်း ရပါတယ်။
  恋人:
    - sweetheart | kekasih | ချစ်သူ
    - 恋人[こいびと] に 指輪[ゆびわ] を もらいました。: I got a ring from my sweetheart. | Saya mendapat cincin dari kekasih. | ချစ်သူဆီက လက်စွပ် ရပါတယ်။
  怒る:
    - to get angry | marah | စိတ်ဆိုးတယ်
    - 約束[やくそく] を 忘[わす]れたら、 姉[あね] が 怒[おこ]りました。: My sister got angry when I forgot my promise. | Kakak marah ketika saya lupa janji. | ကတိမေ့တော့ အစ်မ စိတ်ဆိုးပါတယ်။
  心:
    - heart; mind | hati | စိတ်နှလုံး
    - 小野[おの] さん は 心[こころ] が 優[やさ]しい 人[ひと] です。: Mrs Ono has a kind heart. | Bu Ono berhati lembut. | အိုနိုဆန်းက စိတ်နှလုံး နူးညံ့သူပါ။
  うらやましい:
    - envious | iri | အားကျတဲ့
    - 来週[らいしゅう] ずっと 休[やす]み？ うらやましい なあ。: Off all next week? I'm envious. | Libur sepanjang minggu depan? Aku iri. | နောက်အပတ်လုံး ပိတ်တာလား။ အားကျလိုက်တာ။
  デート:
    - date (romantic) | kencan | ချိန်းတွေ့ခြင်း
    - 彼女[かのじょ] と 海[うみ] で デートしました。: I had a date with my girlfriend by the sea. | Saya berkencan dengan pacar di pantai. | ကောင်မလေးနဲ့ ပင်လယ်ကမ်းခြေမှာ ချိန်းတွေ့ပါတယ်။
  誘う:
    - to ask along | mengajak | အဖော်ခေါ်တယ်
    - エマ さん を 映画[えいが] に 誘[さそ]いました。: I asked Emma along to a film. | Saya mengajak Emma menonton film. | အမ်မာကို ရုပ်ရှင်ကြည့်ဖို့ ခေါ်ပါတယ်။
  秘密:
    - secret | rahasia | လျှို့ဝှက်ချက်
    - 誰[だれ] に も 言[い]わないで。 秘密[ひみつ] だ よ。: Don't tell anyone. It's a secret. | Jangan bilang siapa-siapa. Ini rahasia. | ဘယ်သူ့ကိုမှ မပြောနဲ့။ လျှို့ဝှက်ချက်နော်။
  幸せ:
    - happy (in life) | bahagia | ပျော်ရွှင်ချမ်းမြေ့တဲ့
    - 結婚[けっこん]して、 毎日[まいにち] 幸[しあわ]せ です。: I'm married and happy every day. | Setelah menikah, setiap hari saya bahagia. | အိမ်ထောင်ကျပြီး နေ့တိုင်း ပျော်ရွှင်ပါတယ်။
  君:
    - you (familiar) | kamu | မင်း (ရင်းနှီးသူကို)
    - 僕[ぼく] は 行[い]く けど、 君[きみ] は？: I'm going. How about you? | Aku pergi. Kalau kamu? | ငါတော့ သွားမယ်။ မင်းကော။
  あんな:
    - like that one there | yang seperti di sana | ဟိုလို
    - いつか あんな いえ に 住[す]みたい です。: One day I want to live in a house like that. | Suatu hari saya ingin tinggal di rumah seperti itu. | တစ်နေ့ ဟိုလိုအိမ်မှာ နေချင်ပါတယ်။
  別れる:
    - to part; to break up | berpisah; putus | လမ်းခွဲတယ်
    - 駅[えき] で 友達[ともだち] と 別[わか]れました。: I parted from my friend at the station. | Saya berpisah dengan teman di stasiun. | ဘူတာမှာ သူငယ်ချင်းနဲ့ လမ်းခွဲပါတယ်။
  仲:
    - terms (between people) | keakraban | ရင်းနှီးမှု
    - あの 兄弟[きょうだい] は 仲[なか] が いい です。: Those brothers are on good terms. | Kakak beradik itu akrab. | ဟိုညီအစ်ကိုက တည့်ကြပါတယ်။
  楽しみ:
    - looking forward to | dinantikan | မျှော်လင့်စောင့်စားစရာ
    - 来月[らいげつ] の 旅行[りょこう] が 楽[たの]しみ です。: I'm looking forward to next month's trip. | Saya menantikan wisata bulan depan. | နောက်လ ခရီးကို မျှော်နေပါတယ်။
  がっかり:
    - disappointment | kecewa | စိတ်ပျက်ခြင်း
    - 旅行[りょこう] が 中止[ちゅうし] で、 がっかりしました。: I was disappointed that the trip was off. | Saya kecewa wisatanya batal. | ခရီးပျက်လို့ စိတ်ပျက်ပါတယ်။
  だけど:
    - but (casual) | tapi (santai) | ဒါပေမဲ့ (အပြောသုံး)
    - 行[い]きたい。 だけど、 お金[かね] が ない。: I want to go. But I have no money. | Aku ingin pergi. Tapi tak punya uang. | သွားချင်တယ်။ ဒါပေမဲ့ ပိုက်ဆံ မရှိဘူး။
  信じる:
    - to believe | percaya | ယုံကြည်တယ်
    - うそ じゃない よ。 信[しん]じて。: It's no lie. Believe me. | Ini bukan bohong. Percayalah. | လိမ်တာ မဟုတ်ဘူး။ ယုံပါ။
  冗談:
    - joke | gurauan | နောက်ပြောင်စကား
    - 父[ちち] の 冗談[じょうだん] に みんな 笑[わら]いました。: Everyone laughed at Dad's joke. | Semua tertawa mendengar gurauan Ayah. | အဖေ နောက်တာကို အားလုံး ရယ်ကြပါတယ်။
  彼氏:
    - boyfriend | pacar laki-laki | ရည်းစား (ယောက်ျားလေး)
    - 姉[あね] が 彼氏[かれし] を 両親[りょうしん] に 紹介[しょうかい]しました。: My sister introduced her boyfriend to our parents. | Kakak mengenalkan pacarnya pada orang tua. | အစ်မက ရည်းစားကို မိဘတွေနဲ့ မိတ်ဆက်ပေးပါတယ်။
  つらい:
    - hard to bear | berat di hati | ခံရခက်တဲ့
    - 家族[かぞく] に 会[あ]えない の は つらい です。: Not seeing my family is hard. | Berat rasanya tak bisa bertemu keluarga. | မိသားစုနဲ့ မတွေ့ရတာ ခံရခက်ပါတယ်။
  こう:
    - in this way | begini | ဒီလို
    - 見[み]て。 はし は こう 持[も]つ んだ よ。: Look. You hold chopsticks like this. | Lihat. Sumpit dipegang begini. | ကြည့်။ တူကို ဒီလို ကိုင်ရတယ်။
  断る:
    - to turn down | menolak | ငြင်းတယ်
    - 忙[いそが]しい ので、 アルバイト を 断[ことわ]りました。: I was busy, so I turned down the job. | Karena sibuk, saya menolak kerja sambilan itu. | မအားလို့ အချိန်ပိုင်းအလုပ်ကို ငြင်းလိုက်ပါတယ်။
  性格:
    - personality | watak | စရိုက်
    - アニ さん は 性格[せいかく] が 明[あか]るい です。: Ani has a cheerful personality. | Watak Ani ceria. | အာနီက ပျော်တတ်တဲ့ စရိုက် ရှိပါတယ်။
  涙:
    - tears | air mata | မျက်ရည်
    - 玉[たま]ねぎ を 切[き]ったら、 涙[なみだ] が 出[で]ました。: Cutting onions brought tears. | Air mata keluar saat memotong bawang bombai. | ကြက်သွန်နီလှီးတော့ မျက်ရည် ထွက်ပါတယ်။
  おとなしい:
    - quiet; docile | pendiam; jinak | အေးဆေးတဲ့
    - この 犬[いぬ] は おとなしい から、 かみません。: This dog is docile and won't bite. | Anjing ini jinak, tidak menggigit. | ဒီခွေးက အေးဆေးလို့ မကိုက်ပါဘူး။
  ところで:
    - by the way | omong-omong | စကားမစပ်
    - おいしい ね。 ところで、 試験[しけん] は どう だった？: Tasty. By the way, how was the exam? | Enak, ya. Omong-omong, bagaimana ujiannya? | စားကောင်းတယ်။ စကားမစပ်၊ စာမေးပွဲ ဘယ်လိုလဲ။
  驚く:
    - to be amazed | terheran-heran | အံ့ဩတယ်
    - 東京[とうきょう] の 家賃[やちん] に 驚[おどろ]きました。: I was amazed at Tokyo rents. | Saya heran melihat harga sewa di Tokyo. | တိုကျို အိမ်လခကို အံ့ဩမိပါတယ်။
  おしゃべり:
    - chatting | mengobrol | စကားစမြည်
    - 喫茶店[きっさてん] で 友達[ともだち] と おしゃべりしました。: I chatted with a friend in a café. | Saya mengobrol dengan teman di kafe. | ကော်ဖီဆိုင်မှာ သူငယ်ချင်းနဲ့ စကားစမြည် ပြောပါတယ်။
  付き合う:
    - to go out with | berpacaran | တွဲတယ်
    - 兄[あに] は 彼女[かのじょ] と 三年[さんねん] 付[つ]き合[あ]って います。: My brother has been with his girlfriend for three years. | Kakak sudah tiga tahun berpacaran. | အစ်ကိုက ကောင်မလေးနဲ့ တွဲတာ သုံးနှစ် ရှိပါပြီ။
  悔しい:
    - frustrated (at failing) | kesal (karena gagal) | မခံချင်ဖြစ်တဲ့
    - また 失敗[しっぱい]して、 悔[くや]しい です。: I failed again and it's frustrating. | Saya kesal karena gagal lagi. | ထပ်မှားလို့ မခံချင် ဖြစ်ပါတယ်။
  仕方がない:
    - it can't be helped | apa boleh buat | မတတ်နိုင်ဘူး
    - 台風[たいふう] なら、 仕方[しかた]がない ね。: If it's a typhoon, it can't be helped. | Kalau topan, apa boleh buat. | တိုင်ဖွန်းဆိုရင် မတတ်နိုင်ဘူးပေါ့။
kanji:
  仕:
    - serve | mengabdi | အမှုထမ်း
    - A <person> kneels beside a <warrior>, ready to <serve>. | <Orang> berlutut di sisi <kesatria>, siap <mengabdi>. | <လူ> က <သူရဲကောင်း> ဘေးမှာ <အမှုထမ်း> ပါတယ်။
  妹:
    - younger sister | adik perempuan | ညီမ
    - She is <not yet> a <woman>, my <younger sister>. | Ia <belum> menjadi <perempuan> dewasa, <adik perempuan> saya. | <မိန်းမ> ကြီး <မဖြစ်သေး> တာ <ညီမ> ပါ။
  歌:
    - song | lagu | သီချင်း
    - High notes are <possible>, low notes <possible>, until a <lack> of breath ends the <song>. | Nada tinggi <bisa>, rendah <bisa>, sampai <kurang> napas di akhir <lagu>. | အသံမြင့် <ဖြစ်နိုင်>၊ အသံနိမ့် <ဖြစ်နိုင်> ပေမဲ့ လေ <ချို့တဲ့> လို့ <သီချင်း> ရပ်သွားပါတယ်။
  帰:
    - go home | pulang | အိမ်ပြန်
    - The cook's <fingers> wipe the <knife> with a <cloth> and put on its <cover>. Time to <go home>. | <Jari> koki mengusap <pisau> dengan <lap>, memasang <tudung>, lalu <pulang>. | <လက်ချောင်း> နဲ့ <ဓားမြှောင်> ကို <ပဝါ> သုတ်၊ <အုပ်ဆောင်း> အုပ်ပြီး <အိမ်ပြန်> ပါတယ်။
  低:
    - low | rendah | နိမ့်
    - Each <person> of the <clan> ducks under <one> bar, set very <low>. | Tiap <orang> dalam <marga> merunduk di bawah <satu> palang <rendah>. | <မျိုးနွယ်> ထဲက <လူ> တိုင်း ငုံ့ဝင်ရတဲ့ တန်း <တစ်> ချောင်းက <နိမ့်> ပါတယ်။
  菜:
    - vegetable | sayur | ဟင်းရွက်
    - Chop the <grass> into <dice> and call it a <vegetable>. | Potong <rumput> sebesar <dadu>, jadilah <sayur>. | <မြက်> ကို <အန်စာတုံး> လို လှီးတော့ <ဟင်းရွက်> ဖြစ်သွားပါတယ်။
  兄:
    - elder brother | kakak laki-laki | အစ်ကို
    - A bossy <mouth> on long <legs> is my <elder brother>. | <Mulut> cerewet di atas <tungkai> panjang, itulah <kakak laki-laki>. | <ခြေတံ> ရှည်ပြီး <ပါးစပ်> က ဆရာလုပ်တာ <အစ်ကို> ပါ။
  図:
    - diagram | bagan | ပုံကြမ်း
    - In an <enclosure>, <sparks> and crossed <shears> mark the treasure on a <diagram>. | Dalam <pagar keliling>, <percikan> dan <gunting> menandai harta pada <bagan>. | <ခြံဝင်း> ထဲမှာ <မီးပွား> နဲ့ <ကတ်ကြေး> အမှတ်အသား ပြထားတဲ့ ရတနာ <ပုံကြမ်း> ပါ။
  漢:
    - China | Tiongkok | တရုတ်
    - With <grass> in his <mouth>, my <husband> sails over the <water> to <China>. | Dengan <rumput> di <mulut>, <suami> menyeberangi <air> ke <Tiongkok>. | <ခင်ပွန်း> က <ပါးစပ်> မှာ <မြက်> ကိုက်ပြီး <ရေ> လမ်းနဲ့ <တရုတ်> ပြည် သွားပါတယ်။
grammar:
  mitai:
    means: seems; like (casual) | kayaknya; mirip | …ပုံပဲ; …လိုပဲ
    formation: plain form (no だ) + みたい | bentuk biasa (tanpa だ) + みたい | ရိုးရိုးပုံစံ (だ မပါ) + みたい
    explain: みたい is the conversational よう, for guesses and likenesses. Nouns join it directly. | みたい adalah よう dalam percakapan, untuk dugaan dan kemiripan. Kata benda langsung disambung. | みたい က よう ရဲ့ အပြောပုံပါ။ နာမ်ကို တိုက်ရိုက် ဆက်ပါတယ်။
    mistake:
      wrong: 夢[ゆめ] の みたい。
      right: 夢[ゆめ] みたい。
      why: No の is needed. | Tidak perlu の. | の မလိုပါဘူး။
    neighbour:
      〜よう: よう is more formal. | よう lebih formal. | よう က ပိုတည်ပါတယ်။
    examples:
      - 二人[ふたり] は けんかした <みたい>。: They seem to have quarrelled. | Kayaknya mereka bertengkar. | နှစ်ယောက် ရန်ဖြစ်ထားပုံပဲ။
      - 今日[きょう] は 夏[なつ] <みたい> だ ね。: It's like summer today. | Hari ini mirip musim panas. | ဒီနေ့ နွေလိုပဲနော်။
      - 誰[だれ] も いない <みたい> だ よ。: Nobody seems to be in. | Kayaknya tak ada orang. | ဘယ်သူမှ ရှိပုံမရဘူး။
    exercises:
      - choose:
          兄[あに] は <子供[こども]> みたい。: My brother is like a child. | Kakakku mirip anak kecil. | အစ်ကိုက ကလေးလိုပဲ။
        wrong:
          子供[こども] の: No の here. | Tanpa の. | の မလိုပါဘူး။
          子供[こども] な: No な here. | Tanpa な. | な မလိုပါဘူး။
      - choose:
          風邪[かぜ] を <引[ひ]いた> みたい。: I seem to have caught a cold. | Kayaknya aku kena pilek. | အအေးမိသွားပုံပဲ။
        wrong:
          引[ひ]いて: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          引[ひ]きます: This is polite and not past. | Ini sopan dan bukan lampau. | ဒါက အတိတ် မဟုတ်ပါဘူး။
      - type:
          彼[かれ] は まだ <知[し]らない> みたい。: He doesn't seem to know yet. | Kayaknya dia belum tahu. | သူ သိပုံမရသေးဘူး။
        from: 知[し]る
        why: Use the plain negative. | Pakai negatif biasa. | ရိုးရိုးအငြင်း သုံးပါ။
      - spot:
          妹[いもうと] は <暇[ひま]> みたい。: My sister seems free. | Kayaknya adikku senggang. | ညီမ အားနေပုံပဲ။
        error: 暇[ひま] な
        why: Drop な. | Buang な. | な ဖြုတ်ပါ။
  quoting-tte:
    means: says that (casual) | katanya (santai) | …တဲ့; …လို့
    formation: plain form + って | bentuk biasa + って | ရိုးရိုးပုံစံ + って
    explain: って replaces the quoting と in speech. At the end of a sentence it passes on what someone said. | って menggantikan と kutipan. Di akhir kalimat artinya “katanya”. | って က ကိုးကားတဲ့ と အစားပါ။ ဝါကျအဆုံးမှာ “တဲ့” ပါ။
    mistake:
      wrong: 行[い]く って と 言[い]った。
      right: 行[い]く って 言[い]った。
      why: って replaces と. | って menggantikan と. | って ပါရင် と မလိုပါဘူး။
    neighbour:
      〜そう です: This is the polite way to report. | Ini cara sopannya. | ဒါက ယဉ်ကျေးပုံပါ။
    examples:
      - ケン くん、 少[すこ]し 遅[おく]れる <って>。: Ken says he'll be a bit late. | Kata Ken, dia agak telat. | ကဲန် နည်းနည်း နောက်ကျမယ်တဲ့။
      - 母[はは] に だめ だ <って> 言[い]われた。: Mum told me no. | Ibu bilang tidak boleh. | အမေက မရဘူးလို့ ပြောတယ်။
      - あの 映画[えいが]、 面白[おもしろ]い <って>。: They say that film is good. | Katanya film itu seru. | ဟိုရုပ်ရှင် ကောင်းတယ်တဲ့။
    exercises:
      - choose:
          エマ さん も 来[く]る <って>。: Emma says she's coming too. | Kata Emma, dia juga datang. | အမ်မာလည်း လာမယ်တဲ့။
        wrong:
          かな: That is “I wonder”. | Itu bertanya-tanya. | အဲဒါက တွေးတာပါ။
          のに: That is “even though”. | Itu “padahal”. | အဲဒါက “ရဲ့သားနဲ့” ပါ။
      - choose:
          明日[あした] は 暇[ひま] <だ> って。: He says he's free tomorrow. | Katanya besok dia senggang. | မနက်ဖြန် အားတယ်တဲ့။
        wrong:
          な: な goes before nouns. | な sebelum kata benda. | な က နာမ်ရှေ့မှာပါ။
          に: In a quote, a な-adjective takes だ. | Dalam kutipan, kata sifat な memakai だ. | ကိုးကားစကားထဲမှာ な နာမဝိသေသနနောက် だ လိုက်ပါတယ်။
      - type:
          もう <食[た]べた> って。: She says she has already eaten. | Katanya dia sudah makan. | စားပြီးပြီတဲ့။
        from: 食[た]べる
        why: Use the plain past. | Pakai lampau biasa. | ရိုးရိုးအတိတ် သုံးပါ။
      - spot:
          外[そと] は <寒[さむ]い> って。: They say it's cold out. | Katanya di luar dingin. | အပြင်မှာ အေးတယ်တဲ့။
        error: 寒[さむ]い だ
        why: い-adjectives take no だ. | Kata sifat い tanpa だ. | い နောက်မှာ だ မလိုပါဘူး။
  chau:
    means: end up doing (casual) | telanjur (santai) | …မိတယ်; …ပစ်တယ်
    formation: て しまう → ちゃう, で しまう → じゃう | て しまう → ちゃう, で しまう → じゃう | て しまう → ちゃう၊ で しまう → じゃう
    explain: This is て しまう shortened in speech. It shows regret or completion. | Ini singkatan lisan て しまう. Artinya menyesal atau tuntas. | て しまう ရဲ့ အတိုပါ။ နောင်တ ဒါမှမဟုတ် ပြီးဆုံးတာကို ပြပါတယ်။
    mistake:
      wrong: 全部[ぜんぶ] 食[た]べちゃう した。
      right: 全部[ぜんぶ] 食[た]べちゃった。
      why: The past of ちゃう is ちゃった. | Lampau ちゃう adalah ちゃった. | ちゃう ရဲ့ အတိတ်က ちゃった ပါ။
    neighbour:
      〜て しまう: Use the full form at work. | Pakai bentuk lengkap di tempat kerja. | အလုပ်မှာ အပြည့်ပုံစံ သုံးပါ။
    examples:
      - 秘密[ひみつ] を <話[はな]しちゃった>。: I let the secret out. | Aku telanjur membuka rahasia. | လျှို့ဝှက်ချက် ပြောမိပြီ။
      - 駅[えき] で <転[ころ]んじゃった>。: I went and fell at the station. | Aku terjatuh di stasiun. | ဘူတာမှာ ချော်လဲမိတယ်။
      - 急[いそ]がない と、 <遅[おく]れちゃう> よ。: Hurry, or we'll end up late. | Kalau tak cepat, nanti telat. | မလောရင် နောက်ကျသွားမယ်နော်။
    exercises:
      - choose:
          かぎ を <なくしちゃった>。: I've gone and lost my key. | Aduh, kunciku hilang. | သော့ ဖျောက်မိပြီ။
        wrong:
          なくしちゃう: It has already happened. | Ini sudah terjadi. | ဖြစ်ပြီးသားပါ။
          なくして みた: That means you tried it. | Itu berarti mencoba. | အဲဒါက စမ်းကြည့်တာပါ။
      - choose:
          ごめん、 君[きみ] の ジュース を <飲[の]んじゃった>。: Sorry, I drank your juice. | Maaf, jusmu terminum olehku. | ဆောရီး၊ မင်းဖျော်ရည် သောက်မိပြီ။
        wrong:
          飲[の]まれた: That means someone else did. | Itu diminum orang lain. | အဲဒါက သူများသောက်တာပါ။
          飲[の]もう: That is “let's drink”. | Itu ajakan minum. | အဲဒါက “သောက်စို့” ပါ။
      - type:
          もう <読[よ]んじゃった>。: I've read it all already. (shorten it) | Sudah habis kubaca. (singkatkan) | ဖတ်ပစ်လိုက်ပြီ။ (အတိုချုံ့ပါ)
        from: 読[よ]んで しまった
        why: で しまった becomes じゃった. | で しまった menjadi じゃった. | で しまった က じゃった ဖြစ်ပါတယ်။
      - spot:
          昨日[きのう] コップ を <割[わ]っちゃった>。: I broke a glass yesterday. | Kemarin aku memecahkan gelas. | မနေ့က ဖန်ခွက် ခွဲမိတယ်။
        error: 割[わ]っちゃう
        why: Yesterday needs the past. | Kemarin perlu bentuk lampau. | မနေ့ကမို့ အတိတ် သုံးပါ။
  nakya:
    means: have got to | harus (santai) | …မှ ဖြစ်မယ်
    formation: ない → なきゃ / なくちゃ | ない → なきゃ / なくちゃ | ない → なきゃ / なくちゃ
    explain: These shorten なければ and なくては. The ending いけない is usually left out, but the meaning is still “must”. | Ini singkatan なければ dan なくては. Walau いけない dihilangkan, artinya tetap “harus”. | なければ နဲ့ なくては ရဲ့ အတိုပါ။ いけない ချန်ထားလည်း “ရမယ်” ပါပဲ။
    mistake:
      wrong: もう 帰[かえ]る なきゃ。
      right: もう 帰[かえ]らなきゃ。
      why: Start from the ない-form. | Mulai dari bentuk ない. | ない ပုံစံကနေ ပြောင်းပါ။
    neighbour:
      〜なければ なりません: This is the polite form. | Ini bentuk sopannya. | ဒါက ယဉ်ကျေးပုံပါ။
    examples:
      - 彼女[かのじょ] に <謝[あやま]らなきゃ>。: I've got to apologise to her. | Aku harus minta maaf padanya. | သူ့ကို တောင်းပန်မှ ဖြစ်မယ်။
      - そろそろ <寝[ね]なくちゃ>。: I've got to get to bed. | Aku harus segera tidur. | အိပ်မှ ဖြစ်တော့မယ်။
      - 牛乳[ぎゅうにゅう] を <買[か]わなきゃ>。: I've got to buy milk. | Aku harus beli susu. | နွားနို့ ဝယ်မှ ဖြစ်မယ်။
    exercises:
      - choose:
          もう <行[い]かなきゃ>。: I've got to go now. | Aku harus pergi sekarang. | သွားမှ ဖြစ်တော့မယ်။
        wrong:
          行[い]かない: That is “won't go”. | Itu “tidak pergi”. | အဲဒါက “မသွားဘူး” ပါ။
          行[い]かないで: That is “don't go”. | Itu “jangan pergi”. | အဲဒါက “မသွားနဲ့” ပါ။
      - choose:
          早[はや]く <起[お]きなくちゃ>。: I've got to get up early. | Aku harus bangun pagi. | စောစော ထမှ ဖြစ်မယ်။
        wrong:
          起[お]きちゃった: That has already happened. | Itu sudah terjadi. | အဲဒါက ထမိပြီးသားပါ။
          起[お]きなかった: That is “didn't get up”. | Itu “tidak bangun”. | အဲဒါက “မထခဲ့ဘူး” ပါ။
      - type:
          本[ほん] を <返[かえ]さなきゃ>。: I've got to return the book. (short form) | Aku harus mengembalikan buku. (bentuk singkat) | စာအုပ် ပြန်ပေးမှ ဖြစ်မယ်။ (အတိုပုံ)
        from: 返[かえ]す
        also: かえさなくちゃ
        why: ない becomes なきゃ. | ない menjadi なきゃ. | ない က なきゃ ဖြစ်ပါတယ်။
      - spot:
          宿題[しゅくだい] を <やらなきゃ>。: I've got to do my homework. | Aku harus membuat PR. | အိမ်စာ လုပ်မှ ဖြစ်မယ်။
        error: やらなくて
        why: なくて does not mean “must”. | なくて bukan “harus”. | なくて က “ရမယ်” မဟုတ်ပါဘူး။
  teru-toku:
    means: be doing; do in advance (casual) | sedang; lebih dulu (santai) | …နေတယ်; …ထားမယ်
    formation: て いる → てる, て おく → とく | て いる → てる, て おく → とく | て いる → てる၊ て おく → とく
    explain: Speech drops the い of て いる and squeezes て おく into とく. After で they become でる and どく. | Dalam ucapan, て いる menjadi てる dan て おく menjadi とく. Dengan で menjadi でる dan どく. | အပြောမှာ て いる က てる၊ て おく က とく ဖြစ်ပါတယ်။ で ဆိုရင် でる နဲ့ どく ပါ။
    mistake:
      wrong: 買[か]って とく ね。
      right: 買[か]っとく ね。
      why: とく already contains て. | とく sudah memuat て. | とく ထဲမှာ て ပါပြီးသားပါ။
    neighbour:
      〜て いる: Write the full form. | Dalam tulisan, pakai bentuk lengkap. | စာရေးရင် အပြည့် သုံးပါ။
    examples:
      - まだ <怒[おこ]ってる>？: Are you still angry? | Masih marah? | စိတ်ဆိုးနေတုန်းလား။
      - 店[みせ] は 僕[ぼく] が <予約[よやく]しとく>。: I'll book the place in advance. | Biar aku pesan tempat dulu. | ဆိုင်ကို ငါ ကြိုမှာထားမယ်။
      - 駅[えき] で <待[ま]ってる> よ。: I'm waiting at the station. | Aku menunggu di stasiun. | ဘူတာမှာ စောင့်နေတယ်နော်။
    exercises:
      - choose:
          今[いま] テレビ を <見[み]てる>。: I'm watching TV now. | Aku sedang menonton TV. | အခု တီဗီ ကြည့်နေတယ်။
        wrong:
          見[み]とく: That is doing it in advance. | Itu melakukan lebih dulu. | အဲဒါက ကြိုလုပ်တာပါ။
          見[み]た: That is past. | Itu lampau. | အဲဒါက အတိတ်ပါ။
      - choose:
          ビール を <冷[ひ]やしとく> ね。: I'll chill the beer beforehand. | Birnya akan kudinginkan dulu. | ဘီယာ ကြိုအအေးခံထားမယ်နော်။
        wrong:
          冷[ひ]やしてた: That is “was chilling”. | Itu sudah lewat. | အဲဒါက အတိတ်ပါ။
          冷[ひ]やさない: That is negative. | Itu negatif. | အဲဒါက အငြင်းပါ။
      - type:
          僕[ぼく] が <作[つく]っとく>。: I'll make it in advance. (shorten it) | Kubuat dulu. (singkatkan) | ငါ ကြိုလုပ်ထားမယ်။ (အတိုချုံ့ပါ)
        from: 作[つく]って おく
        why: て おく becomes とく. | て おく menjadi とく. | て おく က とく ဖြစ်ပါတယ်။
      - spot:
          兄[あに] は 今[いま] <寝[ね]てる>。: My brother is asleep now. | Kakak sedang tidur. | အစ်ကို အခု အိပ်နေတယ်။
        error: 寝[ね]とく
        why: An ongoing state takes てる. | Keadaan berlangsung memakai てる. | ဖြစ်နေဆဲဆို てる သုံးပါ။
  toka:
    means: things like … and … | misalnya … atau … | …တို့ …တို့
    formation: A とか B とか | A とか B とか | A とか B とか
    explain: とか lists examples casually and implies more. It follows nouns or plain verbs. | とか menyebut contoh dengan santai. Letaknya setelah kata benda atau kata kerja biasa. | とか က ဥပမာတွေကို ပေါ့ပေါ့ပါးပါး ပြတာပါ။ နာမ်နဲ့ ရိုးရိုးကြိယာ နောက်မှာ လိုက်ပါတယ်။
    mistake:
      wrong: すし を とか 食[た]べたい。
      right: すし とか 食[た]べたい。
      why: とか follows the noun directly. | とか langsung setelah kata benda. | とか က နာမ်နောက် တိုက်ရိုက် လိုက်ပါတယ်။
    neighbour:
      〜や: や joins only nouns. | や hanya untuk kata benda. | や က နာမ်ကိုပဲ ဆက်ပါတယ်။
    examples:
      - 花[はな] <とか> ケーキ <とか> は どう？: How about flowers or cake or something? | Bagaimana kalau bunga atau kue? | ပန်းတို့ ကိတ်တို့ဆို ဘယ်လိုလဲ။
      - 京都[きょうと] <とか> 大阪[おおさか] <とか> に 行[い]きたい。: I want to go to places like Kyoto and Osaka. | Aku ingin ke Kyoto atau Osaka, misalnya. | ကျိုတိုတို့ အိုဆာကာတို့ သွားချင်တယ်။
      - 走[はし]る <とか> 泳[およ]ぐ <とか> したら？: Why not run or swim or something? | Coba lari atau berenang, misalnya. | ပြေးတာတို့ ရေကူးတာတို့ လုပ်ပါလား။
    exercises:
      - choose:
          野球[やきゅう] <とか> サッカー とか が 好[す]き。: I like baseball, football and so on. | Aku suka bisbol, sepak bola, dan sejenisnya. | ဘေ့စ်ဘောတို့ ဘောလုံးတို့ ကြိုက်တယ်။
        wrong:
          しか: That means “only”. | Itu “hanya”. | အဲဒါက “ပဲ” ပါ။
          より: That compares. | Itu membandingkan. | အဲဒါက “ထက်” ပါ။
      - choose:
          電話[でんわ]する <とか> 会[あ]う とか した ほう が いい。: You'd better phone or meet or something. | Sebaiknya telepon atau bertemu, misalnya. | ဖုန်းဆက်တာတို့ တွေ့တာတို့ လုပ်သင့်တယ်။
        wrong:
          や: や can't join verbs. | や bukan untuk kata kerja. | や က ကြိယာကို မဆက်ပါဘူး။
          も: も can't follow this verb form. | も tidak bisa di sini. | ဒီမှာ も မရပါဘူး။
      - order:
          <アニメ とか / 漫画[まんが] とか / が / 好[す]き>。: I like anime, manga and so on. | Aku suka anime, manga, dan sejenisnya. | အန်နီမေးတို့ မန်ဂါတို့ ကြိုက်တယ်။
        also: "2134"
      - spot:
          りんご <とか> バナナ とか を 買[か]った。: I bought apples, bananas and so on. | Aku beli apel, pisang, dan lain-lain. | ပန်းသီးတို့ ငှက်ပျောသီးတို့ ဝယ်တယ်။
        error: しか
        why: Examples take とか. | Contoh memakai とか. | ဥပမာဆို とか သုံးပါ။
  question-no:
    means: asking for the story (casual) | meminta penjelasan (santai) | …တာလား; …တာလဲ
    formation: plain form (noun, な-adjective + な) + の？ | bentuk biasa (benda, sifat な + な) + の？ | ရိုးရိုးပုံစံ (နာမ်၊ な နာမဝိသေသန + な) + の？
    explain: This is the casual んですか. Raise your voice on の to ask about something you have noticed. | Ini bentuk santai んですか. Naikkan nada pada の. | んですか ရဲ့ ရင်းနှီးပုံပါ။ の မှာ အသံမြှင့်ပါ။
    mistake:
      wrong: 今日[きょう] は 休[やす]み だ の？
      right: 今日[きょう] は 休[やす]み な の？
      why: だ becomes な. | だ menjadi な. | だ က な ဖြစ်ပါတယ်။
    neighbour:
      〜んですか: Use this with seniors. | Pakai ini kepada atasan. | အကြီးတွေကို ဒါ သုံးပါ။
    examples:
      - どうして 断[ことわ]った <の>？: Why did you say no? | Kenapa kamu menolak? | ဘာလို့ ငြင်းလိုက်တာလဲ။
      - もう 帰[かえ]る <の>？: Are you leaving already? | Sudah mau pulang? | ပြန်တော့မှာလား။
      - あの 人[ひと]、 彼氏[かれし] <な の>？: Is he your boyfriend? | Dia pacarmu? | ဟိုလူက ရည်းစားလား။
    exercises:
      - choose:
          魚[さかな] が 嫌[きら]い <な> の？: Do you dislike fish? | Kamu tak suka ikan? | ငါး မကြိုက်တာလား။
        wrong:
          だ: だ becomes な. | だ menjadi な. | だ က な ဖြစ်ပါတယ်။
          で: の needs な. | の perlu な. | の မှာ な လိုပါတယ်။
      - choose:
          どこ へ <行[い]く> の？: Where are you off to? | Mau ke mana? | ဘယ်သွားမလို့လဲ။
        wrong:
          行[い]こう: の can't follow this form. | の tidak mengikuti bentuk ini. | ဒီပုံစံနောက် の မရပါဘူး။
          行[い]く な: Verbs need no な. | Kata kerja tanpa な. | ကြိယာမှာ な မလိုပါဘူး။
      - type:
          ケーキ、 <食[た]べない> の？: Aren't you going to eat the cake? | Kuenya tidak dimakan? | ကိတ် မစားဘူးလား။
        from: 食[た]べる
        why: Use the plain negative. | Pakai negatif biasa. | ရိုးရိုးအငြင်း သုံးပါ။
      - spot:
          おなか が <痛[いた]い> の？: Does your stomach hurt? | Perutmu sakit? | ဗိုက်နာလို့လား။
        error: 痛[いた]い な
        why: い-adjectives take no な. | Kata sifat い tanpa な. | い နောက်မှာ な မလိုပါဘူး။
  darou:
    means: probably; right? (plain) | mungkin; kan? (biasa) | …လိမ့်မယ်; မဟုတ်လား
    formation: plain form (no だ) + だろう | bentuk biasa (tanpa だ) + だろう | ရိုးရိုးပုံစံ (だ မပါ) + だろう
    explain: だろう is the plain でしょう. It makes a guess or, with a rising voice, asks for agreement. | だろう adalah bentuk biasa でしょう. Dipakai untuk menduga atau meminta persetujuan. | でしょう ရဲ့ ရိုးရိုးပုံပါ။ ခန့်မှန်းတာ၊ အတည်ပြုခိုင်းတာမှာ သုံးပါတယ်။
    mistake:
      wrong: たぶん 冗談[じょうだん] だ だろう。
      right: たぶん 冗談[じょうだん] だろう。
      why: だろう replaces だ. | だろう menggantikan だ. | だろう က だ အစားပါ။
    neighbour:
      〜かもしれない: This is less sure. | Ini kurang yakin. | ဒါက သေချာမှု ပိုနည်းပါတယ်။
    examples:
      - 母[はは] は きっと 驚[おどろ]く <だろう>。: Mum will surely be amazed. | Ibu pasti akan heran. | အမေ သေချာပေါက် အံ့ဩလိမ့်မယ်။
      - 君[きみ] も 行[い]く <だろう>？: You're going too, right? | Kamu ikut juga, kan? | မင်းလည်း သွားမယ် မဟုတ်လား။
      - どうして 来[こ]ない ん <だろう>。: I wonder why he isn't coming. | Kenapa dia tak datang, ya? | ဘာလို့ မလာတာပါလိမ့်။
    exercises:
      - choose:
          明日[あした] は たぶん <雨[あめ]> だろう。: It will probably rain tomorrow. | Besok mungkin hujan. | မနက်ဖြန် မိုးရွာလိမ့်မယ်။
        wrong:
          雨[あめ] だ: Drop だ. | Buang だ. | だ ဖြုတ်ပါ။
          雨[あめ] な: Nouns join directly. | Kata benda langsung disambung. | နာမ်ကို တိုက်ရိုက် ဆက်ပါ။
      - choose:
          彼[かれ] は もう <着[つ]いた> だろう。: He has probably arrived by now. | Dia mungkin sudah tiba. | သူ ရောက်လောက်ပြီ။
        wrong:
          着[つ]いて: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
          着[つ]かない: That is negative. | Itu negatif. | အဲဒါက အငြင်းပါ။
      - type:
          雪[ゆき] は <降[ふ]らない> だろう。: It probably won't snow. | Mungkin salju tak akan turun. | နှင်း ကျမှာ မဟုတ်လောက်ဘူး။
        from: 降[ふ]る
        why: The negative goes before だろう. | Negatif sebelum だろう. | အငြင်းကို だろう ရှေ့ ထားပါ။
      - spot:
          たぶん <だいじょうぶ> だろう。: It will probably be fine. | Mungkin tidak apa-apa. | အဆင်ပြေလိမ့်မယ်။
        error: だいじょうぶ な
        why: No な before だろう. | Tanpa な sebelum だろう. | だろう ရှေ့မှာ な မလိုပါဘူး။
passages:
  ken-sorry:
    title: Ken says sorry | Ken minta maaf | ကဲန် တောင်းပန်တယ်
    lines:
      - ¶ ミン さん、 昨日[きのう] は ごめん。 楽[たの]しみ に して いた 試合[しあい] に 行[い]けなくて、 がっかりした だろう。: Min, sorry about yesterday. You must have been let down, missing the match you'd looked forward to. | Min, maaf soal kemarin. Pasti kecewa tak bisa ke pertandingan yang dinantikan. | ကိုမင်းရေ၊ မနေ့က ဆောရီး။ မျှော်နေတဲ့ပွဲ မသွားရလို့ စိတ်ပျက်မှာပေါ့။
      - 電車[でんしゃ] が 止[と]まった って 言[い]った けど、 あれ は うそ。 実[じつ]は 寝坊[ねぼう]しちゃった んだ。: I said the train had stopped, but that was a lie. I overslept. | Aku bilang kereta berhenti, tapi itu bohong. Aku kesiangan. | ရထားရပ်တယ်လို့ ပြောတာ လိမ်တာ။ တကယ်က အိပ်ရာထ နောက်ကျသွားတာ။
      - ¶ 来週[らいしゅう] の チケット は 僕[ぼく] が 買[か]っとく。: I'll get next week's tickets. | Tiket minggu depan biar aku yang beli. | နောက်အပတ် လက်မှတ် ငါ ဝယ်ထားမယ်။
      - だけど、 一[ひと]つ だけ 頼[たの]みたい。 朝[あさ]、 電話[でんわ] で 起[お]こして くれない？: Just one favour, though. Could you phone in the morning to wake me? | Tapi satu permintaan. Bisa bangunkan aku pagi-pagi lewat telepon? | ဒါပေမဲ့ တစ်ခုပဲ အကူအညီတောင်းမယ်။ မနက် ဖုန်းနဲ့ နှိုးပေးမလား။
    questions:
      - ask: Why did Ken really not come? | Apa sebab sebenarnya Ken tak datang? | ကဲန် တကယ် ဘာလို့ မလာတာလဲ။
        right: 起[お]きられなかった。
        wrong:
          - 電車[でんしゃ] が 止[と]まった。
          - チケット を なくした。
        evidence: 2
      - ask: What is Min asked to do? | Min diminta melakukan apa? | ကိုမင်းကို ဘာလုပ်ခိုင်းသလဲ။
        right: 朝[あさ] 電話[でんわ]する。
        wrong:
          - チケット を 買[か]う。
          - 駅[えき] で 待[ま]つ。
        evidence: 4
  sister-secret:
    title: My sister's secret | Rahasia adikku | ညီမရဲ့ လျှို့ဝှက်ချက်
    lines:
      - ¶ 妹[いもうと] に 彼氏[かれし] が できた。 もう 一年[いちねん] 付[つ]き合[あ]ってる みたい だ。: My sister has a boyfriend. It seems they've been together a year. | Adikku punya pacar. Kayaknya sudah setahun berpacaran. | ညီမ ရည်းစားရနေပြီ။ တွဲတာ တစ်နှစ် ရှိပုံပဲ။
      - 母[はは] も 兄[あに] も 知[し]って いた のに、 わたし だけ 知[し]らなかった。: Mum and my brother knew, and only I didn't. | Ibu dan Kakak tahu, hanya aku yang tidak. | အမေရော အစ်ကိုရော သိပြီး ကျွန်မပဲ မသိတာ။
      - 悔[くや]しくて、 ゆうべ 電話[でんわ] で けんかしちゃった。: It stung, and we quarrelled on the phone last night. | Aku kesal, dan semalam kami bertengkar di telepon. | မခံချင်လို့ မနေ့ညက ဖုန်းထဲ ရန်ဖြစ်မိတယ်။
      - ¶ 今朝[けさ]、 「大切[たいせつ] な 話[はなし] だ から、 会[あ]って 言[い]いたかった」 と メール が 来[き]た。: This morning she wrote, “It's important, so I wanted to tell you in person.” | Tadi pagi ia menulis, “Ini penting, jadi ingin kusampaikan langsung.” | ဒီမနက် “အရေးကြီးလို့ လူချင်းတွေ့ပြီး ပြောချင်တာ” လို့ စာလာတယ်။
      - 涙[なみだ] が 出[で]た。 今夜[こんや] 謝[あやま]らなきゃ。: I cried. I've got to apologise tonight. | Air mataku keluar. Nanti malam aku harus minta maaf. | မျက်ရည်ကျတယ်။ ဒီည တောင်းပန်မှ ဖြစ်မယ်။
    questions:
      - ask: Why was the writer upset? | Mengapa penulis kesal? | ရေးသူ ဘာလို့ မခံချင်တာလဲ။
        right: 自分[じぶん] だけ 知[し]らなかった から
        wrong:
          - 妹[いもうと] の 彼氏[かれし] が 嫌[きら]い だ から
          - 兄[あに] が 秘密[ひみつ] を 話[はな]した から
        evidence: 2
      - ask: How had her sister wanted to tell her? | Bagaimana adiknya ingin memberi tahu? | ညီမက ဘယ်လို ပြောချင်ခဲ့တာလဲ။
        right: 会[あ]って
        wrong:
          - 電話[でんわ] で
          - メール で
        evidence: 4
dialogues:
  not-a-date:
    title: Is it a date? | Kencan? | ချိန်းတွေ့တာလား
    scene: street
    lines:
      - (ani) そんなに うれしそう な 顔[かお] を して、 どこ へ 行[い]く の？: Where are you off to, looking so pleased? | Mau ke mana dengan wajah sesenang itu? | အဲဒီလောက် ပျော်နေတာ ဘယ်သွားမလို့လဲ။
      - (min) 海[うみ]。 昨日[きのう] 誘[さそ]われた んだ。: The sea. I was asked yesterday. | Ke laut. Kemarin diajak. | ပင်လယ်။ မနေ့က ခေါ်ထားလို့။
      - (ani) デート な の？ うらやましい。 どんな 人[ひと]？: A date? I'm envious. What are they like? | Kencan? Aku iri. Orangnya bagaimana? | ချိန်းတွေ့တာလား။ အားကျလိုက်တာ။ ဘယ်လိုလူလဲ။
      - (min) 厳[きび]しい けど、 心[こころ] は 優[やさ]しい よ。 べんとう も 作[つく]っとく って。: Strict but kind-hearted, and promised to make lunch too. | Tegas tapi baik hati. Katanya mau menyiapkan bekal. | တင်းကျပ်ပေမဲ့ စိတ်ကောင်းရှိတယ်။ ထမင်းဘူးလည်း လုပ်ထားမယ်တဲ့။
      - (ani) すてき。 わたし も 知[し]ってる 人[ひと]？: Lovely. Someone I know? | Manisnya. Aku kenal? | ကောင်းလိုက်တာ။ ငါသိတဲ့သူလား။
      - (min) うん、 石川[いしかわ] さん。 釣[つ]り だ よ。 あ、 もう 行[い]かなきゃ。: Yes, Mr Ishikawa. We're going fishing. Oh, got to go. | Ya, Pak Ishikawa. Memancing. Ah, aku harus pergi. | အင်း၊ အီရှိကာဝါဆန်း။ ငါးမျှားမှာ။ သွားမှ ဖြစ်တော့မယ်။
    questions:
      - ask: What is Min going to do? | Apa yang akan dilakukan Min? | ကိုမင်း ဘာသွားလုပ်မှာလဲ။
        right: 釣[つ]り
        wrong: [デート, サッカー]
        evidence: 6
      - ask: Who is making lunch? | Siapa yang membuat bekal? | ထမင်းဘူး ဘယ်သူ လုပ်မလဲ။
        right: 石川[いしかわ] さん
        wrong:
          - アニ さん
          - ミン さん
        evidence: 4
  eaten-cake:
    title: Who ate it? | Siapa yang makan? | ဘယ်သူ စားတာလဲ
    scene: home
    lines:
      - (ken) まだ 怒[おこ]ってる の？: Are you still angry? | Masih marah? | စိတ်ဆိုးနေတုန်းလား။
      - (ono) あの ケーキ、 楽[たの]しみ に して いた の よ。: I was looking forward to that cake. | Nenek sudah menantikan kue itu. | ဟိုကိတ်ကို မျှော်နေတာ။
      - (ken) モチ が 食[た]べちゃった みたい だ よ。: It seems Mochi ate it. | Kayaknya dimakan Mochi. | မိုချီ စားပစ်ပုံပဲ။
      - (ono) ねこ が フォーク を 使[つか]う の？ そんな うそ は 信[しん]じません。: Does a cat use a fork? I don't believe such lies. | Kucing pakai garpu? Nenek tak percaya bohong begitu. | ကြောင်က ခက်ရင်းသုံးလို့လား။ အဲဒီလို လိမ်တာ မယုံဘူး။
      - (ken) ごめん、 冗談[じょうだん]。 アイス とか チョコレート とか、 買[か]って くる よ。: Sorry, joking. I'll go and get ice cream or chocolate or something. | Maaf, bercanda. Kubelikan es krim atau cokelat, ya. | ဆောရီး၊ နောက်တာ။ ရေခဲမုန့်တို့ ချောကလက်တို့ ဝယ်လာမယ်။
      - (ono) 仕方[しかた]がない ね。 でも、 同[おな]じ ケーキ が いい。 二[ふた]つ ね。: Oh well. But I want the same cake. Two of them. | Apa boleh buat. Tapi Nenek mau kue yang sama. Dua. | မတတ်နိုင်ဘူးပေါ့။ ဒါပေမဲ့ အဲဒီကိတ်ပဲ လိုချင်တယ်။ နှစ်ခုနော်။
    questions:
      - ask: What gave Ken's lie away? | Apa yang membongkar kebohongan Ken? | ကဲန် လိမ်တာ ဘာကြောင့် ပေါ်သလဲ။
        right: フォーク
        wrong: [スプーン, ナイフ]
        evidence: 4
      - ask: What does Mrs Ono want him to buy? | Bu Ono ingin dibelikan apa? | အိုနိုဆန်းက ဘာဝယ်စေချင်သလဲ။
        right: ケーキ
        wrong: [アイス, チョコレート]
        evidence: 6
checked: 十分[じゅっぷん] 何[なん]
