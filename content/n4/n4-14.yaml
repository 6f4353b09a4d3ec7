words:
  祭り:
    - festival | festival | ပွဲတော်
    - 八月[はちがつ] に 神社[じんじゃ] で 祭[まつ]り が あります。: There is a festival at the shrine in August. | Pada bulan Agustus ada festival di kuil. | ဩဂုတ်လမှာ နတ်ကွန်းမှာ ပွဲတော် ရှိပါတယ်။
  行う:
    - to hold; to carry out | mengadakan | ကျင်းပတယ်; ဆောင်ရွက်တယ်
    - 試験[しけん] は この 教室[きょうしつ] で 行[おこな]います。: We will hold the exam in this classroom. | Ujian kami adakan di kelas ini. | စာမေးပွဲကို ဒီစာသင်ခန်းမှာ ကျင်းပပါမယ်။
  花火:
    - fireworks | kembang api | မီးရှူးမီးပန်း
    - 夜[よる] の 空[そら] に 花火[はなび] が 上[あ]がりました。: Fireworks rose into the night sky. | Kembang api meluncur ke langit malam. | ညကောင်းကင်မှာ မီးရှူးမီးပန်း တက်သွားပါတယ်။
  特別:
    - special | istimewa; khusus | ထူးခြားတဲ့
    - 誕生日[たんじょうび] な ので、 特別[とくべつ] な 料理[りょうり] を 作[つく]りました。: It's a birthday, so I cooked a special dish. | Karena ulang tahun, saya membuat masakan istimewa. | မွေးနေ့မို့ အထူးဟင်း ချက်ထားပါတယ်။
  参加:
    - taking part | ikut serta | ပါဝင်ခြင်း
    - 町[まち] の 掃除[そうじ] に 五十人[ごじゅうにん] が 参加[さんか]しました。: Fifty people took part in the town clean-up. | Lima puluh orang ikut kerja bakti kota. | မြို့သန့်ရှင်းရေးမှာ လူငါးဆယ် ပါဝင်ခဲ့ပါတယ်။
  着物:
    - kimono | kimono | ကီမိုနို
    - 京都[きょうと] で 初[はじ]めて 着物[きもの] を 着[き]ました。: I wore a kimono for the first time in Kyoto. | Saya pertama kali memakai kimono di Kyoto. | ကျိုတိုမှာ ပထမဆုံး ကီမိုနို ဝတ်ခဲ့ပါတယ်။
  飾る:
    - to decorate; to display | menghias; memajang | အလှဆင်တယ်
    - 玄関[げんかん] に 花[はな] を 飾[かざ]りましょう。: Let's display flowers in the entrance. | Mari memajang bunga di pintu masuk. | အိမ်ဝမှာ ပန်း အလှဆင်ရအောင်။
  会場:
    - venue | tempat acara | ပွဲကျင်းပရာနေရာ
    - パーティー の 会場[かいじょう] は 駅[えき] の そば の ホテル です。: The party venue is a hotel by the station. | Tempat pestanya hotel dekat stasiun. | ပါတီ ကျင်းပမယ့်နေရာက ဘူတာနားက ဟိုတယ်ပါ။
  盛ん:
    - thriving; widely practised | marak; berkembang | ခေတ်စားထွန်းကားတဲ့
    - 静岡[しずおか] は 昔[むかし] から サッカー が 盛[さか]ん です。: Football has long thrived in Shizuoka. | Sejak dulu sepak bola marak di Shizuoka. | ရှီဇူအိုကာမှာ အရင်ကတည်းက ဘောလုံး ထွန်းကားပါတယ်။
  文化:
    - culture | budaya | ယဉ်ကျေးမှု
    - 国[くに] が 違[ちが]う と、 言葉[ことば] も 文化[ぶんか] も 違[ちが]います。: Different countries have different languages and cultures. | Lain negara, lain bahasa dan budayanya. | နိုင်ငံ မတူရင် စကားရော ယဉ်ကျေးမှုပါ မတူပါဘူး။
  踊り:
    - a dance | tarian | အက
    - インドネシア の 歌[うた] と 踊[おど]り を 習[なら]いました。: I learnt Indonesian songs and dances. | Saya belajar lagu dan tarian Indonesia. | အင်ဒိုနီးရှား သီချင်းနဲ့ အက သင်ခဲ့ပါတယ်။
  楽しむ:
    - to enjoy | menikmati | ပျော်ပျော် ခံစားတယ်
    - 旅行[りょこう] を ゆっくり 楽[たの]しんで ください。: Relax and enjoy your trip. | Nikmatilah perjalanan Anda dengan santai. | ခရီးမှာ အေးအေးဆေးဆေး ပျော်ခဲ့ပါ။
  正月:
    - New Year | Tahun Baru | နှစ်သစ်ကူး
    - 正月[しょうがつ] は 一月[いちがつ] 三日[みっか] まで 休[やす]み です。: At New Year we are off until 3 January. | Tahun Baru libur sampai 3 Januari. | နှစ်သစ်ကူးမှာ ဇန်နဝါရီ သုံးရက်အထိ ပိတ်ပါတယ်။
  美しい:
    - beautiful | indah | လှပတဲ့
    - 雪[ゆき] の 富士山[ふじさん] は とても 美[うつく]しい です。: Mount Fuji in snow is very beautiful. | Gunung Fuji yang bersalju sangat indah. | နှင်းဖုံးတဲ့ ဖူဂျီတောင်က သိပ်လှပပါတယ်။
  どんどん:
    - rapidly; more and more | dengan cepat; terus-menerus | တရစပ်
    - 安[やす]い ので、 弁当[べんとう] が どんどん 売[う]れます。: The lunches are cheap, so they sell one after another. | Karena murah, bekalnya terus laku. | ဈေးချိုလို့ ထမင်းဘူးတွေ တရစပ် ရောင်းရပါတယ်။
  歴史:
    - history | sejarah | သမိုင်း
    - この お寺[てら] には 千年[せんねん] の 歴史[れきし] が あります。: This temple has a thousand years of history. | Kuil ini memiliki sejarah seribu tahun. | ဒီဘုရားကျောင်းမှာ နှစ်တစ်ထောင် သမိုင်း ရှိပါတယ်။
  開く:
    - to open; to host | membuka; menggelar | ဖွင့်တယ်; (ပွဲ) လုပ်တယ်
    - 友達[ともだち] を 呼[よ]んで、 パーティー を 開[ひら]きます。: I'm inviting friends and hosting a party. | Saya mengundang teman dan menggelar pesta. | သူငယ်ချင်းတွေ ဖိတ်ပြီး ပါတီ လုပ်ပါမယ်။
  人形:
    - doll | boneka | အရုပ်
    - 娘[むすめ] が 人形[にんぎょう] の 髪[かみ] を 切[き]って しまいました。: My daughter went and cut her doll's hair. | Putri saya memotong rambut bonekanya. | သမီးက အရုပ်ရဲ့ ဆံပင်ကို ညှပ်ပစ်လိုက်ပါတယ်။
  大きな:
    - big (before a noun) | besar (penerang benda) | ကြီးမားတဲ့ (နာမ်ရှေ့)
    - 聞[き]こえない ので、 大[おお]きな 声[こえ] で お願[ねが]いします。: I can't hear, so please speak up. | Tidak terdengar, tolong dengan suara keras. | မကြားရလို့ အသံကျယ်ကျယ်နဲ့ ပြောပေးပါ။
  見物:
    - sightseeing; watching | melihat-lihat | လည်ပတ်ကြည့်ရှုခြင်း
    - バス で 東京[とうきょう] の 町[まち] を 見物[けんぶつ]しました。: We saw the sights of Tokyo by bus. | Kami melihat-lihat kota Tokyo naik bus. | ဘတ်စ်ကားနဲ့ တိုကျိုမြို့ကို လည်ပတ်ကြည့်ခဲ့ပါတယ်။
  花見:
    - blossom viewing | piknik melihat sakura | ချယ်ရီပန်းကြည့်ပွဲ
    - 桜[さくら] が 咲[さ]いたら、 花見[はなみ] に 行[い]きましょう。: When the cherries bloom, let's go blossom viewing. | Kalau sakura mekar, ayo piknik melihatnya. | ချယ်ရီ ပွင့်ရင် ပန်းကြည့် သွားရအောင်။
  集める:
    - to collect | mengumpulkan | စုဆောင်းတယ်
    - 趣味[しゅみ] は 外国[がいこく] の 切手[きって] を 集[あつ]める こと です。: My hobby is collecting foreign stamps. | Hobi saya mengumpulkan prangko luar negeri. | ဝါသနာက နိုင်ငံခြား တံဆိပ်ခေါင်း စုတာပါ။
  広場:
    - square; plaza | alun-alun | ရင်ပြင်
    - 駅[えき] の 前[まえ] の 広場[ひろば] に 人[ひと] が 集[あつ]まって います。: People are gathering in the square by the station. | Orang berkumpul di alun-alun depan stasiun. | ဘူတာရှေ့ ရင်ပြင်မှာ လူတွေ စုနေပါတယ်။
  コンサート:
    - concert | konser | ဂီတဖျော်ဖြေပွဲ
    - ピアノ の コンサート を 聞[き]き に 行[い]きました。: I went to hear a piano concert. | Saya pergi mendengarkan konser piano. | စန္ဒရား ဖျော်ဖြေပွဲ သွားနားထောင်ခဲ့ပါတယ်။
  とうとう:
    - in the end | pada akhirnya | အဆုံးမှာတော့
    - ずっと 待[ま]ちました が、 彼[かれ] は とうとう 来[き]ませんでした。: I waited and waited, but in the end he never came. | Saya terus menunggu, tetapi pada akhirnya dia tidak datang. | တောက်လျှောက် စောင့်ပေမဲ့ အဆုံးမှာတော့ သူ မလာခဲ့ပါဘူး။
  浴衣:
    - summer kimono | kimono musim panas | နွေဝတ် ကီမိုနို
    - 温泉[おんせん] に 入[はい]った 後[あと] で、 浴衣[ゆかた] を 着[き]ます。: After the hot spring we put on a summer kimono. | Setelah berendam air panas, kami memakai yukata. | ရေပူစမ်း စိမ်ပြီးရင် ယူကာတာ ဝတ်ပါတယ်။
  祈る:
    - to pray | berdoa | ဆုတောင်းတယ်
    - 神社[じんじゃ] で 家族[かぞく] の 健康[けんこう] を 祈[いの]りました。: At the shrine I prayed for my family's health. | Di kuil saya mendoakan kesehatan keluarga. | နတ်ကွန်းမှာ မိသားစု ကျန်းမာဖို့ ဆုတောင်းခဲ့ပါတယ်။
  美術館:
    - art museum | museum seni | အနုပညာပြတိုက်
    - 美術館[びじゅつかん] で 有名[ゆうめい] な 絵[え] を 見[み]ました。: I saw a famous painting at the art museum. | Saya melihat lukisan terkenal di museum seni. | အနုပညာပြတိုက်မှာ နာမည်ကြီး ပန်းချီ ကြည့်ခဲ့ပါတယ်။
  小さな:
    - small (before a noun) | kecil (penerang benda) | သေးငယ်တဲ့ (နာမ်ရှေ့)
    - 席[せき] が 五[いつ]つ しか ない 小[ちい]さな 店[みせ] です。: It is a small place with only five seats. | Kedai kecil yang hanya punya lima kursi. | ခုံငါးခုံပဲ ရှိတဲ့ ဆိုင်သေးသေးလေးပါ။
  まるで:
    - just as if | seolah-olah; bagaikan | ပမာ; အတိုင်းပဲ
    - この 絵[え] は まるで 写真[しゃしん] みたい です。: This painting is just like a photograph. | Lukisan ini bagaikan foto. | ဒီပန်းချီက ဓာတ်ပုံအတိုင်းပါပဲ။
  打つ:
    - to hit; to strike | memukul; membentur | ရိုက်တယ်; ဆောင့်မိတယ်
    - 階段[かいだん] で 転[ころ]んで、 頭[あたま] を 打[う]ちました。: I fell on the stairs and hit my head. | Saya jatuh di tangga dan kepala terbentur. | လှေကားမှာ လဲပြီး ခေါင်း ဆောင့်မိပါတယ်။
  城:
    - castle | kastel | ရဲတိုက်
    - 山[やま] の 上[うえ] に 古[ふる]い 城[しろ] が 見[み]えます。: You can see an old castle on the hill. | Di atas bukit terlihat kastel tua. | တောင်ပေါ်မှာ ရဲတိုက်ဟောင်း မြင်ရပါတယ်။
  教会:
    - church | gereja | ခရစ်ယာန် ဘုရားကျောင်း
    - 日曜日[にちようび] の 朝[あさ] は 教会[きょうかい] で 祈[いの]ります。: On Sunday mornings I pray at church. | Minggu pagi saya berdoa di gereja. | တနင်္ဂနွေ မနက်မှာ ခရစ်ယာန် ဘုရားကျောင်းမှာ ဆုတောင်းပါတယ်။
  西洋:
    - the West | dunia Barat | အနောက်တိုင်း
    - ナイフ と フォーク は 西洋[せいよう] から 来[き]ました。: Knives and forks came from the West. | Pisau dan garpu berasal dari Barat. | ဓားနဲ့ ခက်ရင်းက အနောက်တိုင်းက လာတာပါ။
  〜中:
    - throughout; all over | sepanjang; di seluruh | တစ်လျှောက်လုံး; အနှံ့
    - 朝[あさ] から 晩[ばん] まで、 一日[いちにち] 中[じゅう] 雨[あめ] でした。: It rained all day, from morning to night. | Hujan sepanjang hari, dari pagi sampai malam. | မနက်ကနေ ညအထိ တစ်နေ့လုံး မိုးရွာပါတယ်။
