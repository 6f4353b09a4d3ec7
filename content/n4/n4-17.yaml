words:
  景色:
    - scenery | pemandangan | ရှုခင်း
    - 山[やま] から 見[み]る 景色[けしき] は 美[うつく]しい です。: The scenery from the mountain is beautiful. | Pemandangan dari gunung itu indah. | တောင်ပေါ်က မြင်ရတဲ့ ရှုခင်းက လှပါတယ်။
  進む:
    - to go forward | maju | ရှေ့တိုးတယ်
    - この 道[みち] を まっすぐ 進[すす]んで ください。: Go straight ahead along this path. | Majulah lurus di jalan ini. | ဒီလမ်းအတိုင်း တည့်တည့် ဆက်သွားပါ။
  森:
    - forest | hutan | သစ်တော
    - 深[ふか]い 森[もり] には 動物[どうぶつ] が たくさん います。: Many animals live in the deep forest. | Di hutan lebat ada banyak hewan. | တောနက်ထဲမှာ တိရစ္ဆာန် အများကြီး ရှိပါတယ်။
  自然:
    - nature; natural | alam; alami | သဘာဝ
    - 山[やま] や 川[かわ] など の 自然[しぜん] を 守[まも]りましょう。: Let's protect nature, such as mountains and rivers. | Mari menjaga alam seperti gunung dan sungai. | တောင်၊ မြစ် စတဲ့ သဘာဝကို ထိန်းသိမ်းကြရအောင်။
  空気:
    - air | udara | လေထု
    - 窓[まど] を 開[あ]けて、 新鮮[しんせん] な 空気[くうき] を 入[い]れます。: I open the window to let in fresh air. | Saya membuka jendela agar udara segar masuk. | ပြတင်းပေါက် ဖွင့်ပြီး လေကောင်းလေသန့် သွင်းပါတယ်။
  湖:
    - lake | danau | ရေအိုင်ကြီး
    - 小[ちい]さな 船[ふね] で 湖[みずうみ] を 渡[わた]りました。: We crossed the lake in a small boat. | Kami menyeberangi danau dengan perahu kecil. | လှေလေးနဲ့ အင်းကို ဖြတ်ကူးခဲ့ပါတယ်။
  鳴く:
    - to chirp; to cry (animals) | berkicau; bersuara (hewan) | (တိရစ္ဆာန်) အော်မြည်တယ်
    - 庭[にわ] で 鳥[とり] が 鳴[な]いて います。: A bird is singing in the garden. | Burung berkicau di halaman. | ခြံထဲမှာ ငှက် အော်နေပါတယ်။
  石:
    - stone | batu | ကျောက်ခဲ
    - 池[いけ] に 石[いし] を 投[な]げないで ください。: Please don't throw stones into the pond. | Jangan melempar batu ke kolam. | ကန်ထဲ ခဲ မပစ်ပါနဲ့။
  浅い:
    - shallow | dangkal | တိမ်တဲ့
    - この 川[かわ] は 浅[あさ]い ので、 歩[ある]いて 渡[わた]れます。: This river is shallow, so you can wade across. | Sungai ini dangkal, jadi bisa diseberangi dengan berjalan. | ဒီမြစ်က တိမ်လို့ လျှောက်ကူးလို့ ရပါတယ်။
  旅館:
    - Japanese inn | penginapan ala Jepang | ဂျပန်ရိုးရာ တည်းခိုခန်း
    - 温泉[おんせん] が ある 旅館[りょかん] に 泊[と]まりました。: We stayed at an inn with a hot spring. | Kami menginap di penginapan yang punya pemandian air panas. | ရေပူစမ်းပါတဲ့ တည်းခိုခန်းမှာ တည်းခဲ့ပါတယ်။
  星:
    - star | bintang | ကြယ်
    - 今夜[こんや] は 空[そら] に 星[ほし] が たくさん 見[み]えます。: You can see many stars in the sky tonight. | Malam ini banyak bintang terlihat di langit. | ဒီည ကောင်းကင်မှာ ကြယ်တွေ အများကြီး မြင်ရပါတယ်။
  植える:
    - to plant | menanam | စိုက်တယ်
    - 庭[にわ] に 桜[さくら] の 木[き] を 植[う]えました。: I planted a cherry tree in the garden. | Saya menanam pohon sakura di halaman. | ခြံထဲမှာ ချယ်ရီပင် စိုက်ခဲ့ပါတယ်။
  林:
    - grove; small wood | hutan kecil | တောအုပ်
    - 学校[がっこう] の 裏[うら] の 林[はやし] は 木[き] が 多[おお]くて 涼[すず]しい です。: The grove behind the school is leafy and cool. | Hutan kecil di belakang sekolah rindang dan sejuk. | ကျောင်းနောက်က တောအုပ်က သစ်ပင်များလို့ အေးမြပါတယ်။
  虫:
    - insect | serangga | ပိုးကောင်
    - 窓[まど] から 小[ちい]さな 虫[むし] が 入[はい]って きました。: A little insect came in through the window. | Serangga kecil masuk dari jendela. | ပြတင်းပေါက်ကနေ ပိုးကောင်လေး ဝင်လာပါတယ်။
  まぶしい:
    - dazzling | silau | မျက်စိကျိန်းတဲ့
    - 太陽[たいよう] が まぶしくて、 目[め] が 開[あ]けられません。: The sun is so dazzling that I can't open my eyes. | Matahari menyilaukan, mata tak bisa dibuka. | နေရောင် စူးလို့ မျက်စိ မဖွင့်နိုင်ပါဘူး။
  朝日:
    - morning sun | matahari pagi | မနက်ခင်း နေရောင်
    - 東[ひがし] の 窓[まど] から 朝日[あさひ] が 入[はい]ります。: The morning sun comes in at the east window. | Matahari pagi masuk dari jendela timur. | အရှေ့ပြတင်းပေါက်က မနက်ခင်း နေရောင် ဝင်ပါတယ်။
  ハイキング:
    - hiking | lintas alam | တောင်တက်လမ်းလျှောက်ခြင်း
    - 弁当[べんとう] を 持[も]って、 山[やま] へ ハイキング に 行[い]きます。: We're taking lunch and going hiking in the hills. | Kami membawa bekal dan pergi lintas alam ke bukit. | ထမင်းဘူး ယူပြီး တောင်ပေါ် လမ်းလျှောက် သွားပါမယ်။
  田んぼ:
    - paddy field | sawah | စပါးခင်း
    - 祖父[そふ] は 田[た]んぼ で 米[こめ] を 作[つく]って います。: My grandfather grows rice in his paddy. | Kakek menanam padi di sawah. | အဘိုးက လယ်ထဲမှာ စပါး စိုက်ပါတယ်။
  葉:
    - leaf | daun | သစ်ရွက်
    - 秋[あき] に なる と、 桜[さくら] の 葉[は] が 落[お]ちます。: In autumn the cherry leaves fall. | Saat musim gugur, daun sakura berguguran. | ဆောင်းဦးရောက်ရင် ချယ်ရီရွက်တွေ ကြွေပါတယ်။
  頂上:
    - summit | puncak | တောင်ထိပ်
    - 朝[あさ] から 登[のぼ]って、 やっと 頂上[ちょうじょう] に 着[つ]きました。: We climbed from morning and at last reached the summit. | Mendaki sejak pagi, akhirnya kami sampai di puncak. | မနက်ကတည်းက တက်ပြီး နောက်ဆုံးတော့ တောင်ထိပ် ရောက်ပါတယ်။
  島:
    - island | pulau | ကျွန်း
    - あの 島[しま] へは 船[ふね] で 行[い]きます。: You go to that island by boat. | Ke pulau itu naik kapal. | ဟိုကျွန်းကို သင်္ဘောနဲ့ သွားရပါတယ်။
  釣る:
    - to catch (fish) | memancing | ငါးမျှားတယ်
    - 川[かわ] で 大[おお]きな 魚[さかな] を 釣[つ]りました。: I caught a big fish in the river. | Saya berhasil memancing ikan besar di sungai. | မြစ်ထဲမှာ ငါးကြီး မျှားမိပါတယ်။
  牛:
    - cow | sapi | နွား
    - この 牛乳[ぎゅうにゅう] は うち の 牛[うし] の です。: This milk is from our own cows. | Susu ini dari sapi kami sendiri. | ဒီနို့က အိမ်က နွားရဲ့ နို့ပါ။
  光:
    - light | cahaya | အလင်းရောင်
    - 月[つき] の 光[ひかり] で 道[みち] が 明[あか]るい です。: The path is bright in the moonlight. | Jalan terang oleh cahaya bulan. | လရောင်ကြောင့် လမ်းက လင်းနေပါတယ်။
  草:
    - grass; weeds | rumput | မြက်
    - 牛[うし] が 草[くさ] を 食[た]べて います。: The cows are eating grass. | Sapi sedang makan rumput. | နွားတွေ မြက်စားနေပါတယ်။
  海岸:
    - coast; beach | pantai | ပင်လယ်ကမ်းခြေ
    - 海[うみ] を 見[み]ながら 海岸[かいがん] を 歩[ある]きました。: I walked along the beach, looking at the sea. | Saya menyusuri pantai sambil memandang laut. | ပင်လယ်ကို ကြည့်ရင်း ကမ်းခြေမှာ လျှောက်ခဲ့ပါတယ်။
  暮れる:
    - to get dark | menjadi senja | မိုးချုပ်တယ်
    - 冬[ふゆ] は 早[はや]く 日[ひ] が 暮[く]れます。: It gets dark early in winter. | Pada musim dingin hari cepat gelap. | ဆောင်းမှာ စောစော မိုးချုပ်ပါတယ်။
  畑:
    - vegetable field | ladang; kebun | ယာခင်း
    - 畑[はたけ] で じゃがいも を 育[そだ]てて います。: I grow potatoes in my field. | Saya menanam kentang di ladang. | ယာခင်းမှာ အာလူး စိုက်ထားပါတယ်။
  青:
    - blue; green (of signals) | biru; hijau (lampu) | အပြာ; မီးစိမ်း
    - 信号[しんごう] が 赤[あか] から 青[あお] に 変[か]わりました。: The light changed from red to green. | Lampu berubah dari merah ke hijau. | မီးပွိုင့် အနီကနေ အစိမ်း ပြောင်းသွားပါတယ်။
  汗:
    - sweat | keringat | ချွေး
    - タオル で 顔[かお] の 汗[あせ] を 拭[ふ]きました。: I wiped the sweat from my face with a towel. | Saya menyeka keringat di wajah dengan handuk. | မျက်နှာက ချွေးကို ပဝါနဲ့ သုတ်ပါတယ်။
  港:
    - harbour | pelabuhan | ဆိပ်ကမ်း
    - 船[ふね] が 港[みなと] に 戻[もど]って きました。: The boat came back to the harbour. | Kapal kembali ke pelabuhan. | သင်္ဘော ဆိပ်ကမ်းကို ပြန်ဝင်လာပါတယ်။
  向かう:
    - to head for | menuju | ဦးတည်သွားတယ်
    - 今[いま]、 タクシー で 空港[くうこう] に 向[む]かって います。: I'm heading for the airport by taxi now. | Saya sedang menuju bandara naik taksi. | အခု တက္ကစီနဲ့ လေဆိပ်ကို သွားနေပါတယ်။
  枝:
    - branch | dahan; ranting | သစ်ကိုင်း
    - 強[つよ]い 風[かぜ] で 木[き] の 枝[えだ] が 折[お]れました。: A branch snapped in the strong wind. | Dahan pohon patah karena angin kencang. | လေပြင်းလို့ သစ်ကိုင်း ကျိုးသွားပါတယ်။
  キャンプ:
    - camping | berkemah | စခန်းချခြင်း
    - ホテル に 泊[と]まらず に、 森[もり] で キャンプ を しました。: We camped in the forest instead of staying at a hotel. | Kami berkemah di hutan, tidak menginap di hotel. | ဟိုတယ် မတည်းဘဲ တောထဲမှာ စခန်းချခဲ့ပါတယ်။
  〜おきに:
    - at intervals of | setiap selang | …ခြားတစ်ခါ
    - バス は 二時間[にじかん] おきに 来[き]ます。: The bus comes every two hours. | Bus datang setiap dua jam. | ဘတ်စ်ကား နှစ်နာရီခြား တစ်စီး လာပါတယ်။
