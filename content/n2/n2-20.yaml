words:
  犯行:
    - criminal act | aksi kejahatan | ပြစ်မှု ကျူးလွန်ခြင်း
    - 逮捕[たいほ]された 男[おとこ] は 犯行[はんこう] を 認[みと]めた。: The arrested man admitted the crime.
  侵入:
    - intrusion | penyusupan | ကျူးကျော် ဝင်ရောက်ခြင်း
    - 泥棒[どろぼう] は 窓[まど] から 侵入[しんにゅう]した。: The burglar broke in through the window.
  脅す:
    - to threaten | mengancam | ခြိမ်းခြောက်သည်
    - 男[おとこ] は ナイフ で 店員[てんいん] を 脅[おど]した。: The man threatened the assistant with a knife.
  証言:
    - testimony | kesaksian | သက်သေ ထွက်ဆိုချက်
    - 事故[じこ] を 見[み]た 人[ひと] が 裁判[さいばん] で 証言[しょうげん]した。: A witness to the accident testified at the trial.
  容疑:
    - suspicion of a crime | sangkaan | သံသယ စွပ်စွဲချက်
    - 男[おとこ] は 強盗[ごうとう] の 容疑[ようぎ] で 逮捕[たいほ]された。: The man was arrested on suspicion of robbery.
  特定:
    - identifying; specific | identifikasi; tertentu | အတိအကျ ဖော်ထုတ်ခြင်း
    - カメラ の 映像[えいぞう] から 犯人[はんにん] を 特定[とくてい]した。: They identified the culprit from camera footage.
  防犯:
    - crime prevention | pencegahan kejahatan | မှုခင်း ကာကွယ်ရေး
    - 防犯[ぼうはん] の ため、 鍵[かぎ] を 二[ふた]つ に した。: I fitted a second lock to prevent crime.
  警備:
    - security; guarding | pengamanan | လုံခြုံရေး
    - 大統領[だいとうりょう] が 来[く]る ので、 空港[くうこう] の 警備[けいび] が 厳[きび]しい。: Airport security is tight because the president is coming.
  過失:
    - negligence | kelalaian | ပေါ့ဆမှု
    - 事故[じこ] の 原因[げんいん] は 運転手[うんてんしゅ] の 過失[かしつ] だった。: The accident was caused by the driver's negligence.
  探る:
    - to probe; to feel for | menyelidiki; meraba | စုံစမ်းသည်; စမ်းရှာသည်
    - 警察[けいさつ] が 火事[かじ] の 原因[げんいん] を 探[さぐ]って いる。: The police are probing the cause of the fire.
  果たして:
    - really (in doubt); sure enough | benarkah; ternyata benar | တကယ်ပဲလား; ထင်သည့်အတိုင်း
    - 彼[かれ] の 話[はなし] は 果[は]たして 本当[ほんとう] だろう か。: Can his story really be true?
  判決:
    - court ruling | putusan pengadilan | စီရင်ချက်
    - 長[なが]い 裁判[さいばん] が 終[お]わり、 判決[はんけつ] が 出[で]た。: The long trial ended and the ruling was given.
  暴力:
    - violence | kekerasan | အကြမ်းဖက်မှု
    - どんな 理由[りゆう] でも、 殴[なぐ]る など の 暴力[ぼうりょく] は 許[ゆる]されない。: Hitting and other violence is unacceptable for any reason.
  凶器:
    - weapon used in a crime | senjata kejahatan | ပြစ်မှုသုံး လက်နက်
    - 凶器[きょうき] の ナイフ が 川[かわ] で 見[み]つかった。: The knife used as the weapon was found in the river.
  死体:
    - corpse | mayat | အလောင်း
    - この 小説[しょうせつ] は、 死体[したい] が 発見[はっけん]される 場面[ばめん] から 始[はじ]まる。: This novel opens with the discovery of a corpse.
  巧妙:
    - cunning | lihai | ပါးနပ် လိမ္မာသော
    - 巧妙[こうみょう] な うそ に、 専門家[せんもんか] も だまされた。: Even experts were taken in by the cunning lie.
  足跡:
    - footprint | jejak kaki | ခြေရာ
    - 雪[ゆき] に 大[おお]きな 足跡[あしあと] が 残[のこ]って いた。: Large footprints were left in the snow.
  捕らえる:
    - to capture | menangkap | ဖမ်းဆီးသည်
    - 警官[けいかん] が 逃[に]げる 犯人[はんにん] を 捕[と]らえた。: The officer captured the fleeing culprit.
  指紋:
    - fingerprint | sidik jari | လက်ဗွေ
    - 犯人[はんにん] が 触[さわ]った コップ から 指紋[しもん] が 出[で]た。: Fingerprints were found on the glass that the culprit touched.
  手口:
    - criminal method | modus | ကျူးလွန်သည့် နည်းလမ်း
    - 同[おな]じ 手口[てぐち] で 五人[ごにん] が だまされた。: Five people were cheated by the same method.
  手がかり:
    - clue | petunjuk | သဲလွန်စ
    - 事件[じけん] を 解決[かいけつ]する 手[て]がかり が ない。: There is no clue to solve the case.
  正体:
    - true identity | identitas asli | ဇာတိရုပ်မှန်
    - 夜中[よなか] の 音[おと] の 正体[しょうたい] は 猫[ねこ] だった。: The noise in the night turned out to be a cat.
  暴れる:
    - to go on a rampage | mengamuk | သောင်းကျန်းသည်
    - 酔[よ]った 客[きゃく] が 暴[あば]れて、 皿[さら] を 割[わ]った。: A drunk customer went on a rampage and broke plates.
  真相:
    - the true story | fakta sebenarnya | ဖြစ်ရပ်မှန်
    - 十年[じゅうねん] 前[まえ] の 事件[じけん] の 真相[しんそう] が 明[あき]らか に なった。: The true story of a case from ten years ago has come out.
  断定:
    - definite conclusion | kesimpulan pasti | အတည်ပြု ကောက်ချက်ချခြင်း
    - 証拠[しょうこ] が ない ので、 彼[かれ] が 犯人[はんにん] だ とは 断定[だんてい]できない。: Without evidence we cannot conclude that he did it.
  悪質:
    - malicious | jahat; culas | ယုတ်မာသော
    - 高齢者[こうれいしゃ] を だます 悪質[あくしつ] な 業者[ぎょうしゃ] が いる。: There are malicious traders who cheat the elderly.
  追跡:
    - pursuit; tracking | pengejaran; pelacakan | ခြေရာခံ လိုက်ခြင်း
    - 警察[けいさつ] は 逃[に]げた 車[くるま] を 追跡[ついせき]した。: The police pursued the car that fled.
  逃走:
    - getaway | pelarian | ထွက်ပြေး တိမ်းရှောင်ခြင်း
    - 犯人[はんにん] は バイク で 逃走[とうそう]した。: The culprit made a getaway by motorbike.
  人通り:
    - passers-by; foot traffic | lalu-lalang orang | လူအသွားအလာ
    - 夜[よる] は 人通[ひとどお]り の 多[おお]い 道[みち] を 歩[ある]こう。: At night, walk along streets with plenty of people about.
  潜む:
    - to lurk | bersembunyi; mengintai | ပုန်းအောင်းသည်
    - 犯人[はんにん] は 暗[くら]い 倉庫[そうこ] に 潜[ひそ]んで いた。: The culprit was lurking in a dark warehouse.
  現に:
    - as a matter of fact | nyatanya | လက်တွေ့မှာပင်
    - この 道[みち] は 危[あぶ]ない。 現[げん]に 昨日[きのう] も 事故[じこ] が あった。: This road is dangerous. As a matter of fact there was an accident only yesterday.
  夜間:
    - night-time | malam hari | ညအချိန်
    - 夜間[やかん] は 門[もん] を 閉[し]め、 朝[あさ] 六時[ろくじ] に 開[あ]けます。: The gate is shut at night and opened at six.
  出入口:
    - entrance and exit | pintu keluar masuk | ဝင်ထွက်ပေါက်
    - 店[みせ] の 出入口[でいりぐち] に 自転車[じてんしゃ] を 止[と]めないで。: Don't leave bicycles in the shop doorway.
  迷子:
    - lost child | anak tersesat | လမ်းပျောက်သော ကလေး
    - デパート で 息子[むすこ] が 迷子[まいご] に なった。: My son got lost in the department store.
  すり:
    - pickpocket | copet | ခါးပိုက်နှိုက်
    - 満員[まんいん] の 電車[でんしゃ] で、 すり に 財布[さいふ] を 盗[ぬす]まれた。: A pickpocket stole my wallet on a packed train.
  ひきょう:
    - cowardly; underhand | pengecut; licik | သူရဲဘောကြောင်သော
    - 弱[よわ]い 人[ひと] ばかり 狙[ねら]う の は ひきょう だ。: It is cowardly to target only the weak.
  アリバイ:
    - alibi | alibi | အခင်းဖြစ်ရာ၌ မရှိကြောင်း သက်သေ
    - その 時間[じかん] は 会社[かいしゃ] に いた という アリバイ が ある。: He has an alibi, as he was at work at the time.
  装う:
    - to pose as | menyamar sebagai | ဟန်ဆောင်သည်
    - 男[おとこ] は 客[きゃく] を 装[よそお]って 店[みせ] に 入[はい]った。: The man entered the shop posing as a customer.
  パトカー:
    - police car | mobil patroli | ရဲကင်းလှည့်ကား
    - パトカー が サイレン を 鳴[な]らして 走[はし]って いく。: A police car goes by with its siren sounding.
  用心:
    - precaution | kewaspadaan | သတိထားခြင်း
    - 留守[るす] の 時[とき] は 泥棒[どろぼう] に 用心[ようじん]して ください。: Take precautions against burglars when you are out.
  万引き:
    - shoplifting | mengutil | ဆိုင်ပစ္စည်း အလစ်သုတ်ခြင်း
    - コンビニ で 万引[まんび]き を した 少年[しょうねん] が 捕[つか]まった。: A boy was caught shoplifting at a convenience store.
  窃盗:
    - theft (legal term) | pencurian | ခိုးမှု
    - 人[ひと] の 傘[かさ] を 勝手[かって] に 持[も]って 帰[かえ]れば、 窃盗[せっとう] に なる。: Taking someone's umbrella home without asking is theft.
  見破る:
    - to detect (a trick) | membongkar (tipuan) | လှည့်ကွက်ကို ရိပ်မိသည်
    - 店員[てんいん] は その カード が 偽物[にせもの] だ と 見破[みやぶ]った。: The assistant detected that the card was a fake.
  殺人:
    - murder | pembunuhan | လူသတ်မှု
    - 警察[けいさつ] は 男性[だんせい] の 死[し] を 殺人[さつじん] 事件[じけん] として 調[しら]べて いる。: Police are investigating the man's death as murder.
  有罪:
    - guilty | bersalah | အပြစ်ရှိခြင်း
    - 証拠[しょうこ] が そろい、 男[おとこ] は 有罪[ゆうざい] に なった。: The evidence was complete, and the man was found guilty.
  疑わしい:
    - dubious | meragukan | သံသယဖြစ်ဖွယ်
    - この メール が 本物[ほんもの] かどうか は 疑[うたが]わしい。: It is doubtful whether this email is genuine.
  誘拐:
    - kidnapping | penculikan | ပြန်ပေးဆွဲခြင်း
    - 誘拐[ゆうかい]された 子供[こども] が 無事[ぶじ] に 戻[もど]った。: The kidnapped child came back safe.
  偽造:
    - forgery | pemalsuan | အတုပြုလုပ်ခြင်း
    - パスポート を 偽造[ぎぞう]した グループ が 逮捕[たいほ]された。: A gang that forged passports was arrested.
  自白:
    - confession | pengakuan bersalah | ဖြောင့်ချက်
    - 男[おとこ] は ついに 「私[わたし] が 盗[ぬす]んだ」 と 自白[じはく]した。: At last the man confessed, “I stole it.”
  ごまかす:
    - to fudge; to cover up | mengelabui; menutupi | လှည့်ပတ် ဖုံးကွယ်သည်
    - 都合[つごう] の 悪[わる]い 質問[しつもん] を 笑[わら]って ごまかした。: He laughed off the awkward question.
  てっきり:
    - for sure (but wrongly) | kukira pasti | သေချာပြီဟု (အထင်မှား)
    - てっきり 息子[むすこ] だ と 思[おも]ったら、 別[べつ] の 人[ひと] だった。: I thought for sure it was my son, but it was someone else.
  脅迫:
    - intimidation; blackmail | ancaman; intimidasi | အကျပ်ကိုင် ခြိမ်းခြောက်မှု
    - 「払[はら]わない と 秘密[ひみつ] を 話[はな]す」 と 脅迫[きょうはく]された。: I was blackmailed with “Pay, or I tell your secret.”
  法廷:
    - courtroom | ruang sidang | တရားခွင်
    - 弁護士[べんごし] が 法廷[ほうてい] で 質問[しつもん]する。: The lawyer asks questions in the courtroom.
  無罪:
    - not guilty | tidak bersalah | အပြစ်မရှိခြင်း
    - アリバイ が 証明[しょうめい]されて、 彼[かれ] は 無罪[むざい] に なった。: His alibi was proved, and he was found not guilty.
  刑務所:
    - prison | penjara | အကျဉ်းထောင်
    - 犯人[はんにん] は 五年[ごねん]、 刑務所[けいむしょ] に 入[はい]った。: The culprit went to prison for five years.
  残酷:
    - cruel | kejam | ရက်စက်သော
    - 残酷[ざんこく] な 場面[ばめん] が ある ので、 子供[こども] には 見[み]せられない。: It has cruel scenes, so I cannot show it to children.
  判事:
    - judge | hakim | တရားသူကြီး
    - 判事[はんじ] が 静[しず]か に 判決[はんけつ] を 読[よ]んだ。: The judge quietly read out the ruling.
  突く:
    - to poke; to strike at | menusuk; menyodok | ထိုးသည်
    - 棒[ぼう] で 地面[じめん] を 突[つ]いて、 深[ふか]さ を 調[しら]べた。: I poked the ground with a stick to check the depth.
  巡査:
    - police constable | polisi (pangkat bawah) | ရဲတပ်သား
    - 交番[こうばん] の 若[わか]い 巡査[じゅんさ] に 道[みち] を 聞[き]いた。: I asked the young constable at the police box for directions.
  見張り:
    - lookout | pengintai; penjaga | ကင်းစောင့်
    - 泥棒[どろぼう] の 仲間[なかま] が 門[もん] で 見張[みは]り を して いた。: The burglar's accomplice was keeping lookout at the gate.
