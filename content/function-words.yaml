# Tokens that are glossed for the learner but not taught as words. `@class` marks one that inflects.

# Particles
は: as for (marks the topic) | penanda topik | က၊ ကတော့ (ပြောမည့်အကြောင်းအရာပြ)
が: marks the subject; but | penanda subjek; tetapi | က (ကတ္တားပြ); ဒါပေမဲ့
を: marks the object | penanda objek | ကို (ကံပြ)
に: to; at; for | ke; pada; di | ကို၊ သို့; မှာ
へ: towards | ke; menuju | သို့၊ ဆီကို
で: at (place of action); by means of; is … and | di (tempat kegiatan); dengan; adalah … dan | မှာ (လုပ်သည့်နေရာ); နဲ့; ဖြစ်ပြီး
と: and; with; that (quoting); when | dan; bersama; bahwa; kalau | နဲ့; လို့; ရင်
の: of; the one; turns a verb into a noun | milik; yang; pembentuk kata benda | ရဲ့; ဟာ; တာ
も: also; even | juga; pun | လည်း; တောင်
や: and (among others) | dan (antara lain) | တို့ (ဥပမာပြ)
か: marks a question; or | apakah; atau | လား၊ လဲ; ဒါမှမဟုတ်
から: from; because | dari; karena | ကနေ; လို့
まで: until; as far as | sampai | အထိ
までに: by (a deadline) | paling lambat | နောက်ဆုံးထား၊ မတိုင်ခင်
より: than | daripada | ထက်
ほど: as much as; about | se-; kira-kira | လောက်
だけ: only | hanya; saja | ပဲ၊ သာ
しか: nothing but (with a negative) | hanya (dengan bentuk negatif) | ပဲ၊ ကလွဲပြီး (အငြင်းနဲ့ တွဲသုံး)
ばかり: nothing but; have just | melulu; baru saja | ချည်းပဲ; ခါစ
くらい: about; to the extent that | kira-kira; sampai-sampai | လောက်
ぐらい: about; to the extent that | kira-kira; sampai-sampai | လောက်
ごろ: around (a time) | sekitar (pukul) | လောက် (အချိန်)
など: and so on | dan sebagainya | စသည်
なんか: things like (casual) | seperti; semacam (santai) | လိုမျိုး (အပြောသုံး)
なんて: such a thing as | hal seperti | ဆိုတာမျိုး
とか: things like; or | misalnya; atau | တို့ ဘာတို့
ずつ: each; at a time | masing-masing; demi | စီ၊ ချင်း
こそ: precisely; especially | justru; -lah | ကမှ
さえ: even; if only | bahkan; asalkan | တောင်; သာ
すら: even (written) | bahkan (ragam tulis) | ပင်
のみ: only (formal) | hanya (formal) | သာလျှင်
きり: only; ever since | hanya; sejak | တည်း; ကတည်းက
やら: what with … and | entah … entah | ရော … ရော
にて: at; by (formal) | di; dengan (formal) | ၌; ဖြင့်
って: that (quoting); as for (casual) | katanya; soal (santai) | တဲ့; ဆိုတာ

