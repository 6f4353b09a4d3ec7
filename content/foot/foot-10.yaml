kana:
  - title: Katakana blends | Gabungan katakana | ခါတာခါနာ ပေါင်းသံ
    explain: Small ャ, ュ and ョ work just like their hiragana cousins. They join the letter before them in one beat. “Shirt” is シャツ (sha-tsu) and “chocolate” is チョコ (cho-ko). | ャ, ュ, dan ョ kecil bekerja seperti dalam hiragana, melebur dengan huruf sebelumnya menjadi satu ketukan. “Kemeja” adalah シャツ (sha-tsu) dan “cokelat” adalah チョコ (cho-ko). | ャ၊ ュ၊ ョ အသေးတွေက ဟီရာဂါနာမှာလိုပဲ ရှေ့စာလုံးနဲ့ ပေါင်းပြီး တစ်ချက်တည်း ထွက်ပါတယ်။ “ရှပ်အင်္ကျီ” က シャツ (sha-tsu)၊ “ချောကလက်” က チョコ (cho-ko) ပါ။
    mistake:
      wrong: シヤツ
      right: シャツ
      why: “Shirt” is sha-tsu. A full-size ヤ makes it shi-ya-tsu. | “Kemeja” adalah sha-tsu. Dengan ヤ besar, bunyinya shi-ya-tsu. | “ရှပ်အင်္ကျီ” က sha-tsu ပါ။ ヤ အကြီးနဲ့ဆို shi-ya-tsu ဖြစ်သွားပါတယ်။
    letters:
      キャ: キ (ki) and a small ャ (ya) make <kya>, just like きゃ. | キ (ki) dan ャ (ya) kecil menjadi <kya>, sama seperti きゃ. | キ (ki) နဲ့ ャ (ya) အသေး ပေါင်းရင် きゃ လိုပဲ <kya> ပါ။
      キュ: キ (ki) and a small ュ (yu) make <kyu>, just like きゅ. | キ (ki) dan ュ (yu) kecil menjadi <kyu>, sama seperti きゅ. | キ (ki) နဲ့ ュ (yu) အသေး ပေါင်းရင် きゅ လိုပဲ <kyu> ပါ။
      キョ: キ (ki) and a small ョ (yo) make <kyo>, just like きょ. | キ (ki) dan ョ (yo) kecil menjadi <kyo>, sama seperti きょ. | キ (ki) နဲ့ ョ (yo) အသေး ပေါင်းရင် きょ လိုပဲ <kyo> ပါ။
      シャ: シ (shi) and a small ャ (ya) make <sha>, just like しゃ. | シ (shi) dan ャ (ya) kecil menjadi <sha>, sama seperti しゃ. | シ (shi) နဲ့ ャ (ya) အသေး ပေါင်းရင် しゃ လိုပဲ <sha> ပါ။
      シュ: シ (shi) and a small ュ (yu) make <shu>, just like しゅ. | シ (shi) dan ュ (yu) kecil menjadi <shu>, sama seperti しゅ. | シ (shi) နဲ့ ュ (yu) အသေး ပေါင်းရင် しゅ လိုပဲ <shu> ပါ။
      ショ: シ (shi) and a small ョ (yo) make <sho>, just like しょ. | シ (shi) dan ョ (yo) kecil menjadi <sho>, sama seperti しょ. | シ (shi) နဲ့ ョ (yo) အသေး ပေါင်းရင် しょ လိုပဲ <sho> ပါ။
      チャ: チ (chi) and a small ャ (ya) make <cha>, just like ちゃ. | チ (chi) dan ャ (ya) kecil menjadi <cha>, sama seperti ちゃ. | チ (chi) နဲ့ ャ (ya) အသေး ပေါင်းရင် ちゃ လိုပဲ <cha> ပါ။
      チュ: チ (chi) and a small ュ (yu) make <chu>, just like ちゅ. | チ (chi) dan ュ (yu) kecil menjadi <chu>, sama seperti ちゅ. | チ (chi) နဲ့ ュ (yu) အသေး ပေါင်းရင် ちゅ လိုပဲ <chu> ပါ။
      チョ: チ (chi) and a small ョ (yo) make <cho>, just like ちょ. | チ (chi) dan ョ (yo) kecil menjadi <cho>, sama seperti ちょ. | チ (chi) နဲ့ ョ (yo) အသေး ပေါင်းရင် ちょ လိုပဲ <cho> ပါ။
  - title: From menus to Myanmar | Dari menu sampai Myanmar | မီနူးကနေ မြန်မာအထိ
    explain: These blends give you メニュー (me-nyū), “menu”, and Min's country, ミャンマー (Myanmā). A long line after a blend stretches its vowel as usual. | Gabungan ini ada dalam メニュー (me-nyū), “menu”, dan negara asal Min, ミャンマー (Myanmā). Garis panjang sesudah gabungan tetap memanjangkan vokalnya. | ဒီပေါင်းသံတွေနဲ့ メニュー (me-nyū) “မီနူး” နဲ့ ミャンマー (Myanmā) “မြန်မာ” ကို ရေးနိုင်ပါပြီ။ ပေါင်းသံနောက်က မျဉ်းရှည်ကလည်း သရကို ဆွဲပေးပါတယ်။
    mistake:
      wrong: メニョー
      right: メニュー
      why: “Menu” has a small ュ (yu), with two bars. ョ (yo) has three. | “Menu” memakai ュ (yu) kecil yang berpalang dua. ョ (yo) berpalang tiga. | “မီနူး” မှာ မျဉ်းနှစ်ကြောင်းပါတဲ့ ュ (yu) သုံးပါတယ်။ ョ (yo) မှာ သုံးကြောင်း ပါပါတယ်။
    letters:
      ニャ: ニ (ni) and a small ャ (ya) make <nya>, just like にゃ. | ニ (ni) dan ャ (ya) kecil menjadi <nya>, sama seperti にゃ. | ニ (ni) နဲ့ ャ (ya) အသေး ပေါင်းရင် にゃ လိုပဲ <nya> ပါ။
      ニュ: ニ (ni) and a small ュ (yu) make <nyu>, just like にゅ. | ニ (ni) dan ュ (yu) kecil menjadi <nyu>, sama seperti にゅ. | ニ (ni) နဲ့ ュ (yu) အသေး ပေါင်းရင် にゅ လိုပဲ <nyu> ပါ။
      ニョ: ニ (ni) and a small ョ (yo) make <nyo>, just like にょ. | ニ (ni) dan ョ (yo) kecil menjadi <nyo>, sama seperti にょ. | ニ (ni) နဲ့ ョ (yo) အသေး ပေါင်းရင် にょ လိုပဲ <nyo> ပါ။
      ヒャ: ヒ (hi) and a small ャ (ya) make <hya>, just like ひゃ. | ヒ (hi) dan ャ (ya) kecil menjadi <hya>, sama seperti ひゃ. | ヒ (hi) နဲ့ ャ (ya) အသေး ပေါင်းရင် ひゃ လိုပဲ <hya> ပါ။
      ヒュ: ヒ (hi) and a small ュ (yu) make <hyu>, just like ひゅ. | ヒ (hi) dan ュ (yu) kecil menjadi <hyu>, sama seperti ひゅ. | ヒ (hi) နဲ့ ュ (yu) အသေး ပေါင်းရင် ひゅ လိုပဲ <hyu> ပါ။
      ヒョ: ヒ (hi) and a small ョ (yo) make <hyo>, just like ひょ. | ヒ (hi) dan ョ (yo) kecil menjadi <hyo>, sama seperti ひょ. | ヒ (hi) နဲ့ ョ (yo) အသေး ပေါင်းရင် ひょ လိုပဲ <hyo> ပါ။
      ミャ: ミ (mi) and a small ャ (ya) make <mya>, just like みゃ. | ミ (mi) dan ャ (ya) kecil menjadi <mya>, sama seperti みゃ. | ミ (mi) နဲ့ ャ (ya) အသေး ပေါင်းရင် みゃ လိုပဲ <mya> ပါ။
      ミュ: ミ (mi) and a small ュ (yu) make <myu>, just like みゅ. | ミ (mi) dan ュ (yu) kecil menjadi <myu>, sama seperti みゅ. | ミ (mi) နဲ့ ュ (yu) အသေး ပေါင်းရင် みゅ လိုပဲ <myu> ပါ။
      ミョ: ミ (mi) and a small ョ (yo) make <myo>, just like みょ. | ミ (mi) dan ョ (yo) kecil menjadi <myo>, sama seperti みょ. | ミ (mi) နဲ့ ョ (yo) အသေး ပေါင်းရင် みょ လိုပဲ <myo> ပါ။
  - title: Juice in Jakarta | Jus di Jakarta | ဂျကာတာက ဖျော်ရည်
    explain: The blends with ジ are the busy ones, as in ジュース (jūsu) and ジャカルタ (Jakaruta). They are plain ja, ju and jo, with no y sound. | Gabungan dengan ジ paling sering muncul, seperti dalam ジュース (jūsu) dan ジャカルタ (Jakaruta). Bunyinya ja, ju, dan jo saja, tanpa y. | ジ နဲ့ ပေါင်းသံတွေကို ジュース (jūsu)၊ ジャカルタ (Jakaruta) မှာလို အများဆုံး တွေ့ရပါတယ်။ ジャ က “ဂျ” ပါ။ ギャ (gya) မှာတော့ g သံ ထင်ရှားရပါမယ်။
    mistake:
      wrong: シュース
      right: ジュース
      why: “Juice” needs ticks on シ. Its own two dashes do not count. | “Jus” memerlukan dua coretan pada シ. Dua garis pendek miliknya tidak dihitung. | “ဖျော်ရည်” အတွက် シ မှာ အစက်နှစ်စက် ထပ်ထည့်ရပါတယ်။ သူ့မူလ အစက်တွေကို ထည့်မတွက်ပါဘူး။
    letters:
      リャ: リ (ri) and a small ャ (ya) make <rya>, just like りゃ. | リ (ri) dan ャ (ya) kecil menjadi <rya>, sama seperti りゃ. | リ (ri) နဲ့ ャ (ya) အသေး ပေါင်းရင် りゃ လိုပဲ <rya> ပါ။
      リュ: リ (ri) and a small ュ (yu) make <ryu>, just like りゅ. | リ (ri) dan ュ (yu) kecil menjadi <ryu>, sama seperti りゅ. | リ (ri) နဲ့ ュ (yu) အသေး ပေါင်းရင် りゅ လိုပဲ <ryu> ပါ။
      リョ: リ (ri) and a small ョ (yo) make <ryo>, just like りょ. | リ (ri) dan ョ (yo) kecil menjadi <ryo>, sama seperti りょ. | リ (ri) နဲ့ ョ (yo) အသေး ပေါင်းရင် りょ လိုပဲ <ryo> ပါ။
      ギャ: ギ (gi) and a small ャ (ya) make <gya>, just like ぎゃ. | ギ (gi) dan ャ (ya) kecil menjadi <gya>, sama seperti ぎゃ. | ギ (gi) နဲ့ ャ (ya) အသေး ပေါင်းရင် ぎゃ လိုပဲ <gya> ပါ။
      ギュ: ギ (gi) and a small ュ (yu) make <gyu>, just like ぎゅ. | ギ (gi) dan ュ (yu) kecil menjadi <gyu>, sama seperti ぎゅ. | ギ (gi) နဲ့ ュ (yu) အသေး ပေါင်းရင် ぎゅ လိုပဲ <gyu> ပါ။
      ギョ: ギ (gi) and a small ョ (yo) make <gyo>, just like ぎょ. | ギ (gi) dan ョ (yo) kecil menjadi <gyo>, sama seperti ぎょ. | ギ (gi) နဲ့ ョ (yo) အသေး ပေါင်းရင် ぎょ လိုပဲ <gyo> ပါ။
      ジャ: ジ (ji) and a small ャ (ya) make <ja>, just like じゃ. | ジ (ji) dan ャ (ya) kecil menjadi <ja>, sama seperti じゃ. | ジ (ji) နဲ့ ャ (ya) အသေး ပေါင်းရင် じゃ လိုပဲ <ja> ပါ။
      ジュ: ジ (ji) and a small ュ (yu) make <ju>, just like じゅ. | ジ (ji) dan ュ (yu) kecil menjadi <ju>, sama seperti じゅ. | ジ (ji) နဲ့ ュ (yu) အသေး ပေါင်းရင် じゅ လိုပဲ <ju> ပါ။
      ジョ: ジ (ji) and a small ョ (yo) make <jo>, just like じょ. | ジ (ji) dan ョ (yo) kecil menjadi <jo>, sama seperti じょ. | ジ (ji) နဲ့ ョ (yo) အသေး ပေါင်းရင် じょ လိုပဲ <jo> ပါ။
  - title: Blends with b and p | Gabungan dengan b dan p | b၊ p ပေါင်းသံ
    explain: Of these six you will mostly meet ビュ and ピュ, in words such as インタビュー (intabyū), “interview”, and コンピューター (konpyūtā), “computer”. | Dari keenamnya, yang paling sering muncul adalah ビュ dan ピュ, seperti dalam インタビュー (intabyū), “wawancara”, dan コンピューター (konpyūtā), “komputer”. | ဒီခြောက်ခုထဲမှာ ビュ နဲ့ ピュ ကို အများဆုံး တွေ့ရပါမယ်။ インタビュー (intabyū) “အင်တာဗျူး” နဲ့ コンピューター (konpyūtā) “ကွန်ပျူတာ” မှာလိုပါ။
    mistake:
      wrong: コンビューター
      right: コンピューター
      why: “Computer” has a p, so ヒ takes the bubble, not the ticks. | “Komputer” memakai p, jadi ヒ diberi gelembung, bukan coretan. | “ကွန်ပျူတာ” မှာ p သံမို့ ヒ ပေါ်မှာ အစက် မဟုတ်ဘဲ စက်ဝိုင်း ထည့်ရပါတယ်။
    letters:
      ビャ: ビ (bi) and a small ャ (ya) make <bya>, just like びゃ. | ビ (bi) dan ャ (ya) kecil menjadi <bya>, sama seperti びゃ. | ビ (bi) နဲ့ ャ (ya) အသေး ပေါင်းရင် びゃ လိုပဲ <bya> ပါ။
      ビュ: ビ (bi) and a small ュ (yu) make <byu>, just like びゅ. | ビ (bi) dan ュ (yu) kecil menjadi <byu>, sama seperti びゅ. | ビ (bi) နဲ့ ュ (yu) အသေး ပေါင်းရင် びゅ လိုပဲ <byu> ပါ။
      ビョ: ビ (bi) and a small ョ (yo) make <byo>, just like びょ. | ビ (bi) dan ョ (yo) kecil menjadi <byo>, sama seperti びょ. | ビ (bi) နဲ့ ョ (yo) အသေး ပေါင်းရင် びょ လိုပဲ <byo> ပါ။
      ピャ: ピ (pi) and a small ャ (ya) make <pya>, just like ぴゃ. | ピ (pi) dan ャ (ya) kecil menjadi <pya>, sama seperti ぴゃ. | ピ (pi) နဲ့ ャ (ya) အသေး ပေါင်းရင် ぴゃ လိုပဲ <pya> ပါ။
      ピュ: ピ (pi) and a small ュ (yu) make <pyu>, just like ぴゅ. | ピ (pi) dan ュ (yu) kecil menjadi <pyu>, sama seperti ぴゅ. | ピ (pi) နဲ့ ュ (yu) အသေး ပေါင်းရင် ぴゅ လိုပဲ <pyu> ပါ။
      ピョ: ピ (pi) and a small ョ (yo) make <pyo>, just like ぴょ. | ピ (pi) dan ョ (yo) kecil menjadi <pyo>, sama seperti ぴょ. | ピ (pi) နဲ့ ョ (yo) အသေး ပေါင်းရင် ぴょ လိုပဲ <pyo> ပါ။
  - title: Sounds from abroad | Bunyi dari luar negeri | နိုင်ငံခြား အသံများ
    explain: Japanese had no fa or ti, so it built them. A small vowel replaces the vowel of the letter before it. フ (fu) and a small ァ make fa, in one beat. | Bahasa Jepang dulu tidak punya fa atau ti, lalu merakitnya. Vokal kecil menggantikan vokal huruf sebelumnya. フ (fu) dan ァ kecil menjadi fa, satu ketukan. | ဂျပန်စကားမှာ fa၊ ti မရှိခဲ့လို့ အသစ် တီထွင်ထားတာပါ။ သရအသေးက ရှေ့စာလုံးရဲ့ သရကို အစားထိုးပါတယ်။ フ (fu) နဲ့ ァ အသေး ပေါင်းရင် တစ်ချက်တည်း fa ပါ။
    mistake:
      wrong: パーテイー
      right: パーティー
      why: “Party” needs a small ィ to make ti. At full size you get te-i. | “Pesta” memerlukan ィ kecil agar berbunyi ti. Jika besar, bunyinya te-i. | “ပါတီ” မှာ ti ထွက်ဖို့ ィ အသေး လိုပါတယ်။ အကြီးဆိုရင် te-i ဖြစ်သွားပါတယ်။
    letters:
      ファ: フ (fu) with a small ァ is fa, as in <father>. | フ (fu) dengan ァ kecil menjadi fa, seperti dalam <fajar>. | フ (fu) နဲ့ ァ အသေးက fa ပါ။ <ဖား> ကို နှုတ်ခမ်း မပိတ်ဘဲ ဆိုပါ။
      フィ: フ (fu) with a small ィ is fi, as in <feet>. | フ (fu) dengan ィ kecil menjadi fi, seperti dalam <film>. | フ (fu) နဲ့ ィ အသေးက <ဖိလစ်ပိုင်> ရဲ့ အစ fi ပါ။
      フェ: フ (fu) with a small ェ is fe, as in <ferry>. | フ (fu) dengan ェ kecil menjadi fe, seperti dalam <feri>. | フ (fu) နဲ့ ェ အသေးက <ဖယ်ရီ> ရဲ့ အစ fe ပါ။
      フォ: フ (fu) with a small ォ is fo, as in <fork>. | フ (fu) dengan ォ kecil menjadi fo, seperti dalam <foto>. | フ (fu) နဲ့ ォ အသေးက <ဖိုတို> ရဲ့ အစ fo ပါ။
      ティ: テ (te) with a small ィ is ti, as in <tea>. | テ (te) dengan ィ kecil menjadi ti, seperti dalam <tiga>. | テ (te) နဲ့ ィ အသေးက <တီဗီ> ရဲ့ အစ ti ပါ။
      ディ: デ (de) with a small ィ is di, as in <deep>. | デ (de) dengan ィ kecil menjadi di, seperti dalam <dinding>. | デ (de) နဲ့ ィ အသေးက <ဒီဇိုင်း> ရဲ့ အစ di ပါ။
      トゥ: ト (to) with a small ゥ is tu, as in <two>. | ト (to) dengan ゥ kecil menjadi tu, seperti dalam <tujuh>. | ト (to) နဲ့ ゥ အသေးက <တူ> လို tu ပါ။
  - title: The very last kana | Kana paling akhir | နောက်ဆုံး ခါနာ
    explain: Small vowels also make she, je, che, wi, we and wo. ヴ spells a foreign v, though most people say it as b. That is every kana you need. Look back at how far you have climbed! | Vokal kecil juga membentuk she, je, che, wi, we, dan wo. ヴ menuliskan v asing, walau biasanya diucapkan b. Lengkap sudah kana yang kamu perlukan. Lihatlah betapa jauh kamu sudah mendaki! | သရအသေးနဲ့ she၊ je၊ che၊ wi၊ we၊ wo လည်း ရပါတယ်။ ヴ က နိုင်ငံခြား v သံအတွက်ပေမဲ့ အများစုက b လို့ပဲ ဆိုပါတယ်။ လိုအပ်တဲ့ ခါနာ အားလုံး ပြည့်ပါပြီ။ ဘယ်လောက် တက်လာခဲ့ပြီလဲ ပြန်ကြည့်ပါဦး။
    mistake:
      wrong: チエック
      right: チェック
      why: “Check” starts with che, one beat, so the ェ is small. | “Cek” diawali che, satu ketukan, jadi ェ ditulis kecil. | “check” က che တစ်ချက်တည်းနဲ့ စလို့ ェ ကို အသေး ရေးရပါတယ်။
    letters:
      シェ: シ (shi) with a small ェ is she, as in <chef>. | シ (shi) dengan ェ kecil menjadi she, seperti dalam <syekh>. | シ (shi) နဲ့ ェ အသေးက <ရှေ့> လို she ပါ။
      ジェ: ジ (ji) with a small ェ is je, as in <jet>. | ジ (ji) dengan ェ kecil menjadi je, seperti dalam <jet>. | ジ (ji) နဲ့ ェ အသေးက <ဂျယ်လီ> ရဲ့ အစ je ပါ။
      チェ: チ (chi) with a small ェ is che, as in <chess>. | チ (chi) dengan ェ kecil menjadi che, seperti dalam <cek>. | チ (chi) နဲ့ ェ အသေးက <ချယ်ရီ> ရဲ့ အစ che ပါ။
      ウィ: ウ (u) with a small ィ is wi, as in <week>. | ウ (u) dengan ィ kecil menjadi wi, seperti dalam <wisata>. | ウ (u) နဲ့ ィ အသေးက <ဝီရိယ> ရဲ့ အစ wi ပါ။
      ウェ: ウ (u) with a small ェ is we, as in <web>. | ウ (u) dengan ェ kecil menjadi we, seperti dalam <wesel>. | ウ (u) နဲ့ ェ အသေးက <ဝေး> လို we ပါ။
      ウォ: ウ (u) with a small ォ is wo, as in <walk>. | ウ (u) dengan ォ kecil menjadi wo, seperti dalam <wortel>. | ウ (u) နဲ့ ォ အသေးက <ဝေါ> ခနဲ ဆိုသလို wo ပါ။
      ヴ: ウ (u) with two ticks is vu, as in <voodoo>. | ウ (u) dengan dua coretan menjadi vu, seperti dalam <vulkanik>. | ウ (u) မှာ အစက်နှစ်စက် ထည့်ရင် vu ပါ။ <ဗူး> နဲ့ ဆင်ပါတယ်။
