words:
  先生:
    - teacher | guru | ဆရာ၊ ဆရာမ
    - 先生[せんせい]、 もういちど おねがいします。: Teacher, once more, please. | Bu Guru, tolong sekali lagi. | ဆရာမ၊ နောက်တစ်ခေါက် ပြောပေးပါ။
  行く:
    - to go | pergi | သွားတယ်
    - ちょっと トイレ に 行[い]きます。: I am just going to the toilet. | Saya pergi ke toilet sebentar. | အိမ်သာ ခဏ သွားပါမယ်။
  学校:
    - school | sekolah | ကျောင်း
    - 小野[おの] さん は 学校[がっこう] の 先生[せんせい] じゃありません。: Mrs Ono is not a schoolteacher. | Bu Ono bukan guru sekolah. | အိုနိုဆန်းက ကျောင်းဆရာမ မဟုတ်ပါဘူး။
  食べる:
    - to eat | makan | စားတယ်
    - おにぎり と たまご を 食[た]べます。: I eat a rice ball and an egg. | Saya makan onigiri dan telur. | ထမင်းဆုပ်နဲ့ ကြက်ဥ စားပါတယ်။
  この:
    - this (before a noun) | ini (menerangkan benda) | ဒီ (နာမ်ရှေ့မှာ)
    - この パン は おいしい です。: This bread is delicious. | Roti ini enak. | ဒီပေါင်မုန့်က စားကောင်းပါတယ်။
  日本語:
    - Japanese language | bahasa Jepang | ဂျပန်စာ၊ ဂျပန်စကား
    - 「ありがとう」 は 日本語[にほんご] です。: “Arigatō” is Japanese. | “Arigatō” adalah bahasa Jepang. | “အာရိဂါတိုး” က ဂျပန်စကားပါ။
  する:
    - to do | melakukan | လုပ်တယ်
    - ミン さん は サッカー を します。: Min plays football. | Min bermain sepak bola. | ကိုမင်းက ဘောလုံး ကစားပါတယ်။
  今日:
    - today | hari ini | ဒီနေ့
    - 今日[きょう] の べんとう は カレー です。: Today's packed lunch is curry. | Bekal hari ini kari. | ဒီနေ့ ထမင်းဘူးက ကာရီဟင်းပါ။
  楽しい:
    - fun; enjoyable | menyenangkan | ပျော်စရာကောင်းတဲ့
    - パーティー は 楽[たの]しい です。: Parties are fun. | Pesta itu menyenangkan. | ပါတီပွဲက ပျော်စရာကောင်းပါတယ်။
  とても:
    - very | sangat | အရမ်း
    - 富士山[ふじさん] は とても 大[おお]きい です。: Mount Fuji is very big. | Gunung Fuji sangat besar. | ဖူဂျီတောင်က အရမ်း ကြီးပါတယ်။
  学生:
    - student | pelajar; mahasiswa | ကျောင်းသား
    - わたし は この 学校[がっこう] の 学生[がくせい] です。: I am a student at this school. | Saya pelajar di sekolah ini. | ကျွန်တော်က ဒီကျောင်းက ကျောင်းသားပါ။
  来る:
    - to come | datang | လာတယ်
    - ケン さん も ここ に 来[き]ます。: Ken is coming here too. | Ken juga akan datang ke sini. | ကဲန်ဆန်းလည်း ဒီကို လာပါမယ်။
  会社:
    - company; office | perusahaan; kantor | ကုမ္ပဏီ
    - 石川[いしかわ] さん は わたし の 会社[かいしゃ] の 人[ひと] です。: Mr Ishikawa is someone from my company. | Pak Ishikawa orang dari perusahaan saya. | အီရှိကာဝါဆန်းက ကျွန်တော့် ကုမ္ပဏီက လူပါ။
  忙しい:
    - busy | sibuk | အလုပ်များတဲ့
    - すみません。 今日[きょう] は ちょっと 忙[いそが]しい です。: Sorry, I am a bit busy today. | Maaf, hari ini saya agak sibuk. | တောင်းပန်ပါတယ်။ ဒီနေ့ နည်းနည်း အလုပ်များပါတယ်။
  明日:
    - tomorrow | besok | မနက်ဖြန်
    - テスト は 今日[きょう] じゃありません。 明日[あした] です。: The test is not today. It is tomorrow. | Tesnya bukan hari ini, tetapi besok. | စာမေးပွဲက ဒီနေ့ မဟုတ်ပါဘူး။ မနက်ဖြန်ပါ။
  勉強:
    - studying | belajar | စာလေ့လာခြင်း
    - エマ さん も 日本語[にほんご] を 勉強[べんきょう]します。: Emma studies Japanese too. | Emma juga belajar bahasa Jepang. | အမ်မာဆန်းလည်း ဂျပန်စာ လေ့လာပါတယ်။
  飲む:
    - to drink | minum | သောက်တယ်
    - おちゃ を 飲[の]みます か。: Will you drink some tea? | Mau minum teh? | လက်ဖက်ရည်ကြမ်း သောက်မလား။
  友達:
    - friend | teman | သူငယ်ချင်း
    - アニ さん と ミン さん は 友達[ともだち] です。: Ani and Min are friends. | Ani dan Min berteman. | အာနီဆန်းနဲ့ ကိုမင်းက သူငယ်ချင်းတွေပါ။
  難しい:
    - difficult | sulit | ခက်တဲ့
    - 明日[あした] の テスト は 難[むずか]しい です か。: Will tomorrow's test be difficult? | Apakah tes besok sulit? | မနက်ဖြန် စာမေးပွဲက ခက်သလား။
  その:
    - that (near you) | itu (dekat lawan bicara) | အဲဒီ (နာမ်ရှေ့မှာ)
    - その かばん は あなた の かばん です か。: Is that bag yours? | Apakah tas itu tas Anda? | အဲဒီအိတ်က ခင်ဗျားရဲ့ အိတ်လား။
  仕事:
    - work; job | pekerjaan | အလုပ်
    - 会社[かいしゃ] の 仕事[しごと] は 楽[たの]しい です。: My work at the company is enjoyable. | Pekerjaan di kantor menyenangkan. | ကုမ္ပဏီ အလုပ်က ပျော်စရာကောင်းပါတယ်။
  話す:
    - to speak | berbicara | စကားပြောတယ်
    - わたし の 友達[ともだち] は 日本語[にほんご] を 話[はな]します。: My friend speaks Japanese. | Teman saya berbicara bahasa Jepang. | ကျွန်တော့် သူငယ်ချင်းက ဂျပန်စကား ပြောပါတယ်။
  国:
    - country | negara | နိုင်ငံ
    - わたし の 国[くに] は ミャンマー です。: My country is Myanmar. | Negara saya Myanmar. | ကျွန်တော့် နိုင်ငံက မြန်မာနိုင်ငံပါ။
  毎日:
    - every day | setiap hari | နေ့တိုင်း
    - 青木[あおき] さん は 毎日[まいにち] くすり を 飲[の]みます。: Mr Aoki takes medicine every day. | Pak Aoki minum obat setiap hari. | အာအိုကိဆန်းက နေ့တိုင်း ဆေးသောက်ပါတယ်။
  新しい:
    - new | baru | အသစ်ဖြစ်တဲ့
    - これ は 新[あたら]しい スマホ です。: This is a new smartphone. | Ini ponsel baru. | ဒါက စမတ်ဖုန်း အသစ်ပါ။
  見る:
    - to look at; to watch | melihat; menonton | ကြည့်တယ်
    - レストラン の メニュー を 見[み]ます。: I look at the restaurant's menu. | Saya melihat menu restoran. | စားသောက်ဆိုင်ရဲ့ မီနူးကို ကြည့်ပါတယ်။
  ご飯:
    - cooked rice; meal | nasi; makanan | ထမင်း
    - 今日[きょう] は パン じゃありません。 ご飯[はん] を 食[た]べます。: No bread today. I will eat rice. | Hari ini bukan roti. Saya makan nasi. | ဒီနေ့ ပေါင်မုန့် မဟုတ်ပါဘူး။ ထမင်း စားပါမယ်။
  〜人:
    - person from (a country) | orang (dari suatu negara) | လူမျိုး
    - アニ さん は インドネシア 人[じん] です。: Ani is Indonesian. | Ani orang Indonesia. | အာနီဆန်းက အင်ဒိုနီးရှား လူမျိုးပါ။
  少し:
    - a small amount | sedikit | အနည်းငယ်
    - 水[みず] を 少[すこ]し ください。: A little water, please. | Minta air sedikit. | ရေ နည်းနည်း ပေးပါ။
  あの:
    - that over there (before a noun) | yang di sana itu | ဟို (နာမ်ရှေ့မှာ)
    - あの 山[やま] は 富士山[ふじさん] です か。: Is that mountain over there Mount Fuji? | Apakah gunung di sana itu Gunung Fuji? | ဟိုတောင်က ဖူဂျီတောင်လား။
  分かる:
    - to understand | mengerti | နားလည်တယ်
    - すみません、 分[わ]かりません。 もういちど おねがいします。: Sorry, I don't understand. Once more, please. | Maaf, saya tidak mengerti. Tolong sekali lagi. | တောင်းပန်ပါတယ်၊ နားမလည်ပါဘူး။ နောက်တစ်ခေါက် ပြောပေးပါ။
  英語:
    - English language | bahasa Inggris | အင်္ဂလိပ်စာ၊ အင်္ဂလိပ်စကား
    - オーストラリア の 人[ひと] は 英語[えいご] を 話[はな]します。: People in Australia speak English. | Orang Australia berbicara bahasa Inggris. | ဩစတြေးလျက လူတွေ အင်္ဂလိပ်စကား ပြောကြပါတယ်။
  元気:
    - well; full of energy | sehat; bersemangat | နေကောင်းတဲ့; တက်ကြွတဲ့
    - おじいさん は 元気[げんき] です か。: Is your grandfather well? | Apakah kakek Anda sehat? | အဘိုး နေကောင်းရဲ့လား။
  どの:
    - which (before a noun) | yang mana (menerangkan benda) | ဘယ် (နာမ်ရှေ့မှာ)
    - どの ケーキ を 食[た]べます か。: Which cake will you eat? | Mau makan kue yang mana? | ဘယ်ကိတ်မုန့်ကို စားမလဲ။
  そして:
    - and (joining sentences) | dan (antarkalimat) | ပြီးတော့
    - この りんご は 大[おお]きい です。 そして、 あまい です。: This apple is big. And it is sweet. | Apel ini besar. Dan rasanya manis. | ဒီပန်းသီးက ကြီးပါတယ်။ ပြီးတော့ ချိုပါတယ်။
  読む:
    - to read | membaca | ဖတ်တယ်
    - 英語[えいご] の 本[ほん] を 読[よ]みます。: I read books in English. | Saya membaca buku berbahasa Inggris. | အင်္ဂလိပ်စာအုပ် ဖတ်ပါတယ်။
  漢字:
    - kanji | huruf kanji | ခန်းဂျီးစာလုံး
    - この 漢字[かんじ] は 「山[やま]」 です。: This kanji is “mountain”. | Kanji ini adalah “gunung”. | ဒီခန်းဂျီးက “တောင်” ပါ။
  こちら:
    - this person; this way | ini (sopan); sebelah sini | ဒီဘက်; ဒီပုဂ္ဂိုလ်
    - こちら は 友達[ともだち] の エマ さん です。: This is my friend Emma. | Ini teman saya, Emma. | ဒီဘက်က သူငယ်ချင်း အမ်မာဆန်းပါ။
  小さい:
    - small | kecil | သေးတဲ့
    - この セーター は ちょっと 小[ちい]さい です。: This sweater is a bit small. | Sweter ini agak kecil. | ဒီဆွယ်တာက နည်းနည်း သေးပါတယ်။
  でも:
    - but (starting a sentence) | tetapi (awal kalimat) | ဒါပေမဲ့
    - 仕事[しごと] は 難[むずか]しい です。 でも、 楽[たの]しい です。: The work is difficult. But it is fun. | Pekerjaannya sulit. Tetapi menyenangkan. | အလုပ်က ခက်ပါတယ်။ ဒါပေမဲ့ ပျော်စရာကောင်းပါတယ်။