# Particle pairs
には: at; to; for (as the topic) | di; ke; bagi (sebagai topik) | မှာတော့; အတွက်တော့
にも: also at; also to | juga di; juga kepada | မှာလည်း; ကိုလည်း
では: at; with (as the topic); begins “is not” | di; dengan (sebagai topik); awal “bukan” | မှာတော့; နဲ့တော့; “မဟုတ်” ရဲ့ အစ
でも: even; also at; or something | bahkan; juga di; atau semacamnya | တောင်; မှာလည်း; ဖြစ်ဖြစ်
とは: with; what is meant by | dengan; yang dimaksud dengan | နဲ့တော့; ဆိုတာ
とも: with … too; both | juga dengan; semuanya | နဲ့လည်း; စလုံး
へは: to (as the topic) | ke (sebagai topik) | ကိုတော့
へも: also to | juga ke | ကိုလည်း
への: to (before a noun) | untuk; menuju | သို့၊ အတွက်
での: at (before a noun) | di (menerangkan kata benda) | မှာ ဖြစ်တဲ့
との: with (before a noun) | dengan (menerangkan kata benda) | နဲ့ ဖြစ်တဲ့
からの: from (before a noun) | dari (menerangkan kata benda) | ဆီက
までの: up to (before a noun) | sampai (menerangkan kata benda) | အထိ ဖြစ်တဲ့
からは: from (as the topic) | dari; mulai (sebagai topik) | ကနေတော့
からも: also from | juga dari | ကနေလည်း
までは: until (as the topic) | sampai (sebagai topik) | အထိတော့
よりも: even more than | bahkan daripada | ထက်တောင်
かどうか: whether or not | apakah … atau tidak | လား မ…ဘူးလား

# Joining clauses
けど: but (casual) | tapi | ပေမဲ့
けれど: but; although | tetapi | ပေမဲ့
けれども: but; although | akan tetapi | သော်လည်း
ので: because; so | karena | တဲ့အတွက်
のに: even though; in order to | padahal; untuk | ရဲ့သားနဲ့; ဖို့
し: and what is more | lagi pula | လည်း … ပြီး
ながら: while | sambil | ရင်း
という: called; saying that | yang bernama; bahwa | ဆိုတဲ့
っていう: called (casual) | yang namanya (santai) | ဆိုတဲ့ (အပြောသုံး)
として: as; in the role of | sebagai | အနေနဲ့
について: about | tentang | အကြောင်း

# です and だ
です: am; is; are (polite) | adalah (sopan) | ပါ၊ ဖြစ်ပါတယ်
でした: was; were (polite) | adalah (lampau, sopan) | ဖြစ်ခဲ့ပါတယ်
でしょう: probably; right? | mungkin; bukan? | ပါလိမ့်မယ်; မဟုတ်လား
でしょ: right? (casual) | kan? | မဟုတ်လား (အပြောသုံး)
でしたら: if it is (polite) | kalau (sopan) | ဆိုရင် (ယဉ်ကျေးပုံ)
でして: is … and (very polite) | adalah … dan (sangat sopan) | ဖြစ်ပါသဖြင့်
だ: am; is; are (plain) | adalah (biasa) | ဖြစ်တယ်
だった: was; were (plain) | adalah (lampau, biasa) | ဖြစ်ခဲ့တယ်
だったら: if it is | kalau | ဆိုရင်
だったり: is sometimes | kadang-kadang | ဖြစ်လိုက်
だろう: probably (plain) | mungkin (biasa) | လိမ့်မယ်
だろ: right? (blunt) | kan? (kasar) | မဟုတ်လား (ရင်းနှီးပုံ)
な: links a な-adjective to a noun; don't; I wonder | penghubung kata sifat な; jangan; ya | တဲ့ (な နာမဝိသေသန နောက်မှာ); မ…နဲ့; နော်
なら: if it is; as for | kalau | ဆိုရင်
ならば: if it is (formal) | jika (formal) | ဆိုလျှင်
じゃ: begins “is not” (spoken では) | awal “bukan” (bentuk lisan では) | “မဟုတ်” ရဲ့ အစ (では ရဲ့ အပြောပုံ)
じゃありません: is not (polite) | bukan; tidak (sopan) | မဟုတ်ပါဘူး
じゃありませんでした: was not (polite) | bukan; tidak (lampau, sopan) | မဟုတ်ခဲ့ပါဘူး
ではありません: is not (formal) | bukan; tidak (formal) | မဟုတ်ပါ
ではありませんでした: was not (formal) | bukan; tidak (lampau, formal) | မဟုတ်ခဲ့ပါ
じゃない@i-adjective: is not (plain) | bukan; tidak (biasa) | မဟုတ်ဘူး
ではない@i-adjective: is not (written) | bukan; tidak (ragam tulis) | မဟုတ်
である@godan: is (written) | adalah (ragam tulis) | ဖြစ်သည်
であろう: probably (written) | kiranya (ragam tulis) | ဖြစ်လိမ့်မည်
でございます: is (very polite) | adalah (sangat sopan) | ဖြစ်ပါတယ် (အလွန်ယဉ်ကျေးပုံ)
ございます: there is (very polite) | ada (sangat sopan) | ရှိပါတယ် (အလွန်ယဉ်ကျေးပုံ)
ございません: there is not (very polite) | tidak ada (sangat sopan) | မရှိပါ (အလွန်ယဉ်ကျေးပုံ)
ございました: there was (very polite) | ada (lampau, sangat sopan) | ရှိခဲ့ပါတယ် (အလွန်ယဉ်ကျေးပုံ)

