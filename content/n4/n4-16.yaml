words:
  昔:
    - long ago; the old days | dahulu | ရှေးတုန်းက
    - 昔[むかし]、 ここ に 池[いけ] が ありました。: Long ago there was a pond here. | Dahulu di sini ada kolam. | ရှေးတုန်းက ဒီမှာ ရေကန် ရှိခဲ့ပါတယ်။
  育てる:
    - to raise; to grow | membesarkan; menanam | ပြုစုပျိုးထောင်တယ်
    - 母[はは] は 一人[ひとり] で 子供[こども] を 育[そだ]てました。: My mother raised her children alone. | Ibu membesarkan anak-anaknya sendirian. | အမေက ကလေးတွေကို တစ်ယောက်တည်း ပြုစုပျိုးထောင်ခဲ့ပါတယ်။
  親:
    - parent | orang tua | မိဘ
    - 子供[こども] が 熱[ねつ] を 出[だ]す と、 親[おや] は 心配[しんぱい]します。: When a child has a fever, the parents worry. | Kalau anak demam, orang tua khawatir. | ကလေး ဖျားရင် မိဘက စိတ်ပူပါတယ်။
  自由:
    - free; freedom | bebas; kebebasan | လွတ်လပ်တဲ့
    - この パソコン は 自由[じゆう] に 使[つか]って ください。: Feel free to use this computer. | Silakan pakai komputer ini dengan bebas. | ဒီကွန်ပျူတာကို လွတ်လွတ်လပ်လပ် သုံးပါ။
  頃:
    - time; period | masa; sewaktu | အချိန်တုန်းက
    - 子供[こども] の 頃[ころ]、 よく 川[かわ] で 遊[あそ]びました。: When I was a child I often played in the river. | Sewaktu kecil saya sering bermain di sungai. | ကလေးတုန်းက မြစ်ထဲမှာ ခဏခဏ ဆော့ခဲ့ပါတယ်။
  祖父:
    - my grandfather | kakek saya | ကိုယ့်အဘိုး
    - 祖父[そふ] は 父[ちち] より 三十歳[さんじゅっさい] 上[うえ] です。: My grandfather is thirty years older than my father. | Kakek tiga puluh tahun lebih tua daripada Ayah. | အဘိုးက အဖေ့ထက် အသက် သုံးဆယ် ကြီးပါတယ်။
  思い出す:
    - to recall | teringat | ပြန်သတိရတယ်
    - この 歌[うた] を 聞[き]く と、 国[くに] を 思[おも]い出[だ]します。: This song makes me recall my country. | Mendengar lagu ini, saya teringat tanah air. | ဒီသီချင်း ကြားရင် ကိုယ့်နိုင်ငံကို ပြန်သတိရပါတယ်။
  小学校:
    - primary school | sekolah dasar | မူလတန်းကျောင်း
    - 娘[むすめ] は 六歳[ろくさい] で 小学校[しょうがっこう] に 入[はい]りました。: My daughter started primary school at six. | Putri saya masuk SD pada umur enam tahun. | သမီးက ခြောက်နှစ်မှာ မူလတန်းကျောင်း စတက်ပါတယ်။
  おもちゃ:
    - toy | mainan | ကစားစရာ
    - 息子[むすこ] が おもちゃ の 車[くるま] で 遊[あそ]んで います。: My son is playing with a toy car. | Putra saya sedang bermain mobil mainan. | သားက ကစားစရာ ကားလေးနဲ့ ဆော့နေပါတယ်။
  懐かしい:
    - nostalgic | membangkitkan kenangan | လွမ်းစရာကောင်းတဲ့
    - 昔[むかし] の 写真[しゃしん] です ね。 懐[なつ]かしい です。: An old photo! It takes me back. | Foto lama, ya. Jadi terkenang. | အရင်က ဓာတ်ပုံပဲနော်။ လွမ်းစရာကြီး။
  赤ちゃん:
    - baby | bayi | ကလေးငယ်
    - 先月[せんげつ]、 姉[あね] に 赤[あか]ちゃん が 生[う]まれました。: My sister had a baby last month. | Bulan lalu bayi kakak saya lahir. | ပြီးခဲ့တဲ့လက အစ်မ ကလေး မွေးပါတယ်။
  似る:
    - to resemble | mirip | ဆင်တူတယ်
    - 弟[おとうと] は 声[こえ] が 父[ちち] に 似[に]て います。: My brother's voice resembles our father's. | Suara adik saya mirip Ayah. | မောင်လေးရဲ့ အသံက အဖေ့အသံနဲ့ တူပါတယ်။
  田舎:
    - countryside; home town | pedesaan; kampung | ကျေးလက်; ဇာတိ
    - 東京[とうきょう] より 静[しず]か な 田舎[いなか] に 住[す]みたい です。: I'd rather live in the quiet countryside than in Tokyo. | Saya lebih ingin tinggal di desa yang tenang daripada di Tokyo. | တိုကျိုထက် တိတ်ဆိတ်တဲ့ ကျေးလက်မှာ နေချင်ပါတယ်။
  家事:
    - housework | pekerjaan rumah tangga | အိမ်မှုကိစ္စ
    - 掃除[そうじ] や 洗濯[せんたく] など の 家事[かじ] は 夫[おっと] が します。: My husband does housework like cleaning and washing. | Pekerjaan rumah seperti bersih-bersih dan mencuci dikerjakan suami. | သန့်ရှင်းရေး၊ အဝတ်လျှော် စတဲ့ အိမ်မှုကိစ္စကို ခင်ပွန်းက လုပ်ပါတယ်။
  ちっとも:
    - not a bit (spoken) | sama sekali tidak (lisan) | စိုးစဉ်းမျှ (မ…)
    - この 映画[えいが] は ちっとも 怖[こわ]くない よ。: This film isn't a bit scary. | Film ini sama sekali tidak seram, kok. | ဒီရုပ်ရှင်က နည်းနည်းမှ ကြောက်စရာ မကောင်းပါဘူး။
  祖母:
    - my grandmother | nenek saya | ကိုယ့်အဘွား
    - 母[はは] は この 料理[りょうり] を 祖母[そぼ] に 習[なら]いました。: My mother learnt this dish from my grandmother. | Ibu belajar masakan ini dari Nenek. | အမေက ဒီဟင်းကို အဘွားဆီက သင်ခဲ့ပါတယ်။
  投げる:
    - to throw | melempar | ပစ်တယ်
    - 窓[まど] から ごみ を 投[な]げて は いけません。: You must not throw rubbish out of the window. | Dilarang melempar sampah dari jendela. | ပြတင်းပေါက်ကနေ အမှိုက် မပစ်ရပါဘူး။
  中学校:
    - junior high school | SMP | အလယ်တန်းကျောင်း
    - 中学校[ちゅうがっこう] を 卒業[そつぎょう]して、 高校[こうこう] に 入[はい]りました。: I finished junior high and entered high school. | Saya lulus SMP lalu masuk SMA. | အလယ်တန်းကျောင်း ပြီးတော့ အထက်တန်း တက်ခဲ့ပါတယ်။
  反対:
    - opposition; opposite | menentang; kebalikan | ကန့်ကွက်ခြင်း; ဆန့်ကျင်ဘက်
    - 父[ちち] は 姉[あね] の 結婚[けっこん] に 反対[はんたい]しました。: My father opposed my sister's marriage. | Ayah menentang pernikahan kakak saya. | အဖေက အစ်မ လက်ထပ်တာကို ကန့်ကွက်ခဲ့ပါတယ်။
  わがまま:
    - selfish; wilful | egois; semaunya | တစ်ဇွတ်ထိုး ဆိုးတဲ့
    - 妹[いもうと] は わがまま で、 好[す]き な 物[もの] しか 食[た]べません。: My sister is wilful and eats only what she likes. | Adik saya semaunya, hanya makan yang dia suka. | ညီမလေးက ဆိုးလို့ ကြိုက်တာပဲ စားပါတယ်။
  勝つ:
    - to win | menang | အနိုင်ရတယ်
    - 試合[しあい] に 勝[か]って、 みんな 喜[よろこ]びました。: We won the match and everyone was delighted. | Kami menang pertandingan dan semua gembira. | ပွဲနိုင်လို့ အားလုံး ဝမ်းသာကြပါတယ်။
  思い出:
    - a memory | kenangan | အမှတ်တရ
    - 京都[きょうと] の 旅行[りょこう] は いい 思[おも]い出[で] に なりました。: The Kyoto trip became a happy memory. | Perjalanan ke Kyoto menjadi kenangan indah. | ကျိုတိုခရီးက အမှတ်တရကောင်း ဖြစ်ခဲ့ပါတယ်။
  高校生:
    - high school student | siswa SMA | အထက်တန်းကျောင်းသား
    - 妹[いもうと] は 十七歳[じゅうななさい] の 高校生[こうこうせい] です。: My sister is a high school student of seventeen. | Adik saya siswi SMA berumur tujuh belas tahun. | ညီမလေးက ဆယ့်ခုနစ်နှစ်အရွယ် အထက်တန်းကျောင်းသူပါ။
  飼う:
    - to keep (an animal) | memelihara | (တိရစ္ဆာန်) မွေးတယ်
    - この アパート で ペット を 飼[か]って も いい です か。: May I keep a pet in this flat? | Bolehkah memelihara hewan di apartemen ini? | ဒီတိုက်ခန်းမှာ အိမ်မွေးတိရစ္ဆာန် မွေးလို့ ရလား။
  数学:
    - mathematics | matematika | သင်္ချာ
    - 英語[えいご] は 得意[とくい] です が、 数学[すうがく] は 苦手[にがて] です。: I'm good at English but weak at maths. | Saya pandai bahasa Inggris, tetapi lemah matematika. | အင်္ဂလိပ်စာ တော်ပေမဲ့ သင်္ချာ ညံ့ပါတယ်။
  亡くなる:
    - to pass away | meninggal dunia | ကွယ်လွန်တယ်
    - 祖父[そふ] は 去年[きょねん] 病気[びょうき] で 亡[な]くなりました。: My grandfather passed away from an illness last year. | Kakek meninggal karena sakit tahun lalu. | အဘိုးက မနှစ်က ရောဂါနဲ့ ကွယ်လွန်ခဲ့ပါတယ်။
  教育:
    - education | pendidikan | ပညာရေး
    - 子供[こども] の 教育[きょういく] には お金[かね] が かかります。: Children's education costs money. | Pendidikan anak memerlukan biaya. | ကလေးပညာရေးအတွက် ပိုက်ဆံ ကုန်ပါတယ်။
  水泳:
    - swimming | renang | ရေကူးခြင်း
    - 夏[なつ] は プール で 水泳[すいえい] の 授業[じゅぎょう] が あります。: In summer we have swimming lessons in the pool. | Pada musim panas ada pelajaran renang di kolam. | နွေရာသီမှာ ရေကူးကန်မှာ ရေကူးသင်ခန်းစာ ရှိပါတယ်။
  偉い:
    - admirable; high-ranking | terpuji; berpangkat | ချီးကျူးစရာကောင်းတဲ့; ရာထူးကြီးတဲ့
    - 一人[ひとり] で 片付[かたづ]けた の？ 偉[えら]い ね。: You tidied up by yourself? Well done. | Kamu membereskannya sendiri? Hebat, ya. | တစ်ယောက်တည်း သိမ်းလိုက်တာလား။ တော်လိုက်တာ။
  いとこ:
    - cousin | sepupu | ဝမ်းကွဲမောင်နှမ
    - 彼[かれ] は 母[はは] の 兄[あに] の 息子[むすこ] で、 私[わたし] の いとこ です。: He is my mother's brother's son, my cousin. | Dia putra kakak ibu saya, sepupu saya. | သူက အမေ့အစ်ကိုရဲ့ သား၊ ကျွန်မရဲ့ ဝမ်းကွဲပါ။
  負ける:
    - to lose; to be beaten | kalah | ရှုံးတယ်
    - ゲーム で 弟[おとうと] に 負[ま]けて、 悔[くや]しい です。: I'm annoyed that I lost to my brother at a game. | Saya kesal karena kalah main gim dari adik. | ဂိမ်းမှာ ညီလေးကို ရှုံးလို့ မကျေနပ်ပါဘူး။
  生徒:
    - pupil | murid | ကျောင်းသား (တပည့်)
    - 先生[せんせい] が 生徒[せいと] の 名前[なまえ] を 呼[よ]びました。: The teacher called the pupils' names. | Guru memanggil nama murid-murid. | ဆရာက ကျောင်းသားတွေရဲ့ နာမည်ကို ခေါ်ပါတယ်။
  死ぬ:
    - to die | mati | သေတယ်
    - 飼[か]って いた 鳥[とり] が 死[し]んで、 泣[な]きました。: I cried when my pet bird died. | Saya menangis karena burung peliharaan saya mati. | မွေးထားတဲ့ ငှက် သေလို့ ငိုခဲ့ပါတယ်။
  小説:
    - novel | novel | ဝတ္ထု
    - 図書館[としょかん] で 長[なが]い 小説[しょうせつ] を 借[か]りました。: I borrowed a long novel from the library. | Saya meminjam novel panjang di perpustakaan. | စာကြည့်တိုက်ကနေ ဝတ္ထုရှည် ငှားခဲ့ပါတယ်။
  我慢:
    - putting up with | menahan diri | သည်းခံခြင်း
    - 痛[いた]い 時[とき] は 我慢[がまん]しないで ください。: If it hurts, don't just put up with it. | Kalau sakit, jangan ditahan. | နာရင် အောင့်မခံပါနဲ့။