words:
  日本:
    - Japan | Jepang | ဂျပန်နိုင်ငံ
    - とうきょう も おおさか も 日本[にほん] です。: Tokyo and Osaka are both in Japan. | Tokyo dan Osaka sama-sama di Jepang. | တိုကျိုရော အိုဆာကာပါ ဂျပန်နိုင်ငံမှာပါ။
  ジュース:
    - juice | jus | ဖျော်ရည်
    - りんご の ジュース を ください。: Apple juice, please. | Minta jus apel. | ပန်းသီးဖျော်ရည် ပေးပါ။
  大きい:
    - big | besar | ကြီးသော
    - ふじさん は 大[おお]きい 山[やま] です。: Fuji is a big mountain. | Fuji adalah gunung yang besar. | ဖူဂျီက ကြီးတဲ့ တောင်ပါ။
  メニュー:
    - menu | daftar menu | မီနူး
    - すみません、 メニュー を おねがいします。: Excuse me, the menu, please. | Permisi, tolong daftar menunya. | တစ်ဆိတ်လောက်၊ မီနူး ပေးပါ။
  口:
    - mouth | mulut | ပါးစပ်
    - モチ の 口[くち] は かわいい です。: Mochi's mouth is cute. | Mulut Mochi lucu. | မိုချီရဲ့ ပါးစပ်လေးက ချစ်စရာပါ။
  パーティー:
    - party | pesta | ပါတီပွဲ
    - これ は パーティー の ケーキ です。: This is the cake for the party. | Ini kue untuk pesta. | ဒါ ပါတီပွဲအတွက် ကိတ်မုန့်ပါ။
  月:
    - moon | bulan | လ
    - こんばんは。 いい 月[つき] です ね。: Good evening. A fine moon, isn't it? | Selamat malam. Bulannya indah, ya. | မင်္ဂလာ ညချမ်းပါ။ လ သာတယ်နော်။
  フォーク:
    - fork | garpu | ခက်ရင်း
    - ナイフ と フォーク は そこ です。: The knives and forks are there, next to you. | Pisau dan garpunya di situ. | ဓားနဲ့ ခက်ရင်းက အဲဒီမှာပါ။
  本:
    - book | buku | စာအုပ်
    - それ は 山[やま] の 本[ほん] です か。: Is that a book about mountains? | Apakah itu buku tentang gunung? | အဲဒါ တောင်အကြောင်း စာအုပ်လား။
  かんぱい:
    - cheers! | bersulang! | ချီးယားစ်
    - おつかれさま。 じゃあ、 かんぱい！: Good work, everyone. Well then, cheers! | Terima kasih atas kerja kerasnya. Mari bersulang! | ပင်ပန်းသွားကြပြီနော်။ ကဲ၊ ချီးယားစ်။
