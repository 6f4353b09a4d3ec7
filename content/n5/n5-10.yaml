words:
  工場:
    - factory | pabrik | စက်ရုံ
    - この 工場[こうじょう] で べんとう を 作[つく]ります。: We make packed lunches at this factory. | Di pabrik ini kami membuat bento. | ဒီစက်ရုံမှာ ထမင်းဘူး ထုတ်ပါတယ်။
  開ける:
    - to open something | membuka | ဖွင့်တယ်
    - 毎朝[まいあさ] へや の 窓[まど] を 開[あ]けます。: I open my window every morning. | Setiap pagi saya membuka jendela kamar. | မနက်တိုင်း ပြတင်းပေါက် ဖွင့်ပါတယ်။
  手:
    - hand | tangan | လက်
    - 水[みず] で 手[て] を 洗[あら]いました。: I washed my hands with water. | Saya mencuci tangan dengan air. | ရေနဲ့ လက်ဆေးခဲ့ပါတယ်။
  大切:
    - precious; important | berharga; penting | တန်ဖိုးထားရတဲ့; အရေးကြီးတဲ့
    - これ は 大切[たいせつ] な 家族[かぞく] の 写真[しゃしん] です。: This is a precious family photo. | Ini foto keluarga yang berharga. | ဒါက တန်ဖိုးထားရတဲ့ မိသားစုဓာတ်ပုံပါ။
  まず:
    - first of all | pertama-tama | အရင်ဆုံး
    - まず 野菜[やさい] を 洗[あら]います。: First, wash the vegetables. | Pertama-tama, cuci sayurnya. | အရင်ဆုံး ဟင်းသီးဟင်းရွက် ဆေးပါတယ်။
  取る:
    - to take; to pick up | mengambil | ယူတယ်
    - 箱[はこ] から マスク を 取[と]りました。: I took a mask from the box. | Saya mengambil masker dari kotak. | ဘူးထဲက နှာခေါင်းစည်း ယူခဲ့ပါတယ်။
  帽子:
    - hat; cap | topi | ဦးထုပ်
    - 工場[こうじょう] の 帽子[ぼうし] は 白[しろ]い です。: The factory caps are white. | Topi pabrik berwarna putih. | စက်ရုံ ဦးထုပ်က အဖြူပါ။
  急ぐ:
    - to hurry | bergegas | အလျင်လိုတယ်; မြန်မြန်လုပ်တယ်
    - バス が 来[き]ます よ。 急[いそ]ぎましょう。: The bus is coming. Let's hurry. | Busnya datang. Ayo bergegas. | ကားလာပြီ။ မြန်မြန်လုပ်ရအောင်။
  汚い:
    - dirty | kotor | ညစ်ပတ်တဲ့
    - 台所[だいどころ] が 汚[きたな]い です から、 掃除[そうじ]します。: The kitchen is dirty, so I'll clean it. | Dapurnya kotor, jadi saya bersihkan. | မီးဖိုချောင် ညစ်ပတ်လို့ သန့်ရှင်းရေး လုပ်ပါမယ်။
  もっと:
    - more | lebih | ပိုပြီး
    - もっと 大[おお]きい 袋[ふくろ] が 欲[ほ]しい です。: I want a bigger bag. | Saya mau kantong yang lebih besar. | ပိုကြီးတဲ့ အိတ် လိုချင်ပါတယ်။
  閉める:
    - to shut something | menutup | ပိတ်တယ် (တံခါး)
    - 冷蔵庫[れいぞうこ] の ドア を 閉[し]めました か。: Did you shut the fridge door? | Pintu kulkas sudah ditutup? | ရေခဲသေတ္တာ တံခါး ပိတ်ပြီးပြီလား။
  手伝う:
    - to help with | membantu | ကူညီတယ်
    - 週末[しゅうまつ] は 父[ちち] の 仕事[しごと] を 手伝[てつだ]います。: At weekends I help with my father's work. | Akhir pekan saya membantu pekerjaan ayah. | ပိတ်ရက်မှာ အဖေ့အလုပ်ကို ကူပါတယ်။
  荷物:
    - luggage; load | barang bawaan | ဝန်စည်စလယ်
    - 重[おも]い 荷物[にもつ] は わたし が 持[も]ちます。: I will carry the heavy luggage. | Barang yang berat biar saya bawa. | လေးတဲ့ အထုပ်ကို ကျွန်တော် သယ်ပါမယ်။
  軽い:
    - light (in weight) | ringan | ပေါ့တဲ့
    - この 箱[はこ] は 大[おお]きい です が、 軽[かる]い です。: This box is big but light. | Kotak ini besar, tetapi ringan. | ဒီဘူးက ကြီးပေမဲ့ ပေါ့ပါတယ်။
  質問:
    - question | pertanyaan | မေးခွန်း
    - 先生[せんせい]、 質問[しつもん] が あります。: Teacher, I have a question. | Pak Guru, saya ada pertanyaan. | ဆရာ၊ မေးစရာ ရှိပါတယ်။
  切る:
    - to cut | memotong | လှီးတယ်; ဖြတ်တယ်
    - ナイフ で 鶏肉[とりにく] を 切[き]ります。: I cut the chicken with a knife. | Saya memotong ayam dengan pisau. | ဓားနဲ့ ကြက်သား လှီးပါတယ်။
  言う:
    - to say | mengatakan | ပြောတယ်
    - もういちど なまえ を 言[い]います ね。: I'll say my name once more. | Saya sebutkan nama saya sekali lagi, ya. | နာမည်ကို ထပ်ပြောမယ်နော်။
  機械:
    - machine | mesin | စက်
    - この 機械[きかい] で おにぎり を 作[つく]ります。: This machine makes the rice balls. | Onigiri dibuat dengan mesin ini. | ဒီစက်နဲ့ ထမင်းဆုပ် လုပ်ပါတယ်။
  簡単:
    - simple | sederhana; gampang | ရိုးရှင်းလွယ်ကူတဲ့
    - 朝[あさ] は 簡単[かんたん] な 料理[りょうり] を 作[つく]ります。: In the morning I cook something simple. | Pagi hari saya membuat masakan sederhana. | မနက်မှာ လွယ်တဲ့ဟင်း ချက်ပါတယ်။
  もう少し:
    - a little more | sedikit lagi | နောက်ထပ် နည်းနည်း
    - ご飯[はん] を もう少[すこ]し ください。: A little more rice, please. | Minta nasi sedikit lagi. | ထမင်း နည်းနည်း ထပ်ပေးပါ။
  押す:
    - to push; to press | mendorong; menekan | တွန်းတယ်; နှိပ်တယ်
    - 二人[ふたり] で 重[おも]い ドア を 押[お]しました。: The two of us pushed the heavy door. | Kami berdua mendorong pintu yang berat. | နှစ်ယောက်သား လေးတဲ့ တံခါးကို တွန်းခဲ့ပါတယ်။
  立つ:
    - to stand | berdiri | မတ်တတ်ရပ်တယ်
    - 席[せき] が ありません から、 立[た]ちます。: There are no seats, so I'll stand. | Tidak ada kursi, jadi saya berdiri. | ခုံမရှိလို့ မတ်တတ်ရပ်ပါမယ်။
  ボタン:
    - button | tombol; kancing | ခလုတ်; ကြယ်သီး
    - どの ボタン を 押[お]します か。: Which button do I press? | Tombol mana yang ditekan? | ဘယ်ခလုတ် နှိပ်ရမလဲ။
  同じ:
    - same | sama | တူညီတဲ့
    - 兄[あに] と わたし は 同[おな]じ 会社[かいしゃ] です。: My brother and I are at the same company. | Kakak dan saya di perusahaan yang sama. | အစ်ကိုနဲ့ ကျွန်တော် ကုမ္ပဏီ တူပါတယ်။
  気をつける:
    - to be careful | berhati-hati | သတိထားတယ်
    - 夜[よる] の 道[みち] は 車[くるま] に 気[き]をつけましょう。: Watch out for cars on the road at night. | Hati-hati terhadap mobil di jalan malam hari. | ညဘက် လမ်းမှာ ကားကို သတိထားကြပါ။
  運ぶ:
    - to carry | mengangkut | သယ်တယ်
    - 車[くるま] で ベッド を 運[はこ]びました。: We carried the bed by car. | Kami mengangkut tempat tidur dengan mobil. | ခုတင်ကို ကားနဲ့ သယ်ခဲ့ပါတယ်။
  つける:
    - to switch on | menyalakan | ဖွင့်တယ် (မီး၊ စက်)
    - 暗[くら]い です ね。 電気[でんき] を つけましょう。: It's dark. Let's put the light on. | Gelap, ya. Mari nyalakan lampu. | မှောင်တယ်နော်။ မီးဖွင့်ရအောင်။
  昼休み:
    - lunch break | istirahat siang | နေ့လယ်နားချိန်
    - 昼休[ひるやす]み は 十二時[じゅうにじ] から です。: The lunch break starts at twelve. | Istirahat siang mulai pukul dua belas. | နေ့လယ်နားချိန်က ဆယ့်နှစ်နာရီကနေ စပါတယ်။
  大変:
    - tough; hard work | berat; repot | ပင်ပန်းခက်ခဲတဲ့
    - 夜[よる] の 仕事[しごと] は 大変[たいへん] です。: Night work is tough. | Kerja malam itu berat. | ညအလုပ်က ပင်ပန်းပါတယ်။
  はさみ:
    - scissors | gunting | ကတ်ကြေး
    - はさみ で 髪[かみ] を 切[き]りました。: I cut my hair with scissors. | Saya memotong rambut dengan gunting. | ကတ်ကြေးနဲ့ ဆံပင် ညှပ်ခဲ့ပါတယ်။
  消す:
    - to switch off; to erase | mematikan; menghapus | ပိတ်တယ် (မီး); ဖျက်တယ်
    - もう 寝[ね]ます から、 テレビ を 消[け]します。: I'm going to bed, so I'll turn off the TV. | Saya mau tidur, jadi TV saya matikan. | အိပ်တော့မှာမို့ တီဗီ ပိတ်ပါမယ်။
  始める:
    - to start something | memulai | စလုပ်တယ်
    - 八時[はちじ] です。 仕事[しごと] を 始[はじ]めましょう。: It's eight. Let's start work. | Sudah pukul delapan. Mari mulai bekerja. | ရှစ်နာရီ ထိုးပြီ။ အလုပ် စရအောင်။
  事務所:
    - office (room) | ruang kantor | ရုံးခန်း
    - 工場[こうじょう] の かぎ は 事務所[じむしょ] に あります。: The factory key is in the office. | Kunci pabrik ada di ruang kantor. | စက်ရုံသော့က ရုံးခန်းမှာ ရှိပါတယ်။
  だめ:
    - not allowed; no good | tidak boleh; payah | မရဘူး; အသုံးမကျတဲ့
    - 工場[こうじょう] の 中[なか] で 写真[しゃしん] は だめ です。: No photos inside the factory. | Di dalam pabrik tidak boleh memotret. | စက်ရုံထဲမှာ ဓာတ်ပုံရိုက်လို့ မရပါဘူး။
  失礼します:
    - excuse me (entering, leaving) | permisi (masuk, pamit) | ခွင့်ပြုပါဦး
    - 今日[きょう] は もう 帰[かえ]ります。 失礼[しつれい]します。: I'm going home now. Excuse me. | Hari ini saya pulang dulu. Permisi. | ဒီနေ့ ပြန်ပါတော့မယ်။ ခွင့်ပြုပါဦး။