kanji:
  自:
    - oneself | diri sendiri | မိမိ
    - Draw a <slash> above your <eye> in the mirror to point at <oneself>. | Di cermin, coret <garis miring> di atas <mata> untuk menandai <diri sendiri>. | မှန်ထဲက <မျက်စိ> အပေါ်မှာ <မျဉ်းစောင်း> ခြစ်ပြီး ဒါ <မိမိ> ပဲလို့ မှတ်ပါ။
  思:
    - think | pikir | တွေး
    - With the <rice field> of home on your <heart>, you sit and <think>. | <Sawah> di kampung melekat di <hati>, itulah yang selalu kamu <pikir>. | ရွာက <လယ်> ကို <နှလုံး> ထဲ ထည့်ပြီး ထိုင် <တွေး> နေပါတယ်။
  赤:
    - red | merah | အနီ
    - Dig the <soil> with a <knife> and out come <eight> chillies, all <red>. | Gali <tanah> dengan <pisau>, muncul <delapan> bawang <merah>. | <မြေ> ကို <ဓားမြှောင်> နဲ့ တူးတော့ ကြက်သွန် <ရှစ်> လုံး ထွက်လာတာ အားလုံး <အနီ> ပါ။
  田:
    - rice field | sawah | လယ်
    - Seen from above, two crossing paths cut a <rice field> into four. | Dari atas, dua pematang bersilang membagi empat sebuah <sawah>. | ကန်သင်းနှစ်ခု ဖြတ်ပြီး လေးကွက် ဖြစ်နေတဲ့ <လယ်> ပါ။
  死:
    - die | mati | သေ
    - A <skeleton> holds an empty <spoon> to warn you, eat or <die>. | <Kerangka> memegang <sendok> kosong dan berpesan, makan atau <mati>. | <အရိုးစု> က <ဇွန်း> အလွတ် ကိုင်ပြီး မစားရင် <သေ> မယ်လို့ သတိပေးပါတယ်။
  説:
    - explain | jelaskan | ရှင်းပြ
    - Your <elder brother> comes home with <feelers> and needs many <words> to <explain>. | <Abang> pulang dengan <sungut> di kepala; perlu banyak <kata> untuk dia <jelaskan>. | <အစ်ကို> က <ဦးမှင်> ပေါက်လာလို့ <စကား> အများကြီးနဲ့ <ရှင်းပြ> ရပါတယ်။
  銀:
    - silver | perak | ငွေ
    - The runner-up gives the <gold> a long <stare> and takes the <silver>. | Juara dua melempar <tatapan> ke medali <emas>, lalu menerima <perak>. | ဒုတိယရသူက <ရွှေ> ကို <စိုက်ကြည့်> ပြီး <ငွေ> တံဆိပ် ယူရပါတယ်။
  犬:
    - dog | anjing | ခွေး
    - Something <big> with a <dot> on its ear jumps on you. It is the <dog>. | Yang <besar> dengan <titik> di telinga itu <anjing>. | ကောင် <ကြီး> တစ်ကောင် နားရွက်မှာ <အစက်> ပါတာ <ခွေး> ပါ။
  強:
    - strong | kuat | သန်မာ
    - An <insect> in a <triangle> hat draws a <bow>. It must be <strong>. | <Serangga> bertopi <segitiga> menarik <busur>. Sungguh <kuat>. | <တြိဂံ> ဦးထုပ်နဲ့ <ပိုးကောင်> က <လေး> ကို ဆွဲနိုင်အောင် <သန်မာ> ပါတယ်။
