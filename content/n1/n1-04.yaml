words:
  移植:
    - transplant | transplantasi | အစားထိုးကုသခြင်း
    - 弟[おとうと] は 骨髄[こつずい] の 移植[いしょく] を 受[う]けて 元気[げんき] に なった。: My brother recovered after receiving a bone marrow transplant.
  細胞:
    - cell | sel | ဆဲလ်
    - 取[と]った 細胞[さいぼう] を 調[しら]べれば、がん か どうか 分[わ]かります。: Examining the cells we took will tell us whether it is cancer.
  肺炎:
    - pneumonia | radang paru-paru | အဆုတ်ရောင်ရောဂါ
    - せき が 止[と]まらず、検査[けんさ] を したら 肺炎[はいえん] だった。: My cough would not stop, and tests showed it was pneumonia.
  臨床:
    - clinical | klinis | လူနာနှင့် လက်တွေ့ကုသမှုဆိုင်ရာ
    - 新[あたら]しい 薬[くすり] の 臨床[りんしょう] 試験[しけん] が 始[はじ]まった。: Clinical trials of the new drug have begun.
  後遺症:
    - after-effect | gejala sisa | နောက်ဆက်တွဲ ဝေဒနာ
    - 事故[じこ] の 後遺症[こういしょう] で、左足[ひだりあし] に 麻痺[まひ] が 残[のこ]った。: As an after-effect of the accident, my left leg is paralysed.
  作用:
    - action; effect | efek; daya kerja | အာနိသင်
    - この 薬[くすり] には 血圧[けつあつ] を 下[さ]げる 作用[さよう] が ある。: This medicine has the effect of lowering blood pressure.
  体質:
    - physical constitution | bawaan tubuh | ကိုယ်ခန္ဓာ ဓာတ်ခံ
    - 私[わたし] は お酒[さけ] が 飲[の]めない 体質[たいしつ] です。: My constitution cannot take alcohol.
  依存:
    - dependence | ketergantungan | မှီခိုစွဲလမ်းခြင်း
    - 薬[くすり] に 依存[いぞん]せず に 眠[ねむ]れる よう に なりたい。: I want to be able to sleep without depending on pills.
  疾患:
    - disorder; disease | gangguan; penyakit | ရောဂါဝေဒနာ
    - 心臓[しんぞう] に 疾患[しっかん] の ある 方[かた] は お 申[もう]し出[で] ください。: Please tell us if you have a heart disorder.
  診療:
    - medical consultation | layanan pemeriksaan dokter | စမ်းသပ်ကုသခြင်း
    - 土曜日[どようび] の 診療[しんりょう] は 正午[しょうご] まで です。: On Saturdays we see patients until noon.
  療養:
    - recuperation | masa pemulihan | အနားယူ ကုသခြင်း
    - 退院[たいいん] 後[ご] も 一[いっ]か月[げつ] は 自宅[じたく] で 療養[りょうよう]して ください。: After discharge, please recuperate at home for a month.
  糖尿病:
    - diabetes | diabetes | ဆီးချိုရောဂါ
    - 父[ちち] は 糖尿病[とうにょうびょう] で、甘[あま]い 物[もの] を 控[ひか]えて いる。: My father has diabetes and is cutting down on sweets.
  兆し:
    - first sign | tanda-tanda awal | အရိပ်အယောင်
    - 熱[ねつ] が 下[さ]がり、回復[かいふく] の 兆[きざ]し が 見[み]えて きた。: The fever has dropped, and there are signs of recovery.
  人体:
    - the human body | tubuh manusia | လူ့ခန္ဓာကိုယ်
    - この 程度[ていど] の 量[りょう] なら、人体[じんたい] に 害[がい] は ない。: An amount this small does no harm to the human body.
  顕著:
    - marked; striking | mencolok; nyata | သိသာထင်ရှားသော
    - 薬[くすり] を 変[か]えて から、顕著[けんちょ] な 効果[こうか] が 現[あらわ]れた。: There has been a marked effect since the medicine was changed.
  胎児:
    - foetus | janin | သန္ဓေသား
    - 母親[ははおや] の 喫煙[きつえん] は 胎児[たいじ] にも 影響[えいきょう]する。: A mother's smoking affects the foetus too.
  細菌:
    - bacteria | bakteri | ဘက်တီးရီးယား
    - 傷[きず] から 細菌[さいきん] が 入[はい]って、赤[あか]く 腫[は]れた。: Bacteria got into the wound, and it swelled up red.
  良好:
    - satisfactory; good | baik (kondisi) | အခြေအနေ ကောင်းမွန်သော
    - 手術[しゅじゅつ] 後[ご] の 経過[けいか] は 良好[りょうこう] です。: Your progress since the operation is satisfactory.
  中毒:
    - poisoning; addiction | keracunan; kecanduan | အဆိပ်သင့်ခြင်း; စွဲခြင်း
    - 酒[さけ] を 一度[いちど] に 大量[たいりょう] に 飲[の]む と、中毒[ちゅうどく] を 起[お]こす。: Drinking a lot of alcohol at once causes poisoning.
  予防接種:
    - vaccination | imunisasi | ကာကွယ်ဆေး ထိုးခြင်း
    - 冬[ふゆ] の 前[まえ] に インフルエンザ の 予防接種[よぼうせっしゅ] を 受[う]けた。: I had a flu vaccination before winter.
  告知:
    - formally informing | pemberitahuan resmi | အသိပေး ပြောကြားခြင်း
    - 医師[いし] は 本人[ほんにん] に がん を 告知[こくち]した。: The doctor informed the patient that he had cancer.
  結核:
    - tuberculosis | tuberkulosis | တီဘီရောဂါ
    - せき が 二週間[にしゅうかん] 続[つづ]いたら、結核[けっかく] の 検査[けんさ] を しましょう。: If the cough lasts two weeks, let's test for tuberculosis.
  隔離:
    - isolation; quarantine | isolasi; karantina | သီးခြားခွဲထားခြင်း
    - 感染[かんせん]した 患者[かんじゃ] は 別[べつ] の 部屋[へや] に 隔離[かくり]された。: Infected patients were isolated in a separate room.
  投与:
    - administering (a drug) | pemberian (obat) | ဆေးပေးခြင်း
    - この 薬[くすり] は 八時間[はちじかん] おき に 投与[とうよ]します。: This drug is administered every eight hours.
  病棟:
    - hospital ward | bangsal | လူနာဆောင်
    - 母[はは] は 外科[げか] の 病棟[びょうとう] に 入院[にゅういん]して いる。: My mother is in the surgical ward.
  摘出:
    - surgical removal | pengangkatan (bedah) | ခွဲစိတ်ထုတ်ယူခြင်း
    - 手術[しゅじゅつ] で 胃[い] の 一部[いちぶ] を 摘出[てきしゅつ]した。: Part of the stomach was removed in the operation.
  遺伝:
    - heredity | keturunan (genetik) | မျိုးရိုးလိုက်ခြင်း
    - この 病気[びょうき] が 子供[こども] に 遺伝[いでん]する こと は ありません。: This illness is not passed on to children.
  腸:
    - intestines | usus | အူ
    - ヨーグルト は 腸[ちょう] の 調子[ちょうし] を 整[ととの]える。: Yoghurt keeps the intestines in good order.
  外来:
    - outpatients; from abroad | rawat jalan; dari luar negeri | ပြင်ပလူနာ; ပြည်ပမှလာသော
    - 入院[にゅういん] の 必要[ひつよう] は なく、外来[がいらい] で 治療[ちりょう]できます。: You need not be admitted; we can treat you as an outpatient.
  抗体:
    - antibody | antibodi | ပဋိပစ္စည်း
    - 一度[いちど] かかる と、体[からだ] の 中[なか] に 抗体[こうたい] が できる。: Once you have had it, your body makes antibodies.
  打撲:
    - bruise; knock | memar | ဒဏ်ဖြစ် ညိုမည်းခြင်း
    - 骨[ほね] は 折[お]れて いません。軽[かる]い 打撲[だぼく] です。: The bone isn't broken. It is a slight bruise.
  花粉:
    - pollen | serbuk sari | ဝတ်မှုန်
    - 春[はる] は 花粉[かふん] で 目[め] が かゆく なる。: In spring the pollen makes my eyes itch.
  解剖:
    - dissection; autopsy | pembedahan mayat; autopsi | ခွဲစိတ်လေ့လာခြင်း
    - 死[し] の 原因[げんいん] を 調[しら]べる ため、解剖[かいぼう] が 行[おこな]われた。: An autopsy was carried out to find the cause of death.
  傷痕:
    - scar | bekas luka | အမာရွတ်
    - 手術[しゅじゅつ] の 傷痕[きずあと] は ほとんど 目立[めだ]たない。: The scar from the operation hardly shows.
  主治医:
    - doctor in charge | dokter penanggung jawab | တာဝန်ခံ ဆရာဝန်
    - 旅行[りょこう] に 行[い]ける か どうか、主治医[しゅじい] に 相談[そうだん]した。: I asked the doctor in charge of me whether I could travel.
  輸血:
    - blood transfusion | transfusi darah | သွေးသွင်းခြင်း
    - 出血[しゅっけつ] が 多[おお]ければ、輸血[ゆけつ] が 必要[ひつよう] に なります。: If there is a lot of bleeding, a transfusion will be needed.
  動脈:
    - artery | pembuluh nadi | သွေးလွှတ်ကြော
    - 血液[けつえき] は 心臓[しんぞう] から 動脈[どうみゃく] を 通[とお]って 全身[ぜんしん] へ 送[おく]られる。: Blood is sent from the heart through the arteries to the whole body.
  妊婦:
    - pregnant woman | ibu hamil | ကိုယ်ဝန်ဆောင်
    - おなか の 大[おお]きな 妊婦[にんぷ] さん に 席[せき] を 譲[ゆず]った。: I gave my seat to a heavily pregnant woman.
  殺菌:
    - killing germs | sterilisasi | ပိုးသတ်ခြင်း
    - 使[つか]った 器具[きぐ] は 熱湯[ねっとう] で 殺菌[さっきん]する。: Used instruments are sterilised in boiling water.
  発病:
    - onset of illness | mulai jatuh sakit | ရောဂါစတင် ဖြစ်ပွားခြင်း
    - 感染[かんせん]して から 発病[はつびょう]する まで、二日[ふつか] ほど かかる。: It takes about two days from infection until you fall ill.
  分泌:
    - secretion | sekresi | အရည်စိမ့်ထုတ်ခြင်း
    - よく かむ と、唾[つば] の 分泌[ぶんぴつ] が 増[ふ]える。: Chewing well increases the secretion of saliva.
  貧血:
    - anaemia | anemia | သွေးအားနည်းခြင်း
    - 朝礼[ちょうれい] の 途中[とちゅう] で 貧血[ひんけつ] を 起[お]こして 倒[たお]れた。: I came over faint with anaemia during the morning meeting and collapsed.
  脳卒中:
    - stroke | strok | လေဖြတ်ခြင်း
    - 急[きゅう] に 言葉[ことば] が 出[で]なく なったら、脳卒中[のうそっちゅう] を 疑[うたが]う。: If someone suddenly cannot speak, suspect a stroke.
  侵す:
    - to invade; to violate | menyerang; melanggar | ကျူးကျော်သည်; ဝင်ရောက်ဖျက်ဆီးသည်
    - この 病気[びょうき] は 少[すこ]し ずつ 神経[しんけい] を 侵[おか]して いく。: This disease invades the nerves little by little.
  過敏:
    - oversensitive | terlalu peka | အာရုံခံလွန်ကဲသော
    - 頭痛[ずつう] の とき は 光[ひかり] や 音[おと] に 過敏[かびん] に なる。: When I have a headache I become oversensitive to light and sound.
  陽性:
    - positive (test) | positif (hasil tes) | ပိုးတွေ့ခြင်း
    - 検査[けんさ] の 結果[けっか] が 陽性[ようせい] だった ので、仕事[しごと] を 休[やす]んだ。: My test was positive, so I stayed off work.
  眼科:
    - eye clinic | poli mata | မျက်စိဌာန
    - 字[じ] が 二重[にじゅう] に 見[み]える ので、眼科[がんか] に 行[い]った。: I was seeing letters double, so I went to the eye clinic.
  施す:
    - to apply (treatment) | memberikan (tindakan) | ပြုလုပ်ပေးသည်
    - 医師[いし] は できる 限[かぎ]り の 治療[ちりょう] を 施[ほどこ]した。: The doctors applied every treatment they could.
  禁物:
    - thing to avoid | pantangan | ရှောင်ရမည့်အရာ
    - 熱[ねつ] が 下[さ]がって も、無理[むり] は 禁物[きんもつ] です。: Even when the fever drops, overdoing it is to be avoided.
  代謝:
    - metabolism | metabolisme | ဇီဝဖြစ်စဉ်
    - 年[とし] を 取[と]る と 代謝[たいしゃ] が 落[お]ちて、太[ふと]りやすく なる。: As you age, your metabolism slows and you gain weight easily.
  病む:
    - to suffer from | menderita (sakit) | ဖျားနာခံစားသည်
    - 祖父[そふ] は 若[わか]い ころ 胸[むね] を 病[や]んで、二年[にねん] 入院[にゅういん]した。: My grandfather suffered from a chest disease when young and spent two years in hospital.
  衰弱:
    - growing weak | melemahnya tubuh | အားအင်ချိနဲ့ခြင်း
    - 三日[みっか] も 食[た]べて おらず、ひどく 衰弱[すいじゃく]して いた。: He had not eaten for three days and was terribly weak.
  胆石:
    - gallstone | batu empedu | သည်းခြေကျောက်
    - 食後[しょくご] の 激[はげ]しい 腹痛[ふくつう] は 胆石[たんせき] が 原因[げんいん] だった。: The severe stomach pain after meals was caused by gallstones.
  治癒:
    - healing; cure | kesembuhan | ရောဂါပျောက်ကင်းခြင်း
    - 骨折[こっせつ] が 完全[かんぜん] に 治癒[ちゆ]する まで 三[さん]か月[げつ] かかる。: The fracture will take three months to heal completely.
  粘膜:
    - mucous membrane | selaput lendir | အကျိအမြှေး
    - 空気[くうき] が 乾[かわ]く と、鼻[はな] の 粘膜[ねんまく] が 傷[きず]つきやすい。: When the air is dry, the lining of the nose is easily damaged.
  併発:
    - developing a complication | komplikasi | ရောဂါတွဲဖြစ်ခြင်း
    - 祖母[そぼ] は インフルエンザ に かかり、肺炎[はいえん] を 併発[へいはつ]した。: My grandmother caught flu and developed pneumonia as well.
  のぼせる:
    - to feel flushed and dizzy | pusing karena kepanasan | အပူတက်ပြီး မူးဝေသည်
    - 長[なが]く 温泉[おんせん] に 入[はい]りすぎて、のぼせて しまった。: I stayed in the hot spring too long and got dizzy.
  甲状腺:
    - thyroid gland | kelenjar tiroid | သိုင်းရွိုက်ဂလင်း
    - 首[くび] が 腫[は]れて いる ので、甲状腺[こうじょうせん] を 調[しら]べましょう。: Your neck is swollen, so let's examine your thyroid.
  錠剤:
    - tablet | tablet | ဆေးပြား
    - 粉[こな] の 薬[くすり] は 苦手[にがて] な ので、錠剤[じょうざい] に して ください。: I'm no good with powders, so please make it tablets.
  腫瘍:
    - tumour | tumor | အကျိတ်
    - 腫瘍[しゅよう] が 見[み]つかりました が、がん ではありません でした。: A tumour was found, but it was not cancer.
  カルテ:
    - medical record | rekam medis | လူနာမှတ်တမ်း
    - 医師[いし] は 話[はなし] を 聞[き]きながら カルテ に 症状[しょうじょう] を 書[か]いた。: The doctor wrote the symptoms in my record as she listened.
  耳鼻科:
    - ear and nose clinic | poli THT | နား နှာခေါင်းဌာန
    - 鼻[はな] が 詰[つ]まって 眠[ねむ]れない なら、耳鼻科[じびか] に 行[い]ったら どう？: If your nose is too blocked to sleep, why not go to the ear and nose clinic?
  ばてる:
    - to be worn out | kecapaian | မောပန်းနွမ်းနယ်သည်
    - 毎日[まいにち] の 暑[あつ]さ で すっかり ばてて しまった。: The daily heat has completely worn me out.
  内視鏡:
    - endoscope | endoskop | ကိုယ်တွင်းကြည့် မှန်ပြောင်း
    - 内視鏡[ないしきょう] で 胃[い] の 中[なか] を 見[み]て みましょう。: Let's look inside your stomach with an endoscope.
  危篤:
    - critically ill | kritis | အသည်းအသန်ဖြစ်ခြင်း
    - 父[ちち] が 危篤[きとく] だ と 聞[き]いて、その 夜[よる] の 飛行機[ひこうき] で 帰国[きこく]した。: Hearing that my father was critically ill, I flew home that night.
  極めて:
    - extremely | amat sangat | အလွန်တရာ
    - この 手術[しゅじゅつ] が 失敗[しっぱい]する 可能性[かのうせい] は 極[きわ]めて 低[ひく]い。: The chance of this operation failing is extremely low.
  捻挫:
    - sprain | keseleo | အဆစ်လွဲ အကြောမျက်ခြင်း
    - サッカー の 試合[しあい] で 足首[あしくび] を 捻挫[ねんざ]した。: I sprained my ankle in a football match.
  血栓:
    - blood clot | gumpalan darah | သွေးခဲ
    - 長[なが]い 時間[じかん] 座[すわ]った まま だ と、足[あし] に 血栓[けっせん] が できやすい。: If you stay seated for a long time, clots can easily form in your legs.
  しみる:
    - to sting; to soak in | perih; meresap | စပ်သည်; စိမ့်ဝင်သည်
    - 消毒[しょうどく]します。少[すこ]し しみます よ。: I'm going to disinfect it. It will sting a little.
  器官:
    - organ | organ tubuh | ကိုယ်အင်္ဂါ
    - 胃[い] や 腸[ちょう] は 食[た]べ物[もの] を 消化[しょうか]する 器官[きかん] だ。: The stomach and intestines are organs that digest food.
  ワクチン:
    - vaccine | vaksin | ကာကွယ်ဆေး
    - この ワクチン は 間[あいだ] を 空[あ]けて 二回[にかい] 打[う]ちます。: This vaccine is given twice, with a gap in between.
  天然痘:
    - smallpox | cacar (variola) | ကျောက်ကြီးရောဂါ
    - 天然痘[てんねんとう] は ワクチン の おかげ で 世界[せかい] から 消[き]えた。: Thanks to vaccines, smallpox has vanished from the world.
  疫病:
    - plague; epidemic | wabah | ကပ်ရောဂါ
    - この 祭[まつ]り は、疫病[えきびょう] が 収[おさ]まる よう に 祈[いの]った の が 始[はじ]まり だ。: This festival began as a prayer for a plague to end.
  鼓膜:
    - eardrum | gendang telinga | နားစည်
    - 鼓膜[こまく] が 破[やぶ]れる か と 思[おも]う ほど 大[おお]きな 音[おと] だった。: The noise was so loud I thought my eardrums would burst.
  しんどい:
    - draining; tough | berat; melelahkan | ပင်ပန်းလှသော
    - 熱[ねつ] が ある と、起[お]きて いる だけ でも しんどい。: With a fever, just being up is draining.
  むかむか:
    - queasy; seething | mual; dongkol | ပျို့တက်တက်
    - 揚[あ]げ物[もの] を 食[た]べすぎて、胸[むね] が むかむか する。: I ate too much fried food and feel queasy.
  癒やす:
    - to heal; to soothe | menyembuhkan; memulihkan | ကုစားသည်; ဖြေဖျောက်သည်
    - 温泉[おんせん] で 一週間[いっしゅうかん] の 疲[つか]れ を 癒[い]やした。: I soothed away the week's tiredness at a hot spring.
  腎不全:
    - kidney failure | gagal ginjal | ကျောက်ကပ် ပျက်စီးခြင်း
    - 糖尿病[とうにょうびょう] を 放置[ほうち]する と、腎不全[じんふぜん] に なる こと が ある。: Untreated diabetes can lead to kidney failure.
  脳梗塞:
    - cerebral infarction | penyumbatan pembuluh otak | ဦးနှောက် သွေးကြောပိတ်ခြင်း
    - 脳梗塞[のうこうそく] は 脳[のう] の 血管[けっかん] が 詰[つ]まって 起[お]こる。: A cerebral infarction occurs when a blood vessel in the brain is blocked.
  処方箋:
    - prescription | resep dokter | ဆေးညွှန်းစာ
    - この 処方箋[しょほうせん] を 四日[よっか] 以内[いない] に 薬局[やっきょく] へ 出[だ]して ください。: Take this prescription to a pharmacy within four days.
  頭蓋骨:
    - skull | tengkorak | ဦးခေါင်းခွံ
    - 脳[のう] は 硬[かた]い 頭蓋骨[ずがいこつ] に 守[まも]られて いる。: The brain is protected by the hard skull.
  潰瘍:
    - ulcer | tukak | အတွင်းအနာ
    - ストレス が 続[つづ]いて、胃[い] に 潰瘍[かいよう] が できた。: After continued stress, I got an ulcer in my stomach.
  げっそり:
    - gaunt; haggard | kurus kuyu | ပိန်ချုံးကျ
    - 一週間[いっしゅうかん] 寝込[ねこ]んで、げっそり やせて しまった。: After a week in bed I had grown gaunt.
  問診:
    - medical interview | tanya jawab medis | ရောဂါရာဇဝင် မေးမြန်းခြင်း
    - 検査[けんさ] の 前[まえ] に、医師[いし] の 問診[もんしん] が あります。: Before the tests, the doctor will ask you some questions.
  こじらせる:
    - to let get worse | membuat makin parah | ပိုဆိုးသွားစေသည်
    - 風邪[かぜ] を こじらせて、二週間[にしゅうかん] も 休[やす]んだ。: I let my cold get worse and was off for two whole weeks.
  斑点:
    - spots; specks | bintik | အစက်အပြောက်
    - 薬[くすり] を 飲[の]んだ 後[あと]、腕[うで] に 赤[あか]い 斑点[はんてん] が 出[で]た。: Red spots appeared on my arm after I took the medicine.
  縫合:
    - stitching (a wound) | penjahitan luka | အနာချုပ်ခြင်း
    - 傷[きず] が 深[ふか]い ので、麻酔[ますい] を して 縫合[ほうごう]します。: The cut is deep, so we will numb it and stitch it.
  ひりひり:
    - smarting | pedih; panas (kulit) | ပူစပ်ပူလောင်
    - 日[ひ] に 焼[や]けた 背中[せなか] が ひりひり する。: My sunburnt back is smarting.
  かぶれる:
    - to get a rash | mengalami iritasi kulit | အရေပြား ယားပြီး အပိန့်ထသည်
    - ゴム の 手袋[てぶくろ] で 手[て] が かぶれた。: The rubber gloves gave me a rash on my hands.
  咽頭:
    - pharynx | faring | အာခေါင်နောက် လည်မျို
    - 鼻[はな] の 奥[おく] から 食道[しょくどう] まで の 部分[ぶぶん] を 咽頭[いんとう] と 呼[よ]ぶ。: The part from the back of the nose to the gullet is called the pharynx.
