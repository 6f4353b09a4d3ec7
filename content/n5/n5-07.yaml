words:
  月曜日:
    - Monday | Senin | တနင်္လာနေ့
    - 今日[きょう] は 日曜日[にちようび]、 明日[あした] は 月曜日[げつようび] です。: Today is Sunday and tomorrow is Monday. | Hari ini Minggu, besok Senin. | ဒီနေ့ တနင်္ဂနွေနေ့၊ မနက်ဖြန် တနင်္လာနေ့ပါ။
  火曜日:
    - Tuesday | Selasa | အင်္ဂါနေ့
    - あの スーパー は 火曜日[かようび] に 野菜[やさい] が 安[やす]い です。: Vegetables are cheap at that supermarket on Tuesdays. | Di supermarket itu sayur murah pada hari Selasa. | ဟိုစူပါမားကတ်မှာ အင်္ဂါနေ့ဆို ဟင်းသီးဟင်းရွက် ဈေးပေါပါတယ်။
  水曜日:
    - Wednesday | Rabu | ဗုဒ္ဓဟူးနေ့
    - この 食堂[しょくどう] は 水曜日[すいようび] が 休[やす]み です。: This diner is closed on Wednesdays. | Rumah makan ini tutup pada hari Rabu. | ဒီထမင်းဆိုင်က ဗုဒ္ဓဟူးနေ့ ပိတ်ပါတယ်။
  木曜日:
    - Thursday | Kamis | ကြာသပတေးနေ့
    - 木曜日[もくようび] の 夜[よる] は 日本語[にほんご] の 学校[がっこう] へ 行[い]きます。: On Thursday evenings I go to Japanese school. | Kamis malam saya pergi ke sekolah bahasa Jepang. | ကြာသပတေးနေ့ ညဆို ဂျပန်စာကျောင်းကို သွားပါတယ်။
  金曜日:
    - Friday | Jumat | သောကြာနေ့
    - 月曜日[げつようび] から 金曜日[きんようび] まで 働[はたら]きます。: I work from Monday to Friday. | Saya bekerja dari Senin sampai Jumat. | တနင်္လာနေ့ကနေ သောကြာနေ့အထိ အလုပ်လုပ်ပါတယ်။
  土曜日:
    - Saturday | Sabtu | စနေနေ့
    - 土曜日[どようび] は 昼[ひる] まで 寝[ね]たい です。: On Saturday I want to sleep until noon. | Hari Sabtu saya ingin tidur sampai siang. | စနေနေ့မှာ နေ့လယ်အထိ အိပ်ချင်ပါတယ်။
  日曜日:
    - Sunday | Minggu (hari) | တနင်္ဂနွေနေ့
    - 石川[いしかわ] さん は 日曜日[にちようび] に いつも 川[かわ] へ 行[い]きます。: Mr Ishikawa always goes to the river on Sundays. | Pak Ishikawa selalu ke sungai pada hari Minggu. | အီရှိကာဝါဆန်းက တနင်္ဂနွေနေ့ဆို အမြဲ မြစ်ကို သွားပါတယ်။
  何曜日:
    - what day of the week | hari apa | ဘာနေ့
    - 「テスト は 何曜日[なんようび] です か。」 「火曜日[かようび] です。」: “What day is the test?” “Tuesday.” | “Tesnya hari apa?” “Selasa.” | “စာမေးပွဲက ဘာနေ့လဲ။” “အင်္ဂါနေ့ပါ။”
  会う:
    - to meet | bertemu | တွေ့ဆုံတယ်
    - えき の 前[まえ] で 友達[ともだち] に 会[あ]いました。: I met a friend in front of the station. | Saya bertemu teman di depan stasiun. | ဘူတာရှေ့မှာ သူငယ်ချင်းနဲ့ တွေ့ခဲ့ပါတယ်။
  暇:
    - free; not busy | senggang | အားလပ်တဲ့
    - 今日[きょう] は 仕事[しごと] が ありません。 暇[ひま] です。: I have no work today. I am free. | Hari ini tidak ada pekerjaan. Saya senggang. | ဒီနေ့ အလုပ် မရှိပါဘူး။ အားပါတယ်။
  今週:
    - this week | minggu ini | ဒီအပတ်
    - 今週[こんしゅう] は 毎日[まいにち] 忙[いそが]しい です。: I am busy every day this week. | Minggu ini saya sibuk setiap hari. | ဒီအပတ် နေ့တိုင်း အလုပ်များပါတယ်။
  映画:
    - film; movie | film | ရုပ်ရှင်
    - テレビ で 古[ふる]い 映画[えいが] を 見[み]ました。: I watched an old film on television. | Saya menonton film lama di televisi. | တီဗီမှာ ရုပ်ရှင်ကားဟောင်း ကြည့်ခဲ့ပါတယ်။
  遊ぶ:
    - to play; to hang out | bermain | ဆော့တယ်; လည်ပတ်တယ်
    - 外[そと] で 犬[いぬ] と 遊[あそ]びました。: I played outside with the dog. | Saya bermain dengan anjing di luar. | အပြင်မှာ ခွေးနဲ့ ဆော့ခဲ့ပါတယ်။
  面白い:
    - interesting; funny | menarik; lucu | စိတ်ဝင်စားစရာကောင်းတဲ့
    - この 本[ほん] は 面白[おもしろ]い です。 もういちど 読[よ]みたい です。: This book is interesting. I want to read it again. | Buku ini menarik. Saya ingin membacanya sekali lagi. | ဒီစာအုပ်က စိတ်ဝင်စားစရာ ကောင်းပါတယ်။ နောက်တစ်ခေါက် ဖတ်ချင်ပါတယ်။
  時々:
    - sometimes | kadang-kadang | တစ်ခါတလေ
    - いつも 自転車[じてんしゃ] です。 でも、 時々[ときどき] 歩[ある]きます。: I usually cycle. But sometimes I walk. | Biasanya saya naik sepeda. Tetapi kadang-kadang berjalan kaki. | ခါတိုင်း စက်ဘီး စီးပါတယ်။ ဒါပေမဲ့ တစ်ခါတလေ လမ်းလျှောက်ပါတယ်။
  来週:
    - next week | minggu depan | နောက်အပတ်
    - 来週[らいしゅう] から 新[あたら]しい 仕事[しごと] が 始[はじ]まります。: My new job starts next week. | Pekerjaan baru dimulai minggu depan. | နောက်အပတ်ကစပြီး အလုပ်သစ် စပါမယ်။
  公園:
    - park | taman | ပန်းခြံ
    - 広[ひろ]い 公園[こうえん] で サッカー を します。: We play football in a large park. | Kami bermain sepak bola di taman yang luas. | ကျယ်တဲ့ ပန်းခြံမှာ ဘောလုံး ကစားပါတယ်။
  書く:
    - to write | menulis | ရေးတယ်
    - ノート に なまえ を 書[か]きました。: I wrote my name in the notebook. | Saya menulis nama di buku catatan. | မှတ်စုစာအုပ်မှာ နာမည် ရေးခဲ့ပါတယ်။
  にぎやか:
    - lively; bustling | ramai | စည်ကားတဲ့
    - 大阪[おおさか] は 人[ひと] が たくさん います。 にぎやか です。: There are lots of people in Osaka. It is lively. | Di Osaka banyak orang. Ramai. | အိုဆာကာမှာ လူ အများကြီး ရှိပါတယ်။ စည်ကားပါတယ်။
  掃除:
    - cleaning | bersih-bersih | သန့်ရှင်းရေး
    - 台所[だいどころ] の 掃除[そうじ] を しました。 きれい です よ。: I cleaned the kitchen. It's spotless. | Saya membersihkan dapur. Sudah bersih, lho. | မီးဖိုချောင် သန့်ရှင်းရေး လုပ်ခဲ့ပါတယ်။ သန့်နေပါပြီ။
  先週:
    - last week | minggu lalu | ပြီးခဲ့တဲ့အပတ်
    - この 時計[とけい] は 先週[せんしゅう] 買[か]いました。: I bought this watch last week. | Jam ini saya beli minggu lalu. | ဒီနာရီကို ပြီးခဲ့တဲ့အပတ်က ဝယ်ခဲ့ပါတယ်။
  音楽:
    - music | musik | ဂီတ
    - 夜[よる] は 静[しず]か な 音楽[おんがく] が 好[す]き です。: At night I like quiet music. | Pada malam hari saya suka musik yang tenang. | ညဆို ငြိမ့်ညောင်းတဲ့ ဂီတကို ကြိုက်ပါတယ်။
  休む:
    - to rest; to take time off | beristirahat; tidak masuk | အနားယူတယ်; ခွင့်ယူတယ်
    - たくさん 歩[ある]きました ね。 少[すこ]し 休[やす]みましょう。: We've walked a lot. Let's rest a little. | Kita sudah banyak berjalan. Mari beristirahat sebentar. | အများကြီး လျှောက်ပြီးပြီနော်။ ခဏ နားကြရအောင်။
  洗濯:
    - laundry | mencuci pakaian | အဝတ်လျှော်ခြင်း
    - きれい な タオル が ありません。 洗濯[せんたく] を します。: There are no clean towels. I'll do the laundry. | Tidak ada handuk bersih. Saya akan mencuci. | သန့်တဲ့ မျက်နှာသုတ်ပဝါ မရှိပါဘူး။ အဝတ်လျှော်ပါမယ်။
  残念:
    - a pity; disappointing | sayang sekali | စိတ်မကောင်းစရာ
    - エマ さん は 来[き]ません か。 残念[ざんねん] です ね。: Emma isn't coming? That's a pity. | Emma tidak datang? Sayang sekali, ya. | အမ်မာဆန်း မလာဘူးလား။ စိတ်မကောင်းစရာပဲနော်။
  毎週:
    - every week | setiap minggu | အပတ်တိုင်း
    - 毎週[まいしゅう] 金曜日[きんようび] に カレー を 作[つく]ります。: I make curry every Friday. | Setiap hari Jumat saya membuat kari. | အပတ်တိုင်း သောကြာနေ့မှာ ကာရီဟင်း ချက်ပါတယ်။
  聞く:
    - to listen; to ask | mendengarkan; bertanya | နားထောင်တယ်; မေးတယ်
    - バス の 中[なか] で 音楽[おんがく] を 聞[き]きます。: I listen to music on the bus. | Saya mendengarkan musik di dalam bus. | ဘတ်စ်ကားပေါ်မှာ သီချင်း နားထောင်ပါတယ်။
  図書館:
    - library | perpustakaan | စာကြည့်တိုက်
    - 図書館[としょかん] には 英語[えいご] の 本[ほん] も あります。: The library has English books too. | Di perpustakaan juga ada buku berbahasa Inggris. | စာကြည့်တိုက်မှာ အင်္ဂလိပ် စာအုပ်တွေလည်း ရှိပါတယ်။
  散歩:
    - a stroll | jalan-jalan santai | အပန်းဖြေ လမ်းလျှောက်ခြင်း
    - 毎朝[まいあさ] 犬[いぬ] と 散歩[さんぽ] を します。: I take a walk with my dog every morning. | Setiap pagi saya berjalan-jalan dengan anjing. | မနက်တိုင်း ခွေးနဲ့ လမ်းလျှောက်ထွက်ပါတယ်။
  つまらない:
    - boring | membosankan | ပျင်းစရာကောင်းတဲ့
    - この 映画[えいが] は つまらない です。 もう 眠[ねむ]い です。: This film is boring. I'm sleepy already. | Film ini membosankan. Saya sudah mengantuk. | ဒီရုပ်ရှင်က ပျင်းစရာကောင်းပါတယ်။ အိပ်ငိုက်နေပါပြီ။
  今晩:
    - this evening | malam ini | ဒီည
    - 今晩[こんばん] 七時[しちじ] に うち へ 来[き]ません か。: Would you like to come over at seven this evening? | Mau datang ke rumah saya pukul tujuh malam ini? | ဒီည ခုနစ်နာရီမှာ အိမ်ကို လာပါလား။
  出かける:
    - to go out (on an outing) | bepergian | အပြင်သွားတယ်
    - 午後[ごご] は 出[で]かけます から、 うち に いません。: I'm going out in the afternoon, so I won't be home. | Siang nanti saya bepergian, jadi tidak ada di rumah. | မွန်းလွဲပိုင်း အပြင်သွားမှာမို့ အိမ်မှာ မရှိပါဘူး။
  喫茶店:
    - café | kedai kopi | ကော်ဖီဆိုင်
    - 喫茶店[きっさてん] で コーヒー と ケーキ を 頼[たの]みました。: I ordered coffee and cake at the café. | Saya memesan kopi dan kue di kedai kopi. | ကော်ဖီဆိုင်မှာ ကော်ဖီနဲ့ ကိတ်မုန့် မှာခဲ့ပါတယ်။
  全然:
    - not at all | sama sekali tidak | လုံးဝ မ…
    - この 漢字[かんじ] は 全然[ぜんぜん] 分[わ]かりません。: I don't understand this kanji at all. | Saya sama sekali tidak mengerti kanji ini. | ဒီခန်းဂျီးကို လုံးဝ နားမလည်ပါဘူး။
  約束:
    - promise; appointment | janji | ကတိ; ချိန်းဆိုမှု
    - 三時[さんじ] に 友達[ともだち] と 約束[やくそく] が あります。: I have arranged to meet a friend at three. | Saya ada janji dengan teman pukul tiga. | သုံးနာရီမှာ သူငယ်ချင်းနဲ့ ချိန်းထားတာ ရှိပါတယ်။
  週末:
    - weekend | akhir pekan | စနေ၊ တနင်္ဂနွေ ပိတ်ရက်
    - エマ さん は 週末[しゅうまつ] に よく 山[やま] へ 行[い]きます。: Emma often goes to the mountains at the weekend. | Emma sering ke gunung pada akhir pekan. | အမ်မာဆန်းက စနေ၊ တနင်္ဂနွေဆို တောင်ပေါ် မကြာခဏ သွားပါတယ်။
  新聞:
    - newspaper | koran | သတင်းစာ
    - 青木[あおき] さん は 毎朝[まいあさ] 新聞[しんぶん] を 読[よ]みます。: Mr Aoki reads the newspaper every morning. | Pak Aoki membaca koran setiap pagi. | အာအိုကိဆန်းက မနက်တိုင်း သတင်းစာ ဖတ်ပါတယ်။
  デパート:
    - department store | toserba | ကုန်တိုက်
    - デパート の 六階[ろっかい] で かばん を 買[か]いました。: I bought a bag on the sixth floor of the department store. | Saya membeli tas di lantai enam toserba. | ကုန်တိုက် ခြောက်ထပ်မှာ အိတ် ဝယ်ခဲ့ပါတယ်။
  あさって:
    - the day after tomorrow | lusa | သန်ဘက်ခါ
    - 今日[きょう] は 木曜日[もくようび] です から、 あさって は 土曜日[どようび] です。: Today is Thursday, so the day after tomorrow is Saturday. | Hari ini Kamis, jadi lusa Sabtu. | ဒီနေ့ ကြာသပတေးနေ့မို့ သန်ဘက်ခါက စနေနေ့ပါ။
  ゆっくり:
    - slowly; at leisure | pelan-pelan; dengan santai | ဖြည်းဖြည်း; အေးအေးဆေးဆေး
    - すみません、 もういちど ゆっくり おねがいします。: Sorry, once more, slowly, please. | Maaf, tolong sekali lagi pelan-pelan. | တောင်းပန်ပါတယ်၊ နောက်တစ်ခေါက် ဖြည်းဖြည်း ပြောပေးပါ။