# Turning a clause into a noun
ん: adds “the thing is” (spoken の) | memberi nada penjelasan (bentuk lisan の) | တာ (ရှင်းပြတဲ့ လေသံ)
んです: the thing is (explaining) | sebenarnya; soalnya | တာပါ
んだ: the thing is (plain) | soalnya (biasa) | တာ
のです: the fact is | sebenarnya | တာ ဖြစ်ပါတယ်
のだ: the fact is (written) | sebenarnya (ragam tulis) | ခြင်း ဖြစ်သည်
のか: is it that …? | apakah sebenarnya | တာလား
こと: the act or fact of | hal | တာ၊ ခြင်း
もの: thing; the way things are | sesuatu; memang begitu | အရာ; သဘော
もん: because (casual) | habisnya (santai) | တာကိုး
ところ: the point of doing | saat; tahap | ဆဲ၊ ခါနီး၊ ခါစ
ほう: the one (of two); the better course | yang (di antara dua); sebaiknya | ဘက်; တာက
つもり: intend to | berniat | ဖို့ ရည်ရွယ်
はず: is expected to | seharusnya | မှာ သေချာ
わけ: it follows that; reason | berarti; alasan | သဘော; အကြောင်းရင်း
ため: for; because of | untuk; karena | အတွက်; ကြောင့်
まま: as it is | tetap dalam keadaan | အတိုင်း၊ လျက်

# Endings that stand as tokens
そう: looks like; I hear that | kelihatannya; katanya | မယ့်ပုံ; တဲ့
よう: seems; like; so that | sepertinya; seperti; supaya | ပုံရ; လို; အောင်
ように: so that; like | supaya; seperti | အောင်; လို
ような: like (before a noun) | yang seperti | လိုမျိုး
みたい: seems; like (casual) | sepertinya; mirip | ပုံပဲ; လိုပဲ
らしい@i-adjective: apparently; typical of | kabarnya; khas | ဆိုပဲ; ပီသ
かも: maybe (casual) | mungkin (santai) | ဖြစ်နိုင်တယ်
かもしれない: might | mungkin | ချင် … မယ်
かもしれません: might (polite) | mungkin (sopan) | ချင် … ပါလိမ့်မယ်
しれない: completes “might” after かも | pelengkap “mungkin” setelah かも | かも နောက်မှာ “ဖြစ်နိုင်တယ်”
しれません: completes “might” after かも (polite) | pelengkap “mungkin” setelah かも (sopan) | かも နောက်မှာ “ဖြစ်နိုင်ပါတယ်”
べき: should | seharusnya | သင့်
いけない@i-adjective: will not do (in “must” and “must not”) | tidak boleh (dalam “harus” dan “jangan”) | မဖြစ်ဘူး၊ မရဘူး
いけません: will not do (in “must” and “must not”, polite) | tidak boleh (dalam “harus” dan “jangan”, sopan) | မဖြစ်ပါဘူး၊ မရပါဘူး
ならない@i-adjective: will not do (in “must”) | tidak bisa tidak (dalam “harus”) | မဖြစ်ဘူး
なりません: will not do (in “must”, polite) | tidak bisa tidak (dalam “harus”, sopan) | မဖြစ်ပါဘူး
なさい: do it (an instruction) | -lah (perintah) | ပါ (ညွှန်ကြားချက်)

