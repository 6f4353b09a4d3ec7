words:
  頭:
    - head | kepala | ခေါင်း
    - 帽子[ぼうし] を 取[と]って、 頭[あたま] を 洗[あら]います。: I take off my cap and wash my hair. | Saya melepas topi, lalu keramas. | ဦးထုပ်ချွတ်ပြီး ခေါင်းလျှော်ပါတယ်။
  痛い:
    - painful | sakit; nyeri | နာကျင်တဲ့
    - 昨日[きのう] から 歯[は] が 痛[いた]い です。: My tooth has hurt since yesterday. | Gigi saya sakit sejak kemarin. | မနေ့ကတည်းက သွားကိုက်နေပါတယ်။
  医者:
    - doctor | dokter | ဆရာဝန်
    - 兄[あに] は この 病院[びょういん] の 医者[いしゃ] です。: My brother is a doctor at this hospital. | Kakak saya dokter di rumah sakit ini. | အစ်ကိုက ဒီဆေးရုံက ဆရာဝန်ပါ။
  熱:
    - fever | demam | အဖျား
    - 熱[ねつ] が あります から、 仕事[しごと] を 休[やす]みます。: I have a fever, so I'm taking the day off. | Saya demam, jadi tidak masuk kerja. | ဖျားနေလို့ အလုပ် နားပါမယ်။
  どうして:
    - why | kenapa | ဘာဖြစ်လို့
    - どうして この 仕事[しごと] を 始[はじ]めました か。: Why did you start this job? | Kenapa memulai pekerjaan ini? | ဘာဖြစ်လို့ ဒီအလုပ် စလုပ်တာလဲ။
  おなか:
    - belly | perut | ဗိုက်
    - アイス を 三[みっ]つ 食[た]べて、 おなか が 痛[いた]く なりました。: I ate three ice creams and got a stomach ache. | Saya makan tiga es krim, lalu sakit perut. | ရေခဲမုန့် သုံးခုစားပြီး ဗိုက်နာလာပါတယ်။
  風邪:
    - a cold | flu; pilek | အအေးမိခြင်း
    - 風邪[かぜ] の くすり は あります か。: Do you have any cold medicine? | Ada obat flu? | အအေးမိ ပျောက်ဆေး ရှိလား။
  引く:
    - to pull; to catch (a cold) | menarik; terkena (flu) | ဆွဲတယ်; (အအေး) မိတယ်
    - 雨[あめ] の 中[なか] を 歩[ある]いて、 風邪[かぜ] を 引[ひ]きました。: I walked in the rain and caught a cold. | Saya berjalan saat hujan, lalu terkena flu. | မိုးထဲ လျှောက်ပြီး အအေးမိသွားပါတယ်။
  保険証:
    - insurance card | kartu asuransi | အာမခံကတ်
    - 病院[びょういん] で 保険証[ほけんしょう] を 見[み]せます。: I show my insurance card at the hospital. | Di rumah sakit saya menunjukkan kartu asuransi. | ဆေးရုံမှာ အာမခံကတ် ပြပါတယ်။
  心配:
    - worry | khawatir | စိုးရိမ်ခြင်း
    - 母[はは] は いつも わたし の こと を 心配[しんぱい]して います。: My mother always worries about me. | Ibu selalu mengkhawatirkan saya. | အမေက ကျွန်မကို အမြဲ စိုးရိမ်နေပါတယ်။
  目:
    - eye | mata | မျက်စိ
    - 父[ちち] は 目[め] が 悪[わる]くて、 眼鏡[めがね] を かけて います。: My father has poor eyes and wears glasses. | Mata ayah kurang baik, jadi dia berkacamata. | အဖေ မျက်စိမကောင်းလို့ မျက်မှန် တပ်ထားပါတယ်။
  病気:
    - illness | penyakit | ရောဂါ
    - 病気[びょうき] で 学校[がっこう] を 休[やす]みました。: I missed school through illness. | Saya tidak masuk sekolah karena sakit. | နေမကောင်းလို့ ကျောင်း ပျက်ခဲ့ပါတယ်။
  疲れる:
    - to get tired | menjadi lelah | ပင်ပန်းတယ်
    - 朝[あさ] から 夜[よる] まで 働[はたら]いて、 疲[つか]れました。: I worked from morning to night and got tired. | Saya lelah bekerja dari pagi sampai malam. | မနက်ကနေ ညအထိ လုပ်ရလို့ ပင်ပန်းပါတယ်။
  受付:
    - reception desk | meja pendaftaran | ဧည့်ကြိုကောင်တာ
    - まず 受付[うけつけ] で なまえ を 書[か]いて ください。: First write your name at reception. | Pertama, tulis nama di meja pendaftaran. | အရင် ဧည့်ကြိုကောင်တာမှာ နာမည်ရေးပါ။
  〜回:
    - times (occasions) | kali | ကြိမ်
    - この 映画[えいが] は 三回[さんかい] 見[み]ました。: I saw this film three times. | Film ini saya tonton tiga kali. | ဒီရုပ်ရှင် သုံးကြိမ် ကြည့်ခဲ့ပါတယ်။
  耳:
    - ear | telinga | နား
    - 海[うみ] で 耳[みみ] に 水[みず] が 入[はい]りました。: I got water in my ear in the sea. | Di laut telinga saya kemasukan air. | ပင်လယ်မှာ နားထဲ ရေဝင်သွားပါတယ်။
  たばこ:
    - cigarette | rokok | ဆေးလိပ်
    - お酒[さけ] と たばこ は だめ です よ。: No alcohol or cigarettes. | Alkohol dan rokok tidak boleh, ya. | အရက်နဲ့ ဆေးလိပ် မရပါဘူးနော်။
  吸う:
    - to smoke; to breathe in | mengisap | ရှူတယ်; (ဆေးလိပ်) သောက်တယ်
    - 父[ちち] は 外[そと] で たばこ を 吸[す]います。: My father smokes outside. | Ayah merokok di luar. | အဖေက အပြင်မှာ ဆေးလိပ် သောက်ပါတယ်။
  お大事に:
    - get well soon | semoga lekas sembuh | ကျန်းမာရေး ဂရုစိုက်ပါ
    - 風邪[かぜ] です か。 お大事[だいじ]に。: A cold? Get well soon. | Flu, ya? Semoga lekas sembuh. | အအေးမိတာလား။ ဂရုစိုက်ပါ။
  体:
    - body | tubuh | ခန္ဓာကိုယ်
    - 野菜[やさい] は 体[からだ] に いい です。: Vegetables are good for your body. | Sayur baik untuk tubuh. | အသီးအရွက်က ခန္ဓာကိုယ်အတွက် ကောင်းပါတယ်။
  足:
    - foot; leg | kaki | ခြေထောက်
    - 靴[くつ] が 小[ちい]さくて、 足[あし] が 痛[いた]い です。: My shoes are small and my feet hurt. | Sepatunya sempit, kaki saya sakit. | ဖိနပ်ကျပ်လို့ ခြေထောက် နာပါတယ်။
  忘れる:
    - to forget | lupa | မေ့တယ်
    - 電車[でんしゃ] に かさ を 忘[わす]れました。: I forgot my umbrella on the train. | Payung saya tertinggal di kereta. | ရထားပေါ်မှာ ထီး မေ့ကျန်ခဲ့ပါတယ်။
  看護師:
    - nurse | perawat | သူနာပြု
    - 医者[いしゃ] と 看護師[かんごし] が へや に 来[き]ました。: The doctor and nurse came to the room. | Dokter dan perawat datang ke kamar. | ဆရာဝန်နဲ့ သူနာပြု အခန်းကို လာပါတယ်။
  気分:
    - how one feels | rasa badan; suasana hati | နေထိုင်ရပုံ; စိတ်အခြေအနေ
    - バス の 中[なか] で 気分[きぶん] が 悪[わる]く なりました。: I began to feel sick on the bus. | Di bus saya merasa tidak enak badan. | ကားပေါ်မှာ နေရတာ မအီမသာ ဖြစ်လာပါတယ်။
  だから:
    - so; therefore | karena itu | ဒါကြောင့်
    - 明日[あした] は 早[はや]い です。 だから、 もう 寝[ね]ます。: I start early tomorrow. So I'm off to bed. | Besok harus bangun pagi. Karena itu saya tidur sekarang. | မနက်ဖြန် စောစော ထရမယ်။ ဒါကြောင့် အိပ်တော့မယ်။
  のど:
    - throat | tenggorokan | လည်ချောင်း
    - たくさん 歌[うた]って、 のど が 痛[いた]い です。: I sang a lot and my throat hurts. | Banyak menyanyi, tenggorokan saya sakit. | သီချင်း အများကြီးဆိုလို့ လည်ချောင်း နာပါတယ်။
  薬局:
    - pharmacy | apotek | ဆေးဆိုင်
    - 隣[となり] の 薬局[やっきょく] で くすり を もらいます。: I get my medicine at the pharmacy next door. | Saya mengambil obat di apotek sebelah. | ဘေးက ဆေးဆိုင်မှာ ဆေးထုတ်ပါတယ်။
  出す:
    - to take out; to hand in | mengeluarkan; menyerahkan | ထုတ်တယ်; တင်သွင်းတယ်
    - かばん から 財布[さいふ] を 出[だ]しました。: I took my wallet out of my bag. | Saya mengeluarkan dompet dari tas. | အိတ်ထဲက ပိုက်ဆံအိတ် ထုတ်ပါတယ်။
  無理:
    - impossible; overdoing it | mustahil; memaksakan diri | မဖြစ်နိုင်တဲ့; အားစိုက်လွန်ခြင်း
    - 足[あし] が 痛[いた]い です から、 サッカー は 無理[むり] です。: My leg hurts, so football is impossible. | Kaki saya sakit, jadi mustahil main bola. | ခြေထောက်နာလို့ ဘောလုံးကန်ဖို့ မဖြစ်နိုင်ပါဘူး။
  おととい:
    - the day before yesterday | kemarin lusa | တစ်နေ့က (လွန်ခဲ့တဲ့ နှစ်ရက်)
    - おととい も 昨日[きのう] も 雨[あめ] でした。: It rained yesterday and the day before. | Kemarin lusa dan kemarin hujan. | တစ်နေ့ကရော မနေ့ကရော မိုးရွာပါတယ်။
  鼻:
    - nose | hidung | နှာခေါင်း
    - 犬[いぬ] は 鼻[はな] が とても いい です。: Dogs have very good noses. | Hidung anjing sangat tajam. | ခွေးက အနံ့ခံ အရမ်း ကောင်းပါတယ်။
  せき:
    - cough | batuk | ချောင်းဆိုးခြင်း
    - せき が 出[で]ます から、 マスク を します。: I have a cough, so I wear a mask. | Saya batuk, jadi memakai masker. | ချောင်းဆိုးလို့ နှာခေါင်းစည်း တပ်ပါတယ်။
  けが:
    - injury | cedera; luka | ဒဏ်ရာ
    - ナイフ で 手[て] に けが を しました。: I injured my hand with a knife. | Tangan saya terluka kena pisau. | ဓားနဲ့ လက်မှာ ဒဏ်ရာရပါတယ်။
  治る:
    - to get better | sembuh | ပျောက်ကင်းတယ်
    - よく 寝[ね]て、 風邪[かぜ] が 治[なお]りました。: I slept well and my cold got better. | Setelah tidur nyenyak, flu saya sembuh. | ကောင်းကောင်းအိပ်လိုက်တော့ အအေးမိတာ ပျောက်ပါပြီ။
  夕方:
    - late afternoon | sore | ညနေခင်း
    - 夕方[ゆうがた] 五時[ごじ] ごろ、 暗[くら]く なります。: It gets dark at about five in the evening. | Sekitar pukul lima sore mulai gelap. | ညနေ ငါးနာရီလောက် မှောင်လာပါတယ်။
