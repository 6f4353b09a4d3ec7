words:
  右:
    - right (side) | kanan | ညာဘက်
    - トイレ は 入[い]り口[ぐち] の 右[みぎ] に あります。: The toilet is to the right of the entrance. | Toilet ada di kanan pintu masuk. | အိမ်သာက ဝင်ပေါက်ရဲ့ ညာဘက်မှာ ရှိပါတယ်။
  曲がる:
    - to turn | berbelok | ကွေ့တယ်
    - この バス は 次[つぎ]、 右[みぎ] に 曲[ま]がります。: This bus turns right next. | Bus ini selanjutnya belok kanan. | ဒီဘတ်စ်ကားက ရှေ့မှာ ညာဘက် ကွေ့ပါမယ်။
  銀行:
    - bank | bank | ဘဏ်
    - お金[かね] が ありません から、 銀行[ぎんこう] に 行[い]きます。: I have no cash, so I am going to the bank. | Karena tidak ada uang, saya pergi ke bank. | ပိုက်ဆံ မရှိလို့ ဘဏ်ကို သွားပါမယ်။
  有名:
    - famous | terkenal | နာမည်ကြီးတဲ့
    - 静岡[しずおか] の おちゃ は 有名[ゆうめい] です。: Shizuoka tea is famous. | Teh Shizuoka terkenal. | ရှီဇူအိုကာ လက်ဖက်ခြောက်က နာမည်ကြီးပါတယ်။
  道:
    - road; way | jalan | လမ်း
    - すみません、 駅[えき] までの 道[みち] が 分[わ]かりません。: Excuse me, I don't know the way to the station. | Maaf, saya tidak tahu jalan ke stasiun. | တစ်ဆိတ်လောက်၊ ဘူတာသွားတဲ့ လမ်းကို မသိလို့ပါ။
  左:
    - left (side) | kiri | ဘယ်ဘက်
    - 右[みぎ] が 兄[あに] で、 左[ひだり] が 弟[おとうと] です。: My big brother is on the right and my little brother on the left. | Yang kanan kakak saya, yang kiri adik saya. | ညာဘက်က အစ်ကို၊ ဘယ်ဘက်က ညီပါ။
  渡る:
    - to cross | menyeberang | ဖြတ်ကူးတယ်
    - 電車[でんしゃ] は 大[おお]きい 川[かわ] を 渡[わた]りました。: The train crossed a big river. | Kereta menyeberangi sungai besar. | ရထားက မြစ်ကြီးကို ဖြတ်ကူးပါတယ်။
  病院:
    - hospital | rumah sakit | ဆေးရုံ
    - 妹[いもうと] は この 病院[びょういん] で 生[う]まれました。: My little sister was born in this hospital. | Adik perempuan saya lahir di rumah sakit ini. | ညီမလေးကို ဒီဆေးရုံမှာ မွေးခဲ့ပါတယ်။
  まっすぐ:
    - straight | lurus | တည့်တည့်
    - ここ は 曲[ま]がりません。 まっすぐ 行[い]きます。: We don't turn here. We go straight on. | Di sini tidak belok. Kita jalan lurus. | ဒီမှာ မကွေ့ပါဘူး။ တည့်တည့် သွားပါမယ်။
  町:
    - town | kota | မြို့
    - バンドン は にぎやか な 町[まち] です。: Bandung is a lively town. | Bandung kota yang ramai. | ဘန်ဒေါင်းက စည်ကားတဲ့ မြို့ပါ။
  東:
    - east | timur | အရှေ့အရပ်
    - 東[ひがし] の へや は 朝[あさ]、 明[あか]るい です。: The east room is bright in the morning. | Kamar sebelah timur terang pada pagi hari. | အရှေ့ဘက် အခန်းက မနက်ပိုင်း လင်းပါတယ်။
  西:
    - west | barat | အနောက်အရပ်
    - 大阪[おおさか] は 静岡[しずおか] の 西[にし] に あります。: Osaka is west of Shizuoka. | Osaka ada di sebelah barat Shizuoka. | အိုဆာကာက ရှီဇူအိုကာရဲ့ အနောက်ဘက်မှာ ရှိပါတယ်။
  南:
    - south | selatan | တောင်ဘက်
    - インドネシア は 南[みなみ] の 国[くに] です。: Indonesia is a southern country. | Indonesia adalah negeri di selatan. | အင်ဒိုနီးရှားက တောင်ဘက်က နိုင်ငံပါ။
  北:
    - north | utara | မြောက်ဘက်
    - マンダレー は ヤンゴン の 北[きた] に あります。: Mandalay is north of Yangon. | Mandalay ada di utara Yangon. | မန္တလေးက ရန်ကုန်ရဲ့ မြောက်ဘက်မှာ ရှိပါတယ်။
  地図:
    - map | peta | မြေပုံ
    - 道[みち] が 分[わ]かりません ね。 地図[ちず] を 見[み]ましょう。: We don't know the way. Let's look at the map. | Kita tidak tahu jalan, ya. Mari lihat peta. | လမ်းမသိတော့ဘူးနော်။ မြေပုံ ကြည့်ရအောင်။
  信号:
    - traffic light | lampu lalu lintas | မီးပွိုင့်
    - 次[つぎ] の 信号[しんごう] を 左[ひだり] に 曲[ま]がります。: Turn left at the next traffic light. | Belok kiri di lampu lalu lintas berikutnya. | ရှေ့မီးပွိုင့်မှာ ဘယ်ဘက် ကွေ့ပါမယ်။
  止まる:
    - to come to a stop | berhenti | ရပ်တယ်
    - タクシー が ホテル の 前[まえ] に 止[と]まりました。: A taxi stopped in front of the hotel. | Taksi berhenti di depan hotel. | တက္ကစီက ဟိုတယ်ရှေ့မှာ ရပ်ပါတယ်။
  郵便局:
    - post office | kantor pos | စာတိုက်
    - この 郵便局[ゆうびんきょく] は 午後[ごご] 五時[ごじ] まで です。: This post office is open until 5 p.m. | Kantor pos ini buka sampai pukul lima sore. | ဒီစာတိုက်က ညနေ ငါးနာရီအထိပါ။
  近く:
    - nearby place | sekitar; tempat dekat | အနီးအနား
    - この 近[ちか]く に コンビニ が あります か。: Is there a convenience store near here? | Apakah ada minimarket di sekitar sini? | ဒီအနားမှာ ကွန်ဗီးနီးယန့်စ်ဆိုင် ရှိသလား။
  危ない:
    - dangerous | berbahaya | အန္တရာယ်ရှိတဲ့
    - 危[あぶ]ない！ 車[くるま] が 来[き]ます よ。: Look out! A car is coming. | Awas! Ada mobil datang. | သတိထား။ ကားလာနေတယ်။
  交差点:
    - intersection | persimpangan | လမ်းဆုံ
    - あの 交差点[こうさてん] に 信号[しんごう] は ありません。: There are no lights at that intersection. | Di persimpangan itu tidak ada lampu lalu lintas. | ဟိုလမ်းဆုံမှာ မီးပွိုင့် မရှိပါဘူး။
  教える:
    - to teach; to tell | mengajar; memberi tahu | သင်ပေးတယ်; ပြောပြတယ်
    - 姉[あね] は 高校[こうこう] で 英語[えいご] を 教[おし]えます。: My big sister teaches English at a high school. | Kakak saya mengajar bahasa Inggris di SMA. | အစ်မက အထက်တန်းကျောင်းမှာ အင်္ဂလိပ်စာ သင်ပေးပါတယ်။
  建物:
    - building | gedung | အဆောက်အအုံ
    - あの 高[たか]い 建物[たてもの] は 病院[びょういん] です。: That tall building is a hospital. | Gedung tinggi itu rumah sakit. | ဟို အဆောက်အအုံ အမြင့်ကြီးက ဆေးရုံပါ။
  間:
    - space between | antara | ကြား
    - 机[つくえ] と ベッド の 間[あいだ] に ねこ が います。: There is a cat between the desk and the bed. | Ada kucing di antara meja dan tempat tidur. | စားပွဲနဲ့ ခုတင်ကြားမှာ ကြောင်ရှိပါတယ်။
  多い:
    - numerous | banyak jumlahnya | များတဲ့
    - 週末[しゅうまつ] の デパート は 人[ひと] が 多[おお]い です。: Department stores are crowded at weekends. | Pada akhir pekan toserba banyak orangnya. | ပိတ်ရက်ဆို ကုန်တိုက်မှာ လူများပါတယ်။
  橋:
    - bridge | jembatan | တံတား
    - 橋[はし] の 上[うえ] から 川[かわ] の 魚[さかな] を 見[み]ました。: From the bridge I watched the fish in the river. | Dari atas jembatan saya melihat ikan di sungai. | တံတားပေါ်ကနေ မြစ်ထဲက ငါးတွေကို ကြည့်ခဲ့ပါတယ်။
  走る:
    - to run | berlari | ပြေးတယ်
    - 時間[じかん] が ありません。 駅[えき] まで 走[はし]りましょう。: There's no time. Let's run to the station. | Tidak ada waktu. Ayo lari ke stasiun. | အချိန်မရှိတော့ဘူး။ ဘူတာအထိ ပြေးကြရအောင်။
  交番:
    - police box | pos polisi | ရဲကင်း
    - 交番[こうばん] で 道[みち] を 聞[き]きました。: I asked the way at the police box. | Saya menanyakan jalan di pos polisi. | ရဲကင်းမှာ လမ်းမေးခဲ့ပါတယ်။
  〜メートル:
    - metres | meter | မီတာ
    - ここ から 銀行[ぎんこう] まで 百[ひゃく] メートル です。: It is a hundred metres from here to the bank. | Dari sini ke bank seratus meter. | ဒီကနေ ဘဏ်အထိ မီတာ တစ်ရာ ရှိပါတယ်။
  そちら:
    - that way (near you) | sebelah situ | အဲဒီဘက်
    - 出口[でぐち] は こちら じゃありません。 そちら です。: The exit is not this way. It is that way, by you. | Pintu keluar bukan di sebelah sini, tetapi di sebelah situ. | ထွက်ပေါက်က ဒီဘက် မဟုတ်ပါဘူး။ အဲဒီဘက်ပါ။
  角:
    - corner | sudut; pojok | ထောင့်
    - あの 角[かど] を 右[みぎ] に 曲[ま]がりましょう。: Let's turn right at that corner. | Mari belok kanan di pojok itu. | ဟိုထောင့်မှာ ညာဘက် ကွေ့ရအောင်။
  バス停:
    - bus stop | halte bus | ဘတ်စ်ကားမှတ်တိုင်
    - バス停[てい] で 三十分[さんじゅっぷん] 待[ま]ちました。: I waited thirty minutes at the bus stop. | Saya menunggu tiga puluh menit di halte bus. | ဘတ်စ်ကားမှတ်တိုင်မှာ မိနစ်သုံးဆယ် စောင့်ခဲ့ပါတယ်။
  どちら:
    - which way; which of two | sebelah mana; mana dari dua | ဘယ်ဘက်လဲ (အမေး); နှစ်ခုထဲက ဘယ်ဟာ
    - 北[きた] は どちら です か。: Which way is north? | Utara di sebelah mana? | မြောက်ဘက်က ဘယ်ဘက်မှာလဲ။
  向こう:
    - the other side | seberang | ဟိုဘက်
    - 学校[がっこう] は 川[かわ] の 向[む]こう に あります。: The school is on the other side of the river. | Sekolahnya ada di seberang sungai. | ကျောင်းက မြစ်ဟိုဘက်မှာ ရှိပါတယ်။
  少ない:
    - few | sedikit jumlahnya | နည်းတဲ့
    - 夜[よる] は バス が 少[すく]ない です から、 歩[ある]きます。: There are few buses at night, so I walk. | Karena malam hari busnya sedikit, saya berjalan kaki. | ညဘက် ဘတ်စ်ကား နည်းလို့ လမ်းလျှောက်ပါတယ်။
