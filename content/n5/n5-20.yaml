words:
  うん:
    - yeah | iya (santai) | အင်း
    - うん、 一緒[いっしょ]に 行[い]く よ。: Yeah, I'll come along. | Iya, aku ikut. | အင်း၊ လိုက်မယ်။
  僕:
    - I (male, casual) | aku (laki-laki) | ကျွန်တော် (ရင်းနှီးပုံ)
    - それ は 僕[ぼく] の コップ だ よ。: That's my glass. | Itu gelasku. | အဲဒါ ကျွန်တော့်ခွက်။
  笑う:
    - to laugh | tertawa | ရယ်တယ်
    - 面白[おもしろ]い 話[はなし] を 聞[き]いて、 笑[わら]った。: I laughed at the funny story. | Aku tertawa mendengar cerita lucu. | ဟာသ ကြားပြီး ရယ်မိတယ်။
  ビール:
    - beer | bir | ဘီယာ
    - 冷[つめ]たい ビール で かんぱい！: Cheers, with cold beer! | Bersulang dengan bir dingin! | ဘီယာအေးနဲ့ ချီးယားစ်။
  久しぶり:
    - long time no see | lama tak jumpa | မတွေ့တာ ကြာပြီ
    - 久[ひさ]しぶり！ 元気[げんき] だった？: Long time no see! Been well? | Lama tak jumpa! Sehat? | မတွေ့တာ ကြာပြီ။ နေကောင်းလား။
  ううん:
    - nope | nggak | ဟင့်အင်း
    - ううん、 まだ 食[た]べて いない。: No, I haven't eaten yet. | Nggak, belum makan. | ဟင့်အင်း၊ မစားရသေးဘူး။
  彼:
    - he; boyfriend | dia (laki-laki); pacar | သူ; ချစ်သူကောင်လေး
    - ミン さん？ 彼[かれ] は 台所[だいどころ] だ よ。: Min? He's in the kitchen. | Min? Dia di dapur. | ကိုမင်းလား။ သူ မီးဖိုချောင်မှာ။
  すく:
    - to get empty | menjadi kosong; lapar | ချောင်တယ်; (ဗိုက်) ဆာတယ်
    - おなか が すきました。: I'm hungry. | Saya lapar. | ဗိုက်ဆာပါပြီ။
  しょうゆ:
    - soy sauce | kecap asin | ပဲငံပြာရည်
    - すし は しょうゆ で 食[た]べます。: I eat sushi with soy sauce. | Sushi saya makan dengan kecap asin. | ဆူရှီကို ပဲငံပြာရည်နဲ့ စားပါတယ်။
  もちろん:
    - of course | tentu saja | ဒါပေါ့
    - 「明日[あした] も 来[く]る？」 「うん、 もちろん。」: “Coming tomorrow too?” “Of course.” | “Besok datang juga?” “Tentu saja.” | “မနက်ဖြန်လည်း လာမလား။” “ဒါပေါ့။”
  彼女:
    - she; girlfriend | dia (perempuan); pacar | သူမ; ချစ်သူကောင်မလေး
    - 兄[あに] は 彼女[かのじょ] と 結婚[けっこん]する。: My brother is marrying his girlfriend. | Kakak akan menikahi pacarnya. | အစ်ကိုက သူ့ချစ်သူနဲ့ လက်ထပ်မယ်။
  渇く:
    - to get thirsty | haus | ရေငတ်တယ်
    - 走[はし]って、 のど が 渇[かわ]いた。: I ran and got thirsty. | Aku haus sehabis berlari. | ပြေးလို့ ရေငတ်တယ်။
  卵焼き:
    - rolled omelette | telur dadar gulung | ကြက်ဥလိပ်ကြော်
    - べんとう に 卵焼[たまごや]き を 入[い]れる。: I put omelette in my lunchbox. | Telur dadar kumasukkan ke bekal. | ထမင်းဘူးထဲ ကြက်ဥလိပ် ထည့်တယ်။
  今度:
    - next time; this time | lain kali; kali ini | နောက်တစ်ခါ; ဒီတစ်ခါ
    - 今日[きょう] は 無理[むり] だ から、 今度[こんど] ね。: I can't today, so next time. | Hari ini tidak bisa, lain kali, ya. | ဒီနေ့ မရလို့ နောက်တစ်ခါနော်။
  いっぱい:
    - full; lots | penuh; kenyang | အပြည့်
    - もう おなか が いっぱい です。: I'm full. | Saya sudah kenyang. | ဗိုက်ပြည့်ပါပြီ။
  もしもし:
    - hello (on the phone) | halo (telepon) | ဟယ်လို
    - もしもし、 小野[おの] さん です か。: Hello, is that Mrs Ono? | Halo, dengan Bu Ono? | ဟယ်လို၊ အိုနိုဆန်းလား။
  メール:
    - email | surel | အီးမေးလ်
    - 写真[しゃしん] は メール で 送[おく]る ね。: I'll send the photos by email. | Foto kukirim lewat surel, ya. | ဓာတ်ပုံ အီးမေးလ်နဲ့ ပို့မယ်နော်။
  泣く:
    - to cry | menangis | ငိုတယ်
    - 子供[こども] が 大[おお]きい 声[こえ] で 泣[な]いて いる。: A child is crying loudly. | Anak itu menangis keras. | ကလေး အော်ငိုနေတယ်။
  紅茶:
    - black tea | teh hitam | လက်ဖက်ရည်
    - 紅茶[こうちゃ] に 砂糖[さとう] を 入[い]れる？: Sugar in your tea? | Tehnya pakai gula? | လက်ဖက်ရည်ထဲ သကြား ထည့်မလား။
  また:
    - again | lagi | နောက်ထပ်
    - 楽[たの]しかった。 また 来[く]る ね。: That was fun. I'll come again. | Seru. Aku datang lagi, ya. | ပျော်တယ်။ ထပ်လာမယ်နော်။
  アルバイト:
    - part-time job | kerja paruh waktu | အချိန်ပိုင်းအလုပ်
    - コンビニ で アルバイト を して いる。: I work part-time at a convenience store. | Aku kerja paruh waktu di minimarket. | ကွန်ဗီးနီးယန့်စ်ဆိုင်မှာ အချိန်ပိုင်း လုပ်နေတယ်။
  バナナ:
    - banana | pisang | ငှက်ပျောသီး
    - この バナナ は もう 黄色[きいろ]い。: This banana is already yellow. | Pisang ini sudah kuning. | ဒီငှက်ပျောသီး ဝါနေပြီ။
  お湯:
    - hot water | air panas | ရေနွေး
    - ラーメン に 熱[あつ]い お湯[ゆ] を 入[い]れる。: I pour hot water on the noodles. | Mi kuseduh dengan air panas. | ခေါက်ဆွဲထဲ ရေနွေးပူ ထည့်တယ်။
  悲しい:
    - sad | sedih | ဝမ်းနည်းတဲ့
    - 悲[かな]しい 映画[えいが] を 見[み]て、 泣[な]いた。: I cried at a sad film. | Aku menangis menonton film sedih. | ဝမ်းနည်းစရာ ရုပ်ရှင်ကြည့်ပြီး ငိုမိတယ်။
  両親:
    - parents | orang tua | မိဘ
    - 両親[りょうしん] は 二人[ふたり] とも 元気[げんき] です。: Both my parents are well. | Kedua orang tua saya sehat. | မိဘနှစ်ပါး နေကောင်းပါတယ်။
  ニュース:
    - news | berita | သတင်း
    - 毎朝[まいあさ] テレビ の ニュース を 見[み]る。: I watch the TV news every morning. | Tiap pagi aku menonton berita TV. | မနက်တိုင်း တီဗီသတင်း ကြည့်တယ်။
  サラダ:
    - salad | salad | အသုပ်
    - 庭[にわ] の 野菜[やさい] で サラダ を 作[つく]った。: I made a salad with garden vegetables. | Aku membuat salad dari sayur halaman. | ခြံထွက်အရွက်နဲ့ အသုပ် လုပ်တယ်။
  焼く:
    - to grill; to bake | memanggang | ကင်တယ်
    - 庭[にわ] で にく を 焼[や]きます。: We grill meat in the garden. | Kami memanggang daging di halaman. | ခြံထဲမှာ အသား ကင်ပါတယ်။
  苦い:
    - bitter | pahit | ခါးတဲ့
    - この くすり は とても 苦[にが]い。: This medicine is very bitter. | Obat ini pahit sekali. | ဒီဆေး အရမ်း ခါးတယ်။
  そろそろ:
    - about time to | sudah waktunya | …ချိန်တန်ပြီ
    - 遅[おそ]い から、 そろそろ 帰[かえ]る ね。: It's late, so I'd better be going. | Sudah larut, waktunya aku pulang. | နောက်ကျပြီ၊ ပြန်ချိန်တန်ပြီ။
  みそ汁:
    - miso soup | sup miso | မီဆိုဟင်းချို
    - 朝[あさ] は ご飯[はん] と みそ汁[しる] です。: Breakfast is rice and miso soup. | Sarapannya nasi dan sup miso. | မနက်စာက ထမင်းနဲ့ မီဆိုဟင်းချိုပါ။
  こんな:
    - this kind of | seperti ini | ဒီလို
    - こんな 料理[りょうり] は 初[はじ]めて だ。: I've never had a dish like this. | Baru kali ini makan masakan seperti ini. | ဒီလိုဟင်း ပထမဆုံးပဲ။
  うどん:
    - udon noodles | mi udon | အူဒွန်ခေါက်ဆွဲ
    - うどん は ラーメン より 太[ふと]い。: Udon is thicker than ramen. | Udon lebih tebal daripada ramen. | အူဒွန်က ရာမင်ထက် တုတ်တယ်။
  ええ:
    - yes (soft) | ya (halus) | ဟုတ် (ညင်သာပုံ)
    - ええ、 わたし も そう 思[おも]います。: Yes, I think so too. | Ya, saya kira juga begitu. | ဟုတ်၊ ကျွန်မလည်း အဲဒီလို ထင်ပါတယ်။
  私たち:
    - we | kami; kita | ကျွန်ုပ်တို့
    - 私[わたし]たち は 同[おな]じ アパート に 住[す]んで います。: We live in the same building. | Kami tinggal di apartemen yang sama. | ကျွန်မတို့ တစ်တိုက်တည်း နေပါတယ်။