# Helper verbs and adjectives
いる@ichidan: be doing; be in a state | sedang; dalam keadaan | နေ
ある@godan: has been done; there is | sudah di-; ada | ထား; ရှိ
ない@i-adjective: not; there is none | tidak; tidak ada | မ…ဘူး; မရှိ
おく@godan: do in advance; leave as it is | melakukan lebih dulu; membiarkan | ကြို…ထား
しまう@godan: do completely; do by mistake | sampai selesai; telanjur | ပစ်; မိ
みる@ichidan: try doing | mencoba | ကြည့်
みせる@ichidan: show by doing | membuktikan | ပြ
いく@godan: go on doing; away from here | terus; menjauh | သွား
くる@irregular: come to; go and come back | mulai; pergi lalu kembali | လာ
あげる@ichidan: do for someone | melakukan untuk orang lain | ပေး (သူများအတွက်)
さしあげる@ichidan: do for someone (humble) | melakukan untuk orang lain (merendah) | ပေး (နှိမ့်ချပုံ)
やる@godan: do for a child or an animal | melakukan untuk anak atau hewan | ပေး (ငယ်သူအတွက်)
くれる@ichidan: do for me | melakukan untuk saya | ပေး (ကိုယ့်အတွက်)
くださる@godan: kindly do for me | berkenan melakukan untuk saya | ပေး (ကိုယ့်အတွက်၊ ရိုသေပုံ)
ください: please | tolong; silakan | ပေးပါ
くださいません: won't you please | maukah Anda | မပေးနိုင်ဘူးလား
もらう@godan: have someone do | dibantu melakukan | လုပ်ပေးတာကို ရ
いただく@godan: have someone do (humble) | dibantu melakukan (merendah) | လုပ်ပေးတာကို ရ (နှိမ့်ချပုံ)
ほしい@i-adjective: want someone to | ingin orang lain melakukan | စေချင်
おる@godan: be doing (humble) | sedang (merendah) | နေ (နှိမ့်ချပုံ)
いたす@godan: do (humble) | melakukan (merendah) | လုပ် (နှိမ့်ချပုံ)
すぎる@ichidan: too much | terlalu | လွန်း
やすい@i-adjective: easy to | mudah | ရလွယ်
にくい@i-adjective: hard to | sulit | ရခက်
づらい@i-adjective: awkward to | susah; berat untuk | ရခက်ခဲ

# Ending a sentence
ね: isn't it? | ya; kan | နော်
ねえ: isn't it!; hey | ya; hei | နော်; ဟေ့
よ: I tell you | lho | လေ၊ ဗျ၊ ရှင့်
よね: that's right, isn't it? | benar, kan? | ဟုတ်တယ်နော်
なあ: how …!; I wish | alangkah; ya | လိုက်တာ
かな: I wonder | … ya? | လား မသိဘူး
かなあ: I do wonder | kira-kira … ya? | ပါ့မလား
かしら: I wonder (soft) | … ya? (lembut) | လား မသိဘူး (နူးညံ့ပုံ)
かい: marks a friendly question | -kah (akrab) | လားကွဲ့
わ: adds soft emphasis | penegas lembut | ပဲ (နူးညံ့ပုံ)
ぞ: adds strong emphasis | penegas kuat | ကွ
さ: you know (casual) | sih (santai) | ပေါ့
っけ: what was it again? | … ya? (mengingat-ingat) | ပါလိမ့်
じゃん: isn't it (very casual) | kan (sangat santai) | ပဲ မဟုတ်လား