kanji:
  特:
    - special | istimewa | ထူးခြား
    - A <cow> that lives in a <temple> must be <special>. | <Sapi> yang tinggal di <kuil> pasti <istimewa>. | <ဘုရားကျောင်း> မှာ နေရတဲ့ <နွား> က <ထူးခြား> ပါတယ်။
  別:
    - separate | pisah | ခွဲ
    - A kiss on the <mouth>, a last <hug>, and the whistle cuts like a <knife> as you <separate>. | <Mulut> pamit, <pelukan> terakhir, dan hati bagai diiris <pisau> saat <pisah>. | <ပါးစပ်> က နှုတ်ဆက်၊ <ပွေ့ဖက်> ပြီး <ဓားမြှောင်> နဲ့ မွှန်းသလို <ခွဲ> ရပါတယ်။
  正:
    - correct | benar | မှန်
    - To <stop> at that <one> white line is <correct>. | <Berhenti> tepat di <satu> garis putih itu <benar>. | မျဉ်း <တစ်> ကြောင်းရှေ့မှာ <ရပ်> တာ <မှန်> ပါတယ်။
  開:
    - open | buka | ဖွင့်
    - Lift the <gate bar> and the <gate> swings <open>. | Angkat <palang pintu> dari <gerbang>, lalu <buka>. | <ဂိတ်တံခါး> က <တံခါးကျင်> ကို ပင့်ပြီး <ဖွင့်> ပါ။
  広:
    - wide | luas | ကျယ်
    - With just one <triangle> of a tent inside, the <shed> looks <wide>. | Hanya berisi satu tenda <segitiga>, <pondok> itu tampak <luas>. | <တြိဂံ> တဲလေး တစ်လုံးပဲ ရှိလို့ <အဖီ> က <ကျယ်> နေပါတယ်။
  館:
    - hall | gedung | ခန်းမ
    - <Food> for the visiting <official> is served in the great <hall>. | <Makanan> untuk <pejabat> dihidangkan di <gedung>. | <အရာရှိ> အတွက် <အစာ> ကို ပြင်ထားတဲ့ <ခန်းမ> ပါ။
  教:
    - teach | ajar | သင်ပေး
    - Grandfather taps his <cane> on the words <filial duty>, the thing he most wants to <teach>. | Kakek menunjuk kata <bakti> dengan <rotan>, itulah bahan <ajar> kesayangannya. | အဘိုးက <ကြိမ်လုံး> ကိုင်ပြီး <မိဘကျေးဇူးဆပ်> ဖို့ <သင်ပေး> ပါတယ်။
  度:
    - degree | derajat | ဒီဂရီ
    - The thermometer in the <shed> says <twenty> <again>, to the <degree>. | Termometer di <pondok> menunjukkan <dua puluh> <lagi>, tak berubah satu <derajat>. | <အဖီ> ထဲမှာ <နောက်တစ်ခါ> တိုင်းလည်း <နှစ်ဆယ်> <ဒီဂရီ> ပါပဲ။
  題:
    - topic | topik | ခေါင်းစဉ်
    - An idea lands in your <head> <just so>, and your essay has its <topic>. | Ide yang <tepat> muncul di <kepala>, jadilah <topik> karangan. | <ခေါင်း> ထဲ ပေါ်လာတာ <ဟုတ်မှန်> ရင် အဲဒါ <ခေါင်းစဉ်> ပါပဲ။