kanji:
  友:
    - friend | teman | သူငယ်ချင်း
    - Someone offers a <left hand> to help, <again> and again. That is a <friend>. | Yang mengulurkan <tangan kiri> <lagi> dan lagi adalah <teman>. | <ဘယ်လက်> ကို <နောက်တစ်ခါ> ထပ်ကမ်းပေးသူက <သူငယ်ချင်း> ပါ။
  魚:
    - fish | ikan | ငါး
    - A <crouching figure> by the <rice field> fans the <flames> to grill a <fish>. | <Orang jongkok> di <sawah> mengipasi <kobaran> untuk membakar <ikan>. | <ကုန်းနေသူ> က <လယ်> ဘေး <မီးတောက်> မှာ <ငါး> ကင်နေပါတယ်။
  店:
    - shop | toko | ဆိုင်
    - A <shed> that offers <fortune-telling> for money is a <shop>. | <Pondok> yang menjual <ramalan> adalah <toko>. | <အဖီ> အောက် <ဗေဒင်> ဟောပြီး ငွေယူရင် <ဆိုင်> ပါ။
  買:
    - buy | membeli | ဝယ်
    - Fill a <net> with <shell> money and go to <buy>. | Isi <jaring> dengan uang <kerang> untuk <membeli>. | <ပိုက်ကွန်> ထဲ <ခရု> ငွေ ထည့်ပြီး သွား <ဝယ်> ပါတယ်။
  多:
    - many | banyak | များ
    - <Evening> piles on evening until there are <many>. | <Petang> demi petang menumpuk hingga <banyak>. | <ညနေ> တွေ ထပ်လာတော့ <များ> လာပါတယ်။