kanji:
  火:
    - fire | api | မီး
    - A flame rises from two leaning logs, and a spark jumps from each side of the <fire>. | Nyala naik dari dua kayu yang bersandar, dan percikan melompat di kedua sisi <api>. | ထင်းနှစ်ချောင်းကနေ အလျှံတက်ပြီး ဘေးနှစ်ဖက်ကို အပွားတွေ စင်နေတာက <မီး> ပါ။
  金:
    - gold; money | emas; uang | ရွှေ; ပိုက်ဆံ
    - A <person> bends over a buried <king> and, with two <feelers>, searches for his <gold>. | Ada <orang> membungkuk di atas makam <raja> dan meraba dengan dua <sungut> untuk mencari <emas>. | <လူ> တစ်ယောက်က <ဘုရင်> ရဲ့ ဂူပေါ် ငုံ့ပြီး <ဦးမှင်> နှစ်ချောင်းနဲ့ <ရွှေ> ကို စမ်းရှာနေပါတယ်။
  土:
    - soil | tanah | မြေ
    - A seedling with two leaves stands up out of the flat <soil>. | Bibit berdaun dua tegak di atas <tanah> yang rata. | အရွက်နှစ်ရွက်နဲ့ ပျိုးပင်လေးက ညီညာတဲ့ <မြေ> ပေါ်မှာ ထောင်နေပါတယ်။
  今:
    - now | sekarang | အခု
    - Your <tent> hangs by one <bent nail>. Fix it <now>! | <Tenda> Anda hanya tertahan satu <paku bengkok>. Perbaiki <sekarang>! | <ရွက်ဖျင်တဲ> က <သံကောက်> တစ်ချောင်းနဲ့ပဲ တွဲနေတယ်။ <အခု> ပြင်လိုက်ပါ။
  週:
    - week | pekan | ရက်သတ္တပတ်
    - The <road> makes a <circuit> past seven stops, and one lap takes a <week>. | <Jalan> ini membawa Anda <keliling> tujuh halte, dan satu putaran lamanya satu <pekan>. | မှတ်တိုင် ခုနစ်ခုရှိတဲ့ <လမ်း> ကို <ပတ်လည်> လျှောက်ရင် <ရက်သတ္တပတ်> တစ်ပတ် ကြာပါတယ်။