grammar:
  passive-of-things:
    means: is held; is done | diadakan; dilakukan | ကျင်းပတယ် (လုပ်သူ မဖော်ပြ)
    formation: thing + が・は + passive verb | benda + が・は + kata kerja pasif | အရာ + が・は + ခံရကြိယာ
    explain: When it doesn't matter who acts, the event or thing becomes the subject of a passive verb. There is no sense of annoyance. | Jika pelakunya tidak penting, acara atau benda menjadi subjek, seperti awalan “di-”. Tidak ada rasa dirugikan. | လုပ်သူ အရေးမကြီးရင် ပွဲ၊ ပစ္စည်းကို ကတ္တားထားပြီး ခံရပုံစံ သုံးပါတယ်။ နစ်နာတဲ့ သဘော မပါပါဘူး။
    mistake:
      wrong: 明日[あした] 祭[まつ]り が 行[おこな]います。
      right: 明日[あした] 祭[まつ]り が 行[おこな]われます。
      why: A festival cannot hold anything, so it needs the passive. | Festival bukan pelaku, jadi perlu pasif. | ပွဲက လုပ်သူ မဟုတ်လို့ ခံရပုံစံ လိုပါတယ်။
    neighbour:
      〜を 行[おこな]う: Here the organiser is the subject. | Di sini penyelenggara menjadi subjek. | ဒီမှာ ကျင်းပသူက ကတ္တားပါ။
    examples:
      - 毎年[まいとし] ここ で 祭[まつ]り が <行[おこな]われます>。: A festival is held here every year. | Tiap tahun festival diadakan di sini. | နှစ်တိုင်း ဒီမှာ ပွဲတော် ကျင်းပပါတယ်။
      - この お寺[てら] は 百年[ひゃくねん] 前[まえ] に <建[た]てられました>。: This temple was built a hundred years ago. | Kuil ini dibangun seratus tahun lalu. | ဒီဘုရားကျောင်းကို လွန်ခဲ့တဲ့ နှစ်တစ်ရာက ဆောက်ခဲ့တာပါ။
      - 英語[えいご] は いろいろ な 国[くに] で <話[はな]されて> います。: English is spoken in many countries. | Bahasa Inggris dipakai di berbagai negara. | အင်္ဂလိပ်စကားကို နိုင်ငံအမျိုးမျိုးမှာ ပြောကြပါတယ်။
    exercises:
      - choose:
          試合[しあい] が 公園[こうえん] で <行[おこな]われました>。: The match was held in the park. | Pertandingan diadakan di taman. | ပြိုင်ပွဲကို ပန်းခြံမှာ ကျင်းပခဲ့ပါတယ်။
        wrong:
          行[おこな]いました: The match is not the doer. | Pertandingan bukan pelaku. | ပြိုင်ပွဲက လုပ်သူ မဟုတ်ပါဘူး။
          行[い]きました: This is “went”. | Ini “pergi”. | ဒါက “သွားတယ်” ပါ။
      - choose:
          この お酒[さけ] は 米[こめ] から <作[つく]られます>。: This sake is made from rice. | Sake ini dibuat dari beras. | ဒီအရက်ကို ဆန်ကနေ ချက်ပါတယ်။
        wrong:
          作[つく]りたい です: This is “want to make”. | Ini “ingin membuat”. | ဒါက “လုပ်ချင်တယ်” ပါ။
          作[つく]りましょう: This is “let's make”. | Ini “mari membuat”. | ဒါက “လုပ်ရအောင်” ပါ။
      - type:
          この 歌[うた] は よく <歌[うた]われて> います。: This song is often sung. | Lagu ini sering dinyanyikan. | ဒီသီချင်းကို မကြာခဏ ဆိုကြပါတယ်။
        from: 歌[うた]う
        why: う becomes われる. | う menjadi われる. | う က われる ဖြစ်ပါတယ်။
      - spot:
          新[あたら]しい 橋[はし] が <作[つく]られました>。: A new bridge was built. | Jembatan baru dibangun. | တံတားအသစ် ဆောက်ခဲ့ပါတယ်။
        error: 作[つく]りました
        why: The bridge takes が, so the verb is passive. | Jembatan memakai が, jadi kata kerjanya pasif. | တံတားက が ယူထားလို့ ခံရပုံစံ လိုပါတယ်။
  likeness-you-na:
    means: like; resembling | seperti | …လို
    formation: noun + の ような + noun, noun + の ように + verb or adjective | benda + の ような + benda, benda + の ように + kata kerja atau sifat | နာမ် + の ような + နာမ်, နာမ် + の ように + ကြိယာ၊ နာမဝိသေသန
    explain: Both compare one thing to another. ような describes a noun, and ように describes a verb or adjective. | Keduanya membuat perumpamaan. ような menerangkan kata benda, ように menerangkan kata kerja atau sifat. | နှစ်ခုလုံး ဥပမာပေးတာပါ။ ような က နာမ်ကို၊ ように က ကြိယာနဲ့ နာမဝိသေသနကို အထူးပြုပါတယ်။
    mistake:
      wrong: 氷[こおり] ように 冷[つめ]たい です。
      right: 氷[こおり] の ように 冷[つめ]たい です。
      why: A noun needs の before よう. | Kata benda perlu の sebelum よう. | よう ရှေ့က နာမ်မှာ の လိုပါတယ်။
    neighbour:
      〜みたい: This is casual and takes no の. | Ini santai dan tanpa の. | ဒါက အပြောသုံးဖြစ်ပြီး の မလိုပါဘူး။
    examples:
      - 花火[はなび] で 空[そら] が 昼[ひる] <の ように> 明[あか]るく なりました。: The fireworks made the sky as bright as day. | Kembang api membuat langit terang seperti siang. | မီးပန်းကြောင့် ကောင်းကင်က နေ့ခင်းလို လင်းသွားပါတယ်။
      - 夢[ゆめ] <の ような> 夜[よる] でした。: It was a night like a dream. | Malam yang seperti mimpi. | အိပ်မက်လို ညပါပဲ။
      - 兄[あに] は 魚[さかな] <の ように> 泳[およ]ぎます。: My brother swims like a fish. | Kakak berenang seperti ikan. | အစ်ကိုက ငါးလို ရေကူးပါတယ်။
    exercises:
      - choose:
          りんご の <ような> 味[あじ] です。: It has a taste like apple. | Rasanya seperti apel. | ပန်းသီးလို အရသာပါ။
        wrong:
          ように: A noun follows, so use ような. | Diikuti kata benda, jadi ような. | နာမ် လိုက်လို့ ような ပါ။
          みたい: みたい takes no の. | みたい tanpa の. | みたい မှာ の မပါပါဘူး။
      - choose:
          父[ちち] は 子供[こども] の <ように> 喜[よろこ]びました。: Dad was as delighted as a child. | Ayah gembira seperti anak kecil. | အဖေက ကလေးလို ပျော်သွားပါတယ်။
        wrong:
          ような: A verb follows, so use ように. | Diikuti kata kerja, jadi ように. | ကြိယာ လိုက်လို့ ように ပါ။
          ために: This is “for the child”. | Ini “demi anak”. | ဒါက “ကလေးအတွက်” ပါ။
      - order:
          <春[はる] / の / ような / 天気[てんき]> です。: The weather is like spring. | Cuacanya seperti musim semi. | နွေဦးလို ရာသီဥတုပါ။
      - spot:
          鳥[とり] の <ように> 飛[と]びたい です。: I want to fly like a bird. | Saya ingin terbang seperti burung. | ငှက်လို ပျံချင်ပါတယ်။
        error: ような
        why: It describes the verb. | Yang diterangkan kata kerja. | ကြိယာကို အထူးပြုတာမို့ပါ။
  stem-hajimeru:
    means: begin to | mulai | စ…တယ်
    formation: ます-stem + 始[はじ]める | akar ます + 始[はじ]める | ます ဖြုတ်ပြီး + 始[はじ]める
    explain: Add 始[はじ]める to the stem to mark the start of something that lasts. The result is an ichidan verb. | Tambahkan 始[はじ]める pada akar untuk menandai awal kegiatan. Hasilnya kata kerja ichidan. | ကြိယာရင်းမှာ 始[はじ]める တွဲရင် စတင်တာကို ပြပါတယ်။ ichidan ကြိယာ ဖြစ်သွားပါတယ်။
    mistake:
      wrong: 雨[あめ] が 降[ふ]る 始[はじ]めました。
      right: 雨[あめ] が 降[ふ]り始[はじ]めました。
      why: Join it to the stem. | Sambungkan pada akarnya. | ကြိယာရင်းနဲ့ ဆက်ပါ။
    neighbour:
      〜出[だ]す: This start is sudden. | Ini mulai secara tiba-tiba. | ဒါက ရုတ်တရက် စတာပါ။
    examples:
      - 会場[かいじょう] に 人[ひと] が <集[あつ]まり始[はじ]めました>。: People began to gather at the venue. | Orang mulai berkumpul di tempat acara. | ပွဲနေရာမှာ လူတွေ စစုလာပါပြီ။
      - 先月[せんげつ] から 踊[おど]り を <習[なら]い始[はじ]めました>。: I began learning dance last month. | Bulan lalu saya mulai belajar menari. | ပြီးခဲ့တဲ့လက အက စသင်ပါတယ်။
      - 桜[さくら] は 三月[さんがつ] に <咲[さ]き始[はじ]めます>。: The cherries begin to bloom in March. | Sakura mulai mekar pada bulan Maret. | ချယ်ရီက မတ်လမှာ စပွင့်ပါတယ်။
    exercises:
      - choose:
          昨日[きのう] この 本[ほん] を <読[よ]み始[はじ]めました>。: I began reading this book yesterday. | Kemarin saya mulai membaca buku ini. | မနေ့က ဒီစာအုပ် စဖတ်ပါတယ်။
        wrong:
          読[よ]み終[お]わりました: This is “finished”. | Ini “selesai”. | ဒါက “ပြီးပြီ” ပါ။
          読[よ]み続[つづ]けました: This is “kept on”. | Ini “terus”. | ဒါက “ဆက်ဖတ်တယ်” ပါ။
      - choose:
          みんな <食[た]べ>始[はじ]めました。: Everyone began to eat. | Semua mulai makan. | အားလုံး စစားကြပါပြီ။
        wrong:
          食[た]べる: Drop る to make the stem. | Buang る untuk membuat akar. | る ကို ဖြုတ်ပါ။
          食[た]べた: The tense goes on 始[はじ]める. | Kala ada pada 始[はじ]める. | ကာလကို 始[はじ]める မှာ ပြပါတယ်။
      - type:
          四月[しがつ] に <働[はたら]き>始[はじ]めました。: I began working in April. | Saya mulai bekerja bulan April. | ဧပြီမှာ အလုပ် စလုပ်ပါတယ်။
        from: 働[はたら]く
        why: く becomes き. | く menjadi き. | く က き ဖြစ်ပါတယ်။
      - order:
          <新[あたら]しい / パソコン / を / 使[つか]い始[はじ]めました>。: I began using a new computer. | Saya mulai memakai komputer baru. | ကွန်ပျူတာအသစ် စသုံးပါတယ်။
  stem-owaru:
    means: finish doing | selesai melakukan | …လို့ ပြီးတယ်
    formation: ます-stem + 終[お]わる | akar ます + 終[お]わる | ます ဖြုတ်ပြီး + 終[お]わる
    explain: This marks the end of a task, such as reading or eating. It is not used for momentary actions such as arriving. | Ini menandai akhir kegiatan seperti membaca atau makan. Tidak dipakai untuk tindakan sesaat seperti tiba. | ဖတ်တာ၊ စားတာလို အလုပ် ပြီးဆုံးတာကို ပြပါတယ်။ ရောက်တာလို ခဏချင်း အပြုအမူမှာ မသုံးပါဘူး။
    mistake:
      wrong: 駅[えき] に 着[つ]き終[お]わりました。
      right: 駅[えき] に 着[つ]きました。
      why: Arriving takes no time, so it cannot be finished. | Tiba terjadi sesaat, jadi tak bisa “selesai”. | ရောက်တာက ခဏချင်းမို့ 終[お]わる မတွဲပါဘူး။
    neighbour:
      〜て しまう: This can add regret. | Ini bisa menambah rasa sesal. | ဒါက နောင်တသဘော ပါနိုင်ပါတယ်။
    examples:
      - やっと 会場[かいじょう] を <飾[かざ]り終[お]わりました>。: We have finally finished decorating the venue. | Akhirnya kami selesai menghias tempat acara. | ပွဲနေရာ အလှဆင်လို့ အခုမှ ပြီးပါတယ်။
      - <食[た]べ終[お]わったら>、 皿[さら] を 戻[もど]して ください。: When you finish eating, return your plate. | Selesai makan, kembalikan piringnya. | စားပြီးရင် ပန်းကန် ပြန်ထားပါ။
      - 作文[さくぶん] を <書[か]き終[お]わった> 人[ひと] は 帰[かえ]って も いい です。: Those who have finished the essay may leave. | Yang selesai menulis karangan boleh pulang. | စာစီစာကုံး ရေးပြီးသူ ပြန်လို့ ရပါတယ်။
    exercises:
      - choose:
          その 漫画[まんが] は もう <読[よ]み終[お]わりました>。: I have already finished that comic. | Komik itu sudah selesai saya baca. | အဲဒီကာတွန်း ဖတ်ပြီးပါပြီ။
        wrong:
          読[よ]み始[はじ]めました: This is “began”. | Ini “mulai”. | ဒါက “စဖတ်တယ်” ပါ။
          読[よ]んで います: This is “am reading”. | Ini “sedang membaca”. | ဒါက “ဖတ်နေတယ်” ပါ။
      - choose:
          はさみ は <使[つか]い>終[お]わりました か。: Have you finished using the scissors? | Guntingnya sudah selesai dipakai? | ကတ်ကြေး သုံးပြီးပြီလား။
        wrong:
          使[つか]う: Use the stem. | Pakai akarnya. | ကြိယာရင်း သုံးပါ။
          使[つか]わ: This stem goes with ない. | Akar ini untuk ない. | ဒါက ない နဲ့ တွဲတာပါ။
      - type:
          皿[さら] を <洗[あら]い>終[お]わりました。: I finished washing the dishes. | Saya selesai mencuci piring. | ပန်းကန် ဆေးပြီးပါပြီ။
        from: 洗[あら]う
        why: う becomes い. | う menjadi い. | う က い ဖြစ်ပါတယ်။
      - order:
          <お茶[ちゃ] を / 飲[の]み終[お]わって / から> 出[で]かけます。: I'll go out after finishing my tea. | Saya pergi setelah selesai minum teh. | ရေနွေးကြမ်း သောက်ပြီးမှ ထွက်ပါမယ်။
  stem-tsuzukeru:
    means: keep doing | terus melakukan | ဆက်…တယ်
    formation: ます-stem + 続[つづ]ける | akar ます + 続[つづ]ける | ます ဖြုတ်ပြီး + 続[つづ]ける
    explain: This says that an action goes on without stopping. It often comes with a length of time. | Ini menyatakan tindakan berlanjut tanpa henti. Sering disertai lamanya waktu. | မရပ်ဘဲ ဆက်လုပ်တာကို ပြပါတယ်။ ကြာချိန်နဲ့ တွဲလေ့ရှိပါတယ်။
    mistake:
      wrong: 一時間[いちじかん] 歩[ある]く 続[つづ]けました。
      right: 一時間[いちじかん] 歩[ある]き続[つづ]けました。
      why: It joins the stem, not the dictionary form. | Disambung pada akar, bukan bentuk kamus. | အဘိဓာန်ပုံစံ မဟုတ်ဘဲ ကြိယာရင်းနဲ့ ဆက်ပါတယ်။
    neighbour:
      〜て いる: This only says it is in progress. | Ini hanya berarti “sedang”. | ဒါက လုပ်နေဆဲကိုပဲ ပြပါတယ်။
    examples:
      - みんな 夜中[よなか] まで <踊[おど]り続[つづ]けました>。: Everyone kept dancing until the middle of the night. | Semua terus menari sampai tengah malam. | အားလုံး ညသန်းခေါင်အထိ ဆက်ကကြပါတယ်။
      - この 町[まち] は 古[ふる]い 文化[ぶんか] を <守[まも]り続[つづ]けて> います。: This town goes on protecting its old culture. | Kota ini terus menjaga budaya lamanya. | ဒီမြို့က ရှေးယဉ်ကျေးမှုကို ဆက်ထိန်းသိမ်းနေပါတယ်။
      - スマホ を <見[み]続[つづ]ける> と、 目[め] が 疲[つか]れます。: If you keep looking at your phone, your eyes get tired. | Kalau terus melihat ponsel, mata lelah. | ဖုန်း တောက်လျှောက် ကြည့်ရင် မျက်စိ ညောင်းပါတယ်။
    exercises:
      - choose:
          雨[あめ] が 朝[あさ] まで <降[ふ]り続[つづ]けました>。: It kept raining until morning. | Hujan terus turun sampai pagi. | မနက်အထိ မိုး ဆက်ရွာပါတယ်။
        wrong:
          降[ふ]り始[はじ]めました: This is “began”. | Ini “mulai”. | ဒါက “စရွာတယ်” ပါ။
          降[ふ]りませんでした: This is “didn't rain”. | Ini “tidak hujan”. | ဒါက “မရွာဘူး” ပါ။
      - choose:
          この 町[まち] に <住[す]み>続[つづ]けたい です。: I want to keep living in this town. | Saya ingin terus tinggal di kota ini. | ဒီမြို့မှာ ဆက်နေချင်ပါတယ်။
        wrong:
          住[す]む: Use the stem. | Pakai akarnya. | ကြိယာရင်း သုံးပါ။
          住[す]んだ: The past form cannot join it. | Bentuk lampau tak bisa disambung. | အတိတ်ပုံစံနဲ့ ဆက်မရပါဘူး။
      - type:
          返事[へんじ] を <待[ま]ち>続[つづ]けました。: I kept waiting for a reply. | Saya terus menunggu balasan. | ပြန်စာကို ဆက်စောင့်ခဲ့ပါတယ်။
        from: 待[ま]つ
        why: つ becomes ち. | つ menjadi ち. | つ က ち ဖြစ်ပါတယ်။
      - order:
          <同[おな]じ / 歌[うた] / を / 聞[き]き続[つづ]けました>。: I kept listening to the same song. | Saya terus mendengarkan lagu yang sama. | သီချင်းတစ်ပုဒ်တည်း ဆက်နားထောင်ခဲ့ပါတယ်။
  stem-dasu:
    means: suddenly start | tiba-tiba mulai | ရုတ်တရက် စ…တယ်
    formation: ます-stem + 出[だ]す | akar ます + 出[だ]す | ます ဖြုတ်ပြီး + 出[だ]す
    explain: This marks a sudden, unplanned start. It is not normally used for requests or your own plans. | Ini menandai awal yang mendadak. Biasanya tidak dipakai untuk permintaan atau rencana sendiri. | မထင်မှတ်ဘဲ ရုတ်တရက် စတာကို ပြပါတယ်။ တောင်းဆိုတာ၊ ကိုယ့်အစီအစဉ်မှာ သုံးလေ့ မရှိပါဘူး။
    mistake:
      wrong: 子供[こども] が 泣[な]いて 出[だ]しました。
      right: 子供[こども] が 泣[な]き出[だ]しました。
      why: 出[だ]す joins the stem. | 出[だ]す disambung pada akar. | 出[だ]す က ကြိယာရင်းနဲ့ ဆက်ပါတယ်။
    neighbour:
      〜始[はじ]める: This suits a planned start too. | Ini cocok juga untuk awal yang direncanakan. | ဒါက စီစဉ်ပြီး စတာမှာလည်း သုံးပါတယ်။
    examples:
      - 花火[はなび] の 音[おと] で 妹[いもうと] が <泣[な]き出[だ]しました>。: The fireworks made my sister burst into tears. | Adik tiba-tiba menangis karena bunyi kembang api. | မီးပန်းသံကြောင့် ညီမလေး ထငိုပါတယ်။
      - 急[きゅう] に 雨[あめ] が <降[ふ]り出[だ]しました>。: It suddenly started to rain. | Tiba-tiba hujan turun. | ရုတ်တရက် မိုးရွာချပါတယ်။
      - 止[と]まって いた 機械[きかい] が <動[うご]き出[だ]しました>。: The idle machine suddenly started moving. | Mesin yang mati tiba-tiba bergerak. | ရပ်နေတဲ့ စက်က ရုတ်တရက် လည်လာပါတယ်။
    exercises:
      - choose:
          彼[かれ] は 急[きゅう] に <笑[わら]い出[だ]しました>。: He suddenly burst out laughing. | Dia tiba-tiba tertawa. | သူ ရုတ်တရက် ထရယ်ပါတယ်။
        wrong:
          笑[わら]い続[つづ]けました: This is “kept laughing”. | Ini “terus tertawa”. | ဒါက “ဆက်ရယ်တယ်” ပါ။
          笑[わら]われました: This is “was laughed at”. | Ini “ditertawakan”. | ဒါက “အရယ်ခံရတယ်” ပါ။
      - choose:
          犬[いぬ] が <走[はし]り>出[だ]しました。: The dog broke into a run. | Anjing itu tiba-tiba berlari. | ခွေးက ထပြေးပါတယ်။
        wrong:
          走[はし]る: Use the stem. | Pakai akarnya. | ကြိယာရင်း သုံးပါ။
          走[はし]って: The て-form makes two separate actions. | Bentuk て menjadikannya dua tindakan. | て ပုံစံဆို အပြုအမူ နှစ်ခု ဖြစ်သွားပါတယ်။
      - type:
          父[ちち] が 急[きゅう] に <怒[おこ]り>出[だ]しました。: Dad suddenly flew into a temper. | Ayah tiba-tiba marah. | အဖေ ရုတ်တရက် စိတ်ဆိုးလာပါတယ်။
        from: 怒[おこ]る
        why: Godan る becomes り. | る godan menjadi り. | godan ရဲ့ る က り ဖြစ်ပါတယ်။
      - order:
          <隣[となり] の / 人[ひと] / が / 歌[うた]い出[だ]しました>。: The person next to me burst into song. | Orang di sebelah tiba-tiba bernyanyi. | ဘေးကလူ ရုတ်တရက် သီချင်း ထဆိုပါတယ်။
  mo-mo:
    means: both … and; neither … nor | baik … maupun | …ရော …ရော
    formation: A + も + B + も | A + も + B + も | A + も + B + も
    explain: Put も after each item, in place of は, が or を. With a negative it means “neither”. | Letakkan も setelah tiap kata, menggantikan は, が, atau を. Dengan negatif artinya keduanya tidak. | は၊ が၊ を နေရာမှာ တစ်ခုစီနောက် も ထည့်ပါ။ အငြင်းနဲ့ဆို နှစ်ခုလုံး မဟုတ်တာပါ။
    mistake:
      wrong: 歌[うた] が も 踊[おど]り が も 好[す]き です。
      right: 歌[うた] も 踊[おど]り も 好[す]き です。
      why: も replaces が. | も menggantikan が. | も က が နေရာ ဝင်ပါတယ်။
    neighbour:
      〜と 〜: This lists without stressing “both”. | Ini menyebut tanpa menekankan “keduanya”. | ဒါက ရိုးရိုး စာရင်းပြတာပါ။
    examples:
      - 大人[おとな] <も> 子供[こども] <も> 参加[さんか]できます。: Both adults and children can take part. | Baik orang dewasa maupun anak-anak boleh ikut. | လူကြီးရော ကလေးရော ပါဝင်နိုင်ပါတယ်။
      - 私[わたし] は お酒[さけ] <も> コーヒー <も> 飲[の]みません。: I drink neither alcohol nor coffee. | Saya tidak minum alkohol maupun kopi. | အရက်ရော ကော်ဖီရော မသောက်ပါဘူး။
      - 祭[まつ]り の 日[ひ] は 電車[でんしゃ] <も> バス <も> 混[こ]みます。: On festival day both trains and buses are crowded. | Pada hari festival kereta maupun bus penuh. | ပွဲနေ့မှာ ရထားရော ကားရော ကျပ်ပါတယ်။
    exercises:
      - choose:
          着物[きもの] も 洋服[ようふく] <も> 好[す]き です。: I like both kimono and Western clothes. | Saya suka kimono maupun pakaian Barat. | ကီမိုနိုရော အနောက်တိုင်းဝတ်စုံရော ကြိုက်ပါတယ်။
        wrong:
          と: The second item needs も too. | Kata kedua juga perlu も. | ဒုတိယတစ်ခုမှာလည်း も လိုပါတယ်။
          や: や needs another noun after it. | や perlu kata benda sesudahnya. | や နောက်မှာ နာမ် လိုပါတယ်။
      - choose:
          お金[かね] も 時間[じかん] も <ありません>。: I have neither money nor time. | Saya tak punya uang maupun waktu. | ပိုက်ဆံရော အချိန်ရော မရှိပါဘူး။
        wrong:
          あります: This is “have both”. | Ini “punya keduanya”. | ဒါက “နှစ်ခုလုံး ရှိတယ်” ပါ။
          いません: いる is for living things. | いる untuk makhluk hidup. | いる က သက်ရှိအတွက်ပါ။
      - order:
          <父[ちち] も / 母[はは] / も / 元気[げんき] です>。: Both my father and my mother are well. | Baik Ayah maupun Ibu sehat. | အဖေရော အမေရော နေကောင်းပါတယ်။
        also: 2314
      - spot:
          ギター も ピアノ <も> 弾[ひ]けます。: I can play both guitar and piano. | Saya bisa main gitar maupun piano. | ဂစ်တာရော စန္ဒရားရော တီးတတ်ပါတယ်။
        error: が も
        why: Drop が before も. | Buang が sebelum も. | も ရှေ့က が ကို ဖြုတ်ပါ။
