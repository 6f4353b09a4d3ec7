words:
  家族:
    - family | keluarga | မိသားစု
    - わたし の 家族[かぞく] は 五人[ごにん] です。: There are five people in my family. | Keluarga saya lima orang. | ကျွန်မ မိသားစုက ငါးယောက်ပါ။
  父:
    - my father | ayah (sendiri) | ကိုယ့်အဖေ
    - 父[ちち] と 母[はは] は バンドン に います。: My father and mother are in Bandung. | Ayah dan ibu saya ada di Bandung. | အဖေနဲ့ အမေက ဘန်ဒေါင်းမှာ ရှိပါတယ်။
  写真:
    - photograph | foto | ဓာတ်ပုံ
    - スマホ の 中[なか] に 富士山[ふじさん] の 写真[しゃしん] が あります。: I have photos of Mount Fuji on my phone. | Di ponsel saya ada foto Gunung Fuji. | ဖုန်းထဲမှာ ဖူဂျီတောင် ဓာတ်ပုံ ရှိပါတယ်။
  優しい:
    - gentle; kind-hearted | lembut; baik hati | သဘောကောင်းတဲ့
    - 小野[おの] さん は 優[やさ]しい です から、 大好[だいす]き です。: Mrs Ono is kind-hearted, so I love her. | Bu Ono baik hati, jadi saya sangat menyukainya. | အိုနိုဆန်းက သဘောကောင်းလို့ အရမ်း ချစ်ပါတယ်။
  〜歳:
    - years old | tahun (umur) | နှစ် (အသက်)
    - ミン さん は 今[いま] 二十五歳[にじゅうごさい] です。: Min is twenty-five years old now. | Min sekarang berumur 25 tahun. | ကိုမင်းက အခု အသက် နှစ်ဆယ့်ငါးနှစ်ပါ။
  母:
    - my mother | ibu (sendiri) | ကိုယ့်အမေ
    - 国[くに] の 母[はは] の 料理[りょうり] が 食[た]べたい です。: I want to eat the food my mother cooks back home. | Saya ingin makan masakan ibu saya di kampung halaman. | ဇာတိက အမေ့လက်ရာကို စားချင်ပါတယ်။
  兄:
    - my older brother | kakak laki-laki (sendiri) | ကိုယ့်အစ်ကို
    - わたし は 二十三歳[にじゅうさんさい] で、 兄[あに] は 二十七歳[にじゅうななさい] です。: I am twenty-three and my older brother is twenty-seven. | Saya 23 tahun, dan kakak laki-laki saya 27 tahun. | ကျွန်မက နှစ်ဆယ့်သုံးနှစ်၊ အစ်ကိုက နှစ်ဆယ့်ခုနစ်နှစ်ပါ။
  結婚:
    - marriage | pernikahan | လက်ထပ်ခြင်း
    - 友達[ともだち] は 日本[にほん] 人[じん] と 結婚[けっこん]しました。: My friend married a Japanese man. | Teman saya menikah dengan orang Jepang. | သူငယ်ချင်းက ဂျပန်လူမျိုးနဲ့ လက်ထပ်ခဲ့ပါတယ်။
  若い:
    - young | muda | ငယ်ရွယ်တဲ့
    - 先生[せんせい] は 二十四歳[にじゅうよんさい] です か。 若[わか]い です ね。: The teacher is twenty-four? That's young. | Gurunya 24 tahun? Muda, ya. | ဆရာက နှစ်ဆယ့်လေးနှစ်လား။ ငယ်တယ်နော်။
  撮る:
    - to take (a photo) | memotret | ဓာတ်ပုံရိုက်တယ်
    - ここ で 一緒[いっしょ]に 写真[しゃしん] を 撮[と]りましょう。: Let's take a photo together here. | Mari berfoto bersama di sini. | ဒီမှာ ဓာတ်ပုံ အတူ ရိုက်ကြရအောင်။
  姉:
    - my older sister | kakak perempuan (sendiri) | ကိုယ့်အစ်မ
    - これ は 姉[あね] の セーター です から、 少[すこ]し 大[おお]きい です。: This is my older sister's sweater, so it is a bit big. | Ini sweter kakak perempuan saya, jadi agak besar. | ဒါက အစ်မရဲ့ ဆွယ်တာမို့ နည်းနည်း ကြီးပါတယ်။
  子供:
    - child | anak | ကလေး
    - 公園[こうえん] に 小[ちい]さい 子供[こども] が たくさん います。: There are lots of small children in the park. | Di taman ada banyak anak kecil. | ပန်းခြံထဲမှာ ကလေးငယ်တွေ အများကြီး ရှိပါတယ်။
  背:
    - height (of a person) | tinggi badan | အရပ်
    - エマ さん は 背[せ] が 高[たか]い です。: Emma is tall. | Emma berbadan tinggi. | အမ်မာဆန်းက အရပ်ရှည်ပါတယ်။
  見せる:
    - to show | memperlihatkan | ပြတယ်
    - 駅員[えきいん] に きっぷ を 見[み]せました。: I showed my ticket to the attendant. | Saya memperlihatkan tiket kepada petugas. | ဘူတာဝန်ထမ်းကို လက်မှတ် ပြခဲ့ပါတယ်။
  おじさん:
    - uncle; middle-aged man | paman; om | ဦးလေး
    - あの 店[みせ] の おじさん は いつも 元気[げんき] です。: The man who runs that shop is always cheerful. | Paman di toko itu selalu bersemangat. | ဟိုဆိုင်က ဦးလေးကြီးက အမြဲ တက်ကြွပါတယ်။
  妹:
    - younger sister | adik perempuan | ညီမ
    - 妹[いもうと] は まだ 九歳[きゅうさい] です。: My younger sister is only nine. | Adik perempuan saya baru sembilan tahun. | ညီမလေးက ကိုးနှစ်ပဲ ရှိပါသေးတယ်။
  お父さん:
    - someone's father; Dad | ayah (orang lain); Ayah | သူများအဖေ; ဖေဖေ
    - ミン さん の お父[とう]さん は どんな 人[ひと] です か。: What is your father like, Min? | Ayah Min orangnya seperti apa? | ကိုမင်းရဲ့ အဖေက ဘယ်လို လူစားမျိုးလဲ။
  大学:
    - university | universitas | တက္ကသိုလ်
    - ケン さん は 大学[だいがく] で 英語[えいご] を 勉強[べんきょう]します。: Ken studies English at university. | Ken belajar bahasa Inggris di universitas. | ကဲန်ဆန်းက တက္ကသိုလ်မှာ အင်္ဂလိပ်စာ လေ့လာပါတယ်။
  親切:
    - helpful; kind | ramah; suka menolong | ကူညီတတ်တဲ့
    - えき が 分[わ]かりませんでした が、 親切[しんせつ] な 人[ひと] に 会[あ]いました。: I couldn't find the station, but I met a helpful person. | Saya tidak tahu letak stasiun, tetapi bertemu orang yang suka menolong. | ဘူတာ ဘယ်မှာလဲ မသိပေမဲ့ ကူညီတတ်တဲ့ သူနဲ့ တွေ့ခဲ့ပါတယ်။
  おばあさん:
    - grandmother; old woman | nenek | အဘွား
    - ケン さん の おばあさん は 七十二歳[ななじゅうにさい] です。: Ken's grandmother is seventy-two. | Nenek Ken berumur 72 tahun. | ကဲန်ဆန်းရဲ့ အဘွားက ခုနစ်ဆယ့်နှစ်နှစ်ပါ။
  お母さん:
    - someone's mother; Mum | ibu (orang lain); Ibu | သူများအမေ; မေမေ
    - これ は アニ さん の お母[かあ]さん の カレー です。: This is Ani's mother's curry. | Ini kari buatan ibu Ani. | ဒါက အာနီဆန်းရဲ့ အမေ ချက်တဲ့ ကာရီဟင်းပါ။
  弟:
    - younger brother | adik laki-laki | ညီ; မောင်
    - 国[くに] では 毎日[まいにち] 弟[おとうと] と サッカー を しました。: Back home I played football with my younger brother every day. | Di negara saya, setiap hari saya bermain sepak bola dengan adik laki-laki. | ကိုယ့်နိုင်ငံမှာတုန်းက နေ့တိုင်း ညီလေးနဲ့ ဘောလုံး ကစားခဲ့ပါတယ်။
  髪:
    - hair (on the head) | rambut | ဆံပင်
    - 毎朝[まいあさ] お風呂[ふろ] で 髪[かみ] を 洗[あら]います。: I wash my hair in the bath every morning. | Setiap pagi saya mencuci rambut di kamar mandi. | မနက်တိုင်း ရေချိုးခန်းမှာ ခေါင်းလျှော်ပါတယ်။
  生まれる:
    - to be born | lahir | မွေးဖွားတယ်
    - 先週[せんしゅう]、 姉[あね] の 子供[こども] が 生[う]まれました。: My older sister's baby was born last week. | Minggu lalu anak kakak saya lahir. | ပြီးခဲ့တဲ့အပတ်က အစ်မရဲ့ ကလေး မွေးပါတယ်။
  男:
    - man; male | laki-laki | ယောက်ျား
    - この 高校[こうこう] は 男[おとこ] の 先生[せんせい] が 十人[じゅうにん] います。: This high school has ten male teachers. | SMA ini punya sepuluh guru laki-laki. | ဒီအထက်တန်းကျောင်းမှာ အမျိုးသား ဆရာ ဆယ်ယောက် ရှိပါတယ်။
  お兄さん:
    - someone's older brother | kakak laki-laki (orang lain) | သူများအစ်ကို
    - アニ さん の お兄[にい]さん は 今[いま] どこ に います か。: Where is your older brother now, Ani? | Kakak laki-laki Ani sekarang ada di mana? | အာနီဆန်းရဲ့ အစ်ကိုက အခု ဘယ်မှာ ရှိလဲ။
  女:
    - woman; female | perempuan | မိန်းမ
    - あの 女[おんな] の 店員[てんいん] に 聞[き]きましょう。: Let's ask that female shop assistant. | Mari bertanya kepada pelayan perempuan itu. | ဟို အမျိုးသမီး ဆိုင်ဝန်ထမ်းကို မေးကြရအောင်။
  会社員:
    - company employee | karyawan perusahaan | ကုမ္ပဏီဝန်ထမ်း
    - 兄[あに] は もう 学生[がくせい] じゃありません。 会社員[かいしゃいん] です。: My brother is no longer a student. He works for a company. | Kakak saya bukan mahasiswa lagi. Ia karyawan perusahaan. | အစ်ကိုက ကျောင်းသား မဟုတ်တော့ပါဘူး။ ကုမ္ပဏီဝန်ထမ်းပါ။
  短い:
    - short (in length) | pendek; singkat | တိုတဲ့
    - 昼[ひる] の 休[やす]み は 十五分[じゅうごふん] だけ です か。 短[みじか]い です ね。: The midday break is only fifteen minutes? That's short. | Istirahat siang hanya lima belas menit? Singkat, ya. | နေ့လယ် နားချိန်က ဆယ့်ငါးမိနစ်ပဲလား။ တိုတယ်နော်။
  おばさん:
    - aunt; middle-aged woman | bibi; tante | အဒေါ်
    - あの 人[ひと] は ミン さん の お母[かあ]さん じゃありません。 おばさん です。: She is not Min's mother. She is his aunt. | Dia bukan ibu Min, tetapi bibinya. | သူက ကိုမင်းရဲ့ အမေ မဟုတ်ပါဘူး။ အဒေါ်ပါ။
  お姉さん:
    - someone's older sister | kakak perempuan (orang lain) | သူများအစ်မ
    - エマ さん の お姉[ねえ]さん も 山[やま] が 好[す]き です か。: Does your older sister like mountains too, Emma? | Apakah kakak perempuan Emma juga suka gunung? | အမ်မာဆန်းရဲ့ အစ်မလည်း တောင်တွေကို ကြိုက်သလား။
  兄弟:
    - brothers and sisters | saudara kandung | မောင်နှမ
    - 「兄弟[きょうだい] は います か。」 「はい、 妹[いもうと] が 一人[ひとり] います。」: “Do you have any brothers or sisters?” “Yes, one younger sister.” | “Punya saudara kandung?” “Ya, satu adik perempuan.” | “မောင်နှမ ရှိလား။” “ဟုတ်ကဲ့၊ ညီမ တစ်ယောက် ရှိပါတယ်။”
  高校:
    - senior high school | SMA | အထက်တန်းကျောင်း
    - 弟[おとうと] は 十六歳[じゅうろくさい] で、 自転車[じてんしゃ] で 高校[こうこう] へ 行[い]きます。: My brother is sixteen and cycles to high school. | Adik saya 16 tahun dan pergi ke SMA naik sepeda. | ညီလေးက ဆယ့်ခြောက်နှစ်ဖြစ်ပြီး အထက်တန်းကျောင်းကို စက်ဘီးနဲ့ သွားပါတယ်။
  みんな:
    - everyone | semua orang | လူအားလုံး
    - 日曜日[にちようび] は 家族[かぞく] みんな で ご飯[はん] を 食[た]べます。: On Sundays the whole family eats together. | Hari Minggu semua anggota keluarga makan bersama. | တနင်္ဂနွေနေ့ဆို မိသားစု အားလုံး အတူ ထမင်းစားပါတယ်။
  低い:
    - low; short (in height) | rendah | နိမ့်တဲ့; အရပ်ပုတဲ့
    - 子供[こども] は この 低[ひく]い いす に 座[すわ]ります。: Children sit on this low chair. | Anak-anak duduk di kursi rendah ini. | ကလေးတွေက ဒီကုလားထိုင် အနိမ့်မှာ ထိုင်ပါတယ်။
