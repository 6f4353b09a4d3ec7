words:
  健康:
    - health | kesehatan | ကျန်းမာရေး
    - 健康[けんこう] の ため に 野菜[やさい] を 食[た]べます。: I eat vegetables for my health. | Saya makan sayur demi kesehatan. | ကျန်းမာရေးအတွက် ဟင်းသီးဟင်းရွက် စားပါတယ်။
  運動:
    - physical exercise | gerak badan | ကိုယ်လက်လှုပ်ရှားမှု
    - 毎朝[まいあさ] 公園[こうえん] で 軽[かる]い 運動[うんどう] を します。: I do light exercise in the park every morning. | Tiap pagi saya berolahraga ringan di taman. | မနက်တိုင်း ပန်းခြံမှာ လေ့ကျင့်ခန်း ပေါ့ပေါ့ လုပ်ပါတယ်။
  太る:
    - to gain weight | menjadi gemuk | ဝလာတယ်
    - ケーキ を 食[た]べすぎて、 太[ふと]りました。: I ate too much cake and put on weight. | Saya gemuk karena kebanyakan kue. | ကိတ်စားလွန်းလို့ ဝလာပါတယ်။
  具合:
    - state of health | kondisi badan | နေထိုင်ကောင်းမှု
    - 具合[ぐあい] が 悪[わる]い ので、 病院[びょういん] へ 行[い]きます。: I feel unwell, so I'm going to the hospital. | Saya tidak enak badan, jadi ke rumah sakit. | နေမကောင်းလို့ ဆေးရုံ သွားပါမယ်။
  なるべく:
    - whenever one can | sedapat-dapatnya | ဖြစ်နိုင်ရင်
    - 駅[えき] では なるべく 階段[かいだん] を 使[つか]います。: At stations I take the stairs whenever I can. | Di stasiun sedapat-dapatnya saya memakai tangga. | ဘူတာမှာ ဖြစ်နိုင်ရင် လှေကား သုံးပါတယ်။
  入院:
    - going into hospital | rawat inap | ဆေးရုံတက်ခြင်း
    - 父[ちち] は けが で 一週間[いっしゅうかん] 入院[にゅういん]しました。: My father was in hospital for a week with an injury. | Ayah dirawat inap seminggu karena cedera. | အဖေ ဒဏ်ရာကြောင့် တစ်ပတ် ဆေးရုံတက်ခဲ့ပါတယ်။
  眠る:
    - to fall asleep | terlelap | အိပ်ပျော်တယ်
    - 暑[あつ]くて、 朝[あさ] まで 眠[ねむ]れませんでした。: It was so hot I couldn't sleep until morning. | Karena panas, saya tidak bisa tidur sampai pagi. | ပူလို့ မနက်အထိ အိပ်မပျော်ပါဘူး။
  首:
    - neck | leher | လည်ပင်း
    - ずっと 下[した] を 見[み]て いて、 首[くび] が 痛[いた]い です。: My neck hurts from looking down so long. | Leher saya sakit karena terus menunduk. | တောက်လျှောက် ငုံ့နေလို့ ဇက်နာပါတယ်။
  苦しい:
    - in distress; short of breath | sesak; tersiksa | မွန်းကျပ်တဲ့
    - せき が 止[と]まらなくて、 苦[くる]しい です。: I can't stop coughing and it's hard to breathe. | Batuk tidak berhenti, rasanya sesak. | ချောင်းဆိုး မရပ်လို့ မွန်းကျပ်ပါတယ်။
  習慣:
    - habit; custom | kebiasaan | အလေ့အထ
    - 朝[あさ] の 散歩[さんぽ] は いい 習慣[しゅうかん] です。: A morning walk is a good habit. | Jalan pagi adalah kebiasaan baik. | မနက်လမ်းလျှောက်တာ အလေ့အထကောင်းပါ။
  注射:
    - injection | suntikan | ဆေးထိုးခြင်း
    - 子供[こども] は 注射[ちゅうしゃ] が 怖[こわ]くて 泣[な]きました。: The child cried, afraid of the injection. | Anak itu menangis karena takut disuntik. | ကလေးက ဆေးထိုးတာ ကြောက်လို့ ငိုပါတယ်။
  やせる:
    - to lose weight | menjadi kurus | ပိန်သွားတယ်
    - 毎日[まいにち] 走[はし]って、 三[さん]キロ やせました。: I ran every day and lost three kilos. | Saya lari tiap hari dan turun tiga kilo. | နေ့တိုင်းပြေးလို့ သုံးကီလို ကျသွားပါတယ်။
  腰:
    - lower back | pinggang | ခါး
    - 重[おも]い 箱[はこ] を 持[も]って、 腰[こし] が 痛[いた]く なりました。: I lifted a heavy box and hurt my back. | Pinggang saya sakit setelah mengangkat kardus berat. | ပုံးအလေး မလို့ ခါးနာသွားပါတယ်။
  かゆい:
    - itchy | gatal | ယားတဲ့
    - 春[はる] に なる と、 目[め] が かゆく なります。: My eyes get itchy in spring. | Kalau musim semi, mata saya gatal. | နွေဦးရောက်ရင် မျက်စိ ယားပါတယ်။
  だいぶ:
    - a good deal | jauh lebih; cukup banyak | အတော်လေး
    - 薬[くすり] の おかげ で だいぶ よく なりました。: I'm a good deal better thanks to the medicine. | Berkat obat, saya jauh lebih baik. | ဆေးကြောင့် အတော်လေး သက်သာလာပါပြီ။
  体重:
    - body weight | berat badan | ကိုယ်အလေးချိန်
    - 私[わたし] の 体重[たいじゅう] は 六十[ろくじゅっ]キロ です。: I weigh sixty kilos. | Berat badan saya enam puluh kilo. | ကျွန်တော့် ကိုယ်အလေးချိန်က ကီလိုခြောက်ဆယ်ပါ။
  測る:
    - to measure | mengukur | တိုင်းတယ်
    - 朝[あさ] と 夜[よる] に 熱[ねつ] を 測[はか]って ください。: Take your temperature morning and night. | Ukur suhu pagi dan malam. | မနက်နဲ့ ည အဖျား တိုင်းပါ။
  血:
    - blood | darah | သွေး
    - 包丁[ほうちょう] で 手[て] を 切[き]って、 血[ち] が 出[で]ました。: I cut my hand with a knife and it bled. | Tangan saya teriris pisau dan berdarah. | ဓားရှပြီး သွေးထွက်ပါတယ်။
  お見舞い:
    - visiting the sick | menjenguk | လူနာသတင်းမေးခြင်း
    - 花[はな] を 持[も]って、 病院[びょういん] へ お見舞[みま]い に 行[い]きます。: I'm taking flowers to visit someone in hospital. | Saya menjenguk ke rumah sakit membawa bunga. | ပန်းယူပြီး ဆေးရုံကို လူနာမေး သွားပါမယ်။
  調子:
    - how well it is working | kondisi; performa | လည်ပတ်ပုံ အခြေအနေ
    - 昨日[きのう] から おなか の 調子[ちょうし] が よくない です。: My stomach has been off since yesterday. | Sejak kemarin kondisi perut saya kurang baik. | မနေ့ကတည်းက ဗိုက် မကောင်းပါဘူး။
  退院:
    - leaving hospital | keluar rumah sakit | ဆေးရုံဆင်းခြင်း
    - 元気[げんき] に なった ので、 明日[あした] 退院[たいいん]します。: I'm well again, so I leave hospital tomorrow. | Karena sudah sehat, besok saya keluar rumah sakit. | နေကောင်းပြီမို့ မနက်ဖြန် ဆေးရုံဆင်းပါမယ်။
  塗る:
    - to spread; to paint | mengoles; mengecat | လိမ်းတယ်; သုတ်တယ်
    - かゆい 所[ところ] に 薬[くすり] を 塗[ぬ]ります。: I put ointment where it itches. | Saya mengoleskan obat pada bagian yang gatal. | ယားတဲ့နေရာမှာ ဆေးလိမ်းပါတယ်။
  指:
    - finger | jari | လက်ချောင်း
    - ピアノ は 十本[じゅっぽん] の 指[ゆび] で 弾[ひ]きます。: You play the piano with ten fingers. | Piano dimainkan dengan sepuluh jari. | စန္ဒရားကို လက်ဆယ်ချောင်းနဲ့ တီးပါတယ်။
  だるい:
    - sluggish | lemas | နုံးတဲ့
    - 熱[ねつ] が あって、 体[からだ] が だるい です。: I have a fever and feel sluggish. | Saya demam dan badan lemas. | ဖျားပြီး တစ်ကိုယ်လုံး နုံးနေပါတယ်။
  アレルギー:
    - allergy | alergi | ဓာတ်မတည့်ခြင်း
    - アレルギー が あって、 たまご が 食[た]べられません。: I have an allergy and can't eat eggs. | Saya alergi, tidak bisa makan telur. | ဓာတ်မတည့်လို့ ကြက်ဥ မစားနိုင်ပါဘူး။
  検査:
    - medical test; inspection | pemeriksaan | စစ်ဆေးမှု
    - 病院[びょういん] で 血[ち] の 検査[けんさ] を 受[う]けました。: I had a blood test at the hospital. | Saya menjalani pemeriksaan darah di rumah sakit. | ဆေးရုံမှာ သွေးစစ်ခဲ့ပါတယ်။
  下がる:
    - to go down | menurun | ကျဆင်းတယ်
    - 薬[くすり] を 飲[の]んで、 熱[ねつ] が 下[さ]がりました。: I took medicine and my fever went down. | Setelah minum obat, demamnya turun. | ဆေးသောက်ပြီး အဖျား ကျသွားပါတယ်။
  歯医者:
    - dentist | dokter gigi | သွားဆရာဝန်
    - 歯[は] が 痛[いた]い ので、 歯医者[はいしゃ] を 予約[よやく]しました。: I have toothache, so I booked the dentist. | Karena sakit gigi, saya membuat janji dengan dokter gigi. | သွားကိုက်လို့ သွားဆရာဝန်နဲ့ ချိန်းထားပါတယ်။
  肩:
    - shoulder | bahu | ပခုံး
    - かばん を 肩[かた] に かけて 歩[ある]きます。: I walk with my bag over my shoulder. | Saya berjalan dengan tas di bahu. | အိတ်ကို ပခုံးမှာ လွယ်ပြီး လျှောက်ပါတယ်။
  ストレス:
    - stress | stres | စိတ်ဖိစီးမှု
    - 仕事[しごと] の ストレス で よく 眠[ねむ]れません。: Stress from work keeps me awake. | Saya sulit tidur karena stres kerja. | အလုပ်ဖိစီးမှုကြောင့် ကောင်းကောင်း အိပ်မပျော်ပါဘူး။
  倒れる:
    - to collapse; to topple | roboh; pingsan | လဲကျတယ်
    - 働[はたら]きすぎて、 会社[かいしゃ] で 倒[たお]れました。: I overworked and collapsed at the office. | Saya pingsan di kantor karena terlalu banyak bekerja. | အလုပ်လုပ်လွန်းလို့ ရုံးမှာ လဲကျသွားပါတယ်။
  胃:
    - stomach (organ) | lambung | အစာအိမ်
    - コーヒー を 飲[の]みすぎて、 胃[い] が 痛[いた]い です。: I drank too much coffee and my stomach hurts. | Lambung saya sakit karena kebanyakan kopi. | ကော်ဖီသောက်လွန်းလို့ အစာအိမ် နာပါတယ်။
  目薬:
    - eye drops | obat tetes mata | မျက်စဉ်း
    - 目[め] が 赤[あか]い ので、 目薬[めぐすり] を 買[か]いました。: My eyes are red, so I bought eye drops. | Mata saya merah, jadi saya membeli obat tetes. | မျက်စိနီလို့ မျက်စဉ်း ဝယ်ခဲ့ပါတယ်။
  上がる:
    - to go up | meningkat | မြင့်တက်တယ်
    - 夜[よる] に なって、 また 熱[ねつ] が 上[あ]がりました。: At night the fever went up again. | Malamnya demam naik lagi. | ညရောက်တော့ အဖျား ပြန်တက်ပါတယ်။
  インフルエンザ:
    - influenza | influenza | တုပ်ကွေး
    - 冬[ふゆ] の 前[まえ] に インフルエンザ の 注射[ちゅうしゃ] を します。: I get a flu jab before winter. | Saya disuntik vaksin influenza sebelum musim dingin. | ဆောင်းမတိုင်ခင် တုပ်ကွေးဆေး ထိုးပါတယ်။