kanji:
  胞:
    - cell sac | kantong sel | ဆဲလ်အိတ်
    - Under the microscope floats a tiny <moon> in a clear <wrap>. It is a <cell sac>.
  肺:
    - lung | paru-paru | အဆုတ်
    - Shouting prices at the <market> until the <moon> rises takes a strong <lung>.
  遺:
    - leave behind | mewariskan | ချန်ထား
    - At the end of life's <road>, everything <precious> is something you <leave behind>.
  症:
    - symptom | gejala | ရောဂါလက္ခဏာ
    - At the <sickbed>, the doctor finds the <correct> name from each <symptom>.
  患:
    - afflicted | menderita sakit | ဝေဒနာခံစား
    - With a pain like a <skewer> through the <heart>, he is sorely <afflicted>.
  診:
    - examine | memeriksa | စမ်းသပ်
    - With a few <words> the doctor asks the <person> to lift his <bristles>, for there is a throat to <examine>.
  糖:
    - sugar | gula | သကြား
    - Cooks in <Tang China> boiled <rice> down until it turned to <sugar>.
  尿:
    - urine | air seni | ဆီး
    - The nurse collects the <water> that comes from the <lying body>. It is <urine>.
  顕:
    - reveal | menampakkan | ပေါ်လွင်
    - The <sun> rises over the <seedbed>, with the <head> of every sprout to <reveal>.
  胎:
    - womb | rahim | သားအိမ်
    - For nine turns of the <moon>, a baby waits on its first <platform>, the <womb>.
  菌:
    - germ | kuman | ပိုးမွှား
    - Shut damp <grass> and a <rice stalk> in an <enclosure>, and you will breed every kind of <germ>.
  腸:
    - intestines | usus | အူ
    - From <sunbeams> to <moon> they work on your meals without a rest, your <intestines>.
  撲:
    - strike | memukul | ထုရိုက်
    - Your <hand> snatches up some <brushwood> to <strike>.
  剖:
    - dissect | membedah | ခွဲစိတ်
    - Students <stand> round, each <mouth> masked, as the <knife> begins to <dissect>.
  妊:
    - pregnant | hamil | ကိုယ်ဝန်ဆောင်
    - The <woman> swells in the middle like a full <spindle>. She is <pregnant>.
  娠:
    - with child | mengandung | ပဋိသန္ဓေရှိ
    - Like a <clam> growing a pearl, the <woman> is <with child>.
  泌:
    - secrete | merembeskan | စိမ့်ထုတ်
    - Think of a lemon and <water> comes <without fail>, as your glands <secrete>.
  施:
    - administer | melaksanakan | ဆောင်ရွက်ပေး
    - A <snake> has left <one> <slash> on a hiker's leg. Run in his <direction>, with medicine to <administer>.
  癒:
    - heal | sembuh | ပျောက်ကင်း
    - On the <sickbed> you dream of drifting in a <canoe>, and your <heart> begins to <heal>.
  粘:
    - sticky | lengket | စေးကပ်
    - For <fortune-telling>, she throws cooked <rice> at the wall. Good luck if it is <sticky>.
  膜:
    - membrane | selaput | အမြှေးပါး
    - At <dusk> a thin film of cloud covers the <moon> like a <membrane>.
  併:
    - put together | menggabungkan | ပေါင်းစပ်
    - A <person> finds two odd socks that make a <pair> when <put together>.
  腺:
    - gland | kelenjar | ဂလင်း
    - Gaze sadly at the <moon> and a tiny <spring> wells up in your eye. It is a <gland>.
  腫:
    - swelling | bengkak | ရောင်ရမ်း
    - Your ankle is round as the <moon> and <heavy> with <swelling>.
  瘍:
    - sore | borok | အနာ
    - Wheel the <sickbed> into the <sunbeams> to dry the stubborn <sore>.
  視:
    - look closely | mengamati | စူးစမ်းကြည့်
    - To <see> the god hidden on the <altar>, you must <look closely>.
  鏡:
    - mirror | cermin | မှန်
    - Polish <gold> until it makes a squeaking <sound> and shows you from head to <legs>. Now it is a <mirror>.
  篤:
    - serious | parah | ပြင်းထန်
    - The <horse> can stand only when propped up with <bamboo>. Its illness is <serious>.
  捻:
    - twist | memutar | လိမ်
    - With the lamp in your <hand>, make a <wish> and give the lid a <twist>.
  栓:
    - plug | sumbat | အဆို့
    - Carve a bit of <tree> to fill the <whole> hole, and you have a <plug>.
  痘:
    - pox | cacar | ကျောက်ရောဂါ
    - The child on the <sickbed> has spots, each as big as a <bean>. It is the <pox>.
  疫:
    - epidemic | wabah | ကပ်ရောဂါ
    - A demon with a <club> knocks the whole town onto a <sickbed>. That is an <epidemic>.
  腎:
    - kidney | ginjal | ကျောက်ကပ်
    - The old <retainer> gets up <again> and again under the <moon>, and blames his <kidney>.
  梗:
    - blockage | sumbatan | ပိတ်ဆို့
    - The roots of a <tree> fill the pipe, and you must <renew> it to clear the <blockage>.
  箋:
    - slip of paper | secarik kertas | စာရွက်ပိုင်း
    - Slice <bamboo> with one <halberd>, then thinner with another <halberd>, until it is a <slip of paper>.
  蓋:
    - lid | tutup | အဖုံး
    - Before you <leave> the picnic on the <grass>, put a <plate> over the bowl as a <lid>.
  斑:
    - speckle | bercak | အစက်
    - A <king> sits <writing> to another <king>, and his pen spatters both with many a <speckle>.
  縫:
    - sew | menjahit | ချုပ်
    - With a <leafy stalk> for a needle, the <thread> creeps on a <slow foot> along its <road> as you <sew>.
  咽:
    - gullet | kerongkongan | လည်မျို
    - Open your <mouth>. The <cause> of the pain is a fishbone in your <gullet>.