kanji:
  右:
    - right | kanan | ညာ
    - Your <left hand> holds the bowl while you feed your <mouth> with the <right>. | <Tangan kiri> memegang mangkuk, dan <mulut> disuapi dengan tangan <kanan>. | <ဘယ်လက်> က ပန်းကန်ကိုင်ပြီး <ပါးစပ်> ထဲ ခွံ့တဲ့လက်က <ညာ> ပါ။
  左:
    - left | kiri | ဘယ်ဘက်
    - The <left hand> steadies the wood for your <craft>, so keep the saw away from the <left>. | <Tangan kiri> menahan kayu <kerajinan>, jadi jauhkan gergaji dari sisi <kiri>. | <ဘယ်လက်> က <လက်မှု> ပစ္စည်းကို ဖိထားလို့ လွှကို <ဘယ်ဘက်> မရောက်စေနဲ့။
  東:
    - east | timur | အရှေ့
    - Behind a <tree>, the <sun> climbs up in the <east>. | Di balik <pohon>, <matahari> terbit di <timur>. | <သစ်ပင်> နောက်ကနေ <နေ> ထွက်လာတဲ့ဘက်က <အရှေ့> ပါ။
  西:
    - west | barat | အနောက်
    - <One> tired traveller, <mouth> yawning and <legs> dragging, follows the sunset to the <west>. | <Satu> pengembara, dengan <mulut> menguap dan <tungkai> lelah, mengikuti senja ke <barat>. | ခရီးသည် <တစ်> ယောက် <ပါးစပ်> သမ်း၊ <ခြေတံ> ဆွဲပြီး နေဝင်ရာ <အနောက်> ကို သွားပါတယ်။
  南:
    - south | selatan | တောင်ဘက်
    - <Ten> ants on a window <frame> turn their wet <feelers> to <dry> in the warm wind from the <south>. | <Sepuluh> semut di <bingkai> jendela menjemur <sungut> sampai <kering> oleh angin dari <selatan>. | ပုရွက်ဆိတ် <တစ်ဆယ်> က ပြတင်း <ဘောင်> ပေါ်မှာ <ဦးမှင်> တွေ <ခြောက်သွေ့> အောင် <တောင်ဘက်> လေကို ခံနေပါတယ်။
  北:
    - north | utara | မြောက်ဘက်
    - Leaning on a <rod>, <two> frozen hikers share one <spoon> of soup in the far <north>. | Bertumpu pada <tongkat>, <dua> pendaki yang kedinginan berbagi satu <sendok> sup di <utara>. | <တုတ်> ထောက်ထားတဲ့ လူ <နှစ်> ယောက် စွပ်ပြုတ် တစ် <ဇွန်း> ကို မျှသောက်နေတာ အေးလှတဲ့ <မြောက်ဘက်> မှာပါ။