kanji:
  絡:
    - entwine | membelit | ရစ်ပတ်
    - Give a <thread> to <each> dancer, and watch them <entwine>.
  忘:
    - forget | lupa | မေ့
    - To let something <perish> in your <heart> is to <forget>.
  捜:
    - search | mencari | ရှာဖွေ
    - After the <report>, police go through the house by <hand> <again> in their <search>.
  燃:
    - burn | terbakar | လောင်ကျွမ်း
    - Put it in the <fire>, and <naturally> it will <burn>.
  怖:
    - scary | menakutkan | ကြောက်စရာ
    - Your <heart> jumps at white <fabric> moving in the dark, so <scary>.
  誰:
    - who | siapa | ဘယ်သူ
    - The <small bird> at the door knows just a few <words>, and keeps asking <who> is there.
  犯:
    - crime | kejahatan | ပြစ်မှု
    - To set a <beast> on a <kneeling figure> is a <crime>.
  疑:
    - doubt | curiga | သံသယ
    - A pedlar offers a <spoon>, an <arrow>, a <folded ribbon> and a <bolt of cloth> for free, and you start to <doubt>.
  警:
    - warn | memperingatkan | သတိပေး
    - Treat an officer's <words> with <respect>, for they are meant to <warn>.
  探:
    - look for | mencari-cari | စမ်းရှာ
    - With <legs> round the <tree>, you push a <hand> under its leafy <cover> to <look for> fruit.
  捕:
    - catch | menangkap | ဖမ်း
    - Your <hand> darts behind a <rice shoot> to <catch> a frog.
  迷:
    - get lost | tersesat | လမ်းပျောက်
    - Birds eat the <rice> that you dropped along the <road>, and you <get lost>.
  盗:
    - steal | mencuri | ခိုး
    - He eyes the <plate> on the <next> table, planning to <steal>.