kanji:
  日:
    - sun; day | matahari; hari | နေ; နေ့
    - Through a square window, with one streak of cloud across it, shines the <sun>. | Di jendela persegi, dengan segaris awan melintas, bersinarlah <matahari>. | လေးထောင့် ပြတင်းပေါက်ထဲမှာ တိမ်တစ်တန်း ဖြတ်နေတဲ့ <နေ> ပါ။
  月:
    - moon; month | bulan | လ
    - A tall crescent with a curving tip and two wisps of cloud across it is the <moon>. | Sabit tinggi berujung lengkung, dilintasi dua garis awan, itulah <bulan>. | အဖျား ကော့နေတဲ့ လခြမ်းပေါ် တိမ်နှစ်တန်း ဖြတ်နေတာက <လ> ပါ။
  本:
    - book; origin | buku; asal | စာအုပ်; မူလ
    - Make <one> cut low on a <tree>, turn its wood into paper, and you have a <book>. | Buat <satu> tebasan di pangkal <pohon>, olah kayunya menjadi kertas, jadilah <buku>. | <သစ်ပင်> ခြေရင်းကို <တစ်> ချက် ခုတ်ပြီး စက္ကူလုပ်လိုက်ရင် <စာအုပ်> ရပါတယ်။
  大:
    - big | besar | ကြီး
    - A fisherman plants his feet and flings his arms wide. The one that got away was this <big>! | Pemancing berdiri mengangkang dan merentangkan tangan. Ikan yang lolos tadi se<besar> ini! | ငါးမျှားသမားက ခြေကား လက်ကားပြီး ပြနေပါတယ်။ လွတ်သွားတဲ့ ငါးက ဒီလောက် <ကြီး> တာတဲ့။
  口:
    - mouth | mulut | ပါးစပ်
    - Opened so wide for a rice ball that it has corners, this is a <mouth>. | Dibuka begitu lebar untuk nasi kepal sampai berbentuk kotak, itulah <mulut>. | ထမင်းဆုပ် ဝင်အောင် လေးထောင့်ဖြစ်တဲ့အထိ ဟထားတဲ့ <ပါးစပ်> ပါ။
