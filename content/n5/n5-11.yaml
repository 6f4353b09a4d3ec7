words:
  〜月:
    - month of the year | bulan (nama bulan) | လပိုင်း
    - 日本[にほん] の 学校[がっこう] は 四月[しがつ] に 始[はじ]まります。: Japanese schools start in April. | Sekolah di Jepang dimulai bulan April. | ဂျပန်ကျောင်းတွေက ဧပြီလမှာ စပါတယ်။
  誕生日:
    - birthday | ulang tahun | မွေးနေ့
    - 明日[あした] は 母[はは] の 誕生日[たんじょうび] です。: Tomorrow is my mother's birthday. | Besok ulang tahun ibu saya. | မနက်ဖြန် အမေ့မွေးနေ့ပါ။
  あげる:
    - to give (to others) | memberi (orang lain) | ပေးတယ် (သူများကို)
    - この りんご、 一[ひと]つ あげます。: I'll give you one of these apples. | Saya beri Anda satu apel ini. | ဒီပန်းသီး တစ်လုံး ပေးမယ်။
  花:
    - flower | bunga | ပန်း
    - テーブル に あかい 花[はな] を 置[お]きました。: I put red flowers on the table. | Saya menaruh bunga merah di meja. | စားပွဲပေါ် ပန်းအနီ တင်ခဲ့ပါတယ်။
  うれしい:
    - glad | gembira | ဝမ်းသာတဲ့
    - 国[くに] から 姉[あね] が 来[き]ます。 とても うれしい です。: My sister is coming from home. I'm so glad. | Kakak datang dari tanah air. Saya gembira sekali. | အမိနိုင်ငံက အစ်မ လာမယ်။ အရမ်း ဝမ်းသာပါတယ်။
  一日:
    - the 1st of the month | tanggal 1 | ၁ ရက်နေ့
    - 一月[いちがつ] 一日[ついたち] は 店[みせ] が 休[やす]み です。: The shop is closed on 1 January. | Tanggal 1 Januari toko tutup. | ဇန်နဝါရီ ၁ ရက်နေ့ ဆိုင်ပိတ်ပါတယ်။
  二日:
    - the 2nd; two days | tanggal 2; dua hari | ၂ ရက်နေ့; နှစ်ရက်
    - 休[やす]み は 土曜日[どようび] と 日曜日[にちようび] の 二日[ふつか] です。: I have two days off, Saturday and Sunday. | Liburnya dua hari, Sabtu dan Minggu. | ပိတ်ရက်က စနေနဲ့ တနင်္ဂနွေ နှစ်ရက်ပါ။
  三日:
    - the 3rd; three days | tanggal 3; tiga hari | ၃ ရက်နေ့; သုံးရက်
    - 掃除[そうじ] に 三日[みっか] かかりました。: The cleaning took three days. | Bersih-bersihnya makan waktu tiga hari. | သန့်ရှင်းရေး သုံးရက် ကြာခဲ့ပါတယ်။
  四日:
    - the 4th; four days | tanggal 4; empat hari | ၄ ရက်နေ့; လေးရက်
    - 今週[こんしゅう] は 四日[よっか] 働[はたら]きます。: I work four days this week. | Minggu ini saya bekerja empat hari. | ဒီအပတ် လေးရက် အလုပ်လုပ်ပါမယ်။
  五日:
    - the 5th; five days | tanggal 5; lima hari | ၅ ရက်နေ့; ငါးရက်
    - 五月[ごがつ] 五日[いつか] は 学校[がっこう] が ありません。: There is no school on 5 May. | Tanggal 5 Mei sekolah libur. | မေလ ၅ ရက်နေ့ ကျောင်းပိတ်ပါတယ်။
  六日:
    - the 6th; six days | tanggal 6; enam hari | ၆ ရက်နေ့; ခြောက်ရက်
    - 六日[むいか] の 朝[あさ]、 空港[くうこう] に 着[つ]きます。: I reach the airport on the morning of the 6th. | Saya tiba di bandara tanggal 6 pagi. | ၆ ရက်နေ့ မနက် လေဆိပ် ရောက်ပါမယ်။
  七日:
    - the 7th; seven days | tanggal 7; tujuh hari | ၇ ရက်နေ့; ခုနစ်ရက်
    - この 牛乳[ぎゅうにゅう] は 七日[なのか] まで です。: This milk keeps until the 7th. | Susu ini tahan sampai tanggal 7. | ဒီနွားနို့က ၇ ရက်နေ့အထိပါ။
  八日:
    - the 8th; eight days | tanggal 8; delapan hari | ၈ ရက်နေ့; ရှစ်ရက်
    - テスト は 四日[よっか] じゃありません。 八日[ようか] です。: The test is not on the 4th but the 8th. | Tesnya bukan tanggal 4, tetapi tanggal 8. | စာမေးပွဲက ၄ ရက်နေ့ မဟုတ်ဘူး၊ ၈ ရက်နေ့ပါ။
  九日:
    - the 9th; nine days | tanggal 9; sembilan hari | ၉ ရက်နေ့; ကိုးရက်
    - 九日[ここのか] は 何曜日[なんようび] です か。: What day of the week is the 9th? | Tanggal 9 hari apa? | ၉ ရက်နေ့က ဘာနေ့လဲ။
  十日:
    - the 10th; ten days | tanggal 10; sepuluh hari | ၁၀ ရက်နေ့; ဆယ်ရက်
    - 十日[とおか] に もういちど 来[き]て ください。: Please come again on the 10th. | Datanglah lagi tanggal 10. | ၁၀ ရက်နေ့မှာ ထပ်လာပါ။
  〜日:
    - day of the month; days | tanggal; hari | ရက်
    - 十五日[じゅうごにち] に 京都[きょうと] へ 行[い]きます。: I go to Kyoto on the 15th. | Tanggal 15 saya ke Kyoto. | ၁၅ ရက်နေ့ ကျိုတို သွားပါမယ်။
  二十日:
    - the 20th; twenty days | tanggal 20; dua puluh hari | ၂၀ ရက်နေ့; ရက်နှစ်ဆယ်
    - 二十日[はつか] から 新[あたら]しい 仕事[しごと] を 始[はじ]めます。: I start a new job on the 20th. | Saya mulai pekerjaan baru tanggal 20. | ၂၀ ရက်နေ့ကစပြီး အလုပ်သစ် လုပ်ပါမယ်။
  送る:
    - to send | mengirim | ပို့တယ်
    - 郵便局[ゆうびんきょく] から 荷物[にもつ] を 送[おく]りました。: I sent a parcel from the post office. | Saya mengirim paket dari kantor pos. | စာတိုက်ကနေ ပါဆယ် ပို့ခဲ့ပါတယ်။
  カレンダー:
    - calendar | kalender | ပြက္ခဒိန်
    - 約束[やくそく] を カレンダー に 書[か]きます。: I write appointments on the calendar. | Saya menulis janji di kalender. | ချိန်းထားတာကို ပြက္ခဒိန်မှာ ရေးပါတယ်။
  すてき:
    - lovely | bagus; menawan | လှပကြော့ရှင်းတဲ့
    - すてき な 帽子[ぼうし] です ね。: What a lovely hat. | Topinya bagus, ya. | ဦးထုပ်လေး လှလိုက်တာ။
  来月:
    - next month | bulan depan | နောက်လ
    - 兄[あに] は 来月[らいげつ] 結婚[けっこん]します。: My brother gets married next month. | Kakak saya menikah bulan depan. | အစ်ကို နောက်လ မင်္ဂလာဆောင်ပါမယ်။
  もらう:
    - to receive | menerima | လက်ခံရတယ်
    - 駅[えき] で 町[まち] の 地図[ちず] を もらいました。: I got a town map at the station. | Saya mendapat peta kota di stasiun. | ဘူတာမှာ မြို့မြေပုံ ရခဲ့ပါတယ်။
  プレゼント:
    - present | hadiah | လက်ဆောင်
    - 誕生日[たんじょうび] の プレゼント は 何[なに] が いい です か。: What would you like as a birthday present? | Mau hadiah ulang tahun apa? | မွေးနေ့လက်ဆောင် ဘာလိုချင်လဲ။
  おめでとう:
    - congratulations | selamat | ဂုဏ်ယူပါတယ်
    - エマ さん、 誕生日[たんじょうび] おめでとう！: Happy birthday, Emma! | Selamat ulang tahun, Emma! | အမ်မာဆန်း၊ ပျော်ရွှင်စရာ မွေးနေ့ ဖြစ်ပါစေ။
  〜年:
    - years | tahun | နှစ်
    - 大学[だいがく] で 三年[さんねん] 勉強[べんきょう]しました。: I studied at university for three years. | Saya kuliah selama tiga tahun. | တက္ကသိုလ်မှာ သုံးနှစ် သင်ခဲ့ပါတယ်။
  今年:
    - this year | tahun ini | ဒီနှစ်
    - 今年[ことし] の 八月[はちがつ] に 国[くに] へ 帰[かえ]ります。: I go home this August. | Agustus tahun ini saya pulang ke tanah air. | ဒီနှစ် ဩဂုတ်မှာ အမိနိုင်ငံ ပြန်ပါမယ်။
  くれる:
    - to give (to me) | memberi (saya) | ပေးတယ် (ကိုယ့်ကို)
    - 小野[おの] さん が 野菜[やさい] を くれました。: Mrs Ono gave me vegetables. | Bu Ono memberi saya sayur. | အိုနိုဆန်းက ကျွန်မကို အသီးအရွက် ပေးပါတယ်။
  歌:
    - song | lagu | သီချင်း
    - 毎朝[まいあさ] 日本[にほん] の 歌[うた] を 聞[き]きます。: I listen to Japanese songs every morning. | Setiap pagi saya mendengarkan lagu Jepang. | မနက်တိုင်း ဂျပန်သီချင်း နားထောင်ပါတယ်။
  手紙:
    - letter | surat | ပေးစာ
    - 日本語[にほんご] で 長[なが]い 手紙[てがみ] を 書[か]きました。: I wrote a long letter in Japanese. | Saya menulis surat panjang dalam bahasa Jepang. | ဂျပန်လို စာအရှည်ကြီး ရေးခဲ့ပါတယ်။
  どういたしまして:
    - you're welcome | sama-sama | ရပါတယ်
    - 「ありがとう。」 「いいえ、 どういたしまして。」: “Thank you.” “You're welcome.” | “Terima kasih.” “Sama-sama.” | “ကျေးဇူးပါ။” “ရပါတယ်။”
  先月:
    - last month | bulan lalu | ပြီးခဲ့တဲ့လ
    - 先月[せんげつ]、 姉[あね] の 子供[こども] が 生[う]まれました。: My sister's baby was born last month. | Bulan lalu anak kakak saya lahir. | ပြီးခဲ့တဲ့လက အစ်မ ကလေးမွေးပါတယ်။
  歌う:
    - to sing | menyanyi | သီချင်းဆိုတယ်
    - みんな で 誕生日[たんじょうび] の 歌[うた] を 歌[うた]いましょう。: Let's all sing the birthday song. | Mari menyanyikan lagu ulang tahun bersama. | မွေးနေ့သီချင်း အတူ ဆိုရအောင်။
  日:
    - day | hari | နေ့
    - 休[やす]み の 日[ひ] は 昼[ひる] まで 寝[ね]ます。: On days off I sleep till noon. | Pada hari libur saya tidur sampai siang. | နားရက်ဆို နေ့လယ်အထိ အိပ်ပါတယ်။
  チョコレート:
    - chocolate | cokelat | ချောကလက်
    - この チョコレート は あまり あまくない です。: This chocolate isn't very sweet. | Cokelat ini tidak terlalu manis. | ဒီချောကလက်က သိပ်မချိုပါဘူး။
  丸い:
    - round | bulat | ဝိုင်းတဲ့
    - 今晩[こんばん] の 月[つき] は 丸[まる]い です ね。: The moon is round tonight. | Bulan malam ini bulat, ya. | ဒီည လက ဝိုင်းနေတာပဲ။
  今月:
    - this month | bulan ini | ဒီလ
    - 今月[こんげつ] は もう お金[かね] が ありません。: I have no money left this month. | Bulan ini uang saya sudah habis. | ဒီလ ပိုက်ဆံ မရှိတော့ပါဘူး။
  去年:
    - last year | tahun lalu | မနှစ်က
    - 去年[きょねん] の 十月[じゅうがつ] に 日本[にほん] へ 来[き]ました。: I came to Japan last October. | Saya datang ke Jepang Oktober tahun lalu. | မနှစ်က အောက်တိုဘာမှာ ဂျပန် လာခဲ့ပါတယ်။
  女の子:
    - girl | anak perempuan | မိန်းကလေး
    - あの 小[ちい]さい 女[おんな]の子[こ] は 五歳[ごさい] です。: That little girl is five. | Anak perempuan kecil itu berumur lima tahun. | ဟိုကလေးမလေးက ငါးနှစ်ပါ။
  ハンカチ:
    - handkerchief | saputangan | လက်ကိုင်ပဝါ
    - 手[て] を 洗[あら]って、 ハンカチ を 使[つか]います。: I wash my hands and use a handkerchief. | Saya mencuci tangan, lalu memakai saputangan. | လက်ဆေးပြီး လက်ကိုင်ပဝါ သုံးပါတယ်။
  寂しい:
    - lonely | kesepian | အထီးကျန်တဲ့
    - 一人[ひとり] の 晩[ばん]ご飯[はん] は 寂[さび]しい です。: Dinner alone is lonely. | Makan malam sendirian terasa sepi. | တစ်ယောက်တည်း ညစာစားရတာ အထီးကျန်ပါတယ်။