kanji:
  先:
    - ahead | duluan | အရင်
    - Quick <legs> kick up the <soil>, leaving a <slash> of dust as the runner pulls <ahead>. | <Tungkai> yang gesit menyepak <tanah> dan meninggalkan debu seperti <garis miring>. Pelari itu sampai <duluan>. | မြန်ဆန်တဲ့ <ခြေတံ> က <မြေ> ကို ကန်လိုက်တော့ ဖုန်က <မျဉ်းစောင်း> လို ကျန်ခဲ့ပြီး အပြေးသမားက <အရင်> ရောက်ပါတယ်။
  生:
    - life | hidup | အသက်
    - A <leafy stalk> pushes up and puts out one new shoot like a <slash>. That is <life>. | Sebatang <tangkai berdaun> mengeluarkan tunas seperti <garis miring>, tanda bahwa ia <hidup>. | <ရွက်ညှာ> ကနေ <မျဉ်းစောင်း> လို အညွန့်လေး ထွက်လာတာက <အသက်> ရှိတဲ့ လက္ခဏာပါ။
  学:
    - study | belajar | ပညာသင်
    - A <child> hides under a <cover> with a book, and <sparks> of ideas fly out from so much <study>. | Seorang <anak> membaca di bawah <tudung>, dan <percikan> ide beterbangan karena ia giat <belajar>. | <ကလေး> က <အုပ်ဆောင်း> အောက်မှာ အကြံဉာဏ် <မီးပွား> တွေ ထွက်လာတဲ့အထိ <ပညာသင်> နေပါတယ်။
  行:
    - go | pergi | သွား
    - Take a <step>, walk <one> <block>, and off you <go>. | Ayunkan <langkah>, lewati <satu> <blok>, dan Anda pun <pergi>. | <ခြေလှမ်း> စပြီး <အကွက်> <တစ်> ကွက်ကို ဖြတ်ကာ ရှေ့ကို <သွား> ပါတယ်။