grammar:
  ni-soui-nai:
    means: must certainly be | tidak salah lagi | မှာ မလွဲဘူး
    formation: plain form (nouns and な-adjectives without だ) + に 相違[そうい] ない
    explain: States a firm conviction in formal language. It is found in reports and statements, where に 相違[そうい] ありません certifies that something is correct.
    mistake:
      wrong: 犯人[はんにん] は あの 男[おとこ] だ に 相違[そうい] ない。
      right: 犯人[はんにん] は あの 男[おとこ] に 相違[そうい] ない。
      why: Drop だ after a noun.
    neighbour:
      〜に 違[ちが]いない: The meaning is the same, but に 違[ちが]いない is usual outside official language.
    examples:
      - 犯人[はんにん] は ここ から 侵入[しんにゅう]した <に 相違[そうい] ない>。: The culprit must certainly have broken in here.
      - この 書類[しょるい] は 偽造[ぎぞう] <に 相違[そうい] ない>。: This document is without doubt a forgery.
      - これ は 私[わたし] の 財布[さいふ] <に 相違[そうい] ありません>。: I confirm that this is my wallet.
    exercises:
      - choose:
          手口[てぐち] が 同[おな]じ だ。 同[おな]じ 人物[じんぶつ] の 犯行[はんこう] <に 相違[そうい] ない>。: The method is the same. It is certainly the work of the same person.
        wrong:
          とは 限[かぎ]らない: This means “not necessarily”.
          どころ ではない: This means “far from it”.
      - choose:
          この 指紋[しもん] は 彼[かれ] の <もの> に 相違[そうい] ない。: These fingerprints are certainly his.
        wrong:
          もの だ: だ is dropped before に.
          もの な: な does not come before に 相違[そうい] ない.
      - type:
          男[おとこ] は 真相[しんそう] を 知[し]って <いる> に 相違[そうい] ない。: The man must certainly know the true story.
        from: います
        why: Use the plain form before に.
      - order:
          <見張[みは]り が / いた / に / 相違[そうい] ない>。: There must certainly have been a lookout.
  mono-to-omou:
    means: had taken it for granted that | selama ini mengira | လို့ပဲ ထင်ထားတာ
    formation: plain form + もの と 思[おも]って いた
    explain: Reports something that you assumed without question, and that usually proved wrong. It often comes with てっきり, and ばかり may follow と.
    mistake:
      wrong: 鍵[かぎ] は 閉[し]めました もの と 思[おも]って いた。
      right: 鍵[かぎ] は 閉[し]めた もの と 思[おも]って いた。
      why: もの follows the plain form.
    neighbour:
      〜と 思[おも]った: と 思[おも]った reports any thought; もの と 思[おも]って いた stresses that you never doubted it.
    examples:
      - てっきり 孫[まご] が 電話[でんわ]して きた <もの と 思[おも]って いた>。: I had taken it for granted that my grandson was calling.
      - この 町[まち] に すり は いない <もの と 思[おも]って いた>。: I had assumed there were no pickpockets in this town.
      - 夜間[やかん] も 警備[けいび] が ある <もの と 思[おも]って いました>。: I had assumed there was security at night too.
    exercises:
      - choose:
          自分[じぶん] は だまされない <もの> と 思[おも]って いた。: I had taken it for granted that I would never be fooled.
        wrong:
          まま: This means “as it is”.
          うち: This means “while”.
      - choose:
          犯人[はんにん] は もう <逃走[とうそう]した> もの と 思[おも]って いた。: I had assumed that the culprit had already got away.
        wrong:
          逃走[とうそう]して: The て-form cannot modify もの.
          逃走[とうそう]しよう: The volitional cannot modify もの.
      - type:
          彼[かれ] は 無罪[むざい] に <なる> もの と 思[おも]って いた。: I had assumed that he would be found not guilty.
        from: なります
        why: Use the plain form before もの.
      - spot:
          財布[さいふ] は 盗[ぬす]まれた もの <と> 思[おも]って いた。: I had assumed that my wallet had been stolen.
        error: が
        why: The content of the assumption takes と.
  yasaki:
    means: just as one was about to | tepat ketika hendak | မယ်လုပ်ဆဲမှာပဲ
    forms: 矢先[やさき]
    formation: past form (often よう と した) + 矢先[やさき] に
    explain: Says that something unexpected happened just as you were starting, or had just started, something else. It usually interrupts the plan, and is told as a past event.
    mistake:
      wrong: 家[いえ] を 出[で]た 矢先[やさき] に、 電話[でんわ]して ください。
      right: 家[いえ] を 出[で]たら、 電話[でんわ]して ください。
      why: 矢先[やさき] reports an unexpected event, so a request cannot follow.
    neighbour:
      〜た とたん: とたん is the very next instant; 矢先[やさき] can be days, and stresses the timing.
    examples:
      - お金[かね] を 送[おく]ろう と した <矢先[やさき] に>、 巡査[じゅんさ] が 来[き]た。: Just as I was about to send the money, a constable came.
      - 防犯[ぼうはん] カメラ を 注文[ちゅうもん]した <矢先[やさき] に>、 泥棒[どろぼう] に 入[はい]られた。: I had only just ordered a security camera when I was burgled.
      - 男[おとこ] は 海外[かいがい] へ 逃[に]げよう と した <矢先[やさき] に> 捕[と]らえられた。: The man was captured just as he was about to flee abroad.
    exercises:
      - choose:
          店[みせ] を 閉[し]めよう と した <矢先[やさき] に>、 客[きゃく] が 暴[あば]れた。: Just as we were about to close, a customer went on a rampage.
        wrong:
          ところ を 見[み]る と: This introduces a guess.
          かい が あって: This says that an effort paid off.
      - choose:
          用心[ようじん]しよう と <話[はな]して いた> 矢先[やさき] に、 被害[ひがい] が 出[で]た。: We had just been saying that we should take care when someone fell victim.
        wrong:
          話[はな]して: The て-form cannot modify a noun.
          話[はな]せば: A condition cannot modify a noun.
      - type:
          調査[ちょうさ] を <始[はじ]めた> 矢先[やさき] に、 犯人[はんにん] が 自白[じはく]した。: We had only just begun the inquiry when the culprit confessed.
        from: 始[はじ]める
        why: Use the plain past before 矢先[やさき].
      - order:
          <出[で]かけよう / と した / 矢先[やさき] / に>、 電話[でんわ] が 鳴[な]った。: Just as I was about to go out, the phone rang.
  ni-seyo:
    means: even if; whether … or | sekalipun; baik … maupun | ဖြစ်စေကာမူ; ဖြစ်စေ … ဖြစ်စေ
    forms: せよ
    formation: plain form or noun + に せよ (also に しろ)
    explain: Grants a point and says that the conclusion stands anyway. Used twice, or with a question word, it means “whichever it is”. It is formal.
    mistake:
      wrong: 冗談[じょうだん] だ に せよ、 脅迫[きょうはく] は 犯罪[はんざい] だ。
      right: 冗談[じょうだん] に せよ、 脅迫[きょうはく] は 犯罪[はんざい] だ。
      why: Drop だ after a noun.
    neighbour:
      〜に して も: に して も is the everyday equivalent; に せよ suits writing.
    examples:
      - 過失[かしつ] <に せよ>、 責任[せきにん] は ある。: Even if it was negligence, you are responsible.
      - どんな 理由[りゆう] が ある <に せよ>、 暴力[ぼうりょく] は いけない。: Whatever the reason may be, violence is wrong.
      - 有罪[ゆうざい] <に せよ> 無罪[むざい] <に せよ>、 真相[しんそう] を 知[し]りたい。: Guilty or not guilty, I want to know the true story.
    exercises:
      - choose:
          安[やす]い 物[もの] <に せよ>、 万引[まんび]き は 窃盗[せっとう] だ。: Even if the item is cheap, shoplifting is theft.
        wrong:
          に 向[む]けて: This names a goal.
          に 応[こた]えて: This is for meeting a wish.
      - choose:
          いくら <疑[うたが]わしい> に せよ、 断定[だんてい] は できない。: However dubious it is, we cannot conclude anything.
        wrong:
          疑[うたが]わしく: Use the plain form.
          疑[うたが]わしくて: The て-form cannot take に.
      - type:
          規則[きそく] を <知[し]らなかった> に せよ、 違反[いはん] は 違反[いはん] だ。: Even if you did not know the rule, a breach is a breach.
        from: 知[し]りませんでした
        also: しらない
        why: Use the plain past negative.
      - spot:
          電話[でんわ] に せよ メール <に> せよ、 番号[ばんごう] は 教[おし]えない。: Whether by phone or by email, I never give out the number.
        error: を
        why: Both halves take に せよ.
  no-mo-muri-wa-nai:
    means: it is no wonder that | tidak heran kalau | တာလည်း မဆန်းပါဘူး
    formation: plain form (な-adjective + な) + の も 無理[むり] は ない
    explain: Says that a reaction or mistake is understandable in the circumstances. It shows sympathy with the person.
    mistake:
      wrong: 信[しん]じる も 無理[むり] は ない。
      right: 信[しん]じる の も 無理[むり] は ない。
      why: の is needed to turn the verb into a noun.
    neighbour:
      〜て 当然[とうぜん] だ: 当然[とうぜん] can mean that it is deserved; 無理[むり] は ない excuses the person.
    examples:
      - これ ほど 巧妙[こうみょう] なら、 だまされる <の も 無理[むり] は ない>。: If it is this cunning, it is no wonder people are fooled.
      - 脅[おど]された のだ から、 怖[こわ]がる <の も 無理[むり] は ない>。: She was threatened, so it is no wonder she is afraid.
      - この 人通[ひとどお]り では、 迷子[まいご] に なる <の も 無理[むり] は ありません>。: In these crowds, it is no wonder he got lost.
    exercises:
      - choose:
          警官[けいかん] を 装[よそお]って いた のだ。 信[しん]じた の も <無理[むり] は ない>。: He was posing as an officer. It is no wonder you believed him.
        wrong:
          無理[むり] だ: This means “it is impossible”.
          無駄[むだ] だ: This means “it is useless”.
      - choose:
          犯人[はんにん] が 近[ちか]く に 潜[ひそ]んで いる なら、 <不安[ふあん] な> の も 無理[むり] は ない。: If the culprit is lurking nearby, it is no wonder you are anxious.
        wrong:
          不安[ふあん] だ: だ becomes な before の.
          不安[ふあん] に: に makes an adverb.
      - type:
          パトカー が 来[き]た のだ から、 <驚[おどろ]く> の も 無理[むり] は ない。: A police car came, so it is no wonder people are surprised.
        from: 驚[おどろ]きます
        why: Use the plain form before の.
      - order:
          あんな 判決[はんけつ] では、 <遺族[いぞく] が / 怒[おこ]る / の も / 無理[むり] は ない>。: With a ruling like that, it is no wonder the bereaved are angry.