kanji:
  年:
    - year | tahun | နှစ်
    - With one <slash> the rice is cut and hung to <dry> on a <rod>, once every <year>. | Padi ditebas membentuk <garis miring>, lalu dijemur sampai <kering> pada <tongkat> setiap <tahun>. | စပါးကို <မျဉ်းစောင်း> လို ရိတ်ပြီး <ခြောက်သွေ့> အောင် <တုတ်> မှာ လှန်းရတာ တစ် <နှစ်> တစ်ခါပါ။
  花:
    - flower | bunga | ပန်း
    - Watch plain <grass> <transform> overnight into a <flower>. | <Rumput> biasa semalam <menjelma> menjadi <bunga>. | <မြက်> ပင်လေး ညတွင်းချင်း <အသွင်ပြောင်း> ပြီး <ပန်း> ဖြစ်လာပါတယ်။
  何:
    - what | apa | ဘာ
    - A <person> boasts that anything is <possible>. You ask, “Like <what>?” | Ada <orang> mengaku <bisa> segalanya. Anda bertanya, “Misalnya <apa>?” | <လူ> တစ်ယောက်က အကုန် <ဖြစ်နိုင်> တယ်လို့ ကြွားတော့ “ဥပမာ <ဘာ> လဲ” လို့ မေးလိုက်ပါတယ်။
  来:
    - come | datang | လာ
    - Put out <one> bowl of <rice> and all the sparrows <come>. | Taruh <satu> mangkuk <beras>, semua burung pun <datang>. | <ဆန်> <တစ်> ခွက် ချထားရုံနဲ့ စာကလေးတွေ <လာ> ကြပါတယ်။