grammar:
  ni-wa-oyobanai:
    means: there is no need to (polite) | tidak usah sampai | …ဖို့အထိ မလိုပါဘူး
    forms: 及[およ]ばない 及[およ]びません
    formation: dictionary form or noun + には 及[およ]ばない
    explain: には 及[およ]ばない tells someone courteously that they need not go to the trouble. It is common with 心配[しんぱい], お礼[れい] and 来[く]る. After a rival or a standard, the same words mean "is no match for".
    mistake:
      wrong: ご 心配[しんぱい] を 及[およ]びません。
      right: ご 心配[しんぱい] には 及[およ]びません。
      why: The phrase is fixed with には.
    neighbour:
      〜まで も ない: まで も ない says that the matter is obvious. には 及[およ]ばない kindly spares the listener some trouble.
    examples:
      - 経過[けいか] は 良好[りょうこう] です から、ご 心配[しんぱい] <には 及[およ]びません>。: Progress is good, so there is no need to worry.
      - 軽[かる]い 捻挫[ねんざ] です。入院[にゅういん]する <には 及[およ]びません>。: It is a slight sprain. There is no need to be admitted.
      - 当然[とうぜん] の こと を した だけ だ。礼[れい] <には 及[およ]ばない>。: I only did what anyone would. There is no need for thanks.
    exercises:
      - choose:
          結果[けっか] は 郵送[ゆうそう]します ので、来[き]て いただく <には 及[およ]びません>。: We will post the results, so you need not come in.
        wrong:
          ほか ありません: This means that there is no choice but to come.
          に 違[ちが]いありません: This expresses certainty that you will come.
      - choose:
          ただ の 打撲[だぼく] だ から、救急車[きゅうきゅうしゃ] を 呼[よ]ぶ <には 及[およ]ばない>。: It is only a bruise, so there is no need to call an ambulance.
        wrong:
          に 限[かぎ]る: に 限[かぎ]る says that calling is the best thing.
          べき だ: べき だ says that you should call.
      - type:
          わざわざ 見舞[みま]い に <来[く]る> には 及[およ]ばない よ。: There is no need to come all this way to visit me.
        from: 来[き]ます
        why: には 及[およ]ばない follows the dictionary form.
      - order:
          すぐ 治[なお]ります から、ご 家族[かぞく] に <知[し]らせる / に / は / 及[およ]びません>。: It will soon heal, so there is no need to tell your family.
  nai-tomo-kagiranai:
    means: there is no guarantee it won't | bukan tidak mungkin (terjadi) | မဖြစ်ဘူးလို့ မပြောနိုင်ဘူး
    forms: 限[かぎ]らない 限[かぎ]りません
    formation: ない form + とも 限[かぎ]らない
    explain: ない とも 限[かぎ]らない warns that something unwelcome could happen, even though it is unlikely. It usually comes with a precaution. The two negatives add up to "it just might".
    mistake:
      wrong: 転[ころ]んだ とも 限[かぎ]らない から、これから は 気[き]をつけて。
      right: 転[ころ]ばない とも 限[かぎ]らない から、これから は 気[き]をつけて。
      why: A warning about what might happen needs the ない form.
    neighbour:
      〜かねない: かねない sees a real danger arising from a cause. ない とも 限[かぎ]らない guards against an outside chance.
    examples:
      - 肺炎[はいえん] を 併発[へいはつ]<しない とも 限[かぎ]らない> ので、一晩[ひとばん] 様子[ようす] を 見[み]ます。: He just might develop pneumonia, so we will watch him overnight.
      - 旅行[りょこう] 中[ちゅう] に 具合[ぐあい] が 悪[わる]く <ならない とも 限[かぎ]らない>。薬[くすり] を 持[も]って いこう。: I could fall ill on the trip. I'll take my medicine.
      - 誰[だれ] か が 間違[まちが]えて <飲[の]まない とも 限[かぎ]らない> から、錠剤[じょうざい] は しまって おいて。: Someone might take them by mistake, so put the tablets away.
    exercises:
      - choose:
          子供[こども] に <うつらない=移る> とも 限[かぎ]らない から、マスク を しよう。: It just might spread to the children, so let's wear masks.
        wrong:
          うつった: This doubts whether it has spread, and gives no warning.
          うつらなくて: とも 限[かぎ]らない cannot follow the て form.
      - choose:
          後遺症[こういしょう] が 残[のこ]らない <とも 限[かぎ]らない>。: There could possibly be after-effects.
        wrong:
          に 決[き]まって いる: This says that there will certainly be none.
          はず だ: This says that none are expected.
      - type:
          傷[きず] から 細菌[さいきん] が <入[はい]らない> とも 限[かぎ]らない。: Bacteria just might get in through the wound.
        from: 入[はい]る
        why: The feared event goes in the ない form.
      - order:
          また <発作[ほっさ] が / 起[お]きない / とも / 限[かぎ]らない>。: There is no guarantee that another attack won't come.
  o-oshite:
    means: pushing on in spite of | memaksakan diri meski | …ကြားက ဇွတ်
    forms: 押[お]して
    formation: noun + を 押[お]して
    explain: を 押[お]して says that someone forces themselves to act in spite of illness, injury or opposition. The obstacle is one that would normally be a good reason to stop.
    mistake:
      wrong: 病気[びょうき] に 押[お]して 出勤[しゅっきん]した。
      right: 病気[びょうき] を 押[お]して 出勤[しゅっきん]した。
      why: The obstacle that you push aside takes を.
    neighbour:
      〜にも かかわらず: にも かかわらず reports any unexpected contrast. を 押[お]して is a person's deliberate, costly effort.
    examples:
      - 彼[かれ] は 高熱[こうねつ] <を 押[お]して> 出勤[しゅっきん]し、風邪[かぜ] を こじらせた。: He went to work in spite of a high fever and made his cold worse.
      - 母[はは] は 主治医[しゅじい] の 反対[はんたい] <を 押[お]して> 退院[たいいん]した。: My mother left hospital in spite of her doctor's opposition.
      - 祖父[そふ] は 病気[びょうき] <を 押[お]して>、孫[まご] の 結婚式[けっこんしき] に 出[で]た。: Ill as he was, the old man attended his grandchild's wedding.
    exercises:
      - choose:
          ミン さん は けが <を 押[お]して> 試合[しあい] に 出[で]た。: Min played in the match in spite of his injury.
        wrong:
          の おかげ で: This would thank the injury.
          に 応[おう]じて: に 応[おう]じて means "according to".
      - choose:
          家族[かぞく] の 反対[はんたい] <を 押[お]して>、手術[しゅじゅつ] を 受[う]けた。: I had the operation in spite of my family's opposition.
        wrong:
          に 従[したが]って: に 従[したが]って means "obeying".
          を もと に: を もと に means "based on".
      - spot:
          痛[いた]み <を> 押[お]して 働[はたら]く の は 禁物[きんもつ] だ。: Working on in spite of pain is something to avoid.
        error: が
        why: The pain is what you push aside, so it takes を.
      - order:
          先生[せんせい] は <体[からだ] の / 不調[ふちょう] / を / 押[お]して> 診療[しんりょう] を 続[つづ]けた。: The doctor went on seeing patients in spite of her own poor health.
  te-kara-to-iu-mono:
    means: ever since (things have been different) | sejak … (semuanya berubah) | …ပြီးကတည်းက တောက်လျှောက်
    formation: て form + から という もの
    explain: て から という もの marks an event that changed things, and says with feeling that the new state has lasted ever since. The second half must be a continuing state or habit.
    mistake:
      wrong: 退院[たいいん]して から という もの、一度[いちど] だけ 映画[えいが] を 見[み]た。
      right: 退院[たいいん]して から、一度[いちど] だけ 映画[えいが] を 見[み]た。
      why: A single event cannot follow て から という もの.
    neighbour:
      〜て 以来[いらい]: て 以来[いらい] is a neutral "since". て から という もの stresses how great the change has been.
    examples:
      - たばこ を <やめて から という もの>、食事[しょくじ] が おいしくて たまらない。: Ever since I gave up smoking, food has tasted wonderful.
      - 糖尿病[とうにょうびょう] と <言[い]われて から という もの>、父[ちち] は 毎朝[まいあさ] 歩[ある]いて いる。: Ever since he was told he had diabetes, my father has walked every morning.
      - 日本[にほん] に <来[き]て から という もの>、春[はる] は 花粉[かふん] に 苦[くる]しんで いる。: Ever since I came to Japan, I have suffered from pollen in spring.
    exercises:
      - choose:
          枕[まくら] を 変[か]えて <から という もの>、毎晩[まいばん] 熟睡[じゅくすい]して いる。: Ever since I changed my pillow, I have slept soundly every night.
        wrong:
          から で ない と: This means "not until" and needs a negative.
          から と いって: This means "just because" and follows a plain form.
      - choose:
          一度[いちど] <倒[たお]れて> から という もの、無理[むり] を しなく なった。: Ever since collapsing once, I have stopped overdoing it.
        wrong:
          倒[たお]れる: After the dictionary form, から gives a reason.
          倒[たお]れたり: たり lists examples and cannot come before から.
      - type:
          猫[ねこ] を <飼[か]って> から という もの、祖母[そぼ] は 朗[ほが]らか だ。: Ever since she got a cat, my grandmother has been cheerful.
        from: 飼[か]う
        why: The event that began the change takes the て form.
      - order:
          子供[こども] が <生[う]まれて / から / という / もの>、健康[けんこう] に 気[き]をつけて いる。: Ever since my child was born, I have looked after my health.
  nai-de-mo-nai:
    means: not that … not; somewhat | bukannya tidak | မ…တာတော့ မဟုတ်ဘူး
    formation: ない form + でも ない, もの でも ない
    explain: ない でも ない admits something halfway, meaning "I do, a little" or "I might, on certain terms". It often goes with verbs of thinking and feeling, and is followed by a reservation.
    mistake:
      wrong: 気持[きも]ち は 分[わ]からなくて でも ない。
      right: 気持[きも]ち は 分[わ]からない でも ない。
      why: でも ない follows the plain ない form.
    neighbour:
      〜ない とも 限[かぎ]らない: That warns of something that might happen. ない でも ない is a grudging or modest "yes".
    examples:
      - 手術[しゅじゅつ] を 避[さ]けたい 気持[きも]ち は <分[わ]からない でも ない>。: I can sort of understand wanting to avoid surgery.
      - そう 言[い]われる と、少[すこ]し やせた 気[き] が <しない でも ない>。: Now that you mention it, I do rather feel I've lost some weight.
      - 痛[いた]くない なら、内視鏡[ないしきょう] の 検査[けんさ] を <受[う]けない でも ない>。: If it doesn't hurt, I might be willing to have the endoscopy.
    exercises:
      - choose:
          原因[げんいん] に 心当[こころあ]たり が <ない でも ない>。: It is not that I have no idea of the cause.
        wrong:
          ある はず が ない: This firmly denies having any idea.
          ない に 違[ちが]いない: This is sure that there is none.
      - choose:
          薬[くすり] で 治[なお]せない <でも ない> が、時間[じかん] が かかる。: It could be cured with medicine, but it would take time.
        wrong:
          まで も: ない まで も needs a lesser claim after it, not が.
          わけ だ: This would conclude that it cannot be cured.
      - type:
          お酒[さけ] は <飲[の]まない> でも ない が、週[しゅう] に 一度[いちど] くらい だ。: It's not that I don't drink, but it's only about once a week.
        from: 飲[の]む
        why: The halfway "yes" is built on the ない form.
      - order:
          一人[ひとり] で の 療養[りょうよう] に 不安[ふあん] を <感[かん]じない / でも / ない>。: I do feel a little uneasy about recuperating alone.