kanji:
  父:
    - father | ayah | အဖေ
    - At <eight> every morning, out come the <shears>, and the hedge is trimmed by <father>. | Setiap pukul <delapan>, <gunting> besar dikeluarkan dan pagar tanaman dipangkas oleh <ayah>. | မနက် <ရှစ်> နာရီတိုင်း <ကတ်ကြေး> ကိုင်ပြီး ခြံစည်းရိုး ညှပ်တာက <အဖေ> ပါ။
  母:
    - mother | ibu | အမေ
    - Two arms cradle a baby against two breasts, drawn as dots. This is a <mother>. | Dua lengan mendekap bayi ke dada yang digambar sebagai dua titik. Itulah <ibu>. | အစက်နှစ်စက်နဲ့ ဆွဲထားတဲ့ ရင်ခွင်ထဲမှာ ကလေးကို ပွေ့ထားတာက <အမေ> ပါ။
  女:
    - woman | perempuan | မိန်းမ
    - The dancer with her arms spread wide and her legs crossed is a <woman>. | Penari yang merentangkan tangan dan menyilangkan kaki itu seorang <perempuan>. | လက်နှစ်ဖက် ဆန့်ပြီး ခြေချိတ်ထားတဲ့ ကချေသည်က <မိန်းမ> ပါ။
  男:
    - man | laki-laki | ယောက်ျား
    - Someone lifts a whole <rice field> on his head by sheer <power>. What a <man>! | Seseorang menjunjung sepetak <sawah> dengan <tenaga> sendiri. Kuat sekali <laki-laki> itu! | <လယ်> တစ်ကွက်လုံးကို <အား> နဲ့ ခေါင်းပေါ် ရွက်ထားတဲ့ <ယောက်ျား> ပါ။
  子:
    - child | anak | ကလေး
    - A big head, two arms reaching out and legs wrapped in a blanket make a <child>. | Kepala besar, dua tangan terentang, dan kaki terbungkus selimut. Itulah seorang <anak>. | ခေါင်းကြီးကြီး၊ ဆန့်ထားတဲ့ လက်နှစ်ဖက်နဲ့ အနှီးထုပ်ထားတဲ့ ခြေထောက်ဆိုတော့ <ကလေး> ပါ။