grammar:
  recipient-ni:
    means: to (a person) | kepada | …ဆီ၊ …ကို (လက်ခံသူ)
    formation: person + に + verb | orang + に + kata kerja | လူ + に + ကြိယာ
    explain: に marks the person you send, show or teach something to. The thing itself takes を. | に menandai orang yang dituju. Bendanya memakai を. | လက်ခံသူကို に၊ ပစ္စည်းကို を နဲ့ ပြပါတယ်။ မြန်မာလို နှစ်ခုလုံး “ကို” ဖြစ်နိုင်လို့ သတိထားပါ။
    mistake:
      wrong: 母[はは] を 写真[しゃしん] を 見[み]せます。
      right: 母[はは] に 写真[しゃしん] を 見[み]せます。
      why: The receiver takes に. | Penerima memakai に. | လက်ခံသူမှာ に သုံးပါတယ်။
    neighbour:
      〜と: と is someone who acts with you. | と menandai teman melakukan sesuatu. | と က အတူလုပ်သူကို ပြပါတယ်။
    slip: particle
    examples:
      - 友達[ともだち] <に> 花[はな] を 送[おく]ります。: I'll send flowers to a friend. | Saya mengirim bunga kepada teman. | သူငယ်ချင်းဆီ ပန်း ပို့ပါမယ်။
      - 先生[せんせい] <に> ノート を 見[み]せました。: I showed the teacher my notebook. | Saya menunjukkan buku catatan kepada guru. | ဆရာ့ကို မှတ်စုစာအုပ် ပြခဲ့ပါတယ်။
      - 妹[いもうと] <に> 漢字[かんじ] を 教[おし]えます。: I teach my sister kanji. | Saya mengajarkan kanji kepada adik. | ညီမကို ခန်းဂျီး သင်ပေးပါတယ်။
    exercises:
      - choose:
          家族[かぞく] <に> お金[かね] を 送[おく]ります。: I send money to my family. | Saya mengirim uang kepada keluarga. | မိသားစုဆီ ပိုက်ဆံ ပို့ပါတယ်။
        wrong:
          が: This makes the family the sender. | Ini menjadikan keluarga pengirimnya. | ဒါဆို မိသားစုက ပို့သူ ဖြစ်သွားပါတယ်။
          を: を marks the money. | を menandai uangnya. | を က ပိုက်ဆံအတွက်ပါ။
      - choose:
          先生[せんせい] <に> 質問[しつもん]しました。: I put a question to the teacher. | Saya bertanya kepada guru. | ဆရာ့ကို မေးခွန်း မေးခဲ့ပါတယ်။
        wrong:
          が: This makes the teacher ask. | Ini berarti guru yang bertanya. | ဒါဆို ဆရာက မေးတာပါ။
          で: で marks a place or tool. | で menandai tempat atau alat. | で က နေရာ၊ ကိရိယာပြပါ။
      - spot:
          店員[てんいん] <に> メモ を 見[み]せます。: I show the note to the assistant. | Saya menunjukkan memo kepada pelayan. | ဆိုင်ဝန်ထမ်းကို စာရွက် ပြပါတယ်။
        error: を
        why: The person shown it takes に. | Orang yang dituju memakai に. | ကြည့်ရသူမှာ に သုံးပါတယ်။
      - order:
          この 荷物[にもつ] は <だれ / に / 送[おく]ります / か>。: Who are you sending this parcel to? | Paket ini dikirim kepada siapa? | ဒီပါဆယ် ဘယ်သူ့ဆီ ပို့မလဲ။
  ageru:
    means: give to someone | memberi kepada orang lain | သူများကို ပေး
    formation: giver は + receiver に + thing を + あげます | pemberi は + penerima に + benda を + あげます | ပေးသူ は + ရသူ に + ပစ္စည်း を + あげます
    explain: Use あげる when you give, or when one person gives to another. The receiver is never you. | あげる dipakai saat Anda memberi, atau seseorang memberi orang lain. Penerimanya tidak pernah Anda. | ကိုယ်က ပေးတာ၊ သူများချင်း ပေးတာမှာ သုံးပါတယ်။ ရသူက ကိုယ် မဖြစ်ရပါဘူး။
    mistake:
      wrong: 父[ちち] は わたし に 時計[とけい] を あげました。
      right: 父[ちち] は わたし に 時計[とけい] を くれました。
      why: A gift to you needs くれる. | Pemberian kepada Anda memakai くれる. | ကိုယ့်ကို ပေးရင် くれる ပါ။
    neighbour:
      〜を ください: That asks for something. | Itu meminta sesuatu. | အဲဒါက တောင်းတာပါ။
    examples:
      - 母[はは] に 花[はな] を <あげました>。: I gave my mother flowers. | Saya memberi ibu bunga. | အမေ့ကို ပန်း ပေးခဲ့ပါတယ်။
      - ミン さん は ケン さん に べんとう を <あげました>。: Min gave Ken a packed lunch. | Min memberi Ken bento. | ကိုမင်းက ကဲန်ဆန်းကို ထမင်းဘူး ပေးပါတယ်။
      - 誕生日[たんじょうび] に 何[なに] を <あげます> か。: What will you give for the birthday? | Mau memberi apa untuk ulang tahunnya? | မွေးနေ့မှာ ဘာပေးမလဲ။
    exercises:
      - choose:
          弟[おとうと] に 自転車[じてんしゃ] を <あげました>。: I gave my brother a bicycle. | Saya memberi adik sepeda. | ညီကို စက်ဘီး ပေးခဲ့ပါတယ်။
        wrong:
          もらいました: This means you received it. | Ini berarti Anda menerima. | ဒါက ကိုယ်ရတာပါ။
          売[う]りました: This means you sold it. | Ini berarti menjual. | ဒါက ရောင်းတာပါ။
      - choose:
          モチ <に> 魚[さかな] を あげます。: I give Mochi fish. | Saya memberi Mochi ikan. | မိုချီကို ငါး ကျွေးပါတယ်။
        wrong:
          が: This makes Mochi the giver. | Ini menjadikan Mochi pemberi. | ဒါဆို မိုချီက ပေးသူပါ။
          を: を marks the fish. | を menandai ikannya. | を က ငါးအတွက်ပါ။
      - spot:
          子供[こども] に おかし <を> あげました。: I gave the child sweets. | Saya memberi anak itu kue. | ကလေးကို မုန့် ပေးခဲ့ပါတယ်။
        error: で
        why: The gift takes を. | Benda yang diberikan memakai を. | ပေးတဲ့ပစ္စည်းမှာ を ပါ။
      - order:
          姉[あね] に <かわいい / かばん / を / あげたい です>。: I want to give my sister a cute bag. | Saya ingin memberi kakak tas lucu. | အစ်မကို အိတ်လှလှလေး ပေးချင်ပါတယ်။
  morau:
    means: receive from someone | menerima dari | …ဆီက ရ
    formation: receiver は + giver に + thing を + もらいます | penerima は + pemberi に + benda を + もらいます | ရသူ は + ပေးသူ に + ပစ္စည်း を + もらいます
    explain: The receiver is the subject. Here に means “from”, and から works too. | Subjeknya penerima. Di sini に berarti “dari”; から juga boleh. | ရသူက ကတ္တားပါ။ ဒီမှာ に က “ဆီက” ဖြစ်ပြီး から လည်း သုံးနိုင်ပါတယ်။
    mistake:
      wrong: わたし は 友達[ともだち] を 本[ほん] を もらいました。
      right: わたし は 友達[ともだち] に 本[ほん] を もらいました。
      why: The giver takes に or から. | Pemberi memakai に atau から. | ပေးသူမှာ に ဒါမှမဟုတ် から ပါ။
    neighbour:
      〜に あげます: There に marks the receiver. | Di situ に menandai penerima. | အဲဒီမှာ に က ရသူပါ။
    slip: particle
    examples:
      - 父[ちち] に カメラ を <もらいました>。: I got a camera from my father. | Saya mendapat kamera dari ayah. | အဖေ့ဆီက ကင်မရာ ရခဲ့ပါတယ်။
      - 銀行[ぎんこう] から カレンダー を <もらいました>。: I got a calendar from the bank. | Saya mendapat kalender dari bank. | ဘဏ်ကနေ ပြက္ခဒိန် ရခဲ့ပါတယ်။
      - これ、 <もらって> も いい です か。: May I have this? | Ini boleh saya ambil? | ဒါ ယူလို့ ရမလား။
    exercises:
      - choose:
          森[もり] さん に ケーキ を <もらいました>。: I got a cake from Ms Mori. | Saya mendapat kue dari Bu Mori. | မိုရိဆန်းဆီက ကိတ်မုန့် ရခဲ့ပါတယ်။
        wrong:
          あげました: This means you gave it. | Ini berarti Anda memberi. | ဒါက ကိုယ်ပေးတာပါ။
          送[おく]りました: This means you sent it. | Ini berarti Anda mengirim. | ဒါက ကိုယ်ပို့တာပါ။
      - choose:
          兄[あに] <に> セーター を もらいました。: I got a sweater from my brother. | Saya mendapat sweter dari kakak. | အစ်ကို့ဆီက ဆွယ်တာ ရခဲ့ပါတယ်။
        wrong:
          が: This makes him the receiver. | Ini menjadikannya penerima. | ဒါဆို အစ်ကိုက ရသူပါ။
          へ: へ never means “from”. | へ tidak berarti “dari”. | へ က “ဆီက” မဟုတ်ပါဘူး။
      - type:
          昨日[きのう]、 病院[びょういん] で くすり を <もらいました>。: I got medicine at the hospital yesterday. (polite) | Kemarin saya mendapat obat di rumah sakit. (sopan) | မနေ့က ဆေးရုံမှာ ဆေး ရခဲ့ပါတယ်။ (ယဉ်ကျေးပုံ)
        from: もらう
        why: う becomes い before ました. | う menjadi い sebelum ました. | ました ရှေ့မှာ う က い ဖြစ်ပါတယ်။
      - order:
          その 時計[とけい] は <だれ / に / もらいました / か>。: Who did you get that watch from? | Jam itu dari siapa? | အဲဒီနာရီ ဘယ်သူ့ဆီက ရတာလဲ။
  kureru:
    means: give to me | memberi kepada saya | ကိုယ့်ကို ပေး
    formation: giver が + thing を + くれます | pemberi が + benda を + くれます | ပေးသူ が + ပစ္စည်း を + くれます
    explain: Use くれる when someone gives to you or your family. わたし に is usually left out. | くれる dipakai saat orang memberi Anda atau keluarga Anda. わたし に biasanya tidak disebut. | ကိုယ့်ကို၊ ကိုယ့်မိသားစုကို သူများက ပေးရင် သုံးပါတယ်။ わたし に ကို ချန်လေ့ရှိပါတယ်။
    mistake:
      wrong: わたし は 先生[せんせい] に 花[はな] を くれました。
      right: 先生[せんせい] が わたし に 花[はな] を くれました。
      why: You are never the subject of くれる. | Anda tidak pernah menjadi subjek くれる. | くれる ရဲ့ ကတ္တားက ကိုယ် မဖြစ်ရပါဘူး။
    neighbour:
      もらいます: Its subject is the receiver. | Subjeknya penerima. | သူ့ကတ္တားက ရသူပါ။
    examples:
      - 青木[あおき] さん が 山[やま] の 写真[しゃしん] を <くれました>。: Mr Aoki gave me a mountain photo. | Pak Aoki memberi saya foto gunung. | အာအိုကိဆန်းက ကျွန်မကို တောင်ဓာတ်ပုံ ပေးပါတယ်။
      - 友達[ともだち] が 妹[いもうと] に 本[ほん] を <くれました>。: A friend gave my sister a book. | Teman memberi adik saya buku. | သူငယ်ချင်းက ကျွန်မညီမကို စာအုပ် ပေးပါတယ်။
      - 石川[いしかわ] さん は よく 魚[さかな] を <くれます>。: Mr Ishikawa often gives me fish. | Pak Ishikawa sering memberi saya ikan. | အီရှိကာဝါဆန်းက ကျွန်တော့်ကို ငါး ခဏခဏ ပေးပါတယ်။
    exercises:
      - choose:
          姉[あね] が わたし に かさ を <くれました>。: My sister gave me an umbrella. | Kakak memberi saya payung. | အစ်မက ကျွန်မကို ထီး ပေးပါတယ်။
        wrong:
          あげました: あげる cannot be to you. | あげる tidak bisa kepada Anda. | ကိုယ့်ကို ပေးရင် あげる မသုံးပါဘူး။
          もらいました: This makes her the receiver. | Ini menjadikannya penerima. | ဒါဆို အစ်မက ရသူပါ။
      - choose:
          エマ さん <が> コーヒー を くれました。: Emma gave me coffee. | Emma memberi saya kopi. | အမ်မာဆန်းက ကျွန်တော့်ကို ကော်ဖီ ပေးပါတယ်။
        wrong:
          に: With くれる, に marks the receiver. | Pada くれる, に menandai penerima. | くれる မှာ に က ရသူပါ။
          を: を marks the gift. | を menandai bendanya. | を က ပစ္စည်းအတွက်ပါ။
      - spot:
          店[みせ] の 人[ひと] が わたし に 袋[ふくろ] を <くれました>。: The shopkeeper gave me a bag. | Penjaga toko memberi saya kantong. | ဆိုင်ကလူက ကျွန်မကို အိတ် ပေးပါတယ်။
        error: あげました
        why: The gift comes to you. | Pemberiannya menuju Anda. | ကိုယ့်ကို ပေးတာမို့ပါ။
      - order:
          この 花[はな] は <だれ / が / くれました / か>。: Who gave you these flowers? | Siapa yang memberi bunga ini? | ဒီပန်း ဘယ်သူ ပေးတာလဲ။
  contrast-ageru-kureru-morau:
    means: choosing a giving verb | memilih kata memberi dan menerima | အပေးအယူကြိယာ ရွေးခြင်း
    formation: I give, あげる; I am given, くれる; I receive, もらう | saya memberi, あげる; orang memberi saya, くれる; saya menerima, もらう | ကိုယ်ပေး あげる; ကိုယ့်ကိုပေး くれる; ကိုယ်ရ もらう
    explain: Look at the subject. If it receives, use もらう; if it gives, use くれる towards you and あげる otherwise. | Lihat subjeknya. Jika menerima, pakai もらう; jika memberi, pakai くれる ke arah Anda dan あげる ke orang lain. | ကတ္တားကို ကြည့်ပါ။ ရသူဆို もらう၊ ပေးသူဆို ကိုယ့်ဘက်ကို くれる၊ တခြားသူကို あげる ပါ။
    mistake:
      wrong: わたし は 母[はは] に 手紙[てがみ] を くれました。
      right: わたし は 母[はは] に 手紙[てがみ] を もらいました。
      why: When you are subject and receiver, use もらう. | Jika Anda subjek dan penerima, pakai もらう. | ကိုယ်က ကတ္တားရော ရသူရောဆို もらう ပါ။
    neighbour:
      送[おく]ります: That says how a thing travels, not who gains it. | Itu hanya berarti mengirim. | အဲဒါက ပို့တာကိုပဲ ဆိုလိုပါတယ်။
    examples:
      - わたし は ケン さん に ノート を <あげました>。: I gave Ken a notebook. | Saya memberi Ken buku catatan. | ကျွန်မက ကဲန်ဆန်းကို မှတ်စုစာအုပ် ပေးပါတယ်။
      - ケン さん は わたし に アイス を <くれました>。: Ken gave me an ice cream. | Ken memberi saya es krim. | ကဲန်ဆန်းက ကျွန်မကို ရေခဲမုန့် ပေးပါတယ်။
      - わたし は ケン さん に アイス を <もらいました>。: I got an ice cream from Ken. | Saya mendapat es krim dari Ken. | ကျွန်မ ကဲန်ဆန်းဆီက ရေခဲမုန့် ရပါတယ်။
    exercises:
      - choose:
          わたし は 友達[ともだち] に 皿[さら] を <あげました>。: I gave a friend a plate. | Saya memberi teman piring. | ကျွန်မက သူငယ်ချင်းကို ပန်းကန် ပေးပါတယ်။
        wrong:
          くれました: The gift goes away from you. | Pemberiannya bukan kepada Anda. | ကိုယ့်ကို ပေးတာ မဟုတ်ပါဘူး။
          もらいました: You did not receive it. | Anda tidak menerimanya. | ကိုယ်ရတာ မဟုတ်ပါဘူး။
      - choose:
          わたし は 先生[せんせい] に 地図[ちず] を <もらいました>。: I got a map from the teacher. | Saya mendapat peta dari guru. | ကျွန်မ ဆရာ့ဆီက မြေပုံ ရပါတယ်။
        wrong:
          くれました: Its subject is the giver. | Subjeknya harus pemberi. | သူ့ကတ္တားက ပေးသူ ဖြစ်ရပါတယ်။
          あげました: You did not give it. | Anda tidak memberi. | ကိုယ်ပေးတာ မဟုတ်ပါဘူး။
      - spot:
          母[はは] が わたし に 財布[さいふ] を <くれました>。: My mother gave me a wallet. | Ibu memberi saya dompet. | အမေက ကျွန်မကို ပိုက်ဆံအိတ် ပေးပါတယ်။
        error: もらいました
        why: The subject is the giver. | Subjeknya pemberi. | ကတ္တားက ပေးသူပါ။
      - spot:
          わたし は エマ さん に おちゃ を <あげます>。: I'll give Emma some tea. | Saya akan memberi Emma teh. | ကျွန်မက အမ်မာဆန်းကို လက်ဖက်ခြောက် ပေးမယ်။
        error: くれます
        why: Your own giving is あげる. | Pemberian Anda memakai あげる. | ကိုယ်ပေးရင် あげる ပါ။
  contrast-on-kun:
    means: two kinds of kanji reading | dua jenis bacaan kanji | ခန်းဂျီး အသံထွက် နှစ်မျိုး
    formation: 山[やま] (kun), 富士山[ふじさん] (on) | 山[やま] (kun), 富士山[ふじさん] (on) | 山[やま] (ကွန်း)၊ 富士山[ふじさん] (အွန်း)
    explain: Alone or with a kana ending, a kanji usually takes its native kun reading. Joined to other kanji, it usually takes its Chinese-derived on reading. Learn each reading inside a word. | Kanji yang berdiri sendiri atau berakhiran kana biasanya dibaca kun. Dalam gabungan kanji, biasanya dibaca on. Hafalkan bacaan lewat kata. | တစ်လုံးတည်း၊ ဒါမှမဟုတ် ခနနဲ့ တွဲရင် ကွန်းအသံ ဖတ်လေ့ရှိပါတယ်။ ခန်းဂျီးချင်း တွဲရင် အွန်းအသံ များပါတယ်။ စကားလုံးလိုက် မှတ်ပါ။
    mistake:
      wrong: くる げつ 行[い]きます。
      right: 来月[らいげつ] 行[い]きます。
      why: In this compound, 来[らい] takes its on reading. | Dalam gabungan ini, 来[らい] dibaca on. | ဒီအတွဲမှာ 来[らい] ကို အွန်းအသံ ဖတ်ပါတယ်။
    neighbour:
      今日[きょう]: A few words have a special reading as a whole. | Beberapa kata punya bacaan khusus. | တချို့စကားလုံးမှာ သီးသန့်အသံ ရှိပါတယ်။
    slip: on-kun
    examples:
      - <富士山[ふじさん]> は 高[たか]い 山[やま] です。: Fuji is a high mountain. | Fuji gunung yang tinggi. | ဖူဂျီက မြင့်တဲ့ တောင်ပါ။
      - <水曜日[すいようび]> に 水[みず] を 買[か]います。: I buy water on Wednesday. | Hari Rabu saya membeli air. | ဗုဒ္ဓဟူးနေ့မှာ ရေ ဝယ်ပါတယ်။
      - <食堂[しょくどう]> で うち の べんとう を 食[た]べます。: I eat my home-made lunch in the canteen. | Saya makan bekal dari rumah di kantin. | ထမင်းစားဆောင်မှာ အိမ်က ထမင်းဘူး စားပါတယ်။
    exercises:
      - choose:
          きれい な <つき=月> です ね。: What a beautiful moon. | Bulannya indah, ya. | လမင်းကြီး လှလိုက်တာ။
        wrong:
          げつ: That reading is for compounds. | Bacaan itu untuk gabungan. | အဲဒါက အတွဲမှာ ဖတ်တဲ့အသံပါ။
          がつ: That is for month names. | Itu untuk nama bulan. | အဲဒါက လအမည်အတွက်ပါ။
      - choose:
          あの <ひと=人> は 親切[しんせつ] です。: That person is kind. | Orang itu baik hati. | ဟိုလူက သဘောကောင်းပါတယ်။
        wrong:
          じん: That follows a country. | Itu mengikuti nama negara. | အဲဒါက နိုင်ငံနောက်မှာ လိုက်ပါတယ်။
          にん: That follows a number. | Itu mengikuti angka. | အဲဒါက ဂဏန်းနောက်မှာ လိုက်ပါတယ်။
      - spot:
          あの <山[やま]> を 見[み]て ください。: Look at that mountain. | Lihat gunung itu. | ဟိုတောင်ကို ကြည့်ပါ။
        error: さん
        why: Alone, it is read やま. | Jika sendiri, dibaca やま. | တစ်လုံးတည်းဆို やま ပါ။
      - spot:
          <電車[でんしゃ]> で 帰[かえ]りましょう。: Let's go home by train. | Mari pulang naik kereta. | ရထားနဲ့ ပြန်ရအောင်။
        error: でんくるま
        why: In the compound, くるま changes to しゃ. | Dalam gabungan, くるま menjadi しゃ. | အတွဲမှာ くるま က しゃ ဖြစ်ပါတယ်။