kanji:
  目:
    - eye | mata | မျက်စိ
    - Stood on end, with the pupil between two lines, this is an <eye>. | Digambar tegak dengan biji di tengahnya, inilah <mata>. | အလယ်မှာ သူငယ်အိမ်ပါတဲ့ ထောင်လိုက် <မျက်စိ> ပုံပါ။
  耳:
    - ear | telinga | နား
    - Folds inside and a long lobe below make an <ear>. | Lipatan di dalam dan cuping panjang di bawah membentuk <telinga>. | အထဲမှာ အတွန့်၊ အောက်မှာ အဖျားရှည်နဲ့ <နား> ပုံပါ။
  足:
    - foot | kaki | ခြေထောက်
    - Your <mouth> shouts “<stop>!” when someone treads on your <foot>. | <Mulut> berteriak “<berhenti>!” saat orang menginjak <kaki> Anda. | <ပါးစပ်> က “<ရပ်>” လို့ အော်မိတာ <ခြေထောက်> အနင်းခံရလို့ပါ။
  見:
    - see | melihat | မြင်
    - A giant <eye> runs about on <legs> to <see> everything. | <Mata> raksasa berlari dengan <tungkai> untuk <melihat> segalanya. | <မျက်စိ> ကြီးမှာ <ခြေတံ> ပေါက်ပြီး လျှောက်သွားတော့ အကုန် <မြင်> ရပါတယ်။