# Around names and nouns
さん: Mr; Ms (polite, after a name) | Pak; Bu; Kak (setelah nama) | ဦး၊ ဒေါ်၊ ကို၊ မ (နာမည်နောက်မှာ)
ちゃん: dear little (after a name) | Dik (panggilan sayang) | လေး (ချစ်စနိုးခေါ်ပုံ)
くん: after the name of a boy or a junior | Dik (untuk anak laki-laki atau junior) | မောင် (ငယ်သူကို ခေါ်ပုံ)
君[くん]: after the name of a boy or a junior | Dik (untuk anak laki-laki atau junior) | မောင် (ငယ်သူကို ခေါ်ပုံ)
さま: Mr; Ms (very polite) | Bapak; Ibu (sangat sopan) | လူကြီးမင်း
様[さま]: Mr; Ms (very polite) | Bapak; Ibu (sangat sopan) | လူကြီးမင်း
氏[し]: Mr; Ms (in writing) | Saudara (ragam tulis) | ဦး၊ ဒေါ် (အရေးသုံး)
たち: marks a group of people | para; dan kawan-kawan | တို့၊ များ
ら: and the others | dan yang lain | တို့
お: makes a word polite | awalan sopan | ယဉ်ကျေးမှုပြ ရှေ့ဆက်
ご: makes a word polite | awalan sopan | ယဉ်ကျေးမှုပြ ရှေ့ဆက်

# Fillers and cries
あ: oh | oh | အော်
あっ: oh! (noticing) | ah! | ဟာ
ああ: ah; I see | oh, begitu | ဪ
え: huh? | eh? | ဟင်
えっ: what! | hah! | ဟင် (အံ့ဩ)
ええと: let me see | hmm, sebentar | အဲ…
えーと: let me see | hmm, sebentar | အဲ…
あのう: um, excuse me | anu; maaf | ဟို…
うーん: hmm | hmm | အင်း…
へえ: really! | wah, begitu ya | ဟုတ်လား
ふうん: is that so | oh, gitu | အော် ဟုတ်လား
わあ: wow | wah | ဝါး
うわあ: whoa | waduh | အမလေး
おお: ooh | wah | အိုး
おっ: oh! (pleased) | oh! (senang) | ဟော
あら: oh my | aduh; lho | အို
おや: well now | lho | အလို
あれっ: that's odd | lho, kok | ဟယ်
まあ: well; goodness | yah; astaga | အင်းလေ; အိုး
さあ: come on; who knows | ayo; entahlah | ကဲ; မသိဘူးလေ
ほら: look | nah, lihat | ဟော ကြည့်
おい: hey (blunt) | hei (kasar) | ဟေ့
いや: no; well | tidak; yah | ဟင့်အင်း
よし: right then | baiklah | ကောင်းပြီ
あはは: ha ha | hahaha | ဟားဟား
ふふ: hee hee | hihi | ခစ်ခစ်
ニャー: miaow | meong | ညောင်

# Written in kana, where the dictionary's first match is another word
といった: such as | seperti; semacam | …လိုမျိုး
たび: each time | setiap kali | …တိုင်း
よそ: elsewhere; (をよそに) ignoring | tempat lain; (をよそに) tanpa menghiraukan | တခြားနေရာ; (をよそに) လျစ်လျူရှုပြီး
わり: proportion; (わりに) considering | perbandingan; (わりに) untuk ukuran | အချိုး; (わりに) …နဲ့စာရင်
わけない: easily done; cannot possibly | gampang; tidak mungkin | လွယ်လွယ်လေး; မဖြစ်နိုင်
でなく: not (this), but | bukan (ini), melainkan | …မဟုတ်ဘဲ
ただ: only; but; free of charge | hanya; tetapi; gratis | …ပဲ; ဒါပေမဲ့; အခမဲ့
ません: polite negative ending | akhiran negatif sopan | ယဉ်ကျေးတဲ့ အငြင်း နောက်ဆက်