passages:
  birthday-diary:
    title: Ani's birthday diary | Buku harian ulang tahun Ani | အာနီရဲ့ မွေးနေ့မှတ်တမ်း
    lines:
      - ¶ 今日[きょう] は わたし の 誕生日[たんじょうび] でした。: Today was my birthday. | Hari ini ulang tahun saya. | ဒီနေ့ ကျွန်မ မွေးနေ့ပါ။
      - 去年[きょねん] は 家族[かぞく] が いました が、 今年[ことし] は 一人[ひとり] です。 朝[あさ] は 寂[さび]しかった です。: Last year I had my family, but this year I'm alone. The morning was lonely. | Tahun lalu ada keluarga, tahun ini sendiri. Pagi tadi terasa sepi. | မနှစ်က မိသားစု ရှိပေမဲ့ ဒီနှစ် တစ်ယောက်တည်းပါ။ မနက်က အထီးကျန်ခဲ့ပါတယ်။
      - でも、 森[もり] さん が ハンカチ を くれました。 青木[あおき] さん には 花[はな] を もらいました。: But Ms Mori gave me a handkerchief, and I got flowers from Mr Aoki. | Tetapi Bu Mori memberi saputangan, dan dari Pak Aoki saya mendapat bunga. | ဒါပေမဲ့ မိုရိဆန်းက လက်ကိုင်ပဝါ ပေးပြီး အာအိုကိဆန်းဆီက ပန်း ရပါတယ်။
      - とても うれしかった です。 明日[あした]、 母[はは] に 写真[しゃしん] を 送[おく]ります。: I was so glad. Tomorrow I'll send my mother photos. | Saya gembira sekali. Besok saya kirim foto kepada ibu. | အရမ်း ဝမ်းသာပါတယ်။ မနက်ဖြန် အမေ့ဆီ ဓာတ်ပုံ ပို့မယ်။
    questions:
      - ask: What did Mr Aoki give? | Apa yang diberikan Pak Aoki? | အာအိုကိဆန်း ဘာပေးသလဲ။
        right: 花[はな]
        wrong:
          - ハンカチ
          - 写真[しゃしん]
        evidence: 3
      - ask: How did Ani feel in the morning? | Bagaimana perasaan Ani pagi hari? | မနက်က အာနီ ဘယ်လို ခံစားရသလဲ။
        right: 寂[さび]しかった です。
        wrong:
          - うれしかった です。
          - 眠[ねむ]かった です。
        evidence: 2
  home-party:
    title: Next month's party | Pesta bulan depan | နောက်လ ပါတီပွဲ
    lines:
      - ¶ 来月[らいげつ] の 誕生日[たんじょうび] パーティー は 九日[ここのか] じゃありません。 十日[とおか] です。: Next month's birthday party is not on the 9th but the 10th. | Pesta ulang tahun bulan depan bukan tanggal 9, tetapi 10. | နောက်လ မွေးနေ့ပွဲက ၉ ရက် မဟုတ်ဘဲ ၁၀ ရက်နေ့ပါ။
      - 食堂[しょくどう] で 歌[うた] を 歌[うた]って、 丸[まる]い ケーキ を 食[た]べます。: We will sing in the dining hall and eat a round cake. | Kita menyanyi di ruang makan, lalu makan kue bundar. | ထမင်းစားဆောင်မှာ သီချင်းဆိုပြီး ကိတ်ဝိုင်း စားကြပါမယ်။
      - プレゼント は 要[い]りません。 短[みじか]い 手紙[てがみ] を 書[か]いて ください。: No presents are needed. Please write a short letter. | Tidak perlu hadiah. Tulislah surat pendek. | လက်ဆောင် မလိုပါဘူး။ စာတိုလေး ရေးပေးပါ။
      - 手紙[てがみ] は 八日[ようか] に 事務所[じむしょ] の 箱[はこ] に 入[い]れて ください。: Put letters in the office box on the 8th. | Masukkan surat ke kotak di kantor pada tanggal 8. | စာကို ၈ ရက်နေ့ ရုံးခန်းက ပုံးထဲ ထည့်ပါ။
    questions:
      - ask: When is the party? | Kapan pestanya? | ပွဲက ဘယ်နေ့လဲ။
        right: 十日[とおか]
        wrong:
          - 九日[ここのか]
          - 八日[ようか]
        evidence: 1
      - ask: What should readers prepare? | Apa yang perlu disiapkan? | ဘာ ပြင်ဆင်ရမလဲ။
        right: 手紙[てがみ]
        wrong:
          - ケーキ
          - チョコレート
        evidence: 3