passages:
  police-newsletter:
    title: From the police box | Kabar dari pos polisi | ရဲကင်းမှ သတင်းလွှာ
    lines:
      - ¶ 先週[せんしゅう]、 この 地域[ちいき] の 女性[じょせい] の 家[いえ] に、 孫[まご] を 装[よそお]った 男[おとこ] から 電話[でんわ] が ありました。: Last week a woman in this area had a call from a man posing as her grandson.
      - 男[おとこ] は 「店[みせ] の お金[かね] を なくした。 今日[きょう] 返[かえ]さない と 窃盗[せっとう] の 容疑[ようぎ] で 捕[つか]まる」 と 泣[な]きました。: He wept, “I have lost the shop's money. If I don't return it today, I will be arrested on suspicion of theft.”
      - 声[こえ] が 違[ちが]う こと は、 風邪[かぜ] だ と 言[い]って ごまかしました。: He explained away his different voice as a cold.
      - 孫[まご] の 名前[なまえ] も 働[はたら]いて いる 店[みせ] も 知[し]って いた のです から、 女性[じょせい] が 信[しん]じた の も 無理[むり] は ありません。: He knew the grandson's name and where he worked, so it is no wonder she believed him.
      - 前[まえ] から 家族[かぞく] の こと を 探[さぐ]って いた に 相違[そうい] ありません。: He must certainly have been probing into the family beforehand.
      - ¶ 女性[じょせい] が 銀行[ぎんこう] へ 行[い]こう と した 矢先[やさき] に、 近所[きんじょ] の 人[ひと] が 様子[ようす] に 気[き]づきました。: Just as she was about to go to the bank, a neighbour noticed her state.
      - その 人[ひと] が 孫[まご] の いつも の 番号[ばんごう] に 電話[でんわ]して、 うそ だ と 分[わ]かった のです。: The neighbour rang the grandson's usual number and found that it was a lie.
      - 女性[じょせい] は 「こんな 手口[てぐち] は ニュース で 知[し]って いた ので、 自分[じぶん] は 見破[みやぶ]れる もの と 思[おも]って いた」 と 話[はな]して います。: The woman says, “I knew of such tricks from the news, so I assumed that I would spot one.”
      - ¶ 悪質[あくしつ] な 犯人[はんにん] は、 家族[かぞく] を 思[おも]う 気持[きも]ち を 巧妙[こうみょう] に 利用[りよう]します。: Malicious criminals cunningly exploit our love for our families.
      - 知識[ちしき] が あって も、 慌[あわ]てて いる 時[とき] に 正体[しょうたい] を 見抜[みぬ]く の は 困難[こんなん] です。: Even with knowledge, it is hard to see who they really are when you are flustered.
      - 相手[あいて] が 誰[だれ] である に せよ、 お金[かね] の 話[はなし] が 出[で]たら 一度[いちど] 電話[でんわ] を 切[き]り、 前[まえ] から 知[し]って いる 番号[ばんごう] で 確[たし]かめて ください。: Whoever the caller is, if money comes up, hang up and check using a number that you already know.
      - それ が 一番[いちばん] の 防犯[ぼうはん] です。: That is the best way to prevent the crime.
    questions:
      - ask: 女性[じょせい] が 男[おとこ] を 信[しん]じた の は なぜ です か。
        right: 孫[まご] について 詳[くわ]しく 知[し]って いた から
        wrong:
          - 声[こえ] が 孫[まご] と そっくり だった から
          - 孫[まご] の いつも の 番号[ばんごう] だった から
          - この 手口[てぐち] を 聞[き]いた こと が なかった から
        evidence: 4
      - ask: 警察[けいさつ] が 一番[いちばん] 勧[すす]めて いる こと は どれ です か。
        right: 電話[でんわ] を 切[き]って、 自分[じぶん] から 本人[ほんにん] に 確認[かくにん]する。
        wrong:
          - 話[はなし] を 続[つづ]けて、 相手[あいて] の 正体[しょうたい] を 探[さぐ]る。
          - ニュース を 見[み]て、 新[あたら]しい 手口[てぐち] を 覚[おぼ]える。
          - 近所[きんじょ] の 人[ひと] と 一緒[いっしょ]に 銀行[ぎんこう] へ 行[い]く。
        evidence: 11