grammar:
  doushite:
    means: why? | kenapa? | ဘာဖြစ်လို့လဲ
    formation: どうして + question; answer + から | どうして + pertanyaan; jawaban + から | どうして + အမေး; အဖြေ + から
    explain: どうして asks for a reason, and the answer ends in から. On its own, say どうして です か. | どうして menanyakan alasan. Dalam jawaban, から diletakkan di akhir, tidak di awal seperti “karena”. | အကြောင်းရင်း မေးတာဖြစ်ပြီး အဖြေကို から နဲ့ ဆုံးပါတယ်။ သီးသန့်ဆို どうして です か ပါ။
    mistake:
      wrong: から 忙[いそが]しい です。
      right: 忙[いそが]しい です から。
      why: から follows the reason. | から mengikuti alasannya. | から က အကြောင်းရင်းနောက်မှာပါ။
    neighbour:
      どう: どう asks how something is. | どう menanyakan “bagaimana”. | どう က “ဘယ်လိုလဲ” ပါ။
    examples:
      - <どうして> 昨日[きのう] 休[やす]みました か。: Why were you off yesterday? | Kenapa kemarin tidak masuk? | မနေ့က ဘာဖြစ်လို့ နားတာလဲ။
      - <どうして> 医者[いしゃ] に なりました か。: Why did you become a doctor? | Kenapa Anda menjadi dokter? | ဘာဖြစ်လို့ ဆရာဝန် လုပ်တာလဲ။
      - 行[い]きません か。 <どうして> です か。: You aren't going? Why? | Tidak pergi? Kenapa? | မသွားဘူးလား။ ဘာဖြစ်လို့လဲ။
    exercises:
      - choose:
          <どうして> 日本[にほん] に 来[き]ました か。: Why did you come to Japan? | Kenapa datang ke Jepang? | ဘာဖြစ်လို့ ဂျပန် လာတာလဲ။
        wrong:
          いつ: This asks when. | Ini menanyakan kapan. | ဒါက အချိန် မေးတာပါ။
          どんな: This asks what kind. | Ini menanyakan jenis. | ဒါက အမျိုးအစား မေးတာပါ။
      - choose:
          「どうして です か。」 「頭[あたま] が 痛[いた]い です <から>。」: “Why?” “Because my head hurts.” | “Kenapa?” “Karena kepala saya sakit.” | “ဘာဖြစ်လို့လဲ။” “ခေါင်းကိုက်လို့ပါ။”
        wrong:
          まで: まで means “until”. | まで berarti “sampai”. | まで က “အထိ” ပါ။
          か: か asks a question. | か untuk bertanya. | か က အမေးပါ။
      - spot:
          <どうして> 冬[ふゆ] が 嫌[きら]い です か。: Why do you dislike winter? | Kenapa tidak suka musim dingin? | ဘာဖြစ်လို့ ဆောင်းကို မကြိုက်တာလဲ။
        error: どの
        why: “Why” is どうして. | “Kenapa” adalah どうして. | “ဘာဖြစ်လို့” က どうして ပါ။
      - order:
          どうして <窓[まど] / を / 開[あ]けました / か>。: Why did you open the window? | Kenapa membuka jendela? | ဘာဖြစ်လို့ ပြတင်းပေါက် ဖွင့်တာလဲ။
  nai-form:
    means: not (plain form) | tidak (bentuk biasa) | မ…ဘူး (ရိုးရိုးပုံ)
    formation: group 1 u → a + ない; group 2 る → ない; しない, 来[こ]ない | golongan 1 u → a + ない; golongan 2 る → ない; しない, 来[こ]ない | အုပ်စု ၁ u → a + ない; အုပ်စု ၂ る → ない; しない၊ 来[こ]ない
    explain: This is the plain form of ません and the base of several patterns. Verbs ending in う take わない, and ある becomes just ない. | Ini bentuk biasa dari ません dan dasar beberapa pola. Akhiran う menjadi わない, dan ある menjadi ない saja. | ません ရဲ့ ရိုးရိုးပုံပါ။ う နဲ့ ဆုံးရင် わない ဖြစ်ပြီး ある က ない ပဲ ဖြစ်ပါတယ်။
    mistake:
      wrong: 何[なに] も 買[か]あない。
      right: 何[なに] も 買[か]わない。
      why: う becomes わ. | う menjadi わ. | う က わ ဖြစ်ပါတယ်။
    neighbour:
      〜ません: Same meaning, but polite. | Artinya sama, tetapi sopan. | အဓိပ္ပာယ်တူပြီး ယဉ်ကျေးပါတယ်။
    slip: verb-group
    examples:
      - 今日[きょう] は 会社[かいしゃ] に <行[い]かない>。: I'm not going to work today. | Hari ini aku tidak ke kantor. | ဒီနေ့ ရုံး မသွားဘူး။
      - モチ は 野菜[やさい] を <食[た]べない>。: Mochi doesn't eat vegetables. | Mochi tidak makan sayur. | မိုချီ အသီးအရွက် မစားဘူး။
      - 熱[ねつ] は もう <ない> よ。: The fever's gone now. | Sudah tidak demam, kok. | အဖျား မရှိတော့ဘူး။
    exercises:
      - choose:
          お酒[さけ] は <飲[の]まない>。: I don't drink alcohol. | Aku tidak minum alkohol. | အရက် မသောက်ဘူး။
        wrong:
          飲[の]みない: む becomes ま. | む menjadi ま. | む က ま ဖြစ်ပါတယ်။
          飲[の]むない: む must change. | む harus berubah. | む ကို ပြောင်းရပါတယ်။
      - choose:
          バス が <来[こ]ない> ね。: The bus isn't coming, is it? | Busnya tidak datang, ya. | ကား မလာဘူးနော်။
        wrong:
          きない: 来[く]る is irregular and takes こ. | 来[く]る tidak beraturan, menjadi こ. | 来[く]る က ပုံမမှန်လို့ こ ဖြစ်ပါတယ်။
          くらない: 来[く]る is not group 1. | 来[く]る bukan golongan 1. | 来[く]る က အုပ်စု ၁ မဟုတ်ပါဘူး။
      - type:
          この 箱[はこ] は もう <使[つか]わない>。: I won't use this box any more. (plain) | Kotak ini tidak kupakai lagi. (biasa) | ဒီဘူး မသုံးတော့ဘူး။ (ရိုးရိုးပုံ)
        from: 使[つか]う
        why: う becomes わ. | う menjadi わ. | う က わ ဖြစ်ပါတယ်။
      - type:
          今年[ことし] は 国[くに] に <帰[かえ]らない>。: I'm not going home this year. (plain) | Tahun ini aku tidak pulang. (biasa) | ဒီနှစ် အိမ် မပြန်ဘူး။ (ရိုးရိုးပုံ)
        from: 帰[かえ]る
        why: 帰[かえ]る is group 1. | 帰[かえ]る golongan 1. | 帰[かえ]る က အုပ်စု ၁ ပါ။
  naide-kudasai:
    means: please don't | tolong jangan | မ…ပါနဲ့
    formation: ない form + で ください | bentuk ない + で ください | ない ပုံစံ + で ください
    explain: This politely asks someone not to do something. Friends drop ください. | Pola ini meminta dengan sopan agar tidak melakukan sesuatu. Dengan teman, ください dibuang. | မလုပ်ဖို့ ယဉ်ကျေးစွာ တောင်းဆိုတာပါ။ ရင်းနှီးရင် ください ဖြုတ်ပါတယ်။
    mistake:
      wrong: 行[い]かなくて ください。
      right: 行[い]かないで ください。
      why: Requests use ないで. | Permintaan memakai ないで. | တောင်းဆိုရာမှာ ないで ပါ။
    neighbour:
      〜て ください: That asks someone to do it. | Itu meminta agar dilakukan. | အဲဒါက လုပ်ခိုင်းတာပါ။
    examples:
      - 今晩[こんばん] は お風呂[ふろ] に <入[はい]らないで ください>。: Please don't take a bath tonight. | Malam ini jangan berendam. | ဒီည ရေမစိမ်ပါနဲ့။
      - <心配[しんぱい]しないで ください>。: Please don't worry. | Jangan khawatir. | မစိုးရိမ်ပါနဲ့။
      - 保険証[ほけんしょう] を <忘[わす]れないで ください>。: Don't forget your insurance card. | Jangan lupa kartu asuransi. | အာမခံကတ် မမေ့ပါနဲ့။
    exercises:
      - choose:
          ここ で <走[はし]らないで> ください。: Please don't run here. | Jangan berlari di sini. | ဒီမှာ မပြေးပါနဲ့။
        wrong:
          走[はし]って: This asks them to run. | Ini menyuruh berlari. | ဒါက ပြေးခိုင်းတာပါ။
          走[はし]らない: で is missing. | Kurang で. | で ကျန်နေပါတယ်။
      - choose:
          その ボタン は <押[お]さないで> ください。: Don't press that button. | Jangan tekan tombol itu. | အဲဒီခလုတ် မနှိပ်ပါနဲ့။
        wrong:
          押[お]しないで: す becomes さ. | す menjadi さ. | す က さ ဖြစ်ပါတယ်။
          押[お]さなくて: Requests use ないで. | Permintaan memakai ないで. | တောင်းဆိုရာမှာ ないで ပါ။
      - type:
          電気[でんき] を <消[け]さないで> ください。: Please don't turn off the light. | Jangan matikan lampu. | မီး မပိတ်ပါနဲ့။
        from: 消[け]す
        why: Add で to 消[け]さない. | Tambahkan で pada 消[け]さない. | 消[け]さない မှာ で ထည့်ပါ။
      - order:
          <写真[しゃしん] / を / 撮[と]らないで / ください>。: Please don't take photos. | Jangan memotret. | ဓာတ်ပုံ မရိုက်ပါနဲ့။
  nakereba-narimasen:
    means: must | harus | …ရမယ်
    formation: ない → なければ なりません | ない → なければ なりません | ない → なければ なりません
    explain: This says something is necessary. Its two negatives, “if not, it won't do”, add up to “must”. | Pola ini berarti “harus”. Bentuknya negatif ganda, “kalau tidak, tidak bisa”. | “မလုပ်ရင် မဖြစ်ဘူး” ဆိုတဲ့ သဘောနဲ့ လုပ်ရမယ်လို့ ဆိုတာပါ။
    mistake:
      wrong: 行[い]きなければ なりません。
      right: 行[い]かなければ なりません。
      why: Start from the ない form. | Mulai dari bentuk ない. | ない ပုံစံကနေ ပြောင်းပါ။
    neighbour:
      〜て ください: That is a request, not a necessity. | Itu permintaan, bukan keharusan. | အဲဒါက တောင်းဆိုတာပါ။
    examples:
      - 毎日[まいにち] くすり を <飲[の]まなければ なりません>。: I must take medicine every day. | Saya harus minum obat tiap hari. | နေ့တိုင်း ဆေးသောက်ရပါမယ်။
      - 土曜日[どようび] も <働[はたら]かなければ なりません>。: I have to work on Saturday too. | Sabtu pun saya harus bekerja. | စနေလည်း အလုပ်လုပ်ရပါမယ်။
      - もういちど <来[こ]なければ なりません> か。: Do I have to come again? | Haruskah saya datang lagi? | ထပ်လာရဦးမလား။
    exercises:
      - choose:
          四時[よじ] に <起[お]きなければ なりません>。: I must get up at four. | Saya harus bangun pukul empat. | လေးနာရီ ထရပါမယ်။
        wrong:
          起[お]きて も いい です: This means “may”. | Ini berarti “boleh”. | ဒါက ခွင့်ပြုတာပါ။
          起[お]きません: This means “won't”. | Ini berarti “tidak”. | ဒါက “မထဘူး” ပါ။
      - choose:
          ここ で 靴[くつ] を 脱[ぬ]がなければ <なりません>。: You must take off your shoes here. | Di sini harus melepas sepatu. | ဒီမှာ ဖိနပ် ချွတ်ရပါမယ်။
        wrong:
          なります: The ending must be negative. | Akhirnya harus negatif. | အဆုံးက အငြင်း ဖြစ်ရပါတယ်။
          ください: ください cannot follow なければ. | ください tidak mengikuti なければ. | なければ နောက် ください မလိုက်ပါဘူး။
      - type:
          三千円[さんぜんえん] <払[はら]わなければ> なりません。: I have to pay 3,000 yen. | Saya harus membayar 3.000 yen. | ယန်း သုံးထောင် ပေးရပါမယ်။
        from: 払[はら]う
        also: はらわなくては
        why: ない becomes なければ. | ない menjadi なければ. | ない က なければ ဖြစ်ပါတယ်။
      - order:
          <医者[いしゃ] / を / 呼[よ]ばなければ / なりません>。: We must call a doctor. | Kita harus memanggil dokter. | ဆရာဝန် ခေါ်ရပါမယ်။
  nakute-mo-ii:
    means: need not | tidak perlu | မ…လည်း ရတယ်
    formation: ない → なくて も いい です | ない → なくて も いい です | ない → なくて も いい です
    explain: This says it is fine not to do something. It is the opposite of なければ なりません. | Pola ini berarti tidak melakukan pun boleh. Ini lawan dari なければ なりません. | မလုပ်လည်း ရတယ်လို့ ဆိုတာပါ။ なければ なりません ရဲ့ ဆန့်ကျင်ဘက်ပါ။
    mistake:
      wrong: 来[こ]ない も いい です。
      right: 来[こ]なくて も いい です。
      why: ない becomes なくて. | ない menjadi なくて. | ない က なくて ဖြစ်ပါတယ်။
    neighbour:
      〜ないで ください: That tells you not to; this leaves the choice to you. | Itu melarang; ini membebaskan. | အဲဒါက တားတာ၊ ဒါက ရွေးခွင့်ပေးတာပါ။
    examples:
      - 明日[あした] は 病院[びょういん] に <来[こ]なくて も いい です>。: You needn't come to the hospital tomorrow. | Besok tidak perlu ke rumah sakit. | မနက်ဖြန် ဆေးရုံ မလာလည်း ရပါတယ်။
      - 全部[ぜんぶ] <食[た]べなくて も いい です> よ。: You don't have to eat it all. | Tidak perlu dimakan semua. | အကုန် မစားလည်း ရပါတယ်။
      - シャツ は <脱[ぬ]がなくて も いい です>。: You needn't take off your shirt. | Kemeja tidak perlu dilepas. | အင်္ကျီ မချွတ်လည်း ရပါတယ်။
    exercises:
      - choose:
          <急[いそ]がなくて も いい です> よ。: There's no need to hurry. | Tidak perlu terburu-buru. | အလျင်မလိုလည်း ရပါတယ်။
        wrong:
          急[いそ]がなければ なりません: This means “must”. | Ini berarti “harus”. | ဒါက “ရမယ်” ပါ။
          急[いそ]いで ください: This asks them to hurry. | Ini menyuruh bergegas. | ဒါက လောတာပါ။
      - choose:
          なまえ は <書[か]かなくて> も いい です。: You needn't write your name. | Nama tidak perlu ditulis. | နာမည် မရေးလည်း ရပါတယ်။
        wrong:
          書[か]いて: This means “may write”. | Ini berarti “boleh menulis”. | ဒါက “ရေးလို့ရ” ပါ။
          書[か]かない: ない must become なくて. | ない harus menjadi なくて. | ない ကို なくて ပြောင်းရပါတယ်။
      - type:
          わたし を <待[ま]たなくて> も いい です。: You needn't wait for me. | Tidak perlu menunggu saya. | ကျွန်မကို မစောင့်လည်း ရပါတယ်။
        from: 待[ま]つ
        also: またないで
        why: 待[ま]たない becomes 待[ま]たなくて. | 待[ま]たない menjadi 待[ま]たなくて. | 待[ま]たない က 待[ま]たなくて ဖြစ်ပါတယ်။
      - order:
          <お金[かね] は / 払[はら]わなくて / も / いい です>。: You don't have to pay. | Tidak perlu membayar. | ပိုက်ဆံ မပေးလည်း ရပါတယ်။
  frequency-ni:
    means: times per period | kali dalam (sehari, setahun) | …ကို …ကြိမ်
    formation: period + に + number of times | jangka waktu + に + berapa kali | ကာလ + に + အကြိမ်ရေ
    explain: The period comes first, with に, and then the count. As “one day”, 一日[いちにち] is read いちにち. | Jangka waktu disebut dulu, kebalikan dari “tiga kali sehari”. Untuk “sehari”, bacaannya いちにち. | “တစ်နေ့ကို သုံးကြိမ်” လိုပဲ ကာလက ရှေ့မှာပါ။ “တစ်ရက်” ကို いちにち လို့ ဖတ်ပါတယ်။
    mistake:
      wrong: 三回[さんかい] に 一年[いちねん] 帰[かえ]ります。
      right: 一年[いちねん] に 三回[さんかい] 帰[かえ]ります。
      why: The period comes first. | Jangka waktu lebih dulu. | ကာလက အရင်ပါ။
    neighbour:
      三時[さんじ] に: After a clock time, に means “at”. | Setelah jam, に berarti “pada”. | နာရီနောက်က に က “မှာ” ပါ။
    examples:
      - この くすり は <一日[いちにち] に 三回[さんかい]> 飲[の]みます。: Take this medicine three times a day. | Obat ini diminum tiga kali sehari. | ဒီဆေးကို တစ်နေ့ သုံးကြိမ် သောက်ပါ။
      - <二年[にねん] に 一回[いっかい]>、 国[くに] に 帰[かえ]ります。: I go home once every two years. | Saya pulang dua tahun sekali. | နှစ်နှစ်တစ်ကြိမ် အိမ်ပြန်ပါတယ်။
      - <三日[みっか] に 一回[いっかい]> 洗濯[せんたく]します。: I do laundry every three days. | Saya mencuci tiga hari sekali. | သုံးရက်တစ်ကြိမ် အဝတ်လျှော်ပါတယ်။
    exercises:
      - choose:
          一日[いちにち] <に> 二回[にかい] 歯[は] を 磨[みが]きます。: I brush my teeth twice a day. | Saya menggosok gigi dua kali sehari. | တစ်နေ့ နှစ်ကြိမ် သွားတိုက်ပါတယ်။
        wrong:
          を: The period is not an object. | Jangka waktu bukan objek. | ကာလက ကံ မဟုတ်ပါဘူး။
          と: と means “and”. | と berarti “dan”. | と က “နဲ့” ပါ။
      - choose:
          <一年[いちねん] に 二回[にかい]> 病院[びょういん] に 行[い]きます。: I go to hospital twice a year. | Saya ke rumah sakit dua kali setahun. | တစ်နှစ် နှစ်ကြိမ် ဆေးရုံ သွားပါတယ်။
        wrong:
          二年[にねん] に 一回[いっかい]: This is once in two years. | Ini dua tahun sekali. | ဒါက နှစ်နှစ်တစ်ကြိမ်ပါ။
          二回[にかい] に 一年[いちねん]: The period comes first. | Jangka waktu lebih dulu. | ကာလက အရင်ပါ။
      - order:
          掃除[そうじ] は <二日[ふつか] / に / 一回[いっかい] / です>。: Cleaning is once every two days. | Bersih-bersihnya dua hari sekali. | သန့်ရှင်းရေးက နှစ်ရက်တစ်ကြိမ်ပါ။
      - spot:
          テスト は 一年[いちねん] <に> 四回[よんかい] あります。: There are four tests a year. | Tes diadakan empat kali setahun. | စာမေးပွဲ တစ်နှစ် လေးကြိမ် ရှိပါတယ်။
        error: を
        why: “Per” is に. | “Per” adalah に. | ကာလနောက်မှာ に ပါ။