grammar:
  casual-question:
    means: casual questions | pertanyaan santai | ရင်းနှီးတဲ့ အမေး
    formation: plain form + rising voice | bentuk biasa + nada naik | ရိုးရိုးပုံ + အသံမြှင့်
    explain: With friends, drop か and だ and raise your voice. A negative question is often an invitation. | Dengan teman, buang か dan だ, lalu naikkan nada. Pertanyaan negatif sering berarti ajakan. | သူငယ်ချင်းချင်း か နဲ့ だ ဖြုတ်ပြီး အသံမြှင့်ပါ။ အငြင်းအမေးက ဖိတ်တာ ဖြစ်တတ်ပါတယ်။
    mistake:
      wrong: 明日[あした]、 暇[ひま] だ？
      right: 明日[あした]、 暇[ひま]？
      why: Drop だ in a yes-or-no question. | Buang だ saat bertanya. | မေးရင် だ ဖြုတ်ပါ။
    neighbour:
      〜ます か: Use that with strangers and seniors. | Itu untuk orang tak akrab dan yang lebih tua. | အဲဒါက မရင်းနှီးသူနဲ့ လူကြီးအတွက်ပါ။
    examples:
      - ビール、 <飲[の]む>？: Want a beer? | Mau bir? | ဘီယာ သောက်မလား။
      - うち に <来[こ]ない>？: Why not come over? | Main ke rumah, yuk? | အိမ်ကို လာလည်ပါလား။
      - もう 宿題[しゅくだい] <した>？: Done your homework? | PR sudah dikerjakan? | အိမ်စာ လုပ်ပြီးပြီလား။
    exercises:
      - choose:
          一緒[いっしょ]に <食[た]べない>？: Won't you eat with me? | Makan bareng, yuk? | အတူ မစားဘူးလား။
        wrong:
          食[た]べた: This asks about the past. | Ini lampau. | ဒါက အတိတ်ပါ။
          食[た]べる だ: Verbs take no だ. | Kata kerja tanpa だ. | ကြိယာမှာ だ မလိုပါဘူး။
      - choose:
          昨日[きのう] の 試合[しあい]、 <見[み]た>？: Did you see yesterday's match? | Nonton pertandingan kemarin? | မနေ့ကပွဲ ကြည့်ခဲ့လား။
        wrong:
          見[み]る: This is future. | Ini akan datang. | ဒါက အနာဂတ်ပါ။
          見[み]ない: This invites. | Ini ajakan. | ဒါက ဖိတ်တာပါ။
      - type:
          この 意味[いみ]、 <分[わ]かる>？: Get what this means? (casual) | Paham artinya? (santai) | ဒါ နားလည်လား။ (ရင်းနှီးပုံ)
        from: 分[わ]かります
        also: わかった
        why: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
      - spot:
          それ、 <おいしい>？: Is that good? | Itu enak? | အဲဒါ စားကောင်းလား။
        error: おいしい だ
        why: No だ here. | Tanpa だ. | だ မလိုပါဘူး။
  kedo:
    means: but (spoken) | tapi | …ပေမဲ့
    formation: clause + けど | klausa + けど | ဝါကျ + けど
    explain: けど is the spoken “but” and ends the first clause. Nouns and な-adjectives need だ before it. | けど adalah “tapi” lisan di akhir klausa pertama. Benda dan kata sifat な perlu だ. | အပြောသုံး “ပေမဲ့” ပါ။ နာမ်နဲ့ な မှာ ရှေ့က だ လိုပါတယ်။
    mistake:
      wrong: 好[す]き けど、 高[たか]い。
      right: 好[す]き だ けど、 高[たか]い。
      why: A な-adjective needs だ. | Kata sifat な perlu だ. | な မှာ だ လိုပါတယ်။
    neighbour:
      でも: でも starts a new sentence. | でも mengawali kalimat. | でも က ဝါကျအစမှာပါ။
    examples:
      - 苦[にが]い <けど>、 おいしい。: It's bitter but good. | Pahit, tapi enak. | ခါးပေမဲ့ ကောင်းတယ်။
      - 電話[でんわ]した <けど>、 出[で]なかった。: I rang, but nobody answered. | Kutelepon, tapi tak diangkat. | ဖုန်းဆက်ပေမဲ့ မကိုင်ဘူး။
      - 雨[あめ] だ <けど>、 出[で]かける。: It's raining, but I'm going out. | Hujan, tapi aku pergi. | မိုးရွာပေမဲ့ ထွက်မယ်။
    exercises:
      - choose:
          行[い]きたい <けど>、 時間[じかん] が ない。: I want to go, but have no time. | Ingin pergi, tapi tak ada waktu. | သွားချင်ပေမဲ့ အချိန်မရှိဘူး။
        wrong:
          から: This gives a reason. | Ini alasan. | ဒါက အကြောင်းပြပါ။
          だ けど: たい takes no だ. | たい tanpa だ. | たい မှာ だ မလိုပါဘူး။
      - choose:
          下手[へた] <だ けど>、 歌[うた]う よ。: I'm bad, but I'll sing. | Tak pandai, tapi aku menyanyi. | ညံ့ပေမဲ့ ဆိုမယ်။
        wrong:
          けど: だ is missing. | Kurang だ. | だ ကျန်ပါတယ်။
          な けど: Use だ, not な. | Pakai だ, bukan な. | な မဟုတ်၊ だ ပါ။
      - order:
          <くすり を / 飲[の]んだ / けど、 / 治[なお]らない>。: I took medicine, but I'm no better. | Sudah minum obat, tapi belum sembuh. | ဆေးသောက်ပေမဲ့ မပျောက်ဘူး။
      - spot:
          <古[ふる]い> けど、 毎日[まいにち] 使[つか]う。: It's old, but I use it every day. | Sudah tua, tapi kupakai setiap hari. | ဟောင်းပေမဲ့ နေ့တိုင်း သုံးတယ်။
        error: 古[ふる]い だ
        why: い-adjectives take no だ. | Kata sifat い tanpa だ. | い မှာ だ မလိုပါဘူး။
  n-desu:
    means: the thing is | soalnya | …လို့ပါ; …တာပါ
    formation: plain form + んです; noun or な-adjective + な んです | bentuk biasa + んです; benda atau kata sifat な + な んです | ရိုးရိုးပုံ + んです; နာမ်၊ な + な んです
    explain: んです explains a situation, or asks for an explanation. Friends say んだ, and ask with の. | んです menjelaskan keadaan atau meminta penjelasan. Dengan teman dipakai んだ, dan の untuk bertanya. | အခြေအနေကို ရှင်းပြတာ၊ ရှင်းခိုင်းတာပါ။ ရင်းနှီးရင် んだ၊ မေးရင် の ပါ။
    mistake:
      wrong: 風邪[かぜ] だ んです。
      right: 風邪[かぜ] な んです。
      why: だ becomes な. | だ menjadi な. | だ က な ဖြစ်ပါတယ်။
    neighbour:
      〜ます: That just states a fact. | Itu hanya fakta. | အဲဒါက ရိုးရိုး ပြောတာပါ။
    examples:
      - すみません、 バス が 遅[おく]れた <んです>。: Sorry, the bus was late, you see. | Maaf, soalnya busnya terlambat. | တောင်းပန်ပါတယ်၊ ကား နောက်ကျလို့ပါ။
      - どうして 泣[な]いて いる <んです> か。: Why are you crying? | Kenapa menangis? | ဘာလို့ ငိုနေတာလဲ။
      - 今日[きょう]、 誕生日[たんじょうび] な <んです>。: It's my birthday, you see. | Soalnya hari ini ulang tahun saya. | ဒီနေ့ မွေးနေ့မို့ပါ။
    exercises:
      - choose:
          お酒[さけ] は 苦手[にがて] <な> んです。: I'm not good with alcohol, you see. | Soalnya saya tidak kuat alkohol. | အရက် မသောက်နိုင်လို့ပါ။
        wrong:
          だ: だ becomes な. | だ menjadi な. | だ က な ဖြစ်ပါတယ်။
          の: Use な here. | Pakai な. | な သုံးပါ။
      - choose:
          予定[よてい] が <ある> んです。: I have plans, you see. | Soalnya ada rencana. | အစီအစဉ် ရှိလို့ပါ။
        wrong:
          あって: Use the plain form. | Pakai bentuk biasa. | ရိုးရိုးပုံ သုံးပါ။
          ある な: Verbs take no な. | Kata kerja tanpa な. | ကြိယာမှာ な မလိုပါဘူး။
      - type:
          財布[さいふ] を <忘[わす]れた> んです。: I forgot my wallet, you see. | Soalnya dompet tertinggal. | ပိုက်ဆံအိတ် မေ့ခဲ့လို့ပါ။
        from: 忘[わす]れる
        why: Use the plain past. | Pakai lampau biasa. | ရိုးရိုးအတိတ် သုံးပါ။
      - order:
          <どこ で / 習[なら]った / んです / か>。: Where did you learn that? | Belajar di mana? | ဘယ်မှာ သင်ခဲ့တာလဲ။
  without-naide:
    means: without doing | tanpa | မ…ဘဲ
    formation: ない form + で + verb | bentuk ない + で + kata kerja | ない ပုံစံ + で + ကြိယာ
    explain: This says you do one thing without doing another. Only the last verb shows tense. | Artinya melakukan sesuatu tanpa melakukan hal lain. Waktu ditunjukkan kata kerja terakhir. | တစ်ခု မလုပ်ဘဲ နောက်တစ်ခု လုပ်တာပါ။ ကာလကို နောက်ဆုံးမှာ ပြပါတယ်။
    mistake:
      wrong: 砂糖[さとう] を 入[い]れなくて 飲[の]みます。
      right: 砂糖[さとう] を 入[い]れないで 飲[の]みます。
      why: “Without” is ないで. | “Tanpa” adalah ないで. | “ဘဲ” က ないで ပါ။
    neighbour:
      〜なくて: That gives a cause. | Itu sebab. | အဲဒါက အကြောင်းရင်းပါ။
    examples:
      - 朝[あさ]ご飯[はん] を <食[た]べないで> 来[き]た。: I came without breakfast. | Aku datang tanpa sarapan. | မနက်စာ မစားဘဲ လာတယ်။
      - 辞書[じしょ] を <見[み]ないで> 読[よ]みます。: I read without a dictionary. | Saya membaca tanpa melihat kamus. | အဘိဓာန် မကြည့်ဘဲ ဖတ်ပါတယ်။
      - <笑[わら]わないで> 聞[き]いて ね。: Listen without laughing, OK? | Dengarkan tanpa tertawa, ya. | မရယ်ဘဲ နားထောင်နော်။
    exercises:
      - choose:
          かさ を <持[も]たないで> 出[で]かけた。: I went out without an umbrella. | Aku pergi tanpa payung. | ထီး မယူဘဲ ထွက်ခဲ့တယ်။
        wrong:
          持[も]って: This is with one. | Ini membawa. | ဒါက ယူတာပါ။
          持[も]たない: で is missing. | Kurang で. | で ကျန်ပါတယ်။
      - choose:
          電気[でんき] を <消[け]さないで> 寝[ね]た。: I slept without turning off the light. | Aku tidur tanpa mematikan lampu. | မီးမပိတ်ဘဲ အိပ်ခဲ့တယ်။
        wrong:
          消[け]して: This turns it off. | Ini mematikan. | ဒါက ပိတ်တာပါ။
          消[け]しないで: す becomes さ. | す menjadi さ. | す က さ ပါ။
      - type:
          <休[やす]まないで> 働[はたら]いた。: I worked without a break. | Aku bekerja tanpa istirahat. | မနားဘဲ လုပ်ခဲ့တယ်။
        from: 休[やす]む
        also: やすまずに やすまず
        why: Add で to the ない form. | Tambah で pada bentuk ない. | ない မှာ で ထည့်ပါ။
      - order:
          <何[なに] / も / 言[い]わないで / 帰[かえ]った>。: He left without a word. | Dia pulang tanpa bicara. | ဘာမှ မပြောဘဲ ပြန်သွားတယ်။