kanji:
  太:
    - fat; thick | gemuk | ဝ
    - A <big> man pops a button, a <dot> on the floor. He has got <fat>. | Kancing si pria <besar> lepas, tinggal <titik> di lantai. Ia sudah <gemuk>. | လူ <ကြီး> ရဲ့ ကြယ်သီး <အစက်> လေး ပြုတ်ကျအောင် <ဝ> လာပါတယ်။
  院:
    - institution | lembaga | ဌာနကြီး
    - The building on the <hill> is <complete> and opens as an <institution>. | Gedung di <bukit> sudah <lengkap> dan dibuka sebagai <lembaga>. | <တောင်ကုန်း> ပေါ်မှာ ပစ္စည်း <ပြည့်စုံ> တဲ့ <ဌာနကြီး> ရှိပါတယ်။
  首:
    - neck | leher | လည်ပင်း
    - Carry a <seedbed> on top of your own <self> and you'll feel it in your <neck>. | Junjung baki <persemaian> seorang <diri>, pegallah <leher>. | <ပျိုးခင်း> ဗန်းကို <ကိုယ်တိုင်> ရွက်တော့ <လည်ပင်း> ညောင်းပါတယ်။
  体:
    - body | tubuh | ခန္ဓာကိုယ်
    - A <person> balances a <book> on her head to straighten her <body>. | <Orang> menaruh <buku> di kepala untuk menegakkan <tubuh>. | <လူ> က <စာအုပ်> ရွက်ပြီး <ခန္ဓာကိုယ်> ကို မတ်အောင် ထားပါတယ်။
  重:
    - heavy | berat | လေးလံ
    - Hauling a <thousand> sacks to the <village> is <heavy> work. | Mengangkut <seribu> karung ke <desa> sungguh <berat>. | အိတ် <တစ်ထောင်> ကို <ရွာ> အထိ ထမ်းရတာ <လေးလံ> ပါတယ်။
  医:
    - doctor | dokter | ဆရာဝန်
    - Who keeps a <box> for each <arrow> he pulls out? The <doctor>. | Siapa punya <kotak> berisi <panah> yang dicabutnya? Sang <dokter>. | <သေတ္တာ> ထဲကို နုတ်ပြီးသား <မြား> ထည့်နေသူက <ဆရာဝန်> ပါ။
  者:
    - someone | seseorang | ပုဂ္ဂိုလ်
    - The <old man> sits in the <sun>, telling how he was once <someone>. | <Kakek> berjemur di bawah <matahari>, menunggu <seseorang>. | <အဘိုးအို> က <နေ> ပူဆာလှုံရင်း <ပုဂ္ဂိုလ်> တစ်ဦးကို စောင့်နေပါတယ်။
  薬:
    - medicine | obat | ဆေး
    - The <grass> that makes life <fun> again is <medicine>. | <Rumput> yang membuat si sakit <senang> lagi adalah <obat>. | ဘဝကို ပြန် <ပျော်စရာ> ဖြစ်စေတဲ့ <မြက်> က <ဆေး> ပါ။
  弱:
    - weak | lemah | အားနည်း
    - One <bow>, then another, gets coated in <ice> and turns <weak>. | Dua <busur> berlapis <es> menjadi <lemah>. | <လေး> နှစ်လက် <ရေခဲ> ကပ်ပြီး <အားနည်း> သွားပါတယ်။