kanji:
  色:
    - colour | warna | အရောင်
    - A <crouching figure> stirs a <swirl> of paint into a new <colour>. | <Orang jongkok> mengaduk <pusaran> cat menjadi <warna> baru. | <ကုန်းနေသူ> က ဆေးကို <ဝဲ> ဖြစ်အောင် မွှေပြီး <အရောင်> စပ်ပါတယ်။
  進:
    - advance | maju | ရှေ့တိုး
    - A <small bird> on the <road> never hops backwards; it can only <advance>. | <Burung kecil> di <jalan> tak pernah mundur, selalu <maju>. | <လမ်း> ပေါ်က <ငှက်ကလေး> နောက်မဆုတ်ဘဲ <ရှေ့တိုး> ပါတယ်။
  森:
    - forest | hutan | သစ်တော
    - Pile one more <tree> on a <grove> and it becomes a <forest>. | Tambah <pohon> di atas <hutan kecil>, jadilah <hutan>. | <တောအုပ်> ပေါ် <သစ်ပင်> ထပ်တိုးရင် <သစ်တော> ပါ။
  旅:
    - trip | perjalanan | ခရီး
    - Pick a <direction>, mark it with a <slash>, pack <one> set of <clothes>, and start your <trip>. | Pilih <arah>, tandai dengan <garis miring>, bawa <satu> <baju>, mulailah <perjalanan>. | သွားမယ့် <ဘက်> ကို <မျဉ်းစောင်း> ခြစ်၊ <အဝတ်> <တစ်> စုံ ထည့်ပြီး <ခရီး> ထွက်ပါ။
  林:
    - grove | hutan kecil | တောအုပ်
    - One <tree> keeps another <tree> company in a <grove>. | <Pohon> menemani <pohon> di <hutan kecil>. | <သစ်ပင်> ဘေးမှာ <သစ်ပင်> ယှဉ်ပေါက်တော့ <တောအုပ်> ပါ။
  牛:
    - cow | sapi | နွား
    - A long face, two ears and a single horn make a <cow>. | Wajah panjang, dua telinga, dan satu tanduk membentuk <sapi>. | မျက်နှာရှည်၊ နားနှစ်ဖက်၊ ချိုတစ်ချောင်းနဲ့ <နွား> ပါ။
  光:
    - light | cahaya | အလင်း
    - A <small> candle on a <stool> fills the hut with <light>. | Lilin <kecil> di atas <bangku> memancarkan <cahaya>. | <ခွေးခြေ> ပေါ်က ဖယောင်းတိုင် <သေး> လေးက <အလင်း> ပေးပါတယ်။
  海:
    - sea | laut | ပင်လယ်
    - The <water> of <every> river ends in the <sea>. | <Air> dari <setiap> sungai berakhir di <laut>. | မြစ် <တိုင်း> က <ရေ> ဟာ <ပင်လယ်> ထဲ ရောက်ပါတယ်။
  青:
    - blue | biru | အပြာ
    - Under the <moon>, even a <leafy stalk> looks <blue>. | Di bawah <bulan>, <tangkai berdaun> pun tampak <biru>. | <လ> ရောင်အောက်မှာ <ရွက်ညှာ> တောင် <အပြာ> ရောင် ပေါက်ပါတယ်။