kanji:
  手:
    - hand | tangan | လက်
    - Fingers spread out on both sides of a curved wrist make a <hand>. | Jari-jari yang terbuka di atas pergelangan membentuk <tangan>. | လက်ကောက်ဝတ်ပေါ်မှာ လက်ချောင်းတွေ ဖြန့်ထားတဲ့ <လက်> ပုံပါ။
  言:
    - say; words | kata | စကား
    - Lines of sound rise from an open mouth as you <say> your <words>. | Garis-garis suara naik dari mulut yang mengucapkan <kata>. | ပါးစပ်ကနေ အသံလှိုင်းတွေ တက်လာတာက <စကား> ပါ။
  立:
    - stand | berdiri | မတ်တတ်ရပ်
    - With arms out and both feet on the ground, you <stand>. | Dengan lengan terentang dan dua kaki di tanah, orang itu <berdiri>. | လက်ဆန့်၊ ခြေနှစ်ဖက် မြေမှာချပြီး <မတ်တတ်ရပ်> နေပုံပါ။
  休:
    - rest | istirahat | အနားယူ
    - After a long shift, a <person> slumps against a <tree> to <rest>. | Seusai kerja, <orang> itu bersandar di <pohon> untuk <istirahat>. | အလုပ်ပင်ပန်းလာတဲ့ <လူ> က <သစ်ပင်> ကို မှီပြီး <အနားယူ> ပါတယ်။