grammar:
  causative-make:
    means: make someone do | menyuruh melakukan | လုပ်ခိုင်းတယ်
    formation: 書[か]く → 書[か]かせる, 食[た]べる → 食[た]べさせる, する → させる, 来[く]る → 来[こ]させる | 書[か]く → 書[か]かせる, 食[た]べる → 食[た]べさせる, する → させる, 来[く]る → 来[こ]させる | 書[か]く → 書[か]かせる, 食[た]べる → 食[た]べさせる, する → させる, 来[く]る → 来[こ]させる
    explain: Replace ない with せる for godan verbs and させる for ichidan verbs. If the verb has an object with を, the person made to act takes に. | Ganti ない dengan せる pada godan dan させる pada ichidan. Jika ada objek dengan を, orang yang disuruh memakai に. | ない နေရာမှာ godan ဆို せる၊ ichidan ဆို させる ထည့်ပါ။ を နဲ့ ကံ ရှိရင် အခိုင်းခံရသူကို に နဲ့ ပြပါတယ်။
    mistake:
      wrong: 子供[こども] を 本[ほん] を 読[よ]ませます。
      right: 子供[こども] に 本[ほん] を 読[よ]ませます。
      why: One verb cannot take を twice. | Satu kata kerja tidak memakai を dua kali. | ကြိယာတစ်ခုမှာ を နှစ်ခါ မသုံးရပါဘူး။
    neighbour:
      〜て もらう: Use this when a senior does something at your request. | Pakai ini jika atasan memenuhi permintaan Anda. | လူကြီးက ကိုယ်တောင်းဆိုတာ လုပ်ပေးရင် ဒါကို သုံးပါ။
    slip: verb-group
    examples:
      - 親[おや] は 子供[こども] に 野菜[やさい] を <食[た]べさせます>。: Parents make their children eat vegetables. | Orang tua menyuruh anaknya makan sayur. | မိဘက ကလေးကို ဟင်းသီးဟင်းရွက် စားခိုင်းပါတယ်။
      - 先生[せんせい] は 学生[がくせい] に 作文[さくぶん] を <書[か]かせました>。: The teacher made the students write an essay. | Guru menyuruh siswa menulis karangan. | ဆရာက ကျောင်းသားတွေကို စာစီစာကုံး ရေးခိုင်းပါတယ်။
      - 息子[むすこ] に 部屋[へや] を <掃除[そうじ]させました>。: I made my son clean his room. | Saya menyuruh putra saya membersihkan kamar. | သားကို အခန်း ရှင်းခိုင်းပါတယ်။
    exercises:
      - choose:
          父[ちち] は 兄[あに] に 車[くるま] を <洗[あら]わせました>。: Dad made my brother wash the car. | Ayah menyuruh Kakak mencuci mobil. | အဖေက အစ်ကို့ကို ကား ဆေးခိုင်းပါတယ်။
        wrong:
          洗[あら]われました: This is the passive. | Ini bentuk pasif. | ဒါက ခံရပုံစံပါ။
          洗[あら]えました: This is “could wash”. | Ini “bisa mencuci”. | ဒါက “ဆေးနိုင်ခဲ့တယ်” ပါ။
      - choose:
          母[はは] は 妹[いもうと] <に> 薬[くすり] を 飲[の]ませました。: Mum made my sister take medicine. | Ibu menyuruh Adik minum obat. | အမေက ညီမလေးကို ဆေး သောက်ခိုင်းပါတယ်။
        wrong:
          を: The medicine already has を. | Obatnya sudah memakai を. | ဆေးမှာ を ပါပြီးသားပါ။
          で: で marks a place or a means. | で menandai tempat atau alat. | で က နေရာ ဒါမှမဟုတ် နည်းလမ်းပြပါ။
      - type:
          弟[おとうと] に 荷物[にもつ] を <持[も]たせました>。: I made my brother carry the bags. | Saya menyuruh Adik membawa barang. | ညီလေးကို ပစ္စည်း သယ်ခိုင်းခဲ့ပါတယ်။
        from: 持[も]つ
        also: もたせた
        why: つ becomes た before せる. | つ menjadi た sebelum せる. | せる ရှေ့မှာ つ က た ဖြစ်ပါတယ်။
      - spot:
          娘[むすめ] に 漢字[かんじ] を <覚[おぼ]えさせます>。: I make my daughter learn kanji. | Saya menyuruh putri saya menghafal kanji. | သမီးကို ခန်းဂျီး ကျက်ခိုင်းပါတယ်။
        error: 覚[おぼ]えせます
        why: Ichidan verbs take させる. | Kata kerja ichidan memakai させる. | ichidan ကြိယာက させる ယူပါတယ်။
  causative-let:
    means: kindly let me do | mengizinkan saya | လုပ်ခွင့်ပေးတယ်
    formation: causative て-form + くれる | bentuk て kausatif + くれる | ခိုင်းပုံစံရဲ့ て ပုံစံ + くれる
    explain: With くれる, the causative means that someone lets you do what you want. The one who allows it is the subject. | Dengan くれる, kausatif berarti seseorang mengizinkan keinginan Anda. Pemberi izin menjadi subjek. | くれる နဲ့ တွဲရင် ကိုယ်လုပ်ချင်တာကို ခွင့်ပြုပေးတာ ဖြစ်ပါတယ်။ ခွင့်ပြုသူက ကတ္တားပါ။
    mistake:
      wrong: 私[わたし] は 弟[おとうと] を 遊[あそ]ばせて くれました。
      right: 私[わたし] は 弟[おとうと] を 遊[あそ]ばせて あげました。
      why: When you give the permission, use あげる. | Jika Anda yang mengizinkan, pakai あげる. | ကိုယ်က ခွင့်ပြုရင် あげる သုံးပါ။
    neighbour:
      〜て くれる: Without the causative, the other person does the action. | Tanpa kausatif, orang lainlah yang melakukannya. | ခိုင်းပုံစံ မပါရင် တစ်ဖက်လူက လုပ်တာပါ။
    examples:
      - 親[おや] は 自由[じゆう] に <遊[あそ]ばせて くれました>。: My parents let me play freely. | Orang tua membiarkan saya bebas bermain. | မိဘတွေက လွတ်လွတ်လပ်လပ် ဆော့ခွင့်ပေးခဲ့ပါတယ်။
      - 祖父[そふ] が カメラ を <使[つか]わせて くれました>。: Grandfather let me use his camera. | Kakek mengizinkan saya memakai kameranya. | အဘိုးက ကင်မရာ သုံးခွင့်ပေးပါတယ်။
      - 母[はは] は バイク に <乗[の]らせて くれません>。: Mum won't let me ride a motorbike. | Ibu tidak mengizinkan saya naik motor. | အမေက ဆိုင်ကယ် စီးခွင့် မပေးပါဘူး။
    exercises:
      - choose:
          父[ちち] が 日本[にほん] へ <行[い]かせて> くれました。: Dad let me go to Japan. | Ayah mengizinkan saya pergi ke Jepang. | အဖေက ဂျပန် သွားခွင့်ပေးပါတယ်။
        wrong:
          行[い]って: Then Dad would be the one who went. | Berarti Ayah yang pergi. | ဒါဆို အဖေက သွားတာ ဖြစ်ပါတယ်။
          行[い]かないで: This is “without going”. | Ini “tanpa pergi”. | ဒါက “မသွားဘဲ” ပါ။
      - choose:
          姉[あね] が 私[わたし] に ピアノ を 弾[ひ]かせて <くれました>。: My sister let me play her piano. | Kakak mengizinkan saya bermain pianonya. | အစ်မက ကျွန်မကို စန္ဒရား တီးခွင့်ပေးပါတယ်။
        wrong:
          あげました: あげる never points at me. | あげる tidak mengarah ke saya. | あげる ကို ကိုယ့်ဘက် မသုံးပါဘူး။
          もらいました: Then my sister would get the favour. | Berarti Kakak yang menerima kebaikan. | ဒါဆို အစ်မက ရသူ ဖြစ်ပါတယ်။
      - type:
          先輩[せんぱい] が 早[はや]く <帰[かえ]らせて> くれました。: My senior let me go home early. | Senior mengizinkan saya pulang cepat. | စီနီယာက စောစော ပြန်ခွင့်ပေးပါတယ်။
        from: 帰[かえ]る
        why: 帰[かえ]る is godan, so る becomes らせて. | 帰[かえ]る itu godan, jadi る menjadi らせて. | 帰[かえ]る က godan မို့ らせて ဖြစ်ပါတယ်။
      - order:
          母[はは] が <好[す]き な / 服[ふく] を / 選[えら]ばせて / くれました>。: Mum let me choose the clothes I liked. | Ibu membiarkan saya memilih baju yang saya suka. | အမေက ကြိုက်တဲ့ အဝတ် ရွေးခွင့်ပေးပါတယ်။
  sasete-kudasai:
    means: please let me | izinkan saya | လုပ်ခွင့်ပြုပါ
    formation: causative て-form + ください | bentuk て kausatif + ください | ခိုင်းပုံစံရဲ့ て ပုံစံ + ください
    explain: This asks for permission or offers to take on a job. The speaker is the one who will act. | Pola ini meminta izin atau menawarkan diri. Pembicaralah yang akan melakukannya. | ခွင့်တောင်းတာ၊ ကိုယ်လုပ်ပါရစေလို့ ကမ်းလှမ်းတာပါ။ လုပ်မယ့်သူက ပြောသူပါ။
    mistake:
      wrong: 私[わたし] に 手伝[てつだ]って ください。
      right: 私[わたし] に 手伝[てつだ]わせて ください。
      why: To offer your own help you need the causative. | Untuk menawarkan bantuan sendiri perlu kausatif. | ကိုယ်က ကူညီချင်ရင် ခိုင်းပုံစံ လိုပါတယ်။
    neighbour:
      〜て ください: This asks the listener to act. | Ini meminta lawan bicara bertindak. | ဒါက နားထောင်သူကို လုပ်ခိုင်းတာပါ။
    examples:
      - 熱[ねつ] が ある ので、 <休[やす]ませて ください>。: I have a fever, so please let me take the day off. | Saya demam, izinkan saya libur. | ဖျားနေလို့ နားခွင့်ပြုပါ။
      - その 仕事[しごと] は 私[わたし] に <やらせて ください>。: Please let me do that job. | Izinkan saya mengerjakan tugas itu. | အဲဒီအလုပ်ကို ကျွန်တော် လုပ်ပါရစေ။
      - 少[すこ]し <考[かんが]えさせて ください>。: Let me think a little. | Izinkan saya berpikir sebentar. | နည်းနည်း စဉ်းစားပါရစေ။
    exercises:
      - choose:
          今日[きょう] は <払[はら]わせて> ください。: Please let me pay today. | Hari ini biar saya yang bayar. | ဒီနေ့ ကျွန်တော် ရှင်းပါရစေ။
        wrong:
          払[はら]って: This tells the listener to pay. | Ini menyuruh lawan bicara membayar. | ဒါက တစ်ဖက်လူကို ရှင်းခိုင်းတာပါ။
          払[はら]われて: This is the passive. | Ini bentuk pasif. | ဒါက ခံရပုံစံပါ။
      - choose:
          ここ で <待[ま]たせて> ください。: Please let me wait here. | Izinkan saya menunggu di sini. | ဒီမှာ စောင့်ပါရစေ။
        wrong:
          待[ま]って: This tells the listener to wait. | Ini menyuruh lawan bicara menunggu. | ဒါက တစ်ဖက်လူကို စောင့်ခိုင်းတာပါ။
          待[ま]たないで: This is “don't wait”. | Ini “jangan menunggu”. | ဒါက “မစောင့်ပါနဲ့” ပါ။
      - type:
          庭[にわ] の 写真[しゃしん] を <撮[と]らせて> ください。: Please let me photograph the garden. | Izinkan saya memotret tamannya. | ပန်းခြံကို ဓာတ်ပုံ ရိုက်ပါရစေ။
        from: 撮[と]る
        why: Godan る becomes らせて. | る godan menjadi らせて. | godan ရဲ့ る က らせて ဖြစ်ပါတယ်။
      - order:
          <昔[むかし] の / 話[はなし] を / 聞[き]かせて / ください>。: Please let me hear about the old days. | Izinkan saya mendengar cerita masa lalu. | အရင်က အကြောင်း နားထောင်ပါရစေ။
  causative-passive:
    means: be made to do | disuruh; dipaksa | အခိုင်းခံရတယ်
    formation: 食[た]べさせる → 食[た]べさせられる, 待[ま]たせる → 待[ま]たせられる・待[ま]たされる | 食[た]べさせる → 食[た]べさせられる, 待[ま]たせる → 待[ま]たせられる・待[ま]たされる | 食[た]べさせる → 食[た]べさせられる, 待[ま]たせる → 待[ま]たせられる・待[ま]たされる
    explain: You did it against your will, and the person who made you takes に. Godan verbs usually shorten せられる to される, except those ending in す. | Anda melakukannya dengan terpaksa; yang menyuruh memakai に. Godan biasanya menyingkat せられる menjadi される, kecuali yang berakhiran す. | မလုပ်ချင်ဘဲ လုပ်ရတာပါ၊ ခိုင်းသူကို に နဲ့ ပြပါတယ်။ す နဲ့ မဆုံးတဲ့ godan တွေမှာ せられる ကို される လို့ ချုံ့လေ့ရှိပါတယ်။
    mistake:
      wrong: 野菜[やさい] を 食[た]べさされました。
      right: 野菜[やさい] を 食[た]べさせられました。
      why: Ichidan verbs have no short form. | Ichidan tidak punya bentuk singkat. | ichidan မှာ အတိုပုံစံ မရှိပါဘူး။
    neighbour:
      〜させて くれる: Here you wanted to do it. | Di sini Anda memang ingin melakukannya. | ဒီမှာတော့ ကိုယ်က လုပ်ချင်တာပါ။
    examples:
      - 母[はは] に 毎日[まいにち] ピアノ を <練習[れんしゅう]させられました>。: Mum made me practise the piano daily. | Saya dipaksa Ibu berlatih piano tiap hari. | နေ့တိုင်း စန္ဒရားကျင့်ဖို့ အမေ့အခိုင်း ခံခဲ့ရပါတယ်။
      - 病院[びょういん] で 二時間[にじかん] も <待[ま]たされました>。: I was kept waiting two whole hours at the hospital. | Saya dibuat menunggu sampai dua jam di rumah sakit. | ဆေးရုံမှာ နှစ်နာရီတောင် အစောင့်ခိုင်းခံရပါတယ်။
      - 嫌[きら]い な にんじん を <食[た]べさせられました>。: I was made to eat carrots, which I hate. | Saya dipaksa makan wortel yang saya benci. | မကြိုက်တဲ့ မုန်လာဥနီကို အစားခိုင်းခံရပါတယ်။
    exercises:
      - choose:
          私[わたし] は 先輩[せんぱい] に <歌[うた]わされました>。: I was made to sing by my senior. | Saya dipaksa menyanyi oleh senior. | စီနီယာ ခိုင်းလို့ သီချင်း ဆိုခဲ့ရပါတယ်။
        wrong:
          歌[うた]わせました: Then I made my senior sing. | Berarti saya yang menyuruh. | ဒါဆို ကိုယ်က ခိုင်းတာပါ။
          歌[うた]いました: This has no sense of being forced. | Tidak ada makna dipaksa. | အခိုင်းခံရတဲ့ သဘော မပါပါဘူး။
      - choose:
          父[ちち] <に> 庭[にわ] を 掃除[そうじ]させられました。: I was made to clean the garden by Dad. | Saya disuruh Ayah membersihkan halaman. | အဖေ ခိုင်းလို့ ခြံ ရှင်းခဲ့ရပါတယ်။
        wrong:
          が: Then Dad was the one forced. | Berarti Ayah yang dipaksa. | ဒါဆို အဖေက အခိုင်းခံရတာပါ။
          を: The one who forces you takes に. | Yang memaksa memakai に. | ခိုင်းသူက に ယူပါတယ်။
      - type:
          親[おや] に サッカー を <やめさせられました>。: I was made to quit football by my parents. | Saya dipaksa orang tua berhenti sepak bola. | မိဘ ခိုင်းလို့ ဘောလုံးကန်တာ ရပ်ခဲ့ရပါတယ်။
        from: やめる
        also: やめさせられた
        why: Ichidan る becomes させられる. | る ichidan menjadi させられる. | ichidan ရဲ့ る က させられる ဖြစ်ပါတယ်။
      - spot:
          みんな の 前[まえ] で <話[はな]させられました>。: I was made to speak in front of everyone. | Saya dipaksa berbicara di depan semua orang. | အားလုံးရှေ့မှာ အပြောခိုင်းခံရပါတယ်။
        error: 話[はな]さされました
        why: Verbs ending in す keep the long form. | Akhiran す tetap memakai bentuk panjang. | す နဲ့ ဆုံးရင် အရှည်ပုံစံပဲ သုံးပါတယ်။
  nothing-but-bakari:
    means: nothing but | melulu | …ချည်းပဲ
    formation: noun + ばかり, て-form + ばかり いる | kata benda + ばかり, bentuk て + ばかり いる | နာမ် + ばかり, て ပုံစံ + ばかり いる
    explain: ばかり says there is too much of one thing, often as a complaint. It usually replaces を or が. | ばかり menyatakan satu hal terlalu banyak, sering sebagai keluhan. Biasanya menggantikan を atau が. | တစ်မျိုးတည်း များလွန်းတာကို ညည်းပြောတာပါ။ を၊ が နေရာမှာ ဝင်လေ့ရှိပါတယ်။
    mistake:
      wrong: 弟[おとうと] は 遊[あそ]び ばかり います。
      right: 弟[おとうと] は 遊[あそ]んで ばかり います。
      why: Use the て-form before ばかり いる. | Pakai bentuk て sebelum ばかり いる. | ばかり いる ရှေ့မှာ て ပုံစံ သုံးပါ။
    neighbour:
      〜た ばかり: After the た-form it means “have just”. | Setelah bentuk た artinya “baru saja”. | た ပုံစံနောက်မှာ “ခါစ” ပါ။
    examples:
      - 子供[こども] の 頃[ころ] は 漫画[まんが] <ばかり> 読[よ]んで いました。: As a child I read nothing but comics. | Waktu kecil saya membaca komik melulu. | ငယ်ငယ်က ကာတွန်းချည်းပဲ ဖတ်ခဲ့ပါတယ်။
      - 赤[あか]ちゃん は <寝[ね]て ばかり> います。: The baby does nothing but sleep. | Bayinya tidur melulu. | ကလေးက အိပ်ပဲ အိပ်နေပါတယ်။
      - 今週[こんしゅう] は 雨[あめ] <ばかり> です ね。: Nothing but rain this week. | Minggu ini hujan melulu, ya. | ဒီအပတ် မိုးချည်းပဲနော်။
    exercises:
      - choose:
          息子[むすこ] は お菓子[かし] <ばかり> 食[た]べます。: My son eats nothing but sweets. | Putra saya makan kue melulu. | သားက မုန့်ချည်းပဲ စားပါတယ်။
        wrong:
          しか: しか needs a negative verb. | しか perlu kata kerja negatif. | しか က အငြင်းကြိယာ လိုပါတယ်။
          も: This is “sweets too”. | Ini “kue juga”. | ဒါက “မုန့်လည်း” ပါ။
      - choose:
          妹[いもうと] は <泣[な]いて> ばかり います。: My sister does nothing but cry. | Adik saya menangis melulu. | ညီမလေးက ငိုပဲ ငိုနေပါတယ်။
        wrong:
          泣[な]いた: た ばかり is “have just”. | た ばかり berarti “baru saja”. | た ばかり က “ခါစ” ပါ။
          泣[な]きます: ばかり いる follows the て-form. | ばかり いる mengikuti bentuk て. | ばかり いる က て ပုံစံနောက် လိုက်ပါတယ်။
      - type:
          兄[あに] は テレビ を <見[み]て> ばかり います。: My brother does nothing but watch TV. | Kakak menonton TV melulu. | အစ်ကိုက တီဗီပဲ ကြည့်နေပါတယ်။
        from: 見[み]る
        why: The pattern needs the て-form. | Pola ini perlu bentuk て. | ဒီပုံစံမှာ て ပုံစံ လိုပါတယ်။
      - order:
          彼[かれ] は <ゲーム / ばかり / して / います>。: He plays nothing but games. | Dia main gim melulu. | သူက ဂိမ်းချည်းပဲ ဆော့နေပါတယ်။
        also: 1324
  ba-yokatta:
    means: I wish I had | seharusnya tadi | …ခဲ့ရင် ကောင်းသား
    formation: ば-form + よかった | bentuk ば + よかった | ば ပုံစံ + よかった
    explain: This regrets something you did not do. To regret something you did, use なければ よかった. | Pola ini menyesali yang tidak dilakukan. Untuk yang telanjur dilakukan, pakai なければ よかった. | မလုပ်ခဲ့တာကို နောင်တရတာပါ။ လုပ်မိတာကို နောင်တရရင် なければ よかった သုံးပါ။
    mistake:
      wrong: 昨日[きのう] 行[い]きれば よかった。
      right: 昨日[きのう] 行[い]けば よかった。
      why: Godan く becomes けば. | く godan menjadi けば. | godan ရဲ့ く က けば ဖြစ်ပါတယ်။
    neighbour:
      〜て よかった: You did it and are glad. | Anda melakukannya dan bersyukur. | လုပ်ခဲ့လို့ ဝမ်းသာတာပါ။
    examples:
      - 祖父[そふ] と もっと <話[はな]せば よかった>。: I wish I had talked more with Grandfather. | Seharusnya dulu saya lebih banyak mengobrol dengan Kakek. | အဘိုးနဲ့ ပိုစကားပြောခဲ့ရင် ကောင်းသား။
      - あんな こと を <言[い]わなければ よかった>。: I wish I hadn't said that. | Seharusnya saya tidak berkata begitu. | အဲဒီလို မပြောခဲ့ရင် ကောင်းသား။
      - 寒[さむ]い。 上着[うわぎ] を <着[き]れば よかった>。: It's cold. I should have worn a jacket. | Dingin. Seharusnya tadi pakai jaket. | အေးလိုက်တာ။ အပေါ်အင်္ကျီ ဝတ်ခဲ့ရင် ကောင်းသား။
    exercises:
      - choose:
          ホテル を <予約[よやく]すれば> よかった。: I wish I had booked a hotel. | Seharusnya saya memesan hotel. | ဟိုတယ် ကြိုမှာခဲ့ရင် ကောင်းသား။
        wrong:
          予約[よやく]して: This is “I'm glad I booked”. | Ini “untung sudah memesan”. | ဒါက “မှာထားလို့ တော်သေးတယ်” ပါ။
          予約[よやく]しなければ: This regrets booking. | Ini menyesal telah memesan. | ဒါက မှာမိတာကို နောင်တရတာပါ။
      - choose:
          この おもちゃ は <買[か]わなければ> よかった。: I wish I hadn't bought this toy. | Seharusnya mainan ini tidak saya beli. | ဒီကစားစရာကို မဝယ်ခဲ့ရင် ကောင်းသား။
        wrong:
          買[か]えば: This regrets not buying. | Ini menyesal tidak membeli. | ဒါက မဝယ်ခဲ့တာကို နောင်တရတာပါ။
          買[か]わなくて: This is “I'm glad I didn't buy”. | Ini “untung tidak membeli”. | ဒါက “မဝယ်မိလို့ တော်သေးတယ်” ပါ။
      - type:
          もっと 早[はや]く <起[お]きれば> よかった。: I wish I had got up earlier. | Seharusnya saya bangun lebih pagi. | ပိုစောစော ထခဲ့ရင် ကောင်းသား။
        from: 起[お]きる
        also: おきたら おきていれば
        why: る becomes れば. | る menjadi れば. | る က れば ဖြစ်ပါတယ်။
      - order:
          <親[おや] の / 話[はなし] を / 聞[き]けば / よかった>。: I wish I had listened to my parents. | Seharusnya saya mendengarkan kata orang tua. | မိဘစကား နားထောင်ခဲ့ရင် ကောင်းသား။
  zu-ni:
    means: without doing | tanpa melakukan | မ…ဘဲ
    formation: ない-form without ない + ず に; する → せず に | bentuk ない tanpa ない + ず に; する → せず に | ない ဖြုတ်ပြီး + ず に; する → せず に
    explain: This means the same as ないで and is common in writing. The only irregular form to learn is せず に. | Artinya sama dengan ないで dan lazim dalam tulisan. Bentuk khusus yang perlu dihafal hanya せず に. | ないで နဲ့ အဓိပ္ပာယ်တူပြီး အရေးမှာ အသုံးများပါတယ်။ せず に ကိုပဲ သီးသန့် မှတ်ပါ။
    mistake:
      wrong: 勉強[べんきょう]しず に 寝[ね]ました。
      right: 勉強[べんきょう]せず に 寝[ね]ました。
      why: する becomes せず. | する menjadi せず. | する က せず ဖြစ်ပါတယ်။
    neighbour:
      〜ないで: This is more usual in conversation. | Ini lebih lazim dalam percakapan. | ဒါက အပြောမှာ ပိုသုံးပါတယ်။
    examples:
      - 祖父[そふ] は 一日[いちにち] も <休[やす]まず に> 働[はたら]きました。: Grandfather worked without a single day off. | Kakek bekerja tanpa libur sehari pun. | အဘိုးက တစ်ရက်မှ မနားဘဲ အလုပ်လုပ်ခဲ့ပါတယ်။
      - 親[おや] に <相談[そうだん]せず に> 決[き]めました。: I decided without consulting my parents. | Saya memutuskan tanpa berunding dengan orang tua. | မိဘနဲ့ မတိုင်ပင်ဘဲ ဆုံးဖြတ်ခဲ့ပါတယ်။
      - 何[なに] も <食[た]べず に> 出[で]かけました。: I went out without eating anything. | Saya pergi tanpa makan apa pun. | ဘာမှ မစားဘဲ အပြင်ထွက်ခဲ့ပါတယ်။
    exercises:
      - choose:
          辞書[じしょ] を <使[つか]わず> に 読[よ]みました。: I read it without using a dictionary. | Saya membacanya tanpa memakai kamus. | အဘိဓာန် မသုံးဘဲ ဖတ်ခဲ့ပါတယ်။
        wrong:
          使[つか]って: This is “using”. | Ini “dengan memakai”. | ဒါက “သုံးပြီး” ပါ။
          使[つか]わない: ない takes で, not に. | ない memakai で, bukan に. | ない နောက်မှာ で လိုက်ရပါတယ်။
      - choose:
          電気[でんき] を 消[け]さず <に> 寝[ね]ました。: I slept without turning off the light. | Saya tidur tanpa mematikan lampu. | မီးမပိတ်ဘဲ အိပ်ခဲ့ပါတယ်။
        wrong:
          で: で follows ない, not ず. | で mengikuti ない, bukan ず. | で က ない နောက်မှာပဲ လိုက်ပါတယ်။
          を: を follows an object. | を mengikuti objek. | を က ကံနောက်မှာ လိုက်ပါတယ်။
      - type:
          <連絡[れんらく]せず> に 休[やす]んで は いけません。: You must not be absent without getting in touch. | Tidak boleh absen tanpa memberi kabar. | အကြောင်းမကြားဘဲ မနားရပါဘူး။
        from: 連絡[れんらく]する
        why: する changes to せず. | する berubah menjadi せず. | する က せず ပြောင်းပါတယ်။
      - spot:
          彼[かれ] は 何[なに] も <言[い]わず> に 帰[かえ]りました。: He left without saying anything. | Dia pulang tanpa berkata apa pun. | သူ ဘာမှ မပြောဘဲ ပြန်သွားပါတယ်။
        error: 言[い]いず
        why: Start from 言[い]わない. | Mulailah dari 言[い]わない. | 言[い]わない ကနေ ပြောင်းပါ။
