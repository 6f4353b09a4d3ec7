words:
  電車:
    - train | kereta | ရထား
    - 毎朝[まいあさ] 七時[しちじ] の 電車[でんしゃ] で 会社[かいしゃ] に 行[い]きます。: I go to work on the seven o'clock train every morning. | Setiap pagi saya ke kantor naik kereta pukul tujuh. | မနက်တိုင်း ခုနစ်နာရီ ရထားနဲ့ ကုမ္ပဏီကို သွားပါတယ်။
  乗る:
    - to get on; to ride | naik (kendaraan) | စီးတယ်
    - えき から タクシー に 乗[の]りました。: I took a taxi from the station. | Saya naik taksi dari stasiun. | ဘူတာကနေ တက္ကစီ စီးခဲ့ပါတယ်။
  駅員:
    - station attendant | petugas stasiun | ဘူတာဝန်ထမ်း
    - 駅員[えきいん] が わたし の きっぷ を 見[み]ました。: The station attendant looked at my ticket. | Petugas stasiun melihat tiket saya. | ဘူတာဝန်ထမ်းက ကျွန်တော့် လက်မှတ်ကို ကြည့်ပါတယ်။
  どのくらい:
    - how long; about how much | berapa lama; seberapa | ဘယ်လောက်လောက်
    - 毎日[まいにち] どのくらい 寝[ね]ます か。: How long do you sleep each day? | Berapa lama Anda tidur setiap hari? | နေ့တိုင်း ဘယ်လောက်ကြာကြာ အိပ်သလဲ။
  次:
    - next | berikutnya | နောက်တစ်ခု
    - 次[つぎ] の バス は 何時[なんじ] です か。: What time is the next bus? | Bus berikutnya pukul berapa? | နောက်ဘတ်စ်ကားက ဘယ်နှနာရီလဲ။
  百:
    - hundred | seratus | တစ်ရာ
    - 一[いち] から 百[ひゃく] まで 日本語[にほんご] で 言[い]います。: I say the numbers from one to a hundred in Japanese. | Saya menyebutkan angka satu sampai seratus dalam bahasa Jepang. | တစ်ကနေ တစ်ရာအထိ ဂျပန်လို ဆိုပါတယ်။
  千:
    - thousand | seribu | တစ်ထောင်
    - この ラーメン は 千[せん] 円[えん] です。: This ramen is a thousand yen. | Ramen ini seribu yen. | ဒီရာမင်းက ယန်း တစ်ထောင်ပါ။
  万:
    - ten thousand | sepuluh ribu | သောင်း
    - あの カメラ は 五[ご] 万[まん] 円[えん] です。: That camera is fifty thousand yen. | Kamera itu lima puluh ribu yen. | ဟိုကင်မရာက ယန်း ငါးသောင်းပါ။
  〜円:
    - yen | yen | ယန်း
    - 二百円[にひゃくえん] の きっぷ を ください。: A 200-yen ticket, please. | Minta tiket yang 200 yen. | ယန်း နှစ်ရာတန် လက်မှတ် ပေးပါ။
  いくら:
    - how much (price) | berapa (harga) | ဘယ်လောက် (ဈေး)
    - 東京[とうきょう] まで いくら です か。: How much is it to Tokyo? | Berapa ongkosnya sampai Tokyo? | တိုကျိုအထိ ဘယ်လောက်ကျလဲ။
  買う:
    - to buy | membeli | ဝယ်တယ်
    - コンビニ で 水[みず] を 買[か]いました。: I bought water at the convenience store. | Saya membeli air di minimarket. | ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ ရေ ဝယ်ခဲ့ပါတယ်။
  入り口:
    - entrance | pintu masuk | ဝင်ပေါက်
    - ホテル の 入[い]り口[ぐち] は こちら です。: The hotel entrance is this way. | Pintu masuk hotel di sebelah sini. | ဟိုတယ် ဝင်ပေါက်က ဒီဘက်ပါ။
  〜番線:
    - track number | jalur nomor | ရထားလမ်း နံပါတ်
    - 三番線[さんばんせん] に 電車[でんしゃ] が 来[き]ます。: A train is coming in on track three. | Kereta akan masuk di jalur tiga. | လမ်းနံပါတ် သုံးကို ရထား ဝင်လာပါမယ်။
  近い:
    - near | dekat | နီးတဲ့
    - うち は えき から 近[ちか]い です。 二分[にふん] です。: My home is near the station. It is two minutes. | Rumah saya dekat dengan stasiun. Dua menit saja. | အိမ်က ဘူတာနဲ့ နီးပါတယ်။ နှစ်မိနစ်ပါပဲ။
  一緒に:
    - together | bersama-sama | အတူတူ
    - アニ さん と エマ さん は いつも 一緒[いっしょ]に 帰[かえ]ります。: Ani and Emma always go home together. | Ani dan Emma selalu pulang bersama. | အာနီဆန်းနဲ့ အမ်မာဆန်းက အမြဲ အတူတူ ပြန်ပါတယ်။
  降りる:
    - to get off | turun (dari kendaraan) | ဆင်းတယ် (ယာဉ်ပေါ်က)
    - すみません、 次[つぎ] の えき で 降[お]ります。: Excuse me, I am getting off at the next station. | Permisi, saya turun di stasiun berikutnya. | တစ်ဆိတ်လောက်၊ နောက်ဘူတာမှာ ဆင်းပါမယ်။
  地下鉄:
    - subway | kereta bawah tanah | မြေအောက်ရထား
    - 東京[とうきょう] で 地下鉄[ちかてつ] に 乗[の]りました。: I rode the subway in Tokyo. | Saya naik kereta bawah tanah di Tokyo. | တိုကျိုမှာ မြေအောက်ရထား စီးခဲ့ပါတယ်။
  待つ:
    - to wait | menunggu | စောင့်တယ်
    - ここ で バス を 待[ま]ちます。: I will wait for the bus here. | Saya menunggu bus di sini. | ဒီမှာ ဘတ်စ်ကား စောင့်ပါမယ်။
  高い:
    - expensive; high | mahal; tinggi | ဈေးကြီးတဲ့; မြင့်တဲ့
    - この りんご は 八百円[はっぴゃくえん] です か。 高[たか]い です ね。: This apple is 800 yen? That is expensive. | Apel ini 800 yen? Mahal, ya. | ဒီပန်းသီးက ယန်း ရှစ်ရာလား။ ဈေးကြီးတယ်နော်။
  どう:
    - how | bagaimana | ဘယ်လို
    - 新[あたら]しい 仕事[しごと] は どう です か。: How is your new job? | Bagaimana pekerjaan barunya? | အလုပ်သစ်က ဘယ်လိုလဲ။
  出口:
    - exit | pintu keluar | ထွက်ပေါက်
    - 電車[でんしゃ] を 降[お]りました。 出口[でぐち] は どこ です か。: I am off the train. Where is the exit? | Saya sudah turun dari kereta. Di mana pintu keluarnya? | ရထားပေါ်က ဆင်းပြီးပါပြီ။ ထွက်ပေါက် ဘယ်မှာလဲ။
  かかる:
    - to take (time); to cost | memakan (waktu, biaya) | ကြာတယ်; ကုန်ကျတယ်
    - 学校[がっこう] まで 二十分[にじゅっぷん] かかります。: It takes twenty minutes to get to school. | Ke sekolah perlu waktu dua puluh menit. | ကျောင်းအထိ မိနစ် နှစ်ဆယ် ကြာပါတယ်။
  自転車:
    - bicycle | sepeda | စက်ဘီး
    - アニ さん は あかい 自転車[じてんしゃ] に 乗[の]ります。: Ani rides a red bicycle. | Ani naik sepeda merah. | အာနီဆန်းက စက်ဘီးအနီ စီးပါတယ်။
  遠い:
    - far | jauh | ဝေးတဲ့
    - オーストラリア は 日本[にほん] から 遠[とお]い です。: Australia is far from Japan. | Australia jauh dari Jepang. | ဩစတြေးလျက ဂျပန်နဲ့ ဝေးပါတယ်။
  もう:
    - already | sudah | …ပြီးပြီ
    - きっぷ は もう 買[か]いました。: I have already bought the ticket. | Tiketnya sudah saya beli. | လက်မှတ်က ဝယ်ပြီးပါပြီ။
  歩く:
    - to walk | berjalan kaki | လမ်းလျှောက်တယ်
    - バス が ありません。 うち まで 歩[ある]きます。: There is no bus. I will walk home. | Tidak ada bus. Saya berjalan kaki sampai rumah. | ဘတ်စ်ကား မရှိပါဘူး။ အိမ်အထိ လမ်းလျှောက်ပါမယ်။
  車:
    - car | mobil | ကား
    - 石川[いしかわ] さん は 車[くるま] で 川[かわ] に 行[い]きます。: Mr Ishikawa goes to the river by car. | Pak Ishikawa pergi ke sungai dengan mobil. | အီရှိကာဝါဆန်းက မြစ်ကို ကားနဲ့ သွားပါတယ်။
  まだ:
    - still; not yet | masih; belum | …သေးတယ်; မ…သေးဘူး
    - だいじょうぶ です。 まだ 時間[じかん] が あります。: It's all right. We still have time. | Tidak apa-apa. Masih ada waktu. | ရပါတယ်။ အချိန် ရှိပါသေးတယ်။
  便利:
    - convenient | praktis | အသုံးဝင်တဲ့; အဆင်ပြေတဲ့
    - スマホ は とても 便利[べんり] です。: Smartphones are very convenient. | Ponsel sangat praktis. | စမတ်ဖုန်းက အရမ်း အသုံးဝင်ပါတယ်။
  ホーム:
    - platform | peron | ရထားစင်္ကြံ
    - ホーム で 電車[でんしゃ] を 待[ま]ちました。: I waited for the train on the platform. | Saya menunggu kereta di peron. | စင်္ကြံမှာ ရထား စောင့်ခဲ့ပါတယ်။
  着く:
    - to arrive | tiba | ရောက်တယ်
    - この バス は 三時[さんじ] に 京都[きょうと] に 着[つ]きます。: This bus arrives in Kyoto at three. | Bus ini tiba di Kyoto pukul tiga. | ဒီဘတ်စ်ကားက သုံးနာရီမှာ ကျိုတိုကို ရောက်ပါမယ်။
  空港:
    - airport | bandara | လေဆိပ်
    - ヤンゴン の 空港[くうこう] から 日本[にほん] へ 来[き]ました。: I came to Japan from Yangon airport. | Saya datang ke Jepang dari bandara Yangon. | ရန်ကုန် လေဆိပ်ကနေ ဂျပန်ကို လာခဲ့ပါတယ်။
  飛行機:
    - aeroplane | pesawat terbang | လေယာဉ်
    - ジャカルタ まで 飛行機[ひこうき] で 七[なな] 時間[じかん] です。: It is seven hours to Jakarta by plane. | Ke Jakarta tujuh jam dengan pesawat. | ဂျကာတာအထိ လေယာဉ်နဲ့ ခုနစ်နာရီ ကြာပါတယ်။
  すぐ:
    - right away | segera | ချက်ချင်း
    - はい、 今[いま] すぐ 行[い]きます。: Yes, I am coming right away. | Ya, saya segera ke sana. | ဟုတ်ကဲ့၊ အခုချက်ချင်း လာပါမယ်။
  安い:
    - cheap | murah | ဈေးပေါတဲ့
    - この かさ は 百円[ひゃくえん] です。 とても 安[やす]い です。: This umbrella is 100 yen. It is very cheap. | Payung ini 100 yen. Sangat murah. | ဒီထီးက ယန်း တစ်ရာပါ။ အရမ်း ဈေးပေါပါတယ်။