passages:
  party-menu:
    title: The welcome party's menu | Menu pesta penyambutan | ကြိုဆိုပွဲ မီနူး
    lines:
      - ¶ アニ さん と ミン さん の パーティー の メニュー です。: This is the menu for Ani and Min's party. | Ini menu pesta untuk Ani dan Min. | အာနီနဲ့ ကိုမင်းအတွက် ပါတီပွဲ မီနူးပါ။
      - 日本[にほん] の すし と、 ミャンマー の カレー です。: Sushi from Japan and curry from Myanmar. | Sushi Jepang dan kari Myanmar. | ဂျပန် ဆူရှီနဲ့ မြန်မာဟင်းပါ။
      - インドネシア の コーヒー と、 大[おお]きい ケーキ も どうぞ。: Have some Indonesian coffee and the big cake too. | Silakan juga kopi Indonesia dan kue tar yang besar. | အင်ဒိုနီးရှား ကော်ဖီနဲ့ ကိတ်မုန့်ကြီးလည်း သုံးဆောင်ပါ။
      - モチ、 すし は あなた の じゃありません よ。: Mochi, the sushi is not yours! | Mochi, sushinya bukan punyamu, lho. | မိုချီ၊ ဆူရှီက နင့်ဟာ မဟုတ်ဘူးနော်။
    questions:
      - ask: What comes from Indonesia? | Apa yang berasal dari Indonesia? | အင်ဒိုနီးရှားက လာတာ ဘာလဲ။
        right: コーヒー
        wrong:
          - カレー
          - ジュース
        evidence: 3
      - ask: What must the cat leave alone? | Apa yang tidak boleh disentuh si kucing? | ကြောင် မထိရတာက ဘာလဲ။
        right: The sushi | Sushinya | ဆူရှီ
        wrong:
          - The cake | Kuenya | ကိတ်မုန့်
          - The curry | Karinya | ဟင်း
        evidence: 4