passages:
  choosing-treatment:
    title: Being asked to choose | Diminta memilih | ရွေးချယ်ခိုင်းခံရခြင်း
    lines:
      - ¶ 去年[きょねん] の 秋[あき]、内視鏡[ないしきょう] の 検査[けんさ] で 腸[ちょう] に 小[ちい]さな 腫瘍[しゅよう] が 見[み]つかった。: Last autumn an endoscopy found a small tumour in my intestine.
      - 主治医[しゅじい] は 二[ふた]つ の 方法[ほうほう] を 示[しめ]した。: My doctor set out two options.
      - 手術[しゅじゅつ] で 広[ひろ]く 摘出[てきしゅつ]すれば 再発[さいはつ] の 可能性[かのうせい] は 極[きわ]めて 低[ひく]い が、一[いっ]か月[げつ] の 療養[りょうよう] が 要[い]る。: If a wide area were removed by surgery, the chance of recurrence would be extremely low, but I would need a month to recuperate.
      - 内視鏡[ないしきょう] で 取[と]れば 三日[みっか] で 退院[たいいん]できる が、悪[わる]い 細胞[さいぼう] が 残[のこ]らない とも 限[かぎ]らない。: If it were taken out by endoscope, I could leave in three days, but some bad cells just might remain.
      - 「どちら に なさいます か」 と 聞[き]かれて、私[わたし] は 腹[はら] が 立[た]った。: Asked which I would like, I felt angry.
      - 患者[かんじゃ] の 意思[いし] を 尊重[そんちょう]する という 考[かんが]え は 分[わ]からない でも ない が、専門家[せんもんか] が 素人[しろうと] に 責任[せきにん] を 押[お]し付[つ]けて いる よう に 思[おも]えた の だ。: I could half see the point of respecting the patient's wishes, but it seemed to me that an expert was pushing the responsibility onto a layman.
      - ¶ 告知[こくち] を 受[う]けて から という もの、食事[しょくじ] も 進[すす]まず、私[わたし] は げっそり やせた。: From the day I was told, I had no appetite and grew gaunt.
      - インターネット で 調[しら]べれば 調[しら]べる ほど、後遺症[こういしょう] の 話[はなし] ばかり が 目[め] に 入[はい]り、何[なに] を 信[しん]じれば いい の か 分[わ]からなく なった。: The more I searched online, the more I saw nothing but stories of after-effects, until I no longer knew what to believe.
      - 次[つぎ] の 外来[がいらい] の 日[ひ]、思[おも]い切[き]って 「私[わたし] には 決[き]められません」 と 言[い]う と、医師[いし] は カルテ から 目[め] を 上[あ]げて、「来年[らいねん]、何[なに] を して いたい です か」 と 尋[たず]ねた。: At my next outpatient visit I plucked up the courage to say I could not decide, and the doctor looked up from my record and asked, "What do you want to be doing next year?"
      - 私[わたし] は、病気[びょうき] の こと を 忘[わす]れて 船[ふね] で 釣[つ]り を して いたい と 答[こた]えた。: I answered that I wanted to be out fishing in a boat, with my illness forgotten.
      - 「それなら 手術[しゅじゅつ] を お 勧[すす]め します。あなた は、心配[しんぱい] を 抱[かか]えた まま 楽[たの]しめる 方[かた] では なさそう です から」。: '"Then I recommend surgery. You don''t strike me as someone who can enjoy himself with a worry hanging over him."'
      - ¶ その とき、ようやく 分[わ]かった。: At that moment I finally understood.
      - 人体[じんたい] について は 医師[いし] が 専門家[せんもんか] だ が、どう 暮[く]らしたい か について は、患者[かんじゃ] の ほう が 専門家[せんもんか] な の だ。: The doctor is the expert on the human body, but on how one wants to live, the expert is the patient.
      - 両方[りょうほう] の 知識[ちしき] を 持[も]ち寄[よ]らなければ、その 人[ひと] に 合[あ]った 治療[ちりょう] は 選[えら]べない。: Unless both bring their knowledge, the right treatment for that person cannot be chosen.
      - おなか に 傷痕[きずあと] は 残[のこ]った が、経過[けいか] は 良好[りょうこう] で、私[わたし] は 今週[こんしゅう] も 海[うみ] に 出[で]る。: I have a scar on my stomach, but I am doing well, and this week I am going out to sea again.
    questions:
      - ask: 筆者[ひっしゃ] が 最初[さいしょ] に 腹[はら] を 立[た]てた の は なぜ か。
        right: 判断[はんだん] の 責任[せきにん] を 負[お]わされた と 感[かん]じた から
        wrong:
          - 治療[ちりょう] の 方法[ほうほう] を 一[ひと]つ しか 示[しめ]されなかった から
          - 自分[じぶん] の 希望[きぼう] を 医師[いし] に 無視[むし]された から
          - 検査[けんさ] の 結果[けっか] を すぐ に 知[し]らされなかった から
        evidence: 6
      - ask: 医師[いし] が 手術[しゅじゅつ] を 勧[すす]めた の は なぜ か。
        right: 筆者[ひっしゃ] には 不安[ふあん] の 残[のこ]らない 方法[ほうほう] が 合[あ]う と 考[かんが]えた から
        wrong:
          - 筆者[ひっしゃ] が 一日[いちにち] でも 早[はや]い 退院[たいいん] を 望[のぞ]んだ から
          - 腫瘍[しゅよう] が 内視鏡[ないしきょう] では 取[と]れない 大[おお]きさ に なった から
          - 筆者[ひっしゃ] が 傷痕[きずあと] は 気[き] に しない と 答[こた]えた から
        evidence: 11
      - ask: 治療[ちりょう] の 選[えら]び方[かた] について、筆者[ひっしゃ] は どう 考[かんが]えて いる か。
        right: 医学[いがく] の 知識[ちしき] と 患者[かんじゃ] の 生[い]き方[かた] を 合[あ]わせて 決[き]める べき だ
        wrong:
          - 患者[かんじゃ] が 医師[いし] と 同[おな]じ 知識[ちしき] を 身[み] に つけて 決[き]める べき だ
          - 専門家[せんもんか] で ある 医師[いし] に すべて を 委[ゆだ]ねる べき だ
          - 誰[だれ] でも 再発[さいはつ] の 少[すく]ない 方法[ほうほう] を 選[えら]ぶ べき だ
        evidence: 14