kanji:
  六:
    - six | enam | ခြောက်
    - Lift the <lid> on <eight> dumplings, eat two, and you have <six>. | Di bawah <tutup panci> ada <delapan> bakso. Makan dua, tinggal <enam>. | <အဖုံး> အောက်မှာ ဖက်ထုပ် <ရှစ်> ခု ရှိတာ နှစ်ခု စားလိုက်တော့ <ခြောက်> ခု ကျန်ပါတယ်။
  七:
    - seven | tujuh | ခုနစ်
    - Turn a crossed 7 upside down. It is still <seven>. | Balikkan angka 7 yang bergaris tengah. Ia tetap <tujuh>. | အလယ်မှာ မျဉ်းဖြတ်ထားတဲ့ 7 ကို ဇောက်ထိုး လှန်ကြည့်ပါ။ <ခုနစ်> ပါပဲ။
  八:
    - eight | delapan | ရှစ်
    - Two slopes spread out like Mount Fuji, and the climb takes <eight> hours. | Dua lereng melebar seperti Gunung Fuji, yang didaki selama <delapan> jam. | ဖူဂျီတောင်လို ကားထွက်နေတဲ့ တောင်စောင်းနှစ်ဖက်ကို တက်ဖို့ <ရှစ်> နာရီ ကြာပါတယ်။
  九:
    - nine | sembilan | ကိုး
    - Someone doing push-ups aims for ten, but his arm buckles at <nine>. | Seseorang ingin push-up sepuluh kali, tetapi lengannya tertekuk pada hitungan <sembilan>. | ဆယ်ခါ ဒိုက်ထိုးမယ့်သူက <ကိုး> ခါမြောက်မှာ လက်ကွေးကျသွားပါတယ်။
  十:
    - ten | sepuluh | တစ်ဆယ်
    - Cross your two arms and count the fingers. There are <ten>. | Silangkan kedua lengan dan hitung jarinya. Ada <sepuluh>. | လက်နှစ်ဖက်ကို ကြက်ခြေခတ်ပြီး လက်ချောင်းတွေ ရေကြည့်ရင် <တစ်ဆယ်> ပါ။