grammar:
  te-form:
    means: the て form | bentuk て | て ပုံစံ
    formation: う, つ, る → って; む, ぶ, ぬ → んで; く → いて; ぐ → いで; す → して; group 2 る → て | う, つ, る → って; む, ぶ, ぬ → んで; く → いて; ぐ → いで; す → して; golongan 2 る → て | う၊ つ၊ る → って; む၊ ぶ၊ ぬ → んで; く → いて; ぐ → いで; す → して; အုပ်စု ၂ る → て
    explain: The て form links a verb to what follows, and alone it is a friendly request. Learn して, 来[き]て and 行[い]って as exceptions. | Bentuk て menyambung kata kerja dengan lanjutannya; jika berdiri sendiri, menjadi permintaan akrab. Hafalkan して, 来[き]て, dan 行[い]って. | て ပုံစံက ကြိယာကို နောက်စကားနဲ့ ဆက်ပေးပြီး သီးသန့်ဆို ရင်းနှီးတဲ့ တောင်းဆိုမှုပါ။ して၊ 来[き]て၊ 行[い]って က ခြွင်းချက်ပါ။
    mistake:
      wrong: ちょっと 待[ま]ちて。
      right: ちょっと 待[ま]って。
      why: つ becomes って. | つ menjadi って. | つ က って ဖြစ်ပါတယ်။
    neighbour:
      〜ます: ます shows tense; て has none. | ます menunjukkan waktu; て tidak. | ます က ကာလပြပြီး て က မပြပါဘူး။
    slip: verb-group
    examples:
      - ケン、 ドア を <開[あ]けて>。: Ken, open the door. | Ken, buka pintunya. | ကဲန်ရေ၊ တံခါး ဖွင့်ပေး။
      - その 塩[しお] を <取[と]って>。: Pass that salt. | Ambilkan garam itu. | အဲဒီဆား ယူပေး။
      - 電車[でんしゃ] が 来[く]る よ。 <急[いそ]いで>！: The train's coming. Hurry! | Keretanya datang. Cepat! | ရထားလာပြီ။ မြန်မြန်။
    exercises:
      - choose:
          この メモ を <読[よ]んで>。: Read this note. | Baca memo ini. | ဒီစာကို ဖတ်ပေး။
        wrong:
          読[よ]みて: む becomes んで. | む menjadi んで. | む က んで ဖြစ်ပါတယ်။
          読[よ]って: って is for う, つ and る. | って untuk う, つ, dan る. | って က う၊ つ၊ る အတွက်ပါ။
      - choose:
          ここ に なまえ を <書[か]いて>。: Write your name here. | Tulis namamu di sini. | ဒီမှာ နာမည် ရေးပေး။
        wrong:
          書[か]きて: く becomes いて. | く menjadi いて. | く က いて ဖြစ်ပါတယ်။
          書[か]いで: いで is for ぐ. | いで untuk ぐ. | いで က ぐ အတွက်ပါ။
      - type:
          銀行[ぎんこう] に <行[い]って>。: Go to the bank. (て form) | Pergilah ke bank. (bentuk て) | ဘဏ်ကို သွားပေး။ (て ပုံစံ)
        from: 行[い]く
        why: 行[い]く is an exception. | 行[い]く adalah pengecualian. | 行[い]く က ခြွင်းချက်ပါ။
      - type:
          写真[しゃしん] を <見[み]せて>。: Show me the photo. (て form) | Perlihatkan fotonya. (bentuk て) | ဓာတ်ပုံ ပြပါဦး။ (て ပုံစံ)
        from: 見[み]せる
        why: In group 2, る becomes て. | Pada golongan 2, る menjadi て. | အုပ်စု ၂ မှာ る က て ဖြစ်ပါတယ်။
  te-kudasai:
    means: please do | tolong; silakan | …ပေးပါ
    formation: て form + ください | bentuk て + ください | て ပုံစံ + ください
    explain: This asks or invites someone to do something. Start with すみません to soften a request. | Pola ini meminta atau mempersilakan. Awali dengan すみません agar lebih halus. | တစ်ခုခု လုပ်ပေးဖို့ တောင်းဆိုတာပါ။ すみません နဲ့ စရင် ပိုယဉ်ကျေးပါတယ်။
    mistake:
      wrong: 手[て] を 洗[あら]う ください。
      right: 手[て] を 洗[あら]って ください。
      why: ください follows the て form. | ください mengikuti bentuk て. | ください ရှေ့မှာ て ပုံစံ လိုပါတယ်။
    neighbour:
      〜を ください: That asks for a thing, not an action. | Itu meminta benda, bukan tindakan. | အဲဒါက ပစ္စည်းတောင်းတာပါ။
    examples:
      - ゆっくり <話[はな]して ください>。: Please speak slowly. | Tolong bicara pelan-pelan. | ဖြည်းဖြည်း ပြောပေးပါ။
      - どうぞ、 ここ に <座[すわ]って ください>。: Please sit here. | Silakan duduk di sini. | ဒီမှာ ထိုင်ပါ။
      - 帽子[ぼうし] を <取[と]って ください>。: Please take off your cap. | Tolong lepas topinya. | ဦးထုပ် ချွတ်ပေးပါ။
    exercises:
      - choose:
          この タオル を <使[つか]って> ください。: Please use this towel. | Silakan pakai handuk ini. | ဒီပဝါကို သုံးပါ။
        wrong:
          使[つか]います: ます cannot precede ください. | ます tidak bisa diikuti ください. | ください ရှေ့မှာ ます မထားရပါဘူး။
          使[つか]いて: う becomes って. | う menjadi って. | う က って ဖြစ်ပါတယ်။
      - choose:
          窓[まど] を <閉[し]めて ください>。: Please shut the window. | Tolong tutup jendelanya. | ပြတင်းပေါက် ပိတ်ပေးပါ။
        wrong:
          閉[し]めたい です: This is your own wish to do it. | Ini keinginan sendiri. | ဒါက ကိုယ်တိုင် လုပ်ချင်တာပါ။
          閉[し]めました: This says it is done. | Ini berarti sudah dilakukan. | ဒါက လုပ်ပြီးပြီလို့ ဆိုတာပါ။
      - type:
          明日[あした] は 八時[はちじ] に <来[き]て> ください。: Please come at eight tomorrow. | Besok datanglah pukul delapan. | မနက်ဖြန် ရှစ်နာရီ လာပေးပါ။
        from: 来[く]る
        why: 来[く]る becomes 来[き]て. | 来[く]る menjadi 来[き]て. | 来[く]る က 来[き]て ဖြစ်ပါတယ်။
      - order:
          <道[みち] / を / 教[おし]えて / ください>。: Please tell me the way. | Tolong beri tahu jalannya. | လမ်းပြပေးပါ။
  te-sequence:
    means: do A and then B | A, lalu B | …ပြီး …
    formation: て form + next action | bentuk て + tindakan berikutnya | て ပုံစံ + နောက်လုပ်ဆောင်ချက်
    explain: Use the て form to list actions in order. Only the last verb shows the tense. | Bentuk て mengurutkan tindakan. Hanya kata kerja terakhir yang menunjukkan waktu. | လုပ်တာတွေကို “ပြီး” လို အစဉ်လိုက် ဆက်ပေးပါတယ်။ ကာလကို နောက်ဆုံးကြိယာမှာပဲ ပြပါတယ်။
    mistake:
      wrong: 起[お]きます、 ご飯[はん] を 食[た]べて です。
      right: 起[お]きて、 ご飯[はん] を 食[た]べます。
      why: て goes on the first verb, ます on the last. | て pada kata kerja pertama, ます pada yang terakhir. | ရှေ့ကြိယာမှာ て၊ နောက်ဆုံးမှာ ます ပါ။
    neighbour:
      〜と 〜: と lists nouns, not actions. | と mendaftar benda, bukan tindakan. | と က နာမ်တွေကို ဆက်တာပါ။
    examples:
      - バス に <乗[の]って>、 工場[こうじょう] に 行[い]きます。: I take the bus and go to the factory. | Saya naik bus, lalu ke pabrik. | ဘတ်စ်ကားစီးပြီး စက်ရုံ သွားပါတယ်။
      - 箱[はこ] を <開[あ]けて>、 中[なか] を 見[み]ました。: I opened the box and looked inside. | Saya membuka kotak, lalu melihat isinya. | ဘူးဖွင့်ပြီး အထဲကို ကြည့်ခဲ့ပါတယ်။
      - 橋[はし] を <渡[わた]って>、 右[みぎ] に 曲[ま]がって ください。: Cross the bridge and turn right. | Seberangi jembatan, lalu belok kanan. | တံတားကူးပြီး ညာကွေ့ပါ။
    exercises:
      - choose:
          昨日[きのう] は 友達[ともだち] に <会[あ]って>、 映画[えいが] を 見[み]ました。: Yesterday I met a friend and saw a film. | Kemarin saya bertemu teman, lalu menonton film. | မနေ့က သူငယ်ချင်းနဲ့ တွေ့ပြီး ရုပ်ရှင်ကြည့်ခဲ့ပါတယ်။
        wrong:
          会[あ]う: This form does not link actions. | Bentuk ini tidak menyambung tindakan. | ဒီပုံစံနဲ့ ဆက်လို့ မရပါဘူး။
          会[あ]いて: う becomes って. | う menjadi って. | う က って ဖြစ်ပါတယ်။
      - choose:
          くすり を <飲[の]んで>、 寝[ね]ます。: I'll take my medicine and go to bed. | Saya minum obat, lalu tidur. | ဆေးသောက်ပြီး အိပ်ပါမယ်။
        wrong:
          飲[の]んて: After ん comes で. | Setelah ん dipakai で. | ん နောက်မှာ で ပါ။
          飲[の]む: This form does not link actions. | Bentuk ini tidak menyambung tindakan. | ဒီပုံစံနဲ့ ဆက်လို့ မရပါဘူး။
      - type:
          うち に <帰[かえ]って>、 料理[りょうり] を します。: I'll go home and cook. | Saya pulang, lalu memasak. | အိမ်ပြန်ပြီး ဟင်းချက်ပါမယ်။
        from: 帰[かえ]る
        why: 帰[かえ]る is group 1. | 帰[かえ]る golongan 1. | 帰[かえ]る က အုပ်စု ၁ ပါ။
      - spot:
          野菜[やさい] を <切[き]って>、 皿[さら] に 入[い]れます。: Cut the vegetables and put them in the dish. | Potong sayur, lalu masukkan ke piring. | အသီးအရွက် လှီးပြီး ပန်းကန်ထဲ ထည့်ပါတယ်။
        error: 切[き]て
        why: 切[き]る is group 1 and needs っ. | 切[き]る golongan 1 dan perlu っ. | 切[き]る က အုပ်စု ၁ မို့ っ လိုပါတယ်။
  te-kara:
    means: only after doing | setelah … baru | …ပြီးမှ
    formation: て form + から | bentuk て + から | て ပုံစံ + から
    explain: The first action is finished before the second begins. Use it when the order matters. | Tindakan pertama selesai dulu, baru yang kedua. Pakailah bila urutannya penting. | ပထမအလုပ် ပြီးမှ ဒုတိယအလုပ် စတာပါ။ အစီအစဉ် အရေးကြီးတဲ့အခါ သုံးပါ။
    mistake:
      wrong: 食[た]べました て から、 行[い]きます。
      right: 食[た]べて から、 行[い]きます。
      why: The verb itself takes the て form. | Kata kerjanya sendiri diubah ke bentuk て. | ကြိယာကိုယ်တိုင် て ပုံစံ ပြောင်းရပါတယ်။
    neighbour:
      〜ます から: After ます, から means “because”. | Setelah ます, から berarti “karena”. | ます နောက်က から က “လို့” ပါ။
    examples:
      - 手[て] を <洗[あら]って から>、 食[た]べます。: I eat after washing my hands. | Saya makan setelah mencuci tangan. | လက်ဆေးပြီးမှ စားပါတယ်။
      - 仕事[しごと] が <終[お]わって から>、 学校[がっこう] に 行[い]きます。: I go to school after work ends. | Saya ke sekolah setelah kerja selesai. | အလုပ်ပြီးမှ ကျောင်းသွားပါတယ်။
      - メニュー を <見[み]て から> 決[き]めます。: I'll decide after seeing the menu. | Saya putuskan setelah melihat menu. | မီနူးကြည့်ပြီးမှ ဆုံးဖြတ်ပါမယ်။
    exercises:
      - choose:
          きっぷ を <買[か]って から>、 乗[の]ります。: I get on after buying a ticket. | Saya naik setelah membeli tiket. | လက်မှတ်ဝယ်ပြီးမှ စီးပါတယ်။
        wrong:
          買[か]う から: This means “because I buy”. | Ini berarti “karena membeli”. | ဒါက “ဝယ်မှာမို့” ပါ။
          買[か]って まで: まで does not mean “after”. | まで bukan “setelah”. | まで က “ပြီးမှ” မဟုတ်ပါဘူး။
      - choose:
          バス が 止[と]まって <から> 立[た]って ください。: Stand up after the bus has stopped. | Berdirilah setelah bus berhenti. | ကားရပ်ပြီးမှ ထပါ။
        wrong:
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
          ごろ: ごろ follows a clock time. | ごろ mengikuti jam. | ごろ က နာရီနောက်မှာ လိုက်ပါတယ်။
      - type:
          お風呂[ふろ] に <入[はい]って> から 寝[ね]ます。: I go to bed after a bath. | Saya tidur setelah mandi. | ရေချိုးပြီးမှ အိပ်ပါတယ်။
        from: 入[はい]る
        why: 入[はい]る is group 1. | 入[はい]る golongan 1. | 入[はい]る က အုပ်စု ၁ ပါ။
      - order:
          <お金[かね] を / 払[はら]って / から / 帰[かえ]ります>。: I'll go home after paying. | Saya pulang setelah membayar. | ပိုက်ဆံရှင်းပြီးမှ ပြန်ပါမယ်။
  offer-mashou-ka:
    means: shall I? | bagaimana kalau saya …? | …ပေးရမလား
    formation: ます → ましょう か | ます → ましょう か | ます → ましょう か
    explain: Use this to offer help. Accept with おねがいします, or decline with だいじょうぶ です. | Pola ini menawarkan bantuan. Terima dengan おねがいします atau tolak dengan だいじょうぶ です. | ကူညီဖို့ ကမ်းလှမ်းတာပါ။ လက်ခံရင် おねがいします၊ ငြင်းရင် だいじょうぶ です ပါ။
    mistake:
      wrong: わたし が 持[も]つ ましょう か。
      right: わたし が 持[も]ちましょう か。
      why: Start from the ます form. | Mulailah dari bentuk ます. | ます ပုံစံကနေ ပြောင်းရပါတယ်။
    neighbour:
      〜ません か: That invites the other person to act. | Itu mengajak lawan bicara. | အဲဒါက တစ်ဖက်လူကို ဖိတ်တာပါ။
    examples:
      - 掃除[そうじ] を <手伝[てつだ]いましょう か>。: Shall I help with the cleaning? | Boleh saya bantu bersih-bersih? | သန့်ရှင်းရေး ကူပေးရမလား။
      - 写真[しゃしん] を <撮[と]りましょう か>。: Shall I take your photo? | Mau saya fotokan? | ဓာတ်ပုံ ရိုက်ပေးရမလား။
      - 地図[ちず] を <書[か]きましょう か>。: Shall I draw you a map? | Mau saya gambarkan peta? | မြေပုံ ဆွဲပေးရမလား။
    exercises:
      - choose:
          かばん を <持[も]ちましょう か>。: Shall I carry your bag? | Mau saya bawakan tasnya? | အိတ် သယ်ပေးရမလား။
        wrong:
          持[も]って ください: This asks them to carry it. | Ini meminta dia membawanya. | ဒါက သူ့ကို သယ်ခိုင်းတာပါ။
          持[も]ちました か: This asks about the past. | Ini menanyakan masa lalu. | ဒါက ပြီးခဲ့တာကို မေးတာပါ။
      - choose:
          わたし が <切[き]りましょう> か。: Shall I cut it? | Mau saya potongkan? | ကျွန်တော် လှီးပေးရမလား။
        wrong:
          切[き]りたい です: This is a wish, not an offer. | Ini keinginan, bukan tawaran. | ဒါက ဆန္ဒပါ၊ ကမ်းလှမ်းတာ မဟုတ်ပါဘူး။
          切[き]ましょう: 切[き]る needs り. | 切[き]る perlu り. | 切[き]る မှာ り လိုပါတယ်။
      - type:
          窓[まど] を <開[あ]けましょう> か。: Shall I open the window? (polite) | Mau saya bukakan jendela? (sopan) | ပြတင်းပေါက် ဖွင့်ပေးရမလား။ (ယဉ်ကျေးပုံ)
        from: 開[あ]ける
        why: ます becomes ましょう. | ます menjadi ましょう. | ます က ましょう ဖြစ်ပါတယ်။
      - order:
          <コーヒー / を / 入[い]れましょう / か>。: Shall I make coffee? | Mau saya buatkan kopi? | ကော်ဖီ ဖျော်ပေးရမလား။
  te-mo-ii:
    means: may; it is all right to | boleh | …လို့ ရပါတယ်
    formation: て form + も いい です | bentuk て + も いい です | て ပုံစံ + も いい です
    explain: This gives permission, and with か it asks for it. A friendly yes is はい、 どうぞ. | Pola ini memberi izin; dengan か, meminta izin. Jawaban ramahnya はい、 どうぞ. | ခွင့်ပြုတာပါ၊ か ထည့်ရင် ခွင့်တောင်းတာပါ။ はい、 どうぞ လို့ ဖြေနိုင်ပါတယ်။
    mistake:
      wrong: 入[はい]る も いい です か。
      right: 入[はい]って も いい です か。
      why: Use the て form before も. | Sebelum も, pakai bentuk て. | も ရှေ့မှာ て ပုံစံ သုံးပါ။
    neighbour:
      〜ましょう か: That offers help instead of asking leave. | Itu menawarkan bantuan, bukan meminta izin. | အဲဒါက ကူညီဖို့ ကမ်းလှမ်းတာပါ။
    examples:
      - トイレ に <行[い]って も いい です> か。: May I go to the toilet? | Boleh saya ke toilet? | အိမ်သာ သွားလို့ ရမလား။
      - 今日[きょう] は もう <帰[かえ]って も いい です> よ。: You may go home now. | Hari ini sudah boleh pulang. | ဒီနေ့ ပြန်လို့ ရပါပြီ။
      - ここ に 荷物[にもつ] を <置[お]いて も いい です> か。: May I put my luggage here? | Boleh menaruh barang di sini? | ဒီမှာ အထုပ်ထားလို့ ရမလား။
    exercises:
      - choose:
          この いす を <使[つか]って も いい です> か。: May I use this chair? | Boleh saya pakai kursi ini? | ဒီခုံ သုံးလို့ ရမလား။
        wrong:
          使[つか]いたい です: This asks if they want to. | Ini menanyakan keinginannya. | ဒါက သုံးချင်လား မေးတာပါ။
          使[つか]いません: This invites them to use it. | Ini mengajak dia memakainya. | ဒါက သူ့ကို သုံးဖို့ ဖိတ်တာပါ။
      - choose:
          少[すこ]し 休[やす]んで <も> いい です よ。: You may rest a little. | Boleh istirahat sebentar. | ခဏ နားလို့ ရပါတယ်။
        wrong:
          を: を does not follow the て form. | を tidak mengikuti bentuk て. | て ပုံစံနောက်မှာ を မလိုက်ပါဘူး။
          に: Permission uses も. | Izin memakai も. | ခွင့်ပြုရာမှာ も သုံးပါတယ်။
      - type:
          質問[しつもん] を <して> も いい です か。: May I ask a question? | Boleh saya bertanya? | မေးခွန်း မေးလို့ ရမလား။
        from: する
        why: する becomes して. | する menjadi して. | する က して ဖြစ်ပါတယ်။
      - order:
          隣[となり] に <座[すわ]って / も / いい です / か>。: May I sit next to you? | Boleh duduk di sebelah Anda? | ဘေးမှာ ထိုင်လို့ ရမလား။