grammar:
  to-ii:
    means: I hope | semoga | …ရင် ကောင်းမယ်
    formation: plain present form + と いい です ね | bentuk biasa kini + と いい です ね | ရိုးရိုး ပစ္စုပ္ပန်ပုံစံ + と いい です ね
    explain: This hopes for something you cannot control. With ね, you share the listener's hope. | Ini mengharapkan hal di luar kendali. Dengan ね, Anda ikut berharap bersama lawan bicara. | ကိုယ်မထိန်းချုပ်နိုင်တာကို မျှော်လင့်တာပါ။ ね ပါရင် တစ်ဖက်လူနဲ့အတူ မျှော်လင့်တာပါ။
    mistake:
      wrong: 明日[あした] 晴[は]れた と いい です ね。
      right: 明日[あした] 晴[は]れる と いい です ね。
      why: と follows a present form. | と mengikuti bentuk kini. | と က ပစ္စုပ္ပန်ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      〜たい: This is what you want to do yourself. | Ini keinginan melakukan sendiri. | ဒါက ကိုယ်တိုင် လုပ်ချင်တာပါ။
    examples:
      - きれい な 景色[けしき] が <見[み]られる と いい です ね>。: I hope we get a fine view. | Semoga bisa melihat pemandangan indah, ya. | ရှုခင်းလှလှ မြင်ရရင် ကောင်းမယ်နော်။
      - 週末[しゅうまつ] は 雨[あめ] が <降[ふ]らない と いい です ね>。: I hope it doesn't rain at the weekend. | Semoga akhir pekan tidak hujan, ya. | ပိတ်ရက်မှာ မိုးမရွာရင် ကောင်းမယ်နော်။
      - 足[あし] の けが が 早[はや]く <治[なお]る と いい です ね>。: I hope your leg heals soon. | Semoga luka kakinya cepat sembuh, ya. | ခြေထောက်ဒဏ်ရာ မြန်မြန် ပျောက်ရင် ကောင်းမယ်နော်။
    exercises:
      - choose:
          試験[しけん] に <合格[ごうかく]する> と いい です ね。: I hope you pass the exam. | Semoga lulus ujian, ya. | စာမေးပွဲ အောင်ရင် ကောင်းမယ်နော်။
        wrong:
          合格[ごうかく]した: No past form before this と. | Tanpa bentuk lampau sebelum と ini. | ဒီ と ရှေ့မှာ အတိတ်ပုံစံ မသုံးပါဘူး။
          合格[ごうかく]して: と does not follow the て-form. | と tidak mengikuti bentuk て. | と က て ပုံစံနောက် မလိုက်ပါဘူး။
      - choose:
          かぎ が 見[み]つかる <と> いい です ね。: I hope the key turns up. | Semoga kuncinya ketemu, ya. | သော့ ပြန်တွေ့ရင် ကောင်းမယ်နော်။
        wrong:
          から: This gives a reason. | Ini menyatakan alasan. | ဒါက အကြောင်းပြချက်ပါ။
          まで: This is “until”. | Ini “sampai”. | ဒါက “အထိ” ပါ။
      - type:
          道[みち] が <混[こ]まない> と いい です ね。: I hope the roads don't get busy. | Semoga jalannya tidak macet, ya. | လမ်း မပိတ်ရင် ကောင်းမယ်နော်။
        from: 混[こ]む
        also: こんでいない
        why: To hope it won't, use the ない-form. | Untuk “semoga tidak”, pakai bentuk ない. | မဖြစ်စေချင်ရင် ない ပုံစံ သုံးပါ။
      - order:
          <風[かぜ] が / やむ / と / いい です ね>。: I hope the wind drops. | Semoga anginnya reda, ya. | လေ ငြိမ်ရင် ကောင်းမယ်နော်။
  discovery-tara:
    means: when I did, I found | begitu …, ternyata | …လိုက်တော့
    formation: た-form + ら, then a past sentence | bentuk た + ら, lalu kalimat lampau | た ပုံစံ + ら၊ နောက်မှာ အတိတ်ဝါကျ
    explain: With a past ending, たら means “when”, not “if”. The second half is something you discovered or did not expect. | Jika kalimatnya lampau, たら berarti “ketika”, bukan “kalau”. Bagian kedua adalah temuan atau kejutan. | အတိတ်နဲ့ ဆုံးရင် たら က “ရင်” မဟုတ်ဘဲ “တော့” ပါ။ နောက်ပိုင်းက မထင်မှတ်ဘဲ တွေ့ရတာပါ။
    mistake:
      wrong: 昨日[きのう] 店[みせ] に 行[い]ったら、 休[やす]み でしょう。
      right: 昨日[きのう] 店[みせ] に 行[い]ったら、 休[やす]み でした。
      why: Report what you found in the past form. | Sampaikan temuan dalam bentuk lampau. | တွေ့ခဲ့တာကို အတိတ်ပုံစံနဲ့ ပြောပါ။
    neighbour:
      〜て から: Use this for your own next action. | Pakai ini untuk tindakan Anda berikutnya. | ကိုယ်ဆက်လုပ်တာအတွက် ဒါကို သုံးပါ။
    examples:
      - 森[もり] を <出[で]たら>、 湖[みずうみ] が 見[み]えました。: When we left the forest, there was a lake. | Begitu keluar hutan, terlihat danau. | တောထဲက ထွက်လိုက်တော့ အင်းကို မြင်ရပါတယ်။
      - 朝[あさ] <起[お]きたら>、 雪[ゆき] が 降[ふ]って いました。: When I got up, it was snowing. | Begitu bangun pagi, ternyata turun salju. | မနက် နိုးတော့ နှင်းကျနေပါတယ်။
      - <食[た]べて みたら>、 とても 辛[から]かった です。: When I tried it, it was very spicy. | Begitu dicoba, ternyata pedas sekali. | စားကြည့်တော့ အရမ်း စပ်ပါတယ်။
    exercises:
      - choose:
          箱[はこ] を <開[あ]けたら>、 石[いし] が 入[はい]って いました。: When I opened the box, there were stones inside. | Begitu kotak dibuka, ternyata isinya batu. | ပုံး ဖွင့်လိုက်တော့ ကျောက်ခဲတွေ တွေ့ရပါတယ်။
        wrong:
          開[あ]ける なら: なら is for supposing. | なら untuk pengandaian. | なら က ယူဆချက်အတွက်ပါ။
          開[あ]けながら: This is “while opening”. | Ini “sambil membuka”. | ဒါက “ဖွင့်ရင်း” ပါ။
      - choose:
          駅[えき] に 着[つ]いたら、 誰[だれ] も <いませんでした>。: When I reached the station, nobody was there. | Begitu tiba di stasiun, ternyata tak ada orang. | ဘူတာ ရောက်တော့ ဘယ်သူမှ မရှိခဲ့ပါဘူး။
        wrong:
          いない でしょう: This guesses at the future. | Ini menduga masa depan. | ဒါက အနာဂတ်ကို မှန်းတာပါ။
          ありませんでした: People take いる. | Orang memakai いる. | လူအတွက် いる သုံးပါတယ်။
      - type:
          薬[くすり] を <飲[の]んだら>、 眠[ねむ]く なりました。: When I took the medicine, I got sleepy. | Begitu minum obat, saya mengantuk. | ဆေးသောက်လိုက်တော့ ငိုက်လာပါတယ်။
        from: 飲[の]む
        also: のむと
        why: Add ら to 飲[の]んだ. | Tambahkan ら pada 飲[の]んだ. | 飲[の]んだ မှာ ら ထည့်ပါ။
      - spot:
          昨日[きのう] 公園[こうえん] へ <行[い]ったら>、 先生[せんせい] に 会[あ]いました。: When I went to the park yesterday, I ran into my teacher. | Kemarin ketika ke taman, saya bertemu guru. | မနေ့က ပန်းခြံ သွားတော့ ဆရာနဲ့ တွေ့ပါတယ်။
        error: 行[い]けば
        why: ば does not report a single past event. | ば tidak untuk satu kejadian lampau. | ば ကို အတိတ်က တစ်ကြိမ်တည်း ဖြစ်ရပ်မှာ မသုံးပါဘူး။
  ikura-te-mo:
    means: no matter how much | sebanyak apa pun | ဘယ်လောက်ပဲ …ပါစေ
    formation: いくら + て-form + も | いくら + bentuk て + も | いくら + て ပုံစံ + も
    explain: However great the effort or degree, the result stays the same. Here いくら has nothing to do with price. | Sebesar apa pun usahanya, hasilnya sama. いくら di sini bukan soal harga. | ဘယ်လောက် ကြိုးစားလည်း ရလဒ် မပြောင်းတာပါ။ ဒီ いくら က ဈေးမေးတာ မဟုတ်ပါဘူး။
    mistake:
      wrong: いくら 待[ま]つ も、 来[き]ません。
      right: いくら 待[ま]って も、 来[き]ません。
      why: も follows the て-form. | も mengikuti bentuk て. | も က て ပုံစံနောက် လိုက်ပါတယ်။
    neighbour:
      〜のに: This complains about a fact. | Ini mengeluhkan kenyataan. | ဒါက ဖြစ်ရပ်ကို မကျေနပ်တာပါ။
    examples:
      - <いくら 歩[ある]いて も>、 頂上[ちょうじょう] が 見[み]えません。: However far we walk, the summit isn't in sight. | Sejauh apa pun berjalan, puncak tak terlihat. | ဘယ်လောက် လျှောက်လျှောက် တောင်ထိပ် မမြင်ရပါဘူး။
      - この 景色[けしき] は <いくら 説明[せつめい]して も> 分[わ]からない でしょう。: No amount of explaining would convey this view. | Dijelaskan bagaimanapun, pemandangan ini takkan terbayang. | ဒီရှုခင်းကို ဘယ်လောက် ရှင်းပြပြ သဘောပေါက်မှာ မဟုတ်ပါဘူး။
      - <いくら 安[やす]くて も>、 要[い]らない 物[もの] は 買[か]いません。: However cheap, I don't buy what I don't need. | Semurah apa pun, yang tak perlu tidak saya beli. | ဘယ်လောက် ဈေးချိုချို မလိုတာ မဝယ်ပါဘူး။
    exercises:
      - choose:
          いくら <食[た]べて も>、 太[ふと]りません。: However much I eat, I don't gain weight. | Sebanyak apa pun makan, saya tidak gemuk. | ဘယ်လောက် စားစား မဝပါဘူး။
        wrong:
          食[た]べたら: This is “if I eat”. | Ini “kalau makan”. | ဒါက “စားရင်” ပါ။
          食[た]べる ので: This is “because I eat”. | Ini “karena makan”. | ဒါက “စားလို့” ပါ။
      - choose:
          <いくら> 考[かんが]えて も、 分[わ]かりません。: However hard I think, I don't understand. | Sekeras apa pun berpikir, saya tidak paham. | ဘယ်လောက် စဉ်းစားစဉ်းစား နားမလည်ပါဘူး။
        wrong:
          どこ: This asks for a place. | Ini menanyakan tempat. | ဒါက နေရာ မေးတာပါ။
          どんな: どんな needs a noun. | どんな perlu kata benda. | どんな က နာမ် လိုပါတယ်။
      - type:
          いくら <呼[よ]んで> も、 返事[へんじ] が ありません。: However much I call, there is no answer. | Berapa kali pun dipanggil, tak ada jawaban. | ဘယ်လောက် ခေါ်ခေါ် ပြန်မထူးပါဘူး။
        from: 呼[よ]ぶ
        why: ぶ becomes んで. | ぶ menjadi んで. | ぶ က んで ဖြစ်ပါတယ်။
      - order:
          <いくら / 洗[あら]って / も>、 きれい に なりません。: However much I wash it, it won't come clean. | Dicuci bagaimanapun, tidak jadi bersih. | ဘယ်လောက် လျှော်လျှော် မပြောင်ပါဘူး။
  sou-ni-nai:
    means: doesn't look likely to | tampaknya tidak akan | …မယ့်ပုံ မရှိဘူး
    formation: ます-stem + そう に ない | akar ます + そう に ない | ます ဖြုတ်ပြီး + そう に ない
    explain: From how things look, you judge that it won't happen. The polite form is そう に ありません. | Dari keadaannya, Anda menilai hal itu takkan terjadi. Bentuk sopannya そう に ありません. | အခြေအနေကို ကြည့်ပြီး မဖြစ်နိုင်ဘူးလို့ မှန်းတာပါ။ ယဉ်ကျေးပုံက そう に ありません ပါ။
    mistake:
      wrong: 雨[あめ] は やむ そう に ありません。
      right: 雨[あめ] は やみそう に ありません。
      why: Use the stem before そう. | Pakai akar sebelum そう. | そう ရှေ့မှာ ကြိယာရင်း သုံးပါ။
    neighbour:
      〜ない そう です: This reports what you heard. | Ini menyampaikan kabar. | ဒါက ကြားရတာကို ပြန်ပြောတာပါ။
    examples:
      - 五時[ごじ] までに 旅館[りょかん] に <着[つ]きそう に ありません>。: It doesn't look as if we'll reach the inn by five. | Tampaknya kita takkan tiba di penginapan sebelum pukul lima. | ငါးနာရီအမီ တည်းခိုခန်း ရောက်မယ့်ပုံ မရှိပါဘူး။
      - 雲[くも] が 多[おお]くて、 星[ほし] は <見[み]えそう に ない>。: With so much cloud, we're unlikely to see stars. | Banyak awan, tampaknya bintang takkan terlihat. | တိမ်များလို့ ကြယ် မြင်ရမယ့်ပုံ မရှိဘူး။
      - 足[あし] が 痛[いた]くて、 もう <歩[ある]けそう に ない>。: My feet hurt and I doubt I can walk any further. | Kaki sakit, rasanya tak sanggup berjalan lagi. | ခြေထောက် နာလို့ ဆက်လျှောက်နိုင်မယ့်ပုံ မရှိဘူး။
    exercises:
      - choose:
          この 仕事[しごと] は <終[お]わり>そう に ありません。: This job doesn't look like ending. | Pekerjaan ini tampaknya takkan selesai. | ဒီအလုပ် ပြီးမယ့်ပုံ မရှိပါဘူး။
        wrong:
          終[お]わる: The dictionary form makes hearsay. | Bentuk kamus untuk kabar. | အဘိဓာန်ပုံစံက “တဲ့” အတွက်ပါ။
          終[お]わって: そう needs the stem. | そう perlu akar. | そう က ကြိယာရင်း လိုပါတယ်။
      - choose:
          バス に 間[ま]に合[あ]いそう <に ありません>。: We're unlikely to make the bus. | Tampaknya kita takkan sempat naik bus. | ကား မီမယ့်ပုံ မရှိပါဘူး။
        wrong:
          です: This says we probably will. | Ini berarti tampaknya sempat. | ဒါက မီမယ့်ပုံ ရှိတာပါ။
          でした: This says it looked as if we would. | Ini berarti tadinya tampak sempat. | ဒါက မီမယ့်ပုံ ရှိခဲ့တာပါ။
      - type:
          この 試合[しあい] は <負[ま]け>そう に ない。: We don't look like losing this match. | Pertandingan ini tampaknya kita takkan kalah. | ဒီပွဲ ရှုံးမယ့်ပုံ မရှိဘူး။
        from: 負[ま]ける
        why: Drop る. | Buang る. | る ကို ဖြုတ်ပါ။
      - order:
          <熱[ねつ] は / 下[さ]がりそう / に / ありません>。: The fever shows no sign of going down. | Demamnya tampaknya takkan turun. | အဖျား ကျမယ့်ပုံ မရှိပါဘူး။
  hazu-ga-nai:
    means: cannot possibly | tidak mungkin | …စရာ အကြောင်း မရှိဘူး
    formation: plain form + はず が ない (noun + の, な-adjective + な) | bentuk biasa + はず が ない (benda + の, sifat な + な) | ရိုးရိုးပုံစံ + はず が ない (နာမ် + の၊ な နာမဝိသေသန + な)
    explain: You have a reason to be sure that something is not so. It is much stronger than a guess. | Anda punya alasan untuk yakin hal itu mustahil. Jauh lebih kuat daripada dugaan. | အကြောင်းပြချက် ရှိလို့ လုံးဝ မဖြစ်နိုင်ဘူးလို့ ပြောတာပါ။ မှန်းတာထက် ပိုပြင်းပါတယ်။
    mistake:
      wrong: うそ はず が ありません。
      right: うそ の はず が ありません。
      why: A noun needs の before はず. | Kata benda perlu の sebelum はず. | はず ရှေ့က နာမ်မှာ の လိုပါတယ်။
    neighbour:
      〜ない かもしれない: This only says it might not. | Ini hanya “mungkin tidak”. | ဒါက “မဖြစ်ချင်လည်း မဖြစ်ဘူး” ပါ။
    examples:
      - こんな 浅[あさ]い 川[かわ] に 大[おお]きな 魚[さかな] が いる <はず が ない>。: There can't be big fish in such a shallow river. | Tidak mungkin ada ikan besar di sungai sedangkal ini. | ဒီလောက် တိမ်တဲ့ မြစ်မှာ ငါးကြီး မရှိနိုင်ဘူး။
      - 青木[あおき] さん が 山[やま] で 迷[まよ]う <はず が ありません>。: Mr Aoki couldn't possibly get lost in the hills. | Pak Aoki tidak mungkin tersesat di gunung. | ဦးအာအိုကိ တောင်ပေါ်မှာ လမ်းပျောက်စရာ အကြောင်း မရှိပါဘူး။
      - あの 立派[りっぱ] な 旅館[りょかん] が 安[やす]い <はず が ない>。: That grand inn can't be cheap. | Penginapan megah itu tidak mungkin murah. | ဟိုခမ်းနားတဲ့ တည်းခိုခန်းက ဈေးမချိုနိုင်ဘူး။
    exercises:
      - choose:
          彼[かれ] が 約束[やくそく] を 忘[わす]れる <はず が ありません>。: He can't possibly forget his promise. | Dia tidak mungkin lupa janji. | သူ ကတိ မေ့စရာ အကြောင်း မရှိပါဘူး။
        wrong:
          はず です: This expects him to forget. | Ini berarti pasti lupa. | ဒါက မေ့မှာ သေချာတာပါ။
          かもしれません: This is “might forget”. | Ini “mungkin lupa”. | ဒါက “မေ့နိုင်တယ်” ပါ။
      - choose:
          今日[きょう] が 休[やす]み <の> はず が ない。: Today can't be a day off. | Hari ini tidak mungkin libur. | ဒီနေ့ ပိတ်ရက် မဖြစ်နိုင်ဘူး။
        wrong:
          だ: だ changes before はず. | だ berubah sebelum はず. | はず ရှေ့မှာ だ မထားပါဘူး။
          に: に does not link two nouns. | に tidak menghubungkan dua kata benda. | に က နာမ်နှစ်ခုကို မဆက်ပါဘူး။
      - order:
          <赤[あか]ちゃん が / 話[はな]せる / はず が / ない>。: A baby can't possibly talk. | Bayi tidak mungkin bisa bicara. | ကလေးငယ် စကားပြောတတ်စရာ အကြောင်း မရှိဘူး။
      - spot:
          この 問題[もんだい] が 簡単[かんたん] <な> はず が ない。: This problem can't be easy. | Soal ini tidak mungkin mudah. | ဒီပုစ္ဆာ မလွယ်နိုင်ဘူး။
        error: だ
        why: A な-adjective keeps な before はず. | Kata sifat な memakai な sebelum はず. | はず ရှေ့မှာ な ထည့်ရပါတယ်။
  te-yokatta:
    means: I'm glad that | untung; syukurlah | …လို့ တော်သေးတယ်
    formation: て-form + よかった | bentuk て + よかった | て ပုံစံ + よかった
    explain: This shows gladness or relief about what happened. For what didn't happen, use なくて よかった. | Ini menyatakan senang atau lega atas yang terjadi. Untuk yang tidak terjadi, pakai なくて よかった. | ဖြစ်ခဲ့တာအတွက် ဝမ်းသာတာ၊ စိတ်အေးတာပါ။ မဖြစ်ခဲ့တာအတွက် なくて よかった သုံးပါ။
    mistake:
      wrong: ここ に 来[き]た よかった。
      right: ここ に 来[き]て よかった。
      why: Join with the て-form. | Sambung dengan bentuk て. | て ပုံစံနဲ့ ဆက်ပါ။
    neighbour:
      〜ば よかった: This regrets not doing it. | Ini menyesal tidak melakukannya. | ဒါက မလုပ်ခဲ့တာကို နောင်တရတာပါ။
    examples:
      - 朝日[あさひ] が <見[み]られて よかった> です。: I'm glad we got to see the sunrise. | Syukurlah bisa melihat matahari pagi. | နေထွက်တာ မြင်ရလို့ ဝမ်းသာပါတယ်။
      - 誰[だれ] も けが を <しなくて よかった>。: I'm glad nobody got hurt. | Untung tak ada yang terluka. | ဘယ်သူမှ ဒဏ်ရာမရလို့ တော်သေးတယ်။
      - この 靴[くつ] を <選[えら]んで よかった>。: I'm glad I chose these shoes. | Untung saya memilih sepatu ini. | ဒီဖိနပ် ရွေးမိလို့ တော်သေးတယ်။
    exercises:
      - choose:
          地図[ちず] を <買[か]って> よかった。: I'm glad I bought a map. | Untung saya membeli peta. | မြေပုံ ဝယ်ခဲ့လို့ တော်သေးတယ်။
        wrong:
          買[か]えば: This is “I wish I had”. | Ini “seharusnya membeli”. | ဒါက “ဝယ်ခဲ့ရင် ကောင်းသား” ပါ။
          買[か]わなくて: This is “glad I didn't”. | Ini “untung tidak membeli”. | ဒါက “မဝယ်မိလို့” ပါ။
      - choose:
          途中[とちゅう] で <あきらめなくて> よかった。: I'm glad I didn't give up halfway. | Untung saya tidak menyerah di tengah jalan. | လမ်းတစ်ဝက်မှာ လက်မလျှော့ခဲ့လို့ တော်သေးတယ်။
        wrong:
          あきらめなければ: This regrets giving up. | Ini menyesal telah menyerah. | ဒါက လက်လျှော့မိတာကို နောင်တရတာပါ။
          あきらめて: This is “glad I gave up”. | Ini “untung menyerah”. | ဒါက “လက်လျှော့ခဲ့လို့” ပါ။
      - type:
          財布[さいふ] が <見[み]つかって> よかった です ね。: I'm glad your wallet turned up. | Syukurlah dompetnya ketemu. | ပိုက်ဆံအိတ် ပြန်တွေ့လို့ တော်သေးတာပေါ့။
        from: 見[み]つかる
        why: Godan る becomes って. | る godan menjadi って. | godan ရဲ့ る က って ဖြစ်ပါတယ်။
      - order:
          <皆[みな]さん / に / 会[あ]えて / よかった です>。: I'm glad I could meet you all. | Saya senang bisa bertemu Anda semua. | အားလုံးနဲ့ တွေ့ရလို့ ဝမ်းသာပါတယ်။
  exclaiming-naa:
    means: how …!; I wish | alangkah; ya | …လိုက်တာ
    formation: plain form + なあ | bentuk biasa + なあ | ရိုးရိုးပုံစံ + なあ
    explain: なあ voices a feeling or a wish, half to yourself. Nouns and な-adjectives take だ before it. | なあ mengungkapkan perasaan atau harapan, seperti bergumam. Kata benda dan sifat な memakai だ. | ခံစားချက်၊ ဆန္ဒကို တစ်ကိုယ်တည်း ရေရွတ်တာပါ။ နာမ်နဲ့ な နာမဝိသေသနမှာ だ ထည့်ပါ။
    mistake:
      wrong: 高[たか]い だ なあ。
      right: 高[たか]い なあ。
      why: い-adjectives take no だ. | Kata sifat い tanpa だ. | い နာမဝိသေသနမှာ だ မလိုပါဘူး။
    neighbour:
      〜ね: This invites the listener to agree. | Ini mengajak lawan bicara setuju. | ဒါက တစ်ဖက်လူရဲ့ သဘောတူမှုကို တောင်းတာပါ။
    examples:
      - 山[やま] の 空気[くうき] は おいしい <なあ>。: How good the mountain air is! | Alangkah segarnya udara gunung! | တောင်ပေါ်လေက ကောင်းလိုက်တာ။
      - いつか あの 島[しま] に 行[い]きたい <なあ>。: I'd love to go to that island one day. | Ingin rasanya suatu hari ke pulau itu. | တစ်နေ့ ဟိုကျွန်းကို သွားချင်လိုက်တာ။
      - 今日[きょう] は よく 歩[ある]いた <なあ>。: What a lot we walked today! | Banyak juga kita berjalan hari ini! | ဒီနေ့ လျှောက်လိုက်ရတာ။
    exercises:
      - choose:
          この 湖[みずうみ] は <静[しず]か だ> なあ。: How quiet this lake is! | Alangkah tenangnya danau ini! | ဒီအင်းက တိတ်ဆိတ်လိုက်တာ။
        wrong:
          静[しず]か な: な comes before a noun. | な dipakai sebelum kata benda. | な က နာမ်ရှေ့မှာ လာပါတယ်။
          静[しず]か に: に comes before a verb. | に dipakai sebelum kata kerja. | に က ကြိယာရှေ့မှာ လာပါတယ်။
      - choose:
          朝日[あさひ] が まぶしい <なあ>。: How dazzling the morning sun is! | Alangkah silaunya matahari pagi! | မနက်နေရောင်က စူးလိုက်တာ။
        wrong:
          かな: This is “I wonder”. | Ini bertanya-tanya. | ဒါက “လား မသိဘူး” ပါ။
          そう だ: This is “I hear”. | Ini “katanya”. | ဒါက “တဲ့” ပါ။
      - order:
          <冷[つめ]たい / 水[みず] が / 飲[の]みたい / なあ>。: How I'd love some cold water! | Ingin rasanya minum air dingin! | ရေအေးအေး သောက်ချင်လိုက်တာ။
      - spot:
          この 荷物[にもつ]、 <重[おも]い> なあ。: How heavy this bag is! | Alangkah beratnya barang ini! | ဒီအထုပ် လေးလိုက်တာ။
        error: 重[おも]い だ
        why: なあ follows an い-adjective directly. | なあ langsung mengikuti kata sifat い. | なあ က い နာမဝိသေသနနောက် တိုက်ရိုက် လိုက်ပါတယ်။