grammar:
  means-de:
    means: by; with (a means) | dengan; naik (alat) | …နဲ့ (ယာဉ်၊ ကိရိယာ)
    formation: vehicle, tool or language + で | kendaraan, alat, atau bahasa + で | ယာဉ်၊ ကိရိယာ သို့မဟုတ် ဘာသာစကား + で
    explain: で marks what you use to do something, such as a vehicle, a tool or a language. With 乗[の]ります, though, the vehicle takes に. | で menandai sarana, seperti kendaraan, alat, atau bahasa. “Dengan” untuk sarana adalah で, sedangkan untuk teman adalah と. Namun, kendaraan sebelum 乗[の]ります memakai に. | ယာဉ်၊ ကိရိယာ၊ ဘာသာစကား စတဲ့ အသုံးပြုတဲ့အရာကို で နဲ့ ပြပါတယ်။ “ကားနဲ့” က で၊ “သူငယ်ချင်းနဲ့” က と ပါ။ 乗[の]ります ရှေ့က ယာဉ်မှာတော့ に သုံးပါတယ်။
    mistake:
      wrong: はし と 食[た]べます。
      right: はし で 食[た]べます。
      why: Chopsticks are a tool, not a companion. | Sumpit adalah alat, bukan teman. | တူက ကိရိယာပါ၊ အဖော် မဟုတ်ပါဘူး။
    neighbour:
      〜に 乗[の]ります: Say バスで行[い]きます, but バスに乗[の]ります. | Katakan バスで行[い]きます, tetapi バスに乗[の]ります. | バスで行[い]きます လို့ ပြောပေမဲ့ စီးတာကိုတော့ バスに乗[の]ります လို့ ပြောပါတယ်။
    slip: particle
    examples:
      - 電車[でんしゃ] <で> 東京[とうきょう] に 行[い]きました。: I went to Tokyo by train. | Saya pergi ke Tokyo naik kereta. | တိုကျိုကို ရထားနဲ့ သွားခဲ့ပါတယ်။
      - フォーク <で> ケーキ を 食[た]べます。: I eat cake with a fork. | Saya makan kue dengan garpu. | ကိတ်မုန့်ကို ခက်ရင်းနဲ့ စားပါတယ်။
      - 会社[かいしゃ] の 人[ひと] は 日本語[にほんご] <で> 話[はな]します。: People at work talk in Japanese. | Orang kantor berbicara dalam bahasa Jepang. | ကုမ္ပဏီက လူတွေ ဂျပန်လို ပြောကြပါတယ်။
    exercises:
      - choose:
          タクシー <で> 帰[かえ]ります。: I will go home by taxi. | Saya pulang naik taksi. | တက္ကစီနဲ့ ပြန်ပါမယ်။
        wrong:
          に: に would make the taxi your destination. | に menjadikan taksi sebagai tujuan. | に ဆိုရင် တက္ကစီက ပန်းတိုင် ဖြစ်သွားပါမယ်။
          と: と is for companions. | と untuk teman. | と က အဖော်အတွက်ပါ။
      - choose:
          スマホ <で> 本[ほん] を 読[よ]みます。: I read books on my phone. | Saya membaca buku dengan ponsel. | ဖုန်းနဲ့ စာအုပ် ဖတ်ပါတယ်။
        wrong:
          を: を marks the book that is read. | を menandai buku yang dibaca. | を က ဖတ်တဲ့ စာအုပ်အတွက်ပါ။
          に: に does not mark a tool. | に tidak menandai alat. | に က ကိရိယာကို မပြပါဘူး။
      - order:
          先生[せんせい] は <八時[はちじ] の / バス / で / 来[き]ます>。: The teacher is coming on the eight o'clock bus. | Pak Guru datang naik bus pukul delapan. | ဆရာက ရှစ်နာရီ ဘတ်စ်ကားနဲ့ လာပါမယ်။
      - spot:
          はし <で> ラーメン を 食[た]べました。: I ate ramen with chopsticks. | Saya makan ramen dengan sumpit. | ရာမင်းကို တူနဲ့ စားခဲ့ပါတယ်။
        error: に
        why: A tool takes で. | Alat ditandai で. | ကိရိယာနောက်မှာ で လိုက်ပါတယ်။
  with-to:
    means: together with someone | bersama seseorang | …နဲ့ အတူ
    formation: person + と (+ 一緒[いっしょ]に) + verb | orang + と (+ 一緒[いっしょ]に) + kata kerja | လူ + と (+ 一緒[いっしょ]に) + ကြိယာ
    explain: と follows the person you do something with. 一緒[いっしょ]に stresses “together” and can be left out. | と mengikuti orang yang menemani Anda. 一緒[いっしょ]に menegaskan “bersama-sama” dan boleh dihilangkan. | အတူလုပ်တဲ့ သူနောက်မှာ と ထည့်ပါတယ်။ 一緒[いっしょ]に က “အတူတူ” လို့ အလေးပေးတာဖြစ်ပြီး ချန်ထားလို့ ရပါတယ်။
    mistake:
      wrong: 友達[ともだち] を 一緒[いっしょ]に 行[い]きます。
      right: 友達[ともだち] と 一緒[いっしょ]に 行[い]きます。
      why: A companion takes と. | Teman yang menyertai ditandai と. | အဖော်နောက်မှာ と လိုက်ပါတယ်။
    neighbour:
      電車[でんしゃ] で: で is “with” a tool; と is “with” a person. | で untuk “dengan” alat; と untuk “dengan” orang. | ကိရိယာ “နဲ့” က で၊ လူ “နဲ့” က と ပါ။
    slip: particle
    examples:
      - ミン さん <と 一緒[いっしょ]に> サッカー を しました。: I played football with Min. | Saya bermain sepak bola bersama Min. | ကိုမင်းနဲ့ အတူ ဘောလုံး ကစားခဲ့ပါတယ်။
      - 小野[おの] さん は ねこ <と 一緒[いっしょ]に> 寝[ね]ます。: Mrs Ono sleeps with her cat. | Bu Ono tidur bersama kucingnya. | အိုနိုဆန်းက ကြောင်နဲ့ အတူ အိပ်ပါတယ်။
      - だれ <と> 京都[きょうと] に 行[い]きます か。: Who are you going to Kyoto with? | Dengan siapa Anda pergi ke Kyoto? | ကျိုတိုကို ဘယ်သူနဲ့ သွားမလဲ။
    exercises:
      - choose:
          エマ さん <と> 勉強[べんきょう]します。: I study with Emma. | Saya belajar bersama Emma. | အမ်မာဆန်းနဲ့ စာလေ့လာပါတယ်။
        wrong:
          で: で would make Emma a tool. | で menjadikan Emma sebagai alat. | で ဆိုရင် အမ်မာက ကိရိယာ ဖြစ်သွားပါမယ်။
          を: を would make Emma the subject you study. | を menjadikan Emma sebagai pelajaran. | を ဆိုရင် အမ်မာ့ကို လေ့လာတာ ဖြစ်သွားပါမယ်။
      - choose:
          森[もり] さん と <一緒[いっしょ]に> 働[はたら]きます。: I work together with Ms Mori. | Saya bekerja bersama Bu Mori. | မိုရိဆန်းနဲ့ အတူ အလုပ်လုပ်ပါတယ်။
        wrong:
          それから: それから means “after that”. | それから berarti “setelah itu”. | それから က “အဲဒီနောက်” ပါ။
          どのくらい: どのくらい asks how long. | どのくらい menanyakan berapa lama. | どのくらい က ဘယ်လောက်ကြာလဲ မေးတာပါ။
      - order:
          <会社[かいしゃ] の / 人[ひと] / と / 一緒[いっしょ]に> 帰[かえ]りました。: I went home with someone from work. | Saya pulang bersama orang kantor. | ကုမ္ပဏီက လူနဲ့ အတူ ပြန်ခဲ့ပါတယ်။
        also: 4123
      - spot:
          おじいさん <と> おちゃ を 飲[の]みました。: I had tea with Grandfather. | Saya minum teh dengan Kakek. | အဘိုးနဲ့ လက်ဖက်ရည်ကြမ်း သောက်ခဲ့ပါတယ်။
        error: で
        why: The person you are with takes と. | Orang yang menemani ditandai と. | အတူရှိတဲ့ သူနောက်မှာ と လိုက်ပါတယ်။
  direction-e:
    means: towards; to | menuju; ke | …သို့; …ဘက်ကို
    formation: place + へ + verb of movement | tempat + へ + kata kerja gerak | နေရာ + へ + ရွေ့လျားမှုပြ ကြိယာ
    explain: へ marks the direction you move in, and is pronounced “e”. With 行[い]きます, 来[き]ます and 帰[かえ]ります, either へ or に is fine. | へ menandai arah gerak dan dibaca “e”. Dengan 行[い]きます, 来[き]ます, dan 帰[かえ]ります, へ dan に sama-sama benar. | へ က ဦးတည်ရာကို ပြပြီး “အဲ” လို့ ဖတ်ပါတယ်။ 行[い]きます၊ 来[き]ます၊ 帰[かえ]ります နဲ့ဆို へ ရော に ရော သုံးလို့ရပါတယ်။
    mistake:
      wrong: 六時[ろくじ] へ 起[お]きます。
      right: 六時[ろくじ] に 起[お]きます。
      why: へ can replace に for a destination, but not for a time. | へ bisa menggantikan に untuk tujuan, tetapi tidak untuk waktu. | ပန်းတိုင်အတွက် に အစား へ သုံးနိုင်ပေမဲ့ အချိန်အတွက် မရပါဘူး။
    neighbour:
      〜に 行[い]きます: に points to the arrival; へ points to the direction. | に menekankan tempat tiba; へ menekankan arah. | に က ရောက်မယ့်နေရာကို၊ へ က ဦးတည်ရာကို အလေးပေးပါတယ်။
    slip: particle
    examples:
      - この 電車[でんしゃ] は 静岡[しずおか] <へ> 行[い]きます か。: Does this train go to Shizuoka? | Apakah kereta ini menuju Shizuoka? | ဒီရထားက ရှီဇူအိုကာကို သွားသလား။
      - こちら <へ> どうぞ。: This way, please. | Silakan ke sebelah sini. | ဒီဘက်ကို ကြွပါ။
      - いつ インドネシア <へ> 帰[かえ]ります か。: When are you going back to Indonesia? | Kapan Anda pulang ke Indonesia? | အင်ဒိုနီးရှားကို ဘယ်တော့ ပြန်မလဲ။
    exercises:
      - choose:
          明日[あした] 北海道[ほっかいどう] <へ> 行[い]きます。: I am going to Hokkaido tomorrow. | Besok saya pergi ke Hokkaido. | မနက်ဖြန် ဟော့ကိုင်းဒိုးကို သွားပါမယ်။
        wrong:
          え: The particle sounds like え but is written へ. | Partikel ini berbunyi え, tetapi ditulis へ. | အသံက え ပေမဲ့ へ လို့ ရေးရပါတယ်။
          で: で marks where an action happens. | で menandai tempat kegiatan. | で က လုပ်တဲ့နေရာကို ပြပါတယ်။
      - choose:
          友達[ともだち] が うち <へ> 来[き]ました。: A friend came to my home. | Teman datang ke rumah saya. | သူငယ်ချင်း အိမ်ကို လာခဲ့ပါတယ်။
        wrong:
          から: から marks where someone comes from. | から menandai tempat asal. | から က ထွက်လာတဲ့ နေရာကို ပြပါတယ်။
          を: を does not mark a destination. | を tidak menandai tujuan. | を က ပန်းတိုင်ကို မပြပါဘူး။
      - order:
          <青木[あおき] さん の / へや / へ / 行[い]きます>。: I am going to Mr Aoki's room. | Saya pergi ke kamar Pak Aoki. | အာအိုကိဆန်းရဲ့ အခန်းကို သွားပါမယ်။
      - spot:
          午後[ごご]、 会社[かいしゃ] <へ> 帰[かえ]ります。: I am going back to the office in the afternoon. | Setelah tengah hari saya kembali ke kantor. | မွန်းလွဲပိုင်း ကုမ္ပဏီကို ပြန်ပါမယ်။
        error: で
        why: The office is where you are heading, so use へ. | Kantor adalah arah tujuan, jadi pakai へ. | ကုမ္ပဏီက ဦးတည်ရာမို့ へ သုံးပါ။
  about-gurai:
    means: about (an amount) | kira-kira (jumlah) | …လောက် (ပမာဏ)
    formation: amount or length of time + ぐらい | jumlah atau lama waktu + ぐらい | ပမာဏ သို့မဟုတ် ကြာချိန် + ぐらい
    explain: ぐらい after a number makes it approximate. Use it for prices, amounts and lengths of time. くらい means the same. | ぐらい berarti “kira-kira” dan diletakkan setelah bilangan. Pakailah untuk harga, jumlah, dan lama waktu. くらい sama artinya. | ကိန်းဂဏန်းနောက်က ぐらい က “လောက်” ပါ။ ဈေးနှုန်း၊ ပမာဏနဲ့ ကြာချိန်အတွက် သုံးပါတယ်။ くらい လည်း အတူတူပါပဲ။
    mistake:
      wrong: 二[に] 時間[じかん] ごろ 寝[ね]ました。
      right: 二[に] 時間[じかん] ぐらい 寝[ね]ました。
      why: Two hours is a length of time, so ごろ cannot follow it. | Dua jam adalah lama waktu, jadi tidak bisa memakai ごろ. | နှစ်နာရီကြာတာက ကြာချိန်မို့ ごろ မသုံးရပါဘူး။
    neighbour:
      〜ごろ: ごろ answers “when”; ぐらい answers “how much” or “how long”. | ごろ menjawab “kapan”; ぐらい menjawab “berapa”. | ごろ က “ဘယ်အချိန်” ကို၊ ぐらい က “ဘယ်လောက်” ကို ဖြေပါတယ်။
    examples:
      - えき まで 五分[ごふん] <ぐらい> です。: It is about five minutes to the station. | Ke stasiun kira-kira lima menit. | ဘူတာအထိ ငါးမိနစ်လောက်ပါ။
      - タクシー は 二千円[にせんえん] <ぐらい> です。: A taxi is about 2,000 yen. | Ongkos taksi kira-kira 2.000 yen. | တက္ကစီခက ယန်း နှစ်ထောင်လောက်ပါ။
      - 毎日[まいにち] 一[いち] 時間[じかん] <ぐらい> 勉強[べんきょう]します。: I study for about an hour every day. | Saya belajar kira-kira satu jam setiap hari. | နေ့တိုင်း တစ်နာရီလောက် စာလေ့လာပါတယ်။
    exercises:
      - choose:
          この かばん は 三千円[さんぜんえん] <ぐらい> です。: This bag is about 3,000 yen. | Tas ini kira-kira 3.000 yen. | ဒီအိတ်က ယန်း သုံးထောင်လောက်ပါ။
        wrong:
          ごろ: ごろ is never used with prices. | ごろ tidak dipakai untuk harga. | ごろ ကို ဈေးနှုန်းနဲ့ မသုံးပါဘူး။
          まで: まで means “up to”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
      - choose:
          昨日[きのう] は 八[はち] 時間[じかん] <ぐらい> 働[はたら]きました。: I worked for about eight hours yesterday. | Kemarin saya bekerja kira-kira delapan jam. | မနေ့က ရှစ်နာရီလောက် အလုပ်လုပ်ခဲ့ပါတယ်။
        wrong:
          ごろ: ごろ is for a point in time. | ごろ untuk titik waktu. | ごろ က အချိန်အမှတ်အတွက်ပါ။
          に: A length of time takes no に. | Lama waktu tidak memakai に. | ကြာချိန်နောက်မှာ に မထည့်ပါဘူး။
      - order:
          昼[ひる] の <休[やす]み は / 四十分[よんじゅっぷん] / ぐらい / です>。: The midday break is about forty minutes. | Istirahat siang kira-kira empat puluh menit. | နေ့လယ် နားချိန်က မိနစ် လေးဆယ်လောက်ပါ။
      - spot:
          大阪[おおさか] まで 三[さん] 時間[じかん] <ぐらい> です。: It is about three hours to Osaka. | Ke Osaka kira-kira tiga jam. | အိုဆာကာအထိ သုံးနာရီလောက် ကြာပါတယ်။
        error: ごろ
        why: A rough length of time takes ぐらい. | Perkiraan lama waktu memakai ぐらい. | ခန့်မှန်း ကြာချိန်အတွက် ぐらい သုံးပါတယ်။
  i-adjective-negative:
    means: is not (い-adjective) | tidak (kata sifat い) | မ…ပါဘူး (い နာမဝိသေသန)
    formation: い → くない です; いい → よくない です | い → くない です; いい → よくない です | い → くない です၊ いい → よくない です
    explain: Replace the last い with くない, and add です to be polite. いい becomes よくない. You will also hear くありません, which is a little more formal. | Ganti い terakhir dengan くない, lalu tambahkan です agar sopan. いい menjadi よくない. Ada juga くありません, yang sedikit lebih resmi. | နောက်ဆုံး い ကို くない ပြောင်းပြီး ယဉ်ကျေးအောင် です ထည့်ပါ။ いい ကတော့ よくない ဖြစ်ပါတယ်။ ပိုယဉ်ကျေးတဲ့ くありません လည်း ရှိပါတယ်။
    mistake:
      wrong: 高[たか]い じゃありません。
      right: 高[たか]くない です。
      why: An い-adjective changes its own ending. | Kata sifat い mengubah akhirannya sendiri. | い နာမဝိသေသနက သူ့အဆုံးသတ်ကိုပဲ ပြောင်းပါတယ်။
    neighbour:
      〜じゃ ありません: Use じゃありません after nouns and words like 元気[げんき] and きれい. | Pakai じゃありません setelah kata benda dan kata seperti 元気[げんき] dan きれい. | နာမ်နဲ့ 元気[げんき]၊ きれい လို စကားလုံးတွေ နောက်မှာ じゃありません သုံးပါ။
    examples:
      - この 漢字[かんじ] は <難[むずか]しくない です>。: This kanji is not difficult. | Kanji ini tidak sulit. | ဒီခန်းဂျီးက မခက်ပါဘူး။
      - バス の きっぷ は <高[たか]くない です>。: Bus tickets are not expensive. | Tiket bus tidak mahal. | ဘတ်စ်ကား လက်မှတ်က ဈေးမကြီးပါဘူး။
      - その カメラ は <よくない です>。: That camera is not good. | Kamera itu tidak bagus. | အဲဒီကင်မရာက မကောင်းပါဘူး။
    exercises:
      - choose:
          今日[きょう] は <忙[いそが]しくない> です。: I am not busy today. | Hari ini saya tidak sibuk. | ဒီနေ့ အလုပ်မများပါဘူး။
        wrong:
          忙[いそが]しいくない: Drop the last い first. | Buang dulu い terakhir. | နောက်ဆုံး い ကို အရင် ဖြုတ်ပါ။
          忙[いそが]しい じゃない: じゃない does not make an い-adjective negative. | じゃない tidak menegatifkan kata sifat い. | い နာမဝိသေသနကို じゃない နဲ့ မငြင်းပါဘူး။
      - choose:
          この ホテル は <よくない> です。: This hotel is not good. | Hotel ini tidak bagus. | ဒီဟိုတယ်က မကောင်းပါဘူး။
        wrong:
          いくない: いい changes to よ before くない. | いい berubah menjadi よ sebelum くない. | くない ရှေ့မှာ いい က よ ဖြစ်ပါတယ်။
          いいくない: The negative of いい is よくない. | Bentuk negatif いい adalah よくない. | いい ရဲ့ အငြင်းပုံက よくない ပါ။
      - type:
          わたし は <眠[ねむ]くない> です。: I am not sleepy. | Saya tidak mengantuk. | ကျွန်တော် အိပ်မငိုက်ပါဘူး။
        from: 眠[ねむ]い
        why: Replace い with くない. | Ganti い dengan くない. | い ကို くない ပြောင်းပါ။
      - spot:
          ミン さん の へや は <大[おお]きくない> です。: Min's room is not big. | Kamar Min tidak besar. | ကိုမင်းရဲ့ အခန်းက မကြီးပါဘူး။
        error: 大[おお]きない
        why: く is needed before ない. | Perlu く sebelum ない. | ない ရှေ့မှာ く လိုပါတယ်။
  ending-ne:
    means: isn't it?; right? | ya; kan? | …နော်
    formation: sentence + ね | kalimat + ね | ဝါကျ + ね
    explain: ね invites your listener to agree with something you both see or know. It also checks what you have just heard. To agree, answer そうですね. | ね mirip “ya” atau “kan” di akhir kalimat. Pakailah untuk mengajak setuju atau memastikan yang baru didengar. Untuk menyetujui, jawab そうですね. | ね က “နော်” နဲ့ တူပါတယ်။ သဘောတူညီချက် တောင်းတဲ့အခါနဲ့ ကြားထားတာကို အတည်ပြုတဲ့အခါ သုံးပါတယ်။ သဘောတူရင် そうですね လို့ ဖြေပါ။
    mistake:
      wrong: おいしい ね です。
      right: おいしい です ね。
      why: ね comes at the very end, after です. | ね diletakkan paling akhir, setelah です. | ね ကို です နောက်၊ ဝါကျအဆုံးမှာ ထားရပါတယ်။
    neighbour:
      〜です か: か asks what you don't know; ね expects a yes. | か menanyakan yang belum diketahui; ね mengharapkan persetujuan. | か က မသိတာကို မေးတာ၊ ね က ထောက်ခံမှုကို မျှော်လင့်တာပါ။
    examples:
      - 月[つき] が きれい です <ね>。: The moon is beautiful, isn't it? | Bulannya indah, ya. | လက လှတယ်နော်။
      - 次[つぎ] の 電車[でんしゃ] は 十時[じゅうじ] です <ね>。: The next train is at ten, right? | Kereta berikutnya pukul sepuluh, kan? | နောက်ရထားက ဆယ်နာရီနော်။
      - ケン さん、 来[き]ません <ね>。: Ken isn't coming, is he? | Ken tidak datang-datang, ya. | ကဲန်ဆန်း မလာဘူးနော်။
    exercises:
      - choose:
          この ねこ、 かわいい です <ね>。: This cat is cute, isn't it? | Kucing ini lucu, ya. | ဒီကြောင်လေး ချစ်စရာကောင်းတယ်နော်။
        wrong:
          の: の does not ask for agreement. | の tidak meminta persetujuan. | の က သဘောတူညီချက် မတောင်းပါဘူး။
          も: も means “also” and follows a noun. | も berarti “juga” dan mengikuti kata benda. | も က “လည်း” ဖြစ်ပြီး နာမ်နောက်မှာ လိုက်ပါတယ်။
      - choose:
          明日[あした] は 休[やす]み <です ね>。: Tomorrow is a day off, right? | Besok libur, kan? | မနက်ဖြန် ပိတ်ရက်နော်။
        wrong:
          ね です: ね comes after です. | ね diletakkan setelah です. | ね က です နောက်မှာ လိုက်ပါတယ်။
          です を: を cannot follow です. | を tidak bisa mengikuti です. | です နောက်မှာ を မလိုက်ရပါဘူး။
      - order:
          この <電車[でんしゃ] は / 長[なが]い / です / ね>。: This train is long, isn't it? | Kereta ini panjang, ya. | ဒီရထားက ရှည်တယ်နော်။
      - spot:
          くすり は <飲[の]みました ね>。: You took your medicine, didn't you? | Obatnya sudah diminum, kan? | ဆေး သောက်ပြီးပြီနော်။
        error: ね 飲[の]みました
        why: To check a fact, put ね after the verb. | Untuk memastikan, letakkan ね setelah kata kerja. | အတည်ပြုချင်ရင် ね ကို ကြိယာနောက်မှာ ထားပါ။