passages:
  entry-rules:
    title: At the factory door | Di pintu pabrik | စက်ရုံ အဝင်ဝမှာ
    lines:
      - ¶ まず、 荷物[にもつ] を 事務所[じむしょ] に 置[お]いて ください。: First, leave your things in the office. | Pertama, taruh barang di ruang kantor. | အရင်ဆုံး ပစ္စည်းတွေကို ရုံးခန်းမှာ ထားပါ။
      - 次[つぎ] に、 箱[はこ] から 新[あたら]しい 帽子[ぼうし] と マスク を 取[と]って ください。: Next, take a new cap and mask from the box. | Lalu ambil topi dan masker baru dari kotak. | ပြီးရင် ဘူးထဲက ဦးထုပ်နဲ့ နှာခေါင်းစည်း အသစ် ယူပါ။
      - 手[て] を よく 洗[あら]って から、 中[なか] に 入[はい]ります。: Go in only after washing your hands well. | Masuklah setelah mencuci tangan dengan baik. | လက်သေချာဆေးပြီးမှ အထဲဝင်ပါ။
      - 時計[とけい] と スマホ は だめ です。 スマホ は 昼休[ひるやす]み に 食堂[しょくどう] で 使[つか]って も いい です。: No watches or phones. You may use phones in the canteen at lunch. | Jam tangan dan ponsel dilarang. Ponsel boleh dipakai di kantin saat istirahat siang. | နာရီနဲ့ ဖုန်း မရပါဘူး။ ဖုန်းကို နေ့လယ်နားချိန် ထမင်းစားဆောင်မှာ သုံးနိုင်ပါတယ်။
    questions:
      - ask: What do you do first? | Apa yang dilakukan pertama? | အရင်ဆုံး ဘာလုပ်ရမလဲ။
        right: 荷物[にもつ] を 置[お]きます。
        wrong:
          - 手[て] を 洗[あら]います。
          - 帽子[ぼうし] を 取[と]ります。
        evidence: 1
      - ask: Where may you use a phone? | Di mana boleh memakai ponsel? | ဖုန်း ဘယ်မှာ သုံးလို့ ရသလဲ။
        right: 食堂[しょくどう]
        wrong:
          - 事務所[じむしょ]
          - 入[い]り口[ぐち]
        evidence: 4
  closing-note:
    title: The foreman's note | Memo dari mandor | အလုပ်ကြပ်ရဲ့ မှာစာ
    lines:
      - ¶ ミン さん、 今日[きょう] は わたし は 三時[さんじ] に 帰[かえ]ります。: Min, I am leaving at three today. | Min, hari ini saya pulang pukul tiga. | ကိုမင်း၊ ဒီနေ့ ကျွန်တော် သုံးနာရီ ပြန်မယ်။
      - 仕事[しごと] が 終[お]わって から、 汚[きたな]い 箱[はこ] を 外[そと] に 運[はこ]んで ください。: After work, carry the dirty boxes outside. | Setelah kerja, angkut kotak kotor ke luar. | အလုပ်ပြီးရင် ညစ်ပတ်တဲ့ ပုံးတွေကို အပြင် သယ်ပေးပါ။
      - 重[おも]い です から、 気[き]をつけて ください。: They are heavy, so be careful. | Kotaknya berat, jadi hati-hati. | လေးလို့ သတိထားပါ။
      - それから、 窓[まど] を 閉[し]めて、 電気[でんき] を 消[け]して ください。 機械[きかい] は 明日[あした] わたし が 洗[あら]います。: Then shut the windows and turn off the lights. I will wash the machine tomorrow. | Lalu tutup jendela dan matikan lampu. Mesin saya cuci besok. | ပြီးရင် ပြတင်းပေါက်နဲ့ မီး ပိတ်ပါ။ စက်ကို မနက်ဖြန် ကျွန်တော် ဆေးမယ်။
    questions:
      - ask: Why must Min be careful? | Mengapa Min harus hati-hati? | ကိုမင်း ဘာကြောင့် သတိထားရမလဲ။
        right: 箱[はこ] が 重[おも]い です から。
        wrong:
          - 外[そと] が 暗[くら]い です から。
          - 機械[きかい] が 熱[あつ]い です から。
        evidence: 3
      - ask: What will the writer do himself? | Apa yang akan dikerjakan penulis sendiri? | စာရေးသူ ကိုယ်တိုင် ဘာလုပ်မလဲ။
        right: 機械[きかい] を 洗[あら]います。
        wrong:
          - 箱[はこ] を 運[はこ]びます。
          - 窓[まど] を 閉[し]めます。
        evidence: 4