grammar:
  invitation-masen-ka:
    means: would you like to …? | maukah …? | …ပါလား (ဖိတ်ခေါ်)
    formation: ます → ません か | ます → ません か | ます → ません か
    explain: A negative question makes a polite invitation, because it leaves room to say no. Accept with いいですね. To decline, say すみません、ちょっと… and stop there. | Pertanyaan negatif menjadi ajakan yang sopan karena memberi ruang untuk menolak. Terimalah dengan いいですね. Untuk menolak, cukup katakan すみません、ちょっと…. | အငြင်းမေးခွန်းက ငြင်းခွင့် ပေးထားလို့ ယဉ်ကျေးတဲ့ ဖိတ်ခေါ်မှု ဖြစ်ပါတယ်။ လက်ခံရင် いいですね၊ ငြင်းရင် すみません、ちょっと… လို့ ပြောပါ။
    mistake:
      wrong: 明日[あした] 一緒[いっしょ]に 行[い]きませんでした か。
      right: 明日[あした] 一緒[いっしょ]に 行[い]きません か。
      why: An invitation is never in the past form. | Ajakan tidak memakai bentuk lampau. | ဖိတ်ခေါ်တာကို အတိတ်ပုံနဲ့ မပြောပါဘူး။
    neighbour:
      〜ましょう: ませんか asks what the other person wants; ましょう assumes a yes. | ませんか menanyakan kemauan lawan bicara; ましょう menganggapnya setuju. | ませんか က ဆန္ဒကို မေးတာ၊ ましょう က သဘောတူမယ်လို့ ယူဆတာပါ။
    examples:
      - 一緒[いっしょ]に 昼[ひる]ご飯[はん] を <食[た]べません か>。: Would you like to have lunch together? | Mau makan siang bersama? | နေ့လယ်စာ အတူ စားပါလား။
      - 土曜日[どようび] に サッカー を <しません か>。: How about playing football on Saturday? | Mau bermain sepak bola hari Sabtu? | စနေနေ့မှာ ဘောလုံး ကစားပါလား။
      - ここ に <座[すわ]りません か>。: Won't you sit here? | Mau duduk di sini? | ဒီမှာ ထိုင်ပါလား။
    exercises:
      - choose:
          おちゃ を <飲[の]みません か>。: Would you like to have some tea? | Maukah Anda minum teh? | လက်ဖက်ရည်ကြမ်း သောက်ပါလား။
        wrong:
          飲[の]みました か: This asks whether they drank it. | Ini menanyakan apakah sudah minum. | ဒါက သောက်ပြီးပြီလား မေးတာပါ။
          飲[の]みません よ: This says that you won't drink it. | Ini berarti Anda tidak akan minum. | ဒါက မသောက်ဘူးလို့ ပြောတာပါ။
      - choose:
          日曜日[にちようび]、 京都[きょうと] へ <行[い]きません か>。: Would you like to go to Kyoto on Sunday? | Maukah pergi ke Kyoto hari Minggu? | တနင်္ဂနွေနေ့ ကျိုတိုကို သွားကြပါလား။
        wrong:
          行[い]きません: Without か, this means “I won't go”. | Tanpa か, artinya “tidak pergi”. | か မပါရင် “မသွားဘူး” ဖြစ်ပါတယ်။
          行[い]くません か: く becomes き before ません. | く menjadi き sebelum ません. | ません ရှေ့မှာ く က き ဖြစ်ပါတယ်။
      - order:
          わたし の <車[くるま] / に / 乗[の]りません / か>。: Would you like a ride in my car? | Mau naik mobil saya? | ကျွန်တော့် ကားကို စီးပါလား။
      - spot:
          明日[あした] 一緒[いっしょ]に <勉強[べんきょう]しません> か。: Would you like to study together tomorrow? | Mau belajar bersama besok? | မနက်ဖြန် အတူ စာလေ့လာပါလား။
        error: 勉強[べんきょう]しませんでした
        why: でした would ask about the past. | でした menanyakan masa lampau. | でした ပါရင် အတိတ်ကို မေးတာ ဖြစ်သွားပါမယ်။
  mashou:
    means: let's … | mari …; ayo … | …ကြရအောင်
    formation: ます → ましょう | ます → ましょう | ます → ましょう
    explain: ましょう suggests doing something together, or accepts an invitation. Hold the last sound for two beats. | ましょう mengajak melakukan sesuatu bersama atau menerima ajakan. Bunyi “shō” di akhirnya panjang, dua ketukan. | ましょう က အတူလုပ်ဖို့ တိုက်တွန်းတာ ဒါမှမဟုတ် ဖိတ်တာကို လက်ခံတာပါ။ နောက်ဆုံးအသံကို နှစ်ချက်စာ ဆွဲပါ။
    mistake:
      wrong: 行[い]くましょう。
      right: 行[い]きましょう。
      why: ましょう joins the same stem as ます. | ましょう memakai akar yang sama dengan ます. | ましょう ကို ます နဲ့ တူတဲ့ ကြိယာရင်းမှာ ဆက်ပါတယ်။
    neighbour:
      〜ません か: Invite with ませんか, then settle the details with ましょう. | Ajaklah dengan ませんか, lalu tentukan rinciannya dengan ましょう. | ませんか နဲ့ ဖိတ်ပြီး အသေးစိတ်ကို ましょう နဲ့ ညှိပါ။
    slip: long-vowel
    examples:
      - 十時[じゅうじ] に えき で <会[あ]いましょう>。: Let's meet at the station at ten. | Mari bertemu di stasiun pukul sepuluh. | ဆယ်နာရီမှာ ဘူတာမှာ တွေ့ကြရအောင်။
      - もう 暗[くら]い です ね。 <帰[かえ]りましょう>。: It's dark already. Let's go home. | Sudah gelap, ya. Ayo pulang. | မှောင်နေပြီနော်။ ပြန်ကြရအောင်။
      - あの 店[みせ] に <入[はい]りましょう>。: Let's go into that shop. | Ayo masuk ke toko itu. | ဟိုဆိုင်ထဲ ဝင်ကြရအောင်။
    exercises:
      - choose:
          次[つぎ] の バス を <待[ま]ちましょう>。: Let's wait for the next bus. | Mari menunggu bus berikutnya. | နောက်ဘတ်စ်ကားကို စောင့်ကြရအောင်။
        wrong:
          待[ま]ちました: This means “waited”. | Ini berarti “sudah menunggu”. | ဒါက “စောင့်ခဲ့တယ်” ပါ။
          待[ま]つましょう: つ becomes ち before ましょう. | つ menjadi ち sebelum ましょう. | ましょう ရှေ့မှာ つ က ち ဖြစ်ပါတယ်။
      - choose:
          ここ で <降[お]りましょう>。: Let's get off here. | Ayo turun di sini. | ဒီမှာ ဆင်းကြရအောင်။
        wrong:
          降[お]りません: This means “won't get off”. | Ini berarti “tidak turun”. | ဒါက “မဆင်းဘူး” ပါ။
          降[お]りましよう: The ょ must be small. | ょ harus ditulis kecil. | ょ ကို အသေး ရေးရပါတယ်။
      - type:
          一緒[いっしょ]に 晩[ばん]ご飯[はん] を <作[つく]りましょう>。: Let's make dinner together. (polite) | Mari membuat makan malam bersama. (sopan) | ညစာ အတူ ချက်ကြရအောင်။ (ယဉ်ကျေးပုံ)
        from: 作[つく]る
        why: 作[つく]ります becomes 作[つく]りましょう. | 作[つく]ります menjadi 作[つく]りましょう. | 作[つく]ります က 作[つく]りましょう ဖြစ်ပါတယ်။
      - order:
          <冷[つめ]たい / 飲[の]み物[もの] / を / 買[か]いましょう>。: Let's buy some cold drinks. | Ayo membeli minuman dingin. | အအေး ဝယ်ကြရအောင်။
  deshita:
    means: was; were | bentuk lampau です | …ဖြစ်ခဲ့ပါတယ်
    formation: noun or な-adjective + でした or じゃありませんでした | kata benda atau kata sifat な + でした atau じゃありませんでした | နာမ် သို့မဟုတ် な နာမဝိသေသန + でした၊ じゃありませんでした
    explain: でした is the past of です after a noun or a な-adjective. For “was not”, add でした to じゃありません. | でした adalah bentuk lampau です untuk kata benda dan kata sifat な. Untuk negatifnya, tambahkan でした pada じゃありません. | နာမ်နဲ့ な နာမဝိသေသန နောက်က です ရဲ့ အတိတ်ပုံက でした ပါ။ ငြင်းချင်ရင် じゃありません မှာ でした ထပ်ထည့်ပါ။
    mistake:
      wrong: 昨日[きのう] は 暇[ひま]かった です。
      right: 昨日[きのう] は 暇[ひま] でした。
      why: かった is only for い-adjectives. | かった hanya untuk kata sifat い. | かった က い နာမဝိသေသနအတွက်ပဲ ဖြစ်ပါတယ်။
    neighbour:
      〜かった です: An い-adjective changes itself and keeps です. | Kata sifat い berubah sendiri dan tetap memakai です. | い နာမဝိသေသနက သူကိုယ်တိုင် ပြောင်းပြီး です က မပြောင်းပါဘူး။
    examples:
      - 昨日[きのう] は 月曜日[げつようび] <でした>。: Yesterday was Monday. | Kemarin hari Senin. | မနေ့က တနင်္လာနေ့ပါ။
      - ホテル の へや は きれい <でした>。: The hotel room was clean. | Kamar hotelnya waktu itu bersih. | ဟိုတယ်အခန်းက သန့်ရှင်းခဲ့ပါတယ်။
      - 土曜日[どようび] は 休[やす]み <じゃありませんでした>。: Saturday was not a day off. | Sabtu lalu bukan hari libur. | စနေနေ့က ပိတ်ရက် မဟုတ်ခဲ့ပါဘူး။
    exercises:
      - choose:
          昨日[きのう] の 晩[ばん]ご飯[はん] は 魚[さかな] <でした>。: Yesterday's dinner was fish. | Makan malam kemarin ikan. | မနေ့က ညစာက ငါးဟင်းပါ။
        wrong:
          ました: ました belongs to verbs. | ました untuk kata kerja. | ました က ကြိယာအတွက်ပါ။
          かった です: かった belongs to い-adjectives. | かった untuk kata sifat い. | かった က い နာမဝိသေသနအတွက်ပါ။
      - choose:
          あの アパート は 静[しず]か <じゃありませんでした>。: That apartment was not quiet. | Apartemen itu dulu tidak tenang. | ဟိုတိုက်ခန်းက မတိတ်ဆိတ်ခဲ့ပါဘူး။
        wrong:
          でした: This says that it was quiet. | Ini berarti dulu tenang. | ဒါက တိတ်ဆိတ်ခဲ့တယ်လို့ ဆိုလိုပါတယ်။
          じゃありました: The negative needs ません. | Bentuk negatif memerlukan ません. | အငြင်းမှာ ません လိုပါတယ်။
      - order:
          わたし の <先生[せんせい] は / 元気[げんき] な / 人[ひと] / でした>。: My teacher was an energetic person. | Guru saya dulu orang yang bersemangat. | ကျွန်တော့် ဆရာက တက်ကြွတဲ့ သူ ဖြစ်ခဲ့ပါတယ်။
      - spot:
          昨日[きのう] の 月[つき] は <きれい でした>。: The moon was beautiful yesterday. | Bulan kemarin indah. | မနေ့က လက လှခဲ့ပါတယ်။
        error: きれかった です
        why: きれい is a な-adjective, so it takes でした. | きれい adalah kata sifat な, jadi memakai でした. | きれい က な နာမဝိသေသနမို့ でした သုံးပါတယ်။
  i-adjective-past:
    means: was (い-adjective) | bentuk lampau kata sifat い | …ခဲ့ပါတယ် (い နာမဝိသေသန)
    formation: い → かった です; くない → くなかった です | い → かった です; くない → くなかった です | い → かった です၊ くない → くなかった です
    explain: An い-adjective shows the past itself, with かった, and です stays as it is. The negative くない becomes くなかった. いい becomes よかった. | Dalam bahasa Jepang, kata sifat pun punya bentuk lampau. い menjadi かった dan くない menjadi くなかった, sedangkan です tetap. いい menjadi よかった. | い နာမဝိသေသနမှာ い ကို かった၊ くない ကို くなかった ပြောင်းပြီး です ကို မပြောင်းပါဘူး။ いい က よかった ဖြစ်ပါတယ်။ っ မှာ တစ်ချက် ရပ်ပေးပါ။
    mistake:
      wrong: 楽[たの]しい でした。
      right: 楽[たの]しかった です。
      why: The adjective takes the past ending, not です. | Yang menjadi lampau adalah kata sifatnya, bukan です. | です ကို မဟုတ်ဘဲ နာမဝိသေသနကို အတိတ်ပုံ ပြောင်းရပါတယ်။
    neighbour:
      〜でした: でした is for nouns and な-adjectives. | でした untuk kata benda dan kata sifat な. | でした က နာမ်နဲ့ な နာမဝိသေသနအတွက်ပါ။
    slip: small-tsu
    examples:
      - ごちそうさま。 とても <おいしかった です>。: Thank you for the meal. It was delicious. | Terima kasih makanannya. Tadi enak sekali. | ကျွေးတာ ကျေးဇူးပါ။ အရမ်း စားကောင်းခဲ့ပါတယ်။
      - テスト は あまり <難[むずか]しくなかった です>。: The test was not very difficult. | Tesnya tadi tidak begitu sulit. | စာမေးပွဲက သိပ်မခက်ခဲ့ပါဘူး။
      - あの 映画[えいが] は <よかった です> よ。: That film was good, you know. | Film itu bagus, lho. | ဟိုရုပ်ရှင်က ကောင်းခဲ့တယ်ဗျ။
    exercises:
      - choose:
          昨日[きのう] は <忙[いそが]しかった です>。: I was busy yesterday. | Kemarin saya sibuk. | မနေ့က အလုပ်များခဲ့ပါတယ်။
        wrong:
          忙[いそが]しい でした: でした does not follow an い-adjective. | でした tidak mengikuti kata sifat い. | い နာမဝိသေသန နောက်မှာ でした မလိုက်ပါဘူး။
          忙[いそが]しかった でした: Mark the past only once. | Tanda lampau cukup sekali. | အတိတ်ကို တစ်ခါပဲ ပြရပါတယ်။
      - choose:
          きっぷ は <高[たか]くなかった> です。: The ticket was not expensive. | Tiketnya waktu itu tidak mahal. | လက်မှတ်က ဈေးမကြီးခဲ့ပါဘူး။
        wrong:
          高[たか]かった: This says that it was expensive. | Ini berarti mahal. | ဒါက ဈေးကြီးခဲ့တယ်လို့ ဆိုလိုပါတယ်။
          高[たか]くないかった: ない drops い before かった. | ない membuang い sebelum かった. | かった ရှေ့မှာ ない ရဲ့ い ကို ဖြုတ်ပါ။
      - type:
          パーティー は <楽[たの]しかった> です。: The party was fun. | Pesta kemarin menyenangkan. | ပါတီပွဲက ပျော်စရာ ကောင်းခဲ့ပါတယ်။
        from: 楽[たの]しい
        why: Replace い with かった. | Ganti い dengan かった. | い ကို かった ပြောင်းပါ။
      - spot:
          あの 席[せき] は とても <よかった> です。: Those seats were very good. | Tempat duduk tadi sangat bagus. | ဟိုထိုင်ခုံက အရမ်း ကောင်းခဲ့ပါတယ်။
        error: いかった
        why: The past of いい is よかった. | Bentuk lampau いい adalah よかった. | いい ရဲ့ အတိတ်ပုံက よかった ပါ။
  purpose-ni-iku:
    means: go in order to do | pergi untuk … | …ဖို့ သွားပါတယ်
    formation: verb without ます, or activity noun + に + 行[い]きます | kata kerja tanpa ます atau kata benda kegiatan + に + 行[い]きます | ます ဖြုတ်ထားတဲ့ ကြိယာ သို့မဟုတ် လုပ်ငန်းပြနာမ် + に + 行[い]きます
    explain: Take ます off a verb and add に to say why you go, come or return. Nouns like 買[か]い物[もの] take に directly. | Buang ます dan tambahkan に untuk menyebut tujuan pergi, datang, atau pulang. Berbeda dari “pergi makan”, tujuannya disebut lebih dulu. Kata benda seperti 買[か]い物[もの] langsung diikuti に. | ます ဖြုတ်ပြီး に ထည့်ရင် သွားတဲ့၊ လာတဲ့ ရည်ရွယ်ချက် “ဖို့” ဖြစ်ပါတယ်။ 買[か]い物[もの] လို နာမ်တွေမှာ に တိုက်ရိုက် ထည့်ပါ။
    mistake:
      wrong: すし を 食[た]べます に 行[い]きます。
      right: すし を 食[た]べ に 行[い]きます。
      why: Drop ます before に. | Buang ます sebelum に. | に ရှေ့မှာ ます ကို ဖြုတ်ပါ။
    neighbour:
      〜に 行[い]きます: After a place, に says where; after an action, it says what for. | Setelah tempat, に berarti “ke”; setelah kegiatan, “untuk”. | နေရာနောက်က に က “ကို”၊ လုပ်ဆောင်မှုနောက်က に က “ဖို့” ပါ။
    slip: particle
    examples:
      - 映画[えいが] を <見[み] に 行[い]きます>。: I am going to see a film. | Saya pergi menonton film. | ရုပ်ရှင် ကြည့်ဖို့ သွားပါမယ်။
      - 日本[にほん] へ <働[はたら]き に 来[き]ました>。: I came to Japan to work. | Saya datang ke Jepang untuk bekerja. | ဂျပန်ကို အလုပ်လုပ်ဖို့ လာခဲ့ပါတယ်။
      - 小野[おの] さん と <買[か]い物[もの] に 行[い]きました>。: I went shopping with Mrs Ono. | Saya pergi berbelanja dengan Bu Ono. | အိုနိုဆန်းနဲ့ ဈေးဝယ် သွားခဲ့ပါတယ်။
    exercises:
      - choose:
          牛乳[ぎゅうにゅう] を <買[か]い> に 行[い]きます。: I am going out to buy milk. | Saya pergi membeli susu. | နွားနို့ ဝယ်ဖို့ သွားပါမယ်။
        wrong:
          買[か]う: Use the part before ます. | Pakai bagian sebelum ます. | ます ရှေ့က အပိုင်းကို သုံးပါ။
          買[か]います: ます must be dropped. | ます harus dibuang. | ます ကို ဖြုတ်ရပါတယ်။
      - choose:
          うち へ 昼[ひる]ご飯[はん] を 食[た]べ <に> 帰[かえ]ります。: I go home to eat lunch. | Saya pulang untuk makan siang. | နေ့လယ်စာ စားဖို့ အိမ်ပြန်ပါတယ်။
        wrong:
          へ: へ marks a place, never a purpose. | へ menandai tempat, bukan maksud. | へ က နေရာအတွက်ပါ၊ ရည်ရွယ်ချက်အတွက် မဟုတ်ပါဘူး။
          で: で does not mark a purpose. | で tidak menandai maksud. | で က ရည်ရွယ်ချက်ကို မပြပါဘူး။
      - type:
          友達[ともだち] に <会[あ]い> に 行[い]きます。: I am going to see a friend. | Saya pergi menemui teman. | သူငယ်ချင်းနဲ့ တွေ့ဖို့ သွားပါမယ်။
        from: 会[あ]う
        why: Take ます off 会[あ]います. | Buang ます dari 会[あ]います. | 会[あ]います ကနေ ます ကို ဖြုတ်ပါ။
      - order:
          コーヒー <を / 飲[の]み / に / 行[い]きましょう>。: Let's go for a coffee. | Ayo pergi minum kopi. | ကော်ဖီ သွားသောက်ကြရအောင်။
  reason-kara:
    means: because; so | karena; jadi | …လို့; …မို့
    formation: reason + から、 + result | alasan + から、 + akibat | အကြောင်း + から、 + အကျိုး
    explain: から follows the reason, and the result comes after it. A reason ending in から can also stand as a sentence of its own. | Berbeda dari “karena”, から diletakkan setelah alasannya; anggaplah seperti “jadi”. Alasan yang berakhir dengan から juga bisa menjadi kalimat sendiri. | から က “လို့” လိုပဲ အကြောင်းပြချက် နောက်မှာ လိုက်ပြီး အကျိုးက နောက်က လာပါတယ်။ から နဲ့ ဝါကျကို အဆုံးသတ်လို့လည်း ရပါတယ်။
    mistake:
      wrong: から 眠[ねむ]い です、 寝[ね]ます。
      right: 眠[ねむ]い です から、 寝[ね]ます。
      why: から comes at the end of the reason. | から diletakkan di akhir alasan. | から ကို အကြောင်းပြချက်ရဲ့ အဆုံးမှာ ထားရပါတယ်။
    neighbour:
      〜から 〜まで: After a noun, から means “from”; after a sentence, “because”. | Setelah kata benda, から berarti “dari”; setelah kalimat, “karena”. | နာမ်နောက်က から က “ကနေ”၊ ဝါကျနောက်က から က “လို့” ပါ။
    examples:
      - 時間[じかん] が ありません <から>、 タクシー で 行[い]きます。: I have no time, so I'll go by taxi. | Karena tidak ada waktu, saya naik taksi. | အချိန် မရှိလို့ တက္ကစီနဲ့ သွားပါမယ်။
      - 明日[あした] は 日曜日[にちようび] です <から>、 会社[かいしゃ] は 休[やす]み です。: Tomorrow is Sunday, so the office is closed. | Besok hari Minggu, jadi kantor libur. | မနက်ဖြန် တနင်္ဂနွေနေ့မို့ ကုမ္ပဏီ ပိတ်ပါတယ်။
      - 袋[ふくろ] は 要[い]りません。 かばん が あります <から>。: I don't need a carrier bag, because I have my own bag. | Tidak perlu kantong, karena saya bawa tas. | ပလတ်စတစ်အိတ် မလိုပါဘူး။ ကိုယ့်အိတ် ပါလို့ပါ။
    exercises:
      - choose:
          近[ちか]い です <から>、 歩[ある]きましょう。: It's near, so let's walk. | Dekat, jadi ayo jalan kaki. | နီးလို့ လမ်းလျှောက်ကြရအောင်။
        wrong:
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
          だけ: だけ means “only”. | だけ berarti “hanya”. | だけ က “ပဲ” ပါ။
      - choose:
          <暇[ひま] です から>、 テレビ を 見[み]ます。: I'm free, so I'll watch television. | Karena senggang, saya menonton televisi. | အားလို့ တီဗီ ကြည့်ပါမယ်။
        wrong:
          暇[ひま] から: A な-adjective needs です before から. | Kata sifat な perlu です sebelum から. | な နာမဝိသေသနမှာ から ရှေ့က です လိုပါတယ်။
          から 暇[ひま] です: から follows the reason. | から mengikuti alasannya. | から က အကြောင်းပြချက် နောက်မှာ လိုက်ပါတယ်။
      - order:
          お金[かね] <が / ありません / から、 / 買[か]いません>。: I have no money, so I won't buy it. | Karena tidak punya uang, saya tidak membelinya. | ပိုက်ဆံ မရှိလို့ မဝယ်ပါဘူး။
      - spot:
          魚[さかな] が <好[す]き です から>、 よく 食[た]べます。: I like fish, so I eat it often. | Karena suka ikan, saya sering memakannya. | ငါး ကြိုက်လို့ မကြာခဏ စားပါတယ်။
        error: 好[す]き から
        why: 好[す]き cannot take から directly. | 好[す]き tidak bisa langsung diikuti から. | 好[す]き နောက်မှာ から တိုက်ရိုက် မလိုက်ရပါဘူး။