passages:
  first-hike:
    title: Min's first summit | Puncak pertama Min | ကိုမင်းရဲ့ ပထမဆုံး တောင်ထိပ်
    lines:
      - ¶ 日曜日[にちようび]、 エマ さん と ハイキング に 行[い]った。: On Sunday I went hiking with Emma. | Hari Minggu saya pergi lintas alam bersama Emma. | တနင်္ဂနွေက အမ်မာနဲ့ တောင်တက် သွားခဲ့ပါတယ်။
      - 田[た]んぼ や 畑[はたけ] の 横[よこ] を 通[とお]って、 森[もり] に 入[はい]った。: We passed paddies and fields and entered the forest. | Kami melewati sawah dan ladang lalu masuk hutan. | လယ်တွေ ယာတွေဘေးက ဖြတ်ပြီး တောထဲ ဝင်ပါတယ်။
      - いくら 進[すす]んで も 木[き] ばかり で、 頂上[ちょうじょう] には 着[つ]きそう に なかった。: However far we went there were only trees, and the summit seemed out of reach. | Sejauh apa pun maju hanya ada pohon, rasanya takkan sampai puncak. | ဘယ်လောက် သွားသွား သစ်ပင်ချည်းပဲမို့ ထိပ်ရောက်မယ့်ပုံ မရှိပါဘူး။
      - 帰[かえ]りたく なった が、 エマ さん が 「もう少[すこ]し」 と 言[い]った。: I wanted to go back, but Emma said it was just a little further. | Saya ingin pulang, tetapi Emma bilang sedikit lagi. | ပြန်ချင်လာပေမဲ့ အမ်မာက နည်းနည်းပဲ လိုတော့တယ်လို့ ပြောပါတယ်။
      - ¶ 最後[さいご] の 坂[さか] を 登[のぼ]ったら、 急[きゅう] に 富士山[ふじさん] が 見[み]えた。: When we climbed the last slope, Mount Fuji suddenly appeared. | Begitu mendaki tanjakan terakhir, tiba-tiba Gunung Fuji terlihat. | နောက်ဆုံး ကုန်းတက်ပြီးတော့ ရုတ်တရက် ဖူဂျီတောင်ကို မြင်ရပါတယ်။
      - 帰[かえ]らなくて よかった。 次[つぎ] は あの 山[やま] に 登[のぼ]りたい なあ。: I'm glad I didn't turn back. How I'd love to climb that one next! | Untung tidak pulang. Ingin rasanya mendaki gunung itu berikutnya. | မပြန်မိလို့ တော်သေးတယ်။ နောက်တစ်ခါ အဲဒီတောင်ကို တက်ချင်လိုက်တာ။
    questions:
      - ask: How did Min feel in the forest? | Bagaimana perasaan Min di hutan? | တောထဲမှာ ကိုမင်း ဘယ်လို ခံစားရသလဲ။
        right: 帰[かえ]りたかった
        wrong:
          - もっと 歩[ある]きたかった
          - 木[き] に 登[のぼ]りたかった
        evidence: 4
      - ask: When did he see Mount Fuji? | Kapan ia melihat Gunung Fuji? | ဖူဂျီတောင်ကို ဘယ်အချိန် မြင်ရသလဲ။
        right: 坂[さか] を 登[のぼ]った 時[とき]
        wrong:
          - 森[もり] に 入[はい]った 時[とき]
          - 畑[はたけ] の 横[よこ] を 通[とお]った 時[とき]
        evidence: 5
  inn-guide:
    title: A note from the inn | Catatan dari penginapan | တည်းခိုခန်းက လမ်းညွှန်စာ
    lines:
      - ¶ 旅館[りょかん] の 裏[うら] の 林[はやし] を 進[すす]む と、 湖[みずうみ] に 出[で]ます。: Go through the grove behind the inn and you reach the lake. | Telusuri hutan kecil di belakang penginapan, Anda tiba di danau. | တည်းခိုခန်းနောက်က တောအုပ်ကို ဖြတ်ရင် အင်းကို ရောက်ပါတယ်။
      - 魚[さかな] を 釣[つ]る こと は できます が、 キャンプ は 禁止[きんし] です。: You may fish, but camping is forbidden. | Boleh memancing, tetapi dilarang berkemah. | ငါးမျှားနိုင်ပေမဲ့ စခန်းချခွင့် မရှိပါဘူး။
      - 道[みち] に 電気[でんき] が ない ので、 日[ひ] が 暮[く]れる 前[まえ] に 戻[もど]って ください。: The path is unlit, so return before dark. | Jalannya tak berlampu, jadi kembalilah sebelum gelap. | လမ်းမှာ မီးမရှိလို့ မိုးမချုပ်ခင် ပြန်လာပါ။
      - ¶ 星[ほし] は 旅館[りょかん] の 庭[にわ] から よく 見[み]えます。: The stars are easy to see from the inn's garden. | Bintang terlihat jelas dari halaman penginapan. | ကြယ်တွေကို တည်းခိုခန်း ခြံထဲက ကောင်းကောင်း မြင်ရပါတယ်။
      - 港[みなと] に 向[む]かう バス は、 一時間[いちじかん] おきに 出[で]ます。: Buses for the harbour leave every hour. | Bus menuju pelabuhan berangkat setiap jam. | ဆိပ်ကမ်းသွား ကားက တစ်နာရီခြား ထွက်ပါတယ်။
      - 明日[あした] も 晴[は]れる と いい です ね。: We hope tomorrow is fine too. | Semoga besok juga cerah. | မနက်ဖြန်လည်း နေသာပါစေ။
    questions:
      - ask: What may you do at the lake? | Apa yang boleh dilakukan di danau? | အင်းမှာ ဘာလုပ်လို့ ရသလဲ။
        right: 昼[ひる]、 魚[さかな] を 釣[つ]る
        wrong:
          - 昼[ひる]、 キャンプ を する
          - 夜[よる]、 星[ほし] を 見[み]る
        evidence: 2
      - ask: Why should you return early? | Mengapa harus cepat kembali? | ဘာလို့ စောစော ပြန်လာရမလဲ။
        right: 道[みち] が 暗[くら]く なる から
        wrong:
          - バス が なくなる から
          - 旅館[りょかん] が 閉[し]まる から
        evidence: 3