grammar:
  joining-kute:
    means: … and … (い-adjective) | … dan … (kata sifat い) | …ပြီး (い နာမဝိသေသန)
    formation: い → くて; いい → よくて | い → くて; いい → よくて | い → くて၊ いい → よくて
    explain: To add a second description, change the first adjective's い to くて. Join two good points or two bad points this way. Only the last word shows the tense. | “Dan” di antara kata sifat bukan と. Ubah い pada kata sifat pertama menjadi くて. Pakailah untuk dua sifat yang sama-sama baik atau sama-sama buruk. | နာမဝိသေသန နှစ်ခု ဆက်ဖို့ ပထမတစ်ခုရဲ့ い ကို くて ပြောင်းပါ။ ကောင်းတာချင်း ဒါမှမဟုတ် ဆိုးတာချင်း ဆက်ဖို့ သုံးပါတယ်။ ကာလကို နောက်ဆုံး စကားလုံးမှာပဲ ပြပါတယ်။
    mistake:
      wrong: 安[やす]い と おいしい 店[みせ] です。
      right: 安[やす]くて、 おいしい 店[みせ] です。
      why: と joins nouns, not adjectives. | と menghubungkan kata benda, bukan kata sifat. | と က နာမ်တွေကိုပဲ ဆက်ပါတယ်။
    neighbour:
      〜が、〜: くて adds a similar point; が adds a contrasting one. | くて menambah hal yang sejalan; が menambah yang berlawanan. | くて က သဘောချင်း တူတာကို ထပ်ပေါင်းပြီး が က ဆန့်ကျင်တာကို ပြပါတယ်။
    examples:
      - この へや は <広[ひろ]くて>、 明[あか]るい です。: This room is spacious and bright. | Kamar ini luas dan terang. | ဒီအခန်းက ကျယ်ပြီး လင်းပါတယ်။
      - 父[ちち] は <優[やさ]しくて>、 面白[おもしろ]い 人[ひと] です。: My father is gentle and funny. | Ayah saya orangnya lembut dan lucu. | အဖေက သဘောကောင်းပြီး ပျော်တတ်တဲ့ သူပါ။
      - 昨日[きのう] の 映画[えいが] は <長[なが]くて>、 つまらなかった です。: Yesterday's film was long and boring. | Film kemarin panjang dan membosankan. | မနေ့က ရုပ်ရှင်က ရှည်ပြီး ပျင်းစရာ ကောင်းခဲ့ပါတယ်။
    exercises:
      - choose:
          モチ は <白[しろ]くて>、 かわいい です。: Mochi is white and cute. | Mochi putih dan lucu. | မိုချီက ဖြူပြီး ချစ်စရာ ကောင်းပါတယ်။
        wrong:
          白[しろ]い で: で is for nouns and な-adjectives. | で untuk kata benda dan kata sifat な. | で က နာမ်နဲ့ な နာမဝိသေသနအတွက်ပါ။
          白[しろ]いくて: Drop い before くて. | Buang い sebelum くて. | くて ရှေ့မှာ い ကို ဖြုတ်ပါ။
      - choose:
          この カメラ は <小[ちい]さくて>、 便利[べんり] です。: This camera is small and handy. | Kamera ini kecil dan praktis. | ဒီကင်မရာက သေးပြီး အသုံးဝင်ပါတယ်။
        wrong:
          小[ちい]さい や: や lists nouns. | や menderetkan kata benda. | や က နာမ်တွေကို စီတာပါ။
          小[ちい]さて: く is missing. | く tidak boleh hilang. | く ကျန်ခဲ့ပါတယ်။
      - type:
          あの 箱[はこ] は <大[おお]きくて>、 重[おも]い です。: That box is big and heavy. | Kotak itu besar dan berat. | ဟိုသေတ္တာက ကြီးပြီး လေးပါတယ်။
        from: 大[おお]きい
        also: おおきく
        why: Change い to くて to join the next adjective. | Ubah い menjadi くて untuk menyambung. | ဆက်ဖို့ い ကို くて ပြောင်းပါ။
      - spot:
          この 店[みせ] は 音楽[おんがく] が <よくて>、 コーヒー も おいしい です。: The music here is good, and the coffee is tasty too. | Di toko ini musiknya bagus dan kopinya juga enak. | ဒီဆိုင်က ဂီတ ကောင်းပြီး ကော်ဖီလည်း အရသာရှိပါတယ်။
        error: いくて
        why: いい becomes よくて. | いい menjadi よくて. | いい က よくて ဖြစ်ပါတယ်။
  joining-de:
    means: … and … (な-adjective or noun) | … dan … (kata sifat な atau kata benda) | …ဖြစ်ပြီး (な နာမဝိသေသန၊ နာမ်)
    formation: な-adjective or noun + で | kata sifat な atau kata benda + で | な နာမဝိသေသန သို့မဟုတ် နာမ် + で
    explain: で is the joining form of です. It turns two sentences into one when the first ends in a noun or a な-adjective. | で adalah bentuk sambung dari です. で menyatukan dua kalimat jika yang pertama berakhir dengan kata benda atau kata sifat な. | ဒီ で က です ရဲ့ ဆက်ပုံ “ဖြစ်ပြီး” ပါ။ ပထမဝါကျက နာမ် ဒါမှမဟုတ် な နာမဝိသေသနနဲ့ ဆုံးရင် ဝါကျနှစ်ခုကို ဆက်ပေးပါတယ်။
    mistake:
      wrong: きれくて、 静[しず]か です。
      right: きれい で、 静[しず]か です。
      why: きれい is a な-adjective, so it joins with で. | きれい adalah kata sifat な, jadi disambung dengan で. | きれい က な နာမဝိသေသနမို့ で နဲ့ ဆက်ပါတယ်။
    neighbour:
      〜くて、〜: The first word decides; an い-adjective takes くて. | Kata pertama yang menentukan; kata sifat い memakai くて. | ပထမစကားလုံးက い နာမဝိသေသနဆိုရင် くて သုံးပါတယ်။
    examples:
      - 図書館[としょかん] は <静[しず]か で>、 広[ひろ]い です。: The library is quiet and spacious. | Perpustakaannya tenang dan luas. | စာကြည့်တိုက်က တိတ်ဆိတ်ပြီး ကျယ်ပါတယ်။
      - 父[ちち] は <先生[せんせい] で>、 五十歳[ごじゅっさい] です。: My father is a teacher and is fifty. | Ayah saya guru dan berumur lima puluh tahun. | အဖေက ဆရာဖြစ်ပြီး အသက် ငါးဆယ်ပါ။
      - 森[もり] さん は <元気[げんき] で>、 優[やさ]しい です。: Ms Mori is energetic and kind. | Bu Mori bersemangat dan baik hati. | မိုရိဆန်းက တက်ကြွပြီး သဘောကောင်းပါတယ်။
    exercises:
      - choose:
          地下鉄[ちかてつ] は 便利[べんり] <で>、 安[やす]い です。: The subway is convenient and cheap. | Kereta bawah tanah praktis dan murah. | မြေအောက်ရထားက အဆင်ပြေပြီး ဈေးပေါပါတယ်။
        wrong:
          くて: くて is for い-adjectives. | くて untuk kata sifat い. | くて က い နာမဝိသေသနအတွက်ပါ။
          と: と joins only nouns. | と hanya menghubungkan kata benda. | と က နာမ်တွေကိုပဲ ဆက်ပါတယ်။
      - choose:
          ケン さん は 学生[がくせい] <で>、 エマ さん は 会社員[かいしゃいん] です。: Ken is a student, and Emma works for a company. | Ken mahasiswa, dan Emma karyawan perusahaan. | ကဲန်ဆန်းက ကျောင်းသားဖြစ်ပြီး အမ်မာဆန်းက ကုမ္ပဏီဝန်ထမ်းပါ။
        wrong:
          と: と cannot join two sentences like this. | と tidak bisa menyambung dua kalimat seperti ini. | と နဲ့ ဒီလို ဝါကျနှစ်ခုကို မဆက်ရပါဘူး။
          な: な links an adjective to a noun. | な menghubungkan kata sifat dengan benda. | な က နာမဝိသေသနနဲ့ နာမ်ကို ဆက်တာပါ။
      - order:
          大阪[おおさか] は <にぎやか / で、 / 楽[たの]しい / です>。: Osaka is lively and fun. | Osaka ramai dan menyenangkan. | အိုဆာကာက စည်ကားပြီး ပျော်စရာ ကောင်းပါတယ်။
      - spot:
          この 台所[だいどころ] は <きれい で>、 明[あか]るい です。: This kitchen is clean and bright. | Dapur ini bersih dan terang. | ဒီမီးဖိုချောင်က သန့်ပြီး လင်းပါတယ်။
        error: きれくて
        why: きれい keeps its い and adds で. | きれい tetap utuh dan ditambah で. | きれい ရဲ့ い ကို မဖြုတ်ဘဲ で ထည့်ပါတယ်။
  feature-wa-ga:
    means: describing one feature of something | menerangkan satu ciri | …က …(အင်္ဂါရပ်) …ပါတယ်
    formation: whole + は + feature + が + adjective | keseluruhan + は + bagian + が + kata sifat | အကြောင်းအရာ + は + အင်္ဂါရပ် + が + နာမဝိသေသန
    explain: は names the person or place that you are describing, and が picks out one feature. The adjective describes that feature. | Polanya mirip “Dia rambutnya panjang”. は menyebut orang atau tempatnya, dan が menandai bagian yang diterangkan. | “သူက ဆံပင် ရှည်တယ်” နဲ့ ပုံစံတူပါတယ်။ လူ ဒါမှမဟုတ် နေရာနောက်မှာ は၊ အင်္ဂါရပ်နောက်မှာ が ထည့်ပါ။
    mistake:
      wrong: 兄[あに] は 背[せ] を 高[たか]い です。
      right: 兄[あに] は 背[せ] が 高[たか]い です。
      why: An adjective has no object, so the feature takes が. | Kata sifat tidak punya objek, jadi cirinya memakai が. | နာမဝိသေသနမှာ ကံမရှိလို့ が သုံးပါတယ်။
    neighbour:
      〜の 〜は: With の, the feature itself becomes the topic. | Dengan の, bagian itu sendiri menjadi topik. | の သုံးရင် အင်္ဂါရပ်ကိုယ်တိုင်က အကြောင်းအရာ ဖြစ်သွားပါတယ်။
    slip: particle
    examples:
      - アニ さん <は> 髪[かみ] <が> 長[なが]い です。: Ani has long hair. | Ani rambutnya panjang. | အာနီဆန်းက ဆံပင် ရှည်ပါတယ်။
      - 静岡[しずおか] <は> おちゃ <が> おいしい です。: Shizuoka has good tea. | Shizuoka tehnya enak. | ရှီဇူအိုကာက လက်ဖက်ရည်ကြမ်း ကောင်းပါတယ်။
      - この アパート <は> お風呂[ふろ] <が> 狭[せま]い です。: This apartment has a cramped bath. | Apartemen ini kamar mandinya sempit. | ဒီတိုက်ခန်းက ရေချိုးခန်း ကျဉ်းပါတယ်။
    exercises:
      - choose:
          わたし の へや は 窓[まど] <が> 大[おお]きい です。: My room has big windows. | Kamar saya jendelanya besar. | ကျွန်မ အခန်းက ပြတင်းပေါက် ကြီးပါတယ်။
        wrong:
          を: An adjective takes no を. | Kata sifat tidak memakai を. | နာမဝိသေသနနဲ့ を မတွဲပါဘူး။
          へ: へ marks a direction. | へ menandai arah. | へ က ဦးတည်ရာကို ပြပါတယ်။
      - choose:
          東京[とうきょう] <は> 電車[でんしゃ] が 便利[べんり] です。: Tokyo has convenient trains. | Tokyo keretanya praktis. | တိုကျိုက ရထား အဆင်ပြေပါတယ်။
        wrong:
          を: Tokyo is the topic, not an object. | Tokyo adalah topik, bukan objek. | တိုကျိုက အကြောင်းအရာပါ၊ ကံ မဟုတ်ပါဘူး။
          と: と would mean “Tokyo and trains”. | と berarti “Tokyo dan kereta”. | と ဆိုရင် “တိုကျိုနဲ့ ရထား” ဖြစ်ပါမယ်။
      - order:
          あの 食堂[しょくどう] は <魚[さかな] / が / おいしい / です>。: That diner has good fish. | Rumah makan itu ikannya enak. | ဟိုထမင်းဆိုင်က ငါးဟင်း ကောင်းပါတယ်။
      - spot:
          父[ちち] は 背[せ] <が> 高[たか]くない です。: My father is not tall. | Ayah saya badannya tidak tinggi. | အဖေက အရပ် မရှည်ပါဘူး။
        error: に
        why: The feature being described takes が. | Ciri yang diterangkan ditandai が. | ဖော်ပြတဲ့ အင်္ဂါရပ်နောက်မှာ が လိုက်ပါတယ်။
  but-ga:
    means: …, but … | …, tetapi … | …ပေမဲ့ …
    formation: sentence + が、 + sentence | kalimat + が、 + kalimat | ဝါကျ + が、 + ဝါကျ
    explain: が after です or ます means “but” and joins two contrasting statements. Pause after が, not before it. | が setelah です atau ます berarti “tetapi”. Berbeda dari bahasa Indonesia, jedanya jatuh setelah が, bukan sebelumnya. | です၊ ます နောက်က が က “ပေမဲ့” ပါ။ ဆန့်ကျင်တဲ့ အချက်နှစ်ခုကို ဆက်ပေးပြီး が နောက်မှာ ခဏ ရပ်ပါတယ်။
    mistake:
      wrong: 静[しず]か が、 狭[せま]い です。
      right: 静[しず]か です が、 狭[せま]い です。
      why: The first half must be a complete sentence. | Bagian pertama harus berupa kalimat lengkap. | ရှေ့ပိုင်းက ဝါကျအပြည့်အစုံ ဖြစ်ရပါတယ်။
    neighbour:
      でも: でも starts a new sentence; が joins two into one. | でも memulai kalimat baru; が menyatukan dua kalimat. | でも က ဝါကျအသစ် စတာ၊ が က နှစ်ခုကို ဆက်တာပါ။
    examples:
      - この 自転車[じてんしゃ] は 古[ふる]い です <が>、 まだ 使[つか]います。: This bicycle is old, but I will keep using it. | Sepeda ini tua, tetapi masih akan saya pakai. | ဒီစက်ဘီးက ဟောင်းပေမဲ့ ဆက်သုံးဦးမှာပါ။
      - 兄[あに] は います <が>、 姉[あね] は いません。: I have an older brother, but no older sister. | Saya punya kakak laki-laki, tetapi tidak punya kakak perempuan. | အစ်ကို ရှိပေမဲ့ အစ်မ မရှိပါဘူး။
      - 新聞[しんぶん] を 読[よ]みました <が>、 分[わ]かりませんでした。: I read the newspaper, but I didn't understand it. | Saya membaca koran, tetapi tidak mengerti. | သတင်းစာ ဖတ်ပေမဲ့ နားမလည်ခဲ့ပါဘူး။
    exercises:
      - choose:
          すし は おいしい です <が>、 高[たか]い です。: Sushi is delicious but expensive. | Sushi enak, tetapi mahal. | ဆူရှီက စားကောင်းပေမဲ့ ဈေးကြီးပါတယ်။
        wrong:
          から: から gives a reason. | から menyatakan alasan. | から က အကြောင်းပြချက်ပါ။
          か: か makes a question. | か membentuk pertanyaan. | か က မေးခွန်း ဖြစ်စေပါတယ်။
      - choose:
          行[い]きたい です <が>、 時間[じかん] が ありません。: I want to go, but I have no time. | Saya ingin pergi, tetapi tidak ada waktu. | သွားချင်ပေမဲ့ အချိန် မရှိပါဘူး။
        wrong:
          から: Wanting to go is not why you lack time. | Keinginan pergi bukan sebab tidak ada waktu. | သွားချင်တာက အချိန်မရှိတဲ့ အကြောင်းရင်း မဟုတ်ပါဘူး။
          も: も does not follow です. | も tidak mengikuti です. | です နောက်မှာ も မလိုက်ပါဘူး။
      - order:
          一[いち] 時間[じかん] <待[ま]ちました / が、 / 誰[だれ] も / 来[き]ませんでした>。: I waited for an hour, but nobody came. | Saya menunggu satu jam, tetapi tidak ada yang datang. | တစ်နာရီကြာ စောင့်ပေမဲ့ ဘယ်သူမှ မလာခဲ့ပါဘူး။
      - spot:
          料理[りょうり] は <好[す]き です が>、 掃除[そうじ] は 嫌[きら]い です。: I like cooking, but I hate cleaning. | Saya suka memasak, tetapi tidak suka bersih-bersih. | ဟင်းချက်တာ ကြိုက်ပေမဲ့ သန့်ရှင်းရေးတော့ မကြိုက်ပါဘူး။
        error: 好[す]き が
        why: 好[す]き needs です before が. | 好[す]き memerlukan です sebelum が. | 好[す]き နဲ့ が ကြားမှာ です လိုပါတယ်။
  the-one-no:
    means: the … one | yang … | …တဲ့ဟာ
    formation: い-adjective + の; な-adjective + な + の | kata sifat い + の; kata sifat な + な + の | い နာမဝိသေသန + の၊ な နာမဝိသေသန + な + の
    explain: の stands in for a noun that is already clear, like English “one”. After an owner, a single の is enough, as in わたしの, “mine”. | の menggantikan kata benda yang sudah jelas, seperti “yang” dalam “yang besar”. Setelah pemilik, cukup satu の, misalnya わたしの, “punya saya”. | သိပြီးသား နာမ်နေရာမှာ “ဟာ” လို の ကို သုံးပါတယ်။ ပိုင်ရှင်နောက်မှာတော့ わたしの “ကျွန်တော့်ဟာ” လို の တစ်လုံးတည်း လုံလောက်ပါတယ်။
    mistake:
      wrong: 大[おお]きい を ください。
      right: 大[おお]きい の を ください。
      why: An adjective cannot take を without a noun or の. | Kata sifat tidak bisa diikuti を tanpa kata benda atau の. | နာမဝိသေသနနောက်မှာ နာမ် ဒါမှမဟုတ် の မပါဘဲ を မထည့်ရပါဘူး။
    neighbour:
      新[あたら]しい 〜: Use either the noun or の after the adjective, never both. | Setelah kata sifat, pakai kata benda atau の, jangan keduanya. | နာမဝိသေသနနောက်မှာ နာမ် ဒါမှမဟုတ် の တစ်ခုတည်း သုံးပါ။
    examples:
      - この 袋[ふくろ] は 小[ちい]さい です ね。 <大[おお]きい の> は あります か。: This bag is small. Do you have a big one? | Kantong ini kecil, ya. Ada yang besar? | ဒီအိတ်က သေးတယ်နော်။ ကြီးတဲ့ဟာ ရှိလား။
      - タオル です か。 <きれい な の> は 箱[はこ] の 中[なか] です。: Towels? The clean ones are in the box. | Handuk? Yang bersih ada di dalam kotak. | မျက်နှာသုတ်ပဝါလား။ သန့်တဲ့ဟာတွေက သေတ္တာထဲမှာပါ။
      - その カメラ は <父[ちち] の> です。: That camera is my father's. | Kamera itu punya ayah saya. | အဲဒီကင်မရာက အဖေ့ဟာပါ။
    exercises:
      - choose:
          その 黒[くろ]い <の> を ください。: That black one, please. | Minta yang hitam itu. | အဲဒီ အနက်ရောင်တစ်ခုကို ပေးပါ။
        wrong:
          な: な cannot stand for a noun. | な tidak bisa menggantikan kata benda. | な က နာမ်အစား မဝင်ပါဘူး။
          が: が marks a subject and cannot mean “one”. | が menandai subjek dan tidak berarti “yang”. | が က ကတ္တားပြပါ၊ “ဟာ” မဟုတ်ပါဘူး။
      - choose:
          どれ に します か。 <好[す]き な の> を どうぞ。: Which will you have? Take the one you like. | Mau yang mana? Silakan ambil yang disukai. | ဘယ်ဟာ ယူမလဲ။ ကြိုက်တဲ့ဟာ ယူပါ။
        wrong:
          好[す]き の: A な-adjective keeps な before の. | Kata sifat な tetap memakai な sebelum の. | な နာမဝိသေသနမှာ の ရှေ့က な ပါရပါတယ်။
          好[す]き な: の is needed in place of the noun. | Perlu の sebagai pengganti kata benda. | နာမ်နေရာမှာ の လိုပါတယ်။
      - order:
          おちゃ は <冷[つめ]たい / の / が / 欲[ほ]しい です>。: As for tea, I want a cold one. | Tehnya, saya ingin yang dingin. | လက်ဖက်ရည်ကြမ်းကတော့ အေးတဲ့ဟာ လိုချင်ပါတယ်။
      - spot:
          この 財布[さいふ] は <わたし の> です。: This wallet is mine. | Dompet ini punya saya. | ဒီပိုက်ဆံအိတ်က ကျွန်တော့်ဟာပါ။
        error: わたし の の
        why: After an owner, use only one の. | Setelah pemilik, cukup satu の. | ပိုင်ရှင်နောက်မှာ の တစ်လုံးပဲ သုံးပါတယ်။
  contrast-long-vowels:
    means: long and short vowels | vokal panjang dan pendek | သရရှည်နဲ့ သရတို
    formation: お・ば・さ・ん has four beats; お・ば・あ・さ・ん has five | お・ば・さ・ん empat ketukan; お・ば・あ・さ・ん lima | お・ば・さ・ん က လေးချက်၊ お・ば・あ・さ・ん က ငါးချက်
    explain: A long vowel lasts two beats and makes a different word. One extra beat turns an aunt into a grandmother, and an uncle into a grandfather. Tap once for each kana as you say them. | Dalam bahasa Indonesia panjang vokal tidak mengubah arti, tetapi dalam bahasa Jepang mengubahnya. Satu ketukan tambahan membuat bibi menjadi nenek dan paman menjadi kakek. Ketuklah sekali untuk setiap kana. | ဂျပန်စကားမှာ သရရှည်က နှစ်ချက်စာ ကြာပြီး အဓိပ္ပာယ် ပြောင်းစေပါတယ်။ တစ်ချက် ပိုဆွဲလိုက်တာနဲ့ အဒေါ်က အဘွား၊ ဦးလေးက အဘိုး ဖြစ်သွားပါတယ်။ ခါနာ တစ်လုံးကို တစ်ချက် ခေါက်ပြီး ဆိုပါ။
    mistake:
      wrong: 母[はは] の 妹[いもうと] は わたし の おばあさん です。
      right: 母[はは] の 妹[いもうと] は わたし の おばさん です。
      why: Your mother's sister is an aunt, with a short ば. | Adik ibu adalah bibi, dengan ば pendek. | အမေ့ညီမက အဒေါ်မို့ ば ကို တိုတို ဆိုရပါတယ်။
    neighbour:
      っ: A small っ also adds a beat, but a silent one. | っ kecil juga menambah ketukan, tetapi tanpa bunyi. | っ အသေးကလည်း တစ်ချက် တိုးပေမဲ့ အသံတိတ်ပါ။
    slip: long-vowel
    examples:
      - ミン さん の <おばさん> は 四十五歳[よんじゅうごさい] です。: Min's aunt is forty-five. | Bibi Min berumur 45 tahun. | ကိုမင်းရဲ့ အဒေါ်က လေးဆယ့်ငါးနှစ်ပါ။
      - あの <おばあさん> は 髪[かみ] が 白[しろ]い です。: That old woman has white hair. | Nenek itu rambutnya putih. | ဟိုအဘွားက ဆံပင် ဖြူပါတယ်။
      - <おじさん> と <おじいさん> が 散歩[さんぽ] に 行[い]きました。: Uncle and Grandfather went for a walk. | Paman dan Kakek pergi berjalan-jalan. | ဦးလေးနဲ့ အဘိုး လမ်းလျှောက် ထွက်သွားပါတယ်။
    exercises:
      - choose:
          <おじいさん> は どこ に います か。: Where is Grandfather? | Kakek ada di mana? | အဘိုး ဘယ်မှာလဲ။
        wrong:
          おじさん: With a short じ, this is “uncle”. | Dengan じ pendek, artinya “paman”. | じ တိုရင် “ဦးလေး” ပါ။
          おばあさん: This is “grandmother”. | Ini berarti “nenek”. | ဒါက “အဘွား” ပါ။
      - choose:
          これ は <おばさん> の 写真[しゃしん] です か。: Is this a photo of your aunt? | Apakah ini foto bibi Anda? | ဒါ အဒေါ်ရဲ့ ဓာတ်ပုံလား။
        wrong:
          おばあさん: With a long ばあ, this is “grandmother”. | Dengan ばあ panjang, artinya “nenek”. | ばあ ရှည်ရင် “အဘွား” ပါ။
          おじさん: This is “uncle”. | Ini berarti “paman”. | ဒါက “ဦးလေး” ပါ။
      - spot:
          <おかあさん> は 元気[げんき] です か。: Is your mother well? | Apakah ibu Anda sehat? | အမေ နေကောင်းရဲ့လား။
        error: おかさん
        why: The word for mother has a long かあ. | Kata untuk ibu memakai かあ panjang. | အမေ ဆိုတဲ့ စကားလုံးမှာ かあ ကို ရှည်ရှည် ဆိုရပါတယ်။
      - spot:
          <おとうさん> の 車[くるま] は どれ です か。: Which is your father's car? | Mobil ayah Anda yang mana? | အဖေ့ကားက ဘယ်ဟာလဲ။
        error: おとさん
        why: The word for father has a long とう. | Kata untuk ayah memakai とう panjang. | အဖေ ဆိုတဲ့ စကားလုံးမှာ とう ကို ရှည်ရှည် ဆိုရပါတယ်။