passages:
  medicine-bag:
    title: On the medicine bag | Di kantong obat | ဆေးအိတ်ပေါ်က စာ
    lines:
      - ¶ 白[しろ]い くすり は せき の くすり です。 一日[いちにち] に 三回[さんかい]、 ご飯[はん] を 食[た]べて から 飲[の]んで ください。: The white medicine is for coughs. Take it three times a day after meals. | Obat putih untuk batuk. Minum tiga kali sehari setelah makan. | ဆေးအဖြူက ချောင်းဆိုးပျောက်ဆေးပါ။ တစ်နေ့ သုံးကြိမ် အစာစားပြီးမှ သောက်ပါ။
      - 黄色[きいろ]い くすり は 熱[ねつ] の くすり です。 熱[ねつ] が ない 日[ひ] は 飲[の]まなくて も いい です。: The yellow one is for fever. You needn't take it on days without fever. | Obat kuning untuk demam. Tidak perlu diminum pada hari tanpa demam. | ဆေးအဝါက အဖျားကျဆေးပါ။ မဖျားတဲ့နေ့ မသောက်လည်း ရပါတယ်။
      - 眠[ねむ]く なります から、 自転車[じてんしゃ] に 乗[の]らないで ください。: You will get sleepy, so do not ride a bicycle. | Obat membuat mengantuk, jadi jangan naik sepeda. | အိပ်ငိုက်တတ်လို့ စက်ဘီး မစီးပါနဲ့။
      - お大事[だいじ]に。: Get well soon. | Semoga lekas sembuh. | ဂရုစိုက်ပါ။
    questions:
      - ask: What is the white medicine for? | Obat putih untuk apa? | ဆေးအဖြူက ဘာအတွက်လဲ။
        right: せき
        wrong:
          - 熱[ねつ]
          - けが
        evidence: 1
      - ask: Why should you not cycle? | Mengapa jangan bersepeda? | ဘာကြောင့် စက်ဘီး မစီးရလဲ။
        right: 眠[ねむ]く なります から。
        wrong:
          - 寒[さむ]く なります から。
          - 痛[いた]く なります から。
        evidence: 3
  off-work:
    title: A message to the foreman | Pesan untuk mandor | အလုပ်ကြပ်ဆီ ပို့တဲ့စာ
    lines:
      - ¶ 石川[いしかわ] さん、 おととい サッカー で 足[あし] に けが を しました。: Mr Ishikawa, I hurt my leg at football two days ago. | Pak Ishikawa, kemarin lusa kaki saya cedera saat main bola. | အီရှိကာဝါဆန်း၊ တစ်နေ့က ဘောလုံးကန်ရင်း ခြေထောက် ဒဏ်ရာရပါတယ်။
      - 今朝[けさ] も まだ 痛[いた]い です。 だから、 病院[びょういん] に 行[い]かなければ なりません。: It still hurts this morning, so I must go to the hospital. | Pagi ini masih sakit. Karena itu saya harus ke rumah sakit. | ဒီမနက်လည်း နာတုန်းမို့ ဆေးရုံ သွားရပါမယ်။
      - 午前[ごぜん] の 仕事[しごと] は 無理[むり] です が、 午後[ごご] は 行[い]きます。: I can't manage the morning, but I'll come in the afternoon. | Kerja pagi tidak bisa, tetapi siang saya datang. | မနက်ပိုင်း မဖြစ်နိုင်ပေမဲ့ နေ့လယ် လာပါမယ်။
      - 手[て] は だいじょうぶ です から、 座[すわ]って 働[はたら]いて も いい です か。: My hands are fine, so may I work sitting down? | Tangan saya tidak apa-apa, jadi boleh bekerja sambil duduk? | လက်က ကောင်းလို့ ထိုင်ပြီး လုပ်လို့ ရမလား။
    questions:
      - ask: What is injured? | Apa yang cedera? | ဘယ်နေရာ ဒဏ်ရာရသလဲ။
        right: 足[あし]
        wrong:
          - 手[て]
          - 頭[あたま]
        evidence: 1
      - ask: When will the writer come to work? | Kapan penulis masuk kerja? | ဘယ်တော့ အလုပ်လာမလဲ။
        right: 今日[きょう] の 午後[ごご]
        wrong:
          - 今日[きょう] の 午前[ごぜん]
          - 明日[あした] の 午後[ごご]
        evidence: 3