grammar:
  path-o:
    means: along; across; through | melalui; melintasi | ဖြတ်ပြီး; တစ်လျှောက်
    formation: place + を + verb of movement | tempat + を + kata kerja gerak | နေရာ + を + ရွေ့လျားမှုပြ ကြိယာ
    explain: With verbs such as 渡[わた]る, 歩[ある]く and 曲[ま]がる, を marks the place you move through. The direction you turn takes に. | Dengan 渡[わた]る, 歩[ある]く, dan 曲[ま]がる, tempat yang dilalui memakai を, walaupun terjemahannya “di”. Arah belok memakai に. | 渡[わた]る၊ 歩[ある]く၊ 曲[ま]がる တို့နဲ့ဆို ဖြတ်သွားတဲ့ နေရာကို を နဲ့ ပြပါတယ်။ ကွေ့မယ့်ဘက်ကိုတော့ に နဲ့ ပြပါတယ်။
    mistake:
      wrong: 毎朝[まいあさ] 公園[こうえん] に 散歩[さんぽ]します。
      right: 毎朝[まいあさ] 公園[こうえん] を 散歩[さんぽ]します。
      why: You stroll through the park, so it takes を. | Taman adalah tempat yang dilalui, jadi pakai を. | ပန်းခြံထဲ ဖြတ်လျှောက်တာမို့ を သုံးပါတယ်။
    neighbour:
      〜に 行[い]きます: に marks the end of the journey; を marks the route. | に menandai tujuan; を menandai rute. | に က ပန်းတိုင်၊ を က လမ်းကြောင်းပါ။
    slip: particle
    examples:
      - ここ で 道[みち] <を> 渡[わた]りましょう。: Let's cross the road here. | Mari menyeberang jalan di sini. | ဒီမှာ လမ်းကူးရအောင်။
      - 犬[いぬ] と 川[かわ] の そば <を> 歩[ある]きました。: I walked along the river with the dog. | Saya berjalan menyusuri tepi sungai bersama anjing. | ခွေးနဲ့အတူ မြစ်ဘေး တစ်လျှောက် လျှောက်ခဲ့ပါတယ်။
      - 銀行[ぎんこう] の 前[まえ] <を> 右[みぎ] に 曲[ま]がります。: Turn right in front of the bank. | Belok kanan di depan bank. | ဘဏ်ရှေ့မှာ ညာဘက် ကွေ့ပါတယ်။
    exercises:
      - choose:
          この 道[みち] <を> まっすぐ 行[い]きます。: Go straight along this road. | Jalan lurus menyusuri jalan ini. | ဒီလမ်းအတိုင်း တည့်တည့် သွားပါတယ်။
        wrong:
          が: The road is not the one going. | Bukan jalannya yang pergi. | လမ်းက သွားတာ မဟုတ်ပါဘူး။
          と: と means “with”. | と berarti “bersama”. | と က “နဲ့အတူ” ပါ။
      - choose:
          バス で 川[かわ] <を> 渡[わた]りました。: We crossed the river by bus. | Kami menyeberangi sungai dengan bus. | ဘတ်စ်ကားနဲ့ မြစ်ကို ဖြတ်ခဲ့ပါတယ်။
        wrong:
          に: The river is not the destination. | Sungai bukan tujuannya. | မြစ်က ပန်းတိုင် မဟုတ်ပါဘူး။
          で: What you cross takes を. | Yang diseberangi memakai を. | ဖြတ်ကူးတဲ့ နေရာမှာ を သုံးပါတယ်။
      - order:
          <静[しず]か な / 道[みち] / を / 歩[ある]きたい です>。: I want to walk along a quiet road. | Saya ingin menyusuri jalan yang sepi. | တိတ်ဆိတ်တဲ့ လမ်းမှာ လျှောက်ချင်ပါတယ်။
      - spot:
          京都[きょうと] の 町[まち] <を> 散歩[さんぽ]しました。: I strolled through Kyoto. | Saya berjalan-jalan di kota Kyoto. | ကျိုတိုမြို့ထဲ လမ်းလျှောက်ခဲ့ပါတယ်။
        error: に
        why: The place you stroll through takes を. | Tempat yang dilalui memakai を. | ဖြတ်လျှောက်တဲ့ နေရာမှာ を သုံးပါတယ်။
  leaving-o:
    means: leave; get off | keluar dari; turun dari | …က ထွက်; …ပေါ်က ဆင်း
    formation: place or vehicle + を + 出[で]る, 降[お]りる | tempat atau kendaraan + を + 出[で]る, 降[お]りる | နေရာ၊ ယာဉ် + を + 出[で]る၊ 降[お]りる
    explain: を also marks the place or vehicle you leave. Going in or getting on takes に. | を juga menandai tempat atau kendaraan yang ditinggalkan. Untuk masuk atau naik, pakai に. | ထွက်ခွာတဲ့ နေရာ၊ ဆင်းတဲ့ ယာဉ်ကိုလည်း を နဲ့ ပြပါတယ်။ ဝင်တာ၊ တက်တာဆို に သုံးပါတယ်။
    mistake:
      wrong: 次[つぎ] の 駅[えき] で 電車[でんしゃ] に 降[お]ります。
      right: 次[つぎ] の 駅[えき] で 電車[でんしゃ] を 降[お]ります。
      why: The vehicle you leave takes を. | Kendaraan yang ditinggalkan memakai を. | ဆင်းတဲ့ ယာဉ်မှာ を သုံးပါတယ်။
    neighbour:
      〜に 乗[の]ります: に is for getting on; を is for getting off. | に untuk naik; を untuk turun. | တက်ရင် に၊ ဆင်းရင် を ပါ။
    slip: particle
    examples:
      - 毎朝[まいあさ] 七時[しちじ] に うち <を> 出[で]ます。: I leave home at seven every morning. | Setiap pagi saya keluar rumah pukul tujuh. | မနက်တိုင်း ခုနစ်နာရီမှာ အိမ်က ထွက်ပါတယ်။
      - 病院[びょういん] の 前[まえ] で バス <を> 降[お]りました。: I got off the bus in front of the hospital. | Saya turun dari bus di depan rumah sakit. | ဆေးရုံရှေ့မှာ ဘတ်စ်ကားပေါ်က ဆင်းခဲ့ပါတယ်။
      - もう 遅[おそ]い です から、 店[みせ] <を> 出[で]ましょう。: It is late, so let us leave the shop. | Sudah larut, jadi mari keluar dari toko. | နောက်ကျနေပြီမို့ ဆိုင်က ထွက်ရအောင်။
    exercises:
      - choose:
          六時[ろくじ] に 会社[かいしゃ] <を> 出[で]ました。: I left the office at six. | Saya meninggalkan kantor pukul enam. | ခြောက်နာရီမှာ ကုမ္ပဏီက ထွက်ခဲ့ပါတယ်။
        wrong:
          に: に would mean you turned up at the office. | に berarti datang ke kantor. | に ဆိုရင် ရုံးတက်တာ ဖြစ်သွားပါတယ်။
          で: The place you leave does not take で. | Tempat yang ditinggalkan tidak memakai で. | ထွက်ခွာတဲ့ နေရာမှာ で မသုံးပါဘူး။
      - choose:
          ここ で タクシー <を> 降[お]ります。: I will get out of the taxi here. | Saya turun dari taksi di sini. | ဒီမှာ တက္ကစီပေါ်က ဆင်းပါမယ်။
        wrong:
          に: に goes with getting in. | に dipakai untuk naik. | に က တက်တဲ့အခါ သုံးတာပါ။
          へ: へ points towards something. | へ menunjukkan arah tujuan. | へ က ဦးတည်ရာကို ပြပါတယ်။
      - order:
          電車[でんしゃ] は <東京[とうきょう] の / 駅[えき] / を / 出[で]ました>。: The train left the station in Tokyo. | Kereta meninggalkan stasiun di Tokyo. | ရထားက တိုကျိုက ဘူတာကနေ ထွက်သွားပါပြီ။
      - spot:
          空港[くうこう] で 飛行機[ひこうき] <を> 降[お]りました。: I got off the plane at the airport. | Saya turun dari pesawat di bandara. | လေဆိပ်မှာ လေယာဉ်ပေါ်က ဆင်းခဲ့ပါတယ်။
        error: に
        why: You leave the plane, so it takes を. | Pesawatnya ditinggalkan, jadi pakai を. | လေယာဉ်ပေါ်က ဆင်းတာမို့ を ပါ။
  contrast-ni-de-o:
    means: three particles for places | tiga partikel tempat | နေရာပြ ဝိဘတ် သုံးမျိုး
    formation: place + に (be, arrive), で (do), を (pass) | tempat + に (ada, tiba), で (kegiatan), を (lewat) | နေရာ + に (ရှိ၊ ရောက်)၊ で (လုပ်)၊ を (ဖြတ်)
    explain: The verb chooses the particle. Use に for where something is or arrives, で for where you do something, and を for where you pass. | Ketiganya bisa berarti “di”, jadi lihat kata kerjanya. に untuk tempat berada atau tiba, で untuk tempat kegiatan, を untuk tempat yang dilalui. | “မှာ” လို့ချည်း ပြန်ရပေမဲ့ ကြိယာကို ကြည့်ပြီး ရွေးပါ။ ရှိတာ၊ ရောက်တာဆို に၊ လုပ်တာဆို で၊ ဖြတ်သွားတာဆို を ပါ။
    mistake:
      wrong: 公園[こうえん] に 昼[ひる]ご飯[はん] を 食[た]べます。
      right: 公園[こうえん] で 昼[ひる]ご飯[はん] を 食[た]べます。
      why: Eating is an activity, so the place takes で. | Makan adalah kegiatan, jadi pakai で. | စားတာက လုပ်ဆောင်မှုမို့ で ပါ။
    neighbour:
      〜へ: へ only shows direction, never where something is. | へ hanya menunjukkan arah, bukan letak. | へ က ဦးတည်ရာကိုပဲ ပြပြီး တည်နေရာကို မပြပါဘူး။
    slip: particle
    examples:
      - 公園[こうえん] <に> 大[おお]きい 木[き] が あります。: There is a big tree in the park. | Di taman ada pohon besar. | ပန်းခြံမှာ သစ်ပင်ကြီး ရှိပါတယ်။
      - 公園[こうえん] <で> 写真[しゃしん] を 撮[と]りました。: I took photos in the park. | Saya memotret di taman. | ပန်းခြံမှာ ဓာတ်ပုံ ရိုက်ခဲ့ပါတယ်။
      - 公園[こうえん] <を> 三十分[さんじゅっぷん] 歩[ある]きました。: I walked through the park for thirty minutes. | Saya berjalan di taman selama tiga puluh menit. | ပန်းခြံထဲမှာ မိနစ်သုံးဆယ် လျှောက်ခဲ့ပါတယ်။
    exercises:
      - choose:
          母[はは] は 今[いま]、 銀行[ぎんこう] <に> います。: My mother is at the bank now. | Ibu saya sekarang ada di bank. | အမေက အခု ဘဏ်မှာ ရှိပါတယ်။
        wrong:
          で: います is not an activity. | います bukan kegiatan. | います က လုပ်ဆောင်မှု မဟုတ်ပါဘူး။
          を: She is not passing through. | Dia tidak sedang melintas. | ဖြတ်သွားတာ မဟုတ်ပါဘူး။
      - choose:
          コンビニ <で> 地図[ちず] を 買[か]いました。: I bought a map at the convenience store. | Saya membeli peta di minimarket. | ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ မြေပုံ ဝယ်ခဲ့ပါတယ်။
        wrong:
          に: Buying is an activity and needs で. | Membeli adalah kegiatan dan perlu で. | ဝယ်တာက လုပ်ဆောင်မှုမို့ で လိုပါတယ်။
          を: を already marks the map. | を sudah menandai peta. | を ကို မြေပုံမှာ သုံးပြီးသားပါ။
      - spot:
          病院[びょういん] <で> 働[はたら]きたい です。: I want to work at a hospital. | Saya ingin bekerja di rumah sakit. | ဆေးရုံမှာ အလုပ်လုပ်ချင်ပါတယ်။
        error: を
        why: The place where you work takes で. | Tempat bekerja memakai で. | အလုပ်လုပ်တဲ့ နေရာမှာ で သုံးပါတယ်။
      - order:
          <有名[ゆうめい] な / 町[まち] / に / 着[つ]きました>。: We arrived in a famous town. | Kami tiba di kota yang terkenal. | နာမည်ကြီးတဲ့ မြို့ကို ရောက်ပါပြီ။
  between-aida:
    means: between A and B | di antara A dan B | A နဲ့ B ကြား
    formation: A と B の 間[あいだ] | A と B の 間[あいだ] | A と B の 間[あいだ]
    explain: Join the two things with と and add の 間[あいだ]. Follow it with に or で like any other place. | Gabungkan dua benda dengan と, lalu tambahkan の 間[あいだ]. Kata “antara” diletakkan di belakang. | နာမ်နှစ်ခုကို と နဲ့ ဆက်ပြီး の 間[あいだ] ထည့်ပါ။ အစီအစဉ်က မြန်မာစကားနဲ့ တူပါတယ်။
    mistake:
      wrong: 銀行[ぎんこう] と 駅[えき] 間[あいだ] に あります。
      right: 銀行[ぎんこう] と 駅[えき] の 間[あいだ] に あります。
      why: 間[あいだ] needs の before it. | Sebelum 間[あいだ] harus ada の. | 間[あいだ] ရှေ့မှာ の လိုပါတယ်။
    neighbour:
      〜の 隣[となり]: 隣[となり] needs one landmark; 間[あいだ] needs two. | 隣[となり] memakai satu patokan; 間[あいだ] memakai dua. | 隣[となり] က တစ်ခုရဲ့ ဘေး၊ 間[あいだ] က နှစ်ခုရဲ့ ကြားပါ။
    examples:
      - 郵便局[ゆうびんきょく] は <銀行[ぎんこう] と 病院[びょういん] の 間[あいだ]> です。: The post office is between the bank and the hospital. | Kantor pos ada di antara bank dan rumah sakit. | စာတိုက်က ဘဏ်နဲ့ ဆေးရုံကြားမှာပါ။
      - 静岡[しずおか] は <東京[とうきょう] と 大阪[おおさか] の 間[あいだ]> に あります。: Shizuoka lies between Tokyo and Osaka. | Shizuoka terletak di antara Tokyo dan Osaka. | ရှီဇူအိုကာက တိုကျိုနဲ့ အိုဆာကာကြားမှာ ရှိပါတယ်။
      - わたし は <父[ちち] と 母[はは] の 間[あいだ]> に 座[すわ]りました。: I sat between my father and mother. | Saya duduk di antara ayah dan ibu. | အဖေနဲ့ အမေကြားမှာ ထိုင်ခဲ့ပါတယ်။
    exercises:
      - choose:
          かぎ は 本[ほん] と ノート の <間[あいだ]> に ありました。: The key was between the book and the notebook. | Kuncinya ada di antara buku dan buku catatan. | သော့က စာအုပ်နဲ့ မှတ်စုစာအုပ်ကြားမှာ ရှိခဲ့ပါတယ်။
        wrong:
          上[うえ]: This means “on top”. | Ini berarti “di atas”. | ဒါက “အပေါ်” ပါ။
          後[うし]ろ: This means “behind”. | Ini berarti “di belakang”. | ဒါက “အနောက်” ပါ။
      - choose:
          ドア <と> 窓[まど] の 間[あいだ] に 机[つくえ] を 置[お]きます。: I will put the desk between the door and the window. | Meja saya taruh di antara pintu dan jendela. | တံခါးနဲ့ ပြတင်းပေါက်ကြားမှာ စားပွဲ ထားပါမယ်။
        wrong:
          も: も means “also”. | も berarti “juga”. | も က “လည်း” ပါ။
          を: を cannot join two nouns. | を tidak menggabungkan dua benda. | を က နာမ်နှစ်ခုကို မဆက်ပေးပါဘူး။
      - order:
          公園[こうえん] は 学校[がっこう] <と / 川[かわ] / の / 間[あいだ] に> あります。: The park is between the school and the river. | Taman ada di antara sekolah dan sungai. | ပန်းခြံက ကျောင်းနဲ့ မြစ်ကြားမှာ ရှိပါတယ်။
      - spot:
          パン と パン <の> 間[あいだ] に たまご を 入[い]れます。: I put egg between the slices of bread. | Saya menaruh telur di antara dua roti. | ပေါင်မုန့်နှစ်ချပ်ကြားမှာ ကြက်ဥ ထည့်ပါတယ်။
        error: に
        why: の links the nouns to 間[あいだ]. | の menghubungkan benda dengan 間[あいだ]. | နာမ်နဲ့ 間[あいだ] ကို の နဲ့ ဆက်ပါတယ်။
  dictionary-form:
    means: the dictionary form | bentuk kamus | အဘိဓာန်ပုံစံ
    formation: 行[い]きます → 行[い]く, 食[た]べます → 食[た]べる, します → する, 来[き]ます → 来[く]る | 行[い]きます → 行[い]く, 食[た]べます → 食[た]べる, します → する, 来[き]ます → 来[く]る | 行[い]きます → 行[い]く၊ 食[た]べます → 食[た]べる၊ します → する၊ 来[き]ます → 来[く]る
    explain: This form ends in a u sound and is used with friends, in notes and before many patterns. In group 1, drop ます and change the last i sound to u; in group 2, change ます to る. | Bentuk ini berakhir dengan bunyi u dan dipakai dengan teman, dalam catatan, dan di depan banyak pola. Golongan 1 membuang ます dan mengubah i menjadi u; golongan 2 mengganti ます dengan る. | ဒီပုံစံက u သံနဲ့ ဆုံးပြီး သူငယ်ချင်းချင်း ပြောရာ၊ မှတ်စုရေးရာမှာ သုံးပါတယ်။ အုပ်စု ၁ မှာ ます ဖြုတ်ပြီး i သံကို u ပြောင်းပါ၊ အုပ်စု ၂ မှာ ます ကို る ပြောင်းပါ။
    mistake:
      wrong: 水[みず] を 飲[の]みる。
      right: 水[みず] を 飲[の]む。
      why: In group 1, み becomes む. | Pada golongan 1, み menjadi む. | အုပ်စု ၁ မှာ み က む ဖြစ်ပါတယ်။
    neighbour:
      〜ます: The meaning is the same, but ます is polite. | Artinya sama, tetapi ます sopan. | အဓိပ္ပာယ် တူပေမဲ့ ます က ယဉ်ကျေးပါတယ်။
    slip: verb-group
    examples:
      - 明日[あした]、 郵便局[ゆうびんきょく] に <行[い]く>。: I'm going to the post office tomorrow. | Besok aku ke kantor pos. | မနက်ဖြန် စာတိုက် သွားမယ်။
      - 病院[びょういん] の 前[まえ] で <降[お]りる>。: I'm getting off in front of the hospital. | Aku turun di depan rumah sakit. | ဆေးရုံရှေ့မှာ ဆင်းမယ်။
      - あ、 バス が <来[く]る> よ。: Oh, the bus is coming. | Oh, busnya datang. | ဟော၊ ဘတ်စ်ကား လာပြီ။
    exercises:
      - choose:
          銀行[ぎんこう] の 前[まえ] で <待[ま]つ> よ。: I'll wait in front of the bank. (casual) | Aku tunggu di depan bank. (santai) | ဘဏ်ရှေ့မှာ စောင့်မယ်။ (ရင်းနှီးပုံ)
        wrong:
          待[ま]ちる: ち becomes つ; る is not added. | ち menjadi つ, tanpa る. | ち က つ ဖြစ်ပြီး る မထည့်ပါဘူး။
          待[ま]ち: The dictionary form ends in a u sound. | Bentuk kamus berakhir dengan bunyi u. | အဘိဓာန်ပုံစံက u သံနဲ့ ဆုံးပါတယ်။
      - choose:
          スマホ で 地図[ちず] を <見[み]る>。: I look at the map on my phone. (plain) | Aku melihat peta di ponsel. (biasa) | ဖုန်းနဲ့ မြေပုံ ကြည့်တယ်။ (ရိုးရိုးပုံ)
        wrong:
          見[み]む: In group 2, ます becomes る. | Pada golongan 2, ます menjadi る. | အုပ်စု ၂ မှာ ます က る ဖြစ်ပါတယ်။
          見[み]する: This verb does not use する. | Kata kerja ini tidak memakai する. | ဒီကြိယာမှာ する မပါပါဘူး။
      - type:
          週末[しゅうまつ] は 友達[ともだち] に <会[あ]う>。: I'm meeting a friend at the weekend. (plain) | Akhir pekan aku bertemu teman. (biasa) | ပိတ်ရက်မှာ သူငယ်ချင်းနဲ့ တွေ့မယ်။ (ရိုးရိုးပုံ)
        from: 会[あ]います
        why: い becomes う. | い menjadi う. | い က う ဖြစ်ပါတယ်။
      - type:
          今日[きょう] は 洗濯[せんたく] を <する>。: I'll do the laundry today. (plain) | Hari ini aku mencuci baju. (biasa) | ဒီနေ့ အဝတ်လျှော်မယ်။ (ရိုးရိုးပုံ)
        from: します
        why: します is irregular and becomes する. | します tidak beraturan dan menjadi する. | します က ပုံမမှန်ကြိယာမို့ する ဖြစ်ပါတယ်။
  contrast-verb-groups:
    means: the three verb groups | tiga golongan kata kerja | ကြိယာအုပ်စု သုံးခု
    formation: 帰[かえ]る → 帰[かえ]ります (1), 食[た]べる → 食[た]べます (2), する → します (3) | 帰[かえ]る → 帰[かえ]ります (1), 食[た]べる → 食[た]べます (2), する → します (3) | 帰[かえ]る → 帰[かえ]ります (၁)၊ 食[た]べる → 食[た]べます (၂)၊ する → します (၃)
    explain: Most verbs ending in -iru or -eru are group 2 and just drop る; する and 来[く]る are group 3; the rest are group 1. 帰[かえ]る, 入[はい]る, 走[はし]る and 要[い]る look like group 2 but are group 1. | Kebanyakan kata kerja berakhiran -iru atau -eru masuk golongan 2; する dan 来[く]る golongan 3; sisanya golongan 1. 帰[かえ]る, 入[はい]る, 走[はし]る, dan 要[い]る mirip golongan 2, padahal golongan 1. | -iru၊ -eru နဲ့ ဆုံးတာ အများစုက အုပ်စု ၂၊ する နဲ့ 来[く]る က အုပ်စု ၃၊ ကျန်တာက အုပ်စု ၁ ပါ။ 帰[かえ]る၊ 入[はい]る၊ 走[はし]る၊ 要[い]る က အုပ်စု ၂ နဲ့ တူပေမဲ့ အုပ်စု ၁ ပါ။
    mistake:
      wrong: 五時[ごじ] に うち に 帰[かえ]ます。
      right: 五時[ごじ] に うち に 帰[かえ]ります。
      why: 帰[かえ]る is group 1, so る becomes り. | 帰[かえ]る golongan 1, jadi る menjadi り. | 帰[かえ]る က အုပ်စု ၁ မို့ る က り ဖြစ်ပါတယ်။
    neighbour:
      いる・要[い]る: They sound alike but give います and 要[い]ります. | Bunyinya sama, tetapi menjadi います dan 要[い]ります. | အသံတူပေမဲ့ います နဲ့ 要[い]ります ဖြစ်ပါတယ်။
    slip: verb-group
    examples:
      - 今日[きょう] は この 道[みち] で <帰[かえ]ります>。: I will go home this way today. | Hari ini saya pulang lewat jalan ini. | ဒီနေ့ ဒီလမ်းကနေ ပြန်ပါမယ်။
      - わたし が 道[みち] を <教[おし]えます>。: I will tell you the way. | Saya akan memberi tahu jalannya. | ကျွန်တော် လမ်းပြပေးပါမယ်။
      - 町[まち] で 買[か]い物[もの] を <します>。: I will shop in town. | Saya akan berbelanja di kota. | မြို့ထဲမှာ ဈေးဝယ်ပါမယ်။
    exercises:
      - choose:
          あの 喫茶店[きっさてん] に <入[はい]りましょう>。: Let's go into that café. | Mari masuk ke kafe itu. | ဟိုကော်ဖီဆိုင်ထဲ ဝင်ရအောင်။
        wrong:
          入[はい]ましょう: 入[はい]る is group 1 and needs り. | 入[はい]る golongan 1 dan perlu り. | 入[はい]る က အုပ်စု ၁ မို့ り လိုပါတယ်။
          入[はい]るましょう: る must change to り. | る harus menjadi り. | る ကို り ပြောင်းရပါတယ်။
      - choose:
          明日[あした] は 五時[ごじ] に <起[お]きます>。: Tomorrow I will get up at five. | Besok saya bangun pukul lima. | မနက်ဖြန် ငါးနာရီမှာ ထပါမယ်။
        wrong:
          起[お]きります: 起[お]きる is group 2 and takes no り. | 起[お]きる golongan 2, tanpa り. | 起[お]きる က အုပ်စု ၂ မို့ り မပါပါဘူး။
          起[お]きるます: Drop る before ます. | Buang る sebelum ます. | ます ရှေ့မှာ る ကို ဖြုတ်ပါ။
      - type:
          ミン さん は 毎朝[まいあさ] <走[はし]ります>。: Min runs every morning. (polite) | Min berlari setiap pagi. (sopan) | ကိုမင်းက မနက်တိုင်း ပြေးပါတယ်။ (ယဉ်ကျေးပုံ)
        from: 走[はし]る
        why: 走[はし]る is group 1. | 走[はし]る termasuk golongan 1. | 走[はし]る က အုပ်စု ၁ ပါ။
      - spot:
          地図[ちず] は <要[い]りません>。: I don't need a map. | Saya tidak perlu peta. | မြေပုံ မလိုပါဘူး။
        error: 要[い]ません
        why: 要[い]る is group 1 and keeps り. | 要[い]る golongan 1 dan memakai り. | 要[い]る က အုပ်စု ၁ မို့ り ပါရပါတယ်။