dialogues:
  just-a-cold:
    title: Just a cold? | Cuma masuk angin? | အအေးမိရုံပဲလား
    scene: clinic
    lines:
      - (woman) ミン さん、二週間[にしゅうかん] も 熱[ねつ] を 押[お]して 働[はたら]いて いた んです か。風邪[かぜ] を こじらせて、軽[かる]い 肺炎[はいえん] に なって います よ。: Min, you worked through a fever for two whole weeks? You have let a cold turn into mild pneumonia.
      - (min) 肺炎[はいえん] です か。しんどい と は 思[おも]って いました が。入院[にゅういん] でしょう か。: Pneumonia? I did think I felt rough. Will I have to be admitted?
      - (woman) 入院[にゅういん] には 及[およ]びません。結核[けっかく] の 検査[けんさ] も 問題[もんだい] ありません でした。細菌[さいきん] を 殺[ころ]す 錠剤[じょうざい] を 七日[なのか] 分[ぶん] 出[だ]します。: There is no need for that. Your tuberculosis test was clear too. I'll give you seven days of tablets to kill the bacteria.
      - (min) 熱[ねつ] が 下[さ]がったら、やめて も いい です か。薬[くすり] で 胃[い] が むかむか する 体質[たいしつ] な んです。: May I stop when the fever goes down? Medicine tends to make me queasy.
      - (woman) 途中[とちゅう] で やめる の は 禁物[きんもつ] です。残[のこ]った 細菌[さいきん] が また 増[ふ]えない とも 限[かぎ]りません。胃[い] の 薬[くすり] も 処方箋[しょほうせん] に 加[くわ]えます から、最後[さいご] まで 飲[の]んで ください。: You must not stop partway. The bacteria that are left could multiply again. I'll add something for your stomach to the prescription, so finish the course.
      - (min) 分[わ]かりました。仕事[しごと] は、あさって から なら 大丈夫[だいじょうぶ] です よね。: I see. Work should be all right from the day after tomorrow, shouldn't it?
      - (woman) 焦[あせ]る 気持[きも]ち は 分[わ]からない でも ない です が、一週間[いっしゅうかん] は 自宅[じたく] で 療養[りょうよう] です。来週[らいしゅう] もう 一度[いちど] 診[み]て から 決[き]めましょう。: I can understand your impatience, but it's a week's rest at home. We'll decide after I see you again next week.
      - (min) あのう、日曜日[にちようび] の サッカー は、キーパー なら ほとんど 走[はし]らない んです が。: Um, about Sunday's football. If I'm in goal, I hardly run at all.
      - (woman) 今[いま] の 発言[はつげん] も、カルテ に 書[か]いて おきます ね。: I'll be putting that remark in your record too.
    questions:
      - ask: ミン さん は 薬[くすり] を どう 飲[の]む よう に 言[い]われました か。
        right: 熱[ねつ] が 下[さ]がって も 七日間[なのかかん] 飲[の]む
        wrong:
          - 熱[ねつ] が 下[さ]がる まで 飲[の]む
          - 胃[い] が むかむか したら やめる
          - 胃[い] の 薬[くすり] だけ 先[さき] に 飲[の]む
        evidence: 5
      - ask: 仕事[しごと] に 戻[もど]る 日[ひ] は どう なりました か。
        right: 来週[らいしゅう] の 診察[しんさつ] の 後[あと] で 決[き]める
        wrong:
          - あさって から 戻[もど]る
          - 日曜日[にちようび] の 試合[しあい] の 翌日[よくじつ] に 戻[もど]る
          - 結核[けっかく] の 検査[けんさ] の 結果[けっか] を 待[ま]って 決[き]める
        evidence: 7
checked: 方[かた] 一[いっ]か月[げつ] 間[あいだ] 一週間[いっしゅうかん] 後[あと] 七日間[なのかかん]