passages:
  airport-bus:
    title: Getting to the airport | Cara ke bandara | လေဆိပ်သွားနည်း
    lines:
      - ¶ 空港[くうこう] へは バス が 便利[べんり] です。: The bus is a convenient way to the airport. | Ke bandara, bus adalah pilihan praktis. | လေဆိပ်ကို သွားဖို့ ဘတ်စ်ကားက အဆင်ပြေပါတယ်။
      - この ホテル から 五十分[ごじゅっぷん] ぐらい かかります。 千円[せんえん] です。: It takes about fifty minutes from this hotel. The fare is 1,000 yen. | Dari hotel ini kira-kira lima puluh menit. Ongkosnya 1.000 yen. | ဒီဟိုတယ်ကနေ မိနစ် ငါးဆယ်လောက် ကြာပါတယ်။ ယန်း တစ်ထောင်ပါ။
      - バス は 毎日[まいにち] 午前[ごぜん] 七時[しちじ] から 午後[ごご] 六時[ろくじ] まで あります。: Buses run daily from 7 a.m. until 6 p.m. | Bus ada setiap hari dari pukul tujuh pagi sampai enam sore. | ဘတ်စ်ကားက နေ့တိုင်း နံနက် ခုနစ်နာရီကနေ ညနေ ခြောက်နာရီအထိ ရှိပါတယ်။
      - ¶ 夜[よる] は タクシー で どうぞ。: At night, please take a taxi. | Pada malam hari, silakan naik taksi. | ညဘက်ဆို တက္ကစီနဲ့ သွားပါ။
      - 三十分[さんじゅっぷん] で 着[つ]きます。 八千円[はっせんえん] ぐらい です。: You arrive in thirty minutes. It is about 8,000 yen. | Anda tiba dalam tiga puluh menit. Ongkosnya kira-kira 8.000 yen. | မိနစ် သုံးဆယ်နဲ့ ရောက်ပါတယ်။ ယန်း ရှစ်ထောင်လောက်ပါ။
      - 電車[でんしゃ] は 空港[くうこう] へ 行[い]きません。: Trains do not go to the airport. | Kereta tidak menuju bandara. | ရထားက လေဆိပ်ကို မသွားပါဘူး။
    questions:
      - ask: You leave for the airport at 8 p.m. How do you go? | Anda berangkat ke bandara pukul delapan malam. Naik apa? | ည ရှစ်နာရီမှာ လေဆိပ်ကို ထွက်မယ်ဆိုရင် ဘာနဲ့ သွားရမလဲ။
        right: タクシー
        wrong:
          - バス
          - 電車[でんしゃ]
        evidence: 4
      - ask: About how long does the bus take? | Kira-kira berapa lama perjalanan dengan bus? | ဘတ်စ်ကားနဲ့ ဘယ်လောက် ကြာသလဲ။
        right: 五十分[ごじゅっぷん]
        wrong:
          - 三十分[さんじゅっぷん]
          - 十五分[じゅうごふん]
        evidence: 2
  new-bicycle:
    title: Ani's bicycle | Sepeda Ani | အာနီရဲ့ စက်ဘီး
    lines:
      - ¶ さくらホーム は うち から 少[すこ]し 遠[とお]い です。: Sakura Home is a little far from my home. | Panti Sakura agak jauh dari rumah saya. | ဆာကူရာ ရိပ်သာက အိမ်နဲ့ နည်းနည်း ဝေးပါတယ်။
      - いつも バス で 行[い]きます。 三十分[さんじゅっぷん] かかります。: I always go by bus. It takes thirty minutes. | Biasanya saya naik bus. Perlu tiga puluh menit. | အမြဲ ဘတ်စ်ကားနဲ့ သွားပါတယ်။ မိနစ် သုံးဆယ် ကြာပါတယ်။
      - ¶ 昨日[きのう]、 小野[おの] さん と 一緒[いっしょ]に 自転車[じてんしゃ] を 買[か]いました。: Yesterday I bought a bicycle with Mrs Ono. | Kemarin saya membeli sepeda bersama Bu Ono. | မနေ့က အိုနိုဆန်းနဲ့ အတူ စက်ဘီး ဝယ်ခဲ့ပါတယ်။
      - 新[あたら]しくない です。 でも、 とても かわいい です。: It isn't new. But it is very cute. | Sepedanya tidak baru. Tetapi sangat lucu. | အသစ် မဟုတ်ပါဘူး။ ဒါပေမဲ့ အရမ်း ချစ်စရာကောင်းပါတယ်။
      - 今日[きょう] は その 自転車[じてんしゃ] で 行[い]きました。 二十分[にじゅっぷん] で 着[つ]きました。: Today I went on that bicycle. I arrived in twenty minutes. | Hari ini saya pergi naik sepeda itu. Saya tiba dalam dua puluh menit. | ဒီနေ့ အဲဒီစက်ဘီးနဲ့ သွားခဲ့ပါတယ်။ မိနစ် နှစ်ဆယ်နဲ့ ရောက်ပါတယ်။
      - もう バス には 乗[の]りません。: I won't take the bus any more. | Saya tidak akan naik bus lagi. | ဘတ်စ်ကား မစီးတော့ပါဘူး။
    questions:
      - ask: How long did Ani's journey take today? | Berapa lama perjalanan Ani hari ini? | အာနီ ဒီနေ့ သွားတာ ဘယ်လောက် ကြာသလဲ။
        right: 二十分[にじゅっぷん]
        wrong:
          - 三十分[さんじゅっぷん]
          - 十二分[じゅうにふん]
        evidence: 5
      - ask: What does she say about the bicycle? | Apa katanya tentang sepeda itu? | စက်ဘီးအကြောင်း သူ ဘာပြောသလဲ။
        right: かわいい です。
        wrong:
          - 新[あたら]しい です。
          - 小[ちい]さい です。
        evidence: 4