passages:
  way-to-emma:
    title: The way to Emma's flat | Jalan ke apartemen Emma | အမ်မာ့အိမ်ကို လာရမယ့်လမ်း
    lines:
      - ¶ アニ さん、 駅[えき] から うち までの 道[みち] を 教[おし]えます ね。: Ani, here is the way from the station to my place. | Ani, ini jalan dari stasiun ke rumah saya. | အာနီဆန်း၊ ဘူတာကနေ အိမ်အထိ လမ်းကို ပြောပြမယ်နော်။
      - 南[みなみ] の 出口[でぐち] を 出[で]ます。: Leave by the south exit. | Keluarlah dari pintu selatan. | တောင်ဘက် ထွက်ပေါက်က ထွက်ပါ။
      - それから、 まっすぐ 歩[ある]きます。 長[なが]い 橋[はし] を 渡[わた]ります。: Then walk straight on. Cross the long bridge. | Lalu jalan lurus. Seberangi jembatan panjang. | ပြီးရင် တည့်တည့်လျှောက်ပြီး တံတားရှည်ကို ဖြတ်ပါ။
      - 銀行[ぎんこう] の 角[かど] を 左[ひだり] に 曲[ま]がります。: Turn left at the corner with the bank. | Belok kiri di pojok bank. | ဘဏ်ထောင့်မှာ ဘယ်ဘက် ကွေ့ပါ။
      - うち は 郵便局[ゆうびんきょく] と 交番[こうばん] の 間[あいだ] の 白[しろ]い 建物[たてもの] です。: Mine is the white building between the post office and the police box. | Rumah saya gedung putih di antara kantor pos dan pos polisi. | အိမ်က စာတိုက်နဲ့ ရဲကင်းကြားက အဆောက်အအုံ အဖြူပါ။
    questions:
      - ask: Where should Ani turn? | Di mana Ani harus belok? | အာနီ ဘယ်မှာ ကွေ့ရမလဲ။
        right: 銀行[ぎんこう] の 角[かど]
        wrong:
          - 交番[こうばん] の 角[かど]
          - 郵便局[ゆうびんきょく] の 角[かど]
        evidence: 4
      - ask: What is next to Emma's building? | Apa yang ada di sebelah gedung Emma? | အမ်မာ့အိမ်ဘေးမှာ ဘာရှိသလဲ။
        right: 郵便局[ゆうびんきょく]
        wrong:
          - 銀行[ぎんこう]
          - 駅[えき]
        evidence: 5
  bus-stop-moves:
    title: The bus stop is moving | Halte bus pindah | မှတ်တိုင် ပြောင်းမယ်
    lines:
      - ¶ 来週[らいしゅう]、 バス は 病院[びょういん] の 前[まえ] に 止[と]まりません。: Next week buses will not stop in front of the hospital. | Minggu depan bus tidak berhenti di depan rumah sakit. | နောက်အပတ် ဘတ်စ်ကားက ဆေးရုံရှေ့မှာ မရပ်ပါဘူး။
      - 新[あたら]しい バス停[てい] は 図書館[としょかん] の 前[まえ] です。: The new stop is in front of the library. | Halte barunya di depan perpustakaan. | မှတ်တိုင်အသစ်က စာကြည့်တိုက်ရှေ့မှာပါ။
      - 病院[びょういん] から 東[ひがし] へ 百[ひゃく] メートル、 交差点[こうさてん] の 向[む]こう です。: It is 100 metres east of the hospital, past the intersection. | Letaknya 100 meter ke timur dari rumah sakit, di seberang persimpangan. | ဆေးရုံကနေ အရှေ့ဘက် မီတာ ၁၀၀၊ လမ်းဆုံ ဟိုဘက်မှာပါ။
      - ¶ 朝[あさ] は 車[くるま] が 多[おお]くて、 危[あぶ]ない です。: In the morning there are many cars and it is dangerous. | Pagi hari banyak mobil dan berbahaya. | မနက်ပိုင်း ကားများပြီး အန္တရာယ် ရှိပါတယ်။
      - 信号[しんごう] を よく 見[み]ましょう。: Watch the lights carefully. | Perhatikan lampu lalu lintas baik-baik. | မီးပွိုင့်ကို သေချာ ကြည့်ကြပါ။
    questions:
      - ask: Where will buses stop next week? | Di mana bus berhenti minggu depan? | နောက်အပတ် ဘတ်စ်ကား ဘယ်မှာ ရပ်မလဲ။
        right: 図書館[としょかん] の 前[まえ]
        wrong:
          - 病院[びょういん] の 前[まえ]
          - 銀行[ぎんこう] の 前[まえ]
        evidence: 2
      - ask: Which way is the new stop from the hospital? | Halte baru ada di arah mana dari rumah sakit? | မှတ်တိုင်အသစ်က ဆေးရုံရဲ့ ဘယ်အရပ်မှာလဲ။
        right: 東[ひがし]
        wrong:
          - 西[にし]
          - 北[きた]
        evidence: 3