passages:
  dinner-invitation:
    title: Come to dinner | Ayo makan malam | ညစာ လာစား
    lines:
      - ¶ エマ、 久[ひさ]しぶり！ 今度[こんど] の 土曜日[どようび]、 うち で ご飯[はん] を 食[た]べない？: Emma, it's been ages! Dinner at mine this Saturday? | Emma, lama tak jumpa! Sabtu ini makan di rumahku? | အမ်မာ၊ မတွေ့တာ ကြာပြီ။ ဒီစနေ အိမ်မှာ ထမင်းစားမလား။
      - ミン が 魚[さかな] を 焼[や]いて、 わたし が 卵焼[たまごや]き を 作[つく]る んだ。: Min is grilling fish and I'm making omelette. | Min memanggang ikan, aku membuat telur dadar. | ကိုမင်းက ငါးကင်၊ ငါက ကြက်ဥလိပ် လုပ်မှာ။
      - ケン も 来[く]る けど、 アルバイト が ある から 遅[おく]れる よ。: Ken's coming too, but he'll be late because of his job. | Ken juga datang, tapi telat karena kerja. | ကဲန်လည်း လာပေမဲ့ အလုပ်ရှိလို့ နောက်ကျမယ်။
      - 何[なに] も 買[か]わないで 来[き]て ね。: Don't buy anything, just come. | Datang saja tanpa membeli apa-apa. | ဘာမှ မဝယ်ဘဲ လာခဲ့နော်။
    questions:
      - ask: What will Min cook? | Min memasak apa? | ကိုမင်း ဘာချက်မလဲ။
        right: 魚[さかな]
        wrong:
          - 卵焼[たまごや]き
          - うどん
        evidence: 2
      - ask: Why will Ken be late? | Mengapa Ken terlambat? | ကဲန် ဘာလို့ နောက်ကျမလဲ။
        right: 仕事[しごと] が ある から。
        wrong:
          - 授業[じゅぎょう] が ある から。
          - 試合[しあい] が ある から。
        evidence: 3
  one-year:
    title: One year in Japan | Setahun di Jepang | ဂျပန်မှာ တစ်နှစ်
    lines:
      - ¶ 去年[きょねん] は 両親[りょうしん] の メール を 読[よ]んで、 よく 泣[な]いた。: Last year I often cried over my parents' emails. | Tahun lalu aku sering menangis membaca surel orang tua. | မနှစ်က မိဘတွေရဲ့ မေးလ်ဖတ်ပြီး ခဏခဏ ငိုခဲ့တယ်။
      - みそ汁[しる] も 嫌[きら]い だった けど、 今[いま] は 毎朝[まいあさ] 作[つく]って いる。: I disliked miso soup, but now I make it every morning. | Dulu tak suka sup miso, tapi kini kubuat tiap pagi. | မီဆိုဟင်းချို မကြိုက်ခဲ့ပေမဲ့ အခု မနက်တိုင်း ချက်တယ်။
      - 今晩[こんばん] は 友達[ともだち] と いっぱい 笑[わら]った。 もう 悲[かな]しくない。: Tonight I laughed a lot with friends. I'm not sad now. | Malam ini aku banyak tertawa dengan teman. Tak sedih lagi. | ဒီည သူငယ်ချင်းတွေနဲ့ အားရအောင် ရယ်တယ်။ ဝမ်းမနည်းတော့ဘူး။
      - 僕[ぼく] の 店[みせ] では、 うどん と ミャンマー の カレー を 出[だ]す つもり だ。: In my restaurant I mean to serve udon and Myanmar curry. | Di kedaiku nanti aku berniat menyajikan udon dan kari Myanmar. | ကိုယ့်ဆိုင်မှာ အူဒွန်နဲ့ မြန်မာဟင်း ရောင်းမယ်။
    questions:
      - ask: What does he make every morning? | Apa yang dibuatnya tiap pagi? | မနက်တိုင်း ဘာချက်လဲ။
        right: みそ汁[しる]
        wrong:
          - うどん
          - カレー
        evidence: 2
      - ask: What did he do tonight? | Apa yang dilakukannya malam ini? | ဒီည ဘာလုပ်လဲ။
        right: 友達[ともだち] と 笑[わら]った。
        wrong:
          - 一人[ひとり] で 泣[な]いた。
          - メール を 読[よ]んだ。
        evidence: 3