dialogues:
  which-track:
    title: That train? | Kereta yang itu? | ဟိုရထားလား
    scene: station
    lines:
      - (ani) すみません。 静岡[しずおか] まで いくら です か。: Excuse me. How much is it to Shizuoka? | Permisi. Berapa ongkos sampai Shizuoka? | တစ်ဆိတ်လောက်။ ရှီဇူအိုကာအထိ ဘယ်လောက်လဲ။
      - (man) 六百円[ろっぴゃくえん] です。: It is 600 yen. | 600 yen. | ယန်း ခြောက်ရာပါ။
      - (ani) どのくらい かかります か。: How long does it take? | Berapa lama perjalanannya? | ဘယ်လောက် ကြာမလဲ။
      - (man) 三十分[さんじゅっぷん] ぐらい です。: About thirty minutes. | Kira-kira tiga puluh menit. | မိနစ် သုံးဆယ်လောက်ပါ။
      - (ani) あの 一番線[いちばんせん] の 電車[でんしゃ] です ね。 ありがとうございます！: It's that train on track one, right? Thank you! | Kereta di jalur satu itu, kan? Terima kasih! | ဟို လမ်းနံပါတ် တစ်က ရထားနော်။ ကျေးဇူးတင်ပါတယ်။
      - (man) あっ、 あれ は 東京[とうきょう] へ 行[い]きます！ 静岡[しずおか] は 二番線[にばんせん] です。: Oh, that one goes to Tokyo! Shizuoka is track two. | Eh, yang itu menuju Tokyo! Shizuoka di jalur dua. | ဟာ၊ ဟိုဟာက တိုကျိုကို သွားတာပါ။ ရှီဇူအိုကာက လမ်းနံပါတ် နှစ်ပါ။
      - (ani) えっ。 次[つぎ] の 電車[でんしゃ] は すぐ 来[き]ます か。: Oh! Will the next train come soon? | Hah. Apakah kereta berikutnya segera datang? | ဟင်။ နောက်ရထား ချက်ချင်း လာမလား။
      - (man) 十時[じゅうじ] 五分[ごふん] です。 まだ 時間[じかん] が あります。: It is at five past ten. You still have time. | Pukul 10.05. Masih ada waktu. | ဆယ်နာရီ ငါးမိနစ်မှာပါ။ အချိန် ရှိပါသေးတယ်။
    questions:
      - ask: Which track does Ani need? | Ani harus ke jalur berapa? | အာနီ ဘယ်လမ်းနံပါတ်ကို သွားရမလဲ။
        right: 二番線[にばんせん]
        wrong:
          - 一番線[いちばんせん]
          - 三番線[さんばんせん]
        evidence: 6
      - ask: How much is her ticket? | Berapa harga tiketnya? | လက်မှတ်ခ ဘယ်လောက်လဲ။
        right: 六百円[ろっぴゃくえん]
        wrong:
          - 八百円[はっぴゃくえん]
          - 三百円[さんびゃくえん]
        evidence: 2
  emma-walks:
    title: It isn't far | Tidak jauh, kok | မဝေးပါဘူး
    scene: street
    lines:
      - (min) エマ さん、 もう 九時[くじ] です ね。 電車[でんしゃ] で 帰[かえ]ります か。: Emma, it's already nine. Are you going home by train? | Emma, sudah pukul sembilan, ya. Pulang naik kereta? | အမ်မာဆန်း၊ ကိုးနာရီတောင် ထိုးပြီနော်။ ရထားနဲ့ ပြန်မလား။
      - (emma) いいえ、 歩[ある]きます。 うち は 遠[とお]くない です。: No, I'll walk. My home isn't far. | Tidak, saya jalan kaki. Rumah saya tidak jauh. | ဟင့်အင်း၊ လမ်းလျှောက်မယ်။ အိမ်က မဝေးပါဘူး။
      - (min) いい です ね。 わたし も 一緒[いっしょ]に 歩[ある]きます。 どのくらい かかります か。: That's nice. I'll walk with you. How long does it take? | Enak, ya. Saya ikut jalan kaki. Berapa lama? | ကောင်းတယ်နော်။ ကျွန်တော်လည်း အတူ လျှောက်မယ်။ ဘယ်လောက် ကြာလဲ။
      - (emma) 一[いち] 時間[じかん] 半[はん] ぐらい です。: About an hour and a half. | Kira-kira satu setengah jam. | တစ်နာရီခွဲလောက် ကြာပါတယ်။
      - (min) えっ、 近[ちか]くない です ね。: What? That isn't near. | Hah, itu tidak dekat. | ဟင်၊ မနီးဘူးနော်။
      - (emma) そう です か。 山[やま] では いつも 六[ろく] 時間[じかん] 歩[ある]きます。: Isn't it? In the mountains I always walk for six hours. | Masa? Di gunung saya selalu berjalan enam jam. | ဟုတ်လား။ တောင်ပေါ်မှာဆို အမြဲ ခြောက်နာရီကြာ လျှောက်တာ။
      - (min) あ、 バス が 来[き]ました。 わたし は あれ に 乗[の]ります。 おやすみなさい！: Oh, here's the bus. I'm getting on that. Good night! | Oh, busnya datang. Saya naik itu saja. Selamat malam! | အော်၊ ဘတ်စ်ကား လာပြီ။ ကျွန်တော် ဟိုဟာ စီးမယ်။ ကောင်းသောညပါ။
    questions:
      - ask: How does Min go home in the end? | Akhirnya Min pulang dengan cara apa? | နောက်ဆုံး ကိုမင်း ဘယ်လို ပြန်သလဲ။
        right: バス に 乗[の]ります。
        wrong:
          - 電車[でんしゃ] に 乗[の]ります。
          - エマ さん と 歩[ある]きます。
        evidence: 7
      - ask: How long is Emma's walk home? | Berapa lama Emma berjalan pulang? | အမ်မာ အိမ်ပြန်ဖို့ ဘယ်လောက်ကြာ လျှောက်ရသလဲ။
        right: 一[いち] 時間[じかん] 半[はん]
        wrong:
          - 六[ろく] 時間[じかん]
          - 二[に] 時間[じかん] 半[はん]
        evidence: 4
checked: 七時[しちじ] 八百円[はっぴゃくえん] 二十分[にじゅっぷん] 三千円[さんぜんえん] 四十分[よんじゅっぷん] 五十分[ごじゅっぷん] 三十分[さんじゅっぷん] 八千円[はっせんえん] 六百円[ろっぴゃくえん] 三百円[さんびゃくえん] 九時[くじ]