dialogues:
  statement:
    title: Too polite to be Ken | Terlalu sopan untuk Ken | ကဲန် ဖြစ်ဖို့ ယဉ်ကျေးလွန်းတယ်
    scene: counter
    lines:
      - (man) 犯人[はんにん] を 特定[とくてい]する 手[て]がかり が ほしい んです。 電話[でんわ] は いつ でした か。: We need clues to identify the culprit. When was the call?
      - (ono) 十時[じゅうじ] ごろ です。 てっきり 孫[まご] が 困[こま]って いる もの と 思[おも]って いました。 情[なさ]けない わ。: About ten. I was quite sure that my grandson was in trouble. I feel so foolish.
      - (man) 信[しん]じる の も 無理[むり] は ありません。 現[げん]に、 今月[こんげつ] は 被害[ひがい] が 続[つづ]いて います。 脅[おど]されました か。: It is no wonder you believed it. In fact we have had a run of cases this month. Were you threatened?
      - (ono) いいえ。 ただ、 友達[ともだち] が 三時[さんじ] に お金[かね] を 取[と]り に 来[く]る と。 最初[さいしょ] は 駅[えき] で と 言[い]って、 それから 公園[こうえん] の 出入口[でいりぐち] に 変[か]えました。: No. He just said that a friend would come for the money at three. First he said the station, then changed it to the park entrance.
      - (man) 人通[ひとどお]り の 少[すく]ない 所[ところ] を 選[えら]んだ んです ね。 私[わたし] たち が 行[い]きます。 パトカー は 使[つか]いません。: So he chose somewhere with few people about. We will go. We won't use a police car.
      - (ono) 私[わたし] も 行[い]きましょう か。: Shall I come too?
      - (man) 相手[あいて] が 一人[ひとり] に せよ、 危険[きけん] です。 お 宅[たく] で 待[ま]って いて ください。 ほか に 疑[うたが]わしい 点[てん] は？: Even if he is alone, it is dangerous. Please wait at home. Was anything else dubious?
      - (ono) そう 言[い]えば、 「時間[じかん] は 必[かなら]ず 守[まも]る」 と 言[い]った の。 うち の ケン が 言[い]う はず が ない わ。: Come to think of it, he said, “I will be right on time.” Our Ken would never say that.
    questions:
      - ask: 警察[けいさつ] は 三時[さんじ] に どこ へ 行[い]きます か。
        right: 公園[こうえん] の 出入口[でいりぐち]
        wrong:
          - 駅[えき] の 出入口[でいりぐち]
          - 女[おんな]の人[ひと] の 家[いえ]
          - 孫[まご] が 働[はたら]く 店[みせ]
        evidence: 4
      - ask: 女[おんな]の人[ひと] は これから どう します か。
        right: 家[いえ] に 帰[かえ]って 待[ま]つ。
        wrong:
          - 警察[けいさつ] と 一緒[いっしょ]に 行[い]く。
          - 犯人[はんにん] に 電話[でんわ] を かける。
          - パトカー の 中[なか] で 待[ま]つ。
        evidence: 7