passages:
  min-family:
    title: My family, by Min | Keluarga saya, oleh Min | ကျွန်တော့် မိသားစု (ကိုမင်း)
    lines:
      - ¶ わたし は マンダレー で 生[う]まれました。 家族[かぞく] は 父[ちち] と 母[はは] と 姉[あね] と 弟[おとうと] です。: I was born in Mandalay. My family is my father, mother, older sister and younger brother. | Saya lahir di Mandalay. Keluarga saya terdiri atas ayah, ibu, kakak perempuan, dan adik laki-laki. | ကျွန်တော် မန္တလေးမှာ မွေးပါတယ်။ မိသားစုက အဖေ၊ အမေ၊ အစ်မနဲ့ ညီပါ။
      - 父[ちち] は 高校[こうこう] の 先生[せんせい] で、 静[しず]か な 人[ひと] です。: My father is a high school teacher and a quiet man. | Ayah saya guru SMA dan orangnya pendiam. | အဖေက အထက်တန်းကျောင်း ဆရာဖြစ်ပြီး အေးဆေးတဲ့ သူပါ။
      - 母[はは] の 食堂[しょくどう] は 小[ちい]さい です が、 いつも にぎやか です。: My mother's diner is small, but it is always lively. | Rumah makan ibu saya kecil, tetapi selalu ramai. | အမေ့ ထမင်းဆိုင်က သေးပေမဲ့ အမြဲ စည်ကားပါတယ်။
      - 姉[あね] は ヤンゴン の 会社員[かいしゃいん] で、 子供[こども] が 二人[ふたり] います。: My sister works for a company in Yangon and has two children. | Kakak saya karyawan di Yangon dan punya dua anak. | အစ်မက ရန်ကုန်က ကုမ္ပဏီဝန်ထမ်းဖြစ်ပြီး ကလေး နှစ်ယောက် ရှိပါတယ်။
      - ¶ 弟[おとうと] は まだ 十五歳[じゅうごさい] です が、 とても 背[せ] が 高[たか]い です。: My brother is only fifteen, but he is very tall. | Adik saya baru lima belas tahun, tetapi sangat tinggi. | ညီလေးက ဆယ့်ငါးနှစ်ပဲ ရှိသေးပေမဲ့ အရပ် အရမ်းရှည်ပါတယ်။
      - 写真[しゃしん] では、 わたし が 弟[おとうと] です。: In photos, I am the little brother. | Di foto, sayalah yang tampak seperti adik. | ဓာတ်ပုံထဲမှာတော့ ကျွန်တော်က ညီလေး ဖြစ်နေပါတယ်။
    questions:
      - ask: Who runs a diner? | Siapa yang mengelola rumah makan? | ထမင်းဆိုင် ဖွင့်ထားတာ ဘယ်သူလဲ။
        right: お母[かあ]さん
        wrong:
          - お父[とう]さん
          - お姉[ねえ]さん
        evidence: 3
      - ask: Why does Min look like the younger brother in photos? | Mengapa Min tampak seperti adik di foto? | ဓာတ်ပုံထဲမှာ ကိုမင်းက ဘာကြောင့် ညီလို ဖြစ်နေတာလဲ။
        right: His brother is very tall. | Adiknya sangat tinggi. | ညီက အရပ် အရမ်းရှည်လို့။
        wrong:
          - His brother is very quiet. | Adiknya sangat pendiam. | ညီက အရမ်း အေးဆေးလို့။
          - The photos are very old. | Fotonya sudah sangat lama. | ဓာတ်ပုံတွေ အရမ်း ဟောင်းလို့။
        evidence: 5
  meet-my-sister:
    title: Please meet my sister | Tolong jemput kakak saya | အစ်မကို သွားကြိုပေးပါ
    lines:
      - ¶ ミン さん、 今日[きょう] 四時[よじ] に 姉[あね] が えき に 着[つ]きます。: Min, my older sister arrives at the station at four today. | Min, hari ini kakak perempuan saya tiba di stasiun pukul empat. | ကိုမင်း၊ ဒီနေ့ လေးနာရီမှာ ကျွန်မ အစ်မ ဘူတာကို ရောက်ပါမယ်။
      - わたし も 行[い]きたい です が、 五時[ごじ] まで 仕事[しごと] です。 姉[あね] を おねがいします。: I want to go too, but I work until five. Please look after her. | Saya juga ingin pergi, tetapi bekerja sampai pukul lima. Titip kakak saya, ya. | ကျွန်မလည်း သွားချင်ပေမဲ့ ငါးနာရီအထိ အလုပ် ရှိပါတယ်။ အစ်မကို ကြိုပေးပါ။
      - ¶ わたし は 背[せ] が 高[たか]くて、 髪[かみ] が 長[なが]い です よね。: I am tall with long hair, as you know. | Saya tinggi dan berambut panjang, kan. | ကျွန်မက အရပ်ရှည်ပြီး ဆံပင် ရှည်တယ်နော်။
      - でも、 姉[あね] は 背[せ] が 低[ひく]くて、 髪[かみ] が 短[みじか]い です。: But my sister is short, with short hair. | Tetapi kakak saya pendek dan berambut pendek. | ဒါပေမဲ့ အစ်မက အရပ်ပုပြီး ဆံပင် တိုပါတယ်။
      - かばん は 二[ふた]つ です。 あかい の は とても 重[おも]い です から、 タクシー で うち へ どうぞ。: She has two bags. The red one is very heavy, so please take a taxi to my place. | Tasnya dua. Yang merah sangat berat, jadi silakan naik taksi ke rumah saya. | အိတ်က နှစ်လုံးပါ။ အနီရောင်အိတ်က အရမ်း လေးလို့ အိမ်ကို တက္ကစီနဲ့ လာပါ။
      - ¶ エマ: Emma | Emma | အမ်မာ
    questions:
      - ask: Who should Min look for? | Orang seperti apa yang harus dicari Min? | ကိုမင်း ဘယ်လိုလူကို ရှာရမလဲ။
        right: A short woman with short hair | Wanita pendek berambut pendek | အရပ်ပု၊ ဆံပင်တိုတဲ့ အမျိုးသမီး
        wrong:
          - A tall woman with long hair | Wanita tinggi berambut panjang | အရပ်ရှည်၊ ဆံပင်ရှည်တဲ့ အမျိုးသမီး
          - A short woman with long hair | Wanita pendek berambut panjang | အရပ်ပု၊ ဆံပင်ရှည်တဲ့ အမျိုးသမီး
        evidence: 4
      - ask: Why should they take a taxi? | Mengapa mereka sebaiknya naik taksi? | ဘာကြောင့် တက္ကစီ စီးသင့်တာလဲ။
        right: かばん が 重[おも]い です から。
        wrong:
          - うち が 遠[とお]い です から。
          - 時間[じかん] が ありません から。
        evidence: 5