passages:
  emma-invites:
    title: An invitation from Emma | Ajakan dari Emma | အမ်မာဆီက ဖိတ်စာ
    lines:
      - ¶ アニ さん、 先週[せんしゅう] の カレー は とても おいしかった です。: Ani, last week's curry was delicious. | Ani, kari minggu lalu enak sekali. | အာနီဆန်း၊ ပြီးခဲ့တဲ့အပတ်က ကာရီဟင်း အရမ်း စားကောင်းခဲ့ပါတယ်။
      - ¶ 今週[こんしゅう] の 週末[しゅうまつ]、 公園[こうえん] へ 音楽[おんがく] を 聞[き]き に 行[い]きません か。: Would you like to go and hear some music in the park this weekend? | Akhir pekan ini, mau pergi mendengarkan musik di taman? | ဒီအပတ် ပိတ်ရက်မှာ ပန်းခြံကို ဂီတ နားထောင်ဖို့ သွားကြပါလား။
      - 土曜日[どようび] は 仕事[しごと] が あります から、 日曜日[にちようび] が いい です。: I have work on Saturday, so Sunday is best. | Hari Sabtu saya bekerja, jadi sebaiknya Minggu. | စနေနေ့ အလုပ်ရှိလို့ တနင်္ဂနွေနေ့ဆို ကောင်းပါတယ်။
      - 音楽[おんがく] は 二時[にじ] に 始[はじ]まります。: The music starts at two. | Musiknya mulai pukul dua. | ဂီတပွဲက နှစ်နာရီမှာ စပါမယ်။
      - えき は にぎやか です から、 一[いち] 時[じ] 半[はん] に 図書館[としょかん] の 前[まえ] で 会[あ]いましょう。: The station is busy, so let's meet in front of the library at half past one. | Stasiun ramai, jadi mari bertemu di depan perpustakaan pukul 1.30. | ဘူတာက လူစည်လို့ တစ်နာရီခွဲမှာ စာကြည့်တိုက်ရှေ့မှာ တွေ့ကြရအောင်။
    questions:
      - ask: When does Emma want to meet? | Kapan Emma ingin bertemu? | အမ်မာ ဘယ်အချိန် တွေ့ချင်သလဲ။
        right: 日曜日[にちようび] の 一[いち] 時[じ] 半[はん]
        wrong:
          - 土曜日[どようび] の 一[いち] 時[じ] 半[はん]
          - 日曜日[にちようび] の 二時[にじ] 半[はん]
        evidence: 5
      - ask: Where will they meet? | Di mana mereka akan bertemu? | ဘယ်မှာ တွေ့ကြမလဲ။
        right: 図書館[としょかん] の 前[まえ]
        wrong:
          - えき の 前[まえ]
          - 公園[こうえん] の 中[なか]
        evidence: 5
  ani-weekend:
    title: Ani's weekend | Akhir pekan Ani | အာနီရဲ့ ပိတ်ရက်
    lines:
      - ¶ 土曜日[どようび] は どこ へも 出[で]かけませんでした。 うち で 掃除[そうじ] と 洗濯[せんたく] を しました。: On Saturday I didn't go out anywhere. I did the cleaning and laundry at home. | Hari Sabtu saya tidak bepergian. Saya bersih-bersih dan mencuci di rumah. | စနေနေ့က ဘယ်မှ မထွက်ခဲ့ပါဘူး။ အိမ်မှာ သန့်ရှင်းရေးလုပ်ပြီး အဝတ်လျှော်ခဲ့ပါတယ်။
      - ¶ 日曜日[にちようび] の 朝[あさ]、 図書館[としょかん] へ 新聞[しんぶん] を 読[よ]み に 行[い]きました。: On Sunday morning I went to the library to read the newspaper. | Minggu pagi saya ke perpustakaan untuk membaca koran. | တနင်္ဂနွေ မနက်မှာ စာကြည့်တိုက်ကို သတင်းစာ ဖတ်ဖို့ သွားခဲ့ပါတယ်။
      - でも、 休[やす]み でした。 残念[ざんねん] でした。: But it was closed. That was a pity. | Tetapi tutup. Sayang sekali. | ဒါပေမဲ့ ပိတ်နေပါတယ်။ စိတ်မကောင်း ဖြစ်ခဲ့ပါတယ်။
      - 隣[となり] の 喫茶店[きっさてん] に 入[はい]りました。 そこ に 森[もり] さん が いました。: I went into the café next door. Ms Mori was there. | Saya masuk ke kedai kopi di sebelahnya. Di sana ada Bu Mori. | ဘေးက ကော်ဖီဆိုင်ထဲ ဝင်လိုက်ပါတယ်။ အဲဒီမှာ မိုရိဆန်း ရှိနေပါတယ်။
      - 仕事[しごと] では いつも 忙[いそが]しい です から、 あまり 話[はな]しません。: At work we are always busy, so we don't talk much. | Di tempat kerja kami selalu sibuk, jadi jarang mengobrol. | အလုပ်မှာဆို အမြဲ မအားလို့ စကား သိပ်မပြောဖြစ်ပါဘူး။
      - 二人[ふたり] で ゆっくり 話[はな]しました。 森[もり] さん は とても 面白[おもしろ]い 人[ひと] でした。: The two of us had a long talk. She turned out to be very funny. | Kami berdua mengobrol dengan santai. Ternyata Bu Mori orangnya sangat lucu. | နှစ်ယောက်သား အေးအေးဆေးဆေး စကားပြောခဲ့ပါတယ်။ မိုရိဆန်းက အရမ်း ပျော်တတ်တဲ့ သူပါ။
    questions:
      - ask: Why was Ani disappointed? | Mengapa Ani kecewa? | အာနီ ဘာကြောင့် စိတ်မကောင်း ဖြစ်တာလဲ။
        right: The library was closed. | Perpustakaannya tutup. | စာကြည့်တိုက် ပိတ်နေလို့။
        wrong:
          - The café was closed. | Kedai kopinya tutup. | ကော်ဖီဆိုင် ပိတ်နေလို့။
          - Ms Mori was busy. | Bu Mori sibuk. | မိုရိဆန်း မအားလို့။
        evidence: 3
      - ask: What did she do on Sunday? | Apa yang dilakukannya pada hari Minggu? | တနင်္ဂနွေနေ့မှာ သူ ဘာလုပ်ခဲ့သလဲ။
        right: 森[もり] さん と 話[はな]しました。
        wrong:
          - 図書館[としょかん] で 新聞[しんぶん] を 読[よ]みました。
          - うち で 洗濯[せんたく] を しました。
        evidence: 6