grammar:
  masu:
    means: do; will do (polite) | melakukan; akan melakukan (sopan) | …ပါတယ်; …ပါမယ်
    formation: 食[た]べる → 食[た]べます, 行[い]く → 行[い]きます, する → します, 来[く]る → 来[き]ます | 食[た]べる → 食[た]べます, 行[い]く → 行[い]きます, する → します, 来[く]る → 来[き]ます | 食[た]べる → 食[た]べます၊ 行[い]く → 行[い]きます၊ する → します၊ 来[く]る → 来[き]ます
    explain: A polite sentence ends with its verb in the ます form, the same for every person. It tells what you do regularly or will do later. Add か to make a question. | Kata kerja bentuk ます diletakkan di akhir kalimat, tidak di tengah seperti dalam bahasa Indonesia. Bentuk sopan ini menyatakan kebiasaan atau hal yang akan dilakukan. Tambahkan か untuk bertanya. | မြန်မာစကားလိုပဲ ကြိယာက ဝါကျအဆုံးမှာ ရှိပါတယ်။ ます က လုပ်နေကျ “ပါတယ်” ရော၊ နောင်လုပ်မယ့် “ပါမယ်” ရော ဖြစ်ပါတယ်။ မေးချင်ရင် か ထည့်ပါ။
    mistake:
      wrong: わたし は 行[い]きます です。
      right: わたし は 行[い]きます。
      why: ます is already polite and takes no です. | ます sudah sopan dan tidak diikuti です. | ます က ယဉ်ကျေးပြီးသားမို့ です ထပ်မထည့်ရပါဘူး။
    neighbour:
      〜です: です follows a noun or an adjective; ます is the ending of a verb. | です mengikuti kata benda atau kata sifat; ます adalah akhiran kata kerja. | です က နာမ်နဲ့ နာမဝိသေသန နောက်မှာ လိုက်ပြီး ます က ကြိယာရဲ့ အဆုံးသတ်ပါ။
    slip: verb-group
    examples:
      - わたし も <行[い]きます>。: I will go too. | Saya juga akan pergi. | ကျွန်တော်လည်း သွားပါမယ်။
      - 先生[せんせい] も <食[た]べます> か。: Will the teacher eat too? | Apakah Pak Guru juga akan makan? | ဆရာလည်း စားမလား။
      - ミン さん は 明日[あした] <来[き]ます>。: Min will come tomorrow. | Min akan datang besok. | ကိုမင်းက မနက်ဖြန် လာပါမယ်။
    exercises:
      - choose:
          アニ さん は 今日[きょう] <行[い]きます>。: Ani will go today. | Ani akan pergi hari ini. | အာနီဆန်းက ဒီနေ့ သွားပါမယ်။
        wrong:
          行[い]くます: The く of 行[い]く becomes き before ます. | く pada 行[い]く menjadi き sebelum ます. | ます ရှေ့မှာ 行[い]く ရဲ့ く က き ဖြစ်သွားပါတယ်။
          行[い]きです: A verb ends in ます, not です. | Kata kerja berakhiran ます, bukan です. | ကြိယာကို です နဲ့ မဟုတ်ဘဲ ます နဲ့ ဆုံးရပါတယ်။
      - choose:
          ねこ も <食[た]べます>。: The cat eats too. | Kucingnya juga makan. | ကြောင်လည်း စားပါတယ်။
        wrong:
          食[た]べるます: Drop る before adding ます. | Buang る sebelum menambahkan ます. | ます မထည့်ခင် る ကို ဖြုတ်ရပါတယ်။
          食[た]べります: 食[た]べる just drops る, with no り. | 食[た]べる cukup membuang る, tanpa り. | 食[た]べる မှာ る ဖြုတ်ရုံပါပဲ၊ り မထည့်ရပါဘူး။
      - type:
          ケン さん も <行[い]きます> か。: Is Ken going too? (polite) | Apakah Ken juga pergi? (sopan) | ကဲန်ဆန်းလည်း သွားမလား။ (ယဉ်ကျေးပုံ)
        from: 行[い]く
        why: Change く to き and add ます. | Ubah く menjadi き, lalu tambahkan ます. | く ကို き ပြောင်းပြီး ます ထည့်ပါ။
      - order:
          <わたし の / 先生[せんせい] / も / 食[た]べます>。: My teacher will eat too. | Guru saya juga akan makan. | ကျွန်တော့် ဆရာလည်း စားပါမယ်။
  object-o:
    means: marks the thing acted on | menandai objek | …ကို (ကံပြ)
    formation: thing + を + verb | benda + を + kata kerja | အရာဝတ္ထု + を + ကြိယာ
    explain: を follows the thing that you eat, drink, read or do. It is pronounced “o”, and the verb comes after it. | を mengikuti benda yang dimakan, diminum, dibaca, atau dilakukan. Urutannya terbalik dari bahasa Indonesia, yaitu objek dulu, baru kata kerja. を dibaca “o”. | を က စားတဲ့၊ သောက်တဲ့၊ ဖတ်တဲ့ အရာရဲ့ နောက်မှာ လိုက်ပြီး “အို” လို့ ဖတ်ပါတယ်။ မြန်မာလို “ကို” ကို ချန်လေ့ရှိပေမဲ့ ယဉ်ကျေးတဲ့ ဂျပန်စကားမှာ を ထည့်ပါတယ်။
    mistake:
      wrong: 食[た]べます を パン。
      right: パン を 食[た]べます。
      why: The thing comes first, then を, then the verb. | Bendanya dulu, lalu を, baru kata kerja. | အရာဝတ္ထု၊ を၊ ကြိယာ ဆိုတဲ့ အစဉ်အတိုင်း ထားရပါတယ်။
    neighbour:
      〜は: は marks what you are talking about; を marks what the action is done to. | は menandai topik; を menandai sasaran tindakan. | は က ပြောမယ့် အကြောင်းအရာကို ပြပြီး を က အလုပ်ခံရတဲ့ အရာကို ပြပါတယ်။
    slip: particle
    examples:
      - 先生[せんせい] は すし <を> 食[た]べます。: The teacher eats sushi. | Pak Guru makan sushi. | ဆရာက ဆူရှီ စားပါတယ်။
      - 今日[きょう] は テスト <を> します。: Today we will have a test. | Hari ini kita mengadakan tes. | ဒီနေ့ စာမေးပွဲ စစ်ပါမယ်။
      - 森[もり] さん は コーヒー <を> 飲[の]みます。: Ms Mori drinks coffee. | Bu Mori minum kopi. | မိုရိဆန်းက ကော်ဖီ သောက်ပါတယ်။
    exercises:
      - choose:
          ラーメン <を> 食[た]べます。: I eat ramen. | Saya makan ramen. | ရာမင်း စားပါတယ်။
        wrong:
          の: の joins two nouns. | の menghubungkan dua kata benda. | の က နာမ်နှစ်ခုကို ဆက်ပါတယ်။
          と: と needs a second thing after it here. | と di sini perlu benda kedua. | ဒီမှာ と သုံးရင် ဒုတိယ ပစ္စည်း လိုပါတယ်။
      - choose:
          今日[きょう] パーティー <を> します。: We are having a party today. | Hari ini kami mengadakan pesta. | ဒီနေ့ ပါတီပွဲ လုပ်ပါမယ်။
        wrong:
          お: The particle sounds like お but is written を. | Partikel ini berbunyi お, tetapi ditulis を. | အသံက お ပေမဲ့ ဝိဘတ်ကို を လို့ ရေးရပါတယ်။
          の: の cannot link a thing to its verb. | の tidak menghubungkan objek dengan kata kerja. | の က ကံနဲ့ ကြိယာကို မဆက်ပေးပါဘူး။
      - order:
          アニ さん は <この / りんご / を / 食[た]べます>。: Ani will eat this apple. | Ani akan makan apel ini. | အာနီဆန်းက ဒီပန်းသီးကို စားပါမယ်။
      - spot:
          ケン さん は アイス <を> 食[た]べます。: Ken eats ice cream. | Ken makan es krim. | ကဲန်ဆန်းက ရေခဲမုန့် စားပါတယ်။
        error: の
        why: The thing that is eaten takes を. | Benda yang dimakan ditandai を. | စားတဲ့ အရာနောက်မှာ を လိုက်ပါတယ်။
  destination-ni:
    means: go to a place | pergi ke suatu tempat | …ကို သွားတယ်
    formation: place + に + 行[い]きます or 来[き]ます | tempat + に + 行[い]きます atau 来[き]ます | နေရာ + に + 行[い]きます သို့မဟုတ် 来[き]ます
    explain: に follows the place where a movement ends. Use 来[き]ます for movement towards where you are now, and 行[い]きます for anywhere else. | に di sini berarti “ke”, tetapi letaknya setelah nama tempat. Pakai 来[き]ます untuk gerak menuju tempat Anda sekarang, dan 行[い]きます untuk tempat lain. | သွားမယ့် နေရာနောက်မှာ に ထည့်ပါတယ်။ မြန်မာလို “ကို” တစ်ခုတည်း ဖြစ်ပေမဲ့ ဂျပန်လို ပန်းတိုင်ဆိုရင် に၊ ကံဆိုရင် を ပါ။
    mistake:
      wrong: 学校[がっこう] を 来[き]ます。
      right: 学校[がっこう] に 来[き]ます。
      why: The school is where you end up, so it takes に. | Sekolah adalah tujuan, jadi pakai に. | ကျောင်းက ရောက်မယ့် နေရာမို့ に သုံးရပါတယ်။
    neighbour:
      〜を: を marks the thing you act on; に marks the place you reach. | を menandai objek; に menandai tempat tujuan. | を က ကံကို ပြပြီး に က ရောက်မယ့် နေရာကို ပြပါတယ်။
    slip: particle
    examples:
      - 今日[きょう] は 学校[がっこう] <に> 行[い]きます。: Today I am going to school. | Hari ini saya pergi ke sekolah. | ဒီနေ့ ကျောင်းကို သွားပါမယ်။
      - 明日[あした] どこ <に> 行[い]きます か。: Where are you going tomorrow? | Besok Anda pergi ke mana? | မနက်ဖြန် ဘယ်ကို သွားမလဲ။
      - 友達[ともだち] は 日本[にほん] <に> 来[き]ます。: My friend is coming to Japan. | Teman saya akan datang ke Jepang. | သူငယ်ချင်းက ဂျပန်ကို လာပါမယ်။
    exercises:
      - choose:
          コンビニ <に> 行[い]きます。: I am going to the convenience store. | Saya pergi ke minimarket. | ကွန်ဗီးနီးယန့်စ်ဆိုင်ကို သွားပါမယ်။
        wrong:
          を: を does not mark a destination. | を tidak menandai tujuan. | を က ပန်းတိုင်ကို မပြပါဘူး။
          と: と means “and” or “with”. | と berarti “dan” atau “bersama”. | と က “နဲ့” ဆိုတဲ့ အဓိပ္ပာယ်ပါ။
      - choose:
          先生[せんせい] は 東京[とうきょう] <に> 行[い]きます。: The teacher is going to Tokyo. | Pak Guru pergi ke Tokyo. | ဆရာက တိုကျိုကို သွားပါမယ်။
        wrong:
          の: の needs a noun after it. | の harus diikuti kata benda. | の နောက်မှာ နာမ် လိုပါတယ်။
          を: Tokyo is the destination, not an object. | Tokyo adalah tujuan, bukan objek. | တိုကျိုက ပန်းတိုင်ပါ၊ ကံ မဟုတ်ပါဘူး။
      - order:
          <先生[せんせい] の / いえ / に / 行[い]きます>。: I am going to the teacher's house. | Saya pergi ke rumah guru. | ဆရာ့အိမ်ကို သွားပါမယ်။
      - spot:
          ミン さん は ホテル <に> 行[い]きます。: Min is going to the hotel. | Min pergi ke hotel. | ကိုမင်းက ဟိုတယ်ကို သွားပါမယ်။
        error: を
        why: The place you go to takes に. | Tempat tujuan ditandai に. | သွားမယ့် နေရာနောက်မှာ に လိုက်ပါတယ်။
  masen:
    means: do not; will not (polite) | tidak; tidak akan (sopan) | မ…ပါဘူး
    formation: ます → ません | ます → ません | ます → ません
    explain: Change ます to ません to say that you do not or will not do something. In a negative sentence, は often takes the place of を. | Tidak ada kata “tidak” di depan kata kerja; cukup ubah ます menjadi ません. Dalam kalimat negatif, を sering diganti は. | ငြင်းချင်ရင် ます ကို ません ပြောင်းရုံပါပဲ၊ ရှေ့မှာ “မ” လို စကားလုံး မလိုပါဘူး။ အငြင်းဝါကျမှာ を အစား は သုံးလေ့ရှိပါတယ်။
    mistake:
      wrong: 食[た]べます じゃありません。
      right: 食[た]べません。
      why: じゃありません follows nouns; a verb has its own negative. | じゃありません mengikuti kata benda; kata kerja punya bentuk negatif sendiri. | じゃありません က နာမ်အတွက်ပါ၊ ကြိယာမှာ ကိုယ်ပိုင် အငြင်းပုံ ရှိပါတယ်။
    neighbour:
      〜じゃ ありません: じゃありません says what something is not; ません says what someone does not do. | じゃありません berarti “bukan”; ません berarti “tidak melakukan”. | じゃありません က “မဟုတ်ပါဘူး”၊ ません က “မလုပ်ပါဘူး” ပါ။
    examples:
      - わたし は にく を <食[た]べません>。: I don't eat meat. | Saya tidak makan daging. | ကျွန်မ အသား မစားပါဘူး။
      - 明日[あした] は 会社[かいしゃ] に <行[い]きません>。: I won't go to the office tomorrow. | Besok saya tidak pergi ke kantor. | မနက်ဖြန် ကုမ္ပဏီကို မသွားပါဘူး။
      - 小野[おの] さん は コーヒー は <飲[の]みません>。: Mrs Ono doesn't drink coffee. | Bu Ono tidak minum kopi. | အိုနိုဆန်းက ကော်ဖီတော့ မသောက်ပါဘူး။
    exercises:
      - choose:
          今日[きょう] は サッカー を <しません>。: I won't play football today. | Hari ini saya tidak bermain sepak bola. | ဒီနေ့ ဘောလုံး မကစားပါဘူး။
        wrong:
          します: This says that you will play. | Ini berarti akan bermain. | ဒါက ကစားမယ်လို့ ဆိုလိုပါတယ်။
          じゃありません: じゃありません cannot follow を. | じゃありません tidak bisa mengikuti を. | を နောက်မှာ じゃありません မလိုက်ရပါဘူး။
      - choose:
          エマ さん は 学校[がっこう] に <来[き]ません>。: Emma is not coming to school. | Emma tidak datang ke sekolah. | အမ်မာဆန်း ကျောင်းကို မလာပါဘူး။
        wrong:
          来[き]ます: This says that she is coming. | Ini berarti dia datang. | ဒါက လာမယ်လို့ ဆိုလိုပါတယ်။
          来[く]るません: 来[く]る becomes 来[き] before ません. | 来[く]る menjadi 来[き] sebelum ません. | ません ရှေ့မှာ 来[く]る က 来[き] ဖြစ်ပါတယ်။
      - type:
          モチ は パン を <食[た]べません>。: Mochi doesn't eat bread. (polite) | Mochi tidak makan roti. (sopan) | မိုချီက ပေါင်မုန့် မစားပါဘူး။ (ယဉ်ကျေးပုံ)
        from: 食[た]べる
        also: たべないです
        why: 食[た]べます becomes 食[た]べません. | 食[た]べます menjadi 食[た]べません. | 食[た]べます က 食[た]べません ဖြစ်ပါတယ်။
      - spot:
          わたし は 大阪[おおさか] に <行[い]きません>。: I am not going to Osaka. | Saya tidak pergi ke Osaka. | ကျွန်တော် အိုဆာကာကို မသွားပါဘူး။
        error: 行[い]くません
        why: く becomes き before ません, as it does before ます. | く menjadi き sebelum ません, sama seperti sebelum ます. | ます ရှေ့မှာလိုပဲ ません ရှေ့မှာ く က き ဖြစ်ပါတယ်။
  kono-sono-ano:
    means: this, that, that over there (with a noun) | ini, itu, itu di sana (dengan kata benda) | ဒီ၊ အဲဒီ၊ ဟို (နာမ်နဲ့ တွဲ)
    formation: この, その, あの or どの + noun | この, その, あの, atau どの + kata benda | この၊ その၊ あの၊ どの + နာမ်
    explain: この points to something near you, その to something near your listener, and あの to something far from both. どの asks which. All four need a noun straight after them. | この menunjuk yang dekat pembicara, その yang dekat lawan bicara, dan あの yang jauh dari keduanya. どの menanyakan “yang mana”. Berbeda dari “buku ini”, semuanya diletakkan di depan kata benda. | この က “ဒီ”၊ その က “အဲဒီ”၊ あの က “ဟို”၊ どの က “ဘယ်” ပါ။ မြန်မာစကားလိုပဲ နောက်မှာ နာမ် အမြဲ လိုက်ရပါတယ်။
    mistake:
      wrong: この は 本[ほん] です。
      right: これ は 本[ほん] です。
      why: この cannot stand without a noun. | この tidak bisa berdiri tanpa kata benda. | この ကို နာမ်မပါဘဲ မသုံးရပါဘူး။
    neighbour:
      これ・それ・あれ: These stand alone, with no noun after them. | Kata-kata ini berdiri sendiri, tanpa kata benda sesudahnya. | ဒါ၊ အဲဒါ၊ ဟိုဟာ လိုပဲ နာမ်မပါဘဲ သုံးပါတယ်။
    examples:
      - <この> 学校[がっこう] は 大[おお]きい です。: This school is big. | Sekolah ini besar. | ဒီကျောင်းက ကြီးပါတယ်။
      - <その> ノート を ください。: Please give me that notebook next to you. | Tolong berikan buku catatan di dekat Anda itu. | အဲဒီ မှတ်စုစာအုပ်ကို ပေးပါ။
      - <あの> 人[ひと] は だれ です か。: Who is that person over there? | Siapa orang di sana itu? | ဟိုလူက ဘယ်သူလဲ။
    exercises:
      - choose:
          <この> かさ は とても いい です。: This umbrella is very good. | Payung ini sangat bagus. | ဒီထီးက အရမ်း ကောင်းပါတယ်။
        wrong:
          これ: これ does not attach to a noun. | これ tidak dipasang di depan kata benda. | これ ကို နာမ်နဲ့ တွဲမသုံးပါဘူး။
          ここ: ここ means “here”. | ここ berarti “di sini”. | ここ က “ဒီနေရာ” ပါ။
      - choose:
          <あの> ホテル に 行[い]きます。: I am going to that hotel over there. | Saya pergi ke hotel di sana itu. | ဟိုဟိုတယ်ကို သွားပါမယ်။
        wrong:
          あれ: あれ stands alone, without a noun. | あれ berdiri sendiri tanpa kata benda. | あれ ကို နာမ်မပါဘဲ သုံးပါတယ်။
          この: この is for something near you. | この untuk yang dekat pembicara. | この က ကိုယ့်အနားက အရာအတွက်ပါ။
      - order:
          <その / おかし / を / ください>。: Please give me those sweets. | Minta kue itu. | အဲဒီမုန့်ကို ပေးပါ။
      - spot:
          先生[せんせい] は <どの> 人[ひと] です か。: Which person is the teacher? | Gurunya orang yang mana? | ဆရာက ဘယ်တစ်ယောက်လဲ။
        error: どれ
        why: Before a noun, “which” is どの. | Di depan kata benda, “yang mana” adalah どの. | နာမ်ရှေ့မှာ “ဘယ်” ကို どの လို့ ပြောပါတယ်။
  i-adjective:
    means: describing a noun with an い-adjective | menerangkan benda dengan kata sifat い | い နာမဝိသေသနနဲ့ နာမ်ကို အထူးပြုခြင်း
    formation: い-adjective + noun | kata sifat い + kata benda | い နာမဝိသေသန + နာမ်
    explain: An い-adjective goes straight before its noun, keeping its い. Nothing comes between them. It can also end a sentence with です. | Kata sifat diletakkan di depan kata benda, kebalikan dari “buku baru”. Akhiran い tetap ada, dan tidak perlu kata seperti “yang”. | い နာမဝိသေသနကို နာမ်ရှေ့မှာ တိုက်ရိုက် ထားပါတယ်။ “စာအုပ်အသစ်” လို နာမ်နောက်မှာ မထားရပါဘူး။ “တဲ့” အတွက်လည်း ဘာမှ ထပ်မထည့်ရပါဘူး။
    mistake:
      wrong: 新[あたら]しい の 本[ほん] です。
      right: 新[あたら]しい 本[ほん] です。
      why: An い-adjective needs no の before its noun. | Kata sifat い tidak memerlukan の. | い နာမဝိသေသနနဲ့ နာမ်ကြားမှာ の မလိုပါဘူး။
    neighbour:
      〜の 〜: A noun needs の to describe another noun; an い-adjective does not. | Kata benda memerlukan の untuk menerangkan kata benda lain; kata sifat い tidak. | နာမ်နှစ်ခုကြားမှာ の လိုပေမဲ့ い နာမဝိသေသနမှာ မလိုပါဘူး။
    slip: particle
    examples:
      - 明日[あした] <新[あたら]しい 会社[かいしゃ]> に 行[い]きます。: Tomorrow I am going to my new company. | Besok saya pergi ke perusahaan baru. | မနက်ဖြန် ကုမ္ပဏီအသစ်ကို သွားပါမယ်။
      - モチ は <かわいい ねこ> です。: Mochi is a cute cat. | Mochi kucing yang lucu. | မိုချီက ချစ်စရာကောင်းတဲ့ ကြောင်ပါ။
      - 森[もり] さん は とても <忙[いそが]しい 人[ひと]> です。: Ms Mori is a very busy person. | Bu Mori orang yang sangat sibuk. | မိုရိဆန်းက အရမ်း အလုပ်များတဲ့ သူပါ။
    exercises:
      - choose:
          <あかい> セーター を ください。: A red sweater, please. | Minta sweter merah. | ဆွယ်တာ အနီ ပေးပါ။
        wrong:
          あかい の: の does not come between an adjective and its noun. | の tidak disisipkan di antara kata sifat dan bendanya. | နာမဝိသေသနနဲ့ နာမ်ကြားမှာ の မထည့်ရပါဘူး။
          あかい です: です belongs at the end of a sentence. | です letaknya di akhir kalimat. | です ကို ဝါကျအဆုံးမှာပဲ ထားပါတယ်။
      - choose:
          ここ は <楽[たの]しい 学校[がっこう]> です。: This is a fun school. | Ini sekolah yang menyenangkan. | ဒီနေရာက ပျော်စရာကောင်းတဲ့ ကျောင်းပါ။
        wrong:
          学校[がっこう] の 楽[たの]しい: The adjective goes before the noun. | Kata sifat diletakkan di depan kata benda. | နာမဝိသေသနကို နာမ်ရှေ့မှာ ထားရပါတယ်။
          楽[たの]しい の 学校[がっこう]: 楽[たの]しい joins its noun without の. | 楽[たの]しい langsung diikuti kata benda, tanpa の. | 楽[たの]しい ကို の မပါဘဲ နာမ်နဲ့ တွဲပါတယ်။
      - order:
          <おいしい / カレー / を / 食[た]べます>。: I will eat a delicious curry. | Saya akan makan kari yang enak. | အရသာရှိတဲ့ ကာရီဟင်းကို စားပါမယ်။
      - spot:
          あれ は <大[おお]きい> 川[かわ] です。: That is a big river. | Itu sungai yang besar. | ဟိုဟာက ကြီးတဲ့ မြစ်ပါ။
        error: 大[おお]きい の
        why: 大[おお]きい goes straight before 川[かわ]. | 大[おお]きい langsung diikuti 川[かわ]. | 大[おお]きい ကို 川[かわ] ရှေ့မှာ တိုက်ရိုက် ထားပါတယ်။