dialogues:
  upside-down-map:
    title: Which way is north? | Utara di sebelah mana? | မြောက်ဘက်က ဘယ်မှာလဲ
    scene: street
    lines:
      - (min) すみません。 郵便局[ゆうびんきょく] は どちら です か。: Excuse me. Which way is the post office? | Permisi. Kantor pos di sebelah mana? | တစ်ဆိတ်လောက်။ စာတိုက်က ဘယ်ဘက်မှာလဲ။
      - (woman) 駅[えき] の 北[きた] です よ。 ここ は 南[みなみ] です。: North of the station. This is the south. | Di utara stasiun. Di sini selatan. | ဘူတာရဲ့ မြောက်ဘက်မှာပါ။ ဒီမှာက တောင်ဘက်ပါ။
      - (min) えっ。 でも、 この 地図[ちず] は……。: What? But this map… | Hah? Tapi peta ini… | ဟင်။ ဒါပေမဲ့ ဒီမြေပုံက…
      - (woman) ああ、 その 地図[ちず] は 下[した] が 北[きた] です ね。: Ah, that map has north at the bottom. | Oh, di peta itu utaranya di bawah. | ဪ၊ အဲဒီမြေပုံမှာ အောက်ဘက်က မြောက်ပဲ။
      - (min) そう です か。 ここ から 遠[とお]い です か。: I see. Is it far from here? | Begitu, ya. Jauh dari sini? | ဟုတ်လား။ ဒီကနေ ဝေးသလား။
      - (woman) 十分[じゅっぷん] ぐらい です。 あの 信号[しんごう] を 右[みぎ] に 曲[ま]がります。 でも、 五時[ごじ] まで です よ。: About ten minutes. Turn right at those lights. But it closes at five. | Sekitar sepuluh menit. Belok kanan di lampu itu. Tapi bukanya sampai pukul lima. | ဆယ်မိနစ်လောက်ပါ။ ဟိုမီးပွိုင့်မှာ ညာကွေ့ပါ။ ဒါပေမဲ့ ငါးနာရီအထိပဲနော်။
      - (min) もう 四時[よじ] 五十分[ごじゅっぷん] です！ 走[はし]ります！: It's already 4.50! I'll run! | Sudah pukul 4.50! Saya lari saja! | လေးနာရီ မိနစ်ငါးဆယ် ရှိနေပြီ။ ပြေးတော့မယ်။
    questions:
      - ask: Where is the post office? | Di mana kantor posnya? | စာတိုက်က ဘယ်မှာလဲ။
        right: 駅[えき] の 北[きた]
        wrong:
          - 駅[えき] の 南[みなみ]
          - 駅[えき] の 中[なか]
        evidence: 2
      - ask: When does it close? | Pukul berapa tutupnya? | ဘယ်အချိန် ပိတ်သလဲ။
        right: 五時[ごじ]
        wrong:
          - 四時[よじ]
          - 六時[ろくじ]
        evidence: 6
  famous-ramen:
    title: The famous ramen shop | Kedai ramen terkenal | နာမည်ကြီး ရာမင်းဆိုင်
    scene: street
    lines:
      - (ani) ケン さん、 有名[ゆうめい] な ラーメン の 店[みせ] は この 近[ちか]く です か。: Ken, is the famous ramen shop near here? | Ken, kedai ramen terkenal itu di dekat sini? | ကဲန်ဆန်း၊ နာမည်ကြီး ရာမင်းဆိုင်က ဒီအနားမှာလား။
      - (ken) はい。 橋[はし] の 向[む]こう です。: Yes. It's across the bridge. | Ya. Di seberang jembatan. | ဟုတ်ကဲ့။ တံတား ဟိုဘက်မှာပါ။
      - (ani) 橋[はし] は 二[ふた]つ あります よ。 右[みぎ] です か、 左[ひだり] です か。: There are two bridges. Right or left? | Jembatannya ada dua. Kanan atau kiri? | တံတား နှစ်ခု ရှိတယ်လေ။ ညာလား၊ ဘယ်လား။
      - (ken) 左[ひだり] の あかい 橋[はし] を 渡[わた]ります。 ほら、 あの 角[かど] の 店[みせ] です。: We cross the red one on the left. Look, it's that shop on the corner. | Kita lewat jembatan merah di kiri. Lihat, kedai di pojok itu. | ဘယ်ဘက်က တံတားနီကို ဖြတ်မယ်။ ဟော၊ ဟိုထောင့်က ဆိုင်ပါ။
      - (ani) 人[ひと] が 少[すく]ない です ね。 ほんとう に 有名[ゆうめい] です か。: There aren't many people. Is it really famous? | Orangnya sedikit, ya. Benar terkenal? | လူနည်းတယ်နော်။ တကယ် နာမည်ကြီးလို့လား။
      - (ken) いつも は 多[おお]い です が……。 あっ、 今日[きょう] は 休[やす]み です。: There are usually lots… Oh, it's closed today. | Biasanya banyak… Ah, hari ini tutup. | ခါတိုင်းတော့ များပါတယ်… ဟာ၊ ဒီနေ့ ပိတ်တယ်။
    questions:
      - ask: Which bridge do they take? | Jembatan mana yang mereka lewati? | ဘယ်တံတားကို ဖြတ်ကြသလဲ။
        right: 左[ひだり] の あかい 橋[はし]
        wrong:
          - 右[みぎ] の あかい 橋[はし]
          - 左[ひだり] の 白[しろ]い 橋[はし]
        evidence: 4
      - ask: Why are there few people? | Mengapa orangnya sedikit? | ဘာကြောင့် လူနည်းသလဲ။
        right: 休[やす]み です から。
        wrong:
          - 高[たか]い です から。
          - 遠[とお]い です から。
        evidence: 6
checked: 間[あいだ] 角[かど] 三十分[さんじゅっぷん] 七時[しちじ] 十分[じゅっぷん] 四時[よじ] 五十分[ごじゅっぷん]