dialogues:
  which-button:
    title: Not that button! | Bukan tombol itu! | အဲဒီခလုတ် မဟုတ်ဘူး
    scene: factory
    lines:
      - (woman) ミン さん、 この 機械[きかい] は 簡単[かんたん] です。 まず ご飯[はん] を 入[い]れて ください。: Min, this machine is simple. First put in the rice. | Min, mesin ini gampang. Pertama, masukkan nasi. | ကိုမင်း၊ ဒီစက်က လွယ်ပါတယ်။ အရင် ထမင်းထည့်ပါ။
      - (min) はい。 もう ボタン を 押[お]して も いい です か。: Right. May I press the button now? | Baik. Tombolnya sudah boleh ditekan? | ဟုတ်ကဲ့။ ခလုတ် နှိပ်လို့ ရပြီလား။
      - (woman) まだ だめ です。 ドア を 閉[し]めて から、 白[しろ]い ボタン です。: Not yet. Shut the door, and then the white button. | Belum. Tutup pintunya, baru tombol putih. | မရသေးဘူး။ တံခါးပိတ်ပြီးမှ ခလုတ်အဖြူပါ။
      - (min) これ です ね。 あれっ、 暗[くら]い です！: This one, right? Oh, it's dark! | Ini, ya. Lho, gelap! | ဒါနော်။ ဟယ်၊ မှောင်သွားပြီ။
      - (woman) それ は へや の 電気[でんき] です。 つけて ください。: That's the room light. Turn it on, please. | Itu lampu ruangan. Tolong nyalakan. | အဲဒါ အခန်းမီးပါ။ ပြန်ဖွင့်ပါ။
      - (min) すみません。 同[おな]じ 白[しろ]い ボタン でした から。: Sorry. It was a white button too. | Maaf. Soalnya sama-sama tombol putih. | တောင်းပန်ပါတယ်။ ခလုတ်အဖြူချင်း တူနေလို့ပါ။
    questions:
      - ask: What comes just before pressing the button? | Apa yang dilakukan tepat sebelum menekan tombol? | ခလုတ်မနှိပ်ခင်လေးမှာ ဘာလုပ်ရမလဲ။
        right: ドア を 閉[し]めます。
        wrong:
          - ドア を 開[あ]けます。
          - 手[て] を 洗[あら]います。
        evidence: 3
      - ask: What did Min do by mistake? | Apa kesalahan Min? | ကိုမင်း ဘာမှားလုပ်မိသလဲ။
        right: 電気[でんき] を 消[け]しました。
        wrong:
          - テレビ を つけました。
          - 水[みず] を 入[い]れました。
        evidence: 5
  heavy-box:
    title: Shall I help? | Mau saya bantu? | ကူပေးရမလား
    scene: home
    lines:
      - (min) 小野[おの] さん、 大変[たいへん] です ね。 手伝[てつだ]いましょう か。: Mrs Ono, that looks hard. Shall I help? | Bu Ono, repot, ya. Mau saya bantu? | အိုနိုဆန်း၊ ပင်ပန်းနေပြီ။ ကူပေးရမလား။
      - (ono) ありがとう。 この 箱[はこ] を 台所[だいどころ] に 運[はこ]んで ください。: Thank you. Carry this box to the kitchen, please. | Terima kasih. Tolong bawa kotak ini ke dapur. | ကျေးဇူးပါ။ ဒီပုံးကို မီးဖိုချောင်ထဲ သယ်ပေးပါ။
      - (min) 重[おも]い です ね。 中[なか] は 何[なん] です か。: It's heavy. What's inside? | Berat, ya. Apa isinya? | လေးတယ်နော်။ အထဲမှာ ဘာလဲ။
      - (ono) 野菜[やさい] が 少[すこ]し だけ です よ。 朝[あさ] は 軽[かる]かった です が……。: Just a few vegetables. It was light this morning… | Cuma sedikit sayur. Tadi pagi ringan… | အသီးအရွက် နည်းနည်းပဲ။ မနက်က ပေါ့ပါတယ်…
      - (min) 開[あ]けて も いい です か。: May I open it? | Boleh saya buka? | ဖွင့်လို့ ရမလား။
      - (ono) どうぞ。 あら、 モチ！ ここ に いました か。: Go ahead. Oh, Mochi! So this is where you were. | Silakan. Lho, Mochi! Di sini rupanya. | ဖွင့်ပါ။ အို၊ မိုချီ။ ဒီမှာကိုး။
    questions:
      - ask: Where is the box going? | Kotak itu dibawa ke mana? | ပုံးကို ဘယ်ကို သယ်မလဲ။
        right: 台所[だいどころ]
        wrong:
          - 事務所[じむしょ]
          - 工場[こうじょう]
        evidence: 2
      - ask: What was in it? | Apa isinya? | အထဲမှာ ဘာရှိသလဲ။
        right: 野菜[やさい] と ねこ
        wrong:
          - 野菜[やさい] と 魚[さかな]
          - 果物[くだもの] と ねこ
        evidence: 6
checked: 鶏肉[とりにく] 何[なん]