passages:
  ani-introduction:
    title: Ani's card on the class wall | Kartu Ani di dinding kelas | အတန်းနံရံပေါ်က အာနီရဲ့ ကတ်
    lines:
      - ¶ はじめまして。 アニ です。 インドネシア 人[じん] です。: Nice to meet you. I am Ani. I am Indonesian. | Salam kenal. Saya Ani. Saya orang Indonesia. | တွေ့ရတာ ဝမ်းသာပါတယ်။ အာနီပါ။ အင်ဒိုနီးရှား လူမျိုးပါ။
      - 毎日[まいにち] さくらホーム に 行[い]きます。: I go to Sakura Home every day. | Setiap hari saya pergi ke Panti Sakura. | နေ့တိုင်း ဆာကူရာ ဘိုးဘွားရိပ်သာကို သွားပါတယ်။
      - 仕事[しごと] は 忙[いそが]しい です。 でも、 とても 楽[たの]しい です。: My job keeps me busy. But it is great fun. | Pekerjaan saya padat. Tetapi sangat menyenangkan. | အလုပ် များပါတယ်။ ဒါပေမဲ့ အရမ်း ပျော်စရာကောင်းပါတယ်။
      - ¶ わたし は 英語[えいご] と 日本語[にほんご] を 少[すこ]し 話[はな]します。: I speak a little English and Japanese. | Saya bisa sedikit berbahasa Inggris dan Jepang. | ကျွန်မ အင်္ဂလိပ်စကားနဲ့ ဂျပန်စကား နည်းနည်း ပြောပါတယ်။
      - 漢字[かんじ] は 難[むずか]しい です。: Kanji are difficult. | Kanji itu sulit. | ခန်းဂျီးက ခက်ပါတယ်။
      - 毎日[まいにち] 友達[ともだち] の ノート を 読[よ]みます。: I read my friend's notebook every day. | Setiap hari saya membaca buku catatan teman. | နေ့တိုင်း သူငယ်ချင်းရဲ့ မှတ်စုစာအုပ်ကို ဖတ်ပါတယ်။
    questions:
      - ask: What does Ani find difficult? | Apa yang sulit bagi Ani? | အာနီအတွက် ဘာက ခက်သလဲ။
        right: 漢字[かんじ]
        wrong:
          - 仕事[しごと]
          - 英語[えいご]
        evidence: 5
      - ask: What does she read every day? | Apa yang dibacanya setiap hari? | သူ နေ့တိုင်း ဘာဖတ်သလဲ။
        right: 友達[ともだち] の ノート
        wrong:
          - 先生[せんせい] の ノート
          - 英語[えいご] の 本[ほん]
        evidence: 6
  class-notice:
    title: A notice about tomorrow | Pengumuman untuk besok | မနက်ဖြန်အတွက် အသိပေးစာ
    lines:
      - ¶ 明日[あした] は 学校[がっこう] の パーティー です。: Tomorrow is the school party. | Besok ada pesta sekolah. | မနက်ဖြန် ကျောင်းပါတီပွဲပါ။
      - 漢字[かんじ] の テスト は しません。: There will be no kanji test. | Tes kanji tidak diadakan. | ခန်းဂျီး စာမေးပွဲ မစစ်ပါဘူး။
      - ¶ 先生[せんせい] と 学生[がくせい] は あの 新[あたら]しい レストラン に 行[い]きます。: The teachers and students will go to that new restaurant. | Guru dan murid akan pergi ke restoran baru itu. | ဆရာနဲ့ ကျောင်းသားတွေ ဟို စားသောက်ဆိုင်အသစ်ကို သွားကြပါမယ်။
      - そして、 ミャンマー の カレー を 食[た]べます。: And we will eat Myanmar curry. | Dan kita akan makan kari Myanmar. | ပြီးတော့ မြန်မာဟင်း စားကြပါမယ်။
      - 日本[にほん] の 学生[がくせい] も 来[き]ます。: Japanese students are coming too. | Mahasiswa Jepang juga akan datang. | ဂျပန်ကျောင်းသားတွေလည်း လာပါမယ်။
      - 英語[えいご] は 話[はな]しません。 日本語[にほんご] を 話[はな]します。: We will not speak English. We will speak Japanese. | Kita tidak berbahasa Inggris. Kita berbahasa Jepang. | အင်္ဂလိပ်လို မပြောပါဘူး။ ဂျပန်လို ပြောကြပါမယ်။
    questions:
      - ask: What will the class do tomorrow? | Apa yang akan dilakukan kelas itu besok? | မနက်ဖြန် အတန်းသားတွေ ဘာလုပ်ကြမလဲ။
        right: カレー を 食[た]べます。
        wrong:
          - テスト を します。
          - 英語[えいご] を 話[はな]します。
        evidence: 4
      - ask: Who else is coming? | Siapa lagi yang akan datang? | နောက်ထပ် ဘယ်သူတွေ လာမလဲ။
        right: 日本[にほん] の 学生[がくせい]
        wrong:
          - 英語[えいご] の 先生[せんせい]
          - 会社[かいしゃ] の 友達[ともだち]
        evidence: 5