dialogues:
  fourth-or-eighth:
    title: The 4th or the 8th? | Tanggal 4 atau 8? | ၄ ရက်လား ၈ ရက်လား
    scene: classroom
    lines:
      - (min) エマ さん、 誕生日[たんじょうび] おめでとう！ これ、 チョコレート です。: Happy birthday, Emma! Here, chocolate. | Selamat ulang tahun, Emma! Ini cokelat. | အမ်မာဆန်း၊ ပျော်ရွှင်စရာ မွေးနေ့ ဖြစ်ပါစေ။ ဒါ ချောကလက်ပါ။
      - (emma) ありがとう。 でも、 わたし の 誕生日[たんじょうび] は 八日[ようか] です よ。: Thanks. But my birthday is the 8th. | Terima kasih. Tapi ulang tahun saya tanggal 8. | ကျေးဇူးပါ။ ဒါပေမဲ့ မွေးနေ့က ၈ ရက်နေ့ပါ။
      - (min) えっ、 今日[きょう] です よね。 四日[よっか]。: What? It's today, isn't it? The 4th. | Hah, hari ini, kan? Tanggal 4. | ဟင်၊ ဒီနေ့ မဟုတ်လား။ ၄ ရက်နေ့။
      - (emma) いいえ、 八日[ようか]。 金曜日[きんようび] です。: No, the 8th. Friday. | Bukan, tanggal 8. Hari Jumat. | မဟုတ်ဘူး၊ ၈ ရက်။ သောကြာနေ့ပါ။
      - (min) じゃあ、 金曜日[きんようび] に あげます。: Then I'll give it to you on Friday. | Kalau begitu, saya berikan hari Jumat. | ဒါဆို သောကြာနေ့မှ ပေးမယ်။
      - (emma) だめ です。 もう もらいました！: No way. I've already received it! | Tidak boleh. Sudah saya terima! | မရဘူး။ ယူပြီးသွားပြီ။
    questions:
      - ask: What is the date today? | Hari ini tanggal berapa? | ဒီနေ့ ဘယ်နှရက်နေ့လဲ။
        right: 四日[よっか]
        wrong:
          - 八日[ようか]
          - 三日[みっか]
        evidence: 3
      - ask: When does Emma take the chocolate? | Kapan Emma menerima cokelatnya? | အမ်မာ ချောကလက်ကို ဘယ်နေ့ ယူသလဲ။
        right: 今日[きょう]
        wrong:
          - 明日[あした]
          - 金曜日[きんようび]
        evidence: 6
  same-calendar:
    title: A lovely calendar | Kalender yang bagus | ပြက္ခဒိန်လှလှလေး
    scene: home
    lines:
      - (ken) アニ さん、 この カレンダー、 あげます。: Ani, this calendar is for you. | Ani, kalender ini untukmu. | အာနီဆန်း၊ ဒီပြက္ခဒိန် ပေးမယ်။
      - (ani) わあ、 すてき な 花[はな] の 写真[しゃしん] です ね。 ありがとう。: Wow, lovely flower photos. Thank you. | Wah, foto bunganya bagus. Terima kasih. | ဝါး၊ ပန်းပုံတွေ လှလိုက်တာ။ ကျေးဇူးပါ။
      - (ken) どういたしまして。: You're welcome. | Sama-sama. | ရပါတယ်။
      - (ani) デパート で 買[か]いました か。: Did you buy it at the department store? | Beli di toserba? | ကုန်တိုက်မှာ ဝယ်တာလား။
      - (ken) いいえ、 先月[せんげつ]、 友達[ともだち] が くれました。: No, a friend gave it to me last month. | Tidak, diberi teman bulan lalu. | ဟင့်အင်း၊ ပြီးခဲ့တဲ့လက သူငယ်ချင်း ပေးတာပါ။
      - (ani) あれっ。 ケン さん、 これ、 去年[きょねん] の カレンダー です よ。: Hang on. Ken, this is last year's calendar. | Lho. Ken, ini kalender tahun lalu. | ဟယ်။ ကဲန်ဆန်း၊ ဒါ မနှစ်က ပြက္ခဒိန်ကြီး။
      - (ken) えっ、ほんとう です か。すみません。: What, really? I'm sorry. | Hah, benarkah? Maaf. | ဟင်၊ တကယ်လား။ တောင်းပန်ပါတယ်။
    questions:
      - ask: How did Ken get the calendar? | Bagaimana Ken mendapat kalender itu? | ကဲန် ပြက္ခဒိန်ကို ဘယ်လို ရသလဲ။
        right: 友達[ともだち] に もらいました。
        wrong:
          - デパート で 買[か]いました。
          - アニ さん に もらいました。
        evidence: 5
      - ask: What is wrong with it? | Apa masalahnya? | ဘာပြဿနာ ရှိသလဲ။
        right: 古[ふる]い です。
        wrong:
          - 汚[きたな]い です。
          - 小[ちい]さい です。
        evidence: 6
checked: 一日[ついたち]