dialogues:
  seeing-the-doctor:
    title: It's a cold | Ini flu | အအေးမိတာပါ
    scene: clinic
    lines:
      - (man) 今日[きょう] は どう しました か。: What brings you in today? | Ada keluhan apa hari ini? | ဒီနေ့ ဘာဖြစ်လာလဲ။
      - (ani) おととい から のど が 痛[いた]くて、 昨日[きのう] の 夕方[ゆうがた]、 熱[ねつ] も 出[で]ました。: My throat has hurt for two days, and yesterday evening I got a fever. | Tenggorokan sakit sejak kemarin lusa, dan kemarin sore demam. | တစ်နေ့ကတည်းက လည်ချောင်းနာပြီး မနေ့ညနေ ဖျားပါတယ်။
      - (man) 口[くち] を 開[あ]けて ください。 風邪[かぜ] です ね。 三日[みっか] ぐらい で 治[なお]ります。: Open your mouth. It's a cold. It will clear up in about three days. | Buka mulutnya. Ini flu. Sekitar tiga hari sembuh. | ပါးစပ်ဟပါ။ အအေးမိတာပဲ။ သုံးရက်လောက်ဆို ပျောက်ပါမယ်။
      - (ani) 介護[かいご] の 仕事[しごと] は 休[やす]まなければ なりません か。: Must I take time off my care job? | Haruskah saya libur dari kerja perawatan? | ပြုစုရေးအလုပ် နားရမလား။
      - (man) はい。 無理[むり] を しないで ください。: Yes. Don't overdo it. | Ya. Jangan memaksakan diri. | ဟုတ်ကဲ့။ အတင်း မလုပ်ပါနဲ့။
      - (ani) じゃあ、 漢字[かんじ] の 勉強[べんきょう] も だめ です ね。: Then no kanji study either, right? | Kalau begitu, belajar kanji juga tidak boleh, ya. | ဒါဆို ခန်းဂျီးလည်း မကျက်ရဘူးပေါ့နော်။
      - (man) それ は して も いい です よ。 お大事[だいじ]に。: That you may do. Take care. | Itu boleh. Semoga lekas sembuh. | အဲဒါတော့ ရပါတယ်။ ဂရုစိုက်ပါ။
    questions:
      - ask: When did the fever start? | Kapan demamnya mulai? | ဘယ်တုန်းက စဖျားသလဲ။
        right: 昨日[きのう]
        wrong:
          - おととい
          - 今朝[けさ]
        evidence: 2
      - ask: What may Ani do? | Apa yang boleh dilakukan Ani? | အာနီ ဘာလုပ်လို့ ရသလဲ။
        right: 漢字[かんじ] の 勉強[べんきょう]
        wrong:
          - 介護[かいご] の 仕事[しごと]
          - 夕方[ゆうがた] の 散歩[さんぽ]
        evidence: 7
  wrong-card:
    title: At reception | Di meja pendaftaran | ဧည့်ကြိုကောင်တာမှာ
    scene: counter
    lines:
      - (ken) すみません、 おなか が 痛[いた]くて、 気分[きぶん] が 悪[わる]い です。: Excuse me, my stomach hurts and I feel sick. | Permisi, perut saya sakit dan mual. | တစ်ဆိတ်လောက်၊ ဗိုက်နာပြီး နေမကောင်းလို့ပါ။
      - (woman) 保険証[ほけんしょう] を 出[だ]して ください。: Your insurance card, please. | Tolong serahkan kartu asuransi. | အာမခံကတ် ပေးပါ။
      - (ken) はい、 これ です。: Yes, here it is. | Ya, ini. | ဟုတ်ကဲ့၊ ဒီမှာပါ။
      - (woman) これ は 電車[でんしゃ] の きっぷ です よ。: This is a train ticket. | Ini tiket kereta. | ဒါ ရထားလက်မှတ်ပါ။
      - (ken) あっ、 うち に 忘[わす]れました。 帰[かえ]らなければ なりません か。: Oh, I left it at home. Do I have to go back? | Ah, tertinggal di rumah. Haruskah saya pulang? | ဟာ၊ အိမ်မှာ မေ့ခဲ့တယ်။ ပြန်ရမလား။
      - (woman) 帰[かえ]らなくて も いい です。 でも、 今日[きょう] は 全部[ぜんぶ] 自分[じぶん] で 払[はら]って ください。: No need. But today you must pay the full cost yourself. | Tidak perlu. Tetapi hari ini bayar penuh sendiri. | မပြန်လည်း ရပါတယ်။ ဒါပေမဲ့ ဒီနေ့ အကုန် ကိုယ်တိုင် ပေးပါ။
      - (ken) 頭[あたま] も 痛[いた]く なりました。: Now my head hurts too. | Kepala saya jadi ikut sakit. | ခေါင်းပါ ကိုက်လာပြီ။
    questions:
      - ask: Where is Ken's card? | Di mana kartu Ken? | ကဲန့်ကတ် ဘယ်မှာလဲ။
        right: うち
        wrong:
          - 電車[でんしゃ]
          - 受付[うけつけ]
        evidence: 5
      - ask: What hurt first? | Apa yang sakit lebih dulu? | ဘယ်နေရာ အရင် နာသလဲ။
        right: おなか
        wrong:
          - 頭[あたま]
          - のど
        evidence: 1
checked: 四時[よじ] 三千円[さんぜんえん] 一回[いっかい]