dialogues:
  not-the-teacher:
    title: Are you the teacher? | Anda gurunya? | ဆရာမလား
    scene: classroom
    lines:
      - (min) こんばんは。 あのう、 英語[えいご] の 先生[せんせい] です か。: Good evening. Um, are you the English teacher? | Selamat malam. Anu, apakah Anda guru bahasa Inggris? | မင်္ဂလာ ညချမ်းပါ။ ဟို… အင်္ဂလိပ်စာ ဆရာမလား။
      - (emma) いいえ、 わたし も 学生[がくせい] です。 エマ です。: No, I am a student too. I am Emma. | Bukan, saya juga murid. Saya Emma. | မဟုတ်ပါဘူး၊ ကျွန်မလည်း ကျောင်းသူပါ။ အမ်မာပါ။
      - (min) あ、 すみません。 ミン です。 ミャンマー 人[じん] です。: Oh, sorry. I am Min. I am from Myanmar. | Oh, maaf. Saya Min. Saya orang Myanmar. | အော်၊ တောင်းပန်ပါတယ်။ ကိုမင်းပါ။ မြန်မာလူမျိုးပါ။
      - (emma) ミン さん は 毎日[まいにち] 勉強[べんきょう]します か。: Do you study every day, Min? | Apakah Min belajar setiap hari? | ကိုမင်းက နေ့တိုင်း စာလေ့လာသလား။
      - (min) はい。 毎日[まいにち] この 小[ちい]さい 本[ほん] を 読[よ]みます。: Yes. I read this little book every day. | Ya. Setiap hari saya membaca buku kecil ini. | ဟုတ်ကဲ့။ နေ့တိုင်း ဒီစာအုပ်လေးကို ဖတ်ပါတယ်။
      - (emma) すごい！ その 本[ほん] は 漢字[かんじ] の 本[ほん] です か。: Wow! Is that a kanji book? | Hebat! Apakah itu buku kanji? | တော်လိုက်တာ။ အဲဒီစာအုပ်က ခန်းဂျီး စာအုပ်လား။
      - (min) いいえ、 サッカー の 本[ほん] です。: No, it is a football book. | Bukan, buku sepak bola. | မဟုတ်ပါဘူး၊ ဘောလုံး စာအုပ်ပါ။
    questions:
      - ask: Who is Emma? | Siapakah Emma? | အမ်မာက ဘယ်သူလဲ။
        right: この 学校[がっこう] の 学生[がくせい]
        wrong:
          - 英語[えいご] の 先生[せんせい]
          - 日本語[にほんご] の 先生[せんせい]
        evidence: 2
      - ask: What does Min read every day? | Apa yang dibaca Min setiap hari? | ကိုမင်း နေ့တိုင်း ဘာဖတ်သလဲ။
        right: サッカー の 本[ほん]
        wrong:
          - 漢字[かんじ] の 本[ほん]
          - 英語[えいご] の 本[ほん]
        evidence: 7
  ken-is-busy:
    title: Ken is very busy | Ken sangat sibuk | ကဲန် အရမ်း အလုပ်များတယ်
    scene: street
    lines:
      - (ken) アニ さん、 こんばんは。 元気[げんき] です か。: Good evening, Ani. How are you? | Selamat malam, Ani. Apa kabar? | အာနီဆန်း၊ မင်္ဂလာ ညချမ်းပါ။ နေကောင်းလား။
      - (ani) はい、 元気[げんき] です。: I am well. | Kabar baik. | ဟုတ်ကဲ့၊ နေကောင်းပါတယ်။
      - (ken) どこ に 行[い]きます か。 仕事[しごと] です か。: Where are you going? To work? | Mau ke mana? Bekerja? | ဘယ်သွားမလို့လဲ။ အလုပ်လား။
      - (ani) いいえ、 学校[がっこう] に 行[い]きます。 ケン さん も 今日[きょう] 勉強[べんきょう]します か。: No, I am going to school. Will you study today too, Ken? | Bukan, saya pergi ke sekolah. Ken juga belajar hari ini? | မဟုတ်ပါဘူး၊ ကျောင်းသွားမလို့ပါ။ ကဲန်ဆန်းရော ဒီနေ့ စာလေ့လာမလား။
      - (ken) いいえ、 しません。 今日[きょう] は とても 忙[いそが]しい です。: No, I won't. I am very busy today. | Tidak. Hari ini saya sangat sibuk. | ဟင့်အင်း၊ မလေ့လာပါဘူး။ ဒီနေ့ အရမ်း အလုပ်များပါတယ်။
      - (ani) コンビニ の 仕事[しごと] です か。: Is it your convenience store job? | Pekerjaan di minimarket? | ကွန်ဗီးနီးယန့်စ်ဆိုင် အလုပ်လား။
      - (ken) いいえ。 友達[ともだち] の いえ に 行[い]きます。 そして、 サッカー を 見[み]ます。: No. I am going to a friend's house. And I will watch football. | Bukan. Saya pergi ke rumah teman. Lalu menonton sepak bola. | မဟုတ်ပါဘူး။ သူငယ်ချင်းအိမ် သွားမယ်။ ပြီးတော့ ဘောလုံးပွဲ ကြည့်ပါမယ်။
      - (ani) でも、 明日[あした] は テスト です ね。: But you have a test tomorrow, don't you? | Tetapi besok ada tes, kan? | ဒါပေမဲ့ မနက်ဖြန် စာမေးပွဲနော်။
      - (ken) えっ、 明日[あした] です か。: What? It's tomorrow? | Hah, besok? | ဟင်၊ မနက်ဖြန်လား။
    questions:
      - ask: Where is Ani going? | Ani pergi ke mana? | အာနီ ဘယ်သွားမလဲ။
        right: 学校[がっこう]
        wrong:
          - 会社[かいしゃ]
          - コンビニ
        evidence: 4
      - ask: What does Ken plan to do today? | Apa rencana Ken hari ini? | ကဲန် ဒီနေ့ ဘာလုပ်ဖို့ စီစဉ်ထားသလဲ။
        right: サッカー を 見[み]ます。
        wrong:
          - サッカー を します。
          - 仕事[しごと] を します。
        evidence: 7