dialogues:
  on-my-way:
    title: On my way | Sedang di jalan | လာနေပြီ
    scene: phone
    lines:
      - (ani) もしもし、 ケン？ まだ アルバイト？: Hello, Ken? Still at work? | Halo, Ken? Masih kerja? | ဟယ်လို၊ ကဲန်လား။ အလုပ်မှာပဲလား။
      - (ken) ううん、 終[お]わった けど、 バス が 来[こ]ない んだ。: No, I've finished, but the bus isn't coming. | Nggak, sudah selesai, tapi busnya tak datang. | ဟင့်အင်း၊ ပြီးပြီ။ ကား မလာလို့။
      - (ani) みんな おなか が すいて いる よ。: Everyone's hungry. | Semua sudah lapar. | အားလုံး ဗိုက်ဆာနေပြီ။
      - (ken) 僕[ぼく] を 待[ま]たないで 食[た]べて。 卵焼[たまごや]き は ある？: Eat without waiting for me. Is there omelette? | Makan saja tanpa menungguku. Ada telur dadar? | မစောင့်ဘဲ စားကြ။ ကြက်ဥလိပ် ရှိလား။
      - (ani) うん、 もちろん。 でも、 一[ひと]つ しか ない よ。: Of course. But there's only one. | Tentu. Tapi tinggal satu. | ရှိတာပေါ့။ တစ်ခုပဲနော်။
      - (ken) えっ。 じゃあ、 走[はし]る！: What? Then I'll run! | Hah? Aku lari, deh! | ဟင်။ ဒါဆို ပြေးလာမယ်။
      - (ani) 危[あぶ]ない から、ゆっくり 来[き]て ね。: It's dangerous, so take your time coming. | Berbahaya, jadi pelan-pelan saja ke sini. | အန္တရာယ်ရှိလို့ ဖြည်းဖြည်းပဲ လာနော်။
    questions:
      - ask: Why is Ken late? | Mengapa Ken telat? | ကဲန် ဘာလို့ နောက်ကျလဲ။
        right: バス が 来[こ]ない。
        wrong:
          - 仕事[しごと] が 終[お]わらない。
          - 道[みち] が 分[わ]からない。
        evidence: 2
      - ask: How will he come? | Bagaimana dia datang? | ဘယ်လို လာမလဲ။
        right: 走[はし]って 来[く]る。
        wrong:
          - バス で 来[く]る。
          - タクシー で 来[く]る。
        evidence: 6
  good-news:
    title: Good news | Kabar baik | သတင်းကောင်း
    scene: home
    lines:
      - (min) のど が 渇[かわ]いた ね。 ビール、 どう？: Thirsty, eh? How about a beer? | Haus, ya. Mau bir? | ရေငတ်တယ်နော်။ ဘီယာ သောက်မလား။
      - (emma) 紅茶[こうちゃ] が いい。 明日[あした]、 早[はや]い んだ。: Tea for me. I'm up early tomorrow. | Teh saja. Besok harus bangun pagi. | လက်ဖက်ရည်ပဲ။ မနက်ဖြန် စောစော ထရမှာမို့။
      - (min) また 山[やま] に 登[のぼ]る の？: Climbing again? | Mendaki lagi? | တောင် ထပ်တက်မလို့လား။
      - (emma) ううん、 空港[くうこう] に 行[い]く んだ。 両親[りょうしん] が 来[く]る から。: No, I'm going to the airport. My parents are coming. | Nggak, ke bandara. Orang tuaku datang. | ဟင့်အင်း၊ လေဆိပ် သွားမှာ။ မိဘတွေ လာလို့။
      - (min) いい ニュース だ ね。 そろそろ 帰[かえ]る？: That's good news. Time to go, then? | Kabar baik. Sudah mau pulang? | သတင်းကောင်းပဲ။ ပြန်တော့မလား။
      - (emma) うん。 おなか は いっぱい だ けど、 その バナナ を 食[た]べて から ね。: Yes. I'm full, but I'll eat that banana first. | Iya. Kenyang, tapi makan pisang itu dulu. | အင်း။ ဗိုက်ပြည့်ပေမဲ့ ငှက်ပျောသီး စားပြီးမှ။
    questions:
      - ask: What will Emma drink? | Emma minum apa? | အမ်မာ ဘာသောက်မလဲ။
        right: 紅茶[こうちゃ]
        wrong:
          - ビール
          - お湯[ゆ]
        evidence: 2
      - ask: Where is she going tomorrow? | Besok dia ke mana? | မနက်ဖြန် ဘယ်သွားမလဲ။
        right: 空港[くうこう]
        wrong:
          - 山[やま]
          - 会社[かいしゃ]
        evidence: 4