grammar:
  kamoshirenai:
    means: might | mungkin saja | …တာ ဖြစ်နိုင်တယ်
    formation: plain form + かもしれない | bentuk biasa + かもしれない | ရိုးရိုးပုံစံ + かもしれない
    explain: Something is possible, but you aren't sure. Nouns and な-adjectives drop だ. The polite form is かもしれません. | Sesuatu mungkin terjadi, tetapi belum pasti. Setelah kata benda dan kata sifat な, だ dibuang. Bentuk sopannya かもしれません. | ဖြစ်နိုင်ပေမဲ့ မသေချာတာပါ။ နာမ်နဲ့ な နာမဝိသေသနမှာ だ ကို ဖြုတ်ပါ။ ယဉ်ကျေးပုံက かもしれません ပါ။
    mistake:
      wrong: 風邪[かぜ] だ かもしれません。
      right: 風邪[かぜ] かもしれません。
      why: Drop だ. | Buang だ. | だ ကို ဖြုတ်ပါ။
    neighbour:
      〜でしょう: でしょう is more certain. | でしょう lebih yakin. | でしょう က ပိုသေချာပါတယ်။
    examples:
      - インフルエンザ <かもしれません>。: It might be flu. | Mungkin saja influenza. | တုပ်ကွေး ဖြစ်နိုင်ပါတယ်။
      - 明日[あした] は 行[い]けない <かもしれない>。: I might not be able to go tomorrow. | Besok mungkin aku tidak bisa pergi. | မနက်ဖြန် သွားနိုင်ချင်မှ သွားနိုင်မယ်။
      - 注射[ちゅうしゃ] は 少[すこ]し 痛[いた]い <かもしれません>。: The injection might hurt a little. | Suntikannya mungkin agak sakit. | ဆေးထိုးတာ နည်းနည်း နာနိုင်ပါတယ်။
    exercises:
      - choose:
          入院[にゅういん]する <かもしれません>。: I might go into hospital. | Mungkin saya akan dirawat inap. | ဆေးရုံ တက်ရင် တက်ရနိုင်ပါတယ်။
        wrong:
          予定[よてい] です: That is already arranged. | Itu sudah dijadwalkan. | အဲဒါက စီစဉ်ပြီးသားပါ။
          つもり です: That is an intention. | Itu niat. | အဲဒါက ရည်ရွယ်ချက်ပါ။
      - choose:
          原因[げんいん] は <ストレス> かもしれません。: The cause might be stress. | Penyebabnya mungkin stres. | အကြောင်းရင်းက စိတ်ဖိစီးမှု ဖြစ်နိုင်ပါတယ်။
        wrong:
          ストレス だ: Drop だ. | Buang だ. | だ ကို ဖြုတ်ပါ။
          ストレス な: No な is needed. | Tidak perlu な. | な မလိုပါဘူး။
      - order:
          <熱[ねつ] / が / ある / かもしれません>。: I might have a fever. | Mungkin saya demam. | ဖျားနေတာ ဖြစ်နိုင်ပါတယ်။
      - spot:
          少[すこ]し <太[ふと]った> かもしれない。: I may have put on a little weight. | Mungkin aku agak gemukan. | နည်းနည်း ဝလာတာ ဖြစ်နိုင်တယ်။
        error: 太[ふと]って
        why: Use a plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံစံ သုံးပါ။
  purpose-you-ni:
    means: so that | supaya | …အောင်
    formation: potential, intransitive or ない form + ように | bentuk potensial, intransitif, atau ない + ように | “နိုင်” ပုံစံ၊ အလိုလိုဖြစ် ကြိယာ၊ ない ပုံစံ + ように
    explain: ように names a result you hope for but can't directly control. The action you take follows it. | ように menyebut hasil yang diharapkan tetapi tidak bisa dikendalikan langsung. Tindakannya menyusul. | တိုက်ရိုက် မထိန်းချုပ်နိုင်တဲ့ မျှော်လင့်ရလဒ်ကို ပြပါတယ်။ လုပ်ရပ်က နောက်က လိုက်ပါတယ်။
    mistake:
      wrong: よく 見[み]える ため に、 前[まえ] に 座[すわ]ります。
      right: よく 見[み]える ように、 前[まえ] に 座[すわ]ります。
      why: 見[み]える is not a deliberate action. | 見[み]える bukan tindakan sengaja. | 見[み]える က တမင်လုပ်တာ မဟုတ်ပါဘူး။
    neighbour:
      〜ため に: It follows an action you control. | Ini mengikuti tindakan yang Anda kendalikan. | ဒါက ကိုယ်ထိန်းချုပ်နိုင်တဲ့ လုပ်ရပ်နဲ့ တွဲပါတယ်။
    examples:
      - よく 眠[ねむ]れる <ように>、 部屋[へや] を 暗[くら]く します。: I darken the room so that I can sleep well. | Kamar saya gelapkan supaya bisa tidur nyenyak. | အိပ်ပျော်အောင် အခန်းကို မှောင်အောင် လုပ်ပါတယ်။
      - 風邪[かぜ] を 引[ひ]かない <ように>、 手[て] を 洗[あら]います。: I wash my hands so as not to catch a cold. | Saya mencuci tangan supaya tidak pilek. | အအေးမမိအောင် လက်ဆေးပါတယ်။
      - 熱[ねつ] が 下[さ]がる <ように>、 首[くび] を 冷[ひ]やしました。: I cooled my neck so the fever would drop. | Leher saya kompres supaya demam turun. | အဖျားကျအောင် လည်ပင်းကို အအေးပေးခဲ့ပါတယ်။
    exercises:
      - choose:
          <忘[わす]れない> ように、 メモします。: I make a note so that I don't forget. | Saya mencatat supaya tidak lupa. | မမေ့အောင် မှတ်ထားပါတယ်။
        wrong:
          忘[わす]れる: This is “so that I forget”. | Ini “supaya lupa”. | ဒါက “မေ့အောင်” ပါ။
          忘[わす]れないで: ように needs a plain form. | ように perlu bentuk biasa. | ように ရှေ့မှာ ရိုးရိုးပုံစံ လိုပါတယ်။
      - choose:
          みんな に 聞[き]こえる <ように>、 話[はな]して ください。: Speak so that everyone can hear. | Bicaralah supaya semua mendengar. | အားလုံး ကြားအောင် ပြောပါ။
        wrong:
          ため に: It needs a deliberate action. | Ini perlu tindakan sengaja. | ဒါက တမင်လုပ်ရပ် လိုပါတယ်။
          まま: まま is an unchanged state. | まま keadaan yang tetap. | まま က မပြောင်းတဲ့ အခြေအနေပါ။
      - type:
          <太[ふと]らない> ように、 運動[うんどう]します。: I exercise so as not to gain weight. | Saya berolahraga supaya tidak gemuk. | မဝအောင် လေ့ကျင့်ခန်း လုပ်ပါတယ်။
        from: 太[ふと]る
        why: What you avoid takes ない. | Yang dihindari memakai ない. | ရှောင်ချင်တာမှာ ない သုံးပါ။
      - order:
          <けが / が / 治[なお]る / ように>、 休[やす]みます。: I rest so that the injury will heal. | Saya istirahat supaya luka sembuh. | ဒဏ်ရာပျောက်အောင် နားပါတယ်။
  you-ni-suru:
    means: make an effort to | berusaha untuk selalu | …ဖြစ်အောင် ဂရုစိုက်တယ်
    formation: dictionary or ない form + ように する | bentuk kamus atau ない + ように する | အဘိဓာန်ပုံစံ၊ ない ပုံစံ + ように する
    explain: ように して いる is a habit you try to keep. ように して ください is a gentle instruction. | ように して いる adalah kebiasaan yang diusahakan. ように して ください adalah anjuran halus. | ように して いる က ကြိုးစားထိန်းတဲ့ အလေ့ပါ။ ように して ください က ညင်သာတဲ့ ညွှန်ကြားချက်ပါ။
    mistake:
      wrong: 毎日[まいにち] 歩[ある]いて ように します。
      right: 毎日[まいにち] 歩[ある]く ように します。
      why: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
    neighbour:
      〜ように なる: That is a change, not an effort. | Itu perubahan, bukan usaha. | အဲဒါက အပြောင်းအလဲပါ။
    examples:
      - なるべく 早[はや]く 寝[ね]る <ように して います>。: I try to go to bed early. | Saya berusaha selalu tidur cepat. | စောစောအိပ်ဖြစ်အောင် ဂရုစိုက်ပါတယ်။
      - 重[おも]い 物[もの] を 持[も]たない <ように して> ください。: Try not to lift heavy things. | Usahakan tidak mengangkat barang berat. | အလေးအပင် မမမိအောင် ဂရုစိုက်ပါ။
      - これから 毎朝[まいあさ] 体重[たいじゅう] を 測[はか]る <ように します>。: I'll try to weigh myself every morning. | Saya akan berusaha menimbang badan tiap pagi. | မနက်တိုင်း ကိုယ်အလေးချိန် ချိန်ဖြစ်အောင် လုပ်ပါမယ်။
    exercises:
      - choose:
          水[みず] を よく 飲[の]む ように <して> ください。: Make an effort to drink plenty of water. | Usahakan banyak minum air. | ရေများများ သောက်ဖြစ်အောင် ဂရုစိုက်ပါ။
        wrong:
          あって: ある shows no effort. | ある bukan usaha. | ある က အားထုတ်မှု မပြပါဘူး။
          みて: みる follows a て-form. | みる mengikuti bentuk て. | みる က て ပုံစံနောက် လိုက်ပါတယ်။
      - choose:
          夜[よる] は お菓子[かし] を <食[た]べない> ように して います。: I try not to eat sweets at night. | Saya berusaha tidak makan kue malam hari. | ညဘက် မုန့်မစားမိအောင် နေပါတယ်။
        wrong:
          食[た]べる: This is trying to eat them. | Ini berusaha makan. | ဒါက စားဖြစ်အောင်ပါ။
          食[た]べなくて: Use the ない form. | Pakai bentuk ない. | ない ပုံစံ သုံးပါ။
      - type:
          もう <遅[おく]れない> ように します。: I'll try not to be late again. | Saya usahakan tidak terlambat lagi. | နောက်တစ်ခါ နောက်မကျအောင် ဂရုစိုက်ပါမယ်။
        from: 遅[おく]れる
        why: Drop る and add ない. | Buang る, tambah ない. | る ဖြုတ်ပြီး ない ထည့်ပါ။
      - order:
          <歯[は] を / 磨[みが]く / ように / して います>。: I make sure to brush my teeth. | Saya selalu berusaha menggosok gigi. | သွားတိုက်ဖြစ်အောင် ဂရုစိုက်ပါတယ်။
  you-ni-naru:
    means: come to; become able to | menjadi bisa; mulai terbiasa | …လာတယ်
    formation: dictionary or potential form + ように なる | bentuk kamus atau potensial + ように なる | အဘိဓာန်ပုံစံ၊ “နိုင်” ပုံစံ + ように なる
    explain: This shows a change over time. A potential verb gives a new ability; other verbs give a new habit. | Pola ini menunjukkan perubahan. Dengan bentuk potensial berarti kemampuan baru; selain itu kebiasaan baru. | အချိန်နဲ့အမျှ ပြောင်းလာတာပါ။ “နိုင်” ပုံစံဆို စွမ်းရည်သစ်၊ တခြားကြိယာဆို အလေ့သစ်ပါ။
    mistake:
      wrong: 歩[ある]ける に なりました。
      right: 歩[ある]ける ように なりました。
      why: A verb needs ように before なる. | Kata kerja perlu ように sebelum なる. | ကြိယာနဲ့ なる ကြားမှာ ように လိုပါတယ်။
    neighbour:
      〜こと に なる: That is a decision made by others. | Itu keputusan pihak lain. | အဲဒါက သူများ ဆုံးဖြတ်တာပါ။
    examples:
      - 一人[ひとり] で 立[た]てる <ように なりました>。: I can now stand by myself. | Saya sudah bisa berdiri sendiri. | ကိုယ်တိုင် ရပ်နိုင်လာပါပြီ။
      - 息子[むすこ] は 野菜[やさい] を 食[た]べる <ように なりました>。: My son has started eating vegetables. | Anak saya sekarang mau makan sayur. | သားက အသီးအရွက် စားလာပါပြီ။
      - 早[はや]く 泳[およ]げる <ように なりたい> です。: I want to be able to swim soon. | Saya ingin segera bisa berenang. | မြန်မြန် ရေကူးတတ်ချင်ပါတယ်။
    exercises:
      - choose:
          漢字[かんじ] が 読[よ]める ように <なりました>。: I've become able to read kanji. | Saya menjadi bisa membaca kanji. | ခန်းဂျီး ဖတ်နိုင်လာပါပြီ။
        wrong:
          しました: する is an effort or arrangement. | する adalah usaha. | する က အားထုတ်တာပါ။
          ありました: ある shows no change. | ある bukan perubahan. | ある က အပြောင်းအလဲ မပြပါဘူး။
      - choose:
          よく <眠[ねむ]れる> ように なりました。: I can sleep well now. | Sekarang saya bisa tidur nyenyak. | ကောင်းကောင်း အိပ်ပျော်လာပါပြီ။
        wrong:
          眠[ねむ]れた: The past goes on なる. | Bentuk lampau ada pada なる. | အတိတ်ကို なる မှာ ပြပါတယ်။
          眠[ねむ]れて: Use the dictionary form. | Pakai bentuk kamus. | အဘိဓာန်ပုံစံ သုံးပါ။
      - type:
          また <走[はし]れる> ように なりました。: I've become able to run again. | Saya bisa berlari lagi. | ပြန်ပြေးနိုင်လာပါပြီ။
        from: 走[はし]る
        why: Ability needs the potential form. | Kemampuan perlu bentuk potensial. | စွမ်းရည်အတွက် “နိုင်” ပုံစံ လိုပါတယ်။
      - order:
          <ニュース が / 分[わ]かる / ように / なりました>。: I've come to understand the news. | Saya mulai mengerti berita. | သတင်း နားလည်လာပါပြီ။
  naku-naru:
    means: no longer | tidak lagi | မ…တော့ဘူး
    formation: ない → なく + なる | ない → なく + なる | ない → なく + なる
    explain: Something that used to happen, or used to be possible, stops. Change ない to なく like any い-adjective. | Yang dulu terjadi atau bisa dilakukan kini berhenti. Ubah ない menjadi なく seperti kata sifat い. | အရင်က ဖြစ်တာ၊ လုပ်နိုင်တာ ရပ်သွားတာပါ။ ない ကို なく ပြောင်းပါ။
    mistake:
      wrong: 見[み]えない なりました。
      right: 見[み]えなく なりました。
      why: ない becomes なく. | ない menjadi なく. | ない က なく ဖြစ်ပါတယ်။
    neighbour:
      〜ように なる: That is the start of something. | Itu permulaan sesuatu. | အဲဒါက စဖြစ်လာတာပါ။
    examples:
      - 太[ふと]って、 ズボン が <はけなく なりました>。: I put on weight and can no longer wear my trousers. | Karena gemuk, celana tidak muat lagi. | ဝလာလို့ ဘောင်းဘီ ဝတ်မရတော့ပါဘူး။
      - 父[ちち] は お酒[さけ] を <飲[の]まなく なりました>。: My father no longer drinks. | Ayah tidak lagi minum alkohol. | အဖေ အရက် မသောက်တော့ပါဘူး။
      - 肩[かた] が <痛[いた]くなく なりました>。: My shoulder no longer hurts. | Bahu saya tidak sakit lagi. | ပခုံး မနာတော့ပါဘူး။
    exercises:
      - choose:
          せき が <出[で]なく> なりました。: I no longer cough. | Saya tidak batuk lagi. | ချောင်း မဆိုးတော့ပါဘူး။
        wrong:
          出[で]ない: Change ない to なく. | Ubah ない menjadi なく. | ない ကို なく ပြောင်းပါ။
          出[で]る ように: This is starting to cough. | Ini mulai batuk. | ဒါက စဆိုးလာတာပါ။
      - choose:
          最近[さいきん]、 運動[うんどう]しなく <なりました>。: I've stopped exercising lately. | Akhir-akhir ini saya tidak lagi berolahraga. | အခုတလော လေ့ကျင့်ခန်း မလုပ်တော့ပါဘူး။
        wrong:
          ありました: ある shows no change. | ある bukan perubahan. | ある က အပြောင်းအလဲ မပြပါဘူး။
          いました: いる needs a て-form. | いる perlu bentuk て. | いる က て ပုံစံ လိုပါတယ်။
      - type:
          指[ゆび] が <動[うご]かなく> なりました。: My finger no longer moves. | Jari saya tidak bergerak lagi. | လက်ချောင်း မလှုပ်တော့ပါဘူး။
        from: 動[うご]く
        why: Make the ない form, then なく. | Buat bentuk ない, lalu なく. | ない ပုံစံကနေ なく ပြောင်းပါ။
      - order:
          <小[ちい]さい / 音[おと] が / 聞[き]こえなく / なりました>。: I can no longer hear quiet sounds. | Bunyi pelan tidak terdengar lagi. | အသံတိုးတိုး မကြားရတော့ပါဘူး။
  cause-te:
    means: and so (cause) | karena; sehingga | …လို့
    formation: て-form, くて, なくて or で + result | bentuk て, くて, なくて, atau で + akibat | て ပုံစံ၊ くて၊ なくて၊ で + ရလဒ်
    explain: The て-form can give the cause of a feeling or of something you can't help. A request or suggestion can't be the result. | Bentuk て bisa menyatakan sebab perasaan atau hal di luar kendali. Akibatnya tidak boleh berupa permintaan atau ajakan. | て ပုံစံက ခံစားချက် ဒါမှမဟုတ် မထိန်းနိုင်တဲ့ အဖြစ်ရဲ့ အကြောင်းကို ပြပါတယ်။ နောက်မှာ တောင်းဆိုချက် မလိုက်ရပါဘူး။
    mistake:
      wrong: 寒[さむ]くて、 窓[まど] を 閉[し]めて ください。
      right: 寒[さむ]い ので、 窓[まど] を 閉[し]めて ください。
      why: A request needs ので or から. | Permintaan perlu ので atau から. | တောင်းဆိုရင် ので၊ から လိုပါတယ်။
    neighbour:
      〜ないで: ないで is “without doing”. | ないで berarti “tanpa”. | ないで က “မ…ဘဲ” ပါ။
    examples:
      - 腰[こし] が <痛[いた]くて>、 立[た]てません。: My back hurts so I can't stand. | Pinggang sakit sehingga tidak bisa berdiri. | ခါးနာလို့ မရပ်နိုင်ပါဘူး။
      - 熱[ねつ] が <下[さ]がらなくて>、 心配[しんぱい] です。: The fever won't drop, and I'm worried. | Saya cemas karena demam tidak turun. | အဖျားမကျလို့ စိတ်ပူပါတယ်။
      - <退院[たいいん]できて>、 うれしい です。: I'm happy to be out of hospital. | Saya senang bisa keluar rumah sakit. | ဆေးရုံဆင်းရလို့ ဝမ်းသာပါတယ်။
    exercises:
      - choose:
          お金[かね] が <足[た]りなくて>、 困[こま]りました。: I was short of money and in trouble. | Saya kesulitan karena uang kurang. | ပိုက်ဆံမလောက်လို့ ဒုက္ခရောက်ခဲ့ပါတယ်။
        wrong:
          足[た]りない と: This is “if it isn't enough”. | Ini “kalau kurang”. | ဒါက “မလောက်ရင်” ပါ။
          足[た]りて: This says it was enough. | Ini berarti cukup. | ဒါက လောက်တာပါ။
      - choose:
          インフルエンザ <で> 学校[がっこう] を 休[やす]みました。: I missed school with flu. | Saya tidak sekolah karena influenza. | တုပ်ကွေးကြောင့် ကျောင်းပျက်ခဲ့ပါတယ်။
        wrong:
          に: A cause takes で. | Sebab memakai で. | အကြောင်းမှာ で သုံးပါတယ်။
          を: を marks the object. | を menandai objek. | を က ကံပြပါ။
      - type:
          足[あし] が <かゆくて>、 眠[ねむ]れません。: My legs itch so I can't sleep. | Kaki gatal sehingga tidak bisa tidur. | ခြေထောက်ယားလို့ အိပ်မပျော်ပါဘူး။
        from: かゆい
        also: かゆいので かゆいから
        why: い becomes くて. | い menjadi くて. | い က くて ဖြစ်ပါတယ်။
      - order:
          <家族[かぞく] に / 会[あ]えなくて / 寂[さび]しい / です>。: I'm lonely because I can't see my family. | Saya kesepian karena tidak bisa bertemu keluarga. | မိသားစုနဲ့ မတွေ့ရလို့ အထီးကျန်ပါတယ်။
  tara-dou:
    means: why don't you …? | bagaimana kalau …? | …ရင် မကောင်းဘူးလား
    formation: たら form + どう です か | bentuk たら + どう です か | たら ပုံစံ + どう です か
    explain: This suggests what the listener could do. Among friends it shortens to たら どう or just たら. | Pola ini menyarankan sesuatu kepada lawan bicara. Dengan teman cukup たら どう atau たら. | နားထောင်သူကို အကြံပေးတာပါ။ သူငယ်ချင်းချင်းဆို たら どう လို့ အတိုပြောပါတယ်။
    mistake:
      wrong: 休[やす]むたら どう です か。
      right: 休[やす]んだら どう です か。
      why: Build it on the た-form. | Bentuklah dari bentuk た. | た ပုံစံကနေ တည်ဆောက်ပါ။
    neighbour:
      〜た ほう が いい: That advice is stronger. | Saran itu lebih kuat. | အဲဒါက ပိုပြင်းတဲ့ အကြံပါ။
    examples:
      - 歯医者[はいしゃ] に <行[い]ったら どう です か>。: Why don't you see a dentist? | Bagaimana kalau ke dokter gigi? | သွားဆရာဝန်ဆီ သွားရင် မကောင်းဘူးလား။
      - 目薬[めぐすり] を <使[つか]って みたら どう です か>。: Why not try eye drops? | Bagaimana kalau coba obat tetes mata? | မျက်စဉ်း ခတ်ကြည့်ရင် မကောင်းဘူးလား။
      - 今日[きょう] は もう <帰[かえ]ったら どう>？: Why not go home for today? | Bagaimana kalau hari ini pulang saja? | ဒီနေ့ ပြန်လိုက်ပါလား။
    exercises:
      - choose:
          検査[けんさ] を <受[う]けたら> どう です か。: Why don't you have a test? | Bagaimana kalau diperiksa? | စစ်ဆေးကြည့်ရင် မကောင်းဘူးလား။
        wrong:
          受[う]けたり: たり lists examples. | たり menderetkan contoh. | たり က ဥပမာ စီပြတာပါ။
          受[う]けよう: This is “let's”. | Ini “ayo”. | ဒါက “…စို့” ပါ။
      - choose:
          少[すこ]し 寝[ね]たら <どう> です か。: Why don't you sleep a little? | Bagaimana kalau tidur sebentar? | ခဏ အိပ်ရင် မကောင်းဘူးလား။
        wrong:
          どこ: This asks where. | Ini menanyakan tempat. | ဒါက နေရာမေးတာပါ။
          どうして: This asks for a reason. | Ini menanyakan alasan. | ဒါက အကြောင်းမေးတာပါ။
      - type:
          たばこ を <やめたら> どう です か。: Why don't you quit smoking? | Bagaimana kalau berhenti merokok? | ဆေးလိပ်ဖြတ်ရင် မကောင်းဘူးလား။
        from: やめる
        why: Add ら to やめた. | Tambahkan ら pada やめた. | やめた မှာ ら ထည့်ပါ။
      - order:
          <医者[いしゃ] に / 相談[そうだん]したら / どう / です か>。: Why don't you consult a doctor? | Bagaimana kalau berkonsultasi dengan dokter? | ဆရာဝန်နဲ့ တိုင်ပင်ရင် မကောင်းဘူးလား။