dialogues:
  old-photo:
    title: Who is this young man? | Siapa pemuda ini? | ဒီလူငယ်က ဘယ်သူလဲ
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 これ は ご 家族[かぞく] の 写真[しゃしん] です か。: Mr Aoki, is this a photo of your family? | Pak Aoki, apakah ini foto keluarga Bapak? | အာအိုကိဆန်း၊ ဒါ မိသားစု ဓာတ်ပုံလား။
      - (aoki) そう です。 富士山[ふじさん] の 上[うえ] で 撮[と]りました。 兄弟[きょうだい] みんな で 行[い]きました。: Yes. We took it on top of Mount Fuji. All of us brothers and sisters went. | Ya. Diambil di atas Gunung Fuji. Kami bersaudara pergi semua. | ဟုတ်တယ်။ ဖူဂျီတောင်ပေါ်မှာ ရိုက်ခဲ့တာ။ မောင်နှမ အားလုံး သွားကြတာ။
      - (ani) この きれい な 人[ひと] は お姉[ねえ]さん です か。: Is this beautiful woman your older sister? | Apakah wanita cantik ini kakak Bapak? | ဒီ လှတဲ့သူက အစ်မလား။
      - (aoki) いいえ、 妹[いもうと] です。 姉[あね] は その 隣[となり] です。: No, my younger sister. My older sister is next to her. | Bukan, adik saya. Kakak saya di sebelahnya. | မဟုတ်ဘူး၊ ညီမပါ။ အစ်မက သူ့ဘေးကပါ။
      - (ani) じゃあ、 後[うし]ろ の 人[ひと] は？ 若[わか]くて、 髪[かみ] が 長[なが]い です ね。 この 人[ひと] も 妹[いもうと] さん です か。: And the person at the back? Young, with long hair. Is she another younger sister? | Lalu yang di belakang? Muda dan rambutnya panjang, ya. Ini juga adik perempuan Bapak? | ဒါဆို နောက်ကလူကရော။ ငယ်ပြီး ဆံပင် ရှည်တယ်နော်။ သူလည်း ညီမလား။
      - (aoki) あはは。 それ は わたし です よ。 二十五歳[にじゅうごさい] でした。: Ha ha. That's me. I was twenty-five. | Hahaha. Itu saya. Waktu itu 25 tahun. | ဟားဟား။ အဲဒါ ကျွန်တော်ဗျ။ နှစ်ဆယ့်ငါးနှစ်တုန်းကပေါ့။
      - (ani) えっ、 ごめんなさい！: Oh, I'm so sorry! | Hah, maaf! | ဟင်၊ တောင်းပန်ပါတယ်။
      - (aoki) 今[いま] は 髪[かみ] が ありません が、 まだ 元気[げんき] です よ。: I have no hair now, but I'm still going strong. | Sekarang rambut saya sudah habis, tetapi saya masih sehat. | အခုတော့ ဆံပင် မရှိတော့ပေမဲ့ ကျန်းမာတုန်းပါဗျ။
    questions:
      - ask: Who is the long-haired person at the back? | Siapa orang berambut panjang di belakang? | နောက်က ဆံပင်ရှည်တဲ့သူက ဘယ်သူလဲ။
        right: Mr Aoki himself | Pak Aoki sendiri | အာအိုကိဆန်း ကိုယ်တိုင်
        wrong:
          - His younger sister | Adik perempuannya | သူ့ညီမ
          - His older sister | Kakak perempuannya | သူ့အစ်မ
        evidence: 6
      - ask: Who did he go to Mount Fuji with? | Dengan siapa ia pergi ke Gunung Fuji? | ဖူဂျီတောင်ကို ဘယ်သူနဲ့ သွားခဲ့သလဲ။
        right: 兄弟[きょうだい]
        wrong:
          - 子供[こども]
          - 友達[ともだち]
        evidence: 2
  aunt-or-grandmother:
    title: Aunt or grandmother? | Bibi atau nenek? | အဒေါ်လား၊ အဘွားလား
    scene: home
    lines:
      - (min) 小野[おの] さん、 写真[しゃしん] を 見[み]せます ね。 これ は わたし の おばあさん です。: Mrs Ono, let me show you a photo. This is my grandmother. | Bu Ono, saya perlihatkan foto, ya. Ini nenek saya. | အိုနိုဆန်း၊ ဓာတ်ပုံ ပြမယ်နော်။ ဒါ ကျွန်တော့် အဘွားပါ။
      - (ono) まあ、 若[わか]くて、 きれい です ね。: My, she is young and pretty. | Wah, muda dan cantik, ya. | အိုး၊ ငယ်ပြီး လှလိုက်တာ။
      - (min) 三十二歳[さんじゅうにさい] です。 先週[せんしゅう] 結婚[けっこん]しました。: She is thirty-two. She got married last week. | Umurnya 32 tahun. Minggu lalu dia menikah. | သုံးဆယ့်နှစ်နှစ်ပါ။ ပြီးခဲ့တဲ့အပတ်က လက်ထပ်ခဲ့တာ။
      - (ono) えっ、 お母[かあ]さん の お母[かあ]さん です よね。: What? She's your mother's mother, isn't she? | Lho, dia ibu dari ibumu, kan? | ဟင်၊ အမေ့ရဲ့ အမေ မဟုတ်လား။
      - (min) いいえ、 母[はは] の 妹[いもうと] です。 親切[しんせつ] で、 面白[おもしろ]い 人[ひと] です。: No, my mother's younger sister. She is kind and funny. | Bukan, adik ibu saya. Orangnya ramah dan lucu. | မဟုတ်ပါဘူး၊ အမေ့ညီမပါ။ ကူညီတတ်ပြီး ပျော်တတ်တဲ့ သူပါ။
      - (ono) じゃあ、 おばさん です ね。 短[みじか]い の が おばさん で、 長[なが]い の が おばあさん です。: Then she's your aunt. The short one is “aunt”, and the long one is “grandmother”. | Berarti bibi. Yang pendek itu “bibi”, yang panjang “nenek”. | ဒါဆို အဒေါ်ပေါ့။ အသံတိုတာက “အဒေါ်”၊ ရှည်တာက “အဘွား” ပါ။
      - (min) 分[わ]かりました。 小野[おの] さん は 長[なが]い の です ね。: I see. So you are the long one, Mrs Ono. | Saya mengerti. Bu Ono yang panjang, ya. | နားလည်ပါပြီ။ အိုနိုဆန်းက ရှည်တဲ့ဟာပေါ့နော်။
      - (ono) わたし は お姉[ねえ]さん が いい です。: I would prefer “big sister”. | Saya lebih suka dipanggil “kakak”. | ကျွန်မကိုတော့ “အစ်မ” လို့ ခေါ်ရင် ပိုကောင်းပါတယ်။
    questions:
      - ask: Who is really in the photo? | Siapa sebenarnya yang ada di foto? | ဓာတ်ပုံထဲက လူက တကယ်တော့ ဘယ်သူလဲ။
        right: お母[かあ]さん の 妹[いもうと]
        wrong:
          - お母[かあ]さん の お母[かあ]さん
          - お父[とう]さん の 妹[いもうと]
        evidence: 5
      - ask: What would Mrs Ono like to be called? | Bu Ono ingin dipanggil apa? | အိုနိုဆန်းက ဘယ်လို အခေါ်ခံချင်သလဲ။
        right: お姉[ねえ]さん
        wrong:
          - おばさん
          - おばあさん
        evidence: 8
checked: 人[じん] 五十歳[ごじゅっさい] 四時[よじ]