dialogues:
  strange-cry:
    title: A cry in the forest | Suara di hutan | တောထဲက အော်သံ
    scene: park
    lines:
      - (min) 暑[あつ]い なあ。 汗[あせ] が 止[と]まりません。: It's so hot. I can't stop sweating. | Panasnya. Keringat tak berhenti. | ပူလိုက်တာ။ ချွေး မတိတ်ဘူး။
      - (emma) あの 石[いし] に 座[すわ]って 休[やす]みましょう。 あれっ、 牛[うし] が 鳴[な]いて います よ。: Let's rest on that rock. That's odd, a cow is mooing. | Mari istirahat di batu itu. Lho, ada suara sapi. | ဟိုကျောက်တုံးပေါ် ထိုင်နားရအောင်။ ဟယ်၊ နွား အော်နေတယ်။
      - (min) こんな 森[もり] に 牛[うし] が いる はず が ありません。: There can't be a cow in a forest like this. | Tidak mungkin ada sapi di hutan begini. | ဒီလို တောထဲမှာ နွား မရှိနိုင်ပါဘူး။
      - (emma) ほら、 また。 虫[むし] や 鳥[とり] の 声[こえ] じゃありません よ。: There, again. That's no insect or bird. | Tuh, lagi. Itu bukan suara serangga atau burung. | ဟော၊ ထပ်အော်ပြန်ပြီ။ ပိုးကောင်သံ၊ ငှက်သံ မဟုတ်ဘူး။
      - (min) すみません。 実[じつ]は、 僕[ぼく] の おなか の 音[おと] です。: Sorry. Actually, it's my stomach. | Maaf. Sebenarnya itu bunyi perut saya. | ဆောရီး။ တကယ်တော့ ကျွန်တော့် ဗိုက်က မြည်တာပါ။
      - (emma) あはは。 頂上[ちょうじょう] まで 我慢[がまん]できそう に ない です ね。 ここ で 食[た]べましょう。: Ha ha. You won't last until the summit. Let's eat here. | Haha. Tampaknya takkan tahan sampai puncak. Makan di sini saja. | ဟားဟား။ ထိပ်အထိ အောင့်နိုင်မယ့်ပုံ မရှိဘူးနော်။ ဒီမှာ စားရအောင်။
    questions:
      - ask: What made the noise? | Bunyi apa itu? | ဘာအသံလဲ။
        right: ミン さん の おなか
        wrong:
          - 森[もり] の 中[なか] の 牛[うし]
          - 木[き] の 枝[えだ] の 鳥[とり]
        evidence: 5
      - ask: What will they do next? | Apa yang mereka lakukan berikutnya? | နောက် ဘာလုပ်ကြမလဲ။
        right: ここ で 食事[しょくじ] を する
        wrong:
          - 頂上[ちょうじょう] で 食事[しょくじ] を する
          - 牛[うし] を 探[さが]し に 行[い]く
        evidence: 6
  ishikawas-catch:
    title: Mr Ishikawa's catch | Hasil pancingan Pak Ishikawa | ဦးအီရှိကာဝါ မျှားရတဲ့ငါး
    scene: street
    lines:
      - (ani) 石川[いしかわ] さん、 今日[きょう] も 海岸[かいがん] で 釣[つ]り です か。: Fishing at the beach again today, Mr Ishikawa? | Pak Ishikawa, hari ini memancing di pantai lagi? | ဦးအီရှိကာဝါ၊ ဒီနေ့လည်း ကမ်းခြေမှာ ငါးမျှားတာလား။
      - (ishikawa) いや、 今日[きょう] は 島[しま] まで 行[い]った んだ。 朝日[あさひ] が きれい だった なあ。: No, today I went out to the island. What a sunrise it was. | Tidak, hari ini sampai ke pulau. Indahnya matahari pagi tadi. | ဟင့်အင်း၊ ဒီနေ့ ကျွန်းအထိ သွားတာ။ နေထွက်တာ လှလိုက်တာ။
      - (ani) 晴[は]れて よかった です ね。 わあ、 大[おお]きな 魚[さかな]！: I'm glad it was fine. Wow, what a big fish! | Untung cerah, ya. Wah, ikannya besar! | နေသာလို့ တော်သေးတာပေါ့။ ဝါး၊ ငါးကြီးပဲ။
      - (ishikawa) 実[じつ]は、 いくら 待[ま]って も、 魚[さかな] が 来[こ]なくて ね。: Actually, however long I waited, no fish came. | Sebenarnya, selama apa pun menunggu, ikan tak datang. | တကယ်တော့ ဘယ်လောက် စောင့်စောင့် ငါး မလာဘူးလေ။
      - (ishikawa) 港[みなと] に 戻[もど]ったら、 これ が 安[やす]く 売[う]られて いた んだ。 妻[つま] には 秘密[ひみつ] だ よ。: When I got back to the harbour, this was going cheap. Don't tell my wife. | Begitu kembali ke pelabuhan, ini dijual murah. Rahasiakan dari istri saya. | ဆိပ်ကမ်း ပြန်ရောက်တော့ ဒါကို ဈေးချိုချိုနဲ့ ရောင်းနေတာ။ မိန်းမကို မပြောနဲ့နော်။
      - (ani) 奥[おく]さん が 気[き]がつかない と いい です ね。 値段[ねだん] が 貼[は]って あります けど。: I hope she doesn't notice. The price is still stuck on it, though. | Semoga istri Bapak tidak sadar. Tapi label harganya masih menempel. | ဇနီး မရိပ်မိရင် ကောင်းမယ်နော်။ ဈေးနှုန်းတော့ ကပ်လျက်ကြီး။
    questions:
      - ask: How did he get the fish? | Bagaimana ia mendapat ikan itu? | ငါးကို ဘယ်လို ရတာလဲ။
        right: 港[みなと] で 買[か]った
        wrong:
          - 島[しま] で 釣[つ]った
          - 海岸[かいがん] で もらった
        evidence: 5
      - ask: What may give him away? | Apa yang bisa membuatnya ketahuan? | ဘာကြောင့် ပေါ်သွားနိုင်သလဲ။
        right: The price label | Label harga | ဈေးနှုန်းကတ်
        wrong:
          - The size of the fish | Ukuran ikan | ငါးရဲ့ အရွယ်
          - The weather | Cuaca | ရာသီဥတု
        evidence: 6
checked: 辛[から]かった