passages:
  festival-notice:
    title: The summer festival notice | Pengumuman festival musim panas | နွေပွဲတော် ကြေညာချက်
    lines:
      - ¶ 今年[ことし] も 八月[はちがつ] 十日[とおか] に 夏[なつ] の 祭[まつ]り が 行[おこな]われます。: The summer festival will again be held on 10 August. | Tahun ini pun festival musim panas diadakan 10 Agustus. | ဒီနှစ်လည်း ဩဂုတ် ဆယ်ရက်မှာ နွေပွဲတော် ကျင်းပပါမယ်။
      - 町[まち] の 安全[あんぜん] を 祈[いの]る、 歴史[れきし] の 長[なが]い 祭[まつ]り です。: It is an old festival that prays for the town's safety. | Festival bersejarah ini mendoakan keselamatan kota. | မြို့ ဘေးကင်းဖို့ ဆုတောင်းတဲ့ သမိုင်းရှည် ပွဲတော်ပါ။
      - ¶ 踊[おど]り は 六時[ろくじ] から 城[しろ] の 前[まえ] の 広場[ひろば] で、 花火[はなび] は 八時[はちじ] から 川[かわ] で 始[はじ]まります。: Dancing starts at six in the castle square, and fireworks at eight by the river. | Tarian mulai pukul enam di alun-alun kastel, kembang api pukul delapan di sungai. | အကက ခြောက်နာရီမှာ ရဲတိုက်ရှေ့ ရင်ပြင်မှာ၊ မီးပန်းက ရှစ်နာရီမှာ မြစ်မှာ စပါမယ်။
      - 浴衣[ゆかた] で 来[き]た 人[ひと] には、 小[ちい]さな 人形[にんぎょう] の プレゼント が あります。: Those who come in yukata get a small doll. | Yang datang memakai yukata mendapat boneka kecil. | ယူကာတာ ဝတ်လာသူကို အရုပ်လေး လက်ဆောင် ပေးပါမယ်။
      - ¶ 雨[あめ] の 場合[ばあい]、 踊[おど]り も 花火[はなび] も 次[つぎ] の 日[ひ] に なります。: If it rains, both dancing and fireworks move to the next day. | Jika hujan, tarian maupun kembang api pindah ke esoknya. | မိုးရွာရင် အကရော မီးပန်းရော နောက်နေ့ ရွှေ့ပါမယ်။
    questions:
      - ask: Who gets a doll? | Siapa yang mendapat boneka? | ဘယ်သူ အရုပ် ရမလဲ။
        right: 浴衣[ゆかた] を 着[き]て 来[き]た 人[ひと]
        wrong:
          - 踊[おど]り に 参加[さんか]した 人[ひと]
          - 六時[ろくじ] までに 来[き]た 人[ひと]
        evidence: 4
      - ask: What happens if it rains? | Bagaimana jika hujan? | မိုးရွာရင် ဘယ်လို ဖြစ်မလဲ။
        right: Everything moves by a day | Semua mundur sehari | အားလုံး တစ်ရက် ရွှေ့မယ်
        wrong:
          - Only the dancing is held | Hanya tarian diadakan | အကပဲ ကျင်းပမယ်
          - Everything is cancelled | Semua dibatalkan | အားလုံး ဖျက်မယ်
        evidence: 5
  aoki-dances:
    title: Ani's festival diary | Catatan festival Ani | အာနီရဲ့ ပွဲတော် ဒိုင်ယာရီ
    lines:
      - ¶ 今日[きょう]、 さくらホーム の 庭[にわ] で 小[ちい]さな 祭[まつ]り が 開[ひら]かれた。: A small festival was held in the garden of Sakura Home today. | Hari ini festival kecil digelar di halaman Panti Sakura. | ဒီနေ့ ဆာကူရာရိပ်သာ ခြံထဲမှာ ပွဲလေး လုပ်ပါတယ်။
      - 青木[あおき] さん は 「うるさい の は 嫌[きら]い だ」 と 言[い]って、 部屋[へや] に いた。: Mr Aoki said he hated noise and stayed in his room. | Pak Aoki bilang benci keramaian dan tinggal di kamar. | ဦးအာအိုကိက ဆူညံတာ မကြိုက်ဘူးဆိုပြီး အခန်းထဲ နေပါတယ်။
      - ¶ でも、 森[もり] さん が 古[ふる]い 山[やま] の 歌[うた] を 歌[うた]い始[はじ]める と、 とうとう 庭[にわ] に 出[で]て きた。: But when Ms Mori began an old mountain song, he finally came out. | Namun saat Bu Mori mulai menyanyikan lagu gunung lama, akhirnya ia keluar. | ဒါပေမဲ့ ဒေါ်မိုရိ တောင်သီချင်းဟောင်း စဆိုတော့ အဆုံးမှာ ထွက်လာပါတယ်။
      - そして、 車[くるま]いす に 座[すわ]った まま、 手[て] だけ で 踊[おど]り出[だ]した。: Then, still in his wheelchair, he broke into a dance with just his hands. | Lalu, tetap di kursi roda, ia tiba-tiba menari dengan tangan saja. | ပြီးတော့ ဘီးတပ်ကုလားထိုင်ပေါ်ကပဲ လက်ချည်းနဲ့ ရုတ်တရက် စကပါတယ်။
      - まるで 子供[こども] の ような 顔[かお] で、 最後[さいご] まで 踊[おど]り続[つづ]けた。: With a face just like a child's, he kept dancing to the end. | Dengan wajah bagaikan anak kecil, ia terus menari sampai akhir. | ကလေးလို မျက်နှာနဲ့ အဆုံးထိ ဆက်ကပါတယ်။
    questions:
      - ask: What brought Mr Aoki outside? | Apa yang membuat Pak Aoki keluar? | ဦးအာအိုကိ ဘာကြောင့် ထွက်လာတာလဲ။
        right: 山[やま] の 歌[うた]
        wrong:
          - 子供[こども] の 声[こえ]
          - 花火[はなび] の 音[おと]
        evidence: 3
      - ask: How did he dance? | Bagaimana ia menari? | သူ ဘယ်လို ကသလဲ။
        right: 座[すわ]って 踊[おど]った
        wrong:
          - 立[た]って 踊[おど]った
          - 部屋[へや] で 踊[おど]った
        evidence: 4