passages:
  grandmothers-kitchen:
    title: Grandmother's kitchen | Dapur Nenek | အဘွားရဲ့ မီးဖိုချောင်
    lines:
      - ¶ 私[わたし] は 小学校[しょうがっこう] を 出[で]る まで、 田舎[いなか] の 祖母[そぼ] に 育[そだ]てられた。: Until I left primary school I was raised by my grandmother in the country. | Sampai lulus SD saya dibesarkan Nenek di desa. | မူလတန်း ပြီးတဲ့အထိ ရွာက အဘွားက ကျွန်တော့်ကို ပြုစုခဲ့ပါတယ်။
      - いとこ は 外[そと] で 遊[あそ]んで いる のに、 私[わたし] は 毎日[まいにち] 玉[たま]ねぎ ばかり 切[き]らされた。: While my cousins played outside, I was made to cut nothing but onions every day. | Sepupu bermain di luar, tetapi saya tiap hari disuruh memotong bawang melulu. | ဝမ်းကွဲတွေ အပြင်မှာ ဆော့နေပေမဲ့ ကျွန်တော်က နေ့တိုင်း ကြက်သွန်ချည်း လှီးခဲ့ရပါတယ်။
      - ちっとも 楽[たの]しくなかった。: It was no fun at all. | Sama sekali tidak menyenangkan. | နည်းနည်းမှ မပျော်ခဲ့ပါဘူး။
      - ¶ 十歳[じゅっさい] の 時[とき]、 祖母[そぼ] が 初[はじ]めて スープ を 作[つく]らせて くれた。: When I was ten she let me make the soup for the first time. | Saat saya sepuluh tahun, Nenek pertama kali mengizinkan saya membuat sup. | ဆယ်နှစ်သားမှာ အဘွားက ပထမဆုံး ဟင်းချို ချက်ခွင့်ပေးပါတယ်။
      - しょっぱかった が、 祖母[そぼ] は 残[のこ]さず に 飲[の]んで くれた。: It was salty, but she drank it without leaving a drop. | Supnya asin, tetapi Nenek menghabiskannya tanpa sisa. | ငန်ပေမဲ့ အဘွားက မချန်ဘဲ သောက်ပေးပါတယ်။
      - ¶ 祖母[そぼ] は 私[わたし] が 高校生[こうこうせい] の 時[とき] に 亡[な]くなった。: She passed away when I was in high school. | Nenek meninggal saat saya SMA. | ကျွန်တော် အထက်တန်းတုန်းက အဘွား ကွယ်လွန်ပါတယ်။
      - もっと 料理[りょうり] を 習[なら]えば よかった と 思[おも]う。: I wish I had learnt more cooking from her. | Seharusnya saya belajar masak lebih banyak. | ဟင်းချက်တာ ပိုသင်ခဲ့ရင် ကောင်းသားလို့ တွေးမိပါတယ်။
    questions:
      - ask: What did Grandmother do about the soup? | Apa yang Nenek lakukan dengan sup itu? | ဟင်းချိုကို အဘွား ဘာလုပ်သလဲ။
        right: 全部[ぜんぶ] 飲[の]んだ
        wrong:
          - 半分[はんぶん] 残[のこ]した
          - 塩[しお] を 足[た]した
        evidence: 5
      - ask: What does the writer regret? | Apa yang disesali penulis? | စာရေးသူ ဘာကို နောင်တရသလဲ။
        right: Not learning more dishes | Kurang belajar memasak | ဟင်းချက် ပိုမသင်ခဲ့တာ
        wrong:
          - Not playing with cousins | Tidak bermain dengan sepupu | ဝမ်းကွဲတွေနဲ့ မဆော့ခဲ့တာ
          - Making the soup salty | Membuat sup keasinan | ဟင်းချို ငန်သွားတာ
        evidence: 7
  emmas-dog:
    title: The dog and the promise | Anjing dan janji | ခွေးလေးနဲ့ ကတိ
    lines:
      - ¶ 中学校[ちゅうがっこう] の 頃[ころ]、 公園[こうえん] で 小[ちい]さい 犬[いぬ] を 拾[ひろ]いました。: In junior high I found a little dog in the park. | Semasa SMP saya memungut anjing kecil di taman. | အလယ်တန်းတုန်းက ပန်းခြံမှာ ခွေးလေးတစ်ကောင် ကောက်ရပါတယ်။
      - 「飼[か]わせて ください」 と 頼[たの]みました が、 母[はは] は 反対[はんたい]しました。: I begged to keep it, but my mother was against it. | Saya minta izin memeliharanya, tetapi Ibu menentang. | မွေးခွင့်တောင်းပေမဲ့ အမေက ကန့်ကွက်ပါတယ်။
      - 父[ちち] は 「数学[すうがく] で 百点[ひゃくてん] を 取[と]ったら いい よ」 と 言[い]いました。: My father said I could if I got full marks in maths. | Ayah bilang boleh kalau nilai matematika saya seratus. | အဖေက သင်္ချာ အမှတ်တစ်ရာ ရရင် ရတယ်လို့ ပြောပါတယ်။
      - ¶ 私[わたし] は 好[す]き な 小説[しょうせつ] も 読[よ]まず に 勉強[べんきょう]しました。: I studied without even reading my beloved novels. | Saya belajar tanpa membaca novel kesukaan sekalipun. | ကြိုက်တဲ့ ဝတ္ထုတောင် မဖတ်ဘဲ စာကျက်ပါတယ်။
      - 二点[にてん] 足[た]りませんでした が、 もう 母[はは] が 犬[いぬ] に 名前[なまえ] を つけて いました。: I was two marks short, but my mother had already named the dog. | Nilai saya kurang dua, tetapi Ibu sudah menamai anjing itu. | နှစ်မှတ် လိုပေမဲ့ အမေက ခွေးကို နာမည် ပေးပြီးနေပါပြီ။
      - 今[いま] は 懐[なつ]かしい 思[おも]い出[で] です。: Now it is a fond memory. | Kini itu kenangan manis. | အခုတော့ လွမ်းစရာ အမှတ်တရပါ။
    questions:
      - ask: What was the father's condition? | Apa syarat dari Ayah? | အဖေ့ရဲ့ စည်းကမ်းချက်က ဘာလဲ။
        right: テスト で 百点[ひゃくてん] を 取[と]る
        wrong:
          - 小説[しょうせつ] を 読[よ]まない
          - 毎日[まいにち] 公園[こうえん] を 散歩[さんぽ]する
        evidence: 3
      - ask: Who named the dog? | Siapa yang menamai anjing itu? | ခွေးကို ဘယ်သူ နာမည်ပေးသလဲ။
        right: 母[はは]
        wrong:
          - 父[ちち]
          - 私[わたし]
        evidence: 5