dialogues:
  toast:
    title: A toast under the moon | Bersulang di bawah bulan | လရောင်အောက်က ချီးယားစ်
    scene: home
    lines:
      - (min) アニ さん、 ジュース を どうぞ。: Have some juice, Ani. | Ani, silakan jusnya. | အာနီ၊ ဖျော်ရည် ယူပါ။
      - (ani) ありがとう。 わあ、 大[おお]きい 月[つき] です ね。: Thanks. Wow, what a big moon! | Makasih. Wah, bulannya besar, ya. | ကျေးဇူးပဲ။ ဝါး၊ လကြီးက ကြီးလိုက်တာနော်။
      - (min) ふじさん も きれい です。 あ、 これ も どうぞ。 ふじさん の 本[ほん] です。: Fuji is beautiful too. Oh, this is for you as well. It's a book about Fuji. | Gunung Fuji juga indah. Oh, ini juga untukmu. Buku tentang Fuji. | ဖူဂျီတောင်လည်း လှတယ်။ အော်၊ ဒါလည်း ယူပါ။ ဖူဂျီတောင်အကြောင်း စာအုပ်ပါ။
      - (ani) すごい！ ミン さん、 どうも ありがとう。: Amazing! Thank you so much, Min. | Hebat! Terima kasih banyak, Min. | အံ့မခန်းပဲ။ ကိုမင်းရေ၊ ကျေးဇူး အများကြီးပဲ။
      - (min) じゃあ、 日本[にほん] と ふじさん に、 かんぱい！: Well then, to Japan and to Fuji. Cheers! | Kalau begitu, untuk Jepang dan Gunung Fuji, bersulang! | ကဲ၊ ဂျပန်နဲ့ ဖူဂျီတောင်အတွက် ချီးယားစ်။
    questions:
      - ask: What does Ani say is big? | Apa yang kata Ani besar? | အာနီက ဘာကို ကြီးတယ်လို့ ပြောလဲ။
        right: The moon | Bulan | လ
        wrong:
          - The mountain | Gunung | တောင်
          - The book | Buku | စာအုပ်
        evidence: 2
      - ask: What does Min give Ani? | Apa yang diberikan Min kepada Ani? | ကိုမင်းက အာနီကို ဘာပေးလဲ။
        right: ジュース と 本[ほん]
        wrong:
          - ジュース と ケーキ
          - コーヒー と 本[ほん]
        evidence: 3