passages:
  check-up:
    title: Before your check-up | Sebelum pemeriksaan | ဆေးမစစ်ခင်
    lines:
      - ¶ 金曜日[きんようび] の 朝[あさ]、 体重[たいじゅう] を 測[はか]って から、 血[ち] と 胃[い] の 検査[けんさ] を します。: On Friday morning we weigh you, then test your blood and stomach. | Jumat pagi, setelah ditimbang, darah dan lambung Anda diperiksa. | သောကြာမနက် ကိုယ်အလေးချိန် ချိန်ပြီးရင် သွေးနဲ့ အစာအိမ် စစ်ပါမယ်။
      - 胃[い] の 中[なか] が よく 見[み]える ように、 前[まえ] の 晩[ばん] から 何[なに] も 食[た]べない ように して ください。: So that we can see your stomach clearly, eat nothing from the night before. | Supaya lambung terlihat jelas, jangan makan sejak malam sebelumnya. | အစာအိမ်ကို မြင်ရအောင် အရင်ညကတည်းက ဘာမှ မစားပါနဲ့။
      - 水[みず] は 飲[の]んで も いい です が、 牛乳[ぎゅうにゅう] や コーヒー は いけません。: Water is fine, but not milk or coffee. | Air boleh, tetapi susu dan kopi tidak. | ရေ သောက်လို့ရပေမဲ့ နို့နဲ့ ကော်ဖီ မရပါဘူး။
      - ¶ 薬[くすり] で 具合[ぐあい] が 悪[わる]く なる かもしれません。 アレルギー が ある 人[ひと] は、 木曜日[もくようび] までに 連絡[れんらく]して ください。: The medicine might make you unwell. If you have allergies, tell us by Thursday. | Obatnya mungkin membuat tidak enak badan. Yang alergi, kabari paling lambat Kamis. | ဆေးကြောင့် နေမကောင်း ဖြစ်နိုင်ပါတယ်။ ဓာတ်မတည့်သူများ ကြာသပတေး နောက်ဆုံးထား အကြောင်းကြားပါ။
    questions:
      - ask: What may you have on Friday morning? | Apa yang boleh dikonsumsi Jumat pagi? | သောကြာမနက် ဘာသောက်လို့ ရလဲ။
        right: 水[みず]
        wrong:
          - 牛乳[ぎゅうにゅう]
          - コーヒー
        evidence: 3
      - ask: What is done first? | Apa yang dilakukan pertama? | ဘာကို အရင်လုပ်မလဲ။
        right: 体重[たいじゅう] を 測[はか]る
        wrong:
          - 血[ち] を 調[しら]べる
          - 胃[い] を 調[しら]べる
        evidence: 1
  new-habit:
    title: Mr Ishikawa's new habit | Kebiasaan baru Pak Ishikawa | အီရှိကာဝါဆန်းရဲ့ အလေ့သစ်
    lines:
      - ¶ 去年[きょねん]、 私[わたし] は 工場[こうじょう] で 倒[たお]れて、 入院[にゅういん]しました。: Last year I collapsed at the factory and went into hospital. | Tahun lalu saya pingsan di pabrik dan dirawat inap. | မနှစ်က စက်ရုံမှာ လဲကျပြီး ဆေးရုံတက်ခဲ့ရပါတယ်။
      - 退院[たいいん]して から、 車[くるま] を やめて、 歩[ある]いて 通[かよ]う ように して います。: Since leaving hospital I've made a point of walking to work instead of driving. | Sejak keluar, saya berusaha berjalan ke tempat kerja, tidak naik mobil. | ဆေးရုံဆင်းကတည်းက ကားမစီးဘဲ လမ်းလျှောက် သွားပါတယ်။
      - 最初[さいしょ] は 坂[さか] が 苦[くる]しくて、 大変[たいへん] でした。: At first the slope left me breathless. | Awalnya tanjakan membuat sesak. | အစက ကုန်းတက်ရတာ မောလို့ ပင်ပန်းပါတယ်။
      - ¶ 体重[たいじゅう] は 前[まえ] と 同[おな]じ です が、 よく 眠[ねむ]れる ように なりました。: My weight is the same, but now I sleep well. | Berat badan tetap, tetapi kini saya tidur nyenyak. | ကိုယ်အလေးချိန် အတူတူပေမဲ့ အိပ်ပျော်လာပါတယ်။
      - やせない 原因[げんいん] は、 途中[とちゅう] の ラーメン の 店[みせ] かもしれません。: The reason I'm no thinner might be the ramen shop on the way. | Penyebab saya tidak kurus mungkin kedai ramen di jalan. | မပိန်တာ လမ်းက ရာမန်ဆိုင်ကြောင့် ဖြစ်နိုင်ပါတယ်။
    questions:
      - ask: What has changed? | Apa yang berubah? | ဘာပြောင်းလဲသွားလဲ။
        right: He sleeps better | Tidurnya lebih nyenyak | ပိုအိပ်ပျော်လာတယ်
        wrong:
          - He weighs less | Beratnya turun | ကိုယ်အလေးချိန် ကျတယ်
          - He gave up ramen | Ia berhenti makan ramen | ရာမန် မစားတော့ဘူး
        evidence: 4
      - ask: How did he get to work before? | Dulu ia ke tempat kerja naik apa? | အရင်က အလုပ်ကို ဘာနဲ့ သွားလဲ။
        right: 車[くるま]
        wrong:
          - 自転車[じてんしゃ]
          - 電車[でんしゃ]
        evidence: 2