dialogues:
  aokis-photo:
    title: An old photograph | Foto lama | ဓာတ်ပုံဟောင်း
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 昔[むかし] の 写真[しゃしん] です か。: Is that an old photo, Mr Aoki? | Pak Aoki, itu foto lama? | ဦးအာအိုကိ၊ အရင်က ဓာတ်ပုံလား။
      - (aoki) うん。 小学校[しょうがっこう] の 頃[ころ] だ。 懐[なつ]かしい なあ。: Yes, from primary school. It takes me back. | Ya, waktu SD. Jadi terkenang. | အင်း။ မူလတန်းတုန်းကပေါ့။ လွမ်းလိုက်တာ။
      - (ani) その 頃[ころ] から 山[やま] が 好[す]き だった んです か。: Did you love mountains even then? | Sejak itu sudah suka gunung? | အဲဒီတုန်းကတည်းက တောင်ကို ကြိုက်တာလား။
      - (aoki) ちっとも。 父[ちち] に 重[おも]い 水[みず] を 運[はこ]ばされて、 泣[な]いて ばかり いた よ。: Not a bit. Father made me carry heavy water and I did nothing but cry. | Sama sekali tidak. Disuruh Ayah mengangkut air yang berat, saya menangis melulu. | လုံးဝ မကြိုက်ဘူး။ အဖေက ရေအလေးကြီး သယ်ခိုင်းလို့ ငိုပဲ ငိုနေတာ။
      - (ani) じゃあ、 どうして 好[す]き に なった んです か。: Then why did you come to like them? | Lalu kenapa jadi suka? | ဒါဆို ဘာလို့ ကြိုက်သွားတာလဲ။
      - (aoki) 上[うえ] に 着[つ]く と、 父[ちち] が チョコレート を 食[た]べさせて くれた んだ。: At the top, he'd let me eat chocolate. | Sampai di atas, Ayah membolehkan saya makan cokelat. | အပေါ်ရောက်ရင် အဖေက ချောကလက် စားခွင့်ပေးတာလေ။
      - (ani) じゃあ、 今日[きょう] の 散歩[さんぽ] にも 持[も]っていきましょう。: Then let's take some on today's walk too. | Kalau begitu, kita bawa juga saat jalan-jalan hari ini. | ဒါဆို ဒီနေ့ လမ်းလျှောက်ရင်လည်း ယူသွားကြရအောင်။
    questions:
      - ask: Why did young Aoki cry? | Mengapa Aoki kecil menangis? | အာအိုကိ ငယ်ငယ်က ဘာလို့ ငိုတာလဲ။
        right: 荷物[にもつ] が 重[おも]かった から
        wrong:
          - 水[みず] が 飲[の]めなかった から
          - 学校[がっこう] が 嫌[きら]い だった から
        evidence: 4
      - ask: What will they take on the walk? | Apa yang akan dibawa saat jalan-jalan? | လမ်းလျှောက်ရင် ဘာယူသွားမလဲ။
        right: チョコレート
        wrong:
          - 昔[むかし] の 写真[しゃしん]
          - 冷[つめ]たい 水[みず]
        evidence: 6
  kens-swimming:
    title: Just like his grandfather | Mirip kakeknya | အဘိုးနဲ့ တူတယ်
    scene: home
    lines:
      - (ken) 僕[ぼく]、 小[ちい]さい 頃[ころ]、 どんな 子供[こども] だった？: What was I like as a child? | Waktu kecil aku anak yang bagaimana? | ကျွန်တော် ငယ်ငယ်က ဘယ်လိုကလေးလဲ။
      - (ono) わがまま だった よ。 ゲーム で 負[ま]ける と、 おもちゃ を 投[な]げて ね。: Wilful. When you lost a game you threw your toys. | Semaunya. Kalau kalah main, mainan kamu lempar. | ဆိုးတာပေါ့။ ဂိမ်းရှုံးရင် ကစားစရာတွေ ပစ်တာလေ။
      - (ken) でも、 水泳[すいえい] は 休[やす]まず に 通[かよ]った よね。: But I never missed swimming, did I? | Tapi les renang tak pernah bolos, kan? | ဒါပေမဲ့ ရေကူးတော့ မပျက်ဘဲ သွားတယ်နော်။
      - (ono) 私[わたし] が 毎週[まいしゅう] 起[お]こして、 行[い]かせた の。: I woke you and made you go every week. | Nenek yang tiap minggu membangunkan dan menyuruhmu pergi. | အဘွားက အပတ်တိုင်း နှိုးပြီး သွားခိုင်းတာ။
      - (ken) 聞[き]かなければ よかった。 あ、 アルバイト に 遅[おく]れる！ 車[くるま] を 使[つか]わせて ください！: I wish I hadn't asked. Oh, I'll be late for work! Please let me use the car! | Seharusnya tidak kutanya. Ah, telat kerja! Izinkan aku pakai mobil! | မမေးခဲ့ရင် ကောင်းသား။ ဟာ၊ အလုပ် နောက်ကျတော့မယ်။ ကား သုံးပါရစေ။
      - (ono) だめ。 走[はし]りなさい。 本当[ほんとう] に おじいさん に 似[に]て いる ね。: No. Run. You really do take after your grandfather. | Tidak. Lari sana. Kamu benar-benar mirip kakekmu. | မရဘူး။ ပြေးသွား။ တကယ် အဘိုးနဲ့ တူတာပဲ။
    questions:
      - ask: Why did Ken never miss swimming? | Mengapa Ken tak pernah bolos renang? | ကဲန် ဘာလို့ ရေကူး မပျက်ခဲ့တာလဲ။
        right: He was made to go | Dia disuruh pergi | သွားခိုင်းခံရလို့
        wrong:
          - He hated losing | Dia benci kalah | မရှုံးချင်လို့
          - He was given toys | Dia diberi mainan | ကစားစရာ ရလို့
        evidence: 4
      - ask: How is Ken told to get to work? | Ken disuruh berangkat kerja bagaimana? | ကဲန်ကို အလုပ် ဘယ်လို သွားခိုင်းသလဲ။
        right: 走[はし]って 行[い]く
        wrong:
          - 車[くるま] で 行[い]く
          - バス で 行[い]く
        evidence: 6
checked: 三十歳[さんじゅっさい] 上[うえ] 十歳[じゅっさい]