dialogues:
  borrowed-yukata:
    title: A borrowed yukata | Yukata pinjaman | ငှားဝတ်တဲ့ ယူကာတာ
    scene: home
    lines:
      - (ono) ミン さん、 浴衣[ゆかた] は 着[き]終[お]わりました か。: Min, have you finished putting on the yukata? | Min, sudah selesai memakai yukata? | ကိုမင်းရေ၊ ယူကာတာ ဝတ်ပြီးပြီလား။
      - (min) はい。 着物[きもの] の ような 服[ふく] です が、 軽[かる]い です ね。: Yes. It's like a kimono, but light. | Sudah. Seperti kimono, tapi ringan, ya. | ဟုတ်ကဲ့။ ကီမိုနိုလိုပေမဲ့ ပေါ့တယ်နော်။
      - (ono) 夫[おっと] の 浴衣[ゆかた] です。 三十年[さんじゅうねん] 前[まえ] に 京都[きょうと] で 作[つく]られた んです よ。: It's my husband's. It was made in Kyoto thirty years ago. | Punya suami saya. Dibuat di Kyoto tiga puluh tahun lalu. | ခင်ပွန်းရဲ့ဟာပါ။ လွန်ခဲ့တဲ့ နှစ်သုံးဆယ်က ကျိုတိုမှာ ချုပ်တာလေ။
      - (min) 特別[とくべつ] な 浴衣[ゆかた] です ね。 色[いろ] も 形[かたち] も 美[うつく]しい です。: It's special, then. Both colour and shape are beautiful. | Yukata istimewa, ya. Warna maupun bentuknya indah. | ထူးခြားတာပဲ။ အရောင်ရော ပုံရော လှပါတယ်။
      - (ono) あら、 ちょっと 待[ま]って。 右[みぎ] が 上[うえ] に なって います よ。 左[ひだり] を 上[うえ] に して ください。: Oh, wait. You have the right side on top. Put the left on top. | Lho, tunggu. Sisi kanannya di atas. Yang kiri harus di atas. | အို၊ ခဏ။ ညာဘက်က အပေါ် ရောက်နေတယ်။ ဘယ်ဘက်ကို အပေါ် ထားပါ။
      - (min) えっ、 また 最初[さいしょ] から です か。 花火[はなび] が 始[はじ]まって しまいます！: What, from the beginning again? The fireworks will start! | Hah, dari awal lagi? Kembang apinya keburu mulai! | ဟင်၊ အစက ပြန်စရမှာလား။ မီးပန်း စတော့မယ်။
    questions:
      - ask: Whose yukata is it? | Yukata itu milik siapa? | ဘယ်သူ့ ယူကာတာလဲ။
        right: Mrs Ono's husband's | Suami Bu Ono | ဒေါ်အိုနိုရဲ့ ခင်ပွန်း
        wrong:
          - Mrs Ono's grandson's | Cucu Bu Ono | ဒေါ်အိုနိုရဲ့ မြေး
          - Min's father's | Ayah Min | ကိုမင်းရဲ့ အဖေ
        evidence: 3
      - ask: What must Min do? | Apa yang harus Min lakukan? | ကိုမင်း ဘာလုပ်ရမလဲ။
        right: 左[ひだり] を 上[うえ] に する
        wrong:
          - 右[みぎ] を 上[うえ] に する
          - ほか の 色[いろ] に する
        evidence: 5
  rain-at-the-festival:
    title: Rain at the festival | Hujan di festival | ပွဲတော်မှာ မိုးရွာတယ်
    scene: park
    lines:
      - (emma) 人[ひと] が どんどん 来[く]る ね。 コンサート は どこ で 行[おこな]われる の？: People keep coming. Where's the concert being held? | Orang terus berdatangan. Konsernya diadakan di mana? | လူတွေ တရစပ် လာနေတယ်နော်။ ဖျော်ဖြေပွဲက ဘယ်မှာလဲ။
      - (ken) この 広場[ひろば] です。 あっ、 雨[あめ] が 降[ふ]り出[だ]しました。: In this square. Oh, it's started raining. | Di alun-alun ini. Ah, tiba-tiba hujan. | ဒီရင်ပြင်မှာပါ။ ဟာ၊ မိုးရွာလာပြီ။
      - (emma) 雨[あめ] の 時[とき] は、 会場[かいじょう] が 美術館[びじゅつかん] に 変[か]わる そう よ。: I hear the venue changes to the art museum when it rains. | Katanya kalau hujan tempatnya pindah ke museum seni. | မိုးရွာရင် အနုပညာပြတိုက်ကို ပြောင်းမယ်တဲ့။
      - (ken) 教会[きょうかい] の 隣[となり] です ね。 これ を 食[た]べ終[お]わったら、 行[い]きましょう。: That's next to the church. Let's go when I finish eating this. | Di sebelah gereja, ya. Selesai makan ini, kita ke sana. | ခရစ်ယာန်ကျောင်း ဘေးမှာနော်။ ဒါ စားပြီးရင် သွားရအောင်။
      - (emma) さっき から 食[た]べ続[つづ]けて いる ね。 うどん も アイス も 食[た]べた でしょう。: You've been eating non-stop. You've had both udon and ice cream. | Dari tadi kamu makan terus. Udon dan es krim sudah, kan? | ခုနကတည်းက ဆက်တိုက် စားနေတာပဲ။ ခေါက်ဆွဲရော ရေခဲမုန့်ရော စားပြီးပြီ မဟုတ်လား။
      - (ken) 日本[にほん] の 文化[ぶんか] を 楽[たの]しんで いる んです。: I'm enjoying Japanese culture. | Saya sedang menikmati budaya Jepang. | ဂျပန်ယဉ်ကျေးမှုကို ခံစားနေတာပါ။
    questions:
      - ask: Where will the concert be now? | Konser jadinya di mana? | ဖျော်ဖြေပွဲ အခု ဘယ်မှာ လုပ်မလဲ။
        right: 美術館[びじゅつかん]
        wrong:
          - 広場[ひろば]
          - 教会[きょうかい]
        evidence: 3
      - ask: When does Ken want to go? | Kapan Ken ingin pergi? | ကဲန် ဘယ်အချိန် သွားချင်သလဲ။
        right: 食[た]べて から
        wrong:
          - 雨[あめ] が やんで から
          - アイス を 買[か]って から
        evidence: 4
checked: 後[あと] 上[うえ] 中[じゅう] 前[まえ]