dialogues:
  itchy-eyes:
    title: Not a cold | Bukan pilek | အအေးမိတာ မဟုတ်ဘူး
    scene: clinic
    lines:
      - (min) 先週[せんしゅう] から 目[め] が かゆくて、 体[からだ] も だるい んです。: Since last week my eyes have itched and I feel sluggish. | Sejak minggu lalu mata gatal dan badan lemas. | ပြီးခဲ့တဲ့အပတ်ကတည်းက မျက်စိယားပြီး နုံးနေပါတယ်။
      - (woman) 熱[ねつ] は ありません ね。 アレルギー かもしれません。 動物[どうぶつ] は います か。: No fever. It might be an allergy. Any animals at home? | Tidak demam. Mungkin alergi. Ada hewan? | အဖျား မရှိဘူး။ ဓာတ်မတည့်တာ ဖြစ်နိုင်တယ်။ တိရစ္ဆာန် ရှိလား။
      - (min) 大家[おおや] さん の ねこ が、 僕[ぼく] の 布団[ふとん] で 寝[ね]る ように なりました。: My landlady's cat has taken to sleeping on my futon. | Kucing ibu kos sekarang suka tidur di futon saya. | အိမ်ရှင်ရဲ့ ကြောင်က ကျွန်တော့်အိပ်ရာမှာ လာအိပ်နေတယ်။
      - (woman) 部屋[へや] に 入[はい]らない ように、 ドア を 閉[し]めて おいたら どう です か。: Why not keep the door shut so it can't get in? | Bagaimana kalau pintunya ditutup supaya tidak masuk? | မဝင်အောင် တံခါး ပိတ်ထားပါလား။
      - (min) 自分[じぶん] で 開[あ]けられる んです。: He can open it himself. | Dia bisa membukanya sendiri. | သူ့ဘာသာ ဖွင့်တတ်တယ်။
      - (woman) じゃあ、 かぎ です ね。 今日[きょう] は 目薬[めぐすり] を 出[だ]します。 検査[けんさ] は 来週[らいしゅう] しましょう。: Lock it, then. I'll give you eye drops today, and we'll test next week. | Kalau begitu, dikunci. Hari ini saya beri obat tetes. Pemeriksaannya minggu depan. | ဒါဆို သော့ခတ်ပါ။ ဒီနေ့ မျက်စဉ်း ပေးမယ်။ နောက်အပတ် စစ်ကြတာပေါ့။
    questions:
      - ask: What might be the cause? | Apa kemungkinan penyebabnya? | အကြောင်းရင်းက ဘာဖြစ်နိုင်လဲ။
        right: ねこ
        wrong:
          - 風邪[かぜ]
          - ストレス
        evidence: 3
      - ask: What happens today? | Apa yang terjadi hari ini? | ဒီနေ့ ဘာလုပ်မလဲ။
        right: 目薬[めぐすり] を もらう
        wrong:
          - 検査[けんさ] を 受[う]ける
          - 注射[ちゅうしゃ] を する
        evidence: 6
  hospital-visit:
    title: A hospital visit | Menjenguk | လူနာမေး
    scene: clinic
    lines:
      - (ani) 青木[あおき] さん、 お見舞[みま]い に 来[き]ました。 腰[こし] の 調子[ちょうし] は どう です か。: Mr Aoki, I've come to visit. How is your back? | Pak Aoki, saya menjenguk. Bagaimana pinggangnya? | အာအိုကိဆန်း၊ သတင်းလာမေးတာ။ ခါး ဘယ်လိုနေလဲ။
      - (aoki) だいぶ いい よ。 トイレ まで 歩[ある]ける ように なった。: Much better. I can walk to the toilet now. | Jauh lebih baik. Sudah bisa berjalan ke toilet. | အတော် ကောင်းပြီ။ အိမ်သာအထိ လျှောက်နိုင်လာပြီ။
      - (ani) よかった。 でも、 少[すこ]し やせました ね。: Good. But you've lost a little weight. | Syukurlah. Tapi agak kurus, ya. | တော်သေးတာပေါ့။ ဒါပေမဲ့ နည်းနည်း ပိန်သွားတယ်။
      - (aoki) ご飯[はん] の 味[あじ] が 薄[うす]くて、 食[た]べられない んだ。: The food's so bland I can't eat it. | Makanannya hambar, jadi tidak termakan. | ထမင်းဟင်း ပေါ့လို့ မစားနိုင်ဘူး။
      - (ani) 食[た]べない と、 月曜日[げつようび] に 退院[たいいん]できなく なります よ。: If you don't eat, you won't be able to leave on Monday. | Kalau tidak makan, Senin tidak jadi pulang, lho. | မစားရင် တနင်္လာ ဆေးရုံမဆင်းရဘဲ နေမယ်နော်။
      - (aoki) それ は 困[こま]る。 今晩[こんばん] から 全部[ぜんぶ] 食[た]べる ように する よ。: That won't do. From tonight I'll try to eat it all. | Wah, jangan. Mulai malam ini saya usahakan habis. | ဒါတော့ မဖြစ်ဘူး။ ဒီညကစပြီး ကုန်အောင် စားမယ်။
    questions:
      - ask: Why has he lost weight? | Mengapa ia menjadi kurus? | ဘာလို့ ပိန်သွားတာလဲ။
        right: ご飯[はん] が おいしくない から
        wrong:
          - 腰[こし] が 痛[いた]い から
          - たくさん 歩[ある]いた から
        evidence: 4
      - ask: What is planned for Monday? | Apa rencana hari Senin? | တနင်္လာနေ့မှာ ဘာစီစဉ်ထားလဲ။
        right: 退院[たいいん]
        wrong:
          - 検査[けんさ]
          - お見舞[みま]い
        evidence: 5
checked: 一週間[いっしゅうかん] 六十[ろくじゅっ]キロ 十本[じゅっぽん] 弾[ひ]きます