dialogues:
  film-with-ken:
    title: Half past two for Ken | Untuk Ken, setengah tiga | ကဲန်အတွက် နှစ်နာရီခွဲ
    scene: phone
    lines:
      - (ken) アニ さん、 今晩[こんばん] 暇[ひま] です か。 映画[えいが] を 見[み] に 行[い]きません か。: Ani, are you free tonight? Would you like to go and see a film? | Ani, malam ini senggang? Mau pergi menonton film? | အာနီဆန်း၊ ဒီည အားလား။ ရုပ်ရှင် သွားကြည့်ကြပါလား။
      - (ani) すみません、 今晩[こんばん] は ちょっと…。 小野[おの] さん と 約束[やくそく] が あります から。: Sorry, tonight is difficult. I have plans with Mrs Ono. | Maaf, malam ini tidak bisa. Saya ada janji dengan Bu Ono. | တောင်းပန်ပါတယ်၊ ဒီညတော့ မဖြစ်ဘူး။ အိုနိုဆန်းနဲ့ ချိန်းထားလို့ပါ။
      - (ken) 残念[ざんねん] です。 じゃあ、 あさって は どう です か。: That's a pity. How about the day after tomorrow? | Sayang sekali. Kalau lusa bagaimana? | စိတ်မကောင်းစရာပဲ။ ဒါဆို သန်ဘက်ခါ ဘယ်လိုလဲ။
      - (ani) 土曜日[どようび] です ね。 だいじょうぶ です。 何時[なんじ] から です か。: That's Saturday, isn't it? That's fine. What time does it start? | Hari Sabtu, ya. Bisa. Mulai pukul berapa? | စနေနေ့နော်။ ရပါတယ်။ ဘယ်နှနာရီ စမှာလဲ။
      - (ken) 三時[さんじ] から です。 三時[さんじ] に デパート の 前[まえ] で 会[あ]いましょう。: At three. Let's meet in front of the department store at three. | Mulai pukul tiga. Mari bertemu di depan toserba pukul tiga. | သုံးနာရီကပါ။ သုံးနာရီမှာ ကုန်တိုက်ရှေ့မှာ တွေ့ကြရအောင်။
      - (ani) ケン さん は いつも 遅[おそ]い です から、 二時[にじ] 半[はん] に しましょう。: You're always late, Ken, so let's make it half past two. | Ken selalu terlambat, jadi pukul 2.30 saja. | ကဲန်ဆန်းက အမြဲ နောက်ကျလို့ နှစ်နာရီခွဲ လုပ်ကြရအောင်။
      - (ken) はい…。 先週[せんしゅう] は すみません でした。: All right… Sorry about last week. | Baik… Maaf soal minggu lalu. | ဟုတ်ကဲ့…။ ပြီးခဲ့တဲ့အပတ်က ကိစ္စ တောင်းပန်ပါတယ်။
    questions:
      - ask: What time will they meet? | Pukul berapa mereka akan bertemu? | ဘယ်အချိန် တွေ့ကြမလဲ။
        right: 二時[にじ] 半[はん]
        wrong:
          - 三時[さんじ]
          - 三時[さんじ] 半[はん]
        evidence: 6
      - ask: What day is it today? | Hari ini hari apa? | ဒီနေ့ ဘာနေ့လဲ။
        right: 木曜日[もくようび]
        wrong:
          - 金曜日[きんようび]
          - 土曜日[どようび]
        evidence: 4
  no-fish:
    title: How was your weekend? | Bagaimana akhir pekannya? | ပိတ်ရက် ဘယ်လိုလဲ
    scene: factory
    lines:
      - (woman) 石川[いしかわ] さん、 週末[しゅうまつ] は どう でした か。: How was your weekend, Mr Ishikawa? | Pak Ishikawa, bagaimana akhir pekannya? | အီရှိကာဝါဆန်း၊ ပိတ်ရက် ဘယ်လိုနေလဲ။
      - (ishikawa) 日曜日[にちようび] に 川[かわ] へ 行[い]きました。 朝[あさ] から 八[はち] 時間[じかん] いました よ。: I went to the river on Sunday. I was there for eight hours from the morning. | Hari Minggu saya ke sungai. Delapan jam saya di sana sejak pagi. | တနင်္ဂနွေနေ့က မြစ်ကို သွားတယ်။ မနက်ကစပြီး ရှစ်နာရီကြာ နေခဲ့တာဗျ။
      - (woman) 魚[さかな] は たくさん いました か。: Were there lots of fish? | Ikannya banyak? | ငါးတွေ အများကြီး ရှိလား။
      - (ishikawa) 全然[ぜんぜん] いませんでした。: None at all. | Sama sekali tidak ada. | လုံးဝ မရှိဘူး။
      - (woman) じゃあ、 つまらなかった です か。: Was it boring, then? | Jadi, membosankan? | ဒါဆို ပျင်းစရာကြီးလား။
      - (ishikawa) いいえ、 静[しず]か でした から、 とても よかった です。 晩[ばん]ご飯[はん] の 魚[さかな] も おいしかった です よ。: No, it was quiet, so it was lovely. And the fish at dinner was delicious. | Tidak, suasananya tenang, jadi sangat nyaman. Ikan untuk makan malam juga enak. | ဟင့်အင်း၊ တိတ်ဆိတ်လို့ အရမ်း ကောင်းတယ်။ ညစာ ငါးဟင်းလည်း စားကောင်းတယ်ဗျ။
      - (woman) えっ、 どこ の 魚[さかな] です か。: What? Where was that fish from? | Lho, ikan dari mana? | ဟင်၊ ဘယ်က ငါးလဲ။
      - (ishikawa) スーパー の 魚[さかな] です。 毎週[まいしゅう] 買[か]い に 行[い]きます。: The supermarket. I go and buy some every week. | Ikan supermarket. Setiap minggu saya pergi membelinya. | စူပါမားကတ်က ငါးပေါ့။ အပတ်တိုင်း သွားဝယ်တာ။
    questions:
      - ask: How was the river? | Bagaimana suasana di sungai? | မြစ်မှာ ဘယ်လို ရှိခဲ့သလဲ။
        right: 静[しず]か でした。
        wrong:
          - にぎやか でした。
          - つまらなかった です。
        evidence: 6
      - ask: What did he have for dinner? | Apa makan malamnya? | သူ ညစာ ဘာစားခဲ့သလဲ။
        right: スーパー の 魚[さかな]
        wrong:
          - 川[かわ] の 魚[さかな]
          - スーパー の べんとう
        evidence: 8
checked: 七時[しちじ] 六階[ろっかい] 二時[にじ] 三時[さんじ] 時[じ]
